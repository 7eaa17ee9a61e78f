import { newId } from '../event/ids';
import { checkCount } from '../event/limits';
import { Refusal } from '../event/refusal';
import type { EventDocument } from '../event/schema';
import { idsIn, type PairWish, type PlaceWish, type Wish } from './schema';
import { isDangling, isWellFormed } from './validity';

export type WishDraft =
  | Pick<PairWish, 'kind' | 'guestAId' | 'guestBId'>
  | (Pick<PlaceWish, 'kind' | 'placeId'> & Partial<Pick<PlaceWish, 'guestId' | 'groupId' | 'circleId'>>);

const meaningOf = (wish: Wish): string => [wish.kind, ...idsIn(wish).sort()].join('\n');

/** The new wish is the last of the event's. One that the event already has changes nothing. */
export function addWish(doc: EventDocument, draft: WishDraft, id = newId()): EventDocument {
  const owned = { id, eventId: doc.event.id };
  const wish: Wish =
    'placeId' in draft
      ? { ...owned, guestId: null, groupId: null, circleId: null, ...draft }
      : { ...owned, ...draft };
  if (!isWellFormed(wish)) throw new Refusal('circles.refused.aboutOneself');
  if (isDangling(doc, wish)) throw new Refusal('circles.refused.gone');
  const meaning = meaningOf(wish);
  if (doc.wishes.some((other) => meaningOf(other) === meaning)) return doc;
  checkCount('wishes', doc.wishes.length + 1);
  return { ...doc, wishes: [...doc.wishes, wish] };
}

function keepWishes(doc: EventDocument, isKept: (wish: Wish) => boolean): EventDocument {
  const wishes = doc.wishes.filter(isKept);
  return wishes.length === doc.wishes.length ? doc : { ...doc, wishes };
}

export const deleteWishes = (doc: EventDocument, wishIds: readonly string[]): EventDocument =>
  keepWishes(doc, ({ id }) => !wishIds.includes(id));

/** Whatever is deleted takes its wishes along. */
export const withoutDanglingWishes = (doc: EventDocument): EventDocument =>
  keepWishes(doc, (wish) => !isDangling(doc, wish));
