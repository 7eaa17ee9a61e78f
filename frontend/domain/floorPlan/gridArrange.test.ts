import * as fc from 'fast-check';

import { buildEvent, times } from '@/testing/buildEvent';

import { COMFORTABLE } from './clearance';
import { boxOf, gapBetween } from './geometry';
import { arrangeInGrid } from './gridArrange';
import { bodyOf } from './items';
import { findMisplaced } from './misplaced';
import { anyElement, anyRoom, anyTable, SEEDED } from './testing/arbitraries';

const heap = (count) => times(count, () => ({ x: 300, y: 300 }));
const arrange = (parts) => arrangeInGrid(buildEvent(parts), 'en');
const closestPair = ({ tables }) =>
  Math.min(
    ...tables.flatMap((a, index) => tables.slice(0, index).map((b) => gapBetween(bodyOf(a), bodyOf(b)))),
  );

test('no arranged table overlaps anything, and those outside are exactly those reported', () => {
  const tables = fc.array(fc.tuple(anyTable, fc.nat(5)), { minLength: 1, maxLength: 25, size: 'max' });
  fc.assert(
    fc.property(tables, fc.array(anyElement, { maxLength: 4 }), anyRoom, (drawn, roomElements, room) => {
      const before = buildEvent({
        tables: drawn.map(([table, die]) => ({ ...table, pinned: die === 0 })),
        roomElements,
        room,
      });
      const { doc, outside } = arrangeInGrid(before, 'en');
      const misplaced = findMisplaced(doc);
      const faults = doc.tables
        .filter((table) => !table.pinned)
        .flatMap((table) => misplaced.get(table) ?? []);
      expect(faults).toEqual(times(outside, () => 'outside'));
      expect(doc.tables.filter((table) => table.pinned)).toEqual(
        before.tables.filter((table) => table.pinned),
      );
      expect(doc.roomElements).toBe(before.roomElements);
    }),
    SEEDED,
  );
});

test('tables stand 150 cm apart and 120 cm from the walls in a room just large enough', () => {
  const room = { width: 3 * 152 + 2 * 150 + 240, depth: 2 * 152 + 150 + 240 };
  const { doc, spacing } = arrange({ room, tables: heap(6) });
  expect(spacing).toBe(COMFORTABLE);
  expect(closestPair(doc)).toBe(150);
  expect(boxOf(bodyOf(doc.tables[0]))).toMatchObject({ minX: 120, minY: 120 });
});

test('tables follow their names, with Table 2 before Table 10', () => {
  const { doc } = arrange({
    tables: ['Table 10', 'Table 2', 'Table 1', 'Table 3'].map((name) => ({ name })),
  });
  const read = [...doc.tables].sort((a, b) => a.y - b.y || a.x - b.x).map((table) => table.name);
  expect(read).toEqual(['Table 1', 'Table 2', 'Table 3', 'Table 10']);
});

test('a tight room brings tables closer, and one too small leaves some outside', () => {
  const tight = arrange({ room: { width: 800, depth: 550 }, tables: heap(6) });
  expect(tight.outside).toBe(0);
  expect(closestPair(tight.doc)).toBeLessThan(150);
  expect(arrange({ room: { width: 800, depth: 550 }, tables: heap(8) }).outside).toBe(2);
});

test.each([
  ['no walls', {}],
  ['a dance floor', { roomElements: [{}] }],
  ['walls', { room: { width: 2000, depth: 2400 }, roomElements: [{}] }],
])('arranging twice changes nothing, with %s', (_, parts) => {
  const { doc } = arrange({ tables: heap(18), ...parts });
  expect(arrangeInGrid(doc, 'en').doc).toEqual(doc);
});

test('a head table stays where it was put, but a classroom of one-sided tables is arranged', () => {
  const head = { shape: 'rect', sides: 'one', x: 700, y: 150, rotation: 10 };
  const room = { width: 2000, depth: 2400 };
  expect(arrange({ room, tables: [head, ...heap(6)] }).doc.tables[0]).toMatchObject(head);
  expect(arrange({ room, tables: [head, { ...head, y: 900 }] }).doc.tables[0].rotation).toBe(0);
});

test('a true grid, in number order, comes before a zigzag with wider gaps', () => {
  const { doc, outside } = arrange({
    room: { width: 1800, depth: 2400 },
    roomElements: [
      { x: 900, y: 1200, width: 500, height: 500 },
      { kind: 'stage', x: 900, y: 125, width: 500, height: 250 },
    ],
    tables: heap(24),
  });
  const gapsAlong = (axis) => {
    const lines = [...new Set(doc.tables.map((table) => table[axis]))].sort((a, b) => a - b);
    return lines.slice(1).map((line, index) => line - lines[index]);
  };
  expect(outside).toBe(0);
  expect(Math.min(...gapsAlong('x'), ...gapsAlong('y'))).toBeGreaterThan(250);
  expect([...doc.tables].sort((a, b) => a.y - b.y || a.x - b.x)).toEqual(doc.tables);
});
