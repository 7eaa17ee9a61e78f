import type { EventDocument } from '../event/schema';
import { type Camera, type ScreenPoint, toRoom } from './camera';
import { chairsAt } from './chairs';
import { DETAIL } from './drawing/view';
import { distance, distanceToShape } from './geometry';
import { bodyOf, type Floor, footprintOf, type ItemRef, refTo } from './items';
import { CHAIR } from './tableLayout';

/** An item, and on a table perhaps one of its chairs. */
export interface Hit extends ItemRef {
  seatIndex?: number;
}

/** How far, in points, a finger may miss. */
const FINGER = 16;

/** What lies under a finger, or nearest within its reach. From afar, a chair counts as its table. */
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

  const picksChairs = camera.scale >= DETAIL.tappableDots;
  for (const element of plan.roomElements) consider(refTo(element), distanceToShape(bodyOf(element), point));
  for (const table of plan.tables) {
    consider(refTo(table), distanceToShape(picksChairs ? bodyOf(table) : footprintOf(table), point));
    if (!picksChairs) continue;
    for (const chair of chairsAt(table, plan.guests))
      consider({ ...refTo(table), seatIndex: chair.seatIndex }, distance(chair, point) - CHAIR / 2);
  }
  return nearest;
}
