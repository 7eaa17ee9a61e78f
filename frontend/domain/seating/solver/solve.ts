import type { EventDocument } from '../../event/schema';
import { finish, type Work } from '../../work';
import { compareScores, type Score } from '../rules';
import { NONE, type Seating, seatsFrom } from '../rules/facts';
import { scoring } from '../rules/score';
import { budgetFor } from './budget';
import { seatOnChairs } from './chairs';
import { Effort } from './effort';
import { pack } from './packing';
import { lastProven } from './proof';
import { Random } from './random';
import { readSituation, type Situation } from './situation';
import { chooseCompany, orderLongTables, polishTables } from './tables';
import type { Proposal, SeatingRequest } from './types';

const STEPS_TO_SCORE_A_GUEST = 10;

/** The same event and request always give the same proposal. */
export function* solveInSlices(doc: EventDocument, request: SeatingRequest): Work<Proposal> {
  const effort = new Effort();
  return yield* search(yield* readSituation(doc, request, effort), request, effort);
}

/** The whole run, stage by stage. */
export function* search(situation: Situation, request: SeatingRequest, effort: Effort): Work<Proposal> {
  const random = new Random(request.seed);
  const budget = budgetFor(situation, request.effort);
  const planned = budget.company;
  const stage = { situation, budget, random, effort };
  const onChairs = budget.chairStarts * (budget.lines + budget.chairs / 2 + budget.longChairs);
  const total = budget.packing / 2 + budget.company + budget.polish + onChairs || 1;
  let done = 0;
  const begin = (steps: number, weight = steps): void => effort.beginStage((done += weight) / total, steps);

  begin(budget.packingForSeats, budget.packing / 2);
  const packing = yield* pack(stage);
  let { tableOf } = packing;
  const hasChoice = situation.openTables.length > 0 && situation.heldAt.includes(NONE) && budget.company > 0;
  if (hasChoice) {
    // Where packing could not show that its moves are the fewest, mending takes up some of the steps that it left.
    if (packing.mayBeMended) budget.company += Math.max(0, budget.packing - effort.spent) / 3;
    begin(budget.company, planned);
    tableOf = yield* chooseCompany(stage, tableOf);
    begin(budget.polish);
    tableOf = yield* polishTables(stage, tableOf);
  }

  function* giveChairs(): Work<{ seating: Seating; score: Score }> {
    const lined =
      hasChoice && budget.lines > 0 ? yield* orderLongTables(stage, tableOf) : { tableOf, order: [] };
    const chairs = yield* seatOnChairs(stage, lined.tableOf, lined.order);
    return {
      seating: chairs,
      score: yield* effort.counting(scoring(situation, chairs), STEPS_TO_SCORE_A_GUEST),
    };
  }
  effort.beginStage(1, onChairs);
  let best = yield* giveChairs();
  for (let start = 1; start < budget.chairStarts; start++) {
    const other = yield* giveChairs();
    if (compareScores(other.score, best.score) < 0) best = other;
  }
  const { seating, score } = best;
  return {
    seats: seatsFrom(situation.facts, seating),
    score,
    proven: lastProven(score, packing.bound, situation),
  };
}

export const solve = (doc: EventDocument, request: SeatingRequest): Proposal =>
  finish(solveInSlices(doc, request));
