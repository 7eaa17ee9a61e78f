import * as fc from 'fast-check';

import { buildEvent } from '@/testing/buildEvent';

import { countNamesakes } from './duplicates';
import { listGuests, narrow } from './listing';
import { textOrder } from './names';
import { createRanker } from './ranking';

const doc = buildEvent({
  tables: [{ name: 'Table 10' }, { name: 'Table 2' }],
  groups: [{ name: 'Work' }, { name: 'Équipe' }],
  circles: [{ name: 'Choir' }],
  guests: [
    { firstName: 'Zoé', lastName: 'Roux', groupId: 'f2', tableId: 't1', seatIndex: 0, meal: 'vegan' },
    { firstName: 'Émile', status: 'absent', meal: 'vegan' },
    { firstName: 'Fay', status: 'pending', groupId: 'f1', tableId: 't2', seatIndex: 0 },
    { firstName: 'zoe ', lastName: 'ROUX', circleIds: ['c1'], dish: 'Bœuf', allergies: 'Sésame' },
  ],
});
const ids = (entries) => entries.map(({ guest }) => guest.id).join(' ');
const entries = listGuests(doc, 'name', 'fr');

test.each([
  ['name', 'g2 g3 g4 g1'],
  ['group', 'g1 g3 g2 g4'],
  ['status', 'g4 g1 g3 g2'],
  ['table', 'g3 g1 g2 g4'],
])('sorts by %s', (sort, order) => expect(ids(listGuests(doc, sort, 'fr'))).toBe(order));

test('an unnamed companion follows their host', () => {
  const names = ['Kim Parker', 'Guest of Kim Park', 'Hal', 'Kim Park', 'Kim Park Lee'];
  const event = buildEvent({ guests: names.map((firstName) => ({ firstName })) });
  expect(ids(listGuests(event, 'name', 'en'))).toBe('g3 g4 g2 g5 g1');
});

test('Chinese names sort by pinyin', () => {
  const guests = ['张伟', '王芳', '陈静'].map((firstName) => ({ firstName }));
  expect(ids(listGuests(buildEvent({ guests }), 'name', 'zh-Hans'))).toBe('g3 g2 g1');
});

test.each([
  ['roux ZOÉ', {}, 'g4 g1'],
  ['equipe', {}, 'g1'],
  ['', { status: 'absent' }, 'g2'],
  ['', { groupId: null }, 'g2 g4'],
  ['choir', {}, 'g4'],
  ['boeuf', {}, 'g4'],
  ['sesame', {}, 'g4'],
  ['', { circleId: 'c1' }, 'g4'],
  ['', { circleId: null }, 'g2 g3 g1'],
  ['', { meal: 'vegan' }, 'g1'],
  ['', { meal: 'vegan', status: 'absent' }, 'g2'],
  ['', { seated: false }, 'g4'],
  ['zo', { seated: true }, 'g1'],
])('narrows to %j and %j', (query, filters, left) => expect(ids(narrow(entries, query, filters))).toBe(left));

test('namesakes are marked as duplicates', () => {
  expect(ids(entries.filter((entry) => entry.duplicate))).toBe('g4 g1');
  const newcomers = ['Emile', 'Tom', 'tom', 'Al'].map((firstName) => ({ firstName, lastName: null }));
  expect(countNamesakes(doc.guests, newcomers)).toBe(3);
});

test('a ranker that remembers agrees with a fresh sort', () => {
  const texts = fc.array(fc.string({ unit: fc.constantFrom('a', 'é', 'n', 'ñ', 'Z'), maxLength: 3 }));
  const rank = createRanker();
  fc.assert(
    fc.property(texts, fc.constantFrom('en', 'es'), (list, language) => {
      const ranks = rank(list, language);
      expect([...list].sort((a, b) => ranks.get(a) - ranks.get(b))).toEqual(
        [...list].sort(textOrder(language)),
      );
    }),
    { seed: 5, numRuns: 300 },
  );
});
