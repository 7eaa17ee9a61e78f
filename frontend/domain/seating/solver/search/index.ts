import { type Floor, raiseFloor } from '../bounds';
import type { Venue } from '../parties';
import type { Plan } from '../plan';
import type { Random } from '../random';
import { compareTallies } from '../score';
import type { Sliced } from '../types';
import type { Reuse } from './cutting';
import { Rebuilder } from './rebuild';
import { repack } from './repack';

/** Steps for each group and table that ejection chains may go without progress. */
const PATIENCE = 100;
const REUSES: Reuse[] = ['leftOut', 'nothing', 'parts'];

/**
 * Improves the plan for up to `steps` of effort, by turns of repacking and rebuilding, and never leaves it
 * worse. Returns whether it reached the floor, which proves that no better plan exists.
 */
export function* improve(
  venue: Venue,
  plan: Plan,
  counted: Floor,
  random: Random,
  steps: number,
): Sliced<boolean> {
  const { effort, model } = venue;
  if (compareTallies(plan, counted.tally) <= 0) return true;
  if (model.movable.length === 0 || model.openTables.length === 0) return true;
  const limit = effort.spent + steps;
  const floor = yield* raiseFloor(venue, counted, effort.spent + steps / 4);

  let best = plan.tally();
  let bestTables = plan.tableOf.slice();
  const isProven = (): boolean => compareTallies(best, floor.tally) <= 0;
  const keepIfBest = (): void => {
    if (compareTallies(plan, best) >= 0) return;
    best = plan.tally();
    bestTables = plan.tableOf.slice();
  };

  // With single guests only, a fresh start has no new cut to offer, and the chains do best left to run.
  const groups = model.movableMembers.filter((members) => members.length > 0).length;
  const isColouring = groups === model.movable.length && best.unseated > floor.tally.unseated;
  const patience = isColouring
    ? steps / 3
    : Math.min(steps / 16, PATIENCE * groups * model.openTables.length);
  const rebuilder = new Rebuilder(plan, floor, random);
  for (let turn = 1; !isProven() && effort.spent < limit; turn++) {
    const start = effort.spent;
    const reuse = REUSES[turn % REUSES.length];
    // With the same parts, a repack can only save moves.
    if (reuse === 'parts' && best.moves === 0) continue;
    // Mostly short runs, with a twice as long one half as often, as no one length suits every event.
    const options = {
      reuse,
      isRetry: turn > 3 && random.oneIn(2),
      patience: patience * (turn & -turn),
      limit,
    };
    yield* repack(venue, plan, floor, random, options);
    keepIfBest();
    if (plan.evicted > best.evicted || random.oneIn(2)) yield* plan.adopt(bestTables);
    const turnEnd = Math.min(limit, effort.spent + Math.min(steps / 16, (effort.spent - start) / 2));
    while (!isProven() && effort.spent < turnEnd) {
      rebuilder.tryOnce(best);
      keepIfBest();
      if (effort.sliceIsOver) yield effort.pause();
    }
    if (compareTallies(plan, best) > 0) yield* plan.adopt(bestTables);
  }
  return isProven();
}
