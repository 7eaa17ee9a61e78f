import { type Box, centreOf, clamp, type RoomPoint, type Size, sizeOf } from './geometry';

/** Points from the top left corner of the canvas, or of the drawing on a page. */
export interface ScreenPoint {
  left: number;
  top: number;
}

/** Where the room's origin appears, and how many points a centimetre takes. */
export interface Camera extends ScreenPoint {
  scale: number;
}

const CLOSEST_SCALE = 2.5;
const MOST_ENLARGED = 2.5;
const LEAD = { pan: 0.8, zoomOut: 0.75 };

export function toScreen(camera: Camera, { x, y }: RoomPoint): ScreenPoint {
  'worklet';
  return { left: camera.left + x * camera.scale, top: camera.top + y * camera.scale };
}

export function toRoom(camera: Camera, { left, top }: ScreenPoint): RoomPoint {
  'worklet';
  return { x: (left - camera.left) / camera.scale, y: (top - camera.top) / camera.scale };
}

/** The camera that shows a point of the room at a point of the screen. */
export function aim(point: RoomPoint, at: ScreenPoint, scale: number): Camera {
  'worklet';
  return { scale, left: at.left - point.x * scale, top: at.top - point.y * scale };
}

export function middleOf(frame: Size): ScreenPoint {
  'worklet';
  return { left: frame.width / 2, top: frame.height / 2 };
}

export function isInFrame({ left, top }: ScreenPoint, { width, height }: Size): boolean {
  'worklet';
  return left >= 0 && top >= 0 && left <= width && top <= height;
}

/** The floor that a frame shows. */
export function visibleBox(camera: Camera, frame: Size): Box {
  'worklet';
  const from = toRoom(camera, { left: 0, top: 0 });
  const to = toRoom(camera, { left: frame.width, top: frame.height });
  return { minX: from.x, minY: from.y, maxX: to.x, maxY: to.y };
}

/** Centres a box in the frame, as large as `padding` and the `closest` scale allow. */
export function fitCamera(box: Box, frame: Size, padding = 0, closest = Infinity): Camera {
  const { width, height } = sizeOf(box);
  const space = (length: number): number => Math.max(1, length - 2 * padding);
  const scale = Math.min(closest, space(frame.width) / width, space(frame.height) / height);
  return aim(centreOf(box), middleOf(frame), scale);
}

/** What the camera may show: the plan never leaves the frame, nor shrinks to a speck. */
export interface CameraLimits {
  plan: Box;
  frame: Size;
  farthestScale: number;
}

export function cameraLimits(plan: Box, frame: Size): CameraLimits {
  return { plan, frame, farthestScale: Math.min(0.12, fitCamera(plan, frame).scale / 2) };
}

const KEPT_IN_VIEW = 48;

export function keepInView(camera: Camera, { plan, frame }: CameraLimits): Camera {
  'worklet';
  const { scale } = camera;
  return {
    scale,
    left: clamp(
      camera.left,
      KEPT_IN_VIEW - plan.maxX * scale,
      frame.width - KEPT_IN_VIEW - plan.minX * scale,
    ),
    top: clamp(camera.top, KEPT_IN_VIEW - plan.maxY * scale, frame.height - KEPT_IN_VIEW - plan.minY * scale),
  };
}

/** Zooms by `factor` and carries the floor that was under `from` to `to`. */
export function carry(
  camera: Camera,
  from: ScreenPoint,
  to: ScreenPoint,
  factor: number,
  limits: CameraLimits,
): Camera {
  'worklet';
  const scale = clamp(camera.scale * factor, Math.min(camera.scale, limits.farthestScale), CLOSEST_SCALE);
  return keepInView(aim(toRoom(camera, from), to, scale), limits);
}

/** The least change of camera that brings a whole box into a part of the frame, given in points. */
export function reveal(camera: Camera, box: Box, part: ScreenPoint & Size): Camera {
  const fitted = fitCamera(box, part);
  if (fitted.scale < camera.scale)
    return { ...fitted, left: fitted.left + part.left, top: fitted.top + part.top };
  const { scale, left, top } = camera;
  return {
    scale,
    left: clamp(left, part.left - box.minX * scale, part.left + part.width - box.maxX * scale),
    top: clamp(top, part.top - box.minY * scale, part.top + part.height - box.maxY * scale),
  };
}

/** Shows a box in the middle of a part of the frame. Along a side where it is too large, it shows what is round `near`. */
export function centred(box: Box, scale: number, part: ScreenPoint & Size, near: RoomPoint): Camera {
  const along = (wanted: number, min: number, max: number, length: number): number => {
    const half = Math.min(length / scale, max - min) / 2;
    return clamp(wanted, min + half, max - half);
  };
  const point = {
    x: along(near.x, box.minX, box.maxX, part.width),
    y: along(near.y, box.minY, box.maxY, part.height),
  };
  return aim(point, { left: part.left + part.width / 2, top: part.top + part.height / 2 }, scale);
}

/**
 * Whether a picture of the plan, drawn with one camera `margin` points past the frame on every side,
 * no longer serves for another: it has grown blurred, or a part of the plan that it lacks is in view.
 */
export function isOutgrown(
  drawn: Camera,
  camera: Camera,
  { plan, frame }: CameraLimits,
  margin: number,
): boolean {
  'worklet';
  if (camera.scale > drawn.scale * MOST_ENLARGED) return true;
  const held = visibleBox(drawn, frame);
  const seen = visibleBox(camera, frame);
  const slack = margin / drawn.scale;
  return (
    Math.max(seen.minX, plan.minX) < held.minX - slack ||
    Math.max(seen.minY, plan.minY) < held.minY - slack ||
    Math.min(seen.maxX, plan.maxX) > held.maxX + slack ||
    Math.min(seen.maxY, plan.maxY) > held.maxY + slack
  );
}

/** The camera for a picture drawn in mid-movement: ahead of the real one, so that it serves for longer. */
export function leading(drawn: Camera, camera: Camera, frame: Size, margin: number): Camera {
  'worklet';
  const middle = middleOf(frame);
  if (camera.scale !== drawn.scale)
    return aim(
      toRoom(camera, middle),
      middle,
      camera.scale * (camera.scale < drawn.scale ? LEAD.zoomOut : 1),
    );
  const [right, down] = [camera.left - drawn.left, camera.top - drawn.top];
  const share = (LEAD.pan * margin) / Math.max(1, Math.abs(right), Math.abs(down));
  return { scale: camera.scale, left: camera.left + right * share, top: camera.top + down * share };
}
