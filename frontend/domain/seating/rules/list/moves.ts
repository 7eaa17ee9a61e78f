import { byTable } from '../facts';
import type { Rule, Term } from '../rule';

/** Seated guests keep their table. */
export const moves: Rule = {
  terms: ({ facts, home }) =>
    byTable(facts, home).flatMap((guests, table): Term | [] => {
      if (guests.length === 0 || table === facts.nowhere) return [];
      const at = new Map([
        [table, 0],
        [facts.nowhere, 0],
      ]);
      return { shape: 'place', level: 'moves', guests, at, elsewhere: 1 };
    }),
};
