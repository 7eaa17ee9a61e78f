import type { Guest } from '../../../event/schema';
import { fullName } from '../../../guests/names';
import { guestsAmong, sittingOf } from '../facts';
import type { Found, Level, Term, ToldRule } from '../rule';
import { splitsOf } from './split';

interface Unseated extends Found {
  kind: 'unseated';
  guest: Guest;
}

/** Everyone has a seat: first those who had one, then the confirmed. */
export const unseated: ToldRule<Unseated> = {
  kind: 'unseated',
  isAdvice: false,
  remedies: ['move', 'addChairs', 'addTables'],

  terms({ facts: { guests, nowhere }, home }) {
    const everyone = guests.map((_, guest) => guest);
    const term = (level: Level, counts: (guest: number) => boolean): Term => ({
      shape: 'place',
      level,
      guests: everyone.filter(counts),
      at: new Map([[nowhere, 1]]),
      elsewhere: 0,
    });
    return [
      term('evicted', (guest) => home[guest] !== nowhere),
      term('confirmedOut', (guest) => guests[guest].status === 'confirmed'),
      term('unseated', () => true),
    ];
  },

  // A guest whose want of a seat is part of a split is named there, and not again here.
  find(facts) {
    const named = new Set(splitsOf(facts).flatMap((split) => split.waiting));
    return guestsAmong(facts, sittingOf(facts)[facts.nowhere])
      .filter((guest) => !named.has(guest))
      .map((guest) => {
        return {
          kind: 'unseated',
          key: `unseated:${guest.id}`,
          guest,
          guests: [guest],
          tables: [],
          extent: 1,
        };
      });
  },

  describe: ({ guest }, _, t) => t('rules.unseated', { name: fullName(guest) }),
};
