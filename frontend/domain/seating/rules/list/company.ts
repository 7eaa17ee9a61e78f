import { circlesOf, MOST_ACQUAINTED } from '../people';
import type { Rule, Term } from '../rule';

const CLOSE_CIRCLE = 16;

const closeness = (size: number): number => (size <= CLOSE_CIRCLE ? 4 : size <= MOST_ACQUAINTED ? 2 : 1);

/** The members of a circle sit together, and more so the smaller it is. */
export const company: Rule = {
  terms: ({ facts }) =>
    circlesOf(facts).social.map((guests): Term => ({
      shape: 'pairs',
      level: 'comfort',
      guests,
      weight: -closeness(guests.length),
    })),
};
