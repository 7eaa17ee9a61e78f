import { LIMITS } from '@/constants/limits';

import { distance, type RoomPoint } from '../../../floorPlan/geometry';
import { chairPositions, chairsWrap } from '../../../floorPlan/tableLayout';
import type { Effort } from '../effort';
import { filled } from '../lists';
import type { Model } from '../model';
import { EARSHOT, Nearness } from '../nearness';
import type { Sliced } from '../types';
import { countBreaks, type Ring } from './runs';

/** At one table, every centimetre between rivals counts, and for more than those at other tables. */
const SHARED_TABLE_WEIGHT = 20;
const PASSES = 2;

/**
 * Reorders the rings so that separated people are not back to back, and are as far apart as they can be
 * where the planner has them share a table. No run is broken, and nobody leaves their own chair.
 */
export function* keepRivalsApart(
  model: Model,
  tableOf: readonly number[],
  rings: ReadonlyMap<number, Ring>,
  chairOf: number[],
  effort: Effort,
  steps: number,
): Sliced {
  const floor = new Floor(model, tableOf, chairOf);
  const limit = effort.spent + steps;
  for (let pass = 0; pass < PASSES; pass++) {
    for (const [table, ring] of rings) {
      if (ring.length > 2 * LIMITS.seatsAtTable) continue;
      // Past the limit, only a table that rivals share is still worth the work.
      const unease = floor.measureUnease(table, ring, effort.spent < limit, effort);
      if (unease) yield* reorder(ring, chairsWrap(model.tables[table]), unease, effort);
      ring.forEach((diner, chair) => diner && (chairOf[diner.guest] = chair));
      if (effort.sliceIsOver) yield effort.pause();
    }
  }
}

class Floor {
  private readonly chairs: (RoomPoint[] | undefined)[] = [];
  private readonly counts: number[];
  private readonly nearness: Nearness;

  constructor(
    private readonly model: Model,
    private readonly tableOf: readonly number[],
    private readonly chairOf: readonly number[],
  ) {
    this.counts = [...model.tables.map((table) => table.seats), 0];
    tableOf.forEach(
      (table, guest) => (this.counts[table] = Math.max(this.counts[table], chairOf[guest] + 1)),
    );
    this.nearness = new Nearness(model.tables);
  }

  private chairsAt(table: number): RoomPoint[] {
    return (this.chairs[table] ??= chairPositions(this.model.tables[table], this.counts[table]));
  }

  /** A function that rates any order of the ring, lower being better; null when no rival is near. */
  measureUnease(
    table: number,
    ring: Ring,
    withNeighbours: boolean,
    effort: Effort,
  ): ((order: Ring) => number) | null {
    const { rivals, nowhere } = this.model;
    const costs = new Map<number, number[]>();
    const pairs: [number, number][] = [];
    for (const diner of ring) {
      if (!diner) continue;
      effort.spent += 3 + 6 * rivals[diner.guest].length;
      for (const rival of rivals[diner.guest]) {
        const other = this.tableOf[rival];
        if (other === table && rival > diner.guest) pairs.push([diner.guest, rival]);
        if (other === table || other === nowhere || !withNeighbours) continue;
        if (!this.nearness.areNeighbours(table, other)) continue;
        const seat = this.chairsAt(other)[this.chairOf[rival]];
        const chairs = this.chairsAt(table);
        const cost = costs.get(diner.guest) ?? filled(ring.length, 0);
        costs.set(diner.guest, cost);
        for (let chair = 0; chair < ring.length; chair++) {
          const across = chairs[chair].x - seat.x;
          const down = chairs[chair].y - seat.y;
          const squared = across * across + down * down;
          if (squared < EARSHOT * EARSHOT)
            cost[chair] += Math.round((EARSHOT - Math.sqrt(squared)) ** 2 / EARSHOT);
        }
        effort.spent += 6 * ring.length;
      }
    }
    if (costs.size === 0 && pairs.length === 0) return null;
    return (order) => {
      let total = 0;
      for (let chair = 0; chair < order.length; chair++) {
        const diner = order[chair];
        if (diner) total += costs.get(diner.guest)?.[chair] ?? 0;
      }
      for (const pair of pairs) {
        const [a, b] = pair.map((guest) => {
          const chair = order.findIndex((diner) => diner?.guest === guest);
          return this.chairsAt(table)[chair < 0 ? this.chairOf[guest] : chair];
        });
        total += SHARED_TABLE_WEIGHT * Math.round(100_000 - distance(a, b));
      }
      effort.spent += (2 + 4 * pairs.length) * order.length;
      return total;
    };
  }
}

/** Hill climbing by turning the whole ring, swapping two chairs and reversing a stretch of them. */
function* reorder(ring: Ring, wraps: boolean, uneaseOf: (order: Ring) => number, effort: Effort): Sliced {
  const size = ring.length;
  const stays = ring.map((diner, chair) => diner?.ownChair === chair);
  const breaks = countBreaks(ring, wraps);
  let unease = uneaseOf(ring);
  const consider = (order: Ring): void => {
    effort.spent += 10 + size;
    for (let chair = 0; chair < size; chair++) if (stays[chair] && order[chair] !== ring[chair]) return;
    const rating = uneaseOf(order);
    if (rating >= unease || countBreaks(order, wraps) > breaks) return;
    unease = rating;
    ring.splice(0, size, ...order);
  };

  const start = [...ring];
  for (let turn = 1; turn < size && unease > 0; turn++)
    consider([...start.slice(turn), ...start.slice(0, turn)]);
  for (let first = 0; first < size; first++) {
    if (stays[first]) continue;
    for (let last = first + 1; last < size && unease > 0; last++) {
      if (stays[last]) continue;
      const swapped = ring.slice();
      swapped[first] = ring[last];
      swapped[last] = ring[first];
      consider(swapped);
      if (last - first < 3) continue;
      const reversed = ring.slice();
      for (let chair = first; chair <= last; chair++) reversed[chair] = ring[first + last - chair];
      consider(reversed);
      if (effort.sliceIsOver) yield effort.pause();
    }
  }
}
