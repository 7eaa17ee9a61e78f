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
      fc.constantFrom(0, 220),
      (runs, perPage, firstPageTaken) => {
        const pages = flowIntoPages(runs, { perPage, height: 430, firstPageTaken, gap: 14 });
        const items = pages.flat(2).map(({ item }) => item);
        const rows = runs.flatMap((each) => each.rows);
        expect(items.filter((item) => !item.isHeading).map((item) => rows.indexOf(item))).toEqual([
          ...rows.keys(),
        ]);
        pages.forEach((columns, page) => {
          expect(columns.length).toBeGreaterThan(0);
          for (const column of columns) {
            const { item, top } = column.at(-1);
            expect(column[0].item.isHeading).toBe(true);
            expect(item.isHeading).toBeUndefined();
            expect(top + item.height).toBeLessThanOrEqual(page === 0 ? 430 - firstPageTaken : 430);
          }
        });
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test("a table's guests stay in one column when they can", () => {
  const tables = Array.from({ length: 12 }, () => run(Array(8).fill(16), true));
  const items = flowIntoPages(tables, { perPage: 3, height: 430, firstPageTaken: 0, gap: 14 }).flat(2);
  expect(items.filter(({ item }) => item.isHeading)).toHaveLength(12);
});

test('the columns of the last page end level', () => {
  const [columns] = flowIntoPages([run(Array(40).fill(16))], {
    perPage: 2,
    height: 700,
    firstPageTaken: 0,
    gap: 14,
  });
  expect(columns.map((column) => column.length)).toEqual([21, 21]);
});
