import type { Translate } from '@/locales';

import { byId, groupBy, seatedAt } from '../event/lookup';
import type { EventDocument, Guest, Table } from '../event/schema';
import { countGuests } from '../guests/counts';
import { fullName } from '../guests/names';
import { guestNames, sentences, tableNames } from '../event/naming';
import { chairAfterwards } from '../seating/preview/diff';
import type { Remedy } from '../seating/remedies';
import { describeFinding, type Finding, issuesCaused, newlyAlone } from '../seating/rules';
import { isPairWish } from '../wishes/schema';
import { describeWish } from '../wishes/wording';
import type { Fix } from './fixes';

const MOST_PARTS_NAMED = 4;
const MOST_MOVES_TOLD = 3;

const who = (guests: readonly Guest[], t: Translate): { names: string; count: number } => ({
  names: guestNames(guests, t),
  count: guests.length,
});

function whereTheySit(parts: readonly { table: Table; guests: readonly Guest[] }[], t: Translate): string[] {
  const told = parts
    .slice(0, MOST_PARTS_NAMED)
    .map(({ table, guests }) => t('finalCheck.explain.part', { ...who(guests, t), table: table.name }));
  const count = parts.length - MOST_PARTS_NAMED;
  return count > 0 ? [...told, t('finalCheck.explain.moreParts', { count })] : told;
}

/** What a finding's title leaves unsaid, by name; nothing where it says all. */
export function explainIssue(doc: EventDocument, issue: Finding, t: Translate): string {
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
        names: guestNames(issue.guests, t),
        count: issue.guests.length,
      });
    case 'separation':
      return t('finalCheck.explain.separation');
    case 'split': {
      const waiting =
        issue.waiting.length > 0 ? [t('finalCheck.explain.waiting', who(issue.waiting, t))] : [];
      return sentences([...whereTheySit(issue.parts, t), ...waiting], t);
    }
    case 'wish': {
      const at = (table: Table): Guest[] => issue.guests.filter(({ tableId }) => tableId === table.id);
      const parts = issue.tables.map((table) => ({ table, guests: at(table) }));
      const asked = t('finalCheck.explain.wish', { wish: describeWish(doc, issue.wish, t) });
      // The title of a wish about a guest already says what was asked.
      const isPlain = isPairWish(issue.wish) || issue.wish.guestId !== null;
      return sentences([...(isPlain ? [] : [asked]), ...whereTheySit(parts, t)], t);
    }
    default:
      return '';
  }
}

/** Who sits elsewhere after an edit, or who will. Changes of chair are told only when nobody changed table. */
export function describeMoves(
  before: EventDocument,
  after: EventDocument,
  t: Translate,
  tense: 'did' | 'will' = 'did',
): string {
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
  const told = [...changes].flatMap(([change, guests]) => {
    const byTable = [...groupBy(guests, (guest) => guest.tableId).values()];
    // A swap reads better table by table, and a long list as a whole.
    const parts = byTable.length > 0 && byTable.length <= MOST_MOVES_TOLD ? byTable : [guests];
    return parts.map((part) => {
      const tables = part.flatMap((guest): Table | [] => byId(after.tables).get(guest.tableId ?? '') ?? []);
      const values = { names: guestNames(part, t), tables: tableNames(tables, t), count: part.length };
      return t(`seating.${tense}.${change}`, values);
    });
  });
  return sentences(told, t);
}

/** What an edit broke, gravest first; null when it broke nothing. */
export function describeHarm(before: EventDocument, after: EventDocument, t: Translate): string | null {
  const caused = issuesCaused(before, after);
  if (caused.length === 0) return null;
  const told = caused
    .slice(0, 2)
    .map((issue) => t('seating.harm.issue', { title: describeFinding(issue, after, t) }));
  if (caused.length > 2) told.push(t('seating.harm.more', { count: caused.length - 2 }));
  return sentences(told, t);
}

export function describeSeatAll(before: EventDocument, after: EventDocument, t: Translate): string {
  const count = countGuests(after).unseated;
  const left = count > 0 ? t('finalCheck.stillWaiting', { count }) : '';
  return sentences([describeMoves(before, after, t), left].filter(Boolean), t);
}

/** What a fix will do, and what it will cost, before it is taken. */
export function describeFix(doc: EventDocument, { after }: Fix, t: Translate): string {
  const costs = [...issuesCaused(doc, after), ...newlyAlone(doc, after)].map((finding) =>
    describeFinding(finding, after, t),
  );
  const cost = costs.length > 0 ? t('finalCheck.cost', { issues: t.list(costs, 1) }) : '';
  return sentences([describeMoves(doc, after, t, 'will'), cost].filter(Boolean), t);
}

export function describeRemedyTaken(doc: EventDocument, remedy: Remedy, t: Translate): string {
  const { kind, title, action, note, after } = remedy;
  const taken =
    kind === 'move' || kind === 'acceptSplit' ? '' : t('finalCheck.taken', { action: title ?? action });
  return sentences([taken, note ?? '', describeMoves(doc, after, t)].filter(Boolean), t);
}
