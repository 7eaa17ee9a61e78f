import { isChild } from '../../../circles/children';
import { cachedBy } from '../../../event/lookup';
import type { Guest, Table } from '../../../event/schema';
import { fullName } from '../../../guests/names';
import { type Facts, seatingOf } from '../facts';
import { groupsOf } from '../people';
import type { CustomTerm, Found, ToldRule } from '../rule';

interface Unaccompanied extends Found {
  kind: 'child';
  guest: Guest;
  table: Table;
}

interface Family {
  children: number[];
  adults: number[];
}

const familiesOf = cachedBy((facts: Facts): Family[] => {
  const young = facts.guests.map((guest) => isChild(facts.doc, guest));
  return groupsOf(facts)
    .sets.filter((members) => members.some((guest) => young[guest]))
    .map((members) => ({
      children: members.filter((guest) => young[guest]),
      adults: members.filter((guest) => !young[guest]),
    }))
    .filter(({ adults }) => adults.length > 0);
});

function isAlone(facts: Facts, guest: number, adults: number[], tableOf: readonly number[]): boolean {
  const table = tableOf[guest];
  if (table === facts.nowhere || facts.tables[table].reservedFor !== null) return false;
  for (let index = 0; index < adults.length; index++) if (tableOf[adults[index]] === table) return false;
  return true;
}

const termOf = (facts: Facts, { children, adults }: Family): CustomTerm => ({
  shape: 'custom',
  level: 'care',
  subject: { kind: 'child' },
  guests: [...children, ...adults],
  reads: 'tables',
  cost({ tableOf }) {
    let alone = 0;
    for (let index = 0; index < children.length; index++)
      if (isAlone(facts, children[index], adults, tableOf)) alone++;
    return alone;
  },
});

/** A child away from a reserved table has an adult of their group at theirs. */
export const child: ToldRule<Unaccompanied> = {
  kind: 'child',
  isAdvice: true,
  remedies: ['move'],

  terms: ({ facts }) => familiesOf(facts).map((family) => termOf(facts, family)),

  find(facts) {
    const { tableOf } = seatingOf(facts);
    return familiesOf(facts)
      .flatMap(({ children, adults }) => children.filter((one) => isAlone(facts, one, adults, tableOf)))
      .map((index) => {
        const [guest, table] = [facts.guests[index], facts.tables[tableOf[index]]];
        return {
          kind: 'child',
          key: `child:${guest.id}`,
          guest,
          table,
          guests: [guest],
          tables: [table],
          extent: 1,
        };
      });
  },

  describe: ({ guest, table }, _, t) => t('rules.child', { name: fullName(guest), table: table.name }),

  insist({ guest }, facts) {
    const index = facts.guestIndex.get(guest.id) as number;
    const { adults } = familiesOf(facts).find(({ children }) => children.includes(index)) as Family;
    return termOf(facts, { children: [index], adults });
  },
};
