import { type Camera, type ScreenPoint, toRoom } from '../camera';
import { distance, distanceToShape, fromFrame, type RoomPoint, type Shape, turn } from '../geometry';
import { bodyOf, footprintOf, footprintsOf, isTable, type PlanItem } from '../items';

/** What a finger needs to know of an item, as plain data that the UI thread can hold. */
export interface Target {
  body: Shape;
  footprint: Shape;
  /** What can be taken hold of. The floor within a U is not part of it. */
  pieces: Shape[];
  pinned: boolean;
  resizable: boolean;
}

export type Hold = 'move' | 'turn' | 'resize';

export interface Grab {
  /** Into the list of targets. */
  index: number;
  hold: Hold;
}

export interface Selection {
  index: number;
  /** Where its turn handle stands, in degrees round from its own top; null when there is no clear floor for one. */
  turnBearing: number | null;
}

/** In points. */
export const HANDLE = { radius: 13, reach: 24, stem: 34 };
const GRAB_MARGIN = { selected: 14, other: 3 };
/** The lower right is the resize handle's. */
const TURN_BEARINGS = [0, 45, 315, 90, 270, 180, 225];

export const targetOf = (item: PlanItem): Target => ({
  body: bodyOf(item),
  footprint: footprintOf(item),
  pieces: footprintsOf(item),
  pinned: item.pinned,
  resizable: !isTable(item),
});

function distanceToTarget({ pieces }: Target, point: RoomPoint): number {
  'worklet';
  return pieces.reduce((least, piece) => Math.min(least, distanceToShape(piece, point)), Infinity);
}

/** Off a side or a corner of the item, turning with it. */
export function turnHandleAt({ footprint }: Target, bearing: number, scale: number): RoomPoint {
  'worklet';
  const way = turn({ x: 0, y: -1 }, bearing);
  const edge = footprint.round ? way : { x: Math.round(way.x), y: Math.round(way.y) };
  const stem = HANDLE.stem / scale;
  return fromFrame(footprint, {
    x: (edge.x * footprint.width) / 2 + way.x * stem,
    y: (edge.y * footprint.height) / 2 + way.y * stem,
  });
}

/** Just off the lower right corner, so that a small element can still be taken by its middle. */
export function resizeHandleAt({ body }: Target, scale: number): RoomPoint {
  'worklet';
  const off = (HANDLE.radius + 2) / scale;
  const share = body.round ? Math.SQRT1_2 / 2 : 1 / 2;
  return fromFrame(body, { x: body.width * share + off, y: body.height * share + off });
}

/** Puts the turn handle where it lies on no table. */
export function selectionOf(targets: readonly Target[], index: number, scale: number): Selection {
  const isClear = (bearing: number): boolean => {
    const at = turnHandleAt(targets[index], bearing, scale);
    return targets.every((other) => other.resizable || distanceToTarget(other, at) * scale >= HANDLE.radius);
  };
  return { index, turnBearing: TURN_BEARINGS.find(isClear) ?? null };
}

/** What a drag from this point takes hold of, or null for the floor. Pinned items are part of the floor. */
export function grabAt(
  targets: readonly Target[],
  selection: Selection | null,
  camera: Camera,
  at: ScreenPoint,
): Grab | null {
  'worklet';
  const point = toRoom(camera, at);
  const { scale } = camera;
  const selected = selection?.index ?? -1;
  let under = targets.length - 1;
  while (under >= 0 && distanceToTarget(targets[under], point) * scale > GRAB_MARGIN.other) under--;

  const chosen = selection && targets[selected];
  if (chosen && !chosen.pinned) {
    const outside = distanceToTarget(chosen, point) * scale;
    // Past its drawn edge a handle gives way to any table, and to its own item where that is the nearer.
    const isOnTable = under >= 0 && under !== selected && !targets[under].resizable;
    const takes = (handle: RoomPoint): boolean => {
      const away = distance(point, handle) * scale;
      return away <= (isOnTable ? HANDLE.radius : HANDLE.reach) && away - HANDLE.radius / 2 < outside;
    };
    if (selection.turnBearing !== null && takes(turnHandleAt(chosen, selection.turnBearing, scale)))
      return { index: selected, hold: 'turn' };
    if (chosen.resizable && takes(resizeHandleAt(chosen, scale))) return { index: selected, hold: 'resize' };
    // A selected table wins over whatever overlaps it, and any selected item is easier to catch than what lies below it.
    const isCaught = under < selected && !isOnTable && outside <= GRAB_MARGIN.selected;
    if (isCaught || (!chosen.resizable && outside <= 0)) return { index: selected, hold: 'move' };
  }
  return under < 0 || targets[under].pinned ? null : { index: under, hold: 'move' };
}
