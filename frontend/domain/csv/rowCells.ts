import { saysSomething } from '../guests/splitName';
import { exportLanguageOf, unguardFormula } from './exportFormat';
import { type Target, TARGETS } from './headings';
import { columnsFor, type Mapping } from './mapping';
import type { Row } from './parse';
import { headerOf, type Sheet } from './sheet';
import { yesOrNo } from './vocabulary';

/** A row's cells by what they feed. A dash or a question mark counts as a blank. */
export interface RowCells {
  /** The file is the app's own, whose cells mean just what they say. */
  isExport: boolean;
  /** One for each column, blanks too, on one line. */
  each: (target: Target) => string[];
  all: (target: Target) => string[];
  one: (target: Target) => string;
  /** With its line breaks, and under one another if there are several. */
  lines: (target: Target) => string;
  /** One for each column, with its line breaks. A tick stands for the heading: "VIP: yes", "Nut allergy: x". */
  labels: (target: Target) => string[];
}

const NONE: string[] = [];
const onOneLine = (text: string): string => text.replace(/\s+/g, ' ');

export function cellReader(sheet: Sheet, mapping: Mapping): (row: Row) => RowCells {
  const columns = new Map(TARGETS.map((target) => [target, columnsFor(mapping, target)]));
  const titles = headerOf(sheet)?.cells ?? [];
  const isExport = exportLanguageOf(sheet) !== undefined;

  return ({ cells }) => {
    const text = (column: number): string => {
      const cell = unguardFormula(cells[column] ?? '');
      return isExport || saysSomething(cell) ? cell : '';
    };
    const mapped = (target: Target, read: (column: number) => string): string[] => {
      const feeding = columns.get(target) as number[];
      return feeding.length > 0 ? feeding.map(read) : NONE;
    };
    const label = (column: number): string => {
      const isTicked = isExport ? undefined : yesOrNo(text(column));
      // The floors or classes 1, 2 and 3 are no ticks, so a digit counts only under a heading that asks.
      if (
        isTicked === undefined ||
        (/\d/.test(text(column)) && mapping[column] === 'circles' && !/\?|vip/i.test(titles[column]))
      )
        return text(column);
      return isTicked ? (titles[column] ?? '').replace(/\s*[?？:]$/, '') || text(column) : '';
    };
    const each = (target: Target): string[] => mapped(target, (column) => onOneLine(text(column)));
    return {
      isExport,
      each,
      all: (target) => each(target).filter(Boolean),
      one: (target) => each(target).find(Boolean) ?? '',
      lines: (target) => mapped(target, text).filter(Boolean).join('\n'),
      labels: (target) => mapped(target, label),
    };
  };
}
