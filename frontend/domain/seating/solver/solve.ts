import type { EventDocument } from '../../event/schema';
import { NONE, seatsFrom } from '../rules/facts';
import { scoring } from '../rules/score';
import { budgetFor } from './budget';
import { seatOnChairs } from './chairs';
import { Effort } from './effort';
import { pack } from './packing';
import { lastProven } from './proof';
import { Random } from './random';
import { readSituation, type Situation } from './situation';
import { chooseCompany, polishTables } from './tables';
import type { Proposal, SeatingRequest, Sliced } from './types';

const STEPS_TO_SCORE_A_GUEST = 10;

/** The same event and request always give the same proposal. */
export function* solveInSlices(doc: EventDocument, request: SeatingRequest): Sliced<Proposal> {
  const effort = new Effort();
  return yield* search(yield* readSituation(doc, request, effort), request, effort);
}

/** The whole run, stage by stage. */
export function* search(situation: Situation, request: SeatingRequest, effort: Effort): Sliced<Proposal> {
  const random = new Random(request.seed);
  const budget = budgetFor(situation, request.effort);
  const { small, long } = budget.chairs;
  const total = budget.packing / 2 + budget.company + budget.polish + small + long;
  let done = 0;
  const begin = (steps: number, weight = steps): void => effort.beginStage((done += weight) / total, steps);

  begin(budget.packingForSeats, budget.packing / 2);
  const packing = yield* pack(situation, budget, random, effort);
  let { tableOf } = packing;
  if (situation.openTables.length > 0 && situation.heldAt.includes(NONE)) {
    begin(budget.company);
    tableOf = yield* chooseCompany(situation, tableOf, budget, random, effort);
    begin(budget.polish);
    tableOf = yield* polishTables(situation, tableOf, budget, random, effort);
  }
  effort.beginStage(1, small + long);
  const seating = yield* seatOnChairs(situation, tableOf, budget.chairs, random, effort);
  const score = yield* effort.counting(scoring(situation, seating), STEPS_TO_SCORE_A_GUEST);
  return {
    seats: seatsFrom(situation.facts, seating),
    score,
    proven: lastProven(score, packing.bound, situation),
  };
}

export function finish<Result>(work: Sliced<Result>): Result {
  for (;;) {
    const slice = work.next();
    if (slice.done) return slice.value;
  }
}

export const solve = (doc: EventDocument, request: SeatingRequest): Proposal =>
  finish(solveInSlices(doc, request));
