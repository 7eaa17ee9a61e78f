import type { EventDocument } from '../../event/schema';
import { countFloor } from './bounds';
import { orderChairs } from './chairs';
import { construct } from './construction';
import { Effort } from './effort';
import { buildModel } from './model';
import { surveyVenue } from './parties';
import { Plan } from './plan';
import { Random } from './random';
import { scoreOf } from './score';
import { improve } from './search';
import type { Proposal, SeatingRequest, Sliced } from './types';

function searchSteps(doc: EventDocument): number {
  const guests = doc.guests.length;
  if (guests > 400 || doc.separations.length > 2 * guests) return 40_000_000;
  return Math.min(6_000_000, 200_000 + 80_000 * guests);
}

export function* solveInSlices(doc: EventDocument, request: SeatingRequest): Sliced<Proposal> {
  const steps = searchSteps(doc);
  const effort = new Effort(1.1 * steps);
  const random = new Random(request.seed);
  const model = yield* buildModel(doc, request, effort);
  const plan = yield* Plan.ofHeldGuests(model, effort);
  const venue = surveyVenue(plan);
  const floor = yield* countFloor(venue, plan);
  yield* construct(plan, random);
  const proven = yield* improve(venue, plan, floor, random, steps);
  const seats = yield* orderChairs(model, plan.tableOf, request, effort);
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
