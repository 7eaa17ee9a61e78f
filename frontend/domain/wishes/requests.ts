import type { Translate } from '@/locales';

import { newId } from '../event/ids';
import type { Edit, EventDocument } from '../event/schema';
import { addSeparation } from '../guests/separations';
import { addWish, type WishDraft } from './edits';
import { describeSeparation, describeWish } from './wording';

/** A wish, or a separation: the planner asks for both in the same way. */
export type WishRequest = WishDraft | { kind: 'apart'; guestAId: string; guestBId: string };

/** The edit gives the same id each time, so that a draft can replay it. */
export function editFor(request: WishRequest): Edit {
  const id = newId();
  return request.kind === 'apart'
    ? (doc) => addSeparation(doc, request.guestAId, request.guestBId, id)
    : (doc) => addWish(doc, request, id);
}

export const describeRequest = (doc: EventDocument, request: WishRequest, t: Translate): string =>
  request.kind === 'apart' ? describeSeparation(doc, request, t) : describeWish(doc, request, t);
