import { LIMITS } from '@/constants/limits';

import { Refusal } from '../event/refusal';
import { cleanText } from '../guests/splitName';
import { certainHeading, exactHeading, headingOf, isListTitle, isNameHeading } from './headings';
import { type Delimiter, DELIMITERS, parseCsv, type Row } from './parse';
import { isReplyWord, MEAL_WORDS, wordKey } from './vocabulary';

export interface Sheet {
  rows: Row[];
  /** The columns that hold anything, by index. */
  columns: number[];
  /** Where in `rows` the header is, or would be. Rows above it are a title. */
  headerIndex: number;
  /** Whether that row reads as a header. */
  hasHeader: boolean;
}

/** A header is looked for in this many rows. */
const TOP_ROWS = 20;
/** More lone cells than this at the top are guests with one name. */
const TITLE_ROWS = 3;
const MOST_COLUMNS = 200;
/** How .xlsx, .ods and .numbers files begin, and .xls files. */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];
const SEP_LINE = /^"?sep=([\t;,])"?[\t;, ]*(\r\n?|\n)/i;

const DIVIDER = /^[-=_*`]{3,}$/;

const TOTAL =
  /^((grand |sub-?)?totals?|totaux|totales|合计|总计|小计)( (guests|invités|invitados|général))? ?[:：]?$/i;

/** True for an e-mail address, a phone number or a row number. */
export const cannotBeName = (cell: string): boolean => /^[\d\s+\-.,:()/#]+$|^[^\s@]+@\S+$/.test(cell);

const filledCells = (row: Row): string[] => row.cells.filter(Boolean);

export const tooBig = (): Refusal =>
  new Refusal('csvImport.refused.tooBig', { limit: LIMITS.csvBytes / 1e6 });

function decode(bytes: Uint8Array): string {
  if (bytes.length > LIMITS.csvBytes) throw tooBig();
  if (WORKBOOK_SIGNATURES.some((signature) => signature.every((byte, index) => bytes[index] === byte))) {
    throw new Refusal('csvImport.refused.workbook');
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal('csvImport.refused.notUtf8');
  }
}

/** The first rows as this delimiter reads them. The wrong one may trip over a quote, which ends its sample. */
function topRows(text: string, delimiter: Delimiter): Row[] {
  const rows: Row[] = [];
  try {
    for (const row of parseCsv(text, delimiter)) if (rows.push(row) === TOP_ROWS) break;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
  return rows;
}

/** How much a row reads like a header, or 0. A lone heading counts only with no guest's row above it. */
function headerScore(rows: readonly Row[], index: number): number {
  const cells = filledCells(rows[index]).slice(0, MOST_COLUMNS);
  const certain = cells.map(certainHeading).filter(Boolean);
  const exact = cells.map(exactHeading).filter(Boolean);
  const namesGuests = certain.some(isNameHeading);
  const score = Math.max(certain.length, exact.length);
  if (certain.length > 1 || (certain.length === 1 && exact.some(isNameHeading) && score > 1)) return score;

  if (index === 0 && (exact.length === cells.length || isNameHeading(exactHeading(cells[0])))) return score;
  const followsTitle = rows.slice(0, index).every((row) => filledCells(row).length === 1);
  return namesGuests && (followsTitle || rows[index - 1].number < rows[index].number - 1) ? score : 0;
}

function findHeader(rows: readonly Row[]): { index: number; score: number; width: number } {
  let best = { index: 0, score: 0, width: 0 };
  for (let index = 0; index < Math.min(rows.length, TOP_ROWS); index += 1) {
    const score = headerScore(rows, index);
    const width = rows[index].cells.length;
    // "Guests" above "Name" is a title, but a header that comes again lower down starts nothing.
    const followsLoneTitle =
      best.score === 1 && filledCells(rows[best.index]).length === 1 && index === best.index + 1;
    if (score > best.score || (score === 1 && followsLoneTitle)) best = { index, score, width };
  }
  return best;
}

const isPlainValue = (cell: string): boolean =>
  cell.length <= LIMITS.nameLength &&
  (cannotBeName(cell) || isReplyWord(cell) || MEAL_WORDS.has(wordKey(cell)));

/** A row of unknown headings gives itself away by other words above columns of replies, meals or numbers. */
function standsOut([top, ...below]: readonly Row[]): boolean {
  const odd = top.cells.filter((cell, column) => {
    if (!cell || isPlainValue(cell)) return false;
    const values = below.map(({ cells }) => cells[column]).filter(Boolean);
    return values.length > 1 && values.every(isPlainValue);
  });
  return odd.length > 1 || odd.some(headingOf);
}

/** The delimiter that reveals a header or, failing that, splits most rows. A tab leaves a lone column whole. */
function detectDelimiter(text: string): Delimiter {
  const readings = DELIMITERS.map((delimiter) => {
    const rows = topRows(text, delimiter);
    const split = rows.filter((row) => row.cells.length > 1).length;
    return { delimiter, ...findHeader(rows), split: split * 2 >= rows.length ? split : 0 };
  });
  const hasHeader = readings.some(({ score }) => score > 0);
  readings.sort((a, b) => b.score - a.score || (hasHeader ? b.width - a.width : 0) || b.split - a.split);
  const [{ delimiter, width }] = readings;
  // Under a header of one cell, "Petrov, Elena" is one name.
  return delimiter === ',' && width === 1 && text.includes(', ') ? '\t' : delimiter;
}

const tooManyRows = (): Refusal => new Refusal('csvImport.refused.tooManyRows', { limit: LIMITS.importRows });

/** The table in a file, or a Refusal that names what is wrong with the file and the cure. */
export function openSheet(bytes: Uint8Array): Sheet {
  const whole = cleanText(decode(bytes));
  // A spreadsheet obeys this line and does not show it, so it has no row number.
  const sepLine = SEP_LINE.exec(whole);
  const text = sepLine ? whole.slice(sepLine[0].length) : whole;

  const rows: Row[] = [];
  const columns = new Set<number>();
  for (const row of parseCsv(text, (sepLine?.[1] as Delimiter | undefined) ?? detectDelimiter(text))) {
    if (rows.push(row) > LIMITS.importRows + TOP_ROWS) throw tooManyRows();
    row.cells.forEach((cell, index) => cell && columns.add(index));
    if (columns.size > MOST_COLUMNS)
      throw new Refusal('csvImport.refused.tooManyColumns', { limit: MOST_COLUMNS });
  }
  if (rows.length === 0) throw new Refusal('csvImport.refused.empty');

  const { index, score } = findHeader(rows);
  const firstWideRow = rows.slice(0, TOP_ROWS).findIndex((row) => filledCells(row).length > 1);
  const headerIndex = score > 0 ? index : Math.max(firstWideRow, 0);
  return {
    rows,
    columns: [...columns].sort((a, b) => a - b),
    headerIndex,
    hasHeader: score > 0 || standsOut(rows.slice(headerIndex, headerIndex + TOP_ROWS)),
  };
}

export const headerOf = (sheet: Sheet): Row | null =>
  sheet.hasHeader ? sheet.rows[sheet.headerIndex] : null;

/** The rows below any title and header, without ruled lines, totals or, where lists were joined end to end, the header's repeats. */
export function bodyOf(sheet: Sheet): Row[] {
  const heading = headerOf(sheet)?.cells.join('');
  const top = sheet.rows.slice(0, 1).flatMap(filledCells);
  const titleRows = top.length === 1 && isListTitle(top[0]) ? 1 : 0;
  return sheet.rows.slice(sheet.hasHeader ? sheet.headerIndex + 1 : titleRows).filter(({ cells }) => {
    const text = cells.join('');
    const isTotal =
      TOTAL.test(cells.find(Boolean) ?? '') && cells.filter((cell) => cell && !cannotBeName(cell)).length < 3;
    return text !== heading && !DIVIDER.test(text) && !isTotal;
  });
}

/** The body, unless it is empty or over the limit. */
export function guestRowsOf(sheet: Sheet): Row[] {
  const rows = bodyOf(sheet);
  if (rows.length === 0) throw new Refusal('csvImport.refused.empty');
  if (rows.length > LIMITS.importRows) throw tooManyRows();
  return rows;
}

/** With no header, a lone cell above wider rows may be a title: when a blank row sets it off, or it is a remark. */
export function mayBeTitle({ rows, hasHeader, headerIndex }: Sheet, row: Row): boolean {
  const table = rows[headerIndex];
  if (hasHeader || row.number >= table.number || headerIndex > TITLE_ROWS) return false;
  return rows[headerIndex - 1].number < table.number - 1 || /^#|[:：]/.test(filledCells(row)[0]);
}
