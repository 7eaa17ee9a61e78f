import { attendingGuests, cachedBy, groupBy, guestsByCircle, seatCount, seatedAt } from '../event/lookup';
import type { EventDocument, Table } from '../event/schema';

/** The tables of each circle that has any. */
export const reservedTables = cachedBy((tables: readonly Table[]): ReadonlyMap<string, readonly Table[]> =>
  groupBy(tables, (table) => table.reservedFor),
);

/** How many seats the room lacks for those who are coming. A spare chair at a reserved table seats nobody. */
export function seatsLacking(doc: EventDocument): number {
  let spare = 0;
  for (const [circleId, tables] of reservedTables(doc.tables)) {
    const members = guestsByCircle(doc.guests).get(circleId) ?? [];
    const coming = members.filter(({ status }) => status !== 'absent').length;
    const outsiders = tables
      .flatMap(({ id }) => seatedAt(doc, id))
      .filter(({ circleIds }) => !circleIds.includes(circleId)).length;
    spare += Math.max(0, tables.reduce((sum, { seats }) => sum + seats, 0) - coming - outsiders);
  }
  return Math.max(0, attendingGuests(doc).length - seatCount(doc) + spare);
}
