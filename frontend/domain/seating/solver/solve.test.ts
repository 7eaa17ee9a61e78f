import { generateEvent } from '@/scripts/generateEvent';
import { buildEvent, times } from '@/testing/buildEvent';

import { applySeats, arrangeChairs, isProven, newCompanions, solve, solveInSlices } from '.';
import { family, forEachSeed, seatedAt, tablesSeating } from './testing/helpers';
import { brokenChairRule, brokenRule, readRequest, tablesOf } from './testing/reference';

const FEWEST = { mode: 'fewestChanges', seed: 1 };
const PERFECT = { evicted: 0, broken: 0, confirmedOut: 0, unseated: 0, harm: 0, unmet: 0, moves: 0 };

describe('generated events', () => {
  it.each([
    ['wedding', 200, {}],
    ['banquet', 250, { unseated: 0 }],
    ['late-change', 300, { unseated: 0, harm: 0 }],
    ['full-house', 300, PERFECT],
    ['overbooked', 260, { ...PERFECT, unseated: 26 }],
    ['networking', 240, PERFECT],
    ['graph', 450, PERFECT],
  ])('reaches a proven optimum on a %s of %i', (kind, guests, planted) => {
    for (const seed of [1, 2, 3]) {
      const doc = generateEvent({ kind, guests, seed });
      const { seats, score, proven } = solve(doc, FEWEST);
      const situation = readRequest(doc, FEWEST);
      expect(brokenRule(situation, tablesOf(doc, seats)) ?? brokenChairRule(situation, seats)).toBeNull();
      expect({ ...score, proven: isProven({ proven }, 'moves') }).toMatchObject({
        evicted: 0,
        confirmedOut: 0,
        ...planted,
        proven: true,
      });
    }
  });

  it('gives the same plan for the same seed, in slices or not, and another for another', () => {
    const doc = generateEvent({ kind: 'wedding', guests: 500, seed: 1 });
    const progress = [];
    const run = solveInSlices(doc, FEWEST);
    let slice = run.next();
    for (; !slice.done; slice = run.next()) progress.push(slice.value);
    expect(slice.value).toEqual(solve(doc, FEWEST));
    expect(progress.length).toBeGreaterThan(5);
    expect([0, ...progress, 1]).toEqual([0, ...progress, 1].sort((a, b) => a - b));

    const other = solve(doc, { ...FEWEST, seed: 2 });
    expect(other.score).toMatchObject({ ...slice.value.score, comfort: expect.any(Number) });
    expect(tablesOf(doc, other.seats)).not.toEqual(tablesOf(doc, slice.value.seats));
  });
});

describe('classic colouring graphs', () => {
  const edges = (count, areJoined) =>
    times(count, (a) => times(a, (b) => (areJoined(a, b) ? [[a, b]] : [])).flat()).flat();
  const queens = (side) =>
    edges(side * side, (a, b) => {
      const [across, down] = [(a % side) - (b % side), Math.floor(a / side) - Math.floor(b / side)];
      return across === 0 || down === 0 || Math.abs(across) === Math.abs(down);
    });
  /** Mycielski's construction, which needs one more colour at each step and never has a triangle. */
  function mycielski(count) {
    if (count === 2) return [[0, 1]];
    const half = (count - 1) / 2;
    const shadowed = mycielski(half).flatMap(([a, b]) => [
      [a, b],
      [a + half, b],
      [a, b + half],
    ]);
    return [...shadowed, ...times(half, (index) => [half + index, count - 1])];
  }

  it.each([
    ['7 by 7 queens', 49, 7, queens(7)],
    ['8 by 8 queens', 64, 9, queens(8)],
    ['Mycielski', 47, 6, mycielski(47)],
  ])('seats the %s graph at the fewest and smallest tables', (_, guests, tables, pairs) => {
    const doc = buildEvent({
      guests: times(guests),
      tables: times(tables, () => ({ seats: Math.ceil(guests / tables) })),
      separations: pairs.map((pair) => pair.map((guest) => `g${guest + 1}`)),
    });
    const { seats, score } = solve(doc, FEWEST);
    expect(score).toMatchObject(PERFECT);
    expect(brokenRule(readRequest(doc, FEWEST), tablesOf(doc, seats))).toBeNull();
  });
});

