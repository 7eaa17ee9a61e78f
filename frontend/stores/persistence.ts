import { readStoredEvent, writeStoredEvent } from '@/domain/event/backup';
import { copyName, duplicateEvent } from '@/domain/event/create';
import { EMPTY_HISTORY } from '@/domain/event/history';
import { Refusal } from '@/domain/event/refusal';
import {
  onEventChangedElsewhere,
  readEventText,
  storedEventIds,
  writeEventText,
} from '@/services/eventStorage';

import { inform } from './dialog';
import { allEvents, getEvent, setEntry, useLibrary } from './library';
import { currentT } from './preferences';

/** The newest text of each event that is not stored yet. Null stands for a removal. */
const unsaved = new Map<string, string | null>();
let queue: Promise<void> = Promise.resolve();

export async function loadEvents(): Promise<void> {
  try {
    await Promise.all((await storedEventIds()).map(loadEvent));
    useLibrary.setState({ status: 'ready' });
  } catch {
    useLibrary.setState({ status: 'failed' });
  }
}

/** Takes over what another browser tab stores, unless this one has changes of its own waiting. */
export function followOtherTabs(): () => void {
  return onEventChangedElsewhere((id) => {
    if (!unsaved.has(id)) void loadEvent(id);
  });
}

export function store(id: string, text: string | null): void {
  unsaved.set(id, text);
  void saveNow();
}

/** Writes all that is waiting, after any write under way. Resolves to whether everything is now stored. */
export async function saveNow(): Promise<boolean> {
  queue = queue.then(writeUnsaved);
  await queue;
  return !useLibrary.getState().saveFailed;
}

async function loadEvent(id: string): Promise<void> {
  try {
    const text = await readEventText(id);
    setEntry(id, text === null ? null : { doc: readStoredEvent(text), history: EMPTY_HISTORY });
  } catch (error) {
    setEntry(id, error instanceof Refusal ? error : new Refusal('events.unreadable.storage'));
  }
}

async function writeUnsaved(): Promise<void> {
  let saveFailed = false;
  // Removals go first, since they may free the space that a failed write needs.
  const ids = [...unsaved.keys()].sort(
    (a, b) => Number(unsaved.get(b) === null) - Number(unsaved.get(a) === null),
  );
  for (const id of ids) {
    const text = unsaved.get(id) ?? null;
    try {
      if ((await writeEventText(id, text)) === 'outdated') await keepBothVersions(id);
      else if (unsaved.get(id) === text) unsaved.delete(id);
    } catch {
      saveFailed = true;
    }
  }
  useLibrary.setState({ saveFailed });
}

/** Another tab stored this event first. Its version stays, and this tab's becomes a copy. */
async function keepBothVersions(id: string): Promise<void> {
  const t = currentT();
  const ours = getEvent(id);
  unsaved.delete(id);
  await loadEvent(id);
  if (!ours) return;
  const copy = duplicateEvent(ours, copyName(ours, allEvents(), t));
  setEntry(copy.event.id, { doc: copy, history: EMPTY_HISTORY });
  store(copy.event.id, writeStoredEvent(copy));
  void inform(t('events.otherTab.title'), t('events.otherTab.message', { copy: copy.event.name }));
}
