import type { EventDocument } from '../../event/schema';
import { countFloor, raiseFloor } from './bounds';
import { budgetFor } from './budget';
import { orderChairs } from './chairs';
import { construct } from './construction';
import { breakTies, differFrom } from './courtesy';
import { Effort } from './effort';
import { gatherInformalGroups } from './informal';
import { buildModel, withAllGroups } from './model';
import { surveyVenue } from './parties';
import { Plan } from './plan';
import { Random } from './random';
import { compareTallies, scoreOf } from './score';
import { improve } from './search';
import type { Proposal, SeatingRequest, Sliced } from './types';

/** The whole run, stage by stage. The same event and request always give the same proposal. */
export function* solveInSlices(doc: EventDocument, request: SeatingRequest): Sliced<Proposal> {
  const effort = new Effort();
  const random = new Random(request.seed);

  const model = yield* buildModel(doc, request, effort);
  const budget = budgetFor(model, request.effort);
  let plan = yield* Plan.ofHeldGuests(model, effort);
  const venue = surveyVenue(plan);
  effort.beginStage(0.1, 500 * doc.guests.length);
  let floor = yield* countFloor(venue, plan);
  yield* construct(plan, random);

  effort.beginStage(0.75, budget.searchForSeats);
  const hasChoice = model.movable.length > 0 && model.openTables.length > 0;
  const isProven = (): boolean => !hasChoice || compareTallies(plan, floor.tally) <= 0;
  const start = effort.spent;
  if (!isProven()) floor = yield* raiseFloor(venue, floor, start + budget.floor);
  const used = (effort.spent - start) * (request.effort ?? 1);
  if (!isProven())
    yield* improve(venue, plan, floor, random, budget.search - used, budget.searchForSeats - used);
  const proven = isProven();

  effort.beginStage(0.85, budget.informal);
  if (doc.groups.some((group) => !group.keepTogether)) {
    const everyGroup = withAllGroups(model, doc);
    const tableOf = yield* gatherInformalGroups(everyGroup, plan, random, budget.informal);
    plan = yield* Plan.ofHeldGuests(everyGroup, effort);
    yield* plan.adopt(tableOf);
  }

  effort.beginStage(0.95, budget.ties);
  yield* breakTies(plan, random, budget.ties);
  if (request.unlike) yield* differFrom(request.unlike, plan, random, budget.ties);

  effort.beginStage(1, budget.chairs);
  const seats = yield* orderChairs(model, plan.tableOf, request, effort, budget.chairs);
  return { seats, score: scoreOf(plan), proven };
}

export function finish<Result>(work: Sliced<Result>): Result {
  for (;;) {
    const slice = work.next();
    if (slice.done) return slice.value;
  }
}

export const solve = (doc: EventDocument, request: SeatingRequest): Proposal =>
  finish(solveInSlices(doc, request));

/** The first plan with no search after it: the baseline of the benchmark and the tests. */
export function solveByFiveStepsAlone(doc: EventDocument, request: SeatingRequest): Proposal {
  const effort = new Effort();
  const model = finish(buildModel(doc, request, effort));
  const plan = finish(Plan.ofHeldGuests(model, effort));
  finish(construct(plan, new Random(request.seed)));
  return {
    seats: finish(orderChairs(model, plan.tableOf, request, effort, 0)),
    score: scoreOf(plan),
    proven: false,
  };
}
