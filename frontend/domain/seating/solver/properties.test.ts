import * as fc from 'fast-check';

import { buildEvent, times } from '@/testing/buildEvent';

import { findBrokenInvariant } from '../../event/invariants';
import { compareAbove, compareScores, findIssues, scoreEvent } from '../rules';
import { finish } from '../../work';
import { applySeats, isProven, mendInSlices, scoreSeats, solve } from '.';
import { arbitraryRuns } from './testing/arbitraryRuns';
import {
  brokenChairRule,
  brokenRule,
  bruteForce,
  compareTiers,
  readRequest,
  scoreOf,
  tablesOf,
  TIERS,
} from './testing/reference';

const TINY = arbitraryRuns({ guests: 7, tables: 3, seats: 4, groups: 3 });
const MIDDLING = arbitraryRuns({ guests: 40, tables: 7, seats: 10, groups: 10 });
const AIM = { asAim: true };

const check = (runs, numRuns, test) =>
  fc.assert(fc.property(runs, test), { seed: 2027, numRuns, endOnFailure: true });

it('equals the brute-force optimum on small events, and claims no more than is true', () => {
  let proven = 0;
  check(TINY, 300, ({ doc, request }) => {
    const situation = readRequest(doc, request);
    const proposal = solve(doc, request);
    const tableOf = tablesOf(doc, proposal.seats);
    expect(brokenRule(situation, tableOf) ?? brokenChairRule(situation, proposal.seats)).toBeNull();
    expect(scoreOf(situation, tableOf, AIM)).toEqual(bruteForce(situation, AIM));
    const claimed = TIERS.filter((tier) => isProven(proposal, tier));
    expect(compareTiers(scoreOf(situation, tableOf), bruteForce(situation), claimed)).toBe(0);
    if (isProven(proposal, 'harm')) proven++;
  });
  expect(proven).toBeGreaterThan(100);
});

it('equals the best of every way to give out the chairs, comfort included', () => {
  const guest = fc.record({
    groupId: fc.constantFrom(null, null, 'f1', 'f2'),
    circleIds: fc.subarray(['c1', 'c2', 'c3']),
    meal: fc.constantFrom('standard', 'standard', 'kids'),
  });
  const events = fc.record({
    guests: fc.array(guest, { minLength: 5, maxLength: 5 }),
    shape: fc.constantFrom('round', 'rect'),
    kinds: fc.array(fc.constantFrom('sameTable', 'beside', 'notBeside'), { maxLength: 2 }),
  });
  check(events, 25, ({ guests, shape, kinds }) => {
    const doc = buildEvent({
      guests,
      groups: times(2),
      circles: [{}, {}, { mix: true }],
      tables: [{ shape, seats: 4 }, { seats: 2 }],
      wishes: kinds.map((kind, index) => ({ kind, guestAId: 'g1', guestBId: `g${index + 2}` })),
    });
    const chairs = doc.tables.flatMap(({ id, seats }) =>
      times(seats, (seatIndex) => ({ tableId: id, seatIndex })),
    );
    const orders = (left) =>
      left.length === 1
        ? [[]]
        : left.flatMap((chair) =>
            orders(left.filter((other) => other !== chair)).map((rest) => [chair, ...rest]),
          );
    const scores = orders(chairs).map((order) =>
      scoreSeats(doc, new Map(order.map((seat, index) => [`g${index + 1}`, seat]))),
    );
    expect(solve(doc, { mode: 'fewestChanges', seed: 1 }).score).toEqual(scores.sort(compareScores)[0]);
  });
});

it('keeps every hard rule, reports its true score, and is never worse than its first plan', () => {
  check(MIDDLING, 100, ({ doc, request }) => {
    const situation = readRequest(doc, request);
    const { seats, score } = solve(doc, { ...request, effort: 0.2 });
    expect(brokenRule(situation, tablesOf(doc, seats)) ?? brokenChairRule(situation, seats)).toBeNull();
    expect(findBrokenInvariant(applySeats(doc, seats))).toBeNull();

    // A locked guest who is past the last chair breaks a rule that tables alone do not show.
    const { broken, ...others } = scoreOf(situation, tablesOf(doc, seats));
    expect(score).toMatchObject(others);
    expect(score.broken).toBeGreaterThanOrEqual(broken);
    if (request.mode !== 'startOver') expect(scoreSeats(doc, seats)).toEqual(score);
    const [aim, first] = [seats, solve(doc, { ...request, effort: 0 }).seats].map((some) =>
      scoreOf(situation, tablesOf(doc, some), AIM),
    );
    expect(compareTiers(aim, first)).toBeLessThanOrEqual(0);
  });
});

it('keeps every hard rule when it starts from a plan that the request no longer allows', () => {
  check(MIDDLING, 60, ({ doc, request }) => {
    const near = solve(doc, { mode: 'startOver', seed: 1, effort: 0 }).seats;
    const situation = readRequest(doc, request);
    const { seats } = solve(doc, { ...request, near, effort: 0.2 });
    expect(brokenRule(situation, tablesOf(doc, seats)) ?? brokenChairRule(situation, seats)).toBeNull();
  });
});

it('proposes nothing on its own result, not even a chair, unless the score improves', () => {
  check(MIDDLING, 40, ({ doc, request: { seed, mode } }) => {
    const first = solve(doc, { mode: mode === 'startOver' ? mode : 'fewestChanges', seed, effort: 0.2 });
    const seated = applySeats(doc, first.seats);
    const again = applySeats(
      seated,
      solve(seated, { mode: 'fewestChanges', seed: seed + 1, effort: 0.2 }).seats,
    );
    if (again !== seated)
      expect(compareScores(scoreEvent(seated, again), scoreEvent(seated))).toBeLessThan(0);
  });
});

it('mends an issue only by leaving the score better, with nobody unseated and no lock moved', () => {
  let mended = 0;
  check(fc.tuple(MIDDLING, fc.nat()), 60, ([{ doc }, pick]) => {
    const issues = findIssues(doc);
    const issue = issues[pick % issues.length];
    const mend = issue && finish(mendInSlices(doc, issue, { mostMoves: 6 }));
    if (!mend) return;
    mended++;
    const score = scoreEvent(doc, mend.doc);
    expect(compareAbove('moves', score, scoreEvent(doc))).toBeLessThan(0);
    expect(score).toMatchObject({ evicted: 0, moves: mend.moves });
    expect(mend.moves).toBeLessThanOrEqual(6);
    const situation = readRequest(doc, { mode: 'fewestChanges' });
    expect(brokenRule(situation, tablesOf(doc, mend.seats)) ?? findBrokenInvariant(mend.doc)).toBeNull();
    for (const guest of doc.guests.filter(({ id }) => situation.bolted.has(id)))
      expect(mend.doc.guests).toContain(guest);
  });
  expect(mended).toBeGreaterThan(20);
});
