import { PAPER } from '@/theme/paper';

import { groupBy } from '../../event/lookup';
import type { Table } from '../../event/schema';
import { type Camera, toScreen } from '../../floorPlan/camera';
import { roomFor } from '../../floorPlan/drawing/fit';
import { clamp, type Shape, type Size } from '../../floorPlan/geometry';
import { topsOf } from '../../floorPlan/items';
import { numberOf } from '../../floorPlan/tableNames';
import { tablesInOrder } from '../../floorPlan/tableOrder';
import type { PrintJob } from '../job';
import { placed, text } from '../page/svg';
import { LEADING, oneLine, SMALLEST_NAME, widest, wordsOf, wrapEvenly } from '../type/lines';
import { textWidth } from '../type/measure';

/** What is written on a table's top. */
export interface TableLabel {
  lines: string[];
  size: number;
  rotation: number;
  /** Follows the lines in small type, under them or beside them. */
  detail?: { text: string; size: number; beside: boolean };
  /** Where a typed name does not fit: the number in it, or a letter, which a list must explain. */
  key?: string;
}

export type TableLabels = ReadonlyMap<Table, TableLabel>;

const SMALLEST_NUMBER = 4.5;
const DETAIL_GAP_EMS = 0.6;

/** An angle at which text is not upside down. Upright text reads from the bottom up. */
export const readable = (degrees: number): number => ((((degrees + 90) % 180) + 180) % 180) - 90;

/** The piece of a table that takes its name, at its size on the page. */
function topInPoints(table: Table, scale: number, rim = 0): Shape {
  const [top] = topsOf(table);
  return { ...top, width: (top.width - 2 * rim) * scale, height: (top.height - 2 * rim) * scale };
}

/** How many times a block fits on a table's top: level if that is as good, and else along the table. */
function fitOnTop(block: Size, top: Shape, enough: number): { times: number; rotation: number } {
  const fit = (rotation: number): number =>
    roomFor(block, { ...top, rotation: top.rotation - rotation }) * 0.92;
  const along = readable(top.rotation + (top.height > top.width ? 90 : 0));
  const rotation = fit(0) >= Math.min(enough, fit(along)) ? 0 : along;
  return { times: fit(rotation), rotation };
}

const blockOf = (lines: readonly string[]): Size => ({
  width: widest(lines, 'bold'),
  height: 0.9 + (lines.length - 1) * LEADING,
});

function wholeName(table: Table, top: Shape, scale: number, mostLines: number): TableLabel | null {
  const name = oneLine(table.name);
  const largest = clamp(scale * 26, 8.5, 18);
  const longestWord = widest(wordsOf(name), 'bold');
  const settings = [1, 0.65, 0.42].slice(0, mostLines).map((share) => {
    const lines = wrapEvenly(name, 'bold', 1, Math.max(longestWord, textWidth(name, 'bold') * share));
    const { times, rotation } = fitOnTop(blockOf(lines), top, largest);
    return { lines, size: Math.min(largest, times), rotation };
  });
  const best = settings.reduce((a, b) => (b.size > a.size * 1.1 || a.size < SMALLEST_NAME ? b : a));
  return best.size >= SMALLEST_NAME ? best : null;
}

function keyLabel(key: string, top: Shape, scale: number): TableLabel {
  // One digit is set as two are, so that neighbours match.
  const { times } = fitOnTop(blockOf([key.padEnd(2, '0')]), top, 0);
  return { lines: [key], size: clamp(times * 0.9, SMALLEST_NUMBER, clamp(scale * 54, 8, 22)), rotation: 0 };
}

/** A, B … Z, AA, AB … */
const lettersFor = (index: number): string =>
  (index >= 26 ? lettersFor(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

/**
 * Tables that the app numbered show all their names or all their numbers. A typed name is written whole
 * at 7 pt or more, or else stands as a key that no other table has. `rim` centimetres round the top stay clear.
 */
export function tableLabels({ doc, t }: PrintJob, scale: number, rim = 0): TableLabels {
  const topOf = (table: Table): Shape => topInPoints(table, scale, rim);
  const tables = tablesInOrder(doc, t.language);
  const digitsIn = ({ name }: Table): string | null => /^\D*(\d{1,4})\D*$/.exec(name)?.[1] ?? null;
  const sharing = groupBy(tables, digitsIn);
  const names = new Set(tables.map(({ name }) => name.toUpperCase()));
  let next = 0;
  const freeLetter = (): string => {
    while (names.has(lettersFor(next))) next += 1;
    return lettersFor(next++);
  };
  const isNumbered = (table: Table): boolean =>
    numberOf(table) !== null &&
    sharing.get(digitsIn(table) ?? '')?.find((other) => numberOf(other) !== null) === table;
  const showsNames = tables.every(
    (table) => !isNumbered(table) || (wholeName(table, topOf(table), scale, 1)?.size ?? 0) > 8.5,
  );

  const labelOf = (table: Table): TableLabel => {
    const digits = digitsIn(table) ?? '';
    if (isNumbered(table) && !showsNames) return keyLabel(digits, topOf(table), scale);
    const whole = wholeName(table, topOf(table), scale, isNumbered(table) ? 1 : 3);
    if (whole) return whole;
    const key = sharing.get(digits)?.length === 1 ? digits : freeLetter();
    return { ...keyLabel(key, topOf(table), scale), key };
  };
  return new Map(tables.map((table) => [table, labelOf(table)]));
}

/** A table's name in a list, after the letter that stands for it on the plan. */
export function listedName(table: Table, labels: TableLabels): string {
  const key = labels.get(table)?.key;
  return key && !/\d/.test(key) ? `${key} · ${table.name}` : table.name;
}

/** The label with the first of `details` that there is room for. */
export function withDetail(
  label: TableLabel,
  details: readonly string[],
  table: Table,
  scale: number,
): TableLabel {
  const small = clamp(scale * 20, 6, 11);
  const size = Math.min(label.size, small * 1.5);
  const { width, height } = blockOf(label.lines);
  for (const detail of details)
    for (const beside of label.lines.length > 1 ? [false] : [false, true]) {
      const length = textWidth(detail, 'sans', small);
      const block = beside
        ? { width: width * size + DETAIL_GAP_EMS * small + length, height: height * size }
        : { width: Math.max(width * size, length), height: height * size + small };
      const { times, rotation } = fitOnTop(block, topInPoints(table, scale), 1);
      if (times >= 1) return { ...label, size, rotation, detail: { text: detail, size: small, beside } };
    }
  return label;
}

export function drawTableLabel(
  { lines, size, rotation, detail }: TableLabel,
  table: Table,
  camera: Camera,
): string {
  const style = { face: 'bold', color: PAPER.ink, anchor: 'middle' } as const;
  const shift = detail?.beside ? (textWidth(detail.text, 'sans') + DETAIL_GAP_EMS) * detail.size : 0;
  const lift = (lines.length - 1) * size * LEADING + (detail && !detail.beside ? detail.size * LEADING : 0);
  const lineY = (index: number): number => size * 0.33 - lift / 2 + index * size * LEADING;
  const markup = lines.map((line, index) => text(line, -shift / 2, lineY(index), size, style));
  if (detail) {
    const x = detail.beside ? (widest(lines, 'bold', size) + DETAIL_GAP_EMS * detail.size) / 2 : 0;
    const y = lineY(lines.length - 1) + (detail.beside ? 0 : detail.size * LEADING);
    markup.push(text(detail.text, x, y, detail.size, { ...style, face: 'sans' }));
  }
  const { left, top } = toScreen(camera, topsOf(table)[0]);
  return placed(markup.join(''), left, top, rotation);
}
