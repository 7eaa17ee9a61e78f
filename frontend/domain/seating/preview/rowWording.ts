import type { Translate } from '@/locales';

import { guestNames, MOST_NAMED } from './causeWording';
import type { PartyRow } from './diff';
import type { Motive } from './motives';
import type { Prospect } from './tableOptions';

/** First names are enough for several guests with one last name. */
function memberNames({ guests }: PartyRow, t: Translate): string {
  const areNamesakes = guests.length > 1 && guests.every((guest) => guest.lastName === guests[0].lastName);
  return areNamesakes
    ? t.list(
        guests.map((guest) => guest.firstName),
        2 * MOST_NAMED,
      )
    : guestNames(guests, t);
}

/** A whole group goes by its own name, and part of one by its members'. */
export const rowTitle = (row: PartyRow, t: Translate): string =>
  row.wholeGroup && row.group ? row.group.name : memberNames(row, t);

/** What the title leaves out: who is in the group, or which group they are in. */
export const rowMembers = (row: PartyRow, t: Translate): string | undefined =>
  row.wholeGroup ? memberNames(row, t) : row.group?.name;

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
