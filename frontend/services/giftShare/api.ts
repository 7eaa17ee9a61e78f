import type { ErrorCode, Publication, Reservation, SharedList } from '@seating-planner/contract';

/** What the server refused with, or why there was no answer from it. */
export type FailureCode = ErrorCode | 'unreachable' | 'timeout';

export type Outcome<Value> = { ok: true; value: Value } | { ok: false; code: FailureCode };

/** The shared gift list's server. No call throws. */
export interface GiftShareApi {
  /** Repeating a call with the same `publishKey` gives the same list, not a second one. */
  publish(list: SharedList, publishKey: string): Promise<Outcome<Publication>>;
  fetch(remoteListId: string): Promise<Outcome<SharedList>>;
  /** Keeps the reservations of the gifts that remain, and answers with the list as it now stands. */
  update(remoteListId: string, editSecret: string, list: SharedList): Promise<Outcome<SharedList>>;
  /** Answers with the list as it last stood. */
  unshare(remoteListId: string, editSecret: string): Promise<Outcome<SharedList>>;
  reserve(remoteListId: string, remoteId: string): Promise<Outcome<Reservation>>;
}

export const success = <Value>(value: Value): Outcome<Value> => ({ ok: true, value });
export const failure = (code: FailureCode): Outcome<never> => ({ ok: false, code });
