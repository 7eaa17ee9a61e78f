import type { Edit } from '@/domain/event/schema';
import { type Conflict, settleConflict, type Side } from '@/domain/gifts/conflicts';
import { endShare, hasUnsentChanges, startUnsharing, stopUnsharing } from '@/domain/gifts/sharing';
import { giftServer, type GiftShareApi } from '@/services/giftShare';
import { discardPublishKey } from '@/services/giftShare/keyStorage';

import { useConnection } from './connection';
import type { EditOutcome } from './editing';
import { apply, applyToShared, failed, type Halt, publish, synchronise } from './giftExchange';
import { AT_REST, isShareLost, setShareStatus, shareStatus } from './giftStatus';
import { getEvent } from './library';

const lastExchange = new Map<string, Promise<void>>();

/** Null while offline, and in a build with no server. */
export const usableApi = (): GiftShareApi | null => (useConnection.getState().online ? giftServer.api : null);

export const exchangesEnded = (eventId: string): Promise<void> =>
  lastExchange.get(eventId) ?? Promise.resolve();

/** An event has one exchange at a time, so that its requests cannot overtake each other. */
function exchange(
  eventId: string,
  run: (api: GiftShareApi, eventId: string) => Promise<Halt>,
): Promise<void> {
  const ended = exchangesEnded(eventId).then(async () => {
    const api = usableApi();
    if (!api) return;
    setShareStatus(eventId, { ...shareStatus(eventId), isWorking: true });
    // The API never throws, so a rejection comes from storage.
    const halt = await run(api, eventId).catch((): Halt => ({ problem: 'notSaved' }));
    setShareStatus(eventId, { ...AT_REST, ...halt });
  });
  lastExchange.set(eventId, ended);
  return ended;
}

export const shareGifts = (eventId: string): Promise<void> => exchange(eventId, publish);
export const refreshGifts = (eventId: string): Promise<void> => exchange(eventId, synchronise);

/** It is stored with the event, and stays pending until the server has done it. */
export function unshareGifts(eventId: string): Promise<void> {
  applyToShared(eventId, startUnsharing);
  setShareStatus(eventId, { ...shareStatus(eventId), conflicts: [] });
  return refreshGifts(eventId);
}

export function keepSharing(eventId: string): Promise<void> {
  applyToShared(eventId, stopUnsharing);
  return refreshGifts(eventId);
}

/** Drops the link on this device only. The next publish gets a new one. */
export async function forgetShare(eventId: string): Promise<void> {
  apply(eventId, endShare);
  setShareStatus(eventId, AT_REST);
  await discardPublishKey(eventId);
}

/** Sends an event's unsent changes, unless that is under way or waits on the planner. */
export async function sendChanges(eventId: string): Promise<void> {
  const doc = getEvent(eventId);
  const { isWorking, problem, conflicts } = shareStatus(eventId);
  const waits = isShareLost(problem) || problem === 'tooLarge' || conflicts.length > 0;
  if (doc && hasUnsentChanges(doc) && !isWorking && !waits) await refreshGifts(eventId);
}

/** Changes an event's gifts, and passes the change on when its list is shared. */
export function editGifts(eventId: string, edit: Edit): EditOutcome {
  const outcome = apply(eventId, edit);
  const { isWorking, problem } = shareStatus(eventId);
  // An open question is asked afresh, since the edit may have changed it.
  if (outcome === 'changed' && getEvent(eventId)?.giftShare && !isWorking && !isShareLost(problem))
    void refreshGifts(eventId);
  return outcome;
}

/** Tries the exchange that failed again. */
export const retryExchange = (eventId: string): Promise<void> =>
  (getEvent(eventId)?.giftShare ? refreshGifts : shareGifts)(eventId);

/** Finds out whether the server is back, without publishing a list that the planner may no longer want up. */
export function checkServer(eventId: string): Promise<void> {
  return exchange(eventId, async (api) => {
    if (getEvent(eventId)?.giftShare) return synchronise(api, eventId);
    const answer = await api.health();
    return answer.ok ? null : failed(answer.code);
  });
}

export async function answerConflict(eventId: string, conflict: Conflict, side: Side): Promise<void> {
  if (applyToShared(eventId, (doc) => settleConflict(doc, conflict, side)) === 'refused') return;
  const status = shareStatus(eventId);
  const conflicts = status.conflicts.filter((other) => other !== conflict);
  setShareStatus(eventId, { ...status, conflicts });
  if (conflicts.length === 0) await refreshGifts(eventId);
}
