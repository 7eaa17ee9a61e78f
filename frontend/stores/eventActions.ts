import { repairStoredEvent } from '@/domain/event/backup';
import { copyName, duplicateEvent, withNewId } from '@/domain/event/create';
import { Refusal } from '@/domain/event/refusal';
import { describeRepair } from '@/domain/event/repair';
import type { EventDocument } from '@/domain/event/schema';
import { readEventText } from '@/services/eventStorage';

import { confirm, inform } from './dialog';
import { announceStored, putEvent, removeEvent } from './editing';
import { settleShareBeforeRemoval } from './giftRemoval';
import { allEvents } from './library';
import { currentT } from './preferences';

export function duplicate(doc: EventDocument): void {
  const t = currentT();
  const copy = duplicateEvent(doc, copyName(doc, allEvents(), t));
  if (putEvent(copy)) announceStored(t('events.duplicated', { name: copy.event.name }));
}

export async function deleteEvent(doc: EventDocument): Promise<void> {
  const { id, name } = doc.event;
  const isConfirmed = await confirmDeletion(currentT()('events.remove.title', { name }));
  if (isConfirmed && (await settleShareBeforeRemoval(doc))) removeEvent(id);
}

export async function deleteUnreadable(id: string): Promise<void> {
  if (await confirmDeletion(currentT()('events.unreadable.deleteTitle'))) removeEvent(id);
}

/** Opens a stored event whose only fault is an id that refers to nothing, once the planner knows what that drops. */
export async function repairUnreadable(id: string): Promise<void> {
  const t = currentT();
  try {
    const { doc, dropped } = repairStoredEvent((await readEventText(id)) ?? '');
    const event = doc.event.name;
    const question = { title: t('backup.repair.title', { event }), message: describeRepair(dropped, t) };
    if ((await confirm({ ...question, label: t('backup.repair.action') })) && putEvent(withNewId(doc, id)))
      announceStored(t('backup.repair.done', { event }));
  } catch (error) {
    await inform(
      t('backup.repair.failed'),
      error instanceof Refusal ? error.explain(t) : t('events.unreadable.storage'),
    );
  }
}

function confirmDeletion(title: string): Promise<boolean> {
  const t = currentT();
  return confirm({
    title,
    message: t('events.remove.message'),
    label: t('common.delete'),
    destructive: true,
  });
}
