import type { Guest } from '../../event/schema';
import type { Chair } from '../chairs';
import { clamp, disc, type RoomPoint } from '../geometry';
import { CHAIR } from '../tableLayout';
import { dotPainter, EMPTY_LOOK, type Look, replyLook } from './looks';
import type { Paint } from './primitives';
import type { Sketch } from './sketch';
import type { PlanView } from './view';

export const DOT_RADIUS = 17;
const BACKS_FROM_SCALE = 0.42;

export const lookOf = (guest: Guest, view: PlanView): Look =>
  view.colouring?.categoryOf(guest)?.look ?? replyLook(guest.status);

/** A locked guest's dot stands in a square frame, whatever it is coloured by. */
export function drawLockFrame(sketch: Sketch, paint: Paint, at: RoomPoint): void {
  sketch.shape(paint, { ...disc(at, CHAIR - 2), round: false }, 8);
}

export function drawChairs(sketch: Sketch, chairs: readonly Chair[], view: PlanView): void {
  const { colours, camera } = view;
  const weight = clamp(camera.scale * 3.5, 1, 2.5);
  const drawDot = dotPainter(sketch, colours, DOT_RADIUS, weight);
  const back = { stroke: colours.tableEdge, strokeWidth: weight };
  const squeezedIn = { stroke: colours.danger, strokeWidth: weight };
  const locked = { stroke: colours.locked, strokeWidth: weight };
  for (const chair of chairs) {
    drawDot(chair.guest ? lookOf(chair.guest, view) : EMPTY_LOOK, chair);
    if (chair.extra) sketch.circle(squeezedIn, chair, CHAIR / 2);
    if (chair.guest?.locked) drawLockFrame(sketch, locked, chair);
    else if (camera.scale >= BACKS_FROM_SCALE && !chair.extra)
      sketch.arc(back, chair, CHAIR / 2, chair.rotation - 50, chair.rotation + 50);
  }
}
