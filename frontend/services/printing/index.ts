import { documentTitle, isStationery, type PrintOrder, writeDocument } from '@/domain/documents';
import { type ExportSettings, usualPaper } from '@/domain/documents/settings';
import type { EventDocument } from '@/domain/event/schema';

import { deviceRegion } from '../deviceLanguage';
import { safeFileName } from '../files';
import { runInSlices } from '../runInSlices';
import { deliver, printDialog } from './device';
import { loadPaperFonts } from './fonts';
import type { Delivery, Watcher } from './printout';

export { loadPaperFonts };
export type { Delivery };

interface Ways {
  /** The first is the one that gets this document onto paper right. */
  deliveries: Delivery[];
  /** Printing puts a blank page behind each sheet, so that two-sided printing does no harm. */
  blankBacks: boolean;
  /** The print dialog would start on another paper, and resize the pages to it. */
  needsPaperChosen: boolean;
}

/** How a document can leave this device. */
export function waysOut({ document, paper }: ExportSettings): Ways {
  const { savesFiles, startsTwoSided, takesPaperSize } = printDialog();
  const blankBacks = startsTwoSided && isStationery(document);
  const needsPaperChosen = !takesPaperSize && paper !== usualPaper(deviceRegion());
  // The share dialog's own Print starts two-sided too, and a shared PDF has no blank backs.
  const both: Delivery[] = blankBacks ? ['print', 'share'] : ['share', 'print'];
  return { deliveries: savesFiles ? ['print'] : both, blankBacks, needsPaperChosen };
}

/** The part of the progress bar for writing the pages. The rest is for handing them over. */
const WRITING = 0.6;

/**
 * Makes the chosen document, a slice at a time, and opens a dialog for it unless `signal` is aborted
 * first. It rejects on failure, but not on a cancelled dialog.
 */
export async function exportDocument(
  doc: EventDocument,
  settings: ExportSettings,
  delivery: Delivery,
  { signal, onProgress, ...order }: PrintOrder & Watcher,
): Promise<void> {
  const blankBacks = delivery === 'print' && waysOut(settings).blankBacks;
  const work = writeDocument(doc, settings, await loadPaperFonts(), { ...order, blankBacks });
  const html = await runInSlices(work, signal, (done) => onProgress(WRITING * done));
  if (html === null) return;
  onProgress(WRITING);
  const printout = { html, fileName: safeFileName(documentTitle(doc, settings), 'pdf'), settings };
  await deliver(printout, delivery, {
    signal,
    onProgress: (done) => onProgress(WRITING + (1 - WRITING) * done),
  });
}
