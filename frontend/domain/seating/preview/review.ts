import type { Language } from '@/constants/languages';

import { isSameData } from '../../event/history';
import { Refusal } from '../../event/refusal';
import type { EventDocument } from '../../event/schema';
import { applySeats, type Proposal } from '../solver';
import { changedTableIds, type Comparison, isChange, type PartyRow, partyRows } from './diff';
import { briefOf, type Draft } from './draft';
import { type Explanation, explainPlan } from './explain';
import { type Section, sectionsOf } from './listing';
import { type Motive, motivesOf } from './motives';
import type { Work } from './progress';
import { type Summary, summarise } from './summary';

/** Everything that the preview shows about one proposal. `after` is the event as Apply would leave it. */
export interface Review extends Comparison {
  draft: Draft;
  proposal: Proposal;
  summary: Summary;
  sections: Section[];
  motives: ReadonlyMap<PartyRow, Motive>;
  changedTableIds: ReadonlySet<string>;
  /** How many guests get a seat, lose one, or change table or chair. */
  changedGuests: number;
  /** False when Apply would leave the event as it is. */
  changesEvent: boolean;
  explanations: Explanation[];
}

/** What Apply writes, and with the rest of `READ` what a proposal was worked out from. */
const WRITTEN = ['guests', 'groups', 'tables'] as const;
const READ = [...WRITTEN, 'separations', 'roomElements', 'room'] as const;

/** A regrouping answers for its own group and for what it makes worse, not for the whole plan. */
function explanationsFor({ options }: Draft, { before, after, constraints }: Comparison): Explanation[] {
  const all = explainPlan(after, constraints);
  if (options.regroupId === null) return all;
  const earlier = new Set(explainPlan(before, {}).map(({ key }) => key));
  return all.filter(({ key, flaw }) => {
    if (flaw.kind === 'unseated') return false;
    return (flaw.kind === 'split' && flaw.group.id === options.regroupId) || !earlier.has(key);
  });
}

/** Pauses between its parts, each of which is a pass over the guests. */
export function* reviewOf(draft: Draft, proposal: Proposal, language: Language): Work<Review> {
  const { doc, mode, constraints } = briefOf(draft);
  const before = draft.base;
  const after = applySeats(doc, proposal.seats);
  const comparison = { before, after, constraints };
  yield 0;
  const summary = summarise(before, after, constraints);
  yield 0.2;
  const rows = partyRows(comparison);
  yield 0.4;
  // Starting over moves people for no reason of their own.
  const motives = mode === 'startOver' ? new Map() : motivesOf(comparison, rows);
  yield 0.6;
  const explanations = explanationsFor(draft, comparison);
  yield 0.8;
  return {
    ...comparison,
    draft,
    proposal,
    summary,
    sections: sectionsOf(rows, language),
    motives,
    changedTableIds: changedTableIds(comparison, rows),
    changedGuests: rows.filter(isChange).reduce((sum, row) => sum + row.guests.length, 0),
    changesEvent: WRITTEN.some((key) => !isSameData(before[key], after[key])),
    explanations,
  };
}

/** Whether the event has changed, in anything that bears on the seating, since the review was made. */
export const isStale = ({ before }: Review, doc: EventDocument): boolean =>
  READ.some((key) => !isSameData(before[key], doc[key]));

/** The one edit that saves a proposal together with its remedies. */
export function applyReview(doc: EventDocument, review: Review): EventDocument {
  if (isStale(review, doc)) throw new Refusal('autoSeat.stale.title');
  const { guests, groups, tables } = review.after;
  return { ...doc, guests, groups, tables };
}
