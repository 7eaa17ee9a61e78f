import type { Translate } from '@/locales';

import { byId, cachedBy } from '../event/lookup';
import type { EventDocument, Room, RoomElement, Table } from '../event/schema';
import { type Box, boxOf, disc, fromFrame, type Shape, unite } from './geometry';
import { CHAIR, chairPositions, chairsPerEdge, tableSize } from './tableLayout';

/** Anything that stands on the floor. */
export type PlanItem = Table | RoomElement;

/** Ids are unique only within their own list, so a reference says which. */
export interface ItemRef {
  kind: 'table' | 'element';
  id: string;
}

export type Floor = Pick<EventDocument, 'tables' | 'roomElements' | 'room'>;

export const isTable = (item: PlanItem): item is Table => 'seats' in item;

export const refTo = (item: PlanItem): ItemRef => ({
  kind: isTable(item) ? 'table' : 'element',
  id: item.id,
});

export function findItem(floor: Floor, { kind, id }: ItemRef): PlanItem | undefined {
  return kind === 'table' ? byId(floor.tables).get(id) : byId(floor.roomElements).get(id);
}

/** From the lowest drawn to the highest. */
export const itemsOf = (floor: Floor): PlanItem[] => [...floor.roomElements, ...floor.tables];

export const itemName = (item: PlanItem, t: Translate): string =>
  isTable(item) ? item.name : t(`roomPlan.element.${item.kind}`);

/** A table's top, or the whole of a room element. */
export const bodyOf = cachedBy((item: PlanItem): Shape => {
  const { x, y, rotation } = item;
  const { width, height } = isTable(item) ? tableSize(item) : item;
  return { x, y, rotation, width, height, round: isTable(item) && item.shape === 'round' };
});

/** One shape round an item and its chairs. */
export const footprintOf = cachedBy((item: PlanItem): Shape => {
  const body = bodyOf(item);
  if (!isTable(item)) return body;
  if (body.round) return disc(body, body.width + 2 * CHAIR);
  const [top, right, bottom, left] = chairsPerEdge(item, item.seats).map((chairs) => (chairs ? CHAIR : 0));
  return {
    ...body,
    ...fromFrame(body, { x: (right - left) / 2, y: (bottom - top) / 2 }),
    width: body.width + left + right,
    height: body.height + top + bottom,
  };
});

/** An item's body and each of its chairs. */
export function partsOf(item: PlanItem): Shape[] {
  const chairs = isTable(item) ? chairPositions(item) : [];
  return [bodyOf(item), ...chairs.map((chair) => disc(chair, CHAIR))];
}

/** The upright box round an item and its chairs. */
export const itemBounds = cachedBy((item: PlanItem): Box => boxOf(footprintOf(item)));

export const roomBounds = (room: Room): Box => ({ minX: 0, minY: 0, maxX: room.width, maxY: room.depth });

const BARE_FLOOR: Box = { minX: 0, minY: 0, maxX: 1000, maxY: 1000 };

/** The walls and everything on the floor, inside them or not. */
export function planBounds(floor: Floor): Box {
  const boxes = itemsOf(floor).map(itemBounds);
  if (floor.room) boxes.push(roomBounds(floor.room));
  return boxes.length > 0 ? unite(boxes) : BARE_FLOOR;
}
