import { cachedBy } from '../../../event/lookup';
import type { Neighbours } from '../../../floorPlan/neighbours';
import { shareASet } from '../../rules/people';
import { walkOf } from '../chairs/walks';
import { range, sum } from '../lists';
import type { Annealer } from '../tables/annealer';
import type { Need } from '../tables/costs';

/** Guests with this many chairs of the walk between them, or more, are taken not to be companions. */
const REACH = 4;
/** A larger unit is taken to be of this size. */
const LARGEST = 12;
const WHOLE = 256;
/** In tenths of a point, for two units that are to be beside each other, or are not to be. */
const BESIDE = -900;
const NOT_BESIDE = 40;

/** By the sizes of two units and the chairs between them: the share of their pairs who are companions. */
const sharesOf = cachedBy((neighbours: Neighbours): number[] => {
  const walk = walkOf(neighbours);
  const byDistance = range(REACH).map((gap) => {
    const pairs = walk
      .slice(gap + 1)
      .filter((chair, place) => neighbours.companions[chair].includes(walk[place]));
    return pairs.length / (walk.length - gap - 1);
  });
  return range((LARGEST + 1) * (LARGEST + 1) * REACH).map((index) => {
    const [a, b, gap] = [
      Math.floor(index / REACH / (LARGEST + 1)),
      Math.floor(index / REACH) % (LARGEST + 1),
      index % REACH,
    ];
    const pairsAt = (between: number): number =>
      Math.max(0, Math.min(a, b, between + 1, a + b - 1 - between));
    return Math.round(
      (WHOLE * sum(byDistance.slice(gap).map((share, between) => share * pairsAt(between)))) / (a * b || 1),
    );
  });
});

export interface LineCost {
  /** What two units cost with `gap` chairs between them; nothing past the end of a line. */
  edge(a: number | undefined, b: number | undefined, gap?: number): number;
  /** The cost of a line, and the part of it that is for needs. */
  costOf(line: readonly number[]): { cost: number; owed: number };
  /** By unit, those that it is to be next to. */
  drawn: number[][];
}

/** Roughly what units cost in a line along a long table's walk, without giving anyone a chair. */
export function createLineCost(
  { costs, units, bonds, evaluator, effort }: Annealer,
  neighbours: Neighbours,
): LineCost {
  const { needs, needSets, links, linksOf } = costs;
  const { sizes } = evaluator;
  const { rows, fill } = bonds;
  const shares = sharesOf(neighbours);
  const capped = sizes.map((size) => Math.min(size, LARGEST));
  const [drawn, shunned] = [true, false].map((gathers) =>
    linksOf.map((ids) =>
      ids.flatMap((id) => (links[id].readsChairs && links[id].gathers === gathers ? links[id].units : [])),
    ),
  );
  /** By unit and need, then by another unit: 1 more than how many of its guests are known, once counted. */
  const known = needs.map((own) => own.map((): Uint8Array | null => null));

  function edge(a: number | undefined, b: number | undefined, gap = 0): number {
    if (a === undefined || b === undefined) return 0;
    const share = shares[(capped[a] * (LARGEST + 1) + capped[b]) * REACH + gap];
    let cost = ((rows[a] ?? fill(a))[b] * share) >> 8;
    if (gap === 0 && drawn[a].length > 0 && drawn[a].includes(b)) cost += BESIDE;
    if (shunned[a].length > 0 && shunned[a].includes(b)) cost += (NOT_BESIDE * share) >> 8;
    return cost;
  }

  function countKnown({ own }: Need, other: number): number {
    effort.spent += 10;
    return units.members[other].filter((guest) => shareASet(own, needSets[guest])).length;
  }

  function costOfNeeds(line: readonly number[], place: number): number {
    const unit = line[place];
    let cost = 0;
    for (let index = 0; index < needs[unit].length; index++) {
      const need = needs[unit][index];
      const row = (known[unit][index] ??= new Uint8Array(sizes.length));
      let short = need.short * WHOLE;
      for (let side = -1; side <= 1 && short > 0; side += 2) {
        for (
          let at = place + side, gap = 0;
          at >= 0 && at < line.length && gap < REACH && short > 0;
          at += side
        ) {
          const other = line[at];
          const count = (row[other] ||= 1 + countKnown(need, other)) - 1;
          short -= count * shares[(capped[unit] * (LARGEST + 1) + capped[other]) * REACH + gap];
          gap += sizes[other];
        }
      }
      if (short > 0) cost += (need.weight * short) >> 8;
    }
    return cost;
  }

  function costOf(line: readonly number[]): { cost: number; owed: number } {
    let cost = 0;
    let owed = 0;
    for (let place = 0; place < line.length; place++) {
      for (let next = place + 1, gap = 0; next < line.length && gap < REACH; gap += sizes[line[next++]])
        cost += edge(line[place], line[next], gap);
      owed += costOfNeeds(line, place);
    }
    effort.spent += 28 * line.length;
    return { cost: cost + owed, owed };
  }

  return { edge, costOf, drawn };
}
