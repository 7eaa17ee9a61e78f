import type { Translate } from '@/locales';

import { guestNames, MOST_NAMED } from './causeWording';
import type { PartyRow } from './diff';
import type { Motive } from './motives';
import type { Prospect } from './tableOptions';

/** Several guests go by their group's name, with how many they are when others of it are elsewhere. */
export function rowTitle({ guests, group, groupSize }: PartyRow, t: Translate): string {
  if (guests.length === 1 || !group) return guestNames(guests, t);
  if (guests.length === groupSize) return group.name;
  return t('autoSeat.list.part', { group: group.name, size: guests.length, total: groupSize });
}

/** What the title leaves out: one guest's group, or who several are. Namesakes go by their first names. */
export function rowMembers({ guests, group }: PartyRow, t: Translate): string | undefined {
  if (guests.length === 1) return group?.name;
  if (guests.some((guest) => guest.lastName !== guests[0].lastName)) return guestNames(guests, t);
  return t.list(
    guests.map((guest) => guest.firstName),
    2 * MOST_NAMED,
  );
}

export function describeOutcome({ outcome, from, to, guests }: PartyRow, t: Translate): string {
  const values = { count: guests.length, from: from?.name ?? '', to: to?.name ?? '' };
  return t(`autoSeat.outcome.${outcome}`, values);
}

export function describeMotive(motive: Motive, row: PartyRow, t: Translate): string {
  const count = row.guests.length;
  switch (motive.kind) {
    case 'apartFrom':
    case 'joins':
      return t(`autoSeat.motive.${motive.kind}`, { count, names: guestNames(motive.guests, t) });
    case 'wasOverfull':
      return t('autoSeat.motive.wasOverfull', { table: row.from?.name ?? '' });
    case 'closesUp':
      return t('autoSeat.motive.closesUp');
    case 'makesRoom': {
      const titles = motive.rows.map((other) => rowTitle(other, t));
      return t('autoSeat.motive.makesRoom', { count, names: t.list(titles, MOST_NAMED) });
    }
  }
}

export function describeProspect(prospect: Prospect, t: Translate): string {
  switch (prospect.kind) {
    case 'foesStay':
    case 'foesLeave':
      return t(`autoSeat.choose.${prospect.kind}`, { names: guestNames(prospect.foes, t) });
    case 'free':
      return t('autoSeat.choose.free', { count: prospect.count });
    case 'tableLock':
      return t('common.locked');
    default:
      return t(`autoSeat.choose.${prospect.kind}`);
  }
}
