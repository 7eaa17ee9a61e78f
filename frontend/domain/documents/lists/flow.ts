/** A run of rows under one heading. */
export interface Run<Item extends { height: number }> {
  heading: Item;
  /** Stands in for the heading where the run goes on in another column. */
  continued: Item;
  rows: readonly Item[];
  /** Move to the next column sooner than split, when a column can hold the whole run. */
  keepWhole: boolean;
}

/** `top` is measured from the top of the page's body. */
export type Column<Item> = { item: Item; top: number }[];

export interface PageColumns {
  perPage: number;
  height: number;
  /** For each column of the first page, how much of it is taken by something above. */
  taken: readonly number[];
  /** Between runs. */
  gap: number;
}

/** A split leaves at least this many rows on each side. */
const FEWEST_ROWS = 2;
/** A run longer than this share of a column is split like any other. */
const KEPT_WHOLE_UP_TO = 0.7;

const total = (items: readonly { height: number }[]): number =>
  items.reduce((sum, item) => sum + item.height, 0);

/**
 * Pours runs down columns, each of which ends at `bottomOf` it. A heading always has a row under it, and
 * a column too short for one stays empty. `splits` counts the runs that were split against their wish.
 */
export function pour<Item extends { height: number }>(
  runs: readonly Run<Item>[],
  { height, taken, gap }: PageColumns,
  bottomOf: (column: number) => number = () => height,
): { columns: Column<Item>[]; splits: number } {
  const columns: Column<Item>[] = [[]];
  let top = taken[0] ?? 0;
  let splits = 0;
  const fits = (needed: number): boolean => top + needed <= bottomOf(columns.length - 1);
  const put = (item: Item): void => {
    columns[columns.length - 1].push({ item, top });
    top += item.height;
  };
  const nextColumn = (): void => {
    top = taken[columns.length] ?? 0;
    columns.push([]);
  };
  const start = (heading: Item, firstRows: number): void => {
    while (top > 0 && !fits(heading.height + firstRows)) nextColumn();
    put(heading);
  };

  for (const { heading, continued, rows, keepWhole } of runs) {
    const whole = heading.height + total(rows);
    const unsplit = rows.length < 2 * FEWEST_ROWS || (keepWhole && whole <= height * KEPT_WHOLE_UP_TO);
    if (columns[columns.length - 1].length > 0) top += gap;
    start(heading, total(unsplit ? rows : rows.slice(0, FEWEST_ROWS)));
    rows.forEach((row, index) => {
      const needed = index === rows.length - FEWEST_ROWS && !unsplit ? total(rows.slice(index)) : row.height;
      if (index > 0 && !fits(needed)) {
        nextColumn();
        start(continued, needed);
        if (unsplit) splits += 1;
      }
      put(row);
    });
  }
  return { columns, splits };
}

/** The columns of each page. Those of the last page end at about the same height. */
export function flowIntoPages<Item extends { height: number }>(
  runs: readonly Run<Item>[],
  layout: PageColumns,
): Column<Item>[][] {
  const { perPage, height } = layout;
  const pageOf = (column: number): number => Math.floor(column / perPage);
  let best = pour(runs, layout);
  const lastPage = pageOf(best.columns.length - 1);

  for (let [short, tall] = [0, height]; tall - short > 4;) {
    const middle = (short + tall) / 2;
    const trial = pour(runs, layout, (column) => (pageOf(column) === lastPage ? middle : height));
    const isWorse = pageOf(trial.columns.length - 1) > lastPage || trial.splits > best.splits;
    if (isWorse || middle < height * 0.2) short = middle;
    else [tall, best] = [middle, trial];
  }
  return Array.from({ length: lastPage + 1 }, (_, page) =>
    best.columns.slice(page * perPage, (page + 1) * perPage),
  );
}
