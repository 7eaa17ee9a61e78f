import type { Translate } from '@/locales';

import { byId, cachedBy } from '../event/lookup';
import type { EventDocument, Room, RoomElement, Table } from '../event/schema';
import {
  type Box,
  boxOf,
  disc,
  distanceToShape,
  grow,
  type RoomPoint,
  type Shape,
  shapeOf,
  unite,
} from './geometry';
import { type Dimension, WIDTH_AND_DEPTH } from './shapes/unit';
import {
  cachedByForm,
  CHAIR,
  chairPositions,
  edgesOf,
  inRoom,
  shapeUnit,
  type TableForm,
  tableSize,
} from './tableLayout';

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
  isTable(item) ? item.name : item.name || t(`room.element.${item.kind}`);

const isRound = (item: PlanItem): boolean =>
  isTable(item) ? shapeUnit(item).isRound : item.kind === 'pillar' || item.kind === 'roundItem';

/** The measures that the planner can set. With one alone, the depth follows the width. */
export function dimensionsOf(item: PlanItem): readonly Dimension[] {
  if (isTable(item)) return shapeUnit(item).dimensions;
  return isRound(item) ? [{ side: 'width', name: 'diameter' }] : WIDTH_AND_DEPTH;
}

/** The one shape round a table's top, or the whole of a room element. */
export const bodyOf = cachedBy((item: PlanItem): Shape => {
  const { x, y, rotation } = item;
  const { width, height } = isTable(item) ? tableSize(item) : item;
  const round = isRound(item);
  return { x, y, rotation, width, height: round ? width : height, round };
});

/** The solid pieces of an item: its body, or the bar and then the legs of a joined table. */
export const topsOf = cachedBy((item: PlanItem): Shape[] =>
  isTable(item)
    ? shapeUnit(item)
        .tops(tableSize(item))
        .map((top) => inRoom(item, top))
    : [bodyOf(item)],
);

/** A piece of a table's top, in the table's own frame, with the chairs that stand at it. */
function withChairs(table: TableForm, top: Shape): Box {
  const chairs = edgesOf(table).flatMap((edge) => edge.chairs);
  const near = chairs.filter((chair) => distanceToShape(top, chair) <= CHAIR / 2 + 1);
  const box = boxOf(top);
  return top.round ? grow(box, CHAIR) : unite([box, ...near.map((chair) => boxOf(disc(chair, CHAIR)))]);
}

const ownFootprints = cachedByForm((table): Box[] =>
  shapeUnit(table)
    .tops(tableSize(table))
    .map((top) => withChairs(table, top)),
);

const footprintIn = (table: Table, box: Box): Shape => ({
  ...inRoom(table, shapeOf(box)),
  round: isRound(table),
});

/** Each solid piece of an item with its chairs. */
export const footprintsOf = cachedBy((item: PlanItem): Shape[] =>
  isTable(item) ? ownFootprints(item).map((box) => footprintIn(item, box)) : [bodyOf(item)],
);

/** One shape round an item and its chairs. */
export const footprintOf = cachedBy((item: PlanItem): Shape =>
  isTable(item) ? footprintIn(item, unite(ownFootprints(item))) : bodyOf(item),
);

/** From a point to the nearest piece of an item; negative inside. The floor within a U is not part of it. */
export const distanceToItem = (item: PlanItem, point: RoomPoint): number =>
  Math.min(...topsOf(item).map((top) => distanceToShape(top, point)));

/** An item's pieces and each of its chairs. */
export const partsOf = cachedBy((item: PlanItem): Shape[] => {
  const chairs = isTable(item) ? chairPositions(item) : [];
  return [...topsOf(item), ...chairs.map((chair) => disc(chair, CHAIR))];
});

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
