import type { Language } from '@/constants/languages';

import { cachedBy } from '../event/lookup';
import type { EventDocument, Table } from '../event/schema';
import { sortedByName } from '../guests/names';
import { chairsWrap } from './tableLayout';

export const isHeadTable = (table: Table): boolean => !chairsWrap(table);

const ordersOf = cachedBy((_: readonly Table[]) => new Map<Language, Table[]>());

/** Head tables, then the rest, by name. Collating is slow on phones, so it is done once a set of tables. */
export function tablesInOrder(
  { tables }: Pick<EventDocument, 'tables'>,
  language: Language,
): readonly Table[] {
  const orders = ordersOf(tables);
  const order =
    orders.get(language) ?? sortedByName(tables, language).sort((a, b) => +isHeadTable(b) - +isHeadTable(a));
  orders.set(language, order);
  return order;
}
