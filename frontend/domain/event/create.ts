import { newId } from './ids';
import { requiredName } from './limits';
import type { EventDocument } from './schema';

export function createEvent(name: string, date: string | null = null, id: string = newId()): EventDocument {
  const now = new Date().toISOString();
  return {
    event: { id, name: requiredName(name), date, createdAt: now, updatedAt: now },
    guests: [],
    groups: [],
    separations: [],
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

/** A copy under a new id. The shared gift list, with its reservations, stays with the original. */
export function duplicateEvent(doc: EventDocument, name: string): EventDocument {
  const { event } = createEvent(name, doc.event.date);
  const adopt = <Item>(items: Item[]): Item[] => items.map((item) => ({ ...item, eventId: event.id }));
  return {
    ...doc,
    event,
    guests: adopt(doc.guests),
    groups: adopt(doc.groups),
    separations: adopt(doc.separations),
    tables: adopt(doc.tables),
    roomElements: adopt(doc.roomElements),
    gifts: adopt(doc.gifts).map((gift) => ({ ...gift, remoteId: null, reserved: false })),
    giftShare: null,
  };
}
