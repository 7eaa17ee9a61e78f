import { cachedBy } from '../../event/lookup';
import type { Table } from '../../event/schema';
import { chairNeighbours, type Neighbours } from '../../floorPlan/neighbours';
import type { Facts } from './facts';

export const neighboursOf = cachedBy((tables: readonly Table[]): Neighbours[] =>
  tables.map((table) => chairNeighbours(table)),
);

/** For each chair, those beside it or facing it. */
export const adjacentChairs = cachedBy(({ beside, facing }: Neighbours): number[][] =>
  beside.map((chairs, chair) => [...new Set([...chairs, ...facing[chair]])]),
);

/** Whether guests on these two chairs of a table are companions. One with no chair yet is taken to be. */
export function areCompanions({ tables }: Facts, table: number, a: number, b: number): boolean {
  const { isLong, companions } = neighboursOf(tables)[table];
  return !isLong || a < 0 || b < 0 || (companions[a]?.includes(b) ?? false);
}
