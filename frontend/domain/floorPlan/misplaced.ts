import { BoxIndex } from './boxIndex';
import { boxesMeet, boxHolds, boxOf, gapBetween, grow, type Shape } from './geometry';
import {
  type Floor,
  footprintOf,
  isTable,
  itemBounds,
  itemsOf,
  partsOf,
  type PlanItem,
  roomBounds,
} from './items';
import type { Room } from '../event/schema';

export type Misplacement = 'overlap' | 'outside';

/** Things that merely touch are not in each other's way. */
const TOUCHING = 1;

const collide = (a: Shape, b: Shape): boolean => gapBetween(a, b) < -TOUCHING;

function overlap(a: PlanItem, b: PlanItem): boolean {
  if (a === b || !collide(footprintOf(a), footprintOf(b))) return false;
  const others = partsOf(b);
  return partsOf(a).some((part) => others.some((other) => collide(part, other)));
}

function isOutside(item: PlanItem, room: Room): boolean {
  const walls = grow(roomBounds(room), TOUCHING);
  // An entrance belongs in a wall, so it only has to reach the room.
  if (!isTable(item) && item.kind === 'entrance') return !boxesMeet(walls, itemBounds(item));
  return !boxHolds(walls, itemBounds(item)) && partsOf(item).some((part) => !boxHolds(walls, boxOf(part)));
}

/** The items that overlap another, chairs included, or stand outside the walls. */
export function findMisplaced(floor: Floor): Map<PlanItem, Misplacement> {
  const items = itemsOf(floor);
  const index = new BoxIndex<PlanItem>(400);
  for (const item of items) index.add(itemBounds(item), item);
  const misplaced = new Map<PlanItem, Misplacement>();
  for (const item of items) {
    if (index.some(itemBounds(item), (other) => overlap(item, other))) misplaced.set(item, 'overlap');
    else if (floor.room && isOutside(item, floor.room)) misplaced.set(item, 'outside');
  }
  return misplaced;
}
