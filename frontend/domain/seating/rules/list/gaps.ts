import { adjacentChairs, neighboursOf } from '../chairs';
import { NONE, type Seating } from '../facts';
import { partiesOf } from '../people';
import type { Rule, Term } from '../rule';

const PER_GAP = 50;

/** The party's clusters past the first at each of its tables. `order` is the party, and gets reordered. */
function countGaps(order: number[], adjacent: number[][][], { tableOf, chairOf }: Seating): number {
  let gaps = 0;
  // A breadth-first search, in which the guests before `reached` are in the clusters found so far.
  for (let next = 0, reached = 0; next < order.length; next++) {
    const table = tableOf[order[next]];
    const chair = chairOf[order[next]];
    if (next === reached) {
      reached++;
      if (chair === NONE) continue;
      let earlier = 0;
      while (tableOf[order[earlier]] !== table) earlier++;
      if (earlier < next) gaps++;
    }
    const chairs = adjacent[table][chair];
    if (chairs === undefined) continue;
    for (let index = reached; index < order.length; index++) {
      const other = order[index];
      if (tableOf[other] !== table || !chairs.includes(chairOf[other])) continue;
      order[index] = order[reached];
      order[reached++] = other;
    }
  }
  return gaps;
}

/** A group's chairs are side by side, or face each other. */
export const gaps: Rule = {
  terms({ facts }) {
    const adjacent = neighboursOf(facts.tables).map(adjacentChairs);
    return partiesOf(facts)
      .sets.filter((guests) => guests.length > 1)
      .map((guests): Term => {
        const order = guests.slice();
        return {
          shape: 'custom',
          level: 'comfort',
          guests,
          reads: 'chairs',
          cost: (seating) => PER_GAP * countGaps(order, adjacent, seating),
        };
      });
  },
};
