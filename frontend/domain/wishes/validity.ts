import { byId } from '../event/lookup';
import type { EventDocument } from '../event/schema';
import { isPairWish, type Wish } from './schema';

/** Whether a wish names something that the event lacks. */
export function isDangling(doc: EventDocument, wish: Wish): boolean {
  const lacks = (items: readonly { id: string }[], id: string | null): boolean =>
    id !== null && !byId(items).has(id);
  if (isPairWish(wish)) return lacks(doc.guests, wish.guestAId) || lacks(doc.guests, wish.guestBId);
  return (
    lacks(doc.guests, wish.guestId) ||
    lacks(doc.groups, wish.groupId) ||
    lacks(doc.circles, wish.circleId) ||
    (lacks(doc.tables, wish.placeId) && lacks(doc.roomElements, wish.placeId))
  );
}

/** A wish is about two different guests, or about one guest, group or circle and a place. */
export const isWellFormed = (wish: Wish): boolean =>
  isPairWish(wish)
    ? wish.guestAId !== wish.guestBId
    : [wish.guestId, wish.groupId, wish.circleId].filter((id) => id !== null).length === 1;
