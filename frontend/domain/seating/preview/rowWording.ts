import type { Translate } from '@/locales';

import { guestNames, MOST_NAMED } from '../../event/naming';
import type { EventDocument } from '../../event/schema';
import { describeReservation, describeWish } from '../../wishes/wording';
import { shortNames } from '../households';
import { changesOf, type PartyRow } from './diff';
import type { Motive } from './motives';
import type { Preview } from './preview';

/** Several guests go by their group's name, with how many they are when others of it are elsewhere. */
export function rowTitle({ guests, group, groupSize }: PartyRow, t: Translate): string {
  if (guests.length === 1 || !group) return guestNames(guests, t);
  if (guests.length === groupSize) return group.name;
  return t('autoSeat.list.part', { group: group.name, size: guests.length, total: groupSize });
}

/** What the title leaves out: one guest's group, or who several are. */
export const rowMembers = ({ guests, group }: PartyRow, t: Translate): string | undefined =>
  guests.length === 1 ? group?.name : t.list(shortNames(guests));

export function describeOutcome({ outcome, from, to, guests }: PartyRow, t: Translate): string {
  const values = { count: guests.length, from: from?.name ?? '', to: to?.name ?? '' };
  if (outcome !== 'newNumber') return t(`autoSeat.outcome.${outcome}`, values);
  const chairs = t.list(guests.map((guest) => t.number((guest.seatIndex ?? 0) + 1)));
  return t('autoSeat.outcome.newNumber', { ...values, chairs });
}

/** "2 guests get a seat · 1 guest changes table"; empty when no guest is affected. */
export function describeChanges(preview: Preview, t: Translate): string {
  const { counts } = changesOf(preview);
  return (['lostSeat', 'seated', 'moved', 'newChair'] as const)
    .flatMap((outcome) =>
      counts[outcome] > 0 ? t(`autoSeat.changes.${outcome}`, { count: counts[outcome] }) : [],
    )
    .join(' · ');
}

export function describeMotive(motive: Motive, row: PartyRow, doc: EventDocument, t: Translate): string {
  const count = row.guests.length;
  switch (motive.kind) {
    case 'apartFrom':
    case 'joins':
      return t(`autoSeat.motive.${motive.kind}`, { count, names: guestNames(motive.guests, t) });
    case 'mends': {
      const { finding } = motive;
      if (finding.kind === 'wish')
        return t('autoSeat.motive.wish', { wish: describeWish(doc, finding.wish, t) });
      return describeReservation(
        doc,
        finding.kind === 'outsider' ? finding.table : (row.to ?? finding.tables[0]),
        t,
      );
    }
    case 'wasOverfull':
      return t('autoSeat.motive.wasOverfull', { table: row.from?.name ?? '' });
    case 'closesUp':
      return t('autoSeat.motive.closesUp');
    case 'makesRoom': {
      const groups = new Set(motive.rows.map(({ guests, group }) => guests.length > 1 && group));
      const titles = motive.rows.map((other) =>
        other.group && groups.has(other.group) ? other.group.name : rowTitle(other, t),
      );
      return t('autoSeat.motive.makesRoom', { count, names: t.list([...new Set(titles)], MOST_NAMED) });
    }
  }
}
