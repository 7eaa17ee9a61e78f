import * as fc from 'fast-check';

import { Effort } from '../effort';
import { buildModel } from '../model';
import { surveyVenue } from '../parties';
import { Plan } from '../plan';
import { finish } from '../solve';
import { arbitraryRuns } from '../testing/arbitraryRuns';
import { bruteForce, compareTallies, readRequest } from '../testing/reference';
import { countFloor, raiseFloor } from '.';

function floorOf(doc, request, steps) {
  const effort = new Effort();
  const held = finish(Plan.ofHeldGuests(finish(buildModel(doc, request, effort)), effort));
  const venue = surveyVenue(held);
  const counted = finish(countFloor(venue, held));
  return finish(raiseFloor(venue, counted, effort.spent + steps)).tally;
}

it('never puts the floor above the brute-force optimum, even when its solving is cut short', () => {
  const runs = arbitraryRuns({ guests: 7, tables: 3, seats: 5, groups: 3 });
  fc.assert(
    fc.property(runs, fc.constantFrom(0, 1500, Infinity), ({ doc, request }, steps) => {
      const optimum = bruteForce(readRequest(doc, request));
      expect(compareTallies(floorOf(doc, request, steps), optimum)).toBeLessThanOrEqual(0);
    }),
    { seed: 2027, numRuns: 600 },
  );
});
