import type { Work } from '../../../work';
import type { Budget, Search } from '../budget';
import type { Effort } from '../effort';
import type { Random } from '../random';
import { boundByCount, boundBySize } from './bounds';
import { construct } from './construction';
import { buildModel, type Model, NONE } from './model';
import { surveyVenue } from './parties';
import { Plan } from './plan';
import { comparePackings, type PackingScore } from './score';
import { improve } from './search';

export interface Packing {
  tableOf: number[];
  /** What no plan can beat, in the figures for which that is known. */
  bound: Partial<PackingScore>;
  /** It has moves, and old splits that leave room for fewer. */
  mayBeMended: boolean;
}

/** Fits everyone in: the most seats, the least harm and the fewest moves, whoever their companions are. */
export function* pack({ situation, budget, random, effort }: Search): Work<Packing> {
  const model = yield* buildModel(situation, effort);
  const start =
    situation.near && (yield* search(asShown(model, situation.near.tableOf), budget, random, effort)).tableOf;
  const { tableOf, bound } = yield* search(model, budget, random, effort, start);
  const mayBeMended = model.hasOldSplits && tableOf.some((table, guest) => table !== model.home[guest]);
  return {
    tableOf,
    mayBeMended,
    bound: model.hasOldSplits ? { ...bound, harm: undefined, moves: undefined } : bound,
  };
}

/** The model as if the plan on screen had been applied, so that fewest moves means staying close to it. */
function asShown(model: Model, shown: readonly number[]): Model {
  const { heldAt, isOpen, nowhere } = model;
  const homeOf = (table: number, guest: number): number =>
    heldAt[guest] !== NONE ? heldAt[guest] : isOpen[table] ? table : nowhere;
  return { ...model, home: shown.map(homeOf) };
}

function* search(
  model: Model,
  budget: Budget,
  random: Random,
  effort: Effort,
  start?: readonly number[],
): Work<{ tableOf: number[]; bound: PackingScore }> {
  const plan = yield* Plan.ofHeldGuests(model, effort);
  const venue = surveyVenue(plan);
  let bound = yield* boundByCount(venue, plan);
  yield* construct(plan, random, start);
  if (model.movable.length === 0 || model.openTables.length === 0)
    return { tableOf: plan.tableOf, bound: plan.score() };

  const first = { tableOf: plan.tableOf.slice(), score: plan.score() };
  // From a given start, saving a move is not worth a reshuffle: the annealing saves those that are near.
  const isAsGood = (a: PackingScore, b: PackingScore): boolean =>
    comparePackings(start ? { ...a, moves: b.moves } : a, b) <= 0;
  const spent = effort.spent;
  if (!isAsGood(plan, bound.score)) bound = yield* boundBySize(venue, bound, spent + budget.bound);
  const used = effort.spent - spent;
  if (!isAsGood(plan, bound.score)) {
    const steps = Math.max(budget.packing - used, budget.packing / 2);
    yield* improve(venue, plan, bound, random, steps, Math.max(steps, budget.packingForSeats - used));
  }
  return { tableOf: isAsGood(first.score, plan.score()) ? first.tableOf : plan.tableOf, bound: bound.score };
}
