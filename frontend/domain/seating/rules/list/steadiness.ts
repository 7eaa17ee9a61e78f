import { byTable } from '../facts';
import type { Rule, Term } from '../rule';

/** In points of comfort: a plan on screen is reshuffled only for more than this a guest. */
const PER_GUEST_RESEATED = 2;

/** A plan stays close to the one on screen. */
export const steadiness: Rule = {
  terms: ({ facts, near }) =>
    (near ? byTable(facts, near.tableOf) : []).flatMap((guests, table): Term | [] => {
      if (guests.length === 0) return [];
      const at = new Map([[table, 0]]);
      return { shape: 'place', level: 'steering', guests, at, elsewhere: PER_GUEST_RESEATED };
    }),
};
