import type { Translate } from '@/locales';

import type { EventDocument } from '../../event/schema';
import type { Work } from '../../work';
import { describeFinding, type Finding, issuesCaused } from '../rules';
import { seatShortage, waitingGuests } from './causes';
import { byAddingChairs, byAddingTables, byRemovingChairs } from './furniture';
import { byLifting } from './lifts';
import { byMoving, bySeatingAnyway } from './moves';
import { countUnseated, findingsLeft, isAboutSeats, isMended, movedGuests } from './outcome';
import type { Attempt, Remedy, Situation } from './types';
import { byAskingLess } from './waivers';

export const withPrice = (action: string, prices: readonly string[], t: Translate): string =>
  prices.length > 0
    ? t('autoSeat.price.label', { action, price: prices.join(t('common.list.comma')) })
    : action;

/** The first of some issues by its title, and the rest counted. */
export function describeIssues(issues: readonly Finding[], doc: EventDocument, t: Translate): string[] {
  if (issues.length === 0) return [];
  const more = issues.length > 1 ? [t('autoSeat.price.moreIssues', { count: issues.length - 1 })] : [];
  return [describeFinding(issues[0], doc, t), ...more];
}

function pricesOf(situation: Situation, { kind, after }: Attempt): string[] {
  const { plan, findings, constraints, isSettled, t } = situation;
  const moves = movedGuests(plan, after).filter(isSettled).length;
  const seated = countUnseated(plan) - countUnseated(after);
  const wanted = findings.length > 1 ? waitingGuests(plan, constraints).length : 1;
  const fillsFreeSeatsToo = findings.length > 1 && wanted > (seatShortage(plan, constraints)?.missing ?? 0);
  return [
    ...(isAboutSeats(situation) && seated < wanted ? [t('autoSeat.price.seats', { count: seated })] : []),
    ...(fillsFreeSeatsToo && seated >= wanted ? [t('autoSeat.price.seatsAll', { count: seated })] : []),
    ...(moves > 0 ? [t('autoSeat.price.moves', { count: moves })] : []),
    ...describeIssues(kind === 'seatAnyway' ? [] : issuesCaused(plan, after), after, t),
  ];
}

function* attemptsIn(situation: Situation): Work<(Attempt | null)[]> {
  const asksFor = (kind: Finding['remedies'][number]): boolean =>
    situation.findings[0].remedies.includes(kind);
  const moving = yield* byMoving(situation);
  const needsMore = !moving || (isAboutSeats(situation) && countUnseated(moving.after) > 0);
  return [
    moving,
    moving ? null : yield* byLifting(situation),
    moving ? null : bySeatingAnyway(situation),
    yield* byAddingChairs(situation),
    needsMore && asksFor('addTables') ? yield* byAddingTables(situation) : null,
    byRemovingChairs(situation),
  ];
}

/** What the planner can do, the likeliest first. Each has been carried out, and its label read off the result. */
export function* remediesFor(situation: Situation): Work<Remedy[]> {
  const remedies: Remedy[] = [];
  function* offer(attempt: Attempt): Work<void> {
    yield 1;
    const label = withPrice(attempt.action, pricesOf(situation, attempt), situation.t);
    remedies.push({ ...attempt, label, findings: situation.findings });
  }
  for (const attempt of yield* attemptsIn(situation)) {
    if (attempt && (yield* isMended(situation, attempt.after))) yield* offer(attempt);
  }
  // Asking for less is always the planner's right, whatever else it brings to light.
  for (const waiver of byAskingLess(situation)) {
    yield 1;
    if (findingsLeft(situation, waiver.after).length === 0) yield* offer(waiver);
  }
  return remedies;
}

/** The remedies for a finding of the saved event, or for several guests with no seat at once. */
export function remediesInEvent(
  doc: EventDocument,
  findings: Finding | readonly Finding[],
  t: Translate,
): Work<Remedy[]> {
  return remediesFor({ plan: doc, findings: [findings].flat(), constraints: {}, isSettled: () => true, t });
}
