import * as fc from 'fast-check';

import { findBrokenInvariant } from '@/domain/event/invariants';
import { MEALS, STATUSES } from '@/domain/event/schema';
import { buildEvent, times } from '@/testing/buildEvent';

import { importGuests, losingSeats, planMerge } from './merge';

const row = (firstName, more) => ({
  firstName,
  lastName: null,
  group: null,
  status: null,
  meal: null,
  notes: null,
  ...more,
});
function counts(doc, rows) {
  const { added, updated, unchanged } = planMerge(doc, rows);
  return [added.length, updated.length, unchanged.length];
}

const doc = buildEvent({
  tables: [{}],
  groups: [{ name: 'Équipe' }],
  guests: [
    { firstName: 'Zoé', groupId: 'f1', meal: 'vegan', tableId: 't1', seatIndex: 0, locked: true },
    { firstName: '芳', lastName: '王' },
  ],
});

test('rows match by name and group, whatever the case, accents or split', () => {
  expect(counts(doc, [row('ZOE', { group: 'equipe' }), row('王芳')])).toEqual([0, 0, 2]);
  expect(counts(doc, [row('Zoé', { group: 'Work' })])).toEqual([1, 0, 0]);
});

test('a row with no group matches a guest since put in one, after any surer row', () => {
  expect(counts(doc, [row('Zoé')])).toEqual([0, 0, 1]);
  const rows = [row('Zoé'), row('Zoé', { group: 'Équipe' })];
  expect(planMerge(doc, rows).added).toEqual([rows[0]]);
});

test('a changed reply is taken, and a blank changes nothing', () => {
  const [zoe] = importGuests(doc, [row('Zoé', { group: 'Équipe', status: 'pending' })]).guests;
  expect(zoe).toMatchObject({ status: 'pending', meal: 'vegan', tableId: 't1', locked: true });
});

test('a regret frees the seat, and the plan says whose', () => {
  const rows = [row('Zoé', { status: 'absent' })];
  expect(losingSeats(planMerge(doc, rows))).toEqual([doc.guests[0]]);
  expect(importGuests(doc, rows).guests[0]).toMatchObject({ tableId: null, locked: false });
});

test('a further namesake is imported, and groups are created once', () => {
  const next = importGuests(doc, [
    row('王芳'),
    row('王芳'),
    row('Tom', { group: 'Work' }),
    row('Al', { group: 'work' }),
  ]);
  expect(next.guests).toHaveLength(5);
  expect(next.groups.map(({ name }) => name)).toEqual(['Équipe', 'Work']);
});

test('an import past the guest limit is refused whole', () => {
  const full = buildEvent({ guests: times(2999) });
  expect(() => planMerge(full, [row('Tom'), row('Al')])).toThrow('common.limit.guests');
});

test('importing a list again, in any order, changes nothing', () => {
  const listed = fc.record({
    firstName: fc.constantFrom('Ana', 'ana', 'Tom'),
    group: fc.constantFrom(null, 'A', 'B'),
    status: fc.constantFrom(null, ...STATUSES),
    meal: fc.constantFrom(null, ...MEALS.slice(0, 2)),
  });
  fc.assert(
    fc.property(fc.array(listed, { maxLength: 15 }), (people) => {
      const rows = people.map((person) => row(person.firstName, person));
      const once = importGuests(buildEvent(), rows);
      expect(findBrokenInvariant(once)).toBeNull();
      expect(counts(once, [...rows].reverse())).toEqual([0, 0, rows.length]);
    }),
    { seed: 5, numRuns: 300 },
  );
});

test('a group that was renamed in the app is still recognised, but not by one namesake', () => {
  const guests = ['Tom', 'Ruth'].map((firstName) => ({ firstName, groupId: 'f1' }));
  const renamed = buildEvent({ groups: [{ name: 'The Bakers' }], guests });
  const inGroup = (...names) => names.map((name) => row(name, { group: 'baker family' }));
  const after = importGuests(renamed, inGroup('Tom', 'Ruth', 'Daisy'));
  expect(after.guests.map(({ firstName, groupId }) => `${firstName} ${groupId}`)).toEqual([
    'Tom f1',
    'Ruth f1',
    'Daisy f1',
  ]);
  expect(after.groups).toHaveLength(1);
  expect(counts(renamed, inGroup('Tom'))).toEqual([1, 0, 0]);
});
