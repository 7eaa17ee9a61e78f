import * as fc from 'fast-check';

import { translator } from '@/locales';
import { buildEvent, times } from '@/testing/buildEvent';

import { addSeparation } from '../guests/separations';
import { findIssues, wishStatus } from '../seating/rules';
import { findObstacles, obstaclesCaused } from './obstacles';

const t = translator('en');
const NAMES = ['Ana', 'Ben', 'Cy', 'Di', 'Ed', 'Flo'];
const pair = (a, kind, b) => ({ kind, guestAId: `g${a}`, guestBId: `g${b}` });
const locked = (tableId, seatIndex) => ({ tableId, seatIndex, locked: true });
const inCircle = { circleIds: ['c1'] };
/** Three tables in a row, with the stage by the first. */
const event = ({ guests = [], ...parts }) =>
  buildEvent({
    tables: times(3, () => ({ seats: 4 })),
    roomElements: [{ kind: 'stage', x: 0, y: 300 }],
    groups: [{}, {}],
    circles: [{ name: 'Sponsors' }],
    guests: NAMES.map((firstName, index) => ({ firstName, ...guests[index] })),
    ...parts,
  });
const reasons = (doc) =>
  Object.fromEntries([...findObstacles(doc)].map(([id, { explain }]) => [id, explain(t)]));
const stage = (kind, subject) => ({ kind, placeId: 'e1', ...subject });

test.each([
  [
    { separations: [['g1', 'g2']], wishes: [pair(1, 'beside', 2)] },
    { w1: 'Ana and Ben must not share a table.' },
  ],
  [
    {
      guests: [{ groupId: 'f1' }, {}, { groupId: 'f1' }],
      separations: [['g3', 'g2']],
      wishes: [pair(1, 'sameTable', 2)],
    },
    { w1: 'It would bring Cy and Ben to one table, and they must not share one.' },
  ],
  [
    { wishes: [pair(1, 'beside', 2), pair(3, 'beside', 1), pair(1, 'beside', 4)] },
    { w3: 'Ana already has Ben and Cy alongside, and there is no other chair there.' },
  ],
  [
    { guests: [locked('t1', 1), locked('t1', 2)], wishes: [pair(3, 'beside', 1), pair(4, 'beside', 1)] },
    { w2: 'Ana already has Ben and Cy alongside, and there is no other chair there.' },
  ],
  [
    { wishes: [pair(1, 'beside', 2), pair(2, 'beside', 3), pair(3, 'beside', 1)] },
    { w3: 'Cy, Ben and Ana would have to sit in a closed ring, and no round table is that size.' },
  ],
  [
    { wishes: [pair(1, 'beside', 2), pair(2, 'notBeside', 1)] },
    { w2: 'It is the opposite of “Ana beside Ben”.' },
  ],
  [
    {
      guests: times(5, (index) => ({ groupId: index < 3 ? 'f1' : 'f2' })),
      wishes: [pair(1, 'sameTable', 4)],
    },
    { w1: 'With their groups and other wishes they are 5 people, and their largest table has 4 seats.' },
  ],
  [
    { guests: [locked('t1', 0), locked('t1', 2)], wishes: [pair(1, 'beside', 2)] },
    { w1: 'Ana and Ben are both locked in their seats.' },
  ],
  [
    { guests: [inCircle], tables: [{ reservedFor: 'c1' }, {}], wishes: [pair(1, 'beside', 2)] },
    {
      w1: 'No table allows it. Ana belongs at Table 1. Ben cannot join a table that is locked, or reserved for others.',
    },
  ],
  [
    { guests: [locked('t3', 0)], wishes: [stage('near', { guestId: 'g1' })] },
    { w1: 'No table allows it. Ana is locked at Table 3.' },
  ],
  [
    { guests: [inCircle], wishes: [stage('far', { circleId: 'c1' }), stage('near', { guestId: 'g1' })] },
    { w2: 'No table allows it. There is already the wish “Sponsors far from the stage”.' },
  ],
  [
    { guests: times(5, () => inCircle), wishes: [stage('near', { circleId: 'c1' })] },
    { w1: 'They are 5 people, and that part of the room has 4 seats for them.' },
  ],
  [
    { guests: times(5, () => inCircle), tables: [{ seats: 4, reservedFor: 'c1' }] },
    { c1: 'The circle has 5 guests and only 4 reserved seats. Add chairs, or reserve another table.' },
  ],
  [
    { guests: [inCircle, inCircle], separations: [['g1', 'g2']], tables: [{ reservedFor: 'c1' }] },
    { c1: 'Ana and Ben must not share a table.' },
  ],
  [
    { guests: [inCircle, locked('t1', 0)], tables: [{ reservedFor: 'c1' }] },
    { c1: 'Ben is locked at Table 1, and is not in the circle.' },
  ],
])('explains what cannot hold: %#', (parts, expected) => expect(reasons(event(parts))).toEqual(expected));

