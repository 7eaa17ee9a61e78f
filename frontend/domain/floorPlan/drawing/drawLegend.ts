import { aim } from '../camera';
import { CHAIR } from '../tableLayout';
import { DOT_RADIUS, drawLockFrame } from './drawChairs';
import { type Badge, badgePainter } from './drawMarks';
import { dotPainter, type Look } from './looks';
import type { PlanColours, Primitive } from './primitives';
import { Sketch } from './sketch';

const ORIGIN = { x: 0, y: 0, rotation: 0 };

/** So many centimetres of floor on a square of `size` points. */
const sampleSketch = (size: number, across: number = CHAIR): Sketch =>
  new Sketch(aim(ORIGIN, { left: size / 2, top: size / 2 }, size / across));

/** A dot for a legend, in a square of `size` points. */
export function drawDotSample(look: Look, size: number, colours: PlanColours, locked = false): Primitive[] {
  const sketch = sampleSketch(size, CHAIR + 2);
  dotPainter(sketch, colours, DOT_RADIUS, size / 12)(look, ORIGIN);
  if (locked) drawLockFrame(sketch, { stroke: colours.locked, strokeWidth: size / 12 }, ORIGIN);
  return sketch.primitives;
}

export function drawBadgeSample(badge: Badge, size: number, colours: PlanColours): Primitive[] {
  const sketch = sampleSketch(size);
  badgePainter(sketch, colours, size)(badge, ORIGIN);
  return sketch.primitives;
}
