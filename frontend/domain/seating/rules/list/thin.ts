import type { Table } from '../../../event/schema';
import { guestsAmong, sittingOf } from '../facts';
import type { Found, ToldRule } from '../rule';

/** Its guests are those who sit there. */
interface Thin extends Found {
  kind: 'thin';
  table: Table;
}

const PER_GUEST_SHORT = 30;

const shortfall = ({ seats, reservedFor, locked }: Table, count: number): number =>
  count === 0 || reservedFor !== null || locked ? 0 : Math.max(0, Math.ceil(seats / 2) - count);

/** A table in use is at least half full, unless it is reserved or locked. */
export const thin: ToldRule<Thin> = {
  kind: 'thin',
  isAdvice: true,
  remedies: ['move'],

  terms: ({ facts: { tables } }) => [
    {
      shape: 'fill',
      level: 'comfort',
      cost: (table, count) => PER_GUEST_SHORT * shortfall(tables[table], count),
    },
  ],

  find: (facts) =>
    facts.tables.flatMap((table, index): Thin | [] => {
      const sitting = sittingOf(facts)[index];
      const extent = shortfall(table, sitting.length);
      if (extent === 0) return [];
      const guests = guestsAmong(facts, sitting);
      return { kind: 'thin', key: `thin:${table.id}`, table, guests, tables: [table], extent };
    }),

  describe: ({ table, guests }, _, t) =>
    t('rules.thin', { table: table.name, count: guests.length, seats: table.seats }),

  insist({ table }, facts) {
    const index = facts.tableIndex.get(table.id) as number;
    const guests = sittingOf(facts)[index];
    return {
      shape: 'custom',
      level: 'comfort',
      guests,
      reads: 'tables',
      cost: ({ tableOf }) => guests.filter((guest) => tableOf[guest] === index).length,
    };
  },
};
