import type {
  ErrorCode,
  Health,
  ListState,
  Publication,
  Reservation,
  SharedList,
  UpdateBody,
} from '@seating-planner/contract';

/** What the server refused with, or why there was no answer from it. */
export type FailureCode = ErrorCode | 'unreachable' | 'timeout';

export type Outcome<Value> = { ok: true; value: Value } | { ok: false; code: FailureCode };

/** The shared gift list's server. No call throws. */
export interface GiftShareApi {
  /** Repeating a call with the same `publishKey` changes nothing, and gives the same list. */
  publish(list: SharedList, publishKey: string): Promise<Outcome<Publication>>;
  fetch(remoteListId: string): Promise<Outcome<ListState>>;
  /** Keeps the reservations of the gifts that remain, and answers with the list as it now stands. */
  update(remoteListId: string, editSecret: string, body: UpdateBody): Promise<Outcome<ListState>>;
  /** Answers with the list as it last stood. */
  unshare(remoteListId: string, editSecret: string, ifVersion?: string): Promise<Outcome<ListState>>;
  reserve(remoteListId: string, remoteId: string): Promise<Outcome<Reservation>>;
  /** Takes back the reservation that the gift has at `timesFreed`, and no later one. */
  free(
    remoteListId: string,
    editSecret: string,
    remoteId: string,
    timesFreed: number,
  ): Promise<Outcome<ListState>>;
  health(): Promise<Outcome<Health>>;
}

export const success = <Value>(value: Value): Outcome<Value> => ({ ok: true, value });
export const failure = (code: FailureCode): Outcome<never> => ({ ok: false, code });
