import { AppState } from 'react-native';

import { useConnection } from './connection';
import { sendRemovals } from './giftRemoval';
import { sendChanges } from './giftSharing';
import { allEvents, type LibraryState, useLibrary } from './library';

const RETRY_MS = 30_000;

/** Changes when an event comes, goes or is renamed, or gets another link. Gift edits send themselves. */
const outline = ({ status, events }: LibraryState): string =>
  status + [...events].map(([id, { doc }]) => [id, doc.event.name, doc.giftShare?.remoteListId]).sort();

/** Keeps sending whatever the gift server is still owed. When that is nothing, it makes no request. */
export function followGiftShares(): () => void {
  let removals = Promise.resolve();

  function catchUp(): void {
    if (useLibrary.getState().status !== 'ready' || AppState.currentState === 'background') return;
    for (const doc of allEvents()) void sendChanges(doc.event.id);
    // What storage fails to read or discard now is met again on the next round.
    removals = removals.then(sendRemovals).catch(() => undefined);
  }

  const timer = setInterval(catchUp, RETRY_MS);
  const foreground = AppState.addEventListener('change', catchUp);
  const stopConnection = useConnection.subscribe(catchUp);
  const stopLibrary = useLibrary.subscribe((state, before) => {
    if (outline(state) !== outline(before)) catchUp();
  });
  catchUp();
  return () => {
    clearInterval(timer);
    foreground.remove();
    stopConnection();
    stopLibrary();
  };
}
