import { byId, seatedAt, withoutSeat } from '../../event/lookup';
import { Refusal } from '../../event/refusal';
import type { EventDocument, Guest, Table } from '../../event/schema';
import { chairsWithParty, keepsChair, settledChairs } from './chairs';
import { partyOf, seatsMissing } from './room';

export interface SeatTarget {
  tableId: string;
  /** The chair that was tapped. The party sits around it. */
  seatIndex?: number;
  /** Overfill the table rather than refuse. */
  anyway?: boolean;
}

/** The event with these guests in place of their former selves; the same event when there are none. */
export function withGuests(doc: EventDocument, changed: readonly Guest[]): EventDocument {
  if (changed.length === 0) return doc;
  const replacements = byId(changed);
  return { ...doc, guests: doc.guests.map((guest) => replacements.get(guest.id) ?? guest) };
}

const reseated = (table: Table, chairs: ReadonlyMap<number, Guest>): Guest[] =>
  [...chairs]
    .filter(([seatIndex, guest]) => guest.tableId !== table.id || guest.seatIndex !== seatIndex)
    .map(([seatIndex, guest]) => ({ ...guest, tableId: table.id, seatIndex }));

/** Hands the free chairs at these tables to guests there who have none. */
export function closeUpTables(doc: EventDocument, tableIds: ReadonlySet<string | null>): EventDocument {
  const tables = doc.tables.filter((table) => tableIds.has(table.id));
  return withGuests(
    doc,
    tables.flatMap((table) => reseated(table, settledChairs(table, seatedAt(doc, table.id)))),
  );
}

export const closeUpAfter = (doc: EventDocument, leaving: readonly Guest[]): EventDocument =>
  closeUpTables(doc, new Set(leaving.map((guest) => guest.tableId)));

/**
 * Seats or moves guests to one table, on consecutive chairs. It is for the caller to ask before
 * naming a locked guest or table; a guest who is moved stays locked, on the new chair.
 */
export function seatParty(
  doc: EventDocument,
  guestIds: readonly string[],
  target: SeatTarget,
): EventDocument {
  const table = byId(doc.tables).get(target.tableId);
  if (!table) throw new Refusal('seating.refusal.tableGone');
  const party = partyOf(doc, guestIds);
  if (party.length === 0) throw new Refusal('seating.refusal.absent');

  const missing = seatsMissing(doc, party, table);
  const others = seatedAt(doc, table.id).filter((guest) => !party.includes(guest));
  const arriving = party.filter((guest) => guest.tableId !== table.id);
  if (missing > 0 && arriving.length > 0 && !target.anyway) {
    throw new Refusal('seating.refusal.tooSmall', { table: table.name, count: missing });
  }

  const here = seatedAt(doc, table.id).filter((guest) => party.includes(guest));
  const held = target.seatIndex === undefined ? here.filter((guest) => keepsChair(guest, table)) : [];
  const lifted = here.filter((guest) => !held.includes(guest));
  const chairs = chairsWithParty(table, [...others, ...held], [...lifted, ...arriving], target.seatIndex);
  return closeUpAfter(withGuests(doc, reseated(table, chairs)), arriving);
}

export function unseatGuests(doc: EventDocument, guestIds: readonly string[]): EventDocument {
  const leaving = partyOf(doc, guestIds).filter((guest) => guest.tableId !== null);
  return closeUpAfter(withGuests(doc, leaving.map(withoutSeat)), leaving);
}
