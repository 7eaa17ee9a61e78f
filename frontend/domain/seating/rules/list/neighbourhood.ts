import { circlesOf, MOST_ACQUAINTED, householdsOf } from '../people';
import type { Rule, Term } from '../rule';

// For each guest, and each square metre of their squared distance from the middle of their set.
const IN_GROUP = 2;
const IN_CIRCLE = 0.25;
const ON_SIDE = 0.04;

const spread = (guests: number[], weight: number): Term => ({
  shape: 'spread',
  level: 'polish',
  guests,
  weight: weight / guests.length,
});

/** The tables of one circle, or of one group, stand together. */
export const neighbourhood: Rule = {
  terms: ({ facts }) => [
    ...householdsOf(facts)
      .sets.filter((guests) => guests.length > 1)
      .map((guests) => spread(guests, IN_GROUP)),
    ...circlesOf(facts).social.map((guests) =>
      spread(guests, guests.length > MOST_ACQUAINTED ? ON_SIDE : IN_CIRCLE),
    ),
  ],
};
