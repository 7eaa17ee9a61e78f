import type { Translate } from '@/locales';

import { groupBy } from '../../event/lookup';
import type { Group, Guest, Table } from '../../event/schema';
import { fullName } from '../../guests/names';
import type { Cause } from './causes';
import type { Hold } from './constraints';
import type { Flaw } from './explain';

export const MOST_NAMED = 2;

export const guestNames = (guests: readonly Guest[], t: Translate): string =>
  t.list(guests.map(fullName), MOST_NAMED);

export const tableNames = (tables: readonly Table[], t: Translate): string =>
  t.list(
    [...new Set(tables)].map(({ name }) => name),
    MOST_NAMED,
  );

export const groupNames = (groups: readonly Group[], t: Translate): string =>
  t.list(
    groups.map(({ name }) => t('autoSeat.groupName', { name })),
    MOST_NAMED,
  );

export const sentences = (parts: readonly string[], t: Translate): string =>
  parts.join(t.language === 'zh-Hans' ? '' : ' ');

export function describeFlaw(flaw: Flaw, t: Translate): string {
  switch (flaw.kind) {
    case 'unseated':
      return flaw.guests.length === 1
        ? t('autoSeat.flaw.unseatedGuest', { name: fullName(flaw.guests[0]) })
        : t('autoSeat.flaw.unseated', { count: flaw.guests.length });
    case 'split':
      return t('autoSeat.flaw.split', { group: flaw.group.name });
    case 'overfull':
      return t('autoSeat.flaw.overfull', { table: flaw.table.name, count: flaw.extra });
    case 'sharing':
      return t('autoSeat.flaw.sharing', { names: guestNames(flaw.pair, t), table: flaw.table.name });
  }
}

export function describeHolds(holds: readonly Hold[], t: Translate): string {
  const parts = [...groupBy(holds, (hold) => hold.reason)].map(([reason, held]) => {
    const names = guestNames(
      held.map((hold) => hold.guest),
      t,
    );
    const tables = [...new Set(held.map((hold) => hold.table))];
    const count = reason === 'tableLock' || reason === 'scope' ? tables.length : held.length;
    return t(`autoSeat.hold.${reason}`, { count, names, tables: tableNames(tables, t) });
  });
  return sentences(parts, t);
}

/** The cause as one or two whole sentences. */
export function describeCause(cause: Cause, t: Translate): string {
  switch (cause.kind) {
    case 'shortOfSeats': {
      const { missing: count, closed } = cause;
      if (!closed) return t('autoSeat.cause.short.all', { count });
      return t(`autoSeat.cause.short.${closed.closure}`, { count, tables: tableNames(closed.tables, t) });
    }
    case 'hasRoom':
      return t('autoSeat.cause.hasRoom', { table: cause.table.name, names: guestNames(cause.party, t) });
    case 'roomClosed':
      return t(`autoSeat.cause.roomClosed.${cause.closure}`, {
        count: cause.tables.length,
        tables: tableNames(cause.tables, t),
      });
    case 'separated':
      return cause.party.length === 1
        ? t('autoSeat.cause.separatedGuest', { name: fullName(cause.party[0]) })
        : t('autoSeat.cause.separatedParty', { size: cause.party.length });
    case 'noRoom':
      return cause.size === 1 ? t('autoSeat.cause.noSeat') : t('autoSeat.cause.noRoom', { size: cause.size });
    case 'feud':
      return t('autoSeat.cause.feud', { names: guestNames(cause.pair, t) });
    case 'tooLarge':
      return t('autoSeat.cause.tooLarge', {
        group: cause.group.name,
        size: cause.size,
        largest: cause.largest,
      });
    case 'held':
      return describeHolds(cause.holds, t);
    case 'anchored': {
      const full = t('autoSeat.cause.anchored', { table: cause.holds[0].table.name });
      return sentences([describeHolds(cause.holds, t), full], t);
    }
    case 'keptOut':
      return t('autoSeat.cause.keptOut', { names: guestNames(cause.guests, t) });
  }
}
