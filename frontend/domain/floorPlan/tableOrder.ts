import type { Language } from '@/constants/languages';

import { cachedBy } from '../event/lookup';
import type { EventDocument, Table } from '../event/schema';
import { sortedByName } from '../guests/names';

export const isOneSided = ({ shape, sides }: Table): boolean => shape === 'rect' && sides === 'one';

/** The one-sided rectangles, unless most of the room's tables are such, as in a classroom. */
export const headTables = cachedBy((tables: readonly Table[]): ReadonlySet<Table> => {
  const oneSided = tables.filter(isOneSided);
  return new Set(2 * oneSided.length > tables.length ? [] : oneSided);
});

const ordersOf = cachedBy((_: readonly Table[]) => new Map<Language, Table[]>());

/** Head tables, then the rest, by name. Collating is slow on phones, so it is done once a set of tables. */
export function tablesInOrder(
  { tables }: Pick<EventDocument, 'tables'>,
  language: Language,
): readonly Table[] {
  const orders = ordersOf(tables);
  const heads = headTables(tables);
  const order =
    orders.get(language) ?? sortedByName(tables, language).sort((a, b) => +heads.has(b) - +heads.has(a));
  orders.set(language, order);
  return order;
}
