import { translator } from '@/locales';
import { buildEvent, times } from '@/testing/buildEvent';

import { colouringBy } from '../colouring';
import { guestFinder } from './findGuests';
import { landingOf } from './landing';
import { suitabilityFor } from './suitability';
import { tiesOf } from './ties';

const t = translator('en');
const at = (tableId, seatIndex, fields = {}) => ({ tableId, seatIndex, ...fields });
const firstNames = (guests) => guests.map(({ firstName }) => firstName);

test('Find knows absent guests, names as people type them, circles and meals, and puts names first', () => {
  const doc = buildEvent({
    circles: [{ name: 'University' }],
    guests: [
      { firstName: 'Tom', lastName: 'O’Brien', status: 'absent' },
      { firstName: 'Ana', lastName: 'García', meal: 'vegan', circleIds: ['c1'] },
      { firstName: 'Zoe', lastName: 'Vegan' },
      { firstName: 'Mei', circleIds: ['c1'], allergies: 'Peanuts' },
    ],
  });
  const find = (query) => firstNames(guestFinder(doc, t)(query));
  expect(
    ['obrien', 'Garcia, Ana', 'vegan', 'univ', 'university vegan', 'peanut', 'absent'].map(find),
  ).toEqual([['Tom'], ['Ana'], ['Zoe', 'Ana'], ['Ana', 'Mei'], ['Ana'], ['Mei'], ['Tom']]);
});

test('a guest is coloured by their smallest circle, a loose group counting as one and a mixed one last', () => {
  const doc = buildEvent({
    circles: [{ name: 'Side' }, { name: 'Choir' }, { name: 'Hosts', mix: true }],
    groups: [{ name: 'Neighbours', keepTogether: false }],
    guests: [
      { circleIds: ['c1', 'c2'] },
      { circleIds: ['c3', 'c1'] },
      { groupId: 'f1' },
      {},
      { status: 'absent' },
    ],
  });
  const { categoryOf, categories } = colouringBy(doc, 'circle', t);
  expect(doc.guests.map((guest) => categoryOf(guest)?.label)).toEqual([
    'Choir',
    'Side',
    'Neighbours',
    'No circle',
    undefined,
  ]);
  expect(categories).toHaveLength(4);
});

test('groups that share a table differ in shape, however many there are', () => {
  const doc = buildEvent({
    tables: times(16),
    groups: times(128),
    guests: times(128, (index) =>
      at(`t${(index % 16) + 1}`, Math.floor(index / 16), { groupId: `f${index + 1}` }),
    ),
  });
  const { categoryOf } = colouringBy(doc, 'group', t);
  for (const { id } of doc.tables) {
    const marks = doc.guests
      .filter(({ tableId }) => tableId === id)
      .map((guest) => categoryOf(guest).look.mark);
    expect(new Set(marks).size).toBe(8);
  }
});

test("a guest's ties are their separations, wishes and party, each other guest once", () => {
  const doc = buildEvent({
    groups: [{}],
    roomElements: [{}],
    guests: [
      { groupId: 'f1' },
      { groupId: 'f1' },
      { groupId: 'f1' },
      {},
      { groupId: 'f1', status: 'absent' },
    ],
    separations: [['g4', 'g1']],
    wishes: [
      { kind: 'beside', guestAId: 'g1', guestBId: 'g2' },
      { kind: 'far', groupId: 'f1', placeId: 'e1' },
      { kind: 'near', guestId: 'g4', placeId: 'e1' },
    ],
  });
  expect(
    tiesOf(doc, doc.guests[0]).map(({ kind, guest, place }) => `${kind} ${(guest ?? place).id}`),
  ).toEqual(['apart g4', 'together g2', 'apart e1', 'party g3']);
});

test('tables are graded for a guest by the seating rules', () => {
  const doc = buildEvent({
    circles: [{ name: 'Choir' }, { name: 'Sponsors' }],
    tables: [{}, {}, {}, { reservedFor: 'c2' }, { seats: 1 }, { locked: true }],
    guests: [{ circleIds: ['c1'] }, at('t1', 0, { circleIds: ['c1'] }), at('t2', 0), at('t5', 0)],
    separations: [['g1', 'g3']],
  });
  const grades = suitabilityFor(doc, [doc.guests[0]]);
  expect(doc.tables.map(({ id }) => `${grades.get(id).verdict} ${grades.get(id).hasRoom}`)).toEqual([
    'suits true',
    'clash true',
    'possible true',
    'clash true',
    'possible false',
    'possible false',
  ]);
});

test('what a drop does depends on who is carried and what lies under the finger', () => {
  const doc = buildEvent({
    tables: [{}, { seats: 1 }],
    guests: [at('t1', 0), at('t1', 1), at('t2', 0), {}, {}],
  });
  const [seated, , , waiting, another] = doc.guests;
  const drop = (guests, id, seatIndex) => landingOf(doc, guests, { kind: 'table', id, seatIndex })?.kind;
  expect([
    drop([seated], 't1', 0),
    drop([seated], 't1'),
    drop([seated], 't1', 5),
    drop([seated], 't1', 1),
  ]).toEqual([undefined, undefined, 'seat', 'swap']);
  expect([drop([waiting], 't1', 1), drop([waiting], 't2', 0), drop([waiting, another], 't2', 0)]).toEqual([
    'seat',
    'swap',
    'seat',
  ]);
  expect([seated, waiting].map((guest) => landingOf(doc, [guest], 'tray')?.kind)).toEqual([
    'unseat',
    undefined,
  ]);
});
