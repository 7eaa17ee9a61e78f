import { aim } from '../camera';
import { type ChairState, DOT_RADIUS, dotPainter } from './drawChairs';
import { type Badge, badgePainter } from './drawMarks';
import type { PlanColours, Primitive } from './primitives';
import { Sketch } from './sketch';

const ORIGIN = { x: 0, y: 0, rotation: 0 };

const sketchOfOneDot = (size: number): Sketch =>
  new Sketch(aim(ORIGIN, { left: size / 2, top: size / 2 }, size / (2 * DOT_RADIUS)));

/** A chair for a legend, filling a square of `size` points. On paper a taken chair is 'confirmed'. */
export function drawChairSample(state: ChairState, size: number, colours: PlanColours): Primitive[] {
  const sketch = sketchOfOneDot(size);
  dotPainter(sketch, colours, size / 10)(state, ORIGIN);
  return sketch.primitives;
}

export function drawBadgeSample(badge: Badge, size: number, colours: PlanColours): Primitive[] {
  const sketch = sketchOfOneDot(size);
  badgePainter(sketch, colours, size)(badge, ORIGIN);
  return sketch.primitives;
}
