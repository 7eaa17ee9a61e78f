import type { ExportSettings } from '@/domain/documents/settings';

/** Which of the system's dialogs a document opens in. */
export type Delivery = 'share' | 'print';

export interface Printout {
  html: string;
  fileName: string;
  settings: ExportSettings;
}
