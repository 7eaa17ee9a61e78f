import type { SharedGift } from '@seating-planner/contract';

import { newId } from '../event/ids';
import { checkCount } from '../event/limits';
import type { EventDocument } from '../event/schema';
import type { GiftDetails } from './form';
import type { Gift } from './schema';
import { missingFrom, toSharedGift } from './sharing';

/** Changes the gifts, and notes on a shared list what its server has yet to be told. */
function withGifts(doc: EventDocument, gifts: Gift[], deleted: readonly SharedGift[] = []): EventDocument {
  checkCount('gifts', gifts.length);
  const giftShare = doc.giftShare && {
    ...doc.giftShare,
    hasUnsentGifts: true,
    deletedGifts: [
      ...doc.giftShare.deletedGifts,
      ...deleted.map(({ remoteId, reserved }) => ({ remoteId, reserved })),
    ],
  };
  return { ...doc, gifts, giftShare };
}

export const addGift = (doc: EventDocument, details: GiftDetails): EventDocument =>
  withGifts(doc, [
    ...doc.gifts,
    { id: newId(), eventId: doc.event.id, ...details, reserved: false, remoteId: null },
  ]);

export const updateGift = (doc: EventDocument, giftId: string, details: GiftDetails): EventDocument =>
  withGifts(
    doc,
    doc.gifts.map((gift) => (gift.id === giftId ? { ...gift, ...details } : gift)),
  );

/** `reserved` is what the planner saw when she decided, which a refresh may since have overtaken. */
export const deleteGift = (doc: EventDocument, giftId: string, reserved: boolean): EventDocument =>
  withGifts(
    doc,
    doc.gifts.filter((gift) => gift.id !== giftId),
    doc.gifts.filter((gift) => gift.id === giftId).map((gift) => ({ ...toSharedGift(gift), reserved })),
  );

/** Takes in gifts that only the server had. */
export const keepServerGifts = (doc: EventDocument, gifts: readonly SharedGift[]): EventDocument =>
  withGifts(doc, [
    ...doc.gifts,
    ...missingFrom(doc, gifts).map((gift) => ({ id: newId(), eventId: doc.event.id, ...gift })),
  ]);

/** Lets the next update remove gifts that only the server had. */
export const dropServerGifts = (doc: EventDocument, gifts: readonly SharedGift[]): EventDocument =>
  withGifts(doc, doc.gifts, gifts);
