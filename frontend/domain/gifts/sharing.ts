import { KEPT_UPDATE_IDS, type ListState, type SharedGift, type SharedList } from '@seating-planner/contract';

import { isSameData } from '../event/history';
import { newId } from '../event/ids';
import type { EventDocument } from '../event/schema';
import type { Gift, GiftShare } from './schema';

export type SharedEvent = EventDocument & { giftShare: GiftShare };

export const isShared = (doc: EventDocument | undefined): doc is SharedEvent => Boolean(doc?.giftShare);

export const remoteIdOf = (gift: Gift): string => gift.remoteId ?? gift.id;

export const byRemoteId = <Item extends { remoteId: string }>(items: readonly Item[]): Map<string, Item> =>
  new Map(items.map((item) => [item.remoteId, item]));

function plain({ remoteId, title, note, price, url, reserved, timesFreed }: SharedGift): SharedGift {
  return { remoteId, title, note, price, url, reserved, timesFreed };
}

export const toSharedGift = (gift: Gift): SharedGift => plain({ ...gift, remoteId: remoteIdOf(gift) });

export const fromSharedGift = (doc: EventDocument, gift: SharedGift): Gift => ({
  id: newId(),
  eventId: doc.event.id,
  ...plain(gift),
});

/** All that ever leaves the device. */
export const toSharedList = (doc: EventDocument): SharedList => ({
  title: doc.event.name,
  gifts: doc.gifts.map(toSharedGift),
});

export const hasUnsentChanges = ({ event, giftShare }: EventDocument): boolean =>
  giftShare !== null &&
  (giftShare.hasUnsentGifts || giftShare.isUnsharing || giftShare.sentTitle !== event.name);

export const withShare = (doc: SharedEvent, change: Partial<GiftShare>): SharedEvent => ({
  ...doc,
  giftShare: { ...doc.giftShare, ...change },
});

/**
 * The update for a list that has just been taken in: that list with the planner's own edits. Null if none is due.
 * One is due after an unanswered request even if it changes nothing, so that the old request can no longer land.
 */
export function nextUpdate(doc: SharedEvent, list: ListState): SharedList | null {
  const { edits, unanswered } = doc.giftShare;
  const isRenamed = edits.some((edit) => edit.remoteId === null);
  const update = { ...toSharedList(doc), title: isRenamed ? doc.event.name : list.title };
  const isSame = isSameData(update, { title: list.title, gifts: list.gifts.map(plain) });
  return isSame && unanswered.length === 0 ? null : update;
}

export const noteRequest = (doc: SharedEvent, id: string): SharedEvent =>
  withShare(doc, {
    hasUnsentGifts: true,
    unanswered: [...doc.giftShare.unanswered, id].slice(-KEPT_UPDATE_IDS),
  });

export const startUnsharing = (doc: SharedEvent): SharedEvent => withShare(doc, { isUnsharing: true });

/** A request to unshare may still be on its way. */
export const stopUnsharing = (doc: SharedEvent): SharedEvent =>
  noteRequest(withShare(doc, { isUnsharing: false }), newId());

/** The gifts keep their reservations, which the next publish carries. */
export const endShare = (doc: EventDocument): EventDocument => ({ ...doc, giftShare: null });
