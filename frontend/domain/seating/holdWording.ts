import type { Translate } from '@/locales';

import { groupBy } from '../event/lookup';
import { guestNames, sentences, tableNames } from '../event/naming';
import type { Hold } from './constraints';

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
