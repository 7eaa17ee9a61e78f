import { withoutSeat } from '../../event/lookup';
import type { EventDocument } from '../../event/schema';
import { budgetFor } from './budget';
import { orderChairs } from './chairs';
import { Effort } from './effort';
import { buildModel, type Model } from './model';
import { Plan } from './plan';
import { scoreOf } from './score';
import { finish } from './solve';
import type { Score, Seat, SeatingRequest } from './types';

/** The edit that applies a proposal. Anyone who is not in `seats` ends with no seat. */
export function applySeats(doc: EventDocument, seats: ReadonlyMap<string, Seat>): EventDocument {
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

function tableIndexes(model: Model, tableIdOf: (guestId: string) => string | undefined): number[] {
  const indexes = new Map<string | undefined, number>(model.tables.map((table, index) => [table.id, index]));
  return model.guests.map((guest) => indexes.get(tableIdOf(guest.id)) ?? model.nowhere);
}

/** The score of any seating, against the event as it stands. */
export function scoreSeats(doc: EventDocument, seats: ReadonlyMap<string, Seat>): Score {
  const effort = new Effort();
  const model = finish(buildModel(doc, { mode: 'fewestChanges', seed: 0 }, effort));
  const heldAt = tableIndexes(model, (guestId) => seats.get(guestId)?.tableId);
  return scoreOf(finish(Plan.ofHeldGuests({ ...model, heldAt }, effort)));
}

/** The solver's chair order alone, for guests whose tables are already settled. */
export function arrangeChairs(
  doc: EventDocument,
  request: SeatingRequest,
  tableOf: ReadonlyMap<string, string>,
): ReadonlyMap<string, Seat> {
  const effort = new Effort();
  const model = finish(buildModel(doc, request, effort));
  const tables = tableIndexes(model, (guestId) => tableOf.get(guestId));
  return finish(orderChairs(model, tables, request, effort, budgetFor(model).chairs));
}
