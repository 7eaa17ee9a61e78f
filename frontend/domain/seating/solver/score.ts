import type { Score } from './types';

/**
 * The score as the search sees it. Faults are the planner's own: guests beyond a table's seats, and
 * separated pairs at one table. Mending one is worth anything short of somebody's seat.
 */
export interface Tally extends Score {
  faults: number;
  /** The harm to informal groups, which only breaks ties. */
  scatter: number;
}

/** Negative when `a` is the better score. */
export const compareScores = (a: Score, b: Score): number =>
  a.evicted - b.evicted ||
  a.confirmedOut - b.confirmedOut ||
  a.unseated - b.unseated ||
  a.harm - b.harm ||
  a.moves - b.moves;

export const compareTallies = (a: Tally, b: Tally): number =>
  a.evicted - b.evicted || a.faults - b.faults || compareScores(a, b) || a.scatter - b.scatter;

export function scoreOf({ evicted, confirmedOut, unseated, harm, moves }: Score): Score {
  return { evicted, confirmedOut, unseated, harm, moves };
}
