import { cachedBy } from '../../../event/lookup';
import type { Table } from '../../../event/schema';
import { distance as between } from '../../../floorPlan/geometry';
import { chairPositions } from '../../../floorPlan/tableLayout';
import { NONE } from '../facts';
import type { Rule, Term } from '../rule';
import { separatedPairs } from './separation';

/** Two guests who each have more separations than this have nowhere to go. */
const MOST_SEPARATIONS = 3;
/** Over the centimetres between their tables, and a little, so that the first few metres matter most. */
const AT_CLOSE_TABLES = 15_000;
/** Centimetres between chairs, below which their guests sit back to back or nearly. */
const EARSHOT = 250;
const PER_CENTIMETRE_IN_EARSHOT = 0.02;

const chairsOf = cachedBy((table: Table) => chairPositions(table));

/** Separated guests are as far apart as the room allows, and never back to back. */
export const distance: Rule = {
  terms({ facts }) {
    const { tables, nowhere } = facts;
    const pairs = separatedPairs(facts);
    const counts = facts.guests.map(() => 0);
    for (const { guests } of pairs) {
      counts[guests[0]]++;
      counts[guests[1]]++;
    }
    return pairs
      .filter(({ guests }) => Math.min(counts[guests[0]], counts[guests[1]]) <= MOST_SEPARATIONS)
      .flatMap(({ guests }): Term[] => {
        const [a, b] = guests;
        return [
          {
            shape: 'custom',
            level: 'polish',
            guests,
            reads: 'tables',
            cost: ({ tableOf }) =>
              tableOf[a] === nowhere || tableOf[b] === nowhere
                ? 0
                : AT_CLOSE_TABLES / (200 + between(tables[tableOf[a]], tables[tableOf[b]])),
          },
          {
            shape: 'custom',
            level: 'polish',
            guests,
            reads: 'chairs',
            cost({ tableOf, chairOf }) {
              if (chairOf[a] === NONE || chairOf[b] === NONE) return 0;
              const one = chairsOf(tables[tableOf[a]])[chairOf[a]];
              const other = chairsOf(tables[tableOf[b]])[chairOf[b]];
              return one && other
                ? PER_CENTIMETRE_IN_EARSHOT * Math.max(0, EARSHOT - between(one, other))
                : 0;
            },
          },
        ];
      });
  },
};
