import * as fc from 'fast-check';

import { translator } from '@/locales';
import { buildEvent, times } from '@/testing/buildEvent';

import { readStoredEvent, writeStoredEvent } from '../event/backup';
import { addElement, deleteItem, duplicateItem, placeItem, resizeItem } from './itemEdits';
import { chairsAt } from './chairs';
import { bodyOf } from './items';
import { findMisplaced } from './misplaced';
import { readRoomSide, setRoom } from './room';
import { partedBy, planSeatChange } from './seatChange';
import { addTables, renameTable, setSeatCount, setTableShape, tablesNeeded } from './tableEdits';
import { renumberTables } from './tableNames';
import { anyElement, anyRoom, anyTable, SEEDED } from './testing/arbitraries';
import { scaleBar } from './units';

const t = translator('en');
const T1 = { kind: 'table', id: 't1' };
const ROUNDS = { shape: 'round', seats: 8 };
const seatedOn = (...chairs) =>
  buildEvent({ tables: [{}], guests: chairs.map((seatIndex) => ({ tableId: 't1', seatIndex })) });
const chairsOf = (doc) => doc.guests.map((guest) => guest.seatIndex);
const namesOf = (doc) => doc.tables.map((table) => table.name);

test('new items land on free floor, and the event can be read back', () => {
  const floors = fc.record({
    tables: fc.array(anyTable, { minLength: 1, maxLength: 6 }),
    roomElements: fc.array(anyElement, { maxLength: 3 }),
    room: anyRoom,
  });
  fc.assert(
    fc.property(floors, anyTable, fc.integer({ min: 1, max: 12 }), (floor, like, count) => {
      const before = buildEvent(floor);
      const doc = duplicateItem(
        addElement(addTables(before, { ...like, count }, t, like), 'bar', like),
        T1,
        t,
      );
      const added = [...doc.tables.slice(before.tables.length), doc.roomElements.at(-1)];
      expect(added).toHaveLength(count + 2);
      const misplaced = findMisplaced(doc);
      expect(added.filter((item) => misplaced.get(item) === 'overlap')).toEqual([]);
      expect(readStoredEvent(writeStoredEvent(doc))).toEqual(doc);
    }),
    { ...SEEDED, numRuns: 80 },
  );
});

test('new tables take the lowest free numbers, whatever language the others were named in', () => {
  const doc = buildEvent({ tables: [{ name: 'Mesa 1' }, { name: '3 号桌' }, { name: 'Class of 2' }] });
  expect(namesOf(addTables(doc, { ...ROUNDS, count: 2 }, t)).slice(3)).toEqual(['Table 2', 'Table 4']);
});

test('what is past a limit is refused', () => {
  const doc = buildEvent({ tables: [{ pinned: true }] });
  expect(() => addTables(doc, { ...ROUNDS, count: 400 }, t)).toThrow('common.limit.tables');
  expect(() => setSeatCount(doc, 't1', 31)).toThrow('room.seatLimit');
  expect(() => renameTable(doc, 't1', '  ')).toThrow('common.nameRequired');
  expect(() => renameTable(buildEvent({ tables: times(2) }), 't1', ' table  2')).toThrow(
    'roomPlan.nameTaken',
  );
  expect(() => placeItem(doc, T1, { x: 0 })).toThrow('roomPlan.pinnedRefusal');
});

test('enough tables counts those who are coming and the chairs already there', () => {
  const guests = [...times(25), { status: 'absent' }];
  expect([0, 1, 4].map((count) => tablesNeeded(buildEvent({ guests, tables: times(count) }), 8))).toEqual([
    4, 3, 0,
  ]);
});

test('renumbering follows reading order and keeps custom names', () => {
  const tables = [
    { x: 900, y: 20 },
    { x: 0, y: 400 },
    { x: 0, y: 60 },
    { name: 'Head table', x: 400, y: 0 },
  ];
  expect(namesOf(renumberTables(buildEvent({ tables }), t))).toEqual([
    'Table 2',
    'Table 3',
    'Table 1',
    'Head table',
  ]);
});

