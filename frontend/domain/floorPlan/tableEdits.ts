import { LIMITS } from '@/constants/limits';
import type { Translate } from '@/locales';

import { newId } from '../event/ids';
import { checkCount, requiredName } from '../event/limits';
import { byId, guestsByTable, withoutSeat } from '../event/lookup';
import { Refusal } from '../event/refusal';
import type { EventDocument, Guest, SeatingSides, Table, TableShape } from '../event/schema';
import { freeSpot, middleOfFloor } from './freeFloor';
import type { RoomPoint } from './geometry';
import { patchItem, storedPose } from './itemEdits';
import { bodyOf } from './items';
import { type Anchor, layRows } from './rows';
import { nextTableNames } from './tableNames';

export interface TableOrder {
  count: number;
  shape: TableShape;
  seats: number;
  sides?: SeatingSides;
}

function checkSeats(seats: number): void {
  if (!Number.isInteger(seats) || seats < 1 || seats > LIMITS.seatsAtTable)
    throw new Refusal('roomPlan.seatLimit', { limit: LIMITS.seatsAtTable });
}

const patchTable = (doc: EventDocument, id: string, patch: Partial<Table>): EventDocument =>
  patchItem(doc, { kind: 'table', id }, patch);

/** A table with no id, name or place yet. */
export function blankTable(
  eventId: string,
  { shape, seats, sides = 'both' }: Omit<TableOrder, 'count'>,
): Table {
  const place = { x: 0, y: 0, rotation: 0, pinned: false };
  return {
    id: '',
    eventId,
    name: '',
    shape,
    seats,
    ...place,
    locked: false,
    sides,
    width: null,
    height: null,
  };
}

/** The new tables stand on free floor, several in rows, and are the last of the event's. */
export function addTables(
  doc: EventDocument,
  order: TableOrder,
  t: Translate,
  near?: RoomPoint,
): EventDocument {
  const { count } = order;
  checkSeats(order.seats);
  checkCount('tables', doc.tables.length + count);
  const model = blankTable(doc.event.id, order);
  const names = nextTableNames(doc.tables, count, t);
  const anchor: Anchor = { ...(near ?? middleOfFloor(doc)), from: 'centre' };
  const spots =
    count === 1
      ? [freeSpot(doc, model, anchor)]
      : layRows(
          doc,
          names.map(() => bodyOf(model)),
          anchor,
        ).spots;
  const added = spots.map((spot, index) => ({
    ...model,
    ...storedPose({ ...spot, rotation: 0 }),
    id: newId(),
    name: names[index],
  }));
  return { ...doc, tables: [...doc.tables, ...added] };
}

/** How many more tables of this size it takes for everyone who is coming to have a chair. */
export function tablesNeeded(doc: EventDocument, seats: number): number {
  const coming = doc.guests.filter((guest) => guest.status !== 'absent').length;
  const chairs = doc.tables.reduce((sum, table) => sum + table.seats, 0);
  return Math.max(0, Math.ceil((coming - chairs) / seats));
}

export function renameTable(doc: EventDocument, tableId: string, name: string): EventDocument {
  return patchTable(doc, tableId, { name: requiredName(name) });
}

/** A new shape starts from its trade size. */
export function setTableShape(doc: EventDocument, tableId: string, shape: TableShape): EventDocument {
  if (byId(doc.tables).get(tableId)?.shape === shape) return doc;
  return resetTableSize(patchTable(doc, tableId, { shape }), tableId);
}

export function setTableSides(doc: EventDocument, tableId: string, sides: SeatingSides): EventDocument {
  return patchTable(doc, tableId, { sides });
}

/** Lets the size follow the seat count again. */
export function resetTableSize(doc: EventDocument, tableId: string): EventDocument {
  return patchTable(doc, tableId, { width: null, height: null });
}

/** Who would lose their seat if the table had only `seats`: those on its highest chairs. */
export function guestsLosingSeats(doc: EventDocument, tableId: string, seats: number): readonly Guest[] {
  const shrinks = seats < (byId(doc.tables).get(tableId)?.seats ?? 0);
  return shrinks ? (guestsByTable(doc.guests).get(tableId) ?? []).slice(seats) : [];
}

/**
 * Guests on chairs that no longer exist shift to the highest free ones, keeping their order. Adding
 * chairs to an overfull table unseats nobody.
 */
export function setSeatCount(doc: EventDocument, tableId: string, seats: number): EventDocument {
  checkSeats(seats);
  const losing = guestsLosingSeats(doc, tableId, seats);
  const changed = new Map(losing.map((guest) => [guest, withoutSeat(guest)]));
  const staying = (guestsByTable(doc.guests).get(tableId) ?? []).filter((guest) => !changed.has(guest));
  const taken = new Set(staying.map((guest) => guest.seatIndex));
  const free = Array.from({ length: seats }, (_, index) => index).filter((index) => !taken.has(index));
  const standing = staying.filter((guest) => (guest.seatIndex ?? 0) >= seats).slice(0, free.length);
  standing.forEach((guest, rank) =>
    changed.set(guest, { ...guest, seatIndex: free[free.length - standing.length + rank] }),
  );
  const guests = changed.size > 0 ? doc.guests.map((guest) => changed.get(guest) ?? guest) : doc.guests;
  return patchTable({ ...doc, guests }, tableId, { seats });
}
