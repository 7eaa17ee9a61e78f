/** A run of rows under one heading. */
export interface Run<Item extends { height: number }> {
  heading: Item;
  /** Stands in for the heading where the run goes on in another column. */
  continued: Item;
  rows: readonly Item[];
  /** Move to the next column sooner than split, when a column can hold the whole run. */
  keepWhole: boolean;
}

export type Column<Item> = { item: Item; top: number }[];

/** A split leaves at least this many rows on each side. */
const FEWEST_ROWS = 2;
/** A run longer than this share of a column is split like any other. */
const KEPT_WHOLE_UP_TO = 0.7;

const total = (items: readonly { height: number }[]): number =>
  items.reduce((sum, item) => sum + item.height, 0);

/**
 * Pours runs down columns, `gap` apart. A heading always has a row under it.
 * `heightOf` gives each column's height, and `tallest` the height of a full one.
 */
function pour<Item extends { height: number }>(
  runs: readonly Run<Item>[],
  gap: number,
  tallest: number,
  heightOf: (column: number) => number,
): Column<Item>[] {
  const columns: Column<Item>[] = [[]];
  let top = 0;
  const fits = (height: number): boolean => top + height <= heightOf(columns.length - 1);
  const put = (item: Item): void => {
    columns[columns.length - 1].push({ item, top });
    top += item.height;
  };
  const nextColumn = (): void => {
    columns.push([]);
    top = 0;
  };

  for (const { heading, continued, rows, keepWhole } of runs) {
    const whole = heading.height + total(rows);
    const unsplit = rows.length < 2 * FEWEST_ROWS || (keepWhole && whole <= tallest * KEPT_WHOLE_UP_TO);
    if (top > 0) {
      top += gap;
      if (!fits(unsplit ? whole : heading.height + total(rows.slice(0, FEWEST_ROWS)))) nextColumn();
    }
    put(heading);
    rows.forEach((row, index) => {
      const needed = index === rows.length - FEWEST_ROWS && !unsplit ? total(rows.slice(index)) : row.height;
      if (index > 0 && !fits(needed)) {
        nextColumn();
        put(continued);
      }
      put(row);
    });
  }
  return columns;
}

interface PageColumns {
  perPage: number;
  height: number;
  /** How much of the first page is taken by something above the columns. */
  firstPageTaken: number;
  gap: number;
}

/** The columns of each page. Those of the last page end at about the same height. */
export function flowIntoPages<Item extends { height: number }>(
  runs: readonly Run<Item>[],
  { perPage, height, firstPageTaken, gap }: PageColumns,
): Column<Item>[][] {
  const pageOf = (column: number): number => Math.floor(column / perPage);
  const fullHeight = (column: number): number => height - (pageOf(column) === 0 ? firstPageTaken : 0);
  let columns = pour(runs, gap, height, fullHeight);
  const lastPage = pageOf(columns.length - 1);

  // Shorter columns than this would split runs that are kept whole.
  let short = Math.max(
    height * 0.3,
    ...runs
      .filter((run) => run.keepWhole)
      .map((run) => run.heading.height + total(run.rows))
      .filter((whole) => whole <= height * KEPT_WHOLE_UP_TO),
  );
  let tall = fullHeight(columns.length - 1);
  while (tall - short > 4) {
    const middle = (short + tall) / 2;
    const trial = pour(runs, gap, height, (column) =>
      pageOf(column) < lastPage ? fullHeight(column) : middle,
    );
    if (pageOf(trial.length - 1) > lastPage) short = middle;
    else [tall, columns] = [middle, trial];
  }
  return Array.from({ length: lastPage + 1 }, (_, page) =>
    columns.slice(page * perPage, (page + 1) * perPage),
  );
}
