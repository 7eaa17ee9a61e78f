import { cachedBy } from '../../../event/lookup';
import { guestNames } from '../../../event/naming';
import type { Separation, Table } from '../../../event/schema';
import { type Facts, guestsAmong, seatingOf } from '../facts';
import type { Found, Subject, Term, ToldRule } from '../rule';

interface Together extends Found {
  kind: 'separation';
  table: Table;
  separation: Separation;
}

const SUBJECT: Subject = { kind: 'separation' };

/** The separations between guests who are coming. */
export const separatedPairs = cachedBy(({ doc, guestIndex }: Facts) => {
  const pairs: { separation: Separation; guests: [number, number] }[] = [];
  for (const separation of doc.separations) {
    const a = guestIndex.get(separation.guestAId);
    const b = guestIndex.get(separation.guestBId);
    if (a !== undefined && b !== undefined) pairs.push({ separation, guests: [a, b] });
  }
  return pairs;
});

/** Separated guests do not share a table. */
export const separation: ToldRule<Together> = {
  kind: 'separation',
  isAdvice: false,
  remedies: ['move', 'addTables', 'dropSeparation'],

  terms({ facts }) {
    const { nowhere } = facts;
    return separatedPairs(facts).map(({ guests }): Term => {
      const a = guests[0];
      const b = guests[1];
      return {
        shape: 'custom',
        level: 'broken',
        subject: SUBJECT,
        guests,
        reads: 'tables',
        cost: ({ tableOf }) => (tableOf[a] === tableOf[b] && tableOf[a] !== nowhere ? 1 : 0),
      };
    });
  },

  find(facts) {
    const { tableOf } = seatingOf(facts);
    return separatedPairs(facts)
      .filter(({ guests }) => tableOf[guests[0]] === tableOf[guests[1]] && facts.tables[tableOf[guests[0]]])
      .map(({ separation: broken, guests }) => {
        const table = facts.tables[tableOf[guests[0]]];
        return {
          kind: 'separation',
          key: `separation:${broken.id}`,
          separation: broken,
          table,
          guests: guestsAmong(facts, guests),
          tables: [table],
          extent: 1,
        };
      });
  },

  describe: ({ guests, table }, _, t) =>
    t('rules.separation', { names: guestNames(guests, t), table: table.name }),
};
