import { byId, guestsByCircle, guestsByGroup } from '../event/lookup';
import type { EventDocument, Guest } from '../event/schema';
import { isPairWish, type PlaceWish, type Wish } from './schema';

/** Whom a wish is about: one guest, one group or one circle. */
export type WishSubject = Partial<Pick<PlaceWish, 'guestId' | 'groupId' | 'circleId'>>;

/** Absent ones included. */
export function guestsOf(doc: EventDocument, { guestId, groupId, circleId }: WishSubject): readonly Guest[] {
  if (groupId) return guestsByGroup(doc.guests).get(groupId) ?? [];
  if (circleId) return guestsByCircle(doc.guests).get(circleId) ?? [];
  const guest = byId(doc.guests).get(guestId ?? '');
  return guest ? [guest] : [];
}

export const attendingOf = (doc: EventDocument, subject: WishSubject): Guest[] =>
  guestsOf(doc, subject).filter(({ status }) => status !== 'absent');

/** The wishes that name the subject itself. */
export function wishesAbout(doc: EventDocument, { guestId, groupId, circleId }: WishSubject): Wish[] {
  return doc.wishes.filter((wish) => {
    if (isPairWish(wish)) return wish.guestAId === guestId || wish.guestBId === guestId;
    if (guestId) return wish.guestId === guestId;
    return groupId ? wish.groupId === groupId : wish.circleId === circleId;
  });
}
