import type { Table } from '../event/schema';
import { fromFrame, type Pose, type RoomPoint, type Size, turn } from './geometry';

/** The floor that a chair takes, each way. */
export const CHAIR = 46;
const EDGE_PER_CHAIR = 61;
const TRESTLE_WIDTH = 76;

export type TableForm = Pick<Table, 'shape' | 'seats' | 'sides' | 'width' | 'height'>;

/** A chair's centre, and the direction of its back: 0 is up, as for the first chair of an unturned table. */
export type ChairPose = Pose;

/** The chairs along the top, right, bottom and left edges. */
export function chairsPerEdge({ shape, sides }: TableForm, count: number): number[] {
  if (shape === 'square') return [0, 2, 1, 3].map((rank) => Math.ceil((count - rank) / 4));
  if (sides === 'one') return [count, 0, 0, 0];
  const ends = sides === 'ends' ? Math.min(2, count) : 0;
  const along = count - ends;
  return [Math.ceil(along / 2), Math.ceil(ends / 2), Math.floor(along / 2), Math.floor(ends / 2)];
}

const squareOf = (side: number): Size => ({ width: side, height: side });

/** The size that a hire firm would supply for this many seats. */
function tradeSize(table: TableForm): Size {
  const { shape, seats } = table;
  // Rounds come in steps of a foot for two seats, up to the six-foot table for ten.
  if (shape === 'round')
    return squareOf(Math.round(Math.max(TRESTLE_WIDTH, 15.24 * (seats + 2), 18.3 * seats)));
  const length = chairsPerEdge(table, seats)[0] * EDGE_PER_CHAIR;
  if (shape === 'square') return squareOf(length + 30);
  return { width: Math.max(TRESTLE_WIDTH, length), height: TRESTLE_WIDTH };
}

/** The smallest top round which `count` chairs stand without touching. */
export function smallestSize(table: TableForm, count: number = table.seats): Size {
  if (table.shape === 'round')
    return squareOf(Math.max(CHAIR, Math.ceil(CHAIR / Math.sin(Math.PI / Math.max(2, count)) - CHAIR)));
  const length = Math.max(1, chairsPerEdge(table, count)[0]) * CHAIR;
  return table.shape === 'square' ? squareOf(length) : { width: length, height: CHAIR };
}

function sizeForChairs(table: TableForm, count: number): Size {
  const trade = tradeSize(table);
  const least = smallestSize(table, count);
  const width = Math.max(least.width, table.width ?? trade.width);
  return table.shape === 'rect'
    ? { width, height: Math.max(least.height, table.height ?? trade.height) }
    : squareOf(width);
}

/** The top's size: the planner's own, as far as the chairs allow, or else the trade size. */
export const tableSize = (table: TableForm): Size => sizeForChairs(table, table.seats);

/** Whether the last chair stands next to the first. */
export const chairsWrap = (table: Pick<Table, 'shape' | 'sides'>): boolean =>
  table.shape !== 'rect' || table.sides !== 'one';

function chairsInOwnFrame(table: TableForm, count: number): ChairPose[] {
  const { width, height } = sizeForChairs(table, count);
  const chairAt = (along: number, depth: number, rotation: number): ChairPose => ({
    ...turn({ x: along, y: -(depth + CHAIR) / 2 }, rotation),
    rotation,
  });
  if (table.shape === 'round')
    return Array.from({ length: count }, (_, index) => chairAt(0, width, (360 * index) / count));
  return chairsPerEdge(table, count).flatMap((chairs, edge) => {
    const [length, depth] = edge % 2 === 0 ? [width, height] : [height, width];
    return Array.from({ length: chairs }, (_, index) =>
      chairAt(length * ((index + 0.5) / chairs - 0.5), depth, edge * 90),
    );
  });
}

/** Whether chairs stand along several edges, so that a chair's index alone does not say where it is. */
export const hasCorners = (table: TableForm): boolean => table.shape !== 'round' && chairsWrap(table);

/** Chairs past a table's seats stand off its corners, further out at each turn. */
function cornerChairs(table: TableForm, count: number): ChairPose[] {
  const { width, height } = tableSize(table);
  return Array.from({ length: count }, (_, index) => {
    const [right, down] = [index % 4 === 1 || index % 4 === 2 ? 1 : -1, index % 4 < 2 ? -1 : 1];
    const x = right * ((width + CHAIR) / 2 + CHAIR * Math.floor(index / 4));
    return { x, y: (down * (height + CHAIR)) / 2, rotation: right * (90 + down * 45) };
  });
}

/**
 * The chairs in the room, clockwise round the table. A `count` past the table's seats adds chairs: off
 * the corners where it has them, so that nobody loses their side or end, and otherwise squeezed in.
 */
export function chairPositions(table: TableForm & Pose, count: number = table.seats): ChairPose[] {
  const inLine = hasCorners(table) ? Math.min(count, table.seats) : count;
  return [...chairsInOwnFrame(table, inLine), ...cornerChairs(table, count - inLine)].map((chair) => {
    const { x, y }: RoomPoint = fromFrame(table, chair);
    return { x, y, rotation: chair.rotation + table.rotation };
  });
}
