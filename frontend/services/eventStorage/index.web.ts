import { type IDBPDatabase, type IDBPObjectStore, openDB } from 'idb';

import { newId } from '@/domain/event/ids';

import { DATABASE } from './database';
import { EVENT_PREFIX, type EventWrite, type WriteOutcome } from './write';

type Schema = { events: { key: string; value: string } };
type EventStore = IDBPObjectStore<Schema, ['events'], 'events', 'readwrite'>;

const otherTabs = new BroadcastChannel(DATABASE.name);
let connection: Promise<IDBPDatabase<Schema>> | null = null;
let hasAskedToPersist = false;

function connect(): Promise<IDBPDatabase<Schema>> {
  const forget = (): void => void (connection = null);
  connection ??= openDB<Schema>(DATABASE.name, DATABASE.version, {
    upgrade: (db) => db.createObjectStore(DATABASE.store),
    terminated: forget,
  }).catch((error: unknown) => {
    forget();
    throw error;
  });
  return connection;
}

/** Resolves once all that `work` wrote is on disk. If it throws, nothing was. */
async function inTransaction<Result>(work: (store: EventStore) => Promise<Result>): Promise<Result> {
  const transaction = (await connect()).transaction(DATABASE.store, 'readwrite', { durability: 'strict' });
  const worked = work(transaction.store).catch((error: unknown) => {
    if (!transaction.error) transaction.abort();
    throw error;
  });
  return (await Promise.all([worked, transaction.done]))[0];
}

/** Version 0.1.0 kept events in localStorage. Each leaves it only once the database has it. */
async function moveFromLocalStorage(): Promise<void> {
  for (const key of Object.keys(localStorage).filter((each) => each.startsWith(EVENT_PREFIX))) {
    const id = key.slice(EVENT_PREFIX.length);
    await inTransaction(async (store) => {
      const [stored, text] = [await store.get(id), localStorage.getItem(key)];
      if (text === null || text === stored) return;
      // A tab that still ran that version has written since the move. Both are kept.
      if (stored !== undefined) await store.put(stored, newId());
      await store.put(text, id);
    });
    localStorage.removeItem(key);
    askToPersist();
  }
}

/** Otherwise a browser that is short of space may clear the database. Some ask the planner, so not before she has an event. */
function askToPersist(): void {
  // Only secure origins may ask.
  if (!hasAskedToPersist && isSecureContext) void navigator.storage.persist();
  hasAskedToPersist = true;
}

export async function storedEventIds(): Promise<string[]> {
  await moveFromLocalStorage();
  return (await connect()).getAllKeys(DATABASE.store);
}

export async function readEventText(id: string): Promise<string | null> {
  return (await (await connect()).get(DATABASE.store, id)) ?? null;
}

/** Checks and writes in one transaction, so that of two tabs only one can win. */
export async function writeEvents(writes: readonly EventWrite[]): Promise<WriteOutcome> {
  const outcome = await inTransaction(async (store): Promise<WriteOutcome> => {
    for (const { id, expected } of writes)
      if (((await store.get(id)) ?? null) !== expected) return 'outdated';
    for (const { id, text } of writes) await (text === null ? store.delete(id) : store.put(text, id));
    return 'written';
  });
  if (outcome === 'written') for (const { id } of writes) otherTabs.postMessage(id);
  askToPersist();
  return outcome;
}

export function onEventChangedElsewhere(listener: (id: string) => void): () => void {
  const relay = ({ data }: MessageEvent<string>): void => listener(data);
  otherTabs.addEventListener('message', relay);
  return () => otherTabs.removeEventListener('message', relay);
}
