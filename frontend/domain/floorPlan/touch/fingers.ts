import { type Camera, type CameraLimits, carry, isInFrame, type ScreenPoint, toRoom } from '../camera';
import type { RoomPoint } from '../geometry';
import { type Held, moved, stretched, turned } from './reshape';
import { type Grab, grabAt, type Selection, type Target } from './targets';

// Everything here runs on a phone's UI thread, so each function is a worklet and follows those it calls.

export interface Finger extends ScreenPoint {
  id: number;
}

/** What the fingers are on. */
export interface Stage {
  targets: readonly Target[];
  selection: Selection | null;
  roomCentre: RoomPoint | null;
  limits: CameraLimits;
}

/** One gesture, from the first finger down to the last one up. */
export interface Touch {
  /** `resting` is a tap so far. */
  mode: 'resting' | 'camera' | 'item' | 'guests';
  start: ScreenPoint;
  fingers: readonly Finger[];
  grab: Grab | null;
  held: Held | null;
  /** The last step of a one-finger pan, in points a second, and its time in milliseconds. */
  swipe: (ScreenPoint & { time: number }) | null;
}

/** How far, in points, a tap may wander. */
export const TAP_SLOP = 8;
const FRAME_MS = 16;
/** A finger that has been still this long throws nothing. */
const STILL_MS = 60;
/** A thrown floor slides as far as it would go in this many seconds. */
const SLIDE_SECONDS = 0.11;

export function apart(a: ScreenPoint, b: ScreenPoint): number {
  'worklet';
  return Math.hypot(a.left - b.left, a.top - b.top);
}

function midpoint(fingers: readonly Finger[]): ScreenPoint {
  'worklet';
  const [a, b] = fingers;
  return b ? { left: (a.left + b.left) / 2, top: (a.top + b.top) / 2 } : a;
}

/** A second finger always means the camera: an item in hand goes back to where it was. */
export function fingersDown(
  touch: Touch | null,
  added: readonly Finger[],
  stage: Stage,
  camera: Camera,
): Touch {
  'worklet';
  const fingers = touch ? touch.fingers.concat(added) : added;
  if (fingers.length > 1)
    return { mode: 'camera', start: fingers[0], fingers, grab: null, held: null, swipe: null };
  const grab = grabAt(stage.targets, stage.selection, camera, fingers[0]);
  return { mode: 'resting', start: fingers[0], fingers, grab, held: null, swipe: null };
}

function hold(
  { index, hold: kind }: Grab,
  from: RoomPoint,
  to: RoomPoint,
  stage: Stage,
  scale: number,
): Held {
  'worklet';
  if (kind === 'move')
    return moved(stage.targets, index, { x: to.x - from.x, y: to.y - from.y }, scale, stage.roomCentre);
  const { body } = stage.targets[index];
  return {
    body: kind === 'turn' ? turned(body, from, to) : stretched(body, from, to),
    guideX: null,
    guideY: null,
  };
}

/** Travel counts from where a finger came down, so the floor or the item stays exactly under it. */
export function fingersMoved(
  touch: Touch,
  changed: readonly Finger[],
  stage: Stage,
  camera: Camera,
  time: number,
): { touch: Touch; camera: Camera } {
  'worklet';
  const fingers = touch.fingers.map((finger) => changed.find(({ id }) => id === finger.id) ?? finger);
  if (touch.mode === 'resting' && apart(touch.start, fingers[0]) <= TAP_SLOP) return { touch, camera };

  if (touch.grab && touch.grab.index < stage.targets.length) {
    const [from, to] = [toRoom(camera, touch.start), toRoom(camera, fingers[0])];
    // Off the canvas an item would land out of view, so it waits where it was.
    const held =
      touch.grab.hold === 'move' && !isInFrame(fingers[0], stage.limits.frame)
        ? { body: stage.targets[touch.grab.index].body, guideX: null, guideY: null }
        : hold(touch.grab, from, to, stage, camera.scale);
    return { touch: { ...touch, mode: 'item', fingers, held }, camera };
  }
  const before = touch.fingers;
  const factor =
    fingers.length > 1
      ? Math.max(1, apart(fingers[0], fingers[1])) / Math.max(1, apart(before[0], before[1]))
      : 1;
  const perSecond = touch.swipe ? 1000 / Math.max(FRAME_MS, time - touch.swipe.time) : 0;
  const swipe = {
    left: (fingers[0].left - before[0].left) * perSecond,
    top: (fingers[0].top - before[0].top) * perSecond,
    time,
  };
  return {
    touch: { ...touch, mode: 'camera', fingers, swipe: fingers.length > 1 ? null : swipe },
    camera: carry(camera, midpoint(before), midpoint(fingers), factor, stage.limits),
  };
}

/** Null once the last finger is up. */
export function fingersUp(touch: Touch, lifted: readonly Finger[]): Touch | null {
  'worklet';
  const fingers = touch.fingers.filter((finger) => !lifted.some(({ id }) => id === finger.id));
  return fingers.length > 0 ? { ...touch, fingers } : null;
}

/** Where the floor comes to rest if the last finger threw it, or null if it was set down. */
export function slideAfter({ swipe }: Touch, stage: Stage, camera: Camera, time: number): Camera | null {
  'worklet';
  if (!swipe || time - swipe.time > STILL_MS) return null;
  const to = { left: swipe.left * SLIDE_SECONDS, top: swipe.top * SLIDE_SECONDS };
  return carry(camera, { left: 0, top: 0 }, to, 1, stage.limits);
}
