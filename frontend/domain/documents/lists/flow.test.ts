import * as fc from 'fast-check';

import { flowIntoPages } from './flow';

const run = (heights, keepWhole = false) => ({
  heading: { height: 20, isHeading: true },
  continued: { height: 20, isHeading: true },
  rows: heights.map((height) => ({ height })),
  keepWhole,
});

test('rows keep their order and their column, no heading ends one, and no page is empty', () => {
  const anyRun = fc
    .tuple(fc.array(fc.integer({ min: 14, max: 130 }), { minLength: 1, maxLength: 40 }), fc.boolean())
    .map(([heights, keepWhole]) => run(heights, keepWhole));
  fc.assert(
    fc.property(
      fc.array(anyRun, { minLength: 1, maxLength: 30 }),
      fc.integer({ min: 1, max: 5 }),
      fc.array(fc.constantFrom(0, 220, 420), { maxLength: 5 }),
      (runs, perPage, heights) => {
        const taken = heights.slice(0, perPage - 1);
        const pages = flowIntoPages(runs, { perPage, height: 430, taken, gap: 14 });
        const items = pages.flat(2).map(({ item }) => item);
        const rows = runs.flatMap((each) => each.rows);
        expect(items.filter((item) => !item.isHeading).map((item) => rows.indexOf(item))).toEqual([
          ...rows.keys(),
        ]);
        for (const columns of pages) expect(columns.flat().length).toBeGreaterThan(0);
        pages.flat().forEach((column, index) => {
          if (column.length === 0) return expect(taken[index]).toBeGreaterThan(0);
          const { item, top } = column.at(-1);
          expect(column[0].item.isHeading).toBe(true);
          expect(column[0].top).toBe(taken[index] ?? 0);
          expect(item.isHeading).toBeUndefined();
          expect(top + item.height).toBeLessThanOrEqual(430);
        });
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test("a table's guests stay in one column when they can", () => {
  const tables = Array.from({ length: 12 }, () => run(Array(8).fill(16), true));
  const items = flowIntoPages(tables, { perPage: 3, height: 430, taken: [], gap: 14 }).flat(2);
  expect(items.filter(({ item }) => item.isHeading)).toHaveLength(12);
});

test('the columns of the last page end level', () => {
  const [columns] = flowIntoPages([run(Array(40).fill(16))], {
    perPage: 2,
    height: 700,
    taken: [],
    gap: 14,
  });
  expect(columns.map((column) => column.length)).toEqual([21, 21]);
});
