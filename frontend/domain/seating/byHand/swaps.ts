import { byId, groupBy, idsOf, seatedAt, withoutSeat } from '../../event/lookup';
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
      : seatParty(current, idsOf(party), { tableId, seatIndex: seatIndex ?? 0 });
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

/** How many must, and may, come back from `table` for everyone to keep a chair. Null where the guests cannot swap. */
function sizesToSwap(
  doc: EventDocument,
  guestIds: readonly string[],
  table: Table,
): { least: number; most: number } | null {
  const party = partyOf(doc, guestIds);
  const home = byId(doc.tables).get(party[0]?.tableId ?? '');
  if (!home || home === table || party.some((guest) => guest.tableId !== home.id)) return null;
  const freeAt = ({ id, seats }: Table): number => Math.max(0, seats - seatedAt(doc, id).length);
  return { least: party.length - freeAt(table), most: party.length + freeAt(home) };
}

/** The parties at `table` that could change tables with these guests. */
export function partiesToSwapAt(doc: EventDocument, guestIds: readonly string[], table: Table): Party[] {
  const sizes = sizesToSwap(doc, guestIds, table);
  if (!sizes) return [];
  return partiesAt(doc, table.id).filter(
    ({ guests }) => guests.length >= sizes.least && guests.length <= sizes.most,
  );
}

/**
 * Who at `table` could change tables with these guests, those whose swap leaves the best seating first.
 * A party that is too small by itself takes its neighbours along.
 */
export function bestSwapsAt(doc: EventDocument, guestIds: readonly string[], table: Table): Guest[][] {
  const sizes = sizesToSwap(doc, guestIds, table);
  if (!sizes) return [];
  const parties = partiesAt(doc, table.id);
  const swaps = new Map<string, Guest[]>();
  parties.forEach((first, place) => {
    const guests = [...first.guests];
    for (const next of [...parties.slice(place + 1), ...parties.slice(0, place)])
      if (guests.length < sizes.least && guests.length + next.guests.length <= sizes.most)
        guests.push(...next.guests);
    if (guests.length >= sizes.least) swaps.set(idsOf(guests).sort().join(), guests);
  });
  return [...swaps.values()]
    .map((guests) => ({
      guests,
      isLocked: guests.some(({ locked }) => locked),
      score: scoreEvent(doc, swapParties(doc, guestIds, idsOf(guests))),
    }))
    .sort((a, b) => +a.isLocked - +b.isLocked || compareScores(a.score, b.score))
    .map(({ guests }) => guests);
}
