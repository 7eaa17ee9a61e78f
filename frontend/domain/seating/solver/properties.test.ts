import * as fc from 'fast-check';

import { findBrokenInvariant } from '../../event/invariants';
import { applySeats, scoreSeats, solve } from '.';
import { arbitraryRuns } from './testing/arbitraryRuns';
import {
  brokenChairRule,
  brokenRule,
  bruteForce,
  compareTallies,
  readRequest,
  tablesOf,
  tallyOf,
} from './testing/reference';

const TINY = arbitraryRuns({ guests: 7, tables: 3, seats: 4, groups: 3 });
const MIDDLING = arbitraryRuns({ guests: 40, tables: 7, seats: 10, groups: 10 });

const check = (runs, numRuns, test) => fc.assert(fc.property(runs, test), { seed: 2027, numRuns });

it('equals the brute-force optimum on small events', () => {
  let proven = 0;
  check(TINY, 400, ({ doc, request }) => {
    const situation = readRequest(doc, request);
    const proposal = solve(doc, request);
    const tableOf = tablesOf(doc, proposal.seats);
    expect(brokenRule(situation, tableOf) ?? brokenChairRule(situation, proposal.seats)).toBeNull();
    expect(tallyOf(situation, tableOf)).toEqual(bruteForce(situation));
    if (proposal.proven) proven++;
  });
  expect(proven).toBeGreaterThan(200);
});

it('keeps every hard rule, reports its true score, and is never worse than the five steps', () => {
  check(MIDDLING, 120, ({ doc, request }) => {
    const situation = readRequest(doc, request);
    const { seats, score } = solve(doc, request);
    expect(brokenRule(situation, tablesOf(doc, seats)) ?? brokenChairRule(situation, seats)).toBeNull();
    expect(findBrokenInvariant(applySeats(doc, seats))).toBeNull();

    const tally = tallyOf(situation, tablesOf(doc, seats));
    expect(tally).toMatchObject(score);
    if (request.mode !== 'startOver') expect(scoreSeats(doc, seats)).toEqual(score);
    const firstPlan = tallyOf(situation, tablesOf(doc, solve(doc, { ...request, effort: 0 }).seats));
    expect(compareTallies(tally, firstPlan)).toBeLessThanOrEqual(0);
  });
});

it('proposes nothing on its own result, not even a chair, unless the score improves', () => {
  check(MIDDLING, 60, ({ doc, request: { seed, mode } }) => {
    const seated = applySeats(
      doc,
      solve(doc, { mode: mode === 'startOver' ? mode : 'fewestChanges', seed }).seats,
    );
    const request = { mode: 'fewestChanges', seed: seed + 1 };
    const again = applySeats(seated, solve(seated, request).seats);
    const tallyIn = ({ guests }) =>
      tallyOf(readRequest(seated, request), new Map(guests.map((g) => [g.id, g.tableId])));
    if (again !== seated) expect(compareTallies(tallyIn(again), tallyIn(seated))).toBeLessThan(0);
  });
});
