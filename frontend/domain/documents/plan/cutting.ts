import { type Box, boxesMeet, centreOf, type Size, sizeOf, unite } from '../../floorPlan/geometry';

/** The bounds of the first box, of the first two, and so on. */
function runningBounds(pieces: readonly { box: Box }[]): Box[] {
  let all = pieces[0].box;
  return pieces.map(({ box }) => (all = unite([all, box])));
}

/** How many times over a box fills a page that shows `floor`, across and down. */
function fill(box: Box, floor: Size): [number, number] {
  const { width, height } = sizeOf(box);
  return [width / floor.width, height / floor.height];
}

export const fitsPage = (box: Box, floor: Size): boolean => Math.max(...fill(box, floor)) <= 1;

/** The best straight cut leads to the fewest pages, runs along an aisle, and leaves halves of like size. */
function cutInTwo<Piece extends { box: Box }>(pieces: readonly Piece[], floor: Size): Piece[][] {
  const pages = (box: Box): number =>
    fill(box, floor).reduce((product, share) => product * Math.ceil(share), 1);
  let best = { cost: Infinity, sorted: [] as Piece[], at: 0 };
  for (const axis of ['y', 'x'] as const) {
    const sorted = [...pieces].sort((a, b) => centreOf(a.box)[axis] - centreOf(b.box)[axis]);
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

/** Divides pieces, each of which fits a page that shows `floor`, among few such pages. */
export function cutIntoPages<Piece extends { box: Box }>(pieces: Piece[], floor: Size): Piece[][] {
  if (pieces.length === 0) return [];
  if (fitsPage(unite(pieces.map(({ box }) => box)), floor)) return [pieces];
  return cutInTwo(pieces, floor).flatMap((half) => cutIntoPages(half, floor));
}
