import type { Translate } from '@/locales';

import { byId, groupBy, seatedAt } from '../event/lookup';
import type { EventDocument, Guest, Table } from '../event/schema';
import { countGuests } from '../guests/counts';
import { fullName } from '../guests/names';
import { describeFlaw, guestNames, sentences, tableNames } from '../seating/preview/causeWording';
import { chairAfterwards } from '../seating/preview/diff';
import type { Remedy } from '../seating/preview/remedies';
import { describeAcceptance } from '../seating/preview/remedyWording';
import { flawOf, type Issue, issuesCaused } from './issues';

const MOST_PARTS_NAMED = 4;

export function issueTitle(doc: EventDocument, issue: Issue, t: Translate): string {
  if (issue.kind === 'overfull' && seatedAt(doc, issue.table.id).length <= issue.table.seats) {
    return t('finalCheck.title.noChair', { table: issue.table.name, count: issue.extras.length });
  }
  return describeFlaw(flawOf(issue), t);
}

/** What is wrong, by name. */
export function explainIssue(doc: EventDocument, issue: Issue, t: Translate): string {
  switch (issue.kind) {
    case 'unseated': {
      const { guest } = issue;
      const status = guest.status === 'confirmed' ? 'confirmed' : 'pending';
      return t(`finalCheck.explain.${status}`, { name: fullName(guest) });
    }
    case 'overfull':
      return t('finalCheck.explain.overfull', {
        guests: t('common.guests', { count: seatedAt(doc, issue.table.id).length }),
        seats: t('common.seats', { count: issue.table.seats }),
        names: guestNames(issue.extras, t),
        count: issue.extras.length,
      });
    case 'separation':
      return t('finalCheck.explain.separation');
    case 'split': {
      const who = (guests: readonly Guest[]) => ({ names: guestNames(guests, t), count: guests.length });
      const parts = issue.parts
        .slice(0, MOST_PARTS_NAMED)
        .map(({ table, guests }) => t('finalCheck.explain.part', { ...who(guests), table: table.name }));
      const count = issue.parts.length - MOST_PARTS_NAMED;
      if (count > 0) parts.push(t('finalCheck.explain.moreParts', { count }));
      if (issue.waiting.length > 0) parts.push(t('finalCheck.explain.waiting', who(issue.waiting)));
      return sentences(parts, t);
    }
  }
}

/** Who sits elsewhere after an edit. Changes of chair are told only when nobody changed table. */
export function describeMoves(before: EventDocument, after: EventDocument, t: Translate): string {
  const earlier = byId(before.guests);
  const changes = groupBy(after.guests, (guest) => {
    const was = earlier.get(guest.id) ?? guest;
    const { tableId } = was;
    if (tableId === guest.tableId)
      return chairAfterwards({ before, after }, was) === guest.seatIndex ? null : 'newChair';
    if (guest.tableId === null) return 'unseated';
    return tableId === null ? 'seated' : 'moved';
  });
  if (changes.size > 1) changes.delete('newChair');
  const told = [...changes].map(([change, guests]) => {
    const tables = guests.flatMap((guest): Table | [] => byId(after.tables).get(guest.tableId ?? '') ?? []);
    const values = { names: guestNames(guests, t), tables: tableNames(tables, t), count: guests.length };
    return t(`seating.did.${change}`, values);
  });
  return sentences(told, t);
}

/** What an edit broke, gravest first; null when it broke nothing. */
export function describeHarm(before: EventDocument, after: EventDocument, t: Translate): string | null {
  const caused = issuesCaused(before, after);
  if (caused.length === 0) return null;
  const told = caused
    .slice(0, 2)
    .map((issue) => t('seating.harm.issue', { title: issueTitle(after, issue, t) }));
  if (caused.length > 2) told.push(t('seating.harm.more', { count: caused.length - 2 }));
  return sentences(told, t);
}

export function describeSeatAll(before: EventDocument, after: EventDocument, t: Translate): string {
  const count = countGuests(after).unseated;
  const left = count > 0 ? t('finalCheck.stillWaiting', { count }) : '';
  return sentences([describeMoves(before, after, t), left].filter(Boolean), t);
}

export function describeRemedyTaken(
  remedy: Remedy,
  before: EventDocument,
  after: EventDocument,
  t: Translate,
): string {
  const change = (): string => {
    switch (remedy.kind) {
      case 'addTables':
        return t('finalCheck.did.tables', {
          tables: tableNames(after.tables.slice(before.tables.length), t),
        });
      case 'addChairs':
        return t('finalCheck.did.chairs', { count: remedy.count, table: remedy.table.name });
      case 'unlock': {
        const names = remedy.tables.length > 0 ? tableNames(remedy.tables, t) : guestNames(remedy.guests, t);
        return t('finalCheck.did.unlocked', { names });
      }
      case 'acceptSplit':
        return describeAcceptance(remedy.groups, t);
      default:
        return '';
    }
  };
  return sentences([change(), describeMoves(before, after, t)].filter(Boolean), t);
}
