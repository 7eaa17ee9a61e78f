import { headTables } from '../../../floorPlan/tableOrder';
import type { Rule, Term } from '../rule';

/** Nobody is newly placed at a head table that is not reserved. */
export const headTable: Rule = {
  terms: ({ facts: { tables }, home }) =>
    [...headTables(tables)]
      .filter((table) => table.reservedFor === null)
      .map((table): Term => {
        const head = tables.indexOf(table);
        // One with no guests of its own counts once, or somebody would be left to sit there alone.
        if (!home.includes(head))
          return { shape: 'fill', level: 'care', cost: (at, count) => (at === head && count > 0 ? 1 : 0) };
        const guests = [...home.keys()].filter((guest) => home[guest] !== head);
        return { shape: 'place', level: 'care', guests, at: new Map([[head, 1]]), elsewhere: 0 };
      }),
};
