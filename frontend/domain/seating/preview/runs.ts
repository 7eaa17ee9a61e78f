import type { EventDocument } from '../../event/schema';
import { listWishes } from '../../wishes/listing';
import { stretch, type Work } from '../../work';
import { compareAbove, findAdvice, findIssues, scoreEvent } from '../rules';
import { seatsOf } from '../seats';
import { applySeats, mendInSlices, newCompanions, solveInSlices } from '../solver';
import { concernsOf } from './concerns';
import { changesOf } from './diff';
import { changesEvent, type Preview } from './preview';
import { type Request, requestFor, type RunOptions, solverRequest } from './request';
import { everyoneKnowsSomeone } from './verdict';

const SEEDS_TO_TRY = 2;
const SOLVING = 0.96;

/** Brings one group together with the fewest moves, and mends nothing else. */
function* regrouped({ doc, options, constraints }: Request): Work<EventDocument> {
  const split = findIssues(doc).find(
    (issue) => issue.kind === 'split' && issue.group.id === options.regroupId,
  );
  const tableIds = constraints.tableIds && [...constraints.tableIds];
  const mend = split && (yield* mendInSlices(doc, split, { tableIds }));
  return mend?.isWhole ? mend.doc : doc;
}

export function* firstPreview(before: EventDocument, options: RunOptions): Work<Preview> {
  const request = requestFor(before, options);
  const start = { before, request, choices: [] };
  if (options.regroupId !== null) return { ...start, after: yield* regrouped(request), proposal: null };
  const proposal = yield* solveInSlices(before, solverRequest(request));
  return { ...start, after: applySeats(before, proposal.seats), proposal };
}

/**
 * A plan as good as the shown one, with companions that none of those seen has; null when none is found.
 * Where there was nothing to change, other company can only come from starting over.
 */
export function* anotherPreview(
  shown: Preview,
  seen: readonly Preview[],
  tries: number,
): Work<Preview | null> {
  const { options, constraints } = shown.request;
  const request: Request = changesEvent(shown)
    ? shown.request
    : {
        ...shown.request,
        options: { ...options, mode: 'startOver', regroupId: null },
        constraints: { ...constraints, staying: undefined },
      };
  const unlike = seen.map(({ after }) => seatsOf(after));
  const firstIgnored = request.options.mode === 'startOver' ? 'moves' : 'care';
  for (let attempt = 0; attempt < SEEDS_TO_TRY; attempt++) {
    const seed = 2 + tries * SEEDS_TO_TRY + attempt;
    const proposal = yield* stretch(
      solveInSlices(request.doc, { ...solverRequest(request), seed, unlike }),
      attempt / SEEDS_TO_TRY,
      (attempt + 1) / SEEDS_TO_TRY,
    );
    if (unlike.some((seats) => newCompanions(seats, proposal.seats) === 0)) continue;
    const after = applySeats(request.doc, proposal.seats);
    const score = scoreEvent(request.doc, after);
    yield (attempt + 1) / SEEDS_TO_TRY;
    if (compareAbove(firstIgnored, score, scoreEvent(request.doc, shown.after)) > 0) continue;
    return { ...shown, request, after, proposal: shown.choices.length === 0 ? proposal : null };
  }
  return null;
}

/** `work`, and then what the screen will ask of its preview, a pass at a time so that no frame pays for it all. */
export function* readyToShow<Result extends Preview | null>(work: Work<Result>): Work<Result> {
  const preview = yield* stretch(work, 0, SOLVING);
  if (!preview) return preview;
  const passes = [
    () => findIssues(preview.after),
    () => findAdvice(preview.after),
    () => listWishes(preview.after),
    () => everyoneKnowsSomeone(preview.after),
    () => concernsOf(preview),
    () => changesOf(preview),
    () => changesEvent(preview),
  ];
  for (const pass of passes) {
    yield SOLVING;
    pass();
  }
  return preview;
}
