export interface EventWrite {
  id: string;
  /** Null removes the event. */
  text: string | null;
  /** What the writer last read or wrote under this id. */
  expected: string | null;
}

/** `outdated` means that another tab has changed one of the events, and nothing was written. */
export type WriteOutcome = 'written' | 'outdated';

/** An event's key in AsyncStorage, which on the web is localStorage, is this and its id. */
export const EVENT_PREFIX = 'event:';
