import type { Table } from '../../event/schema';
import { type Box, boxesMeet, type Size, sizeOf, unite } from '../../floorPlan/geometry';
import { itemBounds } from '../../floorPlan/items';

export const boundsOf = (tables: readonly Table[]): Box => unite(tables.map(itemBounds));

/** The bounds of the first table, of the first two, and so on. */
function runningBounds(tables: readonly Table[]): Box[] {
  let all = itemBounds(tables[0]);
  return tables.map((table) => (all = unite([all, itemBounds(table)])));
}

/** How many times over a box fills a page that shows `floor`, across and down. */
function fill(box: Box, floor: Size): [number, number] {
  const { width, height } = sizeOf(box);
  return [width / floor.width, height / floor.height];
}

export const fitsPage = (tables: readonly Table[], floor: Size): boolean =>
  Math.max(...fill(boundsOf(tables), floor)) <= 1;

/**
 * Divides two or more tables by one straight cut, for pages that each show `floor`. The best cut
 * leads to the fewest pages, runs along an aisle, and leaves halves that can be drawn the largest.
 */
export function cutInTwo(tables: readonly Table[], floor: Size): Table[][] {
  const pages = (box: Box): number =>
    fill(box, floor).reduce((product, share) => product * Math.ceil(share), 1);
  let best = { cost: Infinity, sorted: [] as Table[], at: 0 };
  for (const axis of ['y', 'x'] as const) {
    const sorted = [...tables].sort((a, b) => a[axis] - b[axis]);
    const heads = runningBounds(sorted);
    const tails = runningBounds([...sorted].reverse()).reverse();
    for (let at = 1; at < sorted.length; at++) {
      const [head, tail] = [heads[at - 1], tails[at]];
      const fullest = Math.max(...fill(head, floor), ...fill(tail, floor));
      // Breaks ties, so that tables piled on one spot are not peeled off one by one.
      const lopsided = Math.abs(at / sorted.length - 0.5);
      const cost =
        (pages(head) + pages(tail)) * (boxesMeet(head, tail) ? 2 : 1) +
        fullest / (1 + fullest) +
        lopsided / 1000;
      if (cost < best.cost) best = { cost, sorted, at };
    }
  }
  return [best.sorted.slice(0, best.at), best.sorted.slice(best.at)];
}

/** Whether the tables stand on top of one another, which leaves no floor for names. */
export function arePiled(tables: readonly Table[]): boolean {
  const floorOf = (box: Box): number => sizeOf(box).width * sizeOf(box).height;
  return tables.reduce((sum, table) => sum + floorOf(itemBounds(table)), 0) > 2 * floorOf(boundsOf(tables));
}
