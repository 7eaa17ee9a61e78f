import { byId, groupBy } from '../../../event/lookup';
import { guestNames } from '../../../event/naming';
import type { Circle, Table } from '../../../event/schema';
import { guestsAmong, sittingOf } from '../facts';
import { reservationsOf } from '../people';
import type { Found, Term, ToldRule } from '../rule';

interface Outsiders extends Found {
  kind: 'outsider';
  table: Table;
  circle: Circle;
}

/** A reserved table is for its circle alone. */
export const outsider: ToldRule<Outsiders> = {
  kind: 'outsider',
  isAdvice: false,
  remedies: ['move', 'joinCircle', 'releaseTable'],

  terms({ facts }) {
    if (facts.tables.every((table) => table.reservedFor === null)) return [];
    const reservations = reservationsOf(facts);
    return [...groupBy(reservations.keys(), (guest) => reservations[guest])].map(([own, guests]): Term => {
      const at = new Map<number, number>();
      facts.tables.forEach(({ reservedFor }, table) => {
        if (reservedFor !== null && !own.includes(reservedFor)) at.set(table, 1);
      });
      return { shape: 'place', level: 'broken', subject: { kind: 'outsider' }, guests, at, elsewhere: 0 };
    });
  },

  find: (facts) =>
    facts.tables.flatMap((table, index): Outsiders | [] => {
      const circle = byId(facts.doc.circles).get(table.reservedFor ?? '');
      if (!circle) return [];
      const seated = guestsAmong(facts, sittingOf(facts)[index]);
      const guests = seated.filter((guest) => !guest.circleIds.includes(circle.id));
      if (guests.length === 0) return [];
      const key = `outsider:${table.id}`;
      return { kind: 'outsider', key, table, circle, guests, tables: [table], extent: guests.length };
    }),

  describe: ({ guests, table, circle }, _, t) =>
    t('rules.outsider', {
      names: guestNames(guests, t),
      count: guests.length,
      table: table.name,
      circle: circle.name,
    }),
};
