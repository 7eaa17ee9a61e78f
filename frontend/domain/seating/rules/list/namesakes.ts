import { groupBy } from '../../../event/lookup';
import { foldText } from '../../../guests/names';
import { groupsOf } from '../people';
import type { Rule, Term } from '../rule';
import { partSizes } from './split';

/** For each two namesakes at different tables, over the number of namesakes. */
const PER_PAIR_APART = 20;
/** A smaller group has no two families in it. */
const SMALLEST_GROUP = 3;

/** In a group that is split, people of one last name are in one part. */
export const namesakes: Rule = {
  terms({ facts }) {
    const nameOf = (guest: number): string | null => facts.guests[guest].lastName || null;
    return groupsOf(facts)
      .sets.filter(
        (group) => group.length >= SMALLEST_GROUP && group.some((one) => nameOf(one) !== nameOf(group[0])),
      )
      .flatMap((group) => [
        ...groupBy(group, (guest) => nameOf(guest) && foldText(nameOf(guest) as string)).values(),
      ])
      .filter((guests) => guests.length > 1)
      .map((guests): Term => ({
        shape: 'custom',
        level: 'polish',
        guests,
        reads: 'tables',
        gathers: true,
        cost({ tableOf }) {
          const sizes = partSizes(guests, tableOf);
          let apart = guests.length * guests.length;
          for (let part = 0; part < sizes.length; part++) apart -= sizes[part] * sizes[part];
          return (PER_PAIR_APART * apart) / 2 / guests.length;
        },
      }));
  },
};
