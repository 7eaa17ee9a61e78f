import type { Camera, CameraLimits, ScreenPoint } from '../camera';
import { clamp } from '../geometry';

/** In points: the band along each edge that scrolls, and the bare canvas left past the plan when it stops. */
const BAND = 44;
const PAST_PLAN = 12;
/** Buttons float over the top of the canvas. */
const ABOVE_PLAN = 56;
/** In points a millisecond, at the very edge. */
const FASTEST = 0.7;
/** A finger that only crosses the band, as to or from the tray, scrolls nothing. */
const PATIENCE_MS = 250;

/** How hard a finger pushes along one axis: from 1 at the near edge to -1 at the far one. */
function push(at: number, length: number): number {
  'worklet';
  return clamp(1 - at / BAND, 0, 1) - clamp(1 - (length - at) / BAND, 0, 1);
}

export function isInScrollBand({ left, top }: ScreenPoint, { frame }: CameraLimits): boolean {
  'worklet';
  return top <= frame.height && (push(left, frame.width) !== 0 || push(top, frame.height) !== 0);
}

function slide(offset: number, by: number, least: number, most: number): number {
  'worklet';
  return clamp(offset + by, Math.min(offset, least), Math.max(offset, most));
}

/** The camera `elapsed` milliseconds on, for a finger that has carried guests along an edge for `waited` of them. */
export function edgeScrolled(
  camera: Camera,
  finger: ScreenPoint,
  { plan, frame }: CameraLimits,
  waited: number,
  elapsed: number,
): Camera {
  'worklet';
  const { scale } = camera;
  const step = FASTEST * elapsed * clamp(waited / PATIENCE_MS - 1, 0, 1);
  const [right, down] = [push(finger.left, frame.width) * step, push(finger.top, frame.height) * step];
  return {
    scale,
    left: slide(
      camera.left,
      right,
      frame.width - PAST_PLAN - plan.maxX * scale,
      PAST_PLAN - plan.minX * scale,
    ),
    top: slide(
      camera.top,
      down,
      frame.height - PAST_PLAN - plan.maxY * scale,
      ABOVE_PLAN - plan.minY * scale,
    ),
  };
}
