import { findIssues } from '../../checks/issues';
import { byId, withoutSeat } from '../../event/lookup';
import type { EventDocument, Guest } from '../../event/schema';
import {
  applySeats,
  arrangeChairs,
  compareScores,
  headTablesAmong,
  type Proposal,
  scoreSeats,
  type SeatingRequest,
  solveInSlices,
} from '../solver';
import { anchoredAt, settledPart } from './anchor';
import { holdsOn } from './constraints';
import { adoptImprovements } from './crossover';
import { type Brief, briefOf, type Draft } from './draft';
import { stretch, type Work } from './progress';
import { regroup } from './regroup';

const SEEDS_TO_TRY = 2;
/** The runs after a choice share the effort of one run, less what each spends outside its search. */
const EFFORT = { fresh: 0.2, mended: 0.35, local: 0.1 };

function requestFor(draft: Draft): SeatingRequest {
  const { mode, constraints } = briefOf(draft);
  const { tableIds, choices } = constraints;
  return { mode, seed: draft.seed, tableIds: tableIds && [...tableIds], choices };
}

/** The best plan for a draft, with no regard to any plan shown before. */
export function propose(draft: Draft, request = requestFor(draft)): Work<Proposal> {
  const brief = briefOf(draft);
  const group = byId(brief.doc.groups).get(draft.options.regroupId ?? '');
  return group ? regroup(brief, group, request) : solveInSlices(brief.doc, request);
}

/** What moves are counted against. Start over ignores the unlocked seats, but for those at head tables. */
function baseline({ doc, mode, constraints }: Brief): EventDocument {
  if (mode !== 'startOver') return doc;
  const held = byId(holdsOn(doc, doc.guests, { tableIds: constraints.tableIds }).map((hold) => hold.guest));
  const heads = headTablesAmong(doc.tables);
  const counts = ({ id, tableId }: Guest): boolean => held.has(id) || heads.has(tableId ?? '');
  return { ...doc, guests: doc.guests.map((guest) => (counts(guest) ? guest : withoutSeat(guest))) };
}

const countFaults = (doc: EventDocument, { seats }: Proposal): number =>
  findIssues(applySeats(doc, seats)).reduce(
    (sum, issue) =>
      sum + (issue.kind === 'overfull' ? issue.extras.length : Number(issue.kind === 'separation')),
    0,
  );

/**
 * A plan for an amended draft that differs little from the shown one: the shown plan is mended with the
 * fewest changes, then takes from a new run those parts that score enough better.
 */
export function* proposeNear(draft: Draft, shown: Proposal): Work<Proposal> {
  if (draft.options.regroupId !== null) return yield* propose(draft);
  const brief = briefOf(draft);
  const request = requestFor(draft);
  const base = baseline(brief);
  const fresh = yield* stretch(propose(draft, { ...request, effort: EFFORT.fresh }), 0, 0.4);
  const anchor = anchoredAt(brief, shown.seats);
  const mended = yield* stretch(
    solveInSlices(anchor, { ...request, mode: 'fewestChanges', effort: EFFORT.mended }),
    0.4,
    0.8,
  );
  let kept = mended.seats;
  // Mending counts a proposed move as dear as a real one, so its surroundings are solved again at true cost.
  if (scoreSeats(base, mended.seats).moves > fresh.score.moves) {
    const choices = settledPart(brief, shown.seats, mended.seats);
    const local = yield* stretch(
      solveInSlices(brief.doc, { ...request, choices, effort: EFFORT.local }),
      0.8,
      0.95,
    );
    kept = yield* stretch(adoptImprovements(base, kept, local.seats), 0.95, 0.97);
  }
  kept = yield* stretch(adoptImprovements(base, kept, fresh.seats), 0.97, 1);
  const tableOf = new Map([...kept].map(([guestId, seat]) => [guestId, seat.tableId]));
  const seats = arrangeChairs(brief.doc, request, tableOf);
  yield 1;
  const score = scoreSeats(base, seats);
  const near = { seats, score, proven: fresh.proven && compareScores(score, fresh.score) <= 0 };
  yield 1;
  // Mending an overfull table or a broken separation costs moves, so the score alone would undo it.
  return countFaults(brief.doc, near) > countFaults(brief.doc, fresh) ? fresh : near;
}

function isSameSeating(a: Proposal, b: Proposal): boolean {
  if (a.seats.size !== b.seats.size) return false;
  return [...a.seats].every(([guestId, seat]) => b.seats.get(guestId)?.tableId === seat.tableId);
}

/** A plan that scores as well as the shown one and seats someone at another table, or null when none is found. */
export function* proposeAnother(draft: Draft, shown: Proposal): Work<Proposal | null> {
  const { doc } = briefOf(draft);
  for (let attempt = 0; attempt < SEEDS_TO_TRY; attempt++) {
    const request = { ...requestFor(draft), seed: draft.seed * SEEDS_TO_TRY + attempt, unlike: shown.seats };
    const other = yield* stretch(
      propose(draft, request),
      attempt / SEEDS_TO_TRY,
      (attempt + 1) / SEEDS_TO_TRY,
    );
    if (isSameSeating(other, shown) || compareScores(other.score, shown.score) > 0) continue;
    if (countFaults(doc, other) <= countFaults(doc, shown))
      return { ...other, proven: other.proven || shown.proven };
  }
  return null;
}
