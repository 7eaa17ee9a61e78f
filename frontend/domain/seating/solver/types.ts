import type { Figure, Score, Seats } from '../rules';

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
  /** The plan on screen. The search starts from it, and each guest whom it reseats costs a little comfort. */
  near?: Seats;
  /** Plans already seen. The result has other companions, where they are about as good. */
  unlike?: readonly Seats[];
  /** The groups whose old split is to be mended, however many moves that takes. */
  mend?: ReadonlySet<string>;
  /** The share of the usual search to allow, for a caller that makes several runs; 1 when left out. */
  effort?: number;
}

export interface Proposal {
  /** Every seated guest, locked ones included. */
  seats: Seats;
  /** Start over is scored as if the unlocked seats had been empty, but for those at head tables. */
  score: Score;
  /** The last figure up to which no plan for this request is better; `all` when that includes comfort. */
  proven: Exclude<Figure, 'comfort'> | 'all' | null;
}
