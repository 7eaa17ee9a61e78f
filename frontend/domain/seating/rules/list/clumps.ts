import { circlesOf } from '../people';
import type { Rule, Term } from '../rule';

const PER_PAIR = 10;

/** The members of a mixed circle are spread out. */
export const clumps: Rule = {
  terms: ({ facts }) =>
    circlesOf(facts).mixed.map((guests): Term => ({
      shape: 'pairs',
      level: 'comfort',
      guests,
      weight: PER_PAIR,
    })),
};
