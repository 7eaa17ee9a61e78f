import { copyName, duplicateEvent } from '@/domain/event/create';
import type { EventDocument } from '@/domain/event/schema';

import { confirm } from './dialog';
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

function confirmDeletion(title: string): Promise<boolean> {
  const t = currentT();
  return confirm({
    title,
    message: t('events.remove.message'),
    label: t('common.delete'),
    destructive: true,
  });
}
