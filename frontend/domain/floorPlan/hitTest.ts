import type { EventDocument } from '../event/schema';
import { type Camera, type ScreenPoint, toRoom } from './camera';
import { chairsAt } from './chairs';
import { showsChairs } from './drawing/view';
import { boxesMeet, distance, distanceToShape, grow } from './geometry';
import { distanceToItem, type Floor, footprintsOf, itemBounds, type ItemRef, refTo } from './items';
import { largestFirst } from './stacking';
import { CHAIR } from './tableLayout';

/** An item, and on a table perhaps one of its chairs. */
export interface Hit extends ItemRef {
  seatIndex?: number;
}

/** How far, in points, a finger may miss. */
const FINGER = 16;
/** Chairs that are squeezed in stand this far past a table's bounds at most. */
const SQUEEZED_IN = 8 * CHAIR;

/** What lies under a finger, or nearest within its reach. A chair that is not drawn counts as its table. */
export function hitTest(
  plan: Floor & Pick<EventDocument, 'guests'>,
  camera: Camera,
  at: ScreenPoint,
): Hit | null {
  const point = toRoom(camera, at);
  let nearest: Hit | null = null;
  let reach = FINGER / camera.scale;
  // Later calls are drawn higher, so they win where the finger is inside several things.
  const consider = (hit: Hit, away: number): void => {
    if (Math.max(0, away) > reach) return;
    nearest = hit;
    reach = Math.max(0, away);
  };

  const around = grow({ minX: point.x, maxX: point.x, minY: point.y, maxY: point.y }, reach + SQUEEZED_IN);
  for (const element of largestFirst(plan.roomElements))
    consider(refTo(element), distanceToItem(element, point));
  for (const table of plan.tables.filter((other) => boxesMeet(around, itemBounds(other)))) {
    if (!showsChairs(table, camera.scale)) {
      for (const shape of footprintsOf(table)) consider(refTo(table), distanceToShape(shape, point));
      continue;
    }
    consider(refTo(table), distanceToItem(table, point));
    for (const chair of chairsAt(table, plan.guests))
      consider({ ...refTo(table), seatIndex: chair.seatIndex }, distance(chair, point) - CHAIR / 2);
  }
  return nearest;
}
