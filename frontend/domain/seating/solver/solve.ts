import type { EventDocument } from '../../event/schema';
import { finish } from '../../work';
import { NONE, seatsFrom } from '../rules/facts';
import { scoring } from '../rules/score';
import { budgetFor } from './budget';
import { seatOnChairs } from './chairs';
import { Effort } from './effort';
import { pack } from './packing';
import { lastProven } from './proof';
import { Random } from './random';
import { readSituation, type Situation } from './situation';
import { chooseCompany, orderLongTables, polishTables } from './tables';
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
  const planned = budget.company;
  const stage = { situation, budget, random, effort };
  const onChairs = budget.chairs / 2 + budget.longChairs;
  const total = budget.packing / 2 + budget.company + budget.polish + budget.lines + onChairs || 1;
  let done = 0;
  const begin = (steps: number, weight = steps): void => effort.beginStage((done += weight) / total, steps);

  begin(budget.packingForSeats, budget.packing / 2);
  const packing = yield* pack(stage);
  let { tableOf } = packing;
  let order: number[] = [];
  if (situation.openTables.length > 0 && situation.heldAt.includes(NONE) && budget.company > 0) {
    // Where packing could not show that its moves are the fewest, mending takes up some of the steps that it left.
    if (packing.mayBeMended) budget.company += Math.max(0, budget.packing - effort.spent) / 3;
    begin(budget.company, planned);
    tableOf = yield* chooseCompany(stage, tableOf);
    begin(budget.polish);
    tableOf = yield* polishTables(stage, tableOf);
    begin(budget.lines);
    if (budget.lines > 0) ({ tableOf, order } = yield* orderLongTables(stage, tableOf));
  }
  effort.beginStage(1, onChairs);
  const seating = yield* seatOnChairs(stage, tableOf, order);
  const score = yield* effort.counting(scoring(situation, seating), STEPS_TO_SCORE_A_GUEST);
  return {
    seats: seatsFrom(situation.facts, seating),
    score,
    proven: lastProven(score, packing.bound, situation),
  };
}

export const solve = (doc: EventDocument, request: SeatingRequest): Proposal =>
  finish(solveInSlices(doc, request));
