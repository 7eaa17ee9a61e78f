import type { Work } from '../../../../work';
import type { LowerBound } from '../bounds';
import type { Venue } from '../parties';
import type { Plan } from '../plan';
import type { Random } from '../../random';
import { comparePackings, type PackingScore } from '../score';
import type { Reuse } from './cutting';
import { Rebuilder } from './rebuild';
import { repack } from './repack';

/** Steps for each group and table that ejection chains may go without progress. */
const PATIENCE = 100;
/** The last third of the steps for seats is spent only when at most this many are still to be found. */
const NEAR_MISS = 2;
const REUSES: Reuse[] = ['nothing', 'parts', 'leftOut'];

/** The best plan that the search has passed through. */
class Best {
  score: PackingScore;
  private tableOf: number[];

  constructor(private readonly plan: Plan) {
    this.score = plan.score();
    this.tableOf = plan.tableOf.slice();
  }

  update(): void {
    if (comparePackings(this.plan, this.score) >= 0) return;
    this.score = this.plan.score();
    this.tableOf = this.plan.tableOf.slice();
  }

  *restore(): Work {
    if (comparePackings(this.plan, this.score) > 0) yield* this.plan.adopt(this.tableOf);
  }
}

/**
 * Improves the plan by turns of repacking and rebuilding, and never leaves it worse. It stops at the bound, or
 * after `steps` of effort, or `stepsForSeats` while someone who might have a seat has none.
 */
export function* improve(
  venue: Venue,
  plan: Plan,
  bound: LowerBound,
  random: Random,
  steps: number,
  stepsForSeats: number = steps,
): Work {
  const { effort, model } = venue;
  const start = effort.spent;
  const best = new Best(plan);
  const isProven = (): boolean => comparePackings(best.score, bound.score) <= 0;
  const lacksSeats = (): boolean => best.score.unseated > bound.score.unseated;
  const isNearMiss = (): boolean => best.score.unseated <= bound.score.unseated + NEAR_MISS;
  const allowed = (): number =>
    lacksSeats() ? Math.max(steps, isNearMiss() ? stepsForSeats : (2 * stepsForSeats) / 3) : steps;
  const groups = model.movableMembers.filter((members) => members.length > 0).length;

  for (let turn = 1; !isProven() && effort.spent < start + allowed(); turn++) {
    const reuse = REUSES[(turn - 1) % REUSES.length];
    // With the same parts, a repack can only save moves.
    if (reuse === 'parts' && best.score.moves === 0) continue;
    const turnStart = effort.spent;
    const limit = start + allowed();
    const longest = allowed() / 16;
    // Single guests leave a fresh start no new cut to offer, so their chains do best left to run. Others get
    // mostly short runs, and a twice as long one half as often, as no one length suits every event.
    const patience =
      groups === model.movable.length && lacksSeats()
        ? allowed() / 3
        : Math.min(longest, PATIENCE * groups * model.openTables.length) * (turn & -turn);
    const blursCuts = turn > REUSES.length && random.oneIn(2);
    const keepsReserved = turn % 4 !== 0;
    yield* repack(venue, plan, bound, random, { reuse, blursCuts, keepsReserved, patience, limit });
    best.update();

    // A repack that fell short may still be a step from a better plan, so half of them are rebuilt on.
    if (plan.evicted > best.score.evicted || random.oneIn(2)) yield* best.restore();
    const rebuilder = new Rebuilder(plan, bound, random);
    const turnEnd = Math.min(limit, effort.spent + Math.min(longest, (effort.spent - turnStart) / 2));
    while (!isProven() && effort.spent < turnEnd) {
      rebuilder.tryOnce(best.score);
      best.update();
      if (effort.sliceIsOver) yield effort.pause();
    }
    yield* best.restore();
  }
}
