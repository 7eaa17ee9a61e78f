// The table column: which table a cell means, and seating guests there.
import { LIMITS } from '@/constants/limits';
import type { Translate } from '@/locales';

import { cachedBy, groupBy, seatedAt, withoutSeat } from '../event/lookup';
import type { EventDocument, Guest, Table } from '../event/schema';
import { addTables, tableNamed } from '../floorPlan/tableEdits';
import { numberedName, numberOf, tableNumber } from '../floorPlan/tableNames';
import { closeUpTables, withGuests } from '../seating/byHand/edits';

/** A table that the event has, or one to be made. */
export interface TableRef {
  name: string;
  nameTyped: boolean;
  table: Table | null;
}

export interface Seat {
  at: TableRef;
  chair: number | null;
}

const USUAL_SEATS = 8;
const LARGEST_ROUND = 12;

const byNumber = cachedBy((tables: readonly Table[]) => groupBy(tables, ({ name }) => tableNumber(name)));

/** The table of that name. "2" is Table 2, as is "Mesa 2" where the app gave the name. */
export function tableCalled(doc: EventDocument, text: string, t: Translate): TableRef {
  const bare = Number(/^#?([1-9]\d{0,3})(\.0+)?$/.exec(text.normalize('NFKC'))?.[1]);
  const numbered = byNumber(doc.tables).get(bare || (tableNumber(text) ?? 0));
  const table = tableNamed(doc, text) ?? numbered?.find((other) => bare || numberOf(other) !== null) ?? null;
  return { name: table?.name ?? (bare ? numberedName(bare, t) : text), nameTyped: !bare, table };
}

export interface Arrivals {
  at: TableRef;
  chairs: (number | null)[];
}

/** Round tables of eight, or larger where the file seats more. They come last, in the order given. */
export function withNewTables(doc: EventDocument, wanted: readonly Arrivals[], t: Translate): EventDocument {
  const seatsFor = ({ chairs }: Arrivals): number =>
    Math.min(
      Math.max(
        USUAL_SEATS,
        chairs.length,
        ...chairs.map((chair) => ((chair ?? 0) > LIMITS.seatsAtTable ? 0 : (chair ?? 0))),
      ),
      LIMITS.seatsAtTable,
    );
  // All the rounds are laid out as large as the largest, in one block that keeps the file's order.
  const byShape = groupBy(wanted, (arrivals) => (seatsFor(arrivals) > LARGEST_ROUND ? 'rect' : 'round'));
  let next = doc;
  for (const [shape, batch] of byShape) {
    const first = next.tables.length;
    next = addTables(next, { count: batch.length, shape, seats: Math.max(...batch.map(seatsFor)) }, t);
    const tables = next.tables.map((table, index) => {
      const arrivals = batch[index - first];
      return arrivals
        ? { ...table, name: arrivals.at.name, nameTyped: arrivals.at.nameTyped, seats: seatsFor(arrivals) }
        : table;
    });
    next = { ...next, tables };
  }
  return next;
}

/** Seats guests on the chairs that they ask for where those are free, else on the first free ones. Nobody else moves. */
export function seatAll(doc: EventDocument, seats: ReadonlyMap<string, Seat>): EventDocument {
  const movers = doc.guests.filter(({ id }) => seats.has(id));
  const lifted = withGuests(doc, movers.map(withoutSeat));
  const seatOf = ({ id }: Guest): Seat => seats.get(id) as Seat;
  const order = new Map([...seats.keys()].map((id, index) => [id, index]));
  movers.sort((a, b) => (order.get(a.id) ?? 0) - (order.get(b.id) ?? 0));

  const seated: Guest[] = [];
  for (const [table, arrivals] of groupBy(
    movers,
    (guest) => seatOf(guest).at.table ?? tableNamed(doc, seatOf(guest).at.name) ?? null,
  )) {
    const taken = new Set(seatedAt(lifted, table.id).map(({ seatIndex }) => seatIndex));
    const sit = (guest: Guest, seatIndex: number): void => {
      taken.add(seatIndex);
      seated.push({ ...guest, tableId: table.id, seatIndex });
    };
    const waiting = arrivals.filter((guest) => {
      const { chair } = seatOf(guest);
      const isFree = chair !== null && chair <= table.seats && !taken.has(chair - 1);
      if (isFree) sit(guest, chair - 1);
      return !isFree;
    });
    let next = 0;
    for (const guest of waiting) {
      while (taken.has(next)) next += 1;
      sit(guest, next);
    }
  }
  return closeUpTables(withGuests(doc, seated), new Set(movers.map(({ tableId }) => tableId)));
}
