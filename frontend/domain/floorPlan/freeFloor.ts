import { FARTHEST } from '../event/schema';
import { Clearance, COMFORTABLE, type Spacing, TIGHTEST } from './clearance';
import {
  type Box,
  boxAround,
  boxHolds,
  centreOf,
  clamp,
  distance,
  grow,
  type RoomPoint,
  shapeOf,
  type Size,
  uprightSize,
} from './geometry';
import { bodyOf, type Floor, isTable, itemsOf, type PlanItem, planBounds, roomBounds } from './items';

const WHOLE_FLOOR: Box = { minX: -FARTHEST, minY: -FARTHEST, maxX: FARTHEST, maxY: FARTHEST };
const STEPS_TO_A_PITCH = 4;

/** The points of a lattice, ring by ring from its origin, until a ring lies wholly outside the area. */
function* latticeAround(origin: RoomPoint, step: Size, area: Box): Generator<RoomPoint> {
  const rings = Math.max(
    Math.max(origin.x - area.minX, area.maxX - origin.x) / step.width,
    Math.max(origin.y - area.minY, area.maxY - origin.y) / step.height,
  );
  for (let ring = 0; ring <= rings; ring++) {
    const points: RoomPoint[] = [];
    for (let row = ring; row >= -ring; row--)
      for (let column = ring; column >= -ring; column -= Math.abs(row) === ring ? 1 : 2 * ring)
        points.push({ x: origin.x + column * step.width, y: origin.y + row * step.height });
    yield* points.sort((a, b) => distance(a, origin) - distance(b, origin));
  }
}

/** The middle of the room, or of whatever stands on a floor with no walls. */
export const middleOfFloor = (floor: Floor): RoomPoint =>
  centreOf(floor.room ? roomBounds(floor.room) : planBounds(floor));

/** Where an item can stand clear of everything, as close to `near` as may be: inside the walls while there is space. */
export function freeSpot(floor: Floor, item: PlanItem, near: RoomPoint = middleOfFloor(floor)): RoomPoint {
  const body = bodyOf(item);
  const size = uprightSize(body);
  const table = isTable(item);

  function search(area: Box, spacing: Spacing, keepOut?: Box): RoomPoint | undefined {
    const clearance = new Clearance(itemsOf(floor), spacing);
    if (keepOut) clearance.take(shapeOf(keepOut), false);
    // Whole steps make up a pitch, so that a copy lands in line with its original.
    const step = (length: number): number => Math.ceil((length + spacing.tables) / STEPS_TO_A_PITCH);
    const origin = {
      x: Math.round(clamp(near.x, area.minX + size.width / 2, area.maxX - size.width / 2)),
      y: Math.round(clamp(near.y, area.minY + size.height / 2, area.maxY - size.height / 2)),
    };
    for (const spot of latticeAround(origin, { width: step(size.width), height: step(size.height) }, area))
      if (boxHolds(grow(area, 1), boxAround(spot, size)) && clearance.allows({ ...body, ...spot }, table))
        return spot;
    return undefined;
  }

  const walls = floor.room ? roomBounds(floor.room) : undefined;
  const inside = (spacing: Spacing): RoomPoint | undefined =>
    walls && search(grow(walls, table ? -spacing.walls : 0), spacing);
  // Only an item as large as the whole floor leaves no space at all.
  return inside(COMFORTABLE) ?? inside(TIGHTEST) ?? search(WHOLE_FLOOR, COMFORTABLE, walls) ?? { x: 0, y: 0 };
}
