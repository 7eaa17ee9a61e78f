import { LIMITS } from '@/constants/limits';

import { certainHeading, isNameHeading } from '../csv/headings';
import { cannotBeName, guessMapping } from '../csv/mapping';
import { Refusal } from '../event/refusal';
import { cleanText, type Name, saysSomething, splitName } from './splitName';

const LINE_END = /\r\n|[\r\n\v\u2028\u2029]/;
const LIST_MARK = /^([-–—*] |[•◦▪·☐☑] ?|\d{1,4}[.)、] ?)/;

/** The name on a line as a note or a message has it: perhaps with a bullet, a number, quotes or a last comma. */
const nameOnLine = (line: string): Name =>
  splitName(
    line
      .replace(LIST_MARK, '')
      .replace(/[;；、]$/, '')
      .replace(/^"([^"]*)"$/, '$1'),
    'en',
  );

/** One name a line. Lines copied from a spreadsheet give their name columns, and their header is passed over. */
export function readPastedNames(text: string): Name[] {
  const lines = cleanText(text)
    .split(LINE_END)
    .map((line, index) => ({ number: index + 1, line }))
    .filter(({ line }) => saysSomething(line));
  if (lines.length > LIMITS.importRows + 1) throw tooMany();

  const rows = lines.map(({ number, line }) => ({
    number,
    cells: line.split('\t').map((cell) => cell.trim()),
  }));
  const wide = rows.filter(({ cells }) => cells.filter(saysSomething).length > 1);
  const hasHeader =
    wide.length > 0 && wide[0] === rows[0] && wide[0].cells.map(certainHeading).some(isNameHeading);
  const columns = [
    ...new Set(wide.flatMap(({ cells }) => cells.flatMap((cell, column) => (cell ? [column] : [])))),
  ];
  const mapping = guessMapping({
    rows: wide,
    columns: columns.sort((a, b) => a - b),
    headerIndex: 0,
    hasHeader,
  });
  const isWide = new Set(wide);

  const names = rows.slice(hasHeader ? 1 : 0).map((row): Name => {
    const cell = (column = -1): string => row.cells[column] ?? '';
    const filled = row.cells.filter(saysSomething);
    const name =
      isWide.has(row) && saysSomething(cell(mapping.firstName))
        ? { firstName: cell(mapping.firstName), lastName: cell(mapping.lastName) || null }
        : nameOnLine(cell(mapping.fullName) || (filled.find((part) => !cannotBeName(part)) ?? filled[0]));
    if (Math.max(name.firstName.length, name.lastName?.length ?? 0) > LIMITS.nameLength) {
      throw new Refusal('guests.bulk.longLine', { line: `${row.number}`, limit: LIMITS.nameLength });
    }
    return name;
  });
  if (names.length > LIMITS.importRows) throw tooMany();
  return names.filter(({ firstName }) => firstName !== '');
}

const tooMany = (): Refusal => new Refusal('guests.bulk.tooMany', { limit: LIMITS.importRows });
