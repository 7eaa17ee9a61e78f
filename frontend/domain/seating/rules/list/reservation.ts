import { byId, groupBy } from '../../../event/lookup';
import { guestNames } from '../../../event/naming';
import type { Circle } from '../../../event/schema';
import { guestsAmong, seatingOf, tablesOf } from '../facts';
import { reservationsOf } from '../people';
import type { Found, Term, ToldRule } from '../rule';

/** Its guests are the circle's members who sit at some other table. */
interface Astray extends Found {
  kind: 'reservation';
  circle: Circle;
}

/** The members of a circle that has a reserved table sit there. */
export const reservation: ToldRule<Astray> = {
  kind: 'reservation',
  isAdvice: false,
  remedies: ['move', 'addChairs', 'releaseTable'],

  terms({ facts }) {
    const reservations = reservationsOf(facts);
    const alike = groupBy(reservations.keys(), (guest) =>
      reservations[guest].length > 0 ? reservations[guest] : null,
    );
    return [...alike].map(([own, guests]): Term => {
      const at = new Map<number, number>();
      facts.tables.forEach(({ reservedFor }, table) => {
        if (reservedFor !== null && own.includes(reservedFor)) at.set(table, 0);
      });
      return { shape: 'place', level: 'unmet', subject: { kind: 'reservation' }, guests, at, elsewhere: 1 };
    });
  },

  find(facts) {
    const reservations = reservationsOf(facts);
    const { tableOf } = seatingOf(facts);
    const astray = groupBy(reservations.keys(), (guest) => {
      const table = facts.tables[tableOf[guest]];
      const own = reservations[guest];
      return own.length > 0 && table && !own.includes(table.reservedFor ?? '') ? own[0] : null;
    });
    return [...astray].map(([circleId, guests]) => ({
      kind: 'reservation',
      key: `reservation:${circleId}`,
      circle: byId(facts.doc.circles).get(circleId) as Circle,
      guests: guestsAmong(facts, guests),
      tables: tablesOf(facts, guests),
      extent: guests.length,
    }));
  },

  describe: ({ guests, circle }, _, t) =>
    t('rules.reservation', { names: guestNames(guests, t), count: guests.length, circle: circle.name }),
};
