import { LIMITS } from '@/constants/limits';
import { readBackup, writeBackup } from '@/domain/event/backup';
import { today } from '@/domain/event/calendar';
import { copyName, duplicateEvent, withNewId } from '@/domain/event/create';
import { Refusal } from '@/domain/event/refusal';
import type { EventDocument } from '@/domain/event/schema';
import { takeReservations, toSharedList } from '@/domain/gifts/sharing';
import { readEventText } from '@/services/eventStorage';
import { pickFile, safeFileName, shareText } from '@/services/files';

import { ask, inform } from './dialog';
import { putEvent } from './editing';
import { settleShareBeforeRemoval } from './giftRemoval';
import { allEvents, getEvent, useLibrary } from './library';
import { currentT } from './preferences';
import { showToast } from './toast';

/** Shares every event as it stands in memory, so it works while storage is failing. */
export async function exportBackup(): Promise<void> {
  const t = currentT();
  const events = allEvents();
  if (events.length === 0) return showToast(t('backup.nothingToExport'));
  await shareJson(t('backup.fileName', { day: today() }), async () => writeBackup(events));
}

/** Shares a stored document that this version cannot read, exactly as it is stored. */
export function exportUnreadable(id: string): Promise<void> {
  return shareJson(id, async () => (await readEventText(id)) ?? '');
}

async function shareJson(name: string, getText: () => Promise<string>): Promise<void> {
  const t = currentT();
  try {
    await shareText(safeFileName(name, 'json'), await getText());
  } catch {
    const action = { label: t('common.retry'), onPress: () => shareJson(name, getText) };
    showToast(t('backup.exportFailed'), { tone: 'danger', action });
  }
}

/** Picks a backup and imports it whole or not at all. */
export async function importBackup(): Promise<void> {
  const t = currentT();
  try {
    const file = await pickFile(LIMITS.backupBytes);
    if (!file) return;
    const chosen: EventDocument[] = [];
    for (const doc of readBackup(file.bytes)) {
      const version = await chooseVersion(doc);
      if (!version) return;
      chosen.push(version);
    }
    const count = chosen.filter(putEvent).length;
    if (count === chosen.length) showToast(t('backup.imported', { count }), { tone: 'success' });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await inform(t('backup.refused.title'), error.explain(t));
  }
}

/** The form in which an imported event is stored, or null when the planner cancels. */
async function chooseVersion(doc: EventDocument): Promise<EventDocument | null> {
  const t = currentT();
  if (useLibrary.getState().unreadable.has(doc.event.id)) return withNewId(doc);
  const existing = getEvent(doc.event.id);
  if (!existing) return doc;
  const answer = await ask({
    title: t('backup.exists.title', { event: existing.event.name }),
    message: t('backup.exists.message'),
    answers: [
      { value: 'both', label: t('backup.exists.keepBoth') },
      { value: 'replace', label: t('backup.exists.replace'), destructive: true },
    ],
  });
  if (answer === 'both') return duplicateEvent(doc, copyName(doc, allEvents(), t));
  if (answer === null || !(await settleShareBeforeRemoval(existing, doc))) return null;
  // An old backup must not free a gift that has been bought since.
  return takeReservations(doc, toSharedList(existing));
}
