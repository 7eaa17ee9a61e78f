import { groupBy, withoutSeat } from '../../event/lookup';
import type { EventDocument } from '../../event/schema';
import { finish } from '../../work';
import { type Seats, seatsFrom } from '../rules/facts';
import { budgetFor } from './budget';
import { seatOnChairs } from './chairs';
import { Effort } from './effort';
import { Random } from './random';
import { readSituation } from './situation';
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
  const { facts } = situation;
  const tables = facts.guests.map(({ id }) => facts.tableIndex.get(tableOf.get(id) ?? null) ?? facts.nowhere);
  const stage = {
    situation: { ...situation, heldAt: tables },
    budget: budgetFor(situation, 0.1),
    random: new Random(request.seed),
    effort,
  };
  return seatsFrom(facts, finish(seatOnChairs(stage, tables)));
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
