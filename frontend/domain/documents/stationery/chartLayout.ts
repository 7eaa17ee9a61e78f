import type { Size } from '../../floorPlan/geometry';
import type { Work } from '../../work';
import { baseline } from '../page/svg';
import type { PaperTheme } from '../themes/theme';
import { type FittedText, LEADING, setName } from '../type/lines';
import { type Face, textWidth } from '../type/measure';

export const SMALLEST_CHART_TYPE = 10;

interface ChartTable {
  name: string;
  guests: string[];
}

/** A name that has shrunk keeps the baseline and the height of the others. */
interface ChartName extends FittedText {
  drop: number;
  height: number;
}

export interface ChartBlock {
  title: ChartName;
  /** A table much larger than the rest, such as a head table, takes several columns. */
  columns: ChartName[][];
  height: number;
}

export interface ChartLayout {
  size: number;
  columnWidth: number;
  /** Pages of rows of blocks. */
  pages: ChartBlock[][][];
}

/** Distances, as multiples of the type size. */
export const SPACING = { gutter: 1.6, underTitle: 0.8, betweenNames: 0.2, betweenRows: 1.7 };
const TITLE_SCALE = 1.4;

export const rowHeight = (row: readonly ChartBlock[]): number => Math.max(...row.map(({ height }) => height));
const columnHeight = (names: readonly ChartName[]): number =>
  names.reduce((sum, name) => sum + name.height, 0);

const percentile = (values: number[], share: number): number =>
  Float64Array.from(values).sort()[Math.floor((values.length - 1) * share)];

interface Chart {
  tables: readonly ChartTable[];
  theme: PaperTheme;
  area: Size;
  /** The most names in one column of a block. */
  depth: number;
  continued: (tableName: string) => string;
}

/** A name on two lines can be read as two guests, so a long one first shrinks a little and leans into the gutter. */
function chartName(name: string, face: Face, usual: number, width: number, centred: boolean): ChartName {
  const least = Math.max(SMALLEST_CHART_TYPE, usual * 0.8);
  const block = setName(name, face, { usual, least, width: width + usual * 0.5, centred });
  const { lines, size } = block;
  const height = usual * (LEADING + SPACING.betweenNames) + (lines.length - 1) * size * LEADING;
  return { ...block, drop: baseline(0, usual) - baseline(0, size), height };
}

/** One block, or several when the table is too long for a page. */
function blocksOf(table: ChartTable, chart: Chart, size: number, across: number): ChartBlock[] {
  const { area, depth } = chart;
  const { faces, anchor } = chart.theme;
  const centred = anchor === 'middle';
  const columnWidth = area.width / across;
  const gutter = size * SPACING.gutter;
  const waiting = table.guests.map((name) =>
    chartName(name, faces.body, size, columnWidth - gutter, centred),
  );
  const blocks: ChartBlock[] = [];
  while (waiting.length > 0) {
    const span = Math.min(across, Math.ceil(waiting.length / depth));
    const name = blocks.length === 0 ? table.name : chart.continued(table.name);
    const title = chartName(name, faces.title, size * TITLE_SCALE, span * columnWidth - gutter, centred);
    const head = title.height + size * SPACING.underTitle;
    const each = Math.ceil(waiting.length / span);
    const columns: ChartName[][] = [];
    while (columns.length < span && waiting.length > 0) {
      let count = Math.min(each, waiting.length);
      while (count > 1 && head + columnHeight(waiting.slice(0, count)) > area.height) count -= 1;
      columns.push(waiting.splice(0, count));
    }
    blocks.push({ title, columns, height: head + Math.max(...columns.map(columnHeight)) });
  }
  return blocks;
}

/** Yields no progress, since it is tried an unknown number of times. */
function* arrange(chart: Chart, size: number, across: number): Work<ChartLayout> {
  const rows: ChartBlock[][] = [];
  let free = 0;
  for (const table of chart.tables) {
    for (const block of blocksOf(table, chart, size, across)) {
      if (block.columns.length > free) {
        rows.push([]);
        free = across;
      }
      rows[rows.length - 1].push(block);
      free -= block.columns.length;
    }
    yield 0;
  }

  const pages: ChartBlock[][][] = [];
  let room = -Infinity;
  for (const row of rows) {
    if (rowHeight(row) > room) {
      pages.push([]);
      room = chart.area.height;
    }
    pages[pages.length - 1].push(row);
    room -= rowHeight(row) + size * SPACING.betweenRows;
  }
  return { size, columnWidth: chart.area.width / across, pages };
}

/**
 * The fewest pages that hold every table at 10 pt or more, then the largest type that keeps to those
 * pages, then the fewest columns that do, which fills the sheet.
 */
export function* layOutChart(given: Omit<Chart, 'depth'>, largest: number): Work<ChartLayout> {
  const { tables, area } = given;
  const { faces } = given.theme;
  const usual = percentile(
    tables.map(({ guests }) => guests.length),
    0.75,
  );
  const chart = { ...given, depth: Math.max(10, Math.min(usual + 2, 14)) };
  const nameWidths = tables.flatMap(({ guests }) => guests.map((name) => textWidth(name, faces.body)));
  const titleWidths = tables.map(({ name }) => textWidth(name, faces.title, TITLE_SCALE));
  const ems = Math.min(
    13,
    Math.max(5, percentile(nameWidths, 0.97), Math.min(9, percentile(titleWidths, 0.8))),
  );
  const mostAcross = (size: number): number =>
    Math.max(1, Math.floor(area.width / ((ems + SPACING.gutter) * size)));

  let best = yield* arrange(chart, SMALLEST_CHART_TYPE, mostAcross(SMALLEST_CHART_TYPE));
  const fewestPages = best.pages.length;
  const keeps = (layout: ChartLayout): boolean =>
    layout.pages.length <= fewestPages && layout.pages.flat().every((row) => rowHeight(row) <= area.height);

  for (let tooLarge = largest; tooLarge - best.size > 0.3;) {
    const size = (best.size + tooLarge) / 2;
    const trial = yield* arrange(chart, size, mostAcross(size));
    if (keeps(trial)) best = trial;
    else tooLarge = size;
  }
  const blockCount = (layout: ChartLayout): number => layout.pages.flat(2).length;
  for (let across = mostAcross(best.size) - 1; across >= 2; across -= 1) {
    const trial = yield* arrange(chart, best.size, across);
    if (!keeps(trial) || blockCount(trial) > blockCount(best)) break;
    best = trial;
  }
  return best;
}
