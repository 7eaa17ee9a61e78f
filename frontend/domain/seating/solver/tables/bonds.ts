import { groupBy } from '../../../event/lookup';
import { NONE } from '../../rules/facts';
import type { Effort } from '../effort';
import { filled, range } from '../lists';
import { ONE_WISH } from '../weights';
import type { Costs } from './costs';
import type { Evaluator } from './evaluator';
import type { Targets } from './targets';

/** What two units that cannot be together cost at one table: more than any company makes up for. */
export const APART = 8000;
const LOWEST = -30_000;
/** The companions that a guest can hope for. */
const COMPANIONS = 9;
/** With more units than this that wish for a place, finding the clashes takes longer than it saves. */
const MOST_WISHING = 150;

/** What two units cost at one table, pair by pair: a guide for choosing moves, which the evaluator then judges. */
export interface Bonds {
  /** By unit, its cost with each other unit; null until `fill` has worked it out. */
  rows: (Int16Array | null)[];
  fill(unit: number): Int16Array;
  /** By unit, its cost with those at its table, once `refresh` has been called for that table. */
  present: number[];
  refresh(table: number): void;
  /** How far a unit and its table are from the best that could be hoped for. */
  regretOf(unit: number): number;
}

export function createBonds(
  { entries, setUnits, setCounts, setSizes, links, linksOf, baseRank }: Costs,
  { tableOf, sizes, movable, held, tableCost, versions }: Evaluator,
  targets: Targets,
  effort: Effort,
): Bonds {
  const rows: Bonds['rows'] = entries.map(() => null);
  const present = filled(entries.length, 0);
  const ideal = filled(entries.length, 0);
  const refreshed = filled(versions.length, -1);

  const wishing = range(entries.length).filter(
    (unit) => baseRank[unit] >= ONE_WISH && targets.anchors[unit] === NONE,
  );
  let kinds: Map<string, number[]> | undefined;

  /** The units whose wishes about places leave no table to share with this one. */
  function clashesOf(unit: number): number[] {
    if (!wishing.includes(unit) || wishing.length > MOST_WISHING) return [];
    kinds ??= groupBy(wishing, (one) => targets.allWishedBy(one).join());
    const own = new Set(targets.allWishedBy(unit));
    effort.spent += own.size * (2 + kinds.size);
    return [...kinds.values()]
      .filter(([other]) => !targets.allWishedBy(other).some((table) => own.has(table)))
      .flat();
  }

  function fill(unit: number): Int16Array {
    const row = (rows[unit] = new Int16Array(entries.length));
    const own = entries[unit];
    for (let entry = 0; entry < own.length; entry += 3) {
      const cost = own[entry + 2];
      const units = setUnits[own[entry]];
      const counts = setCounts[own[entry]];
      if (cost < 0) ideal[unit] += cost * (Math.min(COMPANIONS, setSizes[own[entry]]) - own[entry + 1]);
      for (let index = 0; cost !== 0 && index < units.length; index++) {
        const total = row[units[index]] + cost * counts[index];
        row[units[index]] = total >= APART ? APART - 1 : total < LOWEST ? LOWEST : total;
      }
      effort.spent += 5 + units.length;
    }
    for (const id of linksOf[unit])
      if (links[id].repels) for (const other of links[id].units) row[other] = APART;
    for (const other of clashesOf(unit)) row[other] = APART;
    row[unit] = 0;
    return row;
  }

  function refresh(table: number): void {
    if (refreshed[table] === versions[table]) return;
    refreshed[table] = versions[table];
    const units = movable[table];
    const fixed = held[table];
    for (let index = 0; index < units.length; index++) {
      const row = rows[units[index]] ?? fill(units[index]);
      let cost = 0;
      for (let other = 0; other < units.length; other++) cost += row[units[other]];
      for (let other = 0; other < fixed.length; other++) cost += row[fixed[other]];
      present[units[index]] = cost;
    }
    effort.spent += units.length * (3 + ((units.length + fixed.length) >> 1));
  }

  function regretOf(unit: number): number {
    const table = tableOf[unit];
    if (table === versions.length - 1) return 0;
    if (refreshed[table] !== versions[table]) refresh(table);
    effort.spent += 4;
    return (((present[unit] - ideal[unit]) / sizes[unit]) | 0) + tableCost[table];
  }

  return { rows, fill, present, refresh, regretOf };
}
