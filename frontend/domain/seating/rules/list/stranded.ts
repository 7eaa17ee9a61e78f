import { cachedBy } from '../../../event/lookup';
import type { Guest, Table } from '../../../event/schema';
import { chairNeighbours } from '../../../floorPlan/neighbours';
import { fullName } from '../../../guests/names';
import { areCompanions } from '../chairs';
import { type Facts, type Seating, seatingOf, sittingOf } from '../facts';
import { acquaintancesOf, shareASet } from '../people';
import type { Found, ToldRule } from '../rule';

interface Stranded extends Found {
  kind: 'stranded';
  guest: Guest;
  table: Table;
}

const COMPANIONS_WANTED = 2;
const PER_COMPANION_SHORT = 30;

const everyoneKnown = (facts: Facts, guest: number): number[] =>
  [...new Set(acquaintancesOf(facts)[guest].flat())].filter((other) => other !== guest);

/** How many companions each guest should know: two, or as many as they know at the event. */
const wantsOf = cachedBy((facts: Facts): number[] =>
  acquaintancesOf(facts).map((sets, guest) => {
    if (sets.some((set) => set.length > COMPANIONS_WANTED)) return COMPANIONS_WANTED;
    return sets.length < 2 ? sets.length : Math.min(COMPANIONS_WANTED, everyoneKnown(facts, guest).length);
  }),
);

const isCompanion = (facts: Facts, { tableOf, chairOf }: Seating, guest: number, other: number): boolean =>
  other !== guest &&
  tableOf[other] === tableOf[guest] &&
  tableOf[guest] !== facts.nowhere &&
  areCompanions(facts, tableOf[guest], chairOf[guest], chairOf[other]);

/** The companions whom a guest knows. */
export function knownCompanions(facts: Facts, guest: number): number[] {
  const seating = seatingOf(facts);
  const sets = acquaintancesOf(facts);
  if (seating.tableOf[guest] === facts.nowhere) return [];
  return sittingOf(facts)[seating.tableOf[guest]].filter(
    (other) => shareASet(sets[guest], sets[other]) && isCompanion(facts, seating, guest, other),
  );
}

/** Everyone has companions whom they know. The planner hears only of those who have none. */
export const stranded: ToldRule<Stranded> = {
  kind: 'stranded',
  isAdvice: true,
  remedies: ['move'],

  terms: ({ facts }) => [
    {
      shape: 'need',
      level: 'comfort',
      wants: wantsOf(facts),
      sets: acquaintancesOf(facts),
      weight: PER_COMPANION_SHORT,
    },
  ],

  find(facts) {
    const seating = seatingOf(facts);
    const findings: Stranded[] = [];
    acquaintancesOf(facts).forEach((sets, index) => {
      const table = facts.tables[seating.tableOf[index]];
      const knowsOne = (set: number[]): boolean =>
        set.some((other) => isCompanion(facts, seating, index, other));
      if (!table || sets.length === 0 || sets.some(knowsOne)) return;
      const guest = facts.guests[index];
      const key = `stranded:${guest.id}`;
      findings.push({ kind: 'stranded', key, guest, table, guests: [guest], tables: [table], extent: 1 });
    });
    return findings;
  },

  describe: ({ guest, table }, _, t) =>
    t(chairNeighbours(table).isLong ? 'rules.strandedNearby' : 'rules.stranded', {
      name: fullName(guest),
      table: table.name,
    }),

  insist({ guest }, facts) {
    const index = facts.guestIndex.get(guest.id) as number;
    const known = everyoneKnown(facts, index);
    return {
      shape: 'custom',
      level: 'comfort',
      guests: [index, ...known],
      reads: 'both',
      gathers: known.length === 1,
      cost: (seating) => (known.some((other) => isCompanion(facts, seating, index, other)) ? 0 : 1),
    };
  },
};
