import { writeBackupFiles } from '@/domain/event/backup';
import { today } from '@/domain/event/calendar';
import type { EventDocument } from '@/domain/event/schema';
import { endShare } from '@/domain/gifts/sharing';
import { readEventText } from '@/services/eventStorage';
import { safeFileName, shareText } from '@/services/files';

import { withProgress } from './backupProgress';
import { ask, confirm } from './dialog';
import { allEvents, useLibrary } from './library';
import { currentT } from './preferences';
import { showToast } from './toast';

/** Shares every event as it stands in memory, so it works while storage is failing. */
export async function exportBackup(): Promise<void> {
  const t = currentT();
  const events = allEvents();
  const count = useLibrary.getState().unreadable.size;
  const leftOut = { title: t('backup.leftOut.title', { count }), message: t('backup.leftOut.message') };
  if (events.length === 0) return showToast(count > 0 ? leftOut.message : t('backup.nothingToExport'));
  if (count > 0 && !(await confirm({ ...leftOut, label: t('backup.leftOut.exportOthers') }))) return;
  await exportEvents(t('backup.fileName', { day: today() }), events);
}

/** Shares one event, to hand to someone. The key to its gift list goes along only when that is asked for. */
export async function exportEvent(doc: EventDocument): Promise<void> {
  const t = currentT();
  const answer = !doc.giftShare
    ? 'without'
    : await ask({
        title: t('backup.key.title'),
        message: t('backup.key.message'),
        answers: (['without', 'with'] as const).map((value) => ({ value, label: t(`backup.key.${value}`) })),
      });
  if (answer) await exportEvents(`${today()} ${doc.event.name}`, [answer === 'with' ? doc : endShare(doc)]);
}

/** Shares a stored document that this version cannot read, exactly as it is stored. */
export async function exportUnreadable(id: string): Promise<void> {
  await withRetry(async () => shareText(safeFileName(id, 'json'), (await readEventText(id)) ?? ''));
}

async function exportEvents(name: string, events: readonly EventDocument[]): Promise<void> {
  const t = currentT();
  const files = (await withProgress('export', writeBackupFiles(events))) ?? [];
  await withRetry(async () => {
    if (files.length === 1) return shareText(safeFileName(name, 'json'), files[0]);
    for (const [index, text] of files.entries()) {
      const part = { number: index + 1, total: files.length };
      // A browser allows one download for each tap.
      const question = {
        title: t('backup.parts.title', { total: part.total }),
        message: t('backup.parts.message'),
      };
      if (!(await confirm({ ...question, label: t('backup.parts.export', part) }))) return;
      await shareText(safeFileName(`${name} (${part.number}-${part.total})`, 'json'), text);
    }
  });
}

async function withRetry(share: () => Promise<void>): Promise<void> {
  const t = currentT();
  try {
    await share();
  } catch {
    const action = { label: t('common.retry'), onPress: () => withRetry(share) };
    showToast(t('backup.exportFailed'), { tone: 'danger', action });
  }
}
