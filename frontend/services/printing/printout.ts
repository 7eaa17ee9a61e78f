import type { ExportSettings } from '@/domain/documents/settings';

/** Which of the system's dialogs a document opens in. */
export type Delivery = 'share' | 'print';

/** What the system's print dialog does by itself. */
export interface PrintDialog {
  savesFiles: boolean;
  startsTwoSided: boolean;
  /** Whether it starts on the document's paper size. */
  takesPaperSize: boolean;
}

export interface Printout {
  html: string;
  fileName: string;
  settings: ExportSettings;
}

/** Whoever waits for a document. */
export interface Watcher {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}
