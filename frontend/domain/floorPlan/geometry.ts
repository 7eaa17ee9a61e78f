/** Centimetres on the floor, with y running down. A point on the screen is a ScreenPoint. */
export interface RoomPoint {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A centre and a clockwise turn in degrees. */
export interface Pose extends RoomPoint {
  rotation: number;
}

/** A disc, whose diameter is its width, or a turned rectangle. */
export interface Shape extends Pose, Size {
  round: boolean;
}

/** An upright rectangle. */
export interface Box {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(most, Math.max(least, value));
}

/** A whole number of degrees from 0 to 359. */
export function wholeDegrees(degrees: number): number {
  'worklet';
  return ((Math.round(degrees) % 360) + 360) % 360;
}

export function distance(a: RoomPoint, b: RoomPoint): number {
  'worklet';
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function turn({ x, y }: RoomPoint, degrees: number): RoomPoint {
  'worklet';
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** Where a point given in an item's own frame lies in the room. */
export function fromFrame(pose: Pose, local: RoomPoint): RoomPoint {
  'worklet';
  const { x, y } = turn(local, pose.rotation);
  return { x: pose.x + x, y: pose.y + y };
}

export function intoFrame(pose: Pose, point: RoomPoint): RoomPoint {
  'worklet';
  return turn({ x: point.x - pose.x, y: point.y - pose.y }, -pose.rotation);
}

/** From a point to a shape's edge; negative inside. */
export function distanceToShape(shape: Shape, point: RoomPoint): number {
  'worklet';
  if (shape.round) return distance(shape, point) - shape.width / 2;
  const { x, y } = intoFrame(shape, point);
  const pastSide = Math.abs(x) - shape.width / 2;
  const pastEnd = Math.abs(y) - shape.height / 2;
  return pastSide > 0 && pastEnd > 0 ? Math.hypot(pastSide, pastEnd) : Math.max(pastSide, pastEnd);
}

export function disc({ x, y }: RoomPoint, diameter: number): Shape {
  return { x, y, width: diameter, height: diameter, rotation: 0, round: true };
}

/** The size of the upright box that holds a shape. */
export function uprightSize({ width, height, rotation, round }: Omit<Shape, 'x' | 'y'>): Size {
  if (round) return { width, height };
  const cos = Math.abs(Math.cos((rotation * Math.PI) / 180));
  const sin = Math.abs(Math.sin((rotation * Math.PI) / 180));
  return { width: width * cos + height * sin, height: width * sin + height * cos };
}

/** How far `b` lies beyond the sides of `a`, measured square to them. */
function gapAlongSides(a: Shape, b: Shape): number {
  const centre = intoFrame(a, b);
  const { width, height } = uprightSize({ ...b, rotation: b.rotation - a.rotation });
  return Math.max(Math.abs(centre.x) - (a.width + width) / 2, Math.abs(centre.y) - (a.height + height) / 2);
}

/** The clear floor between two shapes, never overstated; negative when they overlap. */
export function gapBetween(a: Shape, b: Shape): number {
  if (a.round) return distanceToShape(b, a) - a.width / 2;
  if (b.round) return distanceToShape(a, b) - b.width / 2;
  return Math.max(gapAlongSides(a, b), gapAlongSides(b, a));
}

export function boxAround({ x, y }: RoomPoint, { width, height }: Size): Box {
  return { minX: x - width / 2, minY: y - height / 2, maxX: x + width / 2, maxY: y + height / 2 };
}

export const boxOf = (shape: Shape): Box => boxAround(shape, uprightSize(shape));

export const centreOf = (box: Box): RoomPoint => ({
  x: (box.minX + box.maxX) / 2,
  y: (box.minY + box.maxY) / 2,
});

export const sizeOf = (box: Box): Size => ({ width: box.maxX - box.minX, height: box.maxY - box.minY });

export const shapeOf = (box: Box): Shape => ({ ...centreOf(box), ...sizeOf(box), rotation: 0, round: false });

export function grow(box: Box, by: number): Box {
  return { minX: box.minX - by, minY: box.minY - by, maxX: box.maxX + by, maxY: box.maxY + by };
}

/** The box that holds all of at least one box. */
export function unite(boxes: readonly Box[]): Box {
  return boxes.reduce((all, box) => ({
    minX: Math.min(all.minX, box.minX),
    minY: Math.min(all.minY, box.minY),
    maxX: Math.max(all.maxX, box.maxX),
    maxY: Math.max(all.maxY, box.maxY),
  }));
}

export const boxesMeet = (a: Box, b: Box): boolean =>
  a.minX < b.maxX && b.minX < a.maxX && a.minY < b.maxY && b.minY < a.maxY;

export const boxHolds = (outer: Box, inner: Box): boolean =>
  outer.minX <= inner.minX &&
  outer.minY <= inner.minY &&
  inner.maxX <= outer.maxX &&
  inner.maxY <= outer.maxY;
