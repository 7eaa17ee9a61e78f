import type { SharedList } from '@seating-planner/contract';

import { isSameData } from '@/domain/event/history';
import type { Edit, EventDocument } from '@/domain/event/schema';
import { dropServerGifts, keepServerGifts } from '@/domain/gifts/edits';
import type { GiftShare } from '@/domain/gifts/schema';
import {
  endShare,
  findSurprises,
  hasUnsentChanges,
  markSent,
  startShare,
  takeReservations,
  toSharedList,
} from '@/domain/gifts/sharing';
import { type FailureCode, giftServer, type GiftShareApi } from '@/services/giftShare';
import { discardPublishKey, obtainPublishKey } from '@/services/giftShare/keyStorage';

import { useConnection } from './connection';
import { editEvent, type EditOutcome } from './editing';
import { AT_REST, isShareLost, problemOf, setShareStatus, shareStatus, type ShareStatus } from './giftStatus';
import { getEvent } from './library';
import { saveNow } from './persistence';

/** Why an exchange stopped short. Null when it went through. */
type Halt = Partial<Pick<ShareStatus, 'problem' | 'surprises'>> | null;

const lastExchange = new Map<string, Promise<void>>();
const now = (): string => new Date().toISOString();
const failed = (code: FailureCode): Halt => ({ problem: problemOf(code) });

/** Gifts are not in the undo history, so these edits need no label. */
const apply = (eventId: string, edit: Edit): EditOutcome => editEvent(eventId, '', edit);

/** Null while offline, and in a build with no server. */
export const usableApi = (): GiftShareApi | null => (useConnection.getState().online ? giftServer.api : null);

export const exchangesEnded = (eventId: string): Promise<void> =>
  lastExchange.get(eventId) ?? Promise.resolve();

/** An event has one exchange at a time, so that its requests cannot overtake each other. */
function exchange(
  eventId: string,
  task: ShareStatus['task'],
  run: (api: GiftShareApi, eventId: string) => Promise<Halt>,
): Promise<void> {
  const ended = exchangesEnded(eventId).then(async () => {
    const api = usableApi();
    if (!api) return;
    setShareStatus(eventId, { ...shareStatus(eventId), task, isWorking: true });
    // The API never throws, so a rejection comes from storage.
    const halt = await run(api, eventId).catch((): Halt => ({ problem: 'notSaved' }));
    setShareStatus(eventId, { ...AT_REST, task, ...halt });
  });
  lastExchange.set(eventId, ended);
  return ended;
}

/** Applies an answer, unless the event was deleted or replaced while it was on its way. */
function applyAnswer(share: GiftShare, eventId: string, edit: Edit): EventDocument | undefined {
  if (getEvent(eventId)?.giftShare?.remoteListId !== share.remoteListId) return undefined;
  return apply(eventId, edit) === 'refused' ? undefined : getEvent(eventId);
}

type Pulled = { doc: EventDocument; share: GiftShare; list: SharedList };

/** Takes in the server's reservations, and goes on unless that could lose something that only it has. */
async function afterPulling(
  api: GiftShareApi,
  eventId: string,
  next: (pulled: Pulled) => Promise<Halt>,
): Promise<Halt> {
  const share = getEvent(eventId)?.giftShare;
  if (!share) return null;
  const fetched = await api.fetch(share.remoteListId);
  if (!fetched.ok) return failed(fetched.code);
  const list = fetched.value;
  const doc = applyAnswer(share, eventId, (latest) => takeReservations(latest, list));
  if (!doc) return null;
  const surprises = findSurprises(doc, list);
  return surprises.length > 0 ? { surprises } : next({ doc, share, list });
}

const synchronise = (api: GiftShareApi, eventId: string): Promise<Halt> =>
  afterPulling(api, eventId, async ({ doc, share, list }) => {
    const sent = toSharedList(doc);
    let answer = list;
    if (!isSameData(sent, list)) {
      const updated = await api.update(share.remoteListId, share.editSecret, sent);
      if (!updated.ok) return failed(updated.code);
      answer = updated.value;
    }
    const synced = applyAnswer(share, eventId, (latest) =>
      takeReservations(markSent(latest, sent, now()), answer),
    );
    return synced && hasUnsentChanges(synced) ? synchronise(api, eventId) : null;
  });

async function publish(api: GiftShareApi, eventId: string): Promise<Halt> {
  const doc = getEvent(eventId);
  if (!doc) return null;
  // A retry after the list went up but the edits made meanwhile did not.
  if (doc.giftShare) return synchronise(api, eventId);
  const sent = toSharedList(doc);
  const published = await api.publish(sent, await obtainPublishKey(eventId));
  if (!published.ok) return failed(published.code);
  const outcome = apply(eventId, (latest) => startShare(latest, published.value, sent, now()));
  // Until the secret is stored, the key is the only way back to it.
  if (outcome === 'changed' && (await saveNow())) await discardPublishKey(eventId);
  const shared = getEvent(eventId);
  return shared && hasUnsentChanges(shared) ? synchronise(api, eventId) : null;
}

async function unshare(api: GiftShareApi, eventId: string): Promise<Halt> {
  const share = getEvent(eventId)?.giftShare;
  if (!share) return null;
  const halt = await afterPulling(api, eventId, async () => {
    const removed = await api.unshare(share.remoteListId, share.editSecret);
    if (!removed.ok) return failed(removed.code);
    applyAnswer(share, eventId, (latest) => takeReservations(latest, removed.value));
    return { problem: 'gone' };
  });
  // Gone is the aim, whether this request did it or an earlier one whose answer was lost.
  if (halt?.problem !== 'gone') return halt;
  applyAnswer(share, eventId, endShare);
  await discardPublishKey(eventId);
  return null;
}

export const shareGifts = (eventId: string): Promise<void> => exchange(eventId, 'share', publish);
export const refreshGifts = (eventId: string): Promise<void> => exchange(eventId, 'refresh', synchronise);
export const unshareGifts = (eventId: string): Promise<void> => exchange(eventId, 'unshare', unshare);

/** Drops the link on this device only. The next publish gets a new one. */
export async function forgetShare(eventId: string): Promise<void> {
  apply(eventId, endShare);
  setShareStatus(eventId, AT_REST);
  await discardPublishKey(eventId);
}

/** Sends an event's unsent changes, unless that is under way or waits on the planner. */
export async function sendChanges(eventId: string): Promise<void> {
  const doc = getEvent(eventId);
  const { isWorking, problem, surprises } = shareStatus(eventId);
  if (!doc || !hasUnsentChanges(doc) || isWorking || isShareLost(problem) || surprises.length > 0) return;
  await refreshGifts(eventId);
}

/** Changes an event's gifts, and passes the change on when its list is shared. */
export function editGifts(eventId: string, edit: Edit): EditOutcome {
  const outcome = apply(eventId, edit);
  void sendChanges(eventId);
  return outcome;
}

/** Tries the exchange that failed again. */
export function retryExchange(eventId: string): Promise<void> {
  const { task } = shareStatus(eventId);
  return { share: shareGifts, refresh: refreshGifts, unshare: unshareGifts }[task ?? 'refresh'](eventId);
}

export async function settleSurprises(eventId: string, choice: 'keep' | 'remove'): Promise<void> {
  const status = shareStatus(eventId);
  const settle = choice === 'keep' ? keepServerGifts : dropServerGifts;
  if (apply(eventId, (doc) => settle(doc, status.surprises)) === 'refused') return;
  setShareStatus(eventId, { ...status, surprises: [] });
  await retryExchange(eventId);
}
