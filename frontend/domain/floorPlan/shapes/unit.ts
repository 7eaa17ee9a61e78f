import { type Pose, type RoomPoint, type Shape, type Size, turn } from '../geometry';

/** The floor that a chair takes, each way. */
export const CHAIR = 46;
/** The length of edge that a diner is usually given. */
export const EDGE_PER_CHAIR = 61;
export const TRESTLE_WIDTH = 76;

/** Where the chairs stand: on both sides, on those and the ends, or on one (a head table, or the outside of a U). */
export const SEATING_SIDES = ['both', 'ends', 'one'] as const;

/** All that decides a table's geometry, but for its shape. A null length follows the seats. */
export interface Form {
  seats: number;
  sides: (typeof SEATING_SIDES)[number];
  width: number | null;
  height: number | null;
}

/** Chairs in a row, in order. A chair's rotation is the direction of its back: 0 is up. */
export interface Edge {
  chairs: Pose[];
  /** Whether its last chair is beside the first of the next edge, or of the first edge after the last. */
  joinsNext: boolean;
  /** The top's depth here, where guests face others across it. */
  across?: number;
  /** An end of a long table, a place of honour. */
  isEnd?: boolean;
}

export interface Pen {
  shape(shape: Shape): void;
  polygon(points: RoomPoint[]): void;
}

/** A measure that the planner can set, and what it is called. */
export interface Dimension {
  side: keyof Size;
  name: 'diameter' | 'side' | 'width' | 'depth';
}

/** One kind of table. Everything is in the table's own frame: unturned, about the centre of its bounds. */
export interface ShapeUnit {
  mostSeats: number;
  /** The seats that a new table has. */
  usualSeats: number;
  /** The choices of sides, each with the name that it has at this shape. */
  sides: readonly { value: Form['sides']; name: Form['sides'] | 'outside' }[];
  dimensions: readonly Dimension[];
  isRound: boolean;
  icon: 'ellipse-outline' | 'square-outline' | 'magnet-outline';
  /** The smallest top round which `count` chairs stand without touching. */
  smallest(form: Form, count: number): Size;
  /** The size that a hire firm would supply for these seats. */
  usual(form: Form): Size;
  /** The solid pieces of the top, which are what a finger hits. The first takes the table's name. */
  tops(size: Size): Shape[];
  /** The corners of a top that is made of several pieces. */
  outline?(size: Size): RoomPoint[];
  /** `count` chairs, clockwise. */
  edges(form: Form, size: Size, count: number): Edge[];
}

export const WIDTH_AND_DEPTH: readonly Dimension[] = [
  { side: 'width', name: 'width' },
  { side: 'height', name: 'depth' },
];

export const squareOf = (side: number): Size => ({ width: side, height: side });

export const centredTop = (size: Size, round = false): Shape[] => [
  { x: 0, y: 0, rotation: 0, ...size, round },
];

/** Chairs spread evenly along one edge of a centred top: 0 is the top edge, and the rest follow clockwise. */
export function chairsAlong({ width, height }: Size, edge: number, count: number): Pose[] {
  const [length, depth] = edge % 2 === 0 ? [width, height] : [height, width];
  return Array.from({ length: count }, (_, index) => ({
    ...turn({ x: length * ((index + 0.5) / count - 0.5), y: -(depth + CHAIR) / 2 }, edge * 90),
    rotation: edge * 90,
  }));
}
