import type { Translate } from '@/locales';

import { byId, cachedBy, guestsByGroup, guestsByTable, idsOf } from '../../event/lookup';
import { sentences, tableNames } from '../../event/naming';
import type { EventDocument, Guest } from '../../event/schema';
import { countGuests } from '../../guests/counts';
import { listWishes } from '../../wishes/listing';
import { closureOf } from '../constraints';
import { countUnseated } from '../remedies/outcome';
import { findAdvice, findIssues, knownAtTable } from '../rules';
import { isProven } from '../solver';
import { changesOf } from './diff';
import { changesEvent, type Preview } from './preview';

export interface Verdict {
  headline: string;
  /** The plan in a host's words. */
  summary: string;
  /** What is proved of whatever falls short, or else of the whole plan. */
  proof: string | null;
}

const splitGroupIds = (doc: EventDocument): string[] =>
  findIssues(doc).flatMap((issue) => (issue.kind === 'split' ? issue.group.id : []));

function headline(preview: Preview, t: Translate): string {
  const { after, request } = preview;
  const group = byId(after.groups).get(request.options.regroupId ?? '');
  if (group?.keepTogether) {
    const isSplit = splitGroupIds(after).includes(group.id);
    return t(`autoSeat.verdict.${isSplit ? 'apart' : 'together'}`, { group: group.name });
  }
  if (!changesEvent(preview)) return t('autoSeat.verdict.unchanged');
  const { seated, attending: total } = countGuests(after);
  return seated === total ? t('autoSeat.setup.allSeated') : t('autoSeat.verdict.partly', { seated, total });
}

export const everyoneKnowsSomeone = cachedBy((doc: EventDocument): boolean =>
  doc.guests.every(({ id, tableId }) => !tableId || knownAtTable(doc, id).length > 0),
);

/** Said only of an event with circles: without them, nothing is known of who knows whom. */
function company(doc: EventDocument, t: Translate): string | null {
  const hasCircles =
    doc.circles.some(({ mix }) => !mix) || doc.groups.some(({ keepTogether }) => !keepTogether);
  if (!hasCircles || countUnseated(doc) > 0) return null;
  const count = findAdvice(doc).filter(({ kind }) => kind === 'stranded').length;
  if (count > 0) return t('autoSeat.verdict.stranded', { count });
  if (everyoneKnowsSomeone(doc)) return t('autoSeat.verdict.known');
  return mixing(doc, t) ? null : t('autoSeat.verdict.knownIfAny');
}

function groups(doc: EventDocument, t: Translate): string | null {
  const count = splitGroupIds(doc).length;
  if (count > 0) return t('autoSeat.verdict.split', { count });
  const members = guestsByGroup(doc.guests);
  const hasHouseholds = doc.groups.some(
    ({ id, keepTogether }) => keepTogether && (members.get(id)?.length ?? 0) > 1,
  );
  return hasHouseholds && doc.circles.length === 0 && countUnseated(doc) === 0
    ? t('autoSeat.verdict.whole')
    : null;
}

/** Said where mixing is the point of the event, and not of a few guests to be spread. */
function mixing(doc: EventDocument, t: Translate): string | null {
  const mixed = new Set(idsOf(doc.circles.filter(({ mix }) => mix)));
  const mixedOf = (guest: Guest): string[] => guest.circleIds.filter((id) => mixed.has(id));
  const tables = [...guestsByTable(doc.guests).values()];
  const seated = tables.flat();
  if (2 * seated.filter((guest) => mixedOf(guest).length > 0).length <= seated.length) return null;
  const count = Math.min(...tables.map((guests) => new Set(guests.flatMap(mixedOf)).size));
  return count > 1 ? t('autoSeat.verdict.mixed', { count }) : null;
}

function wishes(doc: EventDocument, t: Translate): string | null {
  const asked = listWishes(doc).filter(
    ({ kind, state }) => kind !== 'apart' && kind !== 'reserved' && state !== 'absent',
  );
  const [total, met] = [asked.length, asked.filter(({ state }) => state === 'met').length];
  if (total === 0) return null;
  return met === total
    ? t('autoSeat.verdict.allWishes', { count: total })
    : t('autoSeat.verdict.wishes', { met, count: total });
}

function spareTables({ after, request }: Preview, t: Translate): string | null {
  const occupied = guestsByTable(after.guests);
  const spare = after.tables.filter(
    (table) => !occupied.has(table.id) && !closureOf(table, request.constraints),
  );
  if (spare.length === 0 || countUnseated(after) > 0) return null;
  return t('autoSeat.verdict.spare', { count: spare.length, tables: tableNames(spare, t) });
}

/**
 * A bound holds for its request only, so nothing is claimed of a run that a scope, a mode or an old split has
 * narrowed. Each claim is of the gravest shortfall, since a later figure can be bought with an earlier one.
 */
function proof(preview: Preview, t: Translate): string | null {
  const { proposal, before, after, request } = preview;
  const { tableIds, staying } = request.constraints;
  if (!proposal || tableIds || staying) return null;
  const issues = findIssues(after);
  const has = (...kinds: string[]): boolean => issues.some(({ kind }) => kinds.includes(kind));
  if (has('overfull', 'separation', 'outsider')) return null;
  if (countUnseated(after) > 0) return isProven(proposal, 'unseated') ? t('autoSeat.proof.unseated') : null;
  const startsOver = request.options.mode === 'startOver';
  if (has('split')) {
    const mayBeOld = !startsOver && splitGroupIds(before).length > 0;
    return !mayBeOld && isProven(proposal, 'harm') ? t('autoSeat.proof.harm') : null;
  }
  if (has('wish', 'reservation')) return isProven(proposal, 'unmet') ? t('autoSeat.proof.unmet') : null;
  if (!startsOver && changesOf(preview).counts.moved > 0)
    return isProven(proposal, 'moves') ? t('autoSeat.proof.moves') : null;
  // With seats to keep, starting over might still give better company.
  const keepsSeats = !startsOver && before.guests.some((guest) => guest.tableId !== null && !guest.locked);
  return proposal.proven === 'all' && !keepsSeats ? t('autoSeat.proof.all') : null;
}

export function verdictOf(preview: Preview, t: Translate): Verdict {
  const { after, request } = preview;
  const parts =
    request.options.regroupId === null
      ? [company(after, t), groups(after, t), mixing(after, t), wishes(after, t), spareTables(preview, t)]
      : [];
  return {
    headline: headline(preview, t),
    summary: sentences(
      parts.filter((part) => part !== null),
      t,
    ),
    proof: proof(preview, t),
  };
}
