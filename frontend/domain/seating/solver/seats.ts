import { groupBy, withoutSeat } from '../../event/lookup';
import type { EventDocument } from '../../event/schema';
import { type Seats, seatsFrom } from '../rules/facts';
import { budgetFor } from './budget';
import { seatOnChairs } from './chairs';
import { Effort } from './effort';
import { Random } from './random';
import { readSituation } from './situation';
import { finish } from './solve';
import type { SeatingRequest } from './types';

/** The edit that applies a proposal. Anyone who is not in `seats` ends with no seat. */
export function applySeats(doc: EventDocument, seats: Seats): EventDocument {
  const guests = doc.guests.map((guest) => {
    const seat = seats.get(guest.id);
    if (!seat) return guest.tableId === null ? guest : withoutSeat(guest);
    const { tableId, seatIndex } = seat;
    return tableId === guest.tableId && seatIndex === guest.seatIndex
      ? guest
      : { ...guest, tableId, seatIndex };
  });
  return guests.every((guest, index) => guest === doc.guests[index]) ? doc : { ...doc, guests };
}

/** The solver's chair order alone, for guests whose tables are already settled. */
export function arrangeChairs(
  doc: EventDocument,
  request: SeatingRequest,
  tableOf: ReadonlyMap<string, string>,
): Seats {
  const effort = new Effort();
  const situation = finish(readSituation(doc, request, effort));
  const { facts, heldAt, home } = situation;
  const tables = facts.guests.map(({ id }) => facts.tableIndex.get(tableOf.get(id) ?? null) ?? facts.nowhere);
  const { chairs } = budgetFor(situation, 0.1);
  // Everyone is held at their table, but only those who were held at home before are held to their chair.
  const isHome = (guest: number): boolean => heldAt[guest] === home[guest];
  const settled = {
    ...situation,
    heldAt: tables.map((_, guest) => (isHome(guest) ? heldAt[guest] : facts.nowhere + 1)),
  };
  return seatsFrom(facts, finish(seatOnChairs(settled, tables, chairs, new Random(request.seed), effort)));
}

/** How many guests have somebody at their table in `b` whom they had not in `a`. Renumbered tables give 0. */
export function newCompanions(a: Seats, b: Seats): number {
  let count = 0;
  for (const ids of groupBy(b.keys(), (id) => b.get(id)?.tableId ?? null).values()) {
    const earlier = new Set(ids.map((id) => a.get(id)?.tableId ?? id));
    if (earlier.size > 1) count += ids.length;
  }
  return count;
}
