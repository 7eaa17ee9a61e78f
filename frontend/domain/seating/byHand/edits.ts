import { byId, seatedAt, withoutSeat } from '../../event/lookup';
import { Refusal } from '../../event/refusal';
import type { EventDocument, Guest, Table } from '../../event/schema';
import { chairsWithParty, hasNoChair, keepsChair, settledChairs } from './chairs';
import { partyOf, vacancyFor } from './room';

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

const closeUpAfter = (doc: EventDocument, leaving: readonly Guest[]): EventDocument =>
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

  const { missing, others } = vacancyFor(doc, guestIds)(table);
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

const inPlaceOf = (guest: Guest, { tableId, seatIndex }: Guest): Guest =>
  tableId === null ? withoutSeat(guest) : { ...guest, tableId, seatIndex };

const swapped = (a: Guest, b: Guest): Guest[] => [inPlaceOf(a, b), inPlaceOf(b, a)];

/** Each guest takes the other's place. When one has no seat, the other loses theirs. */
export function swapGuests(doc: EventDocument, guestAId: string, guestBId: string): EventDocument {
  if (guestAId === guestBId) return doc;
  const [a, b] = partyOf(doc, [guestAId, guestBId]);
  if (!b) throw new Refusal('seating.refusal.absent');
  if (a.tableId === null && b.tableId === null) return doc;
  return withGuests(doc, swapped(a, b));
}

/** Each party takes the other's table. When one has no seats, the other loses theirs. */
export function swapParties(
  doc: EventDocument,
  guestIdsA: readonly string[],
  guestIdsB: readonly string[],
): EventDocument {
  const [a, b] = [guestIdsA, guestIdsB].map((ids) =>
    partyOf(doc, ids).sort((x, y) => (x.seatIndex ?? 0) - (y.seatIndex ?? 0)),
  );
  if (a.length === 0 || b.length === 0) throw new Refusal('seating.refusal.absent');
  if (a.length === b.length)
    return withGuests(
      doc,
      a.flatMap((guest, place) => swapped(guest, b[place])),
    );
  // Each stays locked on the new chair, as when one guest is moved.
  const lifted = withGuests(
    doc,
    [...a, ...b].map((guest) => ({ ...withoutSeat(guest), locked: guest.locked })),
  );
  const seatInPlaceOf = (
    current: EventDocument,
    party: Guest[],
    [{ tableId, seatIndex }]: Guest[],
  ): EventDocument =>
    tableId === null
      ? withGuests(current, party.map(withoutSeat))
      : seatParty(
          current,
          party.map(({ id }) => id),
          { tableId, seatIndex: seatIndex ?? 0 },
        );
  return closeUpAfter(seatInPlaceOf(seatInPlaceOf(lifted, a, b), b, a), [...a, ...b]);
}

/** Two tables' guests change tables, each in the same order. */
export function swapTableGuests(doc: EventDocument, tableAId: string, tableBId: string): EventDocument {
  const [a, b] = [tableAId, tableBId].map((id) => byId(doc.tables).get(id));
  if (!a || !b) throw new Refusal('seating.refusal.tableGone');
  const moved = (from: Table, to: Table): Guest[] => {
    const guests = seatedAt(doc, from.id);
    const missing = guests.length - to.seats;
    if (missing > 0) throw new Refusal('seating.refusal.tooSmall', { table: to.name, count: missing });
    const keepChairs = guests.every((guest) => !hasNoChair(guest, to));
    return guests.map((guest, place) => ({
      ...guest,
      tableId: to.id,
      seatIndex: keepChairs ? guest.seatIndex : place,
    }));
  };
  return a === b ? doc : withGuests(doc, [...moved(a, b), ...moved(b, a)]);
}

export function unseatGuests(doc: EventDocument, guestIds: readonly string[]): EventDocument {
  const leaving = partyOf(doc, guestIds).filter((guest) => guest.tableId !== null);
  return closeUpAfter(withGuests(doc, leaving.map(withoutSeat)), leaving);
}
