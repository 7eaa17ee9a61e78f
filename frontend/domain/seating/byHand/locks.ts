import { byId } from '../../event/lookup';
import type { EventDocument, Guest } from '../../event/schema';
import { closeUpTables, withGuests } from './edits';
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
  const changed = withGuests(
    doc,
    changing.map((guest) => ({ ...guest, locked })),
  );
  return locked ? changed : closeUpTables(changed, new Set(changing.map((guest) => guest.tableId)));
}

/** Unlocking lets a guest who was squeezed in take a chair that has come free. */
export function setTableLocked(doc: EventDocument, tableId: string, locked: boolean): EventDocument {
  if (byId(doc.tables).get(tableId)?.locked !== !locked) return doc;
  const tables = doc.tables.map((table) => (table.id === tableId ? { ...table, locked } : table));
  return closeUpTables({ ...doc, tables }, new Set([tableId]));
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
