import { type Camera, type ScreenPoint, toRoom } from '../camera';
import { distance, distanceToShape, fromFrame, type RoomPoint, type Shape } from '../geometry';
import { bodyOf, footprintOf, isTable, type PlanItem } from '../items';

/** What a finger needs to know of an item, as plain data that the UI thread can hold. */
export interface Target {
  body: Shape;
  footprint: Shape;
  pinned: boolean;
  resizable: boolean;
}

export type Hold = 'move' | 'turn' | 'resize';

export interface Grab {
  /** Into the list of targets. */
  index: number;
  hold: Hold;
}

/** In points. */
export const HANDLE = { radius: 13, reach: 24, stem: 34 };
const GRAB_MARGIN = { selected: 14, other: 3 };

export function targetOf(item: PlanItem): Target {
  return { body: bodyOf(item), footprint: footprintOf(item), pinned: item.pinned, resizable: !isTable(item) };
}

/** Above the item, turning with it. */
export function turnHandleAt({ footprint }: Target, rotation: number, scale: number): RoomPoint {
  'worklet';
  const above = footprint.height / 2 + HANDLE.stem / scale;
  return fromFrame({ x: footprint.x, y: footprint.y, rotation }, { x: 0, y: -above });
}

/** Just off the lower right corner, so that a small element can still be taken by its middle. */
export function resizeHandleAt({ body }: Target, scale: number): RoomPoint {
  'worklet';
  const off = HANDLE.radius / scale;
  return fromFrame(body, { x: body.width / 2 + off, y: body.height / 2 + off });
}

/** What a drag from this point takes hold of, or null for the floor. Pinned items are part of the floor. */
export function grabAt(
  targets: readonly Target[],
  selected: number,
  camera: Camera,
  at: ScreenPoint,
): Grab | null {
  'worklet';
  const point = toRoom(camera, at);
  const { scale } = camera;
  const chosen = selected >= 0 ? targets[selected] : undefined;
  if (chosen && !chosen.pinned) {
    const reach = HANDLE.reach / scale;
    if (distance(point, turnHandleAt(chosen, chosen.body.rotation, scale)) <= reach)
      return { index: selected, hold: 'turn' };
    const outside = distanceToShape(chosen.footprint, point);
    if (chosen.resizable && outside > -4 / scale && distance(point, resizeHandleAt(chosen, scale)) <= reach)
      return { index: selected, hold: 'resize' };
    // A selected table wins over whatever overlaps it. A selected element yields to the tables on it.
    if (!chosen.resizable && outside <= 0) return { index: selected, hold: 'move' };
  }
  for (let index = targets.length - 1; index >= 0; index--) {
    const margin = index === selected ? GRAB_MARGIN.selected : GRAB_MARGIN.other;
    if (distanceToShape(targets[index].footprint, point) <= margin / scale)
      return targets[index].pinned ? null : { index, hold: 'move' };
  }
  return null;
}
