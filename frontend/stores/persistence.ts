import { readStoredEvent, writeStoredEvent } from '@/domain/event/backup';
import { copyName, duplicateEvent, withNewId } from '@/domain/event/create';
import { EMPTY_HISTORY, type Timeline } from '@/domain/event/history';
import { Refusal } from '@/domain/event/refusal';
import { isSameWork } from '@/domain/event/restore';
import { onEventChangedElsewhere, readEventText, storedEventIds, writeEvents } from '@/services/eventStorage';
import { warnBeforeUnload } from '@/services/unloadWarning';

import { inform } from './dialog';
import { allEvents, getEvent, setEntries, setEntry, useLibrary } from './library';
import { currentT } from './preferences';

/** The newest text of each event that is not stored yet. Null stands for a removal. */
const unsaved = new Map<string, string | null>();
/** The stored text that each event in memory comes from, to tell when another tab has written since. */
const lastSeen = new Map<string, string | null>();
let queue: Promise<unknown> = Promise.resolve();

/** Reads and writes take turns, so that none works from what another is about to change. */
function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
  const done = queue.then(task);
  queue = done.catch(() => undefined);
  return done;
}

export async function loadEvents(): Promise<void> {
  try {
    await inTurn(async () => Promise.all((await storedEventIds()).map(loadEvent)));
    useLibrary.setState({ status: 'ready' });
  } catch {
    useLibrary.setState({ status: 'failed' });
  }
}

/** In a browser, takes over what other tabs store, and asks before this one is left with changes unsaved. */
export function followOtherTabs(): () => void {
  const stopFollowing = onEventChangedElsewhere((id) => void inTurn(() => loadEvent(id)));
  const stopWarning = warnBeforeUnload(hasUnsaved);
  return () => {
    stopFollowing();
    stopWarning();
  };
}

export const hasUnsaved = (): boolean => unsaved.size > 0;

export function store(id: string, text: string | null): void {
  unsaved.set(id, text);
  void saveNow();
}

/** Writes all that is waiting, and what is edited meanwhile. Resolves to whether everything is now stored. */
export async function saveNow(): Promise<boolean> {
  do {
    if (!(await inTurn(writeUnsaved))) return false;
  } while (hasUnsaved());
  return true;
}

/** Stores events all together, and only then shows them. False means that nothing has changed. */
export function storeTogether(events: readonly { timeline: Timeline; text: string }[]): Promise<boolean> {
  return inTurn(async () => {
    const ids = events.map(({ timeline }) => timeline.doc.event.id);
    const writes = events.map(({ text }, index) => toWrite(ids[index], text));
    if ((await writeEvents(writes).catch(() => 'failed')) !== 'written') return false;
    for (const { id, text } of writes) {
      lastSeen.set(id, text);
      unsaved.delete(id);
    }
    setEntries(events.map(({ timeline }, index) => [ids[index], timeline]));
    if (!hasUnsaved()) useLibrary.setState({ saveFailed: false });
    return true;
  });
}

const toWrite = (id: string, text: string | null) => ({ id, text, expected: lastSeen.get(id) ?? null });

/** An event with changes waiting is left as it is, for its write to find that it is outdated. */
async function loadEvent(id: string): Promise<void> {
  try {
    const text = await readEventText(id);
    if (!unsaved.has(id)) takeStored(id, text);
  } catch {
    if (!getEvent(id)) setEntry(id, new Refusal('events.unreadable.storage'));
  }
}

function takeStored(id: string, text: string | null): void {
  lastSeen.set(id, text);
  try {
    const doc = text === null ? null : readStoredEvent(text);
    setEntry(id, doc && { doc: doc.event.id === id ? doc : withNewId(doc, id), history: EMPTY_HISTORY });
  } catch (error) {
    setEntry(id, error instanceof Refusal ? error : new Refusal('events.unreadable.storage'));
  }
}

async function writeUnsaved(): Promise<boolean> {
  let saveFailed = false;
  // Removals go first, since they may free the space that a failed write needs.
  const ids = [...unsaved.keys()].sort(
    (a, b) => Number(unsaved.get(b) === null) - Number(unsaved.get(a) === null),
  );
  for (const id of ids) await writeEvent(id).catch(() => (saveFailed = true));
  useLibrary.setState({ saveFailed });
  return !saveFailed;
}

async function writeEvent(id: string): Promise<void> {
  const text = unsaved.get(id) ?? null;
  if ((await writeEvents([toWrite(id, text)])) === 'outdated') return keepBothVersions(id);
  lastSeen.set(id, text);
  if (unsaved.get(id) === text) unsaved.delete(id);
}

/** Another tab stored this event first. Its version stays, and this tab's becomes a copy. */
async function keepBothVersions(id: string): Promise<void> {
  const t = currentT();
  const text = await readEventText(id);
  const ours = getEvent(id);
  unsaved.delete(id);
  takeStored(id, text);
  const theirs = getEvent(id);
  if (!ours || (theirs && isSameWork(ours, theirs))) return;
  const copy = duplicateEvent(ours, copyName(ours, allEvents(), t));
  setEntry(copy.event.id, { doc: copy, history: EMPTY_HISTORY });
  store(copy.event.id, writeStoredEvent(copy));
  void inform(t('events.otherTab.title'), t('events.otherTab.message', { copy: copy.event.name }));
}
