import { turnOf } from '@seating-planner/contract';

import { translator } from '@/locales';

import { byRemoteId, isShared, remoteIdOf, toSharedGift, withShare } from '../gifts/sharing';
import { withUnsentInDoubt } from '../gifts/takeIn';
import { withGivenNames } from './givenNames';
import { isSameData } from './history';
import type { EventDocument } from './schema';

/** What the planner made, without when or in which language she saved it, and what the gift server has said. */
const workIn = (doc: EventDocument): unknown => ({
  ...withGivenNames(doc, translator('en')),
  event: { ...doc.event, updatedAt: null },
  gifts: doc.gifts.map(({ title, note, price, url }) => [title, note, price, url]),
  giftShare: null,
});

export const isSameWork = (a: EventDocument, b: EventDocument): boolean => isSameData(workIn(a), workIn(b));

export const asRestored = (doc: EventDocument): EventDocument =>
  isShared(doc) ? withUnsentInDoubt(doc) : doc;

/** `backup` in the place of `current`. Guests notice nothing, and no gift that has been bought since is freed. */
export function restoreOver(backup: EventDocument, current: EventDocument): EventDocument {
  if (isShared(current)) {
    const restored = { ...backup, gifts: current.gifts, giftShare: current.giftShare };
    if (backup.event.name === current.event.name) return restored;
    // The backup's name is no renaming to pass on.
    const edits = current.giftShare.edits.filter((edit) => edit.remoteId !== null);
    return withShare(restored, { sentTitle: backup.event.name, edits });
  }
  const known = byRemoteId(current.gifts.map(toSharedGift));
  const gifts = backup.gifts.map((gift) => {
    const later = known.get(remoteIdOf(gift)) ?? gift;
    return turnOf(later) > turnOf(gift)
      ? { ...gift, reserved: later.reserved, timesFreed: later.timesFreed }
      : gift;
  });
  return asRestored({ ...backup, gifts });
}

/** Whether restoring `backup` would bring nothing that `current` lacks. */
export function isAlreadyHere(backup: EventDocument, current: EventDocument): boolean {
  const restored = restoreOver(backup, current);
  const bringsLink = isShared(backup) && !isShared(current);
  const bringsReservation = restored.gifts.some(
    (gift, index) => gift.reserved !== current.gifts[index]?.reserved,
  );
  return isSameWork(backup, current) && !bringsLink && !bringsReservation;
}
