import type { EventDocument } from '@/domain/event/schema';
import type { GiftShareApi, Outcome } from '@/services/giftShare';
import {
  discardPublishKey,
  discardRemoval,
  readPublishKey,
  type Removal,
  storedRemovals,
  storeRemoval,
} from '@/services/giftShare/keyStorage';

import { ask } from './dialog';
import { exchangesEnded, usableApi } from './giftSharing';
import { AT_REST, isShareLost, problemOf, setShareStatus } from './giftStatus';
import { allEvents, getEvent } from './library';
import { currentT } from './preferences';
import { showToast } from './toast';

/**
 * To be called before any event is deleted. For a shared one it offers to unshare,
 * and stores the secret apart from the event until the server confirms. False means: keep the event.
 */
export async function settleShareBeforeRemoval(doc: EventDocument): Promise<boolean> {
  const t = currentT();
  const eventId = doc.event.id;
  // A publish that is under way is about to bring a secret.
  if (!doc.giftShare) await exchangesEnded(eventId);
  const share = getEvent(eventId)?.giftShare;
  try {
    if (!share) {
      await abandonPublish(eventId);
    } else {
      const answer = await ask({
        title: t('gifts.removal.title', { event: doc.event.name }),
        message: t('gifts.removal.message'),
        answers: [
          { value: 'unshare', label: t('gifts.unshare.action') },
          { value: 'leave', label: t('gifts.removal.keep') },
        ],
      });
      if (!answer) return false;
      const removal = { remoteListId: share.remoteListId, editSecret: share.editSecret };
      await (answer === 'unshare' ? storeRemoval(removal) : discardRemoval(removal));
      await discardPublishKey(eventId);
    }
  } catch {
    showToast(t('gifts.notice.removalNotSaved'), { tone: 'danger' });
    return false;
  }
  setShareStatus(eventId, AT_REST);
  return true;
}

/** The server may have taken a publish that it never answered, and would keep that list for good. */
async function abandonPublish(eventId: string): Promise<void> {
  const publishKey = await readPublishKey(eventId);
  if (!publishKey) return;
  await storeRemoval({ publishKey });
  await discardPublishKey(eventId);
}

async function remove(api: GiftShareApi, removal: Removal): Promise<Outcome<unknown>> {
  if ('editSecret' in removal) return api.unshare(removal.remoteListId, removal.editSecret);
  const published = await api.publish({ title: '-', gifts: [] }, removal.publishKey);
  return published.ok ? remove(api, published.value) : published;
}

/** Takes the lists of deleted events off the server. Each secret is kept until the server has answered. */
export async function sendRemovals(): Promise<void> {
  for (const removal of await storedRemovals()) {
    const api = usableApi();
    if (!api) return;
    // Its event was kept after all, or has come back from a backup.
    const isInUse = (doc: EventDocument): boolean =>
      'remoteListId' in removal && doc.giftShare?.remoteListId === removal.remoteListId;
    if (allEvents().some(isInUse)) continue;
    const outcome = await remove(api, removal);
    if (outcome.ok || isShareLost(problemOf(outcome.code))) await discardRemoval(removal);
  }
}
