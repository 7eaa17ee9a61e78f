import type { Chair } from '../chairs';
import { clamp, disc, type Pose } from '../geometry';
import { CHAIR } from '../tableLayout';
import type { PlanColours } from './primitives';
import type { Sketch } from './sketch';
import { lineWeight, type PlanView } from './view';

export type ChairState = 'empty' | 'confirmed' | 'pending' | 'locked';

export const DOT_RADIUS = 17;
const BACKS_FROM_SCALE = 0.42;

function stateOf({ guest }: Chair, view: PlanView): ChairState {
  if (!guest) return 'empty';
  if (view.medium === 'paper') return 'confirmed';
  return guest.locked ? 'locked' : guest.status === 'pending' ? 'pending' : 'confirmed';
}

/** Draws dots that differ in shape as well as colour: a ring, a disc, a half disc and a square. */
export function dotPainter(
  sketch: Sketch,
  colours: PlanColours,
  strokeWidth: number,
): (state: ChairState, at: Pose) => void {
  const ring = DOT_RADIUS - sketch.span(strokeWidth) / 2;
  const empty = { stroke: colours.emptyChair, strokeWidth };
  const confirmed = { fill: colours.confirmed };
  const pendingRing = { stroke: colours.pending, strokeWidth };
  const pendingHalf = { fill: colours.pending };
  const locked = { fill: colours.locked };
  return (state, at) => {
    if (state === 'empty') sketch.circle(empty, at, ring);
    else if (state === 'confirmed') sketch.circle(confirmed, at, DOT_RADIUS);
    else if (state === 'locked') sketch.shape(locked, { ...disc(at, DOT_RADIUS * 1.8), round: false }, 6);
    else {
      sketch.circle(pendingRing, at, ring);
      sketch.arc(pendingHalf, at, ring, 180, 360);
    }
  };
}

export function drawChairs(sketch: Sketch, chairs: readonly Chair[], view: PlanView): void {
  const { colours, camera } = view;
  const weight = clamp(camera.scale * 3.5, 1, 2.5) * lineWeight(view);
  const drawDot = dotPainter(sketch, colours, weight);
  const back = { stroke: colours.tableEdge, strokeWidth: weight };
  const squeezedIn = { stroke: colours.danger, strokeWidth: weight };
  const close = camera.scale >= BACKS_FROM_SCALE;
  for (const chair of chairs) {
    const state = stateOf(chair, view);
    drawDot(state, chair);
    if (chair.extra && view.medium === 'screen') sketch.circle(squeezedIn, chair, CHAIR / 2);
    else if (close) sketch.arc(back, chair, CHAIR / 2, chair.rotation - 50, chair.rotation + 50);
    if (close && state === 'locked')
      sketch.icon('lock', chair, DOT_RADIUS * 1.5 * camera.scale, colours.floor, 2.2);
  }
}
