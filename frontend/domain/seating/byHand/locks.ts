import { byId } from '../../event/lookup';
import type { EventDocument, Guest } from '../../event/schema';
import { type Hold, holdsOn, tableOf } from '../preview/constraints';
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

/** The locks that a hand edit overrides: of guests whom it moves, and of tables that they leave or join. */
export function locksOverridden(before: EventDocument, after: EventDocument): Hold[] {
  const now = byId(after.guests);
  return before.guests.flatMap((guest) => {
    const moved = now.get(guest.id) ?? guest;
    if (moved.tableId === guest.tableId && moved.seatIndex === guest.seatIndex) return [];
    const joined = tableOf(before, moved);
    const atDoor: Hold[] = joined?.locked ? [{ guest, table: joined, reason: 'tableLock' }] : [];
    return [...holdsOn(before, [guest], {}), ...atDoor];
  });
}
