import { cachedBy, groupBy } from '../event/lookup';
import type { Table } from '../event/schema';

/** The tables of each circle that has any. */
export const reservedTables = cachedBy((tables: readonly Table[]): ReadonlyMap<string, readonly Table[]> =>
  groupBy(tables, (table) => table.reservedFor),
);
