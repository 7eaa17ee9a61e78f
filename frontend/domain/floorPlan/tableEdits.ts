import type { Translate } from '@/locales';

import { seatsLacking } from '../circles/reservations';
import { newId } from '../event/ids';
import { checkCount, requiredName } from '../event/limits';
import { byId, withoutSeat } from '../event/lookup';
import { Refusal } from '../event/refusal';
import type { EventDocument, SeatingSides, Table, TableShape } from '../event/schema';
import { byFoldedName } from '../guests/groups';
import { foldText } from '../guests/names';
import { COMFORTABLE } from './clearance';
import { freeSpot, middleOfFloor } from './freeFloor';
import type { RoomPoint } from './geometry';
import { patchItem, storedPose } from './itemEdits';
import { bodyOf, itemBounds } from './items';
import { type Anchor, layRows } from './rows';
import { planSeatChange } from './seatChange';
import { shapeUnit } from './tableLayout';
import { nextTableNames } from './tableNames';
import { isOneSided } from './tableOrder';

export interface TableOrder {
  count: number;
  shape: TableShape;
  seats: number;
  sides?: SeatingSides;
}

function checkSeats(shape: TableShape, seats: number): void {
  const limit = shapeUnit({ shape }).mostSeats;
  if (!Number.isInteger(seats) || seats < 1 || seats > limit) throw new Refusal('room.seatLimit', { limit });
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
    nameTyped: false,
    shape,
    seats,
    ...place,
    locked: false,
    reservedFor: null,
    sides,
    width: null,
    height: null,
  };
}

/** With no walls to stop them, tables would gather round a head table, so they go in front of it instead. */
function spotsFor(doc: EventDocument, model: Table, count: number, near: RoomPoint): RoomPoint[] {
  const bodies = Array.from({ length: count }, () => bodyOf(model));
  const inRows = (anchor: Anchor): RoomPoint[] => layRows(doc, bodies, anchor).spots;
  const spots = count === 1 ? [freeSpot(doc, model, near)] : inRows({ ...near, from: 'centre' });
  const head = doc.tables.find((table) => isOneSided(table) && table.rotation === 0);
  if (doc.room || !head || isOneSided(model)) return spots;
  const front = itemBounds(head).maxY;
  if (spots.every(({ y }) => y > front)) return spots;
  return inRows({ x: head.x, y: front + COMFORTABLE.tables, from: 'top' });
}

/** The new tables stand on free floor, several in rows, and are the last of the event's. */
export function addTables(
  doc: EventDocument,
  order: TableOrder,
  t: Translate,
  near?: RoomPoint,
): EventDocument {
  const { count } = order;
  checkSeats(order.shape, order.seats);
  checkCount('tables', doc.tables.length + count);
  const model = blankTable(doc.event.id, order);
  const names = nextTableNames(doc.tables, count, t);
  const added = spotsFor(doc, model, count, near ?? middleOfFloor(doc)).map((spot, index) => ({
    ...model,
    ...storedPose({ ...spot, rotation: 0 }),
    id: newId(),
    name: names[index],
  }));
  return { ...doc, tables: [...doc.tables, ...added] };
}

/** How many more tables of this size it takes for everyone who is coming to have a chair. */
export function tablesNeeded(doc: EventDocument, seats: number): number {
  return Math.ceil(seatsLacking(doc) / seats);
}

/** The table of this name, give or take case, accents and spaces. */
export const tableNamed = (doc: EventDocument, name: string): Table | undefined =>
  byFoldedName(doc.tables).get(foldText(name));

/** The seats for one large table: as many as are lacking, where that suits its shape. */
export function suggestedSeats(doc: EventDocument, shape: TableShape): number {
  const { usualSeats, mostSeats } = shapeUnit({ shape });
  const lacking = seatsLacking(doc);
  return lacking >= usualSeats / 2 && lacking <= mostSeats ? lacking : usualSeats;
}

/** Whether another table has this name. */
export function isNameTaken(doc: EventDocument, tableId: string, name: string): boolean {
  const wanted = foldText(name);
  return doc.tables.some((table) => table.id !== tableId && foldText(table.name) === wanted);
}

export function renameTable(doc: EventDocument, tableId: string, text: string): EventDocument {
  const name = requiredName(text);
  if (byId(doc.tables).get(tableId)?.name === name) return doc;
  if (isNameTaken(doc, tableId, name)) throw new Refusal('roomPlan.nameTaken');
  return patchTable(doc, tableId, { name, nameTyped: true });
}

/** Two tables change names. Their guests and places stay. */
export function swapTableNames(doc: EventDocument, tableAId: string, tableBId: string): EventDocument {
  const [a, b] = [tableAId, tableBId].map((id) => byId(doc.tables).get(id));
  if (!a || !b) throw new Refusal('seating.refusal.tableGone');
  const nameOf = ({ name, nameTyped }: Table): Partial<Table> => ({ name, nameTyped });
  return patchTable(patchTable(doc, a.id, nameOf(b)), b.id, nameOf(a));
}

/** The same choice of sides if the shape has it. */
export const sidesFor = (shape: TableShape, sides: SeatingSides): SeatingSides =>
  shapeUnit({ shape }).sides.some(({ value }) => value === sides) ? sides : 'both';

/** A new shape starts from its usual size. */
export function setTableShape(doc: EventDocument, tableId: string, shape: TableShape): EventDocument {
  const table = byId(doc.tables).get(tableId);
  if (!table || table.shape === shape) return doc;
  checkSeats(shape, table.seats);
  return resetTableSize(patchTable(doc, tableId, { shape, sides: sidesFor(shape, table.sides) }), tableId);
}

export function setTableSides(doc: EventDocument, tableId: string, sides: SeatingSides): EventDocument {
  return patchTable(doc, tableId, { sides });
}

/** Lets the size follow the seat count again. */
export function resetTableSize(doc: EventDocument, tableId: string): EventDocument {
  return patchTable(doc, tableId, { width: null, height: null });
}

/**
 * Everyone keeps their side or end of the table, so their chair's number may change. Guests on chairs
 * that no longer exist shift to free ones. Adding chairs to an overfull table unseats nobody.
 */
export function setSeatCount(
  doc: EventDocument,
  tableId: string,
  seats: number,
  leavingIds?: readonly string[],
): EventDocument {
  const table = byId(doc.tables).get(tableId);
  if (!table) return doc;
  checkSeats(table.shape, seats);
  const { losing, chairs } = planSeatChange(doc, table, seats, leavingIds);
  const changed = new Map(losing.map((guest) => [guest, withoutSeat(guest)]));
  for (const [guest, seatIndex] of chairs)
    if (seatIndex !== guest.seatIndex) changed.set(guest, { ...guest, seatIndex });
  const guests = changed.size > 0 ? doc.guests.map((guest) => changed.get(guest) ?? guest) : doc.guests;
  return patchTable({ ...doc, guests }, tableId, { seats });
}
