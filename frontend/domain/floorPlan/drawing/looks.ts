import type { Guest } from '../../event/schema';
import { type RoomPoint, turn } from '../geometry';
import type { PlanColours } from './primitives';
import type { Sketch } from './sketch';

const pairs = (...numbers: number[]): RoomPoint[] =>
  numbers.flatMap((x, index) => (index % 2 ? [] : { x, y: numbers[index + 1] }));

/** A figure repeated evenly round its centre. */
const around = (times: number, points: RoomPoint[]): RoomPoint[] =>
  Array.from({ length: times }, (_, step) => points.map((point) => turn(point, (360 * step) / times))).flat();

/** Outlines about as large to the eye as a disc of radius 1. */
const OUTLINES = {
  triangle: pairs(0, -1.1, 1.1, 0.8, -1.1, 0.8),
  square: around(4, pairs(0.84, 0.84)),
  star: around(5, pairs(0, -1.25, 0.35, -0.48)),
  diamond: around(4, pairs(0, -1.15)),
  cross: around(4, pairs(-0.4, -1.05, 0.4, -1.05, 0.4, -0.4)),
  wedge: pairs(0, 1.1, -1.1, -0.8, 1.1, -0.8),
  hourglass: around(2, pairs(-0.95, -0.9, 0.95, -0.9, 0.35, 0)),
};

type Outline = keyof typeof OUTLINES;

/** How a chair's dot is drawn. Looks differ in shape as well as colour. */
export interface Look {
  mark: Outline | 'disc' | 'half' | 'ring' | 'speck';
  /** A number counts through the theme's inks for categories. */
  ink: number | 'confirmed' | 'pending' | 'emptyChair';
  /** With a hole in the middle, which doubles the shapes. */
  pierced?: boolean;
}

export const EMPTY_LOOK: Look = { mark: 'ring', ink: 'emptyChair' };
/** For those who are in no category. */
export const PLAIN_LOOK: Look = { mark: 'speck', ink: 'emptyChair' };
const CONFIRMED_LOOK: Look = { mark: 'disc', ink: 'confirmed' };
const PENDING_LOOK: Look = { mark: 'half', ink: 'pending' };

export const replyLook = (status: Guest['status']): Look =>
  status === 'pending' ? PENDING_LOOK : CONFIRMED_LOOK;

const MARKS: Look['mark'][] = ['disc', ...(Object.keys(OUTLINES) as Outline[])];

/** Any sixteen in a row differ in shape, and a shape comes back in another colour. */
export function nthLook(index: number): Look {
  const lap = Math.floor(index / MARKS.length);
  return { mark: MARKS[index % MARKS.length], ink: index + 3 * lap, pierced: lap % 2 === 1 };
}

export const inkOf = ({ ink }: Look, colours: PlanColours): string =>
  typeof ink === 'number' ? colours.categories[ink % colours.categories.length] : colours[ink];

/** Draws dots of `radius` centimetres. Those of one colour share a path. */
export function dotPainter(
  sketch: Sketch,
  colours: PlanColours,
  radius: number,
  strokeWidth: number,
): (look: Look, at: RoomPoint) => void {
  const ring = radius - sketch.span(strokeWidth) / 2;
  const paints = new Map<
    string,
    { solid: { fill: string }; line: { stroke: string; strokeWidth: number } }
  >();
  return (look, at) => {
    const ink = inkOf(look, colours);
    const paint = paints.get(ink) ?? { solid: { fill: ink }, line: { stroke: ink, strokeWidth } };
    paints.set(ink, paint);
    const { mark } = look;
    if (mark === 'disc') sketch.circle(paint.solid, at, radius);
    else if (mark === 'speck') sketch.circle(paint.solid, at, radius * 0.6);
    else if (mark === 'ring' || mark === 'half') sketch.circle(paint.line, at, ring);
    else
      sketch.polygon(
        paint.solid,
        OUTLINES[mark].map(({ x, y }) => ({ x: at.x + x * radius, y: at.y + y * radius })),
      );
    if (mark === 'half') sketch.arc(paint.solid, at, ring, 180, 360);
    if (look.pierced) sketch.hole(paint.solid, at, radius * 0.3);
  };
}