describe('modes', () => {
  // A couple fits only if one of the two single guests changes table.
  const guests = [...seatedAt('t1', [{}]), ...seatedAt('t2', [{}]), ...family('f1', 2)];
  const doc = buildEvent({ groups: times(1), guests, tables: tablesSeating(2, 2) });

  it.each([
    ['fewestChanges', { harm: 0, moves: 1 }],
    ['fillEmpty', { harm: 3, moves: 0 }],
    ['startOver', { harm: 0, moves: 0 }],
  ])('%s scores %j', (mode, score) => {
    const proposal = solve(doc, { mode, seed: 1 });
    expect(proposal.score).toMatchObject({ ...PERFECT, ...score });
    expect(isProven(proposal, 'moves')).toBe(true);
  });

  it('gives a pending guest’s seat to a confirmed one only when starting over', () => {
    const full = buildEvent({
      guests: [...seatedAt('t1', [{ status: 'pending' }]), {}],
      tables: tablesSeating(1),
    });
    expect([...solve(full, FEWEST).seats.keys()]).toEqual(['g1']);
    expect([...solve(full, { mode: 'startOver', seed: 1 }).seats.keys()]).toEqual(['g2']);
  });

  it('seats only those who are joining, and only in scope', () => {
    const { seats } = solve(doc, { ...FEWEST, tableIds: ['t2'], joining: new Set(['g4']) });
    expect(Object.fromEntries(tablesOf(doc, seats))).toEqual({ g1: 't1', g2: 't2', g3: null, g4: 't2' });
  });

  it('has nothing to do with no tables or no guests', () => {
    for (const empty of [buildEvent({ guests: times(3) }), buildEvent({ tables: times(2) })])
      expect(solve(empty, FEWEST)).toMatchObject({ seats: new Map(), proven: 'all' });
  });
});

describe('rules that the planner broke', () => {
  const guests = seatedAt('t1', times(3));

  it('mends an overfull table and a broken separation with one move', () => {
    const doc = buildEvent({ guests, separations: [['g1', 'g2']], tables: tablesSeating(2, 2) });
    forEachSeed(doc, {}, ({ tableOf, score }) => {
      expect(tableOf('g1')).not.toBe(tableOf('g2'));
      expect(score).toMatchObject({ ...PERFECT, moves: 1 });
    });
  });

  it('leaves them when mending would cost someone their seat', () => {
    const doc = buildEvent({ guests, separations: [['g1', 'g2']], tables: tablesSeating(2) });
    expect(applySeats(doc, solve(doc, FEWEST).seats)).toBe(doc);
  });

  it('never breaks a separation to seat someone', () => {
    const doc = buildEvent({ guests: [...guests, {}], separations: [['g1', 'g4']], tables: times(1) });
    expect(solve(doc, FEWEST).seats.has('g4')).toBe(false);
  });
});

describe('choices', () => {
  const guests = [...seatedAt('t1', [{}, { locked: true }]), ...seatedAt('t2', [{}, {}])];
  const doc = buildEvent({ guests, tables: tablesSeating(2, 2) });
  const tablesWith = (mode, choices) => [
    ...tablesOf(doc, solve(doc, { mode, seed: 1, choices: new Map(Object.entries(choices)) }).seats).values(),
  ];

  it('re-solves the rest around them', () => {
    expect(tablesWith('fewestChanges', { g3: 't1' })).toEqual(['t2', 't1', 't1', 't2']);
  });

  it('lets two guests change places though nobody else may move', () => {
    expect(tablesWith('fillEmpty', { g1: 't2', g3: 't1' })).toEqual(['t2', 't1', 't1', 't2']);
  });

  it('ignores one that would overfill a table or move a locked guest', () => {
    expect(tablesWith('fillEmpty', { g3: 't1', g2: 't2' })).toEqual(['t1', 't1', 't2', 't2']);
  });
});

describe('unlike', () => {
  it.each(['circles', 'wedding'])('gives other companions at a %s, about as good', (kind) => {
    const doc = generateEvent({ kind, guests: 80, seed: 1 });
    const first = solve(doc, FEWEST);
    const { seats, score } = solve(doc, { ...FEWEST, unlike: [first.seats] });
    expect(newCompanions(first.seats, seats)).toBeGreaterThan(15);
    expect(score).toMatchObject({ ...first.score, comfort: expect.any(Number) });
    expect(score.comfort).toBeGreaterThanOrEqual(Math.min(0.95 * first.score.comfort, first.score.comfort));
  });

  it('keeps the plan when every other scores worse', () => {
    const doc = buildEvent({ groups: times(1), guests: family('f1', 4), tables: tablesSeating(3, 4) });
    const first = solve(doc, FEWEST);
    expect(solve(doc, { ...FEWEST, unlike: [first.seats] }).seats).toEqual(first.seats);
  });

  it('sees no new companions in the same tables renumbered', () => {
    const seats = (...tables) => new Map(tables.map((tableId, index) => [`g${index}`, { tableId }]));
    expect(newCompanions(seats('a', 'a', 'b', 'b'), seats('b', 'b', 'a', 'a'))).toBe(0);
    expect(newCompanions(seats('a', 'a', 'b', 'b'), seats('a', 'b', 'a', 'b'))).toBe(4);
  });
});

it('arranges chairs for tables that are already settled', () => {
  const doc = buildEvent({ guests: [...seatedAt('t1', [{}]), {}, {}], tables: tablesSeating(2) });
  const seats = arrangeChairs(doc, FEWEST, new Map(['g1', 'g2'].map((id) => [id, 't1'])));
  expect([...seats].map(([id, seat]) => [id, seat.seatIndex])).toEqual([
    ['g1', 0],
    ['g2', 1],
  ]);
});
