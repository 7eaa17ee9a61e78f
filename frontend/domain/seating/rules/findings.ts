import type { Translate } from '@/locales';

import { cachedBy } from '../../event/lookup';
import type { EventDocument } from '../../event/schema';
import { factsOf, seatingOf } from './facts';
import { TOLD_RULES } from './list';
import { separatedPairs } from './list/separation';
import { guestsOfWish } from './list/wish';
import type { Found, RemedyKind, ToldRule } from './rule';

/** Something that falls short in a seating: an issue, or advice. */
export type Finding = ReturnType<(typeof TOLD_RULES)[number]['find']>[number] & {
  isAdvice: boolean;
  /** What could mend it. */
  remedies: readonly RemedyKind[];
};

export type FindingOf<Kind extends Finding['kind']> = Extract<Finding, { kind: Kind }>;

const RULES: readonly ToldRule<Found>[] = TOLD_RULES;

export const ruleOf = ({ kind }: Finding): ToldRule<Found> =>
  RULES.find((rule) => rule.kind === kind) as ToldRule<Found>;

const find = (doc: EventDocument, isAdvice: boolean): readonly Finding[] =>
  RULES.filter((rule) => rule.isAdvice === isAdvice).flatMap(({ find: findIn, remedies }) =>
    findIn(factsOf(doc)).map((found) => Object.assign(found, { isAdvice, remedies }) as Finding),
  );

/** Everything that is wrong with the seating, the gravest kind first. */
export const findIssues = cachedBy((doc: EventDocument) => find(doc, false));

/** What a host might want to change, though nothing that they asked for is broken. */
export const findAdvice = cachedBy((doc: EventDocument) => find(doc, true));

export const describeFinding = (finding: Finding, doc: EventDocument, t: Translate): string =>
  ruleOf(finding).describe(finding, doc, t);

/** The ids of the tables that carry a mark. */
export const tablesWithIssues = cachedBy(
  (doc: EventDocument): ReadonlySet<string> =>
    new Set(findIssues(doc).flatMap(({ tables }) => tables.map((table) => table.id))),
);

function newOrWorse(before: readonly Finding[], after: readonly Finding[]): Finding[] {
  const earlier = new Map(before.map(({ key, extent }) => [key, extent]));
  return after.filter(({ key, extent }) => extent > (earlier.get(key) ?? 0));
}

/** The issues that an edit brought about or made worse, other than guests whom it left with no seat. */
export const issuesCaused = (before: EventDocument, after: EventDocument): Finding[] =>
  newOrWorse(findIssues(before), findIssues(after)).filter(({ kind }) => kind !== 'unseated');

/** Those whom an edit left knowing nobody, or with no adult. */
export const newlyAlone = (before: EventDocument, after: EventDocument): Finding[] =>
  newOrWorse(findAdvice(before), findAdvice(after)).filter(({ kind }) => kind !== 'thin');

/** `waiting`: nothing is broken, but somebody whom it names has no seat, or is not coming. */
export type WishStatus = 'met' | 'unmet' | 'waiting';

/** How each wish and each separation stands, by its id. */
export const wishStatus = cachedBy((doc: EventDocument): ReadonlyMap<string, WishStatus> => {
  const facts = factsOf(doc);
  const { tableOf } = seatingOf(facts);
  const statusOf = (guests: readonly number[]): WishStatus =>
    guests.length > 0 && guests.every((guest) => tableOf[guest] !== facts.nowhere) ? 'met' : 'waiting';
  const statuses = new Map<string, WishStatus>();
  for (const { id } of doc.separations) statuses.set(id, 'waiting');
  for (const { separation, guests } of separatedPairs(facts)) statuses.set(separation.id, statusOf(guests));
  for (const wish of doc.wishes) statuses.set(wish.id, statusOf(guestsOfWish(facts, wish)));
  for (const issue of findIssues(doc)) {
    if (issue.kind === 'wish') statuses.set(issue.wish.id, 'unmet');
    if (issue.kind === 'separation') statuses.set(issue.separation.id, 'unmet');
  }
  return statuses;
});
