import { cachedBy } from '../../../event/lookup';
import type { Neighbours } from '../../../floorPlan/neighbours';
import { adjacentChairs } from '../../rules/chairs';
import { range } from '../lists';

/**
 * A table's chairs in an order in which each is next to the last as far as can be, so that any stretch of it is
 * one cluster. It goes round a small table, and to and fro across a long one.
 */
export const walkOf = cachedBy((neighbours: Neighbours): number[] => {
  const { beside, facing, isLong } = neighbours;
  const left = new Set(range(beside.length));
  if (!isLong) return [...left];
  const adjacent = adjacentChairs(neighbours);
  const exits = (chair: number): number => adjacent[chair].filter((next) => left.has(next)).length;
  const walk: number[] = [];
  while (left.size > 0) {
    const last = walk[walk.length - 1];
    const next =
      last === undefined ? [] : [...facing[last], ...beside[last]].filter((chair) => left.has(chair));
    // Warnsdorff's rule: the chair with the fewest ways on is the one that would be cut off.
    const chair = (next.length > 0 ? next : [...left]).reduce((a, b) => (exits(b) < exits(a) ? b : a));
    left.delete(chair);
    walk.push(chair);
  }
  return walk;
});
