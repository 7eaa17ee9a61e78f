import { byId, groupBy, seatedAt, withoutSeat } from '../../event/lookup';
import { Refusal } from '../../event/refusal';
import type { EventDocument, Guest, Table } from '../../event/schema';
import { compareScores, scoreEvent } from '../rules';
import { hasNoChair } from './chairs';
import { closeUpAfter, seatParty, withGuests } from './edits';
import { groupOf, type Party, partyFrom } from './parties';
import { partyOf } from './room';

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
  if (a.some((guest) => b.includes(guest))) return doc;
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

/** Those at a table, party by party. */
export const partiesAt = (doc: EventDocument, tableId: string): Party[] =>
  [...groupBy(seatedAt(doc, tableId), (guest) => groupOf(doc, guest) ?? guest).values()].map((guests) =>
    partyFrom(doc, guests),
  );

/** The parties at `table` that could change tables with these guests, with a chair for everyone on both sides. */
export function partiesToSwapAt(doc: EventDocument, guestIds: readonly string[], table: Table): Party[] {
  const party = partyOf(doc, guestIds);
  const home = byId(doc.tables).get(party[0]?.tableId ?? '');
  if (!home || home === table || party.some((guest) => guest.tableId !== home.id)) return [];
  const freeAt = ({ id, seats }: Table): number => Math.max(0, seats - seatedAt(doc, id).length);
  return partiesAt(doc, table.id).filter(
    ({ guests }) =>
      guests.length - party.length <= freeAt(home) && party.length - guests.length <= freeAt(table),
  );
}

/** The same parties, the one whose swap leaves the best seating first. */
export const bestSwapsAt = (doc: EventDocument, guestIds: readonly string[], table: Table): Party[] =>
  partiesToSwapAt(doc, guestIds, table)
    .map((party) => {
      const after = swapParties(
        doc,
        guestIds,
        party.guests.map(({ id }) => id),
      );
      return { party, isLocked: party.guests.some(({ locked }) => locked), score: scoreEvent(doc, after) };
    })
    .sort((a, b) => +a.isLocked - +b.isLocked || compareScores(a.score, b.score))
    .map(({ party }) => party);
