import { GIFT_FIELDS, type Standing } from '@seating-planner/contract';

import { newId } from '../event/ids';
import { checkCount } from '../event/limits';
import type { EventDocument } from '../event/schema';
import type { GiftDetails } from './form';
import type { Gift, UnsentEdit } from './schema';
import { isShared, remoteIdOf, withShare } from './sharing';

const findGift = (doc: EventDocument, giftId: string): Gift | undefined =>
  doc.gifts.find((gift) => gift.id === giftId);

/** Puts a gift in the event, and notes on a shared list which of its fields the server has yet to be told. */
function withGift(doc: EventDocument, gift: Gift, fields: readonly UnsentEdit['field'][]): EventDocument {
  const gifts = findGift(doc, gift.id)
    ? doc.gifts.map((other) => (other.id === gift.id ? gift : other))
    : [...doc.gifts, gift];
  checkCount('gifts', gifts.length);
  if (!isShared(doc)) return { ...doc, gifts };
  const { edits, revision } = doc.giftShare;
  const remoteId = remoteIdOf(gift);
  const noted = fields
    .filter((field) => !edits.some((edit) => edit.remoteId === remoteId && edit.field === field))
    .map((field) => ({ remoteId, field, since: revision ?? 0 }));
  return withShare({ ...doc, gifts }, { hasUnsentGifts: true, edits: [...edits, ...noted] });
}

export function addGift(doc: EventDocument, details: GiftDetails): EventDocument {
  const gift = {
    id: newId(),
    eventId: doc.event.id,
    ...details,
    reserved: false,
    timesFreed: 0,
    remoteId: null,
  };
  return withGift(doc, gift, ['added', ...GIFT_FIELDS]);
}

export function updateGift(doc: EventDocument, giftId: string, details: Partial<GiftDetails>): EventDocument {
  const gift = findGift(doc, giftId);
  if (!gift) return doc;
  const next = { ...gift, ...details };
  const fields = GIFT_FIELDS.filter((field) => next[field] !== gift[field]);
  return fields.length === 0 ? doc : withGift(doc, next, fields);
}

/** Takes back the reservation that the planner saw. One that has replaced it meanwhile stays. */
export function freeGift(doc: EventDocument, giftId: string, seen: Standing): EventDocument {
  const gift = findGift(doc, giftId);
  if (!gift?.reserved || gift.timesFreed !== seen.timesFreed) return doc;
  return withGift(doc, { ...gift, reserved: false, timesFreed: gift.timesFreed + 1 }, ['freed']);
}

/** `seen` is what the planner saw when she decided, which a refresh may since have overtaken. */
export function deleteGift(doc: EventDocument, giftId: string, seen: Standing): EventDocument {
  const gift = findGift(doc, giftId);
  const next = { ...doc, gifts: doc.gifts.filter((other) => other !== gift) };
  if (!gift || !isShared(next)) return next;
  const { edits, deletedGifts, revision } = next.giftShare;
  const remoteId = remoteIdOf(gift);
  // While a field of hers waits to be sent, she has not seen what others made of it.
  const since = Math.min(
    revision ?? 0,
    ...edits.flatMap((edit) => (edit.remoteId === remoteId ? edit.since : [])),
  );
  return withShare(next, {
    hasUnsentGifts: true,
    edits: edits.filter((edit) => edit.remoteId !== remoteId),
    deletedGifts: [
      ...deletedGifts,
      { remoteId, reserved: seen.reserved, timesFreed: seen.timesFreed, since },
    ],
  });
}
