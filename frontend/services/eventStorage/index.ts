import AsyncStorage from '@react-native-async-storage/async-storage';

import { EVENT_PREFIX, type EventWrite, type WriteOutcome } from './write';

/**
 * iOS writes the keys of a `multiSet` one by one, so several events are written under a rollback journal.
 * While it names an event, the text that counts is the one kept under `BEFORE`.
 */
const JOURNAL = 'eventJournal';
const BEFORE = 'eventBefore:';

const put = (key: string, text: string | null): Promise<void> =>
  text === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text);

const journalled = async (): Promise<string[]> => JSON.parse((await AsyncStorage.getItem(JOURNAL)) ?? '[]');

async function idsUnder(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

export const storedEventIds = (): Promise<string[]> => idsUnder(EVENT_PREFIX);

export async function readEventText(id: string): Promise<string | null> {
  return AsyncStorage.getItem(((await journalled()).includes(id) ? BEFORE : EVENT_PREFIX) + id);
}

/** Writes all of the events or, if it throws, none. On a phone nothing else writes, so none is outdated. */
export async function writeEvents(writes: readonly EventWrite[]): Promise<WriteOutcome> {
  if ((await journalled()).length > 0) await rollBack();
  if (writes.length === 1) await put(EVENT_PREFIX + writes[0].id, writes[0].text);
  else await writeJournalled(writes);
  return 'written';
}

async function writeJournalled(writes: readonly EventWrite[]): Promise<void> {
  try {
    for (const { id, expected } of writes) await put(BEFORE + id, expected);
    await put(JOURNAL, JSON.stringify(writes.map(({ id }) => id)));
    for (const { id, text } of writes) await put(EVENT_PREFIX + id, text);
    await put(JOURNAL, null);
  } finally {
    // If this fails too, reading goes by the journal and the next write tries again.
    await rollBack().catch(() => undefined);
  }
}

/** Takes back what the journal names, if anything, and clears it away. */
async function rollBack(): Promise<void> {
  const kept = await idsUnder(BEFORE);
  const ids = await journalled();
  // New events go first, which frees the space that the others may need.
  for (const id of ids) if (!kept.includes(id)) await put(EVENT_PREFIX + id, null);
  for (const id of ids) await put(EVENT_PREFIX + id, await AsyncStorage.getItem(BEFORE + id));
  await put(JOURNAL, null);
  for (const id of kept) await put(BEFORE + id, null);
}

export function onEventChangedElsewhere(_listener: (id: string) => void): () => void {
  return () => {};
}
