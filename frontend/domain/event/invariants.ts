import { isDangling, isWellFormed } from '../wishes/validity';
import { byId } from './lookup';
import { COLLECTIONS, type EventDocument } from './schema';

export interface BrokenInvariant {
  rule: 'repeatedId' | 'danglingId' | 'badSeat' | 'sharedChair' | 'badSeparation' | 'badWish';
  /** The id of the entity at fault. */
  id: string;
}

/** The first rule that the event breaks among those that a schema cannot state, or null. */
export function findBrokenInvariant(doc: EventDocument): BrokenInvariant | null {
  for (const key of COLLECTIONS) {
    const seen = new Set<string>();
    for (const { id, eventId } of doc[key]) {
      if (seen.has(id)) return { rule: 'repeatedId', id };
      if (eventId !== doc.event.id) return { rule: 'danglingId', id };
      seen.add(id);
    }
  }
  return findBrokenGuest(doc) ?? findBrokenSeparation(doc) ?? findBrokenCircle(doc) ?? findBrokenWish(doc);
}

function findBrokenGuest(doc: EventDocument): BrokenInvariant | null {
  const groups = byId(doc.groups);
  const tables = byId(doc.tables);
  const chairs = new Set<string>();
  for (const { id, groupId, tableId, seatIndex, status, locked } of doc.guests) {
    if (groupId !== null && !groups.has(groupId)) return { rule: 'danglingId', id };
    if ((tableId === null) !== (seatIndex === null)) return { rule: 'badSeat', id };
    if (tableId === null) {
      if (locked) return { rule: 'badSeat', id };
      continue;
    }
    if (!tables.has(tableId)) return { rule: 'danglingId', id };
    if (status === 'absent') return { rule: 'badSeat', id };
    const chair = `${seatIndex} ${tableId}`;
    if (chairs.has(chair)) return { rule: 'sharedChair', id };
    chairs.add(chair);
  }
  return null;
}

function findBrokenSeparation(doc: EventDocument): BrokenInvariant | null {
  const guests = byId(doc.guests);
  const pairs = new Set<string>();
  for (const { id, guestAId: a, guestBId: b } of doc.separations) {
    if (!guests.has(a) || !guests.has(b)) return { rule: 'danglingId', id };
    const pair = a < b ? `${a}\n${b}` : `${b}\n${a}`;
    if (a === b || pairs.has(pair)) return { rule: 'badSeparation', id };
    pairs.add(pair);
  }
  return null;
}

function findBrokenCircle(doc: EventDocument): BrokenInvariant | null {
  const lacks = (circleId: string | null): boolean => circleId !== null && !byId(doc.circles).has(circleId);
  const broken =
    doc.guests.find(({ circleIds }) => circleIds.some(lacks)) ??
    doc.tables.find(({ reservedFor }) => lacks(reservedFor));
  return broken ? { rule: 'danglingId', id: broken.id } : null;
}

function findBrokenWish(doc: EventDocument): BrokenInvariant | null {
  for (const wish of doc.wishes) {
    if (isDangling(doc, wish)) return { rule: 'danglingId', id: wish.id };
    if (!isWellFormed(wish)) return { rule: 'badWish', id: wish.id };
  }
  return null;
}
