import type { EventDocument } from '../../event/schema';
import { orderChairs } from './chairs';
import { construct } from './construction';
import { Effort } from './effort';
import { buildModel } from './model';
import { Plan } from './plan';
import { Random } from './random';
import { scoreOf } from './score';
import type { Proposal, SeatingRequest, Sliced } from './types';

export function* solveInSlices(doc: EventDocument, request: SeatingRequest): Sliced<Proposal> {
  const effort = new Effort(1000 * (doc.guests.length + 1));
  const model = yield* buildModel(doc, request, effort);
  const plan = yield* Plan.ofHeldGuests(model, effort);
  yield* construct(plan, new Random(request.seed));
  const seats = yield* orderChairs(model, plan.tableOf, request, effort);
  return { seats, score: scoreOf(plan), proven: Object.values(plan.tally()).every((tier) => tier === 0) };
}

export function finish<Result>(work: Sliced<Result>): Result {
  for (;;) {
    const slice = work.next();
    if (slice.done) return slice.value;
  }
}

export const solve = (doc: EventDocument, request: SeatingRequest): Proposal =>
  finish(solveInSlices(doc, request));
