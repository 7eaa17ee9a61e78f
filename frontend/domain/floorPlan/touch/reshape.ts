import { clamp, distance, fromFrame, intoFrame, type RoomPoint, type Shape, wholeDegrees } from '../geometry';
import { LONGEST_ITEM, SHORTEST_ELEMENT } from '../itemEdits';
import type { Target } from './targets';

export const TURN_STEP = 15;
const TURN_SNAP_DEGREES = 3.5;
const SNAP_POINTS = 7;
const NEIGHBOURHOOD = 900;
const SIZE_STEP = 10;

/** An item as a finger holds it, and the centre lines that it has snapped to. */
export interface Held {
  body: Shape;
  guideX: number | null;
  guideY: number | null;
}

/** Moves a target by the finger's whole travel, and onto a centre line of a neighbour or the room if one is close. */
export function moved(
  targets: readonly Target[],
  index: number,
  travel: RoomPoint,
  scale: number,
  roomCentre: RoomPoint | null,
): Held {
  'worklet';
  const { body } = targets[index];
  const wanted = { x: body.x + travel.x, y: body.y + travel.y };
  let guideX: number | null = null;
  let guideY: number | null = null;
  let offX = SNAP_POINTS / scale;
  let offY = offX;
  for (let other = roomCentre ? -1 : 0; other < targets.length; other++) {
    const centre = other < 0 ? (roomCentre as RoomPoint) : targets[other].body;
    if (other === index || (other >= 0 && distance(centre, wanted) > NEIGHBOURHOOD)) continue;
    if (Math.abs(centre.x - wanted.x) < offX) {
      offX = Math.abs(centre.x - wanted.x);
      guideX = centre.x;
    }
    if (Math.abs(centre.y - wanted.y) < offY) {
      offY = Math.abs(centre.y - wanted.y);
      guideY = centre.y;
    }
  }
  return { body: { ...body, x: guideX ?? wanted.x, y: guideY ?? wanted.y }, guideX, guideY };
}

/** Turns a body as far as the finger has gone round it, with a light pull to each 15 degrees. */
export function turned(body: Shape, from: RoomPoint, to: RoomPoint): Shape {
  'worklet';
  const swept = Math.atan2(to.y - body.y, to.x - body.x) - Math.atan2(from.y - body.y, from.x - body.x);
  const free = body.rotation + (swept * 180) / Math.PI;
  const step = Math.round(free / TURN_STEP) * TURN_STEP;
  return { ...body, rotation: wholeDegrees(Math.abs(free - step) <= TURN_SNAP_DEGREES ? step : free) };
}

/** Moves a body's lower right corner with the finger. The opposite corner stays. */
export function stretched(body: Shape, from: RoomPoint, to: RoomPoint): Shape {
  'worklet';
  const start = intoFrame(body, from);
  const end = intoFrame(body, to);
  const side = (length: number): number =>
    clamp(Math.round(length / SIZE_STEP) * SIZE_STEP, SHORTEST_ELEMENT, LONGEST_ITEM);
  const [right, down] = [end.x - start.x, end.y - start.y];
  const width = side(body.width + (body.round ? (right + down) / 2 : right));
  const height = body.round ? width : side(body.height + down);
  const centre = fromFrame(body, { x: (width - body.width) / 2, y: (height - body.height) / 2 });
  return { ...body, ...centre, width, height };
}
