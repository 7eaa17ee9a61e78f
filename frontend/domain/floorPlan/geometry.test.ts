import * as fc from 'fast-check';

import { buildEvent, times } from '@/testing/buildEvent';

import { aim, cameraLimits, carry, fitCamera, reveal, toRoom, toScreen, visibleBox } from './camera';
import { chairsAt } from './chairs';
import { showsChairs } from './drawing/view';
import { boxHolds, disc, distance, distanceToShape, gapBetween, grow } from './geometry';
import { hitTest } from './hitTest';
import { topsOf, footprintOf, planBounds } from './items';
import { findMisplaced } from './misplaced';
import { CHAIR, chairPositions, tableSize } from './tableLayout';
import { anyTable, SEEDED } from './testing/arbitraries';

const tableOf = (fields) => buildEvent({ tables: [fields] }).tables[0];
const HAIR = 1e-6;

test('tables come in trade sizes', () => {
  const size = (shape, seats) => tableSize(tableOf({ shape, seats }));
  expect([6, 8, 10].map((seats) => size('round', seats).width)).toEqual([122, 152, 183]);
  expect([size('rect', 6), size('rect', 8)]).toEqual([
    { width: 183, height: 76 },
    { width: 244, height: 76 },
  ]);
});

test('a rectangle seats both sides, the ends too, or one side', () => {
  const backs = (sides) =>
    chairPositions(tableOf({ shape: 'rect', seats: 6, sides })).map((chair) => chair.rotation);
  expect(backs('both')).toEqual([0, 0, 0, 180, 180, 180]);
  expect(backs('ends')).toEqual([0, 0, 90, 180, 180, 270]);
  expect(backs('one')).toEqual([0, 0, 0, 0, 0, 0]);
});

test('chairs never overlap each other or the table, whatever its shape, size and crowd', () => {
  fc.assert(
    fc.property(anyTable, fc.nat(6), (fields, extra) => {
      const table = tableOf(fields);
      const chairs = chairPositions(table, table.seats + extra);
      expect(chairs).toHaveLength(table.seats + extra);
      const gaps = chairs.flatMap((chair, index) => [
        ...topsOf(table).map((top) => gapBetween(disc(chair, CHAIR), top)),
        ...chairs.slice(0, index).map((other) => distance(chair, other) - CHAIR),
      ]);
      expect(Math.min(...gaps)).toBeGreaterThan(-HAIR);
    }),
    { ...SEEDED, numRuns: 600 },
  );
});

test("a table's footprint holds its chairs", () => {
  fc.assert(
    fc.property(anyTable, (fields) => {
      const table = tableOf(fields);
      const depths = chairPositions(table).map((chair) => distanceToShape(footprintOf(table), chair));
      expect(Math.max(...depths)).toBeLessThan(HAIR - CHAIR / 2);
    }),
    SEEDED,
  );
});

test('a tap finds the chair drawn there at any rotation and zoom, and from afar its table', () => {
  const scales = fc.double({ min: 0.02, max: 2.5, noNaN: true });
  fc.assert(
    fc.property(anyTable, scales, fc.nat(2), fc.nat(359), (fields, scale, extra, angle) => {
      const guests = times(extra, (index) => ({ tableId: 't1', seatIndex: 40 + index }));
      const doc = buildEvent({ tables: [fields], guests });
      const camera = { scale, left: 37, top: -210 };
      for (const { x, y, seatIndex, extra: isExtra } of chairsAt(doc.tables[0], doc.guests)) {
        const onChair = { x: x + 20 * Math.cos(angle), y: y + 20 * Math.sin(angle) };
        const hit = hitTest(doc, camera, toScreen(camera, onChair));
        if (showsChairs(doc.tables[0], scale)) expect(hit).toEqual({ kind: 'table', id: 't1', seatIndex });
        else if (extra === 0 && !isExtra) expect(hit).toEqual({ kind: 'table', id: 't1' });
      }
    }),
    { ...SEEDED, numRuns: 300 },
  );
});

test('a tap picks the table over the dance floor under it, and nothing on bare floor', () => {
  const doc = buildEvent({
    tables: [{ x: 0, y: 0 }],
    roomElements: [{ x: 0, y: 0, width: 800, height: 800 }],
  });
  const at = (left) => hitTest(doc, { scale: 1, left: 0, top: 0 }, { left, top: 0 });
  expect([at(10), at(300), at(410), at(500)]).toEqual([
    { kind: 'table', id: 't1' },
    { kind: 'element', id: 'e1' },
    { kind: 'element', id: 'e1' },
    null,
  ]);
});

describe('misplaced items', () => {
  const misplaced = (parts) =>
    [...findMisplaced(buildEvent(parts))].map(([item, why]) => `${item.id} ${why}`);

  test('tables overlap when only their chairs do', () => {
    const apart = (gap) => misplaced({ tables: [{ x: 0 }, { x: 152 + gap }] });
    expect(apart(80)).toEqual(['t1 overlap', 't2 overlap']);
    expect(apart(92)).toEqual([]);
  });

  test('a chair through the wall is outside, but an entrance may stand in it', () => {
    const roomElements = [{ kind: 'entrance', x: 500, y: 1000, width: 200, height: 100 }];
    const tables = [{ x: 100 }, { x: 500 }];
    expect(misplaced({ room: { width: 1000, depth: 1000 }, tables, roomElements })).toEqual(['t1 outside']);
  });
});

describe('the camera', () => {
  const frame = { width: 360, height: 500 };
  const plan = planBounds(buildEvent({ room: { width: 2000, depth: 1500 } }));
  const limits = cameraLimits(plan, frame);

  test('zooms about the fingers', () => {
    const [before, fingers] = [fitCamera(plan, frame), { left: 90, top: 300 }];
    const after = carry(before, fingers, fingers, 2, limits);
    expect(after.scale).toBeCloseTo(2 * before.scale);
    expect(distance(toRoom(after, fingers), toRoom(before, fingers))).toBeCloseTo(0);
  });

  test('cannot lose the plan', () => {
    const thrown = carry(
      fitCamera(plan, frame),
      { left: 0, top: 0 },
      { left: 9000, top: -9000 },
      1e-3,
      limits,
    );
    expect(thrown.scale).toBe(limits.farthestScale);
    expect(visibleBox(thrown, frame).maxX).toBeGreaterThan(plan.minX);
    expect(visibleBox(thrown, frame).minY).toBeLessThan(plan.maxY);
  });

  test('reveals a box without moving when it already shows', () => {
    const box = { minX: 900, minY: 900, maxX: 1100, maxY: 1100 };
    const part = { left: 20, top: 20, width: 320, height: 460 };
    const shown = reveal(aim({ x: 0, y: 0 }, { left: 0, top: 0 }, 1), box, part);
    expect(boxHolds(visibleBox(shown, frame), grow(box, 19))).toBe(true);
    expect(reveal(shown, box, part)).toEqual(shown);
  });
});

test('a pillar may stand on the dance floor or in a wall, but not in a table', () => {
  const pillar = (x, y) => ({ kind: 'pillar', x, y, width: 50, height: 50 });
  const doc = buildEvent({
    room: { width: 2000, depth: 2000 },
    tables: [{ x: 1500, y: 300 }],
    roomElements: [{ x: 400, y: 900 }, pillar(400, 900), pillar(0, 300), pillar(1500, 300)],
  });
  expect([...findMisplaced(doc).keys()].map(({ id }) => id)).toEqual(['e4', 't1']);
});
