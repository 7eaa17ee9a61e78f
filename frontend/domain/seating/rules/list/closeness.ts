import { distance } from '../../../floorPlan/geometry';
import { isPairWish } from '../../../wishes/schema';
import type { Rule, Term } from '../rule';
import { guestsOfWish, placeOf } from './wish';

/** For a wish, shared among its guests. */
const PER_CENTIMETRE = 2;

/** Near is as near, and far as far, as can be. */
export const closeness: Rule = {
  terms({ facts }) {
    const known = new Map<string, Map<number, number>>();
    return facts.doc.wishes.flatMap((wish): Term | [] => {
      const guests = isPairWish(wish) ? [] : guestsOfWish(facts, wish);
      if (isPairWish(wish) || guests.length === 0) return [];
      const key = `${wish.kind} ${guests.length} ${wish.placeId}`;
      let at = known.get(key);
      if (!at) {
        const away = facts.tables.map((table) => distance(table, placeOf(facts.doc, wish.placeId)));
        const ideal = wish.kind === 'near' ? Math.min(...away) : Math.max(...away);
        const weight = PER_CENTIMETRE / Math.sqrt(guests.length);
        at = new Map(away.map((length, table) => [table, weight * Math.abs(length - ideal)]));
        known.set(key, at);
      }
      return { shape: 'place', level: 'polish', guests, at, elsewhere: 0 };
    });
  },
};
