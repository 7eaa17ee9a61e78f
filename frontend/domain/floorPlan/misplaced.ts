import type { ElementKind, Room } from '../event/schema';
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

export type Misplacement = 'overlap' | 'outside';

/** Things that merely touch are not in each other's way. */
const TOUCHING = 1;

const collide = (a: Shape, b: Shape): boolean => gapBetween(a, b) < -TOUCHING;

const isOneOf = (item: PlanItem, kinds: readonly ElementKind[]): boolean =>
  !isTable(item) && kinds.includes(item.kind);

const FIXTURES = ['pillar', 'roundItem', 'rectItem'] as const;

/** A pillar on the dance floor or a DJ on the stage is where it should be. */
const standsOn = (item: PlanItem, ground: PlanItem): boolean =>
  isOneOf(item, FIXTURES) && isOneOf(ground, ['danceFloor', 'kidsArea', 'stage']);

function overlap(a: PlanItem, b: PlanItem): boolean {
  if (a === b || standsOn(a, b) || standsOn(b, a) || !collide(footprintOf(a), footprintOf(b))) return false;
  const others = partsOf(b);
  return partsOf(a).some((part) => others.some((other) => collide(part, other)));
}

function isOutside(item: PlanItem, room: Room): boolean {
  const walls = grow(roomBounds(room), TOUCHING);
  // An entrance, a pillar or a fire exit can be in a wall, so it only has to reach the room.
  if (isOneOf(item, ['entrance', ...FIXTURES])) return !boxesMeet(walls, itemBounds(item));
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
