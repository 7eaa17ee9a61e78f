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

interface Search {
  area: Box;
  spacing: Spacing;
  /** Lattice points to a pitch. One keeps a batch in rows; more find the gaps between other things. */
  fineness: number;
}

/**
 * Where `count` copies of an item can stand clear of everything, as close to `near` as may be and in
 * reading order. They go inside the walls while there is space, and beside them after that.
 */
export function freeSpots(floor: Floor, item: PlanItem, count: number, near?: RoomPoint): RoomPoint[] {
  const body = bodyOf(item);
  const size = uprightSize(body);
  const table = isTable(item);
  const wanted = near ?? centreOf(floor.room ? roomBounds(floor.room) : planBounds(floor));
  const standing = itemsOf(floor);
  const spots: RoomPoint[] = [];

  function search({ area, spacing, fineness }: Search, keepOut?: Box): void {
    const clearance = new Clearance(standing, spacing);
    for (const spot of spots) clearance.take({ ...body, ...spot }, table);
    if (keepOut) clearance.take(shapeOf(keepOut), false);
    const pitch = (length: number): number => Math.ceil((length + spacing.tables) / fineness);
    const origin = {
      x: Math.round(clamp(wanted.x, area.minX + size.width / 2, area.maxX - size.width / 2)),
      y: Math.round(clamp(wanted.y, area.minY + size.height / 2, area.maxY - size.height / 2)),
    };
    for (const spot of latticeAround(
      origin,
      { width: pitch(size.width), height: pitch(size.height) },
      area,
    )) {
      if (spots.length === count) return;
      const placed = { ...body, ...spot };
      if (!boxHolds(grow(area, 1), boxAround(spot, size)) || !clearance.allows(placed, table)) continue;
      clearance.take(placed, table);
      spots.push(spot);
    }
  }

  const fineness = count === 1 ? 4 : 1;
  const walls = floor.room ? roomBounds(floor.room) : undefined;
  if (walls) {
    const inside = (spacing: Spacing): Box => grow(walls, table ? -spacing.walls : 0);
    search({ area: inside(COMFORTABLE), spacing: COMFORTABLE, fineness });
    search({ area: inside(TIGHTEST), spacing: TIGHTEST, fineness: 4 });
  }
  search({ area: WHOLE_FLOOR, spacing: COMFORTABLE, fineness }, walls);
  // Only an item as large as the whole floor leaves no space at all.
  while (spots.length < count) spots.push({ x: 0, y: 0 });
  return spots.sort((a, b) => a.y - b.y || a.x - b.x);
}
