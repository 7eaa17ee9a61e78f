import type { Score } from '../../rules';

/** The figures of the score that packing works on. */
export type PackingScore = Pick<Score, 'evicted' | 'broken' | 'confirmedOut' | 'unseated' | 'harm' | 'moves'>;

/** Negative when `a` is the better one. */
export const comparePackings = (a: PackingScore, b: PackingScore): number =>
  a.evicted - b.evicted ||
  a.broken - b.broken ||
  a.confirmedOut - b.confirmedOut ||
  a.unseated - b.unseated ||
  a.harm - b.harm ||
  a.moves - b.moves;
