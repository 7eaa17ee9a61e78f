import { LIMITS } from '@/constants/limits';
import type { Translate } from '@/locales';

import { newId } from './ids';
import { requiredName } from './limits';
import { COLLECTIONS, type EventDocument } from './schema';

export function createEvent(name: string, date: string | null = null, id: string = newId()): EventDocument {
  const now = new Date().toISOString();
  return {
    event: { id, name: requiredName(name), date, createdAt: now, updatedAt: now },
    guests: [],
    groups: [],
    circles: [],
    separations: [],
    wishes: [],
    tables: [],
    roomElements: [],
    room: null,
    gifts: [],
    giftShare: null,
    exportSettings: null,
  };
}

export function setEventDetails(doc: EventDocument, name: string, date: string | null): EventDocument {
  return { ...doc, event: { ...doc.event, name: requiredName(name), date } };
}

/** The same event under a new id. */
export function withNewId(doc: EventDocument, id: string = newId()): EventDocument {
  const adopt = <Item>(item: Item): Item => ({ ...item, eventId: id });
  return {
    ...doc,
    event: { ...doc.event, id },
    ...Object.fromEntries(COLLECTIONS.map((key) => [key, doc[key].map(adopt)])),
    giftShare: doc.giftShare && adopt(doc.giftShare),
  };
}

/** A new event like this one. The shared gift list, with its reservations, stays with the original. */
export function duplicateEvent(doc: EventDocument, name: string): EventDocument {
  const copy = withNewId(doc);
  return {
    ...copy,
    event: createEvent(name, doc.event.date, copy.event.id).event,
    gifts: copy.gifts.map((gift) => ({ ...gift, remoteId: null, reserved: false, timesFreed: 0 })),
    giftShare: null,
  };
}

/** "Name (copy)", or "Name (copy 2)" and so on where one of `others` has that name. It never passes the limit. */
export function copyName({ event }: EventDocument, others: readonly EventDocument[], t: Translate): string {
  for (let number = 1; ; number++) {
    const marked = (name: string): string =>
      number === 1 ? t('events.copyName', { name }) : t('events.furtherCopyName', { name, number });
    const room = LIMITS.nameLength - marked('').length;
    const name = marked(event.name.slice(0, room).replace(/[\ud800-\udbff]$/, ''));
    if (!others.some((other) => other.event.name === name)) return name;
  }
}