test.each([
  [
    'an absent guest',
    { guests: [{ status: 'absent' }], separations: [['g1', 'g2']], wishes: [pair(1, 'beside', 2)] },
  ],
  [
    'a room with no tables yet',
    { tables: [], wishes: [pair(1, 'beside', 2), stage('far', { guestId: 'g1' })] },
  ],
  [
    'a ring that fills a round table',
    { wishes: times(4, (index) => pair(index + 1, 'beside', ((index + 1) % 4) + 1)) },
  ],
])('finds no fault with %s', (_, parts) => expect(reasons(event(parts))).toEqual({}));

test('a new separation is blamed for the wish that it breaks, once', () => {
  const before = event({ wishes: [pair(1, 'beside', 2)] });
  const after = addSeparation(before, 'g2', 'g1');
  expect(obstaclesCaused(before, after).map(({ describe }) => describe(t))).toEqual(['Ana beside Ben']);
  expect(obstaclesCaused(after, addSeparation(after, 'g3', 'g4'))).toEqual([]);
});

test('nothing that one seating meets is ever said to be impossible', () => {
  const guest = fc.integer({ min: 1, max: 12 });
  const wish = fc.oneof(
    fc
      .tuple(guest, fc.constantFrom('beside', 'sameTable', 'notBeside'), guest)
      .filter(([a, , b]) => a !== b)
      .map((parts) => pair(...parts)),
    fc.record({
      kind: fc.constantFrom('near', 'far'),
      placeId: fc.constantFrom('e1', 't2'),
      guestId: guest.map((n) => `g${n}`),
    }),
  );
  const form = fc.constantFrom({}, { shape: 'rect' }, { shape: 'rect', sides: 'one' });
  const flags = fc.array(fc.boolean(), { minLength: 12, maxLength: 12 });
  const input = {
    wishes: fc.array(wish, { minLength: 60, maxLength: 90 }),
    form,
    locks: flags,
    grouped: flags,
    isReserved: fc.boolean(),
  };
  fc.assert(
    fc.property(fc.record(input), ({ wishes, form, locks, grouped, isReserved }) => {
      const seated = buildEvent({
        tables: times(3, (index) => ({
          ...form,
          seats: 4,
          reservedFor: isReserved && index === 0 ? 'c1' : null,
        })),
        roomElements: [{}],
        circles: [{}],
        groups: times(3),
        guests: times(12, (index) => ({
          tableId: `t${(index >> 2) + 1}`,
          seatIndex: index % 4,
          locked: locks[index],
          groupId: grouped[index] ? `f${(index >> 2) + 1}` : null,
          circleIds: index < 4 ? ['c1'] : [],
        })),
        separations: [['g1', 'g5']],
        wishes,
      });
      const doc = {
        ...seated,
        wishes: seated.wishes.filter(({ id }) => wishStatus(seated).get(id) === 'met'),
      };
      expect(findIssues(doc)).toEqual([]);
      expect(reasons(doc)).toEqual({});
    }),
    { seed: 3, numRuns: 200 },
  );
});
