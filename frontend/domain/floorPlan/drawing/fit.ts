import { type Shape, type Size, uprightSize } from '../geometry';

/** How many times an upright block can be enlarged and still fit inside a shape, about its centre. */
export function roomFor(block: Size, shape: Shape): number {
  if (shape.round) return shape.width / Math.hypot(block.width, block.height);
  const turned = uprightSize({ ...block, rotation: shape.rotation, round: false });
  return Math.min(shape.width / turned.width, shape.height / turned.height);
}
