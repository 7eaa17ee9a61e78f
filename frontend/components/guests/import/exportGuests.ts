import { writeGuests } from '@/domain/csv/writeGuests';
import type { EventDocument } from '@/domain/event/schema';
import type { Translate } from '@/locales';
import { safeFileName, shareText } from '@/services/files';
import { listSeparator } from '@/services/listSeparator';
import { showToast } from '@/stores/toast';

/** Opens the share dialog with the guest list as a CSV file. A failure is shown, with Retry. */
export async function exportGuests(doc: EventDocument, t: Translate): Promise<void> {
  const fileName = safeFileName(t('csvImport.export.fileName', { event: doc.event.name }), 'csv');
  try {
    await shareText(fileName, writeGuests(doc, t, listSeparator()));
  } catch {
    const action = { label: t('common.retry'), onPress: () => exportGuests(doc, t) };
    showToast(t('csvImport.export.failed'), { tone: 'danger', action });
  }
}
