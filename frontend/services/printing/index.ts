import { documentHtml, documentTitle } from '@/domain/documents';
import type { ExportSettings } from '@/domain/documents/settings';
import type { EventDocument } from '@/domain/event/schema';

import { safeFileName } from '../files';
import { deliver } from './device';
import { loadPaperFonts } from './fonts';
import type { Delivery } from './printout';

export { DELIVERIES } from './device';
export type { Delivery };

/** Makes the chosen document and opens a dialog for it. It rejects on failure, but not on a cancelled dialog. */
export async function exportDocument(
  doc: EventDocument,
  settings: ExportSettings,
  delivery: Delivery,
): Promise<void> {
  const html = documentHtml(doc, settings, await loadPaperFonts());
  await deliver({ html, fileName: safeFileName(documentTitle(doc, settings), 'pdf'), settings }, delivery);
}
