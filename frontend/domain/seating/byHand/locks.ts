import { byId } from '../../event/lookup';
import type { EventDocument, Guest, Table } from '../../event/schema';
import { withGuests } from './edits';
import { partyOf } from './room';

/** Only a seated guest can be locked; the others are passed over. */
export function setGuestsLocked(
  doc: EventDocument,
  guestIds: readonly string[],
  locked: boolean,
): EventDocument {
  const changing = partyOf(doc, guestIds).filter(
    (guest) => guest.tableId !== null && guest.locked !== locked,
  );
  return withGuests(
    doc,
    changing.map((guest) => ({ ...guest, locked })),
  );
}

export function setTableLocked(doc: EventDocument, tableId: string, locked: boolean): EventDocument {
  if (byId(doc.tables).get(tableId)?.locked !== !locked) return doc;
  return { ...doc, tables: doc.tables.map((table) => (table.id === tableId ? { ...table, locked } : table)) };
}

export const unlockedConfirmedGuests = (doc: EventDocument): Guest[] =>
  doc.guests.filter((guest) => guest.status === 'confirmed' && guest.tableId !== null && !guest.locked);

export function lockConfirmedGuests(doc: EventDocument): EventDocument {
  return setGuestsLocked(
    doc,
    unlockedConfirmedGuests(doc).map((guest) => guest.id),
    true,
  );
}

export interface Locks {
  guests: Guest[];
  tables: Table[];
}

/** The locks that a hand edit overrides: guests it takes off their chair, and tables whose seating it changes. */
export function locksOverridden(before: EventDocument, after: EventDocument): Locks {
  const guests: Guest[] = [];
  const touched = new Set<string | null>();
  const now = byId(after.guests);
  for (const guest of before.guests) {
    const { tableId, seatIndex } = now.get(guest.id) ?? guest;
    if (tableId === guest.tableId && seatIndex === guest.seatIndex) continue;
    if (guest.locked) guests.push(guest);
    touched.add(guest.tableId).add(tableId);
  }
  return { guests, tables: before.tables.filter((table) => table.locked && touched.has(table.id)) };
}
