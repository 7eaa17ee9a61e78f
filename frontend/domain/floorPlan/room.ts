import type { EventDocument, Room } from '../event/schema';
import { boxHolds, centreOf, clamp, sizeOf } from './geometry';
import { storedPose } from './itemEdits';
import { type PlanItem, planBounds, roomBounds } from './items';
import { readNumber, UNIT_LENGTHS, type Units } from './units';

/** In metres or feet. The range in feet is the wider. */
export const ROOM_SIDES = { metric: { least: 2, most: 300 }, imperial: { least: 6, most: 1_000 } };

/** A side as typed, with a decimal point or comma, in centimetres; null unless it is a number within the limits. */
export function readRoomSide(text: string, units: Units): number | null {
  const length = readNumber(text) ?? NaN;
  const { least, most } = ROOM_SIDES[units];
  return length >= least && length <= most ? Math.round(length * UNIT_LENGTHS[units].room) : null;
}

/** Whole metres or feet that hold what is drawn, with space to walk round it. */
export function suggestedRoom(doc: EventDocument, units: Units): Room {
  const unit = UNIT_LENGTHS[units].room;
  const side = (length: number): number => Math.ceil((length + 150) / unit) * unit;
  const { width, height } = sizeOf(planBounds(doc));
  return { width: side(width), depth: side(height) };
}

function storedSide(length: number): number {
  const { least, most } = ROOM_SIDES.imperial;
  return Math.round(clamp(length, least * UNIT_LENGTHS.imperial.room, most * UNIT_LENGTHS.imperial.room));
}

/** Sets the walls, within the limits, or removes them with null. The first go up round what is already drawn. */
export function setRoom(doc: EventDocument, size: Room | null): EventDocument {
  const room = size && { width: storedSide(size.width), depth: storedSide(size.depth) };
  if (!room || doc.room || boxHolds(roomBounds(room), planBounds(doc))) return { ...doc, room };
  const [from, to] = [centreOf(planBounds(doc)), centreOf(roomBounds(room))];
  const [right, down] = [Math.round(to.x - from.x), Math.round(to.y - from.y)];
  const shift = <Item extends PlanItem>(item: Item): Item => ({
    ...item,
    ...storedPose({ x: item.x + right, y: item.y + down, rotation: item.rotation }),
  });
  return { ...doc, room, tables: doc.tables.map(shift), roomElements: doc.roomElements.map(shift) };
}
