import type { Table } from '../../../event/schema';
import { guestsAmong, seatingOf, sittingOf } from '../facts';
import type { Found, ToldRule } from '../rule';

/** Its guests are those with no chair. */
interface Overfull extends Found {
  kind: 'overfull';
  table: Table;
}

/** Everyone at a table has a chair. */
export const overfull: ToldRule<Overfull> = {
  kind: 'overfull',
  isAdvice: false,
  remedies: ['move', 'addChairs', 'addTables'],

  terms: () => [{ shape: 'fill', level: 'broken', cost: (_table, _count, standing) => standing }],

  find(facts) {
    const { chairOf } = seatingOf(facts);
    return facts.tables.flatMap((table, index): Overfull | [] => {
      const standing = sittingOf(facts)[index].filter((guest) => chairOf[guest] >= table.seats);
      if (standing.length === 0) return [];
      const guests = guestsAmong(
        facts,
        standing.sort((a, b) => chairOf[a] - chairOf[b]),
      );
      const key = `overfull:${table.id}`;
      return { kind: 'overfull', key, table, guests, tables: [table], extent: guests.length };
    });
  },

  describe({ table, guests }, doc, t) {
    const hasFreeChair = doc.guests.filter((guest) => guest.tableId === table.id).length <= table.seats;
    return t(hasFreeChair ? 'rules.noChair' : 'rules.overfull', { table: table.name, count: guests.length });
  },
};
