import * as fc from 'fast-check';

import { buildEvent, times } from '@/testing/buildEvent';

import { finish } from '../../../../work';
import { Effort } from '../../effort';
import { buildModel } from '../model';
import { surveyVenue } from '../parties';
import { Plan } from '../plan';
import { readSituation } from '../../situation';
import { arbitraryRuns } from '../../testing/arbitraryRuns';
import { family, seatedAt, tablesSeating } from '../../testing/helpers';
import { bruteForce, compareTiers, TIERS, readRequest } from '../../testing/reference';
import { boundByCount, boundBySize } from '.';

function boundOf(doc, request, steps) {
  const effort = new Effort();
  const held = finish(
    Plan.ofHeldGuests(finish(buildModel(finish(readSituation(doc, request, effort)), effort)), effort),
  );
  const venue = surveyVenue(held);
  const counted = finish(boundByCount(venue, held));
  return finish(boundBySize(venue, counted, effort.spent + steps)).score;
}

it('never puts the bound above the brute-force optimum, even when its solving is cut short', () => {
  const runs = arbitraryRuns({ guests: 7, tables: 3, seats: 5, groups: 3 });
  fc.assert(
    fc.property(runs, fc.constantFrom(0, 1500, Infinity), ({ doc, request: drawn }, steps) => {
      const request = { ...drawn, mend: new Set(doc.groups.map(({ id }) => id)) };
      const optimum = bruteForce(readRequest(doc, request));
      expect(
        compareTiers(
          boundOf(doc, request, steps),
          optimum,
          TIERS.filter((tier) => tier !== 'unmet'),
        ),
      ).toBeLessThanOrEqual(0);
    }),
    { seed: 2027, numRuns: 600 },
  );
});

const THREE_APART = [
  ['g1', 'g2'],
  ['g1', 'g3'],
  ['g2', 'g3'],
];
const families = (...sizes) => sizes.flatMap((size, index) => family(`f${index + 1}`, size));

it.each([
  ['too few seats', { guests: [...times(3), { status: 'pending' }] }, [2], { confirmedOut: 1, unseated: 2 }],
  [
    'more separated guests than tables',
    { guests: times(3), separations: THREE_APART },
    [4, 4],
    { unseated: 1 },
  ],
  ['a group larger than any table', { guests: families(9) }, [4, 4, 4], { harm: 2 }],
  [
    'a separation in a group of three',
    { guests: families(3), separations: [['g1', 'g2']] },
    [4, 4],
    { harm: 2 },
  ],
  ['groups too large to share a table', { guests: families(6, 6, 6) }, [10, 10], { harm: 1 }],
  [
    'free seats too scattered for a newcomer’s group',
    { guests: [...['t1', 't2', 't3'].flatMap((table) => seatedAt(table, times(3))), ...families(3)] },
    [4, 4, 4],
    { harm: 0, moves: 2 },
  ],
])('sees what %s must cost', (_, parts, seats, cost) => {
  const doc = buildEvent({ groups: times(3), tables: tablesSeating(...seats), ...parts });
  expect(boundOf(doc, { mode: 'fewestChanges', seed: 1 }, Infinity)).toMatchObject(cost);
});
