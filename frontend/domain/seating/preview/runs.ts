import type { Language } from '@/constants/languages';

import type { Draft } from './draft';
import { stretch, type Work } from './progress';
import { propose, proposeAnother, proposeNear } from './propose';
import { type Review, reviewOf } from './review';

const SOLVING = 0.96;

export function* firstReview(draft: Draft, language: Language): Work<Review> {
  const proposal = yield* stretch(propose(draft), 0, SOLVING);
  return yield* stretch(reviewOf(draft, proposal, language), SOLVING, 1);
}

/** The review of `draft`, an amended form of the shown one's. */
export function* revisedReview(shown: Review, draft: Draft, language: Language): Work<Review> {
  const proposal = yield* stretch(proposeNear(draft, shown.proposal), 0, SOLVING);
  return yield* stretch(reviewOf(draft, proposal, language), SOLVING, 1);
}

/** Where no other plan as good is found, the shown one stays, and the next try draws new seeds. */
export function* anotherReview(shown: Review, language: Language): Work<Review> {
  const draft = { ...shown.draft, seed: shown.draft.seed + 1 };
  const proposal = yield* stretch(proposeAnother(draft, shown.proposal), 0, SOLVING);
  return proposal ? yield* stretch(reviewOf(draft, proposal, language), SOLVING, 1) : { ...shown, draft };
}
