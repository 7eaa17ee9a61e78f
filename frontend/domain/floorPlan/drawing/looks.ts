import type { Guest } from '../../event/schema';
import { type RoomPoint, turn } from '../geometry';
import type { Paint, PlanColours } from './primitives';
import { ringFromLeft, type Sketch, tenths } from './sketch';

const pairs = (...numbers: number[]): RoomPoint[] =>
  numbers.flatMap((x, index) => (index % 2 ? [] : { x, y: numbers[index + 1] }));

/** A figure repeated evenly round its centre. */
const around = (times: number, points: RoomPoint[]): RoomPoint[] =>
  Array.from({ length: times }, (_, step) => points.map((point) => turn(point, (360 * step) / times))).flat();

/** Outlines about as large to the eye as a disc of radius 1. */
const OUTLINES = {
  triangle: pairs(0, -1.1, 1, 0.68, -1, 0.68),
  square: around(4, pairs(0.84, 0.84)),
  star: around(5, pairs(0, -1.25, 0.35, -0.48)),
  diamond: around(4, pairs(0, -1.15)),
  cross: around(4, pairs(-0.4, -1.05, 0.4, -1.05, 0.4, -0.4)),
  wedge: pairs(0, 1.1, -1, -0.68, 1, -0.68),
  hourglass: around(2, pairs(-0.85, -0.82, 0.85, -0.82, 0.32, 0)),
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

/** Path data for the two paints of a dot, from its leftmost point. `radius` and `lineWidth` are in points. */
function stampsFor(
  { mark, pierced }: Look,
  radius: number,
  lineWidth: number,
): { solid: string; line: string } {
  const ring = (size: number, isClockwise = true): string =>
    `m${tenths(radius - size)} 0${ringFromLeft(size, isClockwise)}m${-tenths(radius - size)} 0`;
  const hole = pierced ? ring(radius * 0.3, false) : '';
  const inner = tenths(radius - lineWidth / 2);
  if (mark === 'disc') return { solid: ringFromLeft(radius) + hole, line: '' };
  if (mark === 'speck') return { solid: ring(radius * 0.6), line: '' };
  if (mark === 'ring') return { solid: '', line: ring(inner) };
  if (mark === 'half')
    return {
      solid: `m${tenths(radius)} ${inner}a${inner} ${inner} 0 0 1 0 ${-2 * inner}`,
      line: ring(inner),
    };
  const corners = [{ x: -1, y: 0 }, ...OUTLINES[mark]].map(({ x, y }) => ({
    x: tenths(x * radius),
    y: tenths(y * radius),
  }));
  const steps = corners
    .slice(1)
    .map(({ x, y }, index) => `${tenths(x - corners[index].x)} ${tenths(y - corners[index].y)}`);
  return { solid: `${hole}m${steps.join('l')}z`, line: '' };
}

/** Draws dots of `radius` centimetres. Those of one colour share a path. */
export function dotPainter(
  sketch: Sketch,
  colours: PlanColours,
  radius: number,
  strokeWidth: number,
): (look: Look, at: RoomPoint) => void {
  const paints = new Map<string, { solid: Paint; line: Paint }>();
  const stamps = new Map<string, ReturnType<typeof stampsFor>>();
  return (look, { x, y }) => {
    const ink = inkOf(look, colours);
    const paint = paints.get(ink) ?? { solid: { fill: ink }, line: { stroke: ink, strokeWidth } };
    paints.set(ink, paint);
    const form = look.pierced ? `${look.mark} pierced` : look.mark;
    const stamp = stamps.get(form) ?? stampsFor(look, radius * sketch.camera.scale, strokeWidth);
    stamps.set(form, stamp);
    if (stamp.line) sketch.stamp(paint.line, { x: x - radius, y }, stamp.line);
    if (stamp.solid) sketch.stamp(paint.solid, { x: x - radius, y }, stamp.solid);
  };
}
