import { translator } from '@/locales';
import { buildEvent, times } from '@/testing/buildEvent';

import { withGivenNames } from '../event/givenNames';
import { findBrokenInvariant } from '../event/invariants';
import { addTables, tablesNeeded } from '../floorPlan/tableEdits';
import { addOwnTable, likelyGuests } from './ownTables';

const t = translator('en');
const ids = (count) => times(count, (index) => `g${index + 1}`);

test.each([
  [6, ['g3', 'g1'], [2, 3]],
  [5, ['g2'], [2]],
  [8, ['g1', 'g2', 'g3', 'g4'], [2, 3, 4, 5]],
])('a head table of %i locks its hosts in the middle', (seats, hostIds, chairs) => {
  const before = buildEvent({ tables: [{}], guests: [{ tableId: 't1', seatIndex: 0 }, ...times(5)] });
  const doc = addOwnTable(before, { kind: 'head', guestIds: ids(5), hostIds, seats }, t);
  const [[circle], [, table]] = [doc.circles, doc.tables];
  expect(table).toMatchObject({ name: 'Head table', sides: 'one', seats, reservedFor: circle.id });
  expect(doc.guests.filter(({ circleIds }) => circleIds.includes(circle.id))).toHaveLength(5);
  expect(hostIds.map((id) => doc.guests.find((guest) => guest.id === id))).toMatchObject(
    chairs.map((seatIndex) => ({ tableId: table.id, seatIndex, locked: true })),
  );
  expect(findBrokenInvariant(doc)).toBeNull();
  const french = withGivenNames(doc, translator('fr'));
  expect([french.tables[1].name, french.circles[0].name]).toEqual(['Table d’honneur', 'Table d’honneur']);
});

test("children's tables take the circle that an import made, in any language, and are as many as it takes", () => {
  const before = buildEvent({
    circles: [{ name: 'Niños', nameTyped: true }],
    guests: [
      ...times(9, () => ({ meal: 'kids' })),
      { circleIds: ['c1'] },
      { meal: 'kids', status: 'absent' },
      {},
    ],
  });
  expect(likelyGuests(before, 'children', t).map(({ id }) => id)).toEqual(ids(10));
  const doc = addOwnTable(before, { kind: 'children', guestIds: ids(9), hostIds: [], seats: 5 }, t);
  expect(doc.circles).toHaveLength(1);
  expect(doc.tables[1].y).toBe(doc.tables[0].y);
  expect(doc.tables).toMatchObject(
    ['Children’s table', 'Children’s table 2'].map((name) => ({ name, reservedFor: 'c1' })),
  );
  expect(withGivenNames(doc, translator('fr')).tables[1].name).toBe('Table des enfants 2');
  expect(likelyGuests(doc, 'children', t).map(({ id }) => id)).toEqual(ids(9));
});

test('with no walls, the tables that follow a head table stand in front of it', () => {
  const order = { guestIds: [], hostIds: [], seats: 8 };
  const first = addOwnTable(buildEvent({}), { ...order, kind: 'head' }, t);
  const [head] = first.tables;
  const second = addOwnTable(first, { ...order, kind: 'children' }, t);
  const { tables } = addTables(second, { shape: 'round', seats: 8, count: 17 }, t, head);
  expect(tables.filter(({ y }) => y <= head.y)).toEqual([head]);
});

test("with no play area, a children's table stands at the back", () => {
  const order = { kind: 'children', guestIds: [], hostIds: [], seats: 8 };
  const depthOf = (parts) => addOwnTable(buildEvent(parts), order, t).tables.at(-1).y;
  expect(depthOf({ room: { width: 1800, depth: 2000 } })).toBeGreaterThan(1600);
  expect(depthOf({ tables: [{ y: 400 }, { y: 1500 }] })).toBeGreaterThanOrEqual(1500);
});

test('spare chairs at a reserved table do not count as seats for the others', () => {
  const order = { kind: 'head', guestIds: ids(2), hostIds: [], seats: 10 } as const;
  expect(tablesNeeded(addOwnTable(buildEvent({ guests: times(18) }), order, t), 8)).toBe(2);
});
