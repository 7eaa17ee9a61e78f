import { adjacentChairs, neighboursOf } from '../chairs';
import { byTable, NONE } from '../facts';
import { partiesOf } from '../people';
import type { Rule, Term } from '../rule';

/**
 * Guests who stay at their table keep their chairs. Where nobody joins or leaves, no comfort is worth a
 * change, but a group may close up round an empty chair.
 */
export const ownChair: Rule = {
  terms({ facts, settled }) {
    if (!settled) return [];
    const { tableOf: tables, chairOf: chairs } = settled.before;
    const { sets, setOf } = partiesOf(facts);
    const sitting = byTable(facts, tables);

    function hasEmptyChairInside(guest: number): boolean {
      const table = tables[guest];
      const party = sets[setOf[guest]]?.filter((member) => tables[member] === table);
      if (!party || party.length < 2 || sitting[table].length >= facts.tables[table].seats) return false;
      const adjacent = adjacentChairs(neighboursOf(facts.tables)[table]);
      const taken = new Set(sitting[table].map((other) => chairs[other]));
      const own = new Set(party.map((member) => chairs[member]));
      const reach = (through: (chair: number) => boolean): number => {
        const found = new Set([chairs[guest]]);
        for (const chair of found)
          for (const next of adjacent[chair] ?? []) if (through(next)) found.add(next);
        return [...own].filter((chair) => found.has(chair)).length;
      };
      return reach((chair) => own.has(chair) || !taken.has(chair)) > reach((chair) => own.has(chair));
    }

    return chairs.flatMap((chair, guest): Term | [] => {
      const table = tables[guest];
      if (chair === NONE) return [];
      return {
        shape: 'custom',
        level: settled.isUntouched[table] && !hasEmptyChairInside(guest) ? 'care' : 'polish',
        guests: [guest],
        reads: 'chairs',
        cost: ({ tableOf, chairOf }) => (tableOf[guest] === table && chairOf[guest] === chair ? 0 : 1),
      };
    });
  },
};
