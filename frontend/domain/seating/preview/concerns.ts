import type { Translate } from '@/locales';

import { cachedBy } from '../../event/lookup';
import type { Guest } from '../../event/schema';
import type { Work } from '../../work';
import { type Cause, causeOf, remediesFor, type Remedy, seatShortage } from '../remedies';
import { waitingGuests } from '../remedies/causes';
import { findAdvice, type Finding, findIssues, issuesCaused } from '../rules';
import { isSettledIn, type Preview } from './preview';

/** With more than this many left out, the shortage is what matters. */
const MOST_ASKED_ALONE = 10;

/** One card of the preview: a finding, or all who lack a seat together. */
export interface Concern {
  key: string;
  findings: readonly Finding[];
  guests: readonly Guest[];
  isAdvice: boolean;
  /** For many guests with no seat, who have no finding in common. */
  isShortage: boolean;
}

const concernAbout = (finding: Finding): Concern => ({
  key: finding.key,
  findings: [finding],
  guests: finding.guests,
  isAdvice: finding.isAdvice,
  isShortage: false,
});

/** A regrouping answers for its own group and for what it makes worse, not for the whole plan. */
function regroupingConcerns({ before, after }: Preview, groupId: string): Concern[] {
  const caused = new Set(issuesCaused(before, after));
  return findIssues(after)
    .filter((issue) => caused.has(issue) || (issue.kind === 'split' && issue.group.id === groupId))
    .map(concernAbout);
}

/** Whatever falls short, the gravest first. A guest who is left out by choice is no issue. */
export const concernsOf = cachedBy((preview: Preview): readonly Concern[] => {
  const { after, request } = preview;
  const { constraints, options } = request;
  if (options.regroupId !== null) return regroupingConcerns(preview, options.regroupId);

  const issues = findIssues(after).filter(
    (issue) => issue.kind !== 'unseated' || !constraints.choices?.has(issue.guest.id),
  );
  const unseated = issues.filter((issue) => issue.kind === 'unseated');
  const guests = waitingGuests(after, constraints);
  if (unseated.length === 0 || guests.length < 2 || !seatShortage(after, constraints))
    return [...issues, ...findAdvice(after)].map(concernAbout);

  const halfSeated = issues.filter((issue) => issue.kind === 'split' && issue.waiting.length > 0);
  const findings = [...unseated, ...halfSeated];
  const isKeptFromAFreeSeat = (issue: Finding): boolean =>
    causeOf(after, issue, constraints)?.kind === 'separated';
  const alone = unseated.length <= MOST_ASKED_ALONE ? unseated.filter(isKeptFromAFreeSeat) : [];
  const others = issues.filter((issue) => issue.kind !== 'unseated');
  return [
    { key: 'shortage', findings, guests, isAdvice: false, isShortage: true },
    ...[...alone, ...others, ...findAdvice(after)].map(concernAbout),
  ];
});

export const causeOfConcern = ({ after, request }: Preview, concern: Concern): Cause | null =>
  concern.isShortage
    ? seatShortage(after, request.constraints)
    : causeOf(after, concern.findings[0], request.constraints);

export const remediesForConcern = (preview: Preview, { findings }: Concern, t: Translate): Work<Remedy[]> =>
  remediesFor({
    plan: preview.after,
    findings,
    constraints: preview.request.constraints,
    isSettled: isSettledIn(preview),
    t,
  });
