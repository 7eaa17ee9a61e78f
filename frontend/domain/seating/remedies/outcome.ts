import { byId, needsSeat } from '../../event/lookup';
import type { EventDocument, Guest } from '../../event/schema';
import type { Work } from '../../work';
import { type Constraints, holdingInPlace } from '../constraints';
import { compareAbove, findAdvice, type Finding, findIssues, issuesCaused, scoreEvent } from '../rules';
import { mendInSlices } from '../solver';
import type { Situation } from './types';

export const isAboutSeats = ({ findings }: Situation): boolean =>
  findings.some((finding) => finding.kind === 'unseated');

/** The situation's findings as they stand in a later plan; none once they are mended. */
export function findingsLeft({ findings }: Situation, doc: EventDocument): Finding[] {
  const keys = new Set(findings.map((finding) => finding.key));
  return (findings[0].isAdvice ? findAdvice(doc) : findIssues(doc)).filter(({ key }) => keys.has(key));
}

/** Those who had a table in `before` and have another, or none, in `after`; as they were. */
export const movedGuests = (before: EventDocument, after: EventDocument): Guest[] =>
  before.guests.filter(({ id, tableId }) => tableId && byId(after.guests).get(id)?.tableId !== tableId);

export const countUnseated = (doc: EventDocument): number => doc.guests.filter(needsSeat).length;

/** A remedy may bring a lesser issue, which its label then names, only where the plan as a whole is better. */
export function* isMended(situation: Situation, after: EventDocument): Work<boolean> {
  const { plan } = situation;
  yield 0;
  if (movedGuests(plan, after).some(({ id }) => !byId(after.guests).get(id)?.tableId)) return false;
  if (isAboutSeats(situation)) return countUnseated(after) < countUnseated(plan);
  yield 0;
  if (findingsLeft(situation, after).length > 0) return false;
  yield 0;
  if (issuesCaused(plan, after).length === 0) return true;
  yield 0;
  const score = scoreEvent(plan, after);
  yield 0;
  return compareAbove('moves', score, scoreEvent(plan)) < 0;
}

/** An edited plan with the fewest moves that mend the situation in it; null when there are none. */
export function* mended(
  situation: Situation,
  edited: EventDocument,
  constraints: Constraints = situation.constraints,
): Work<EventDocument | null> {
  if (yield* isMended(situation, edited)) return edited;
  const left = findingsLeft(situation, edited);
  if (left.length === 0) return null;
  const { tableIds, staying } = constraints;
  const { choices } = holdingInPlace(
    constraints,
    edited.guests.filter(({ id }) => staying?.has(id)),
  );
  const mend = yield* mendInSlices(edited, left, { tableIds: tableIds && [...tableIds], choices });
  return mend && (yield* isMended(situation, mend.doc)) ? mend.doc : null;
}
