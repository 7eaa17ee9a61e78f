export type SeatingMode = 'fewestChanges' | 'fillEmpty' | 'startOver';

export interface SeatingRequest {
  mode: SeatingMode;
  seed: number;
  /** The tables in scope; all of them when left out. */
  tableIds?: readonly string[];
  /**
   * The planner's own choices: a guest's table, or null to stay unseated. They bind like locks and may
   * put separated people together. One that would overfill a table or defy a lock or the scope is ignored.
   */
  choices?: ReadonlyMap<string, string | null>;
  /** When given, only these unseated guests may be newly seated. */
  joining?: ReadonlySet<string>;
  /** Seats already proposed. Someone ends at another table, wherever that can be had at the same score. */
  unlike?: ReadonlyMap<string, Seat>;
  /** The share of the usual search to allow, for a caller that makes several runs; 1 when left out. */
  effort?: number;
}

export interface Seat {
  tableId: string;
  seatIndex: number;
}

/** Lower is better, compared in this order. docs/seating.md defines each figure. */
export interface Score {
  evicted: number;
  confirmedOut: number;
  unseated: number;
  harm: number;
  moves: number;
}

export interface Proposal {
  /** Every seated guest, locked ones included. */
  seats: ReadonlyMap<string, Seat>;
  /** Start over is scored as if the unlocked seats had been empty, but for those at head tables. */
  score: Score;
  /** A lower bound proves that no better plan exists for this request. */
  proven: boolean;
}

/** Work that pauses every few milliseconds, yielding its progress from 0 to 1. */
export type Sliced<Result = void> = Generator<number, Result, void>;
