import { create } from 'zustand';

import { withGivenNames } from '@/domain/event/givenNames';
import type { Timeline } from '@/domain/event/history';
import type { Refusal } from '@/domain/event/refusal';
import type { EventDocument } from '@/domain/event/schema';

import { currentT, usePreferences } from './preferences';

export interface LibraryState {
  status: 'loading' | 'ready' | 'failed';
  events: ReadonlyMap<string, Timeline>;
  /** Stored documents that could not be read, by id, with the reason. They are never written to. */
  unreadable: ReadonlyMap<string, Refusal>;
  /** True from a failed write until everything in memory is stored. */
  saveFailed: boolean;
}

/** The planner's events as they stand in memory. `editing.ts` changes them and `persistence.ts` stores them. */
export const useLibrary = create<LibraryState>(() => ({
  status: 'loading',
  events: new Map(),
  unreadable: new Map(),
  saveFailed: false,
}));

export const getEvent = (id: string): EventDocument | undefined => useLibrary.getState().events.get(id)?.doc;

export const allEvents = (): EventDocument[] =>
  [...useLibrary.getState().events.values()].map(({ doc }) => doc);

/** What is known under an id: an event, the reason it cannot be read, or nothing. */
type Entry = Timeline | Refusal | null;

export const setEntry = (id: string, entry: Entry): void => setEntries([[id, entry]]);

export function setEntries(entries: readonly (readonly [string, Entry])[]): void {
  useLibrary.setState((state) => {
    const events = new Map(state.events);
    const unreadable = new Map(state.unreadable);
    for (const [id, entry] of entries) {
      events.delete(id);
      unreadable.delete(id);
      if (entry instanceof Error) unreadable.set(id, entry);
      else if (entry) events.set(id, { ...entry, doc: withGivenNames(entry.doc, currentT()) });
    }
    return { events, unreadable };
  });
}

// The names that the app gave follow its language. That is no edit, so nothing is stored.
usePreferences.subscribe(({ language }, before) => {
  if (language !== before.language) setEntries([...useLibrary.getState().events]);
});
