import { type ListState, versionOf } from '@seating-planner/contract';

import { newId } from '@/domain/event/ids';
import type { Edit } from '@/domain/event/schema';
import { findConflicts, keepReservedGifts } from '@/domain/gifts/conflicts';
import {
  endShare,
  hasUnsentChanges,
  isShared,
  nextUpdate,
  noteRequest,
  type SharedEvent,
  toSharedList,
} from '@/domain/gifts/sharing';
import { startShare, takeIn } from '@/domain/gifts/takeIn';
import type { FailureCode, GiftShareApi, Outcome } from '@/services/giftShare';
import { failure, success } from '@/services/giftShare/api';
import { discardPublishKey, obtainPublishKey } from '@/services/giftShare/keyStorage';

import { editEvent, type EditOutcome } from './editing';
import { problemOf, type ShareStatus } from './giftStatus';
import { getEvent } from './library';
import { saveNow } from './persistence';

/** Why an exchange stopped short. Null when it went through. */
export type Halt = Partial<Pick<ShareStatus, 'problem' | 'conflicts'>> | null;

/** Guests who reserve while a request is on its way make it go round again. */
const MOST_ROUNDS = 10;

const now = (): string => new Date().toISOString();
export const failed = (code: FailureCode): Halt => ({ problem: problemOf(code) });

/** Gifts are not in the undo history, so these edits need no label. */
export const apply = (eventId: string, edit: Edit): EditOutcome => editEvent(eventId, '', edit);

export const applyToShared = (eventId: string, edit: (doc: SharedEvent) => SharedEvent): EditOutcome =>
  apply(eventId, (doc) => (isShared(doc) ? edit(doc) : doc));

/** Takes in the server's list and sends what the planner has done, until the two agree or she must choose. */
export async function synchronise(api: GiftShareApi, eventId: string): Promise<Halt> {
  let asked = getEvent(eventId);
  if (!isShared(asked)) return null;
  const { remoteListId } = asked.giftShare;
  let request: Promise<Outcome<ListState>> | null = api.fetch(remoteListId);

  for (let round = 0; request; round++) {
    const answer: Outcome<ListState> = await request;
    const latest = getEvent(eventId);
    // The event was deleted, or got another link, while the answer was on its way.
    if (!isShared(latest) || latest.giftShare.remoteListId !== remoteListId) return null;
    if (round >= MOST_ROUNDS) return { problem: 'busy' };
    if (!answer.ok && answer.code === 'list_not_found' && latest.giftShare.isUnsharing)
      return finishUnsharing(eventId);
    // Another tab, or an import, may have brought a newer list than this answer.
    const isStale = answer.ok
      ? latest.giftShare.revision !== asked.giftShare?.revision
      : answer.code === 'list_changed' || answer.code === 'gift_not_found';
    if (isStale) {
      [asked, request] = [latest, api.fetch(remoteListId)];
      continue;
    }
    if (!answer.ok) return failed(answer.code);

    const list: ListState = answer.value;
    const outcome = applyToShared(eventId, (doc) => {
      const taken = takeIn(doc, list, now());
      return doc.giftShare.isUnsharing ? keepReservedGifts(taken, list) : taken;
    });
    if (outcome === 'refused') return { problem: 'tooLarge' };
    const doc = getEvent(eventId) as SharedEvent;
    asked = doc;
    request = doc.giftShare.isUnsharing ? unshare(api, doc, list) : free(api, doc, list);
    if (request) continue;
    const conflicts = findConflicts(doc, list);
    if (conflicts.length > 0) return { conflicts };
    request = update(api, doc, list);
  }
  return null;
}

function update(api: GiftShareApi, doc: SharedEvent, list: ListState): Promise<Outcome<ListState>> | null {
  const body = nextUpdate(doc, list);
  if (!body) return null;
  const updateId = newId();
  applyToShared(doc.event.id, (latest) => noteRequest(latest, updateId));
  const { remoteListId, editSecret } = doc.giftShare;
  return api.update(remoteListId, editSecret, { ...body, ifVersion: versionOf(list), updateId });
}

function free(api: GiftShareApi, doc: SharedEvent, list: ListState): Promise<Outcome<ListState>> | null {
  const { remoteListId, editSecret, edits } = doc.giftShare;
  const freed = new Set(edits.filter((edit) => edit.field === 'freed').map((edit) => edit.remoteId));
  const gifts = list.gifts.filter((gift) => freed.has(gift.remoteId));
  async function freeEach(): Promise<Outcome<ListState>> {
    let answer = success(list);
    for (const { remoteId, timesFreed } of gifts)
      if (answer.ok) answer = await api.free(remoteListId, editSecret, remoteId, timesFreed);
    return answer;
  }
  return gifts.length > 0 ? freeEach() : null;
}

/** The list goes only as the device has stored it, so no reservation is lost even if the answer is. */
async function unshare(api: GiftShareApi, doc: SharedEvent, list: ListState): Promise<Outcome<ListState>> {
  if (!(await saveNow())) throw new Error('The last reservations are not stored');
  const removed = await api.unshare(doc.giftShare.remoteListId, doc.giftShare.editSecret, versionOf(list));
  return removed.ok ? failure('list_not_found') : removed;
}

/** Gone is the aim, whether this request did it or an earlier one whose answer was lost. */
async function finishUnsharing(eventId: string): Promise<Halt> {
  apply(eventId, endShare);
  await discardPublishKey(eventId);
  return null;
}

export async function publish(api: GiftShareApi, eventId: string): Promise<Halt> {
  const doc = getEvent(eventId);
  if (!doc) return null;
  // A retry after the list went up but the edits made meanwhile did not.
  if (doc.giftShare) return synchronise(api, eventId);
  const send = async () => api.publish(toSharedList(doc), await obtainPublishKey(eventId));
  let published = await send();
  if (!published.ok && published.code === 'list_not_found') {
    // The key is left over from a list that has been unshared.
    await discardPublishKey(eventId);
    published = await send();
  }
  if (!published.ok) return failed(published.code);
  const outcome = apply(eventId, (latest) =>
    latest.giftShare ? latest : startShare(latest, published.value, now()),
  );
  if (outcome === 'refused') return { problem: 'tooLarge' };
  const isStored = await saveNow();
  if (getEvent(eventId)?.giftShare?.remoteListId !== published.value.remoteListId) return null;
  // Until the secret is stored, the key is the only way back to it.
  if (isStored) await discardPublishKey(eventId);
  const shared = getEvent(eventId);
  return shared && hasUnsentChanges(shared) ? synchronise(api, eventId) : null;
}