describe('the seat count', () => {
  test('guests on removed chairs shift to free ones', () => {
    expect(chairsOf(setSeatCount(seatedOn(0, 6, 7), 't1', 4))).toEqual([0, 2, 3]);
  });

  test('below the occupancy, the highest seats are lost', () => {
    const doc = seatedOn(7, 0, 5, 2);
    expect(planSeatChange(doc, doc.tables[0], 3).losing.map((guest) => guest.id)).toEqual(['g1']);
    expect(chairsOf(setSeatCount(doc, 't1', 3))).toEqual([null, 0, 1, 2]);
  });

  test('guests keep their side or end as a table grows, shrinks or overflows', () => {
    const facing = (doc) =>
      new Map(
        chairsAt(doc.tables[0], doc.guests).flatMap(({ guest, rotation }) =>
          guest ? [[guest.id, rotation]] : [],
        ),
      );
    const taken = fc.uniqueArray(fc.nat(33), { size: 'max', maxLength: 32 });
    fc.assert(
      fc.property(anyTable, taken, fc.integer({ min: 1, max: 30 }), (table, indexes, seats) => {
        fc.pre(table.shape !== 'round');
        const doc = buildEvent({
          tables: [table],
          guests: indexes.map((seatIndex) => ({ tableId: 't1', seatIndex })),
        });
        const { losing, shifted } = planSeatChange(doc, doc.tables[0], seats);
        const after = readStoredEvent(writeStoredEvent(setSeatCount(doc, 't1', seats)));
        const kept = doc.guests.filter(
          (guest) => guest.seatIndex < table.seats && ![...losing, ...shifted].includes(guest),
        );
        const [roomy, was, now] = [{ ...doc, guests: kept }, doc, after].map(facing);
        for (const { id } of kept) expect([was.get(id), now.get(id)]).toEqual([roomy.get(id), roomy.get(id)]);
        const chaired = after.guests.filter(({ seatIndex }) => seatIndex !== null && seatIndex < seats);
        expect(chaired).toHaveLength(Math.min(seats, indexes.length));
        if (seats >= table.seats) expect(losing).toEqual([]);
        // A joined table takes new proportions as it grows, so one of its edges can get shorter.
        if (seats >= table.seats && ['rect', 'square'].includes(table.shape)) expect(shifted).toEqual([]);
      }),
      { ...SEEDED, numRuns: 400 },
    );
  });

  test('a chair added to an overfull table unseats nobody', () => {
    const doc = seatedOn(0, 1, 2, 3, 4, 5, 6, 7, 10, 11);
    expect(chairsOf(setSeatCount(doc, 't1', 9)).slice(8)).toEqual([8, 11]);
  });
});

test('deleting a table unseats and unlocks its guests, and leaves an element with the same id', () => {
  const guests = [{ tableId: 't1', seatIndex: 0, locked: true }];
  const doc = deleteItem(buildEvent({ tables: [{}], guests, roomElements: [{ id: 't1' }] }), T1);
  expect(doc.guests).toMatchObject([{ tableId: null, seatIndex: null, locked: false }]);
  expect([doc.tables.length, doc.roomElements.length]).toEqual([0, 1]);
});

test('a table turns past north, and cannot shrink until its chairs collide', () => {
  const doc = buildEvent({ tables: [{ shape: 'rect' }] });
  expect(placeItem(doc, T1, { rotation: -15 }).tables[0].rotation).toBe(345);
  expect(bodyOf(resizeItem(doc, T1, { width: 10, height: 90 }).tables[0])).toMatchObject({
    width: 184,
    height: 90,
  });
});

test('the first walls go up round what is drawn; later ones move nothing', () => {
  const walled = setRoom(buildEvent({ tables: [{ x: -900 }, { x: -500 }] }), { width: 1000, depth: 600 });
  expect(walled.tables.map(({ x, y }) => [x, y])).toEqual([
    [300, 300],
    [700, 300],
  ]);
  expect(setRoom(walled, { width: 400, depth: 400 }).tables).toBe(walled.tables);
});

test('a room side is read with a point or a comma, in the local unit', () => {
  expect(['12.5', ' 12,5 ', '１２'].map((text) => readRoomSide(text, 'metric'))).toEqual([1250, 1250, 1200]);
  expect(readRoomSide('50', 'imperial')).toBe(1524);
  for (const text of ['', '1', '301', '-5', '1e2', '2,000', 'ten'])
    expect(readRoomSide(text, 'metric')).toBeNull();
});

test('the scale bar is a round length in metres or feet', () => {
  expect(scaleBar(0.25, 72, 'metric', t)).toEqual({ width: 50, label: '2 m' });
  expect(scaleBar(0.25, 72, 'imperial', t).label).toBe('5 ft');
});

describe('fewer seats', () => {
  const doc = buildEvent({
    groups: times(1),
    tables: [{ shape: 'rect', seats: 4 }],
    guests: times(4, (seatIndex) => ({ tableId: 't1', seatIndex, groupId: seatIndex > 1 ? 'f1' : null })),
  });
  const ids = (guests) => guests.map(({ id }) => id);

  test('say which couple the highest seats would part', () => {
    const [{ leaving, staying }] = partedBy(doc, planSeatChange(doc, doc.tables[0], 3));
    expect([ids(leaving), ids(staying)]).toEqual([['g4'], ['g3']]);
  });

  test('let a single guest leave instead, and name who then crosses the table', () => {
    const change = planSeatChange(doc, doc.tables[0], 3, ['g1']);
    expect([ids(change.losing), partedBy(doc, change), ids(change.crossing)]).toEqual([['g1'], [], ['g4']]);
    expect(chairsOf(setSeatCount(doc, 't1', 3, ['g1']))).toEqual([null, 1, 2, 0]);
  });
});

test('a U takes 100 seats, and must lose some before it can be round', () => {
  const doc = addTables(buildEvent(), { count: 1, shape: 'U', seats: 100 }, t);
  const [{ id }] = doc.tables;
  expect(readStoredEvent(writeStoredEvent(doc))).toEqual(doc);
  expect(() => setSeatCount(doc, id, 101)).toThrow('room.seatLimit');
  expect(() => setTableShape(doc, id, 'round')).toThrow('room.seatLimit');
  expect(() => buildEvent({ tables: [{ shape: 'rect', seats: 31 }] })).toThrow('overLimit');
});
