import type { Publication, SharedGift, SharedList } from '@seating-planner/contract';

import { isSameData } from '../event/history';
import type { EventDocument } from '../event/schema';
import type { Gift } from './schema';

const remoteIdOf = (gift: Gift): string => gift.remoteId ?? gift.id;

export function toSharedGift(gift: Gift): SharedGift {
  const { title, note, price, url, reserved } = gift;
  return { remoteId: remoteIdOf(gift), title, note, price, url, reserved };
}

/** All that ever leaves the device. */
export const toSharedList = (doc: EventDocument): SharedList => ({
  title: doc.event.name,
  gifts: doc.gifts.map(toSharedGift),
});

export const hasUnsentChanges = ({ event, giftShare }: EventDocument): boolean =>
  giftShare !== null && (giftShare.hasUnsentGifts || giftShare.sentTitle !== event.name);

/** Nothing frees a gift, so a reservation known on either side stands, even if the server has lost it. */
export function takeReservations(doc: EventDocument, list: SharedList): EventDocument {
  const reserved = new Set(list.gifts.filter((gift) => gift.reserved).map((gift) => gift.remoteId));
  const isNews = (gift: Gift): boolean => !gift.reserved && reserved.has(remoteIdOf(gift));
  if (!doc.gifts.some(isNews)) return doc;
  return { ...doc, gifts: doc.gifts.map((gift) => (isNews(gift) ? { ...gift, reserved: true } : gift)) };
}

export function missingFrom(doc: EventDocument, gifts: readonly SharedGift[]): SharedGift[] {
  const here = new Set(doc.gifts.map(remoteIdOf));
  return gifts.filter((gift) => !here.has(gift.remoteId));
}

/**
 * The server's gifts that an update would remove without the planner having chosen so: those that this
 * device never had, and those that a guest reserved before the planner's deletion got through.
 */
export function findSurprises(doc: EventDocument, list: SharedList): SharedGift[] {
  const deleted = new Map(doc.giftShare?.deletedGifts.map((gift) => [gift.remoteId, gift.reserved]));
  return missingFrom(doc, list.gifts).filter(
    ({ remoteId, reserved }) => !deleted.has(remoteId) || (reserved && !deleted.get(remoteId)),
  );
}

/** Records that the server now holds `sent`. Edits made while it was on its way remain unsent. */
export function markSent(doc: EventDocument, sent: SharedList, now: string): EventDocument {
  if (!doc.giftShare) return doc;
  const onServer = new Set(sent.gifts.map((gift) => gift.remoteId));
  return {
    ...doc,
    gifts: doc.gifts.map((gift) => (gift.remoteId ? gift : { ...gift, remoteId: gift.id })),
    giftShare: {
      ...doc.giftShare,
      lastSyncedAt: now,
      sentTitle: sent.title,
      hasUnsentGifts: !isSameData(toSharedList(doc).gifts, sent.gifts),
      deletedGifts: doc.giftShare.deletedGifts.filter((gift) => onServer.has(gift.remoteId)),
    },
  };
}

export function startShare(
  doc: EventDocument,
  publication: Publication,
  sent: SharedList,
  now: string,
): EventDocument {
  const giftShare = {
    eventId: doc.event.id,
    ...publication,
    publishedAt: now,
    lastSyncedAt: now,
    sentTitle: null,
    hasUnsentGifts: false,
    deletedGifts: missingFrom(doc, sent.gifts).map(({ remoteId, reserved }) => ({ remoteId, reserved })),
  };
  return markSent({ ...doc, giftShare }, sent, now);
}

/** The gifts keep their reservations, which the next publish carries. */
export const endShare = (doc: EventDocument): EventDocument => ({ ...doc, giftShare: null });
