import { generateEvent } from '@/scripts/generateEvent';
import { buildEvent, times } from '@/testing/buildEvent';

import { findAdvice, findIssues, rankTables } from '../rules';
import { finish } from '../../work';
import { applySeats, isProven, mendInSlices, solve } from '.';
import { family, forEachSeed, seatedAt, tablesSeating } from './testing/helpers';
import { brokenChairRule, brokenRule, readRequest, tablesOf } from './testing/reference';

const FEWEST = { mode: 'fewestChanges', seed: 1 };
const reseated = (a, b) => [...a].filter(([id, { tableId }]) => b.get(id)?.tableId !== tableId).length;

describe('generated events', () => {
  it.each([
    ['circles', 120],
    ['late-circles', 120],
    ['sponsors', 150],
    ['mix', 90],
    ['long-tables', 46],
    ['horseshoe', 120],
    ['friends', 100],
  ])('meets every wish at %s of %i, and outdoes its first plan', (kind, guests) => {
    const doc = generateEvent({ kind, guests, seed: 1 });
    const { seats, score } = solve(doc, FEWEST);
    const situation = readRequest(doc, FEWEST);
    expect(brokenRule(situation, tablesOf(doc, seats)) ?? brokenChairRule(situation, seats)).toBeNull();
    expect(findIssues(applySeats(doc, seats))).toEqual([]);
    if (kind === 'late-circles') expect(score.moves).toBeLessThan(15);
    else expect(score.comfort).toBeGreaterThan(solve(doc, { ...FEWEST, effort: 0 }).score.comfort);
  });

  it('finds a planted plan in which each circle has a table to itself', () => {
    const guests = times(96, (index) => ({ circleIds: [`c${(index % 12) + 1}`] }));
    const doc = buildEvent({ guests, circles: times(12), tables: times(12) });
    expect(solve(doc, FEWEST).score.comfort).toBe(12 * 28 * 4);
  });
});

describe('what is claimed', () => {
  it('is never that no plan is better when there is company to be had', () => {
    const proposal = solve(generateEvent({ kind: 'friends', guests: 30, seed: 1 }), FEWEST);
    expect([isProven(proposal, 'harm'), isProven(proposal, 'comfort')]).toEqual([true, false]);
  });

  it('stops at a wish that is not met', () => {
    const wishes = [{ kind: 'beside', guestAId: 'g1', guestBId: 'g2' }];
    const doc = buildEvent({
      wishes,
      guests: times(4),
      separations: [['g1', 'g2']],
      tables: tablesSeating(2, 2),
    });
    expect(solve(doc, FEWEST).proven).toBe('harm');
  });
});

describe('an old split', () => {
  const eventWith = (part) =>
    buildEvent({
      groups: times(1),
      tables: tablesSeating(10, 10),
      guests: [...seatedAt('t1', family('f1', 5)), ...seatedAt('t2', family('f1', part))],
    });

  it('is mended where that takes three moves or fewer', () => {
    forEachSeed(eventWith(3), {}, ({ score }) => expect(score).toMatchObject({ harm: 0, moves: 3 }));
    forEachSeed(eventWith(4), {}, (proposal) => {
      expect(proposal.score).toMatchObject({ harm: 1, moves: 0 });
      expect(isProven(proposal, 'harm')).toBe(false);
    });
  });

  it('is mended at any price when that is asked for', () => {
    const doc = eventWith(4);
    expect(solve(doc, { ...FEWEST, mend: new Set(['f1']) }).score).toMatchObject({ harm: 0, moves: 4 });
    const [split] = findIssues(doc);
    expect(finish(mendInSlices(doc, split))).toMatchObject({ moves: 4, isWhole: true });
    expect(finish(mendInSlices(doc, split, { mostMoves: 3 }))).toBeNull();
  });
});

it('leaves out whole pending families when seats are short', () => {
  const guests = [5, 4, 4, 3, 3, 2].flatMap((size, index) =>
    family(`f${index + 1}`, size, { status: 'pending' }),
  );
  forEachSeed(buildEvent({ groups: times(6), guests, tables: times(2) }), {}, ({ score }) =>
    expect(score).toMatchObject({ unseated: 5, harm: 0 }),
  );
});

describe('a choice in the preview', () => {
  const doc = generateEvent({ kind: 'circles', guests: 150, seed: 2 });

  it('reseats few guests, and three among friends leave the plan about as good as a fresh one', () => {
    const choices = new Map();
    let shown = solve(doc, FEWEST);
    const friendsTable = ({ id }) =>
      rankTables(applySeats(doc, shown.seats), [id]).find(
        (fit) => !fit.isPresent && fit.breaks.length === 0 && fit.known.length > 1,
      );
    while (choices.size < 3) {
      const guest = doc.guests.find(
        (one) => one.groupId === null && !choices.has(one.id) && friendsTable(one),
      );
      choices.set(guest.id, friendsTable(guest).table.id);
      const next = solve(doc, { ...FEWEST, choices, near: shown.seats });
      expect(reseated(shown.seats, next.seats)).toBeLessThanOrEqual(15);
      shown = next;
    }
    expect(shown.score.comfort).toBeGreaterThan(0.95 * solve(doc, { ...FEWEST, choices }).score.comfort);
  });

  it('changes nothing, not even a chair, when it asks for nothing new', () => {
    const { seats } = solve(doc, { ...FEWEST, effort: 0.3 });
    expect(solve(doc, { ...FEWEST, near: seats }).seats).toEqual(seats);
  });

  it('holds a guest to a table and not to their saved chair', () => {
    const saved = buildEvent({ guests: seatedAt('t1', times(2)), tables: times(1) });
    const near = new Map(['g2', 'g1'].map((id, seatIndex) => [id, { tableId: 't1', seatIndex }]));
    expect(solve(saved, { ...FEWEST, near, choices: new Map([['g1', 't1']]) }).seats).toEqual(near);
  });
});

describe('mending one finding', () => {
  it('moves a family whole to an empty table, and leaves other issues as they are', () => {
    const doc = buildEvent({
      groups: times(2),
      tables: tablesSeating(4, 4, 4),
      guests: [...seatedAt('t1', [...family('f1', 3), ...family('f2', 2)]), ...seatedAt('t2', times(4)), {}],
      separations: [['g6', 'g7']],
    });
    const mend = finish(mendInSlices(doc, findIssues(doc)[0]));
    expect(mend.moves).toBe(2);
    expect(findIssues(mend.doc).map(({ kind }) => kind)).toEqual(['separation', 'unseated']);
  });

  it('takes a move for advice, which a whole run would not', () => {
    const friend = { circleIds: ['c1'] };
    const doc = buildEvent({
      circles: times(1),
      tables: tablesSeating(4, 4),
      guests: [...seatedAt('t1', [friend, {}, {}]), ...seatedAt('t2', [friend, friend])],
    });
    expect(solve(doc, FEWEST).score.moves).toBe(0);
    const mend = finish(mendInSlices(doc, findAdvice(doc)[0]));
    expect([mend.moves, findAdvice(mend.doc)]).toEqual([1, []]);
  });
});
