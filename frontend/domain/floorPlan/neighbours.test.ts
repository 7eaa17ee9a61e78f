import * as fc from 'fast-check';

import { buildEvent } from '@/testing/buildEvent';

import { distance } from './geometry';
import { distanceToItem } from './items';
import { findMisplaced } from './misplaced';
import { chairNeighbours } from './neighbours';
import { chairEdges, chairPositions } from './tableLayout';
import { anyTable, SEEDED } from './testing/arbitraries';

const tableOf = (fields) => buildEvent({ tables: [fields] }).tables[0];
const at = (fields, chair) => {
  const { beside, facing, companions } = chairNeighbours(tableOf(fields));
  return [beside, facing, companions].map((relation) => [...relation[chair]].sort((a, b) => a - b));
};

test('at a round table the last chair is beside the first, and everyone is a companion', () => {
  expect(at({ seats: 5 }, 0)).toEqual([[1, 4], [], [1, 2, 3, 4]]);
});

test('at a long table, companions are two chairs each way and three across', () => {
  expect(at({ shape: 'rect', seats: 20 }, 4)).toEqual([[3, 5], [15], [2, 3, 5, 6, 14, 15, 16]]);
  expect(at({ shape: 'rect', seats: 20 }, 9).slice(0, 2)).toEqual([[8], [10]]);
});

test('an end chair is beside both corners, and a head table has two loose ends', () => {
  expect(at({ shape: 'rect', sides: 'ends', seats: 6 }, 2)[0]).toEqual([1, 3]);
  expect(at({ shape: 'rect', sides: 'one', seats: 6 }, 0).slice(0, 2)).toEqual([[1], []]);
});

test('at a U, guests face each other across a leg, and nobody talks to the back of the other leg', () => {
  const table = tableOf({ shape: 'U', seats: 20 });
  const [outerLeft, , , , innerRight, , innerLeft] = chairEdges(table);
  const { facing, companions } = chairNeighbours(table);
  expect(facing[outerLeft[0]]).toEqual([innerLeft.at(-1)]);
  expect(companions[innerLeft.at(-1)].filter((chair) => innerRight.includes(chair))).toEqual([]);
});

test('a U seated outside only is one line of chairs', () => {
  const { beside, facing } = chairNeighbours(tableOf({ shape: 'U', sides: 'one', seats: 40 }));
  expect(beside.map((chairs) => chairs.length)).toEqual([1, ...Array(38).fill(2), 1]);
  expect(facing.flat()).toEqual([]);
});

test('every relation is mutual, and those beside or facing are companions', () => {
  fc.assert(
    fc.property(anyTable, (fields) => {
      const { beside, facing, companions } = chairNeighbours(tableOf(fields));
      const isMutual = (relation) =>
        relation.every((others, i) => others.every((j) => relation[j].includes(i)));
      expect([beside, facing, companions].map(isMutual)).toEqual([true, true, true]);
      expect(companions.every((near, i) => [...beside[i], ...facing[i]].every((j) => near.includes(j)))).toBe(
        true,
      );
    }),
    SEEDED,
  );
});

test.each(['L', 'T', 'U', 'E'])('an %s of usual size gives each of up to 100 guests elbow room', (shape) => {
  for (const sides of ['both', 'one'])
    for (let seats = 2; seats <= 100; seats++) {
      const table = tableOf({ shape, sides, seats });
      const chairs = chairPositions(table);
      const gaps = chairEdges(table).flatMap((edge) =>
        edge.slice(1).map((i) => distance(chairs[i - 1], chairs[i])),
      );
      expect([chairs.length, Math.min(...gaps) > 60.9]).toEqual([seats, true]);
    }
});

test('the floor inside a U is free for a cake table', () => {
  const doc = buildEvent({
    tables: [{ shape: 'U', sides: 'one', seats: 40, x: 0, y: 0 }],
    roomElements: [{ kind: 'roundItem', x: 0, y: 0, width: 120, height: 120 }],
  });
  expect(findMisplaced(doc).size).toBe(0);
  expect(distanceToItem(doc.tables[0], { x: 0, y: 0 })).toBeGreaterThan(200);
});
