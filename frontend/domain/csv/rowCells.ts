import { LIMITS } from '@/constants/limits';

import { groupBy } from '../event/lookup';
import { remembered } from '../guests/names';
import { saysSomething } from '../guests/splitName';
import { exportLanguageOf, unguardFormula } from './exportFormat';
import type { Target } from './headings';
import type { Mapping } from './mapping';
import type { Row } from './parse';
import { headerOf, type Sheet } from './sheet';
import { yesOrNo } from './vocabulary';

interface Cell {
  /** With its line breaks. A dash or a question mark counts as a blank. */
  text: string;
  line: string;
  /** The text, or the heading where the cell is a tick: "VIP: yes", "Nut allergy: x". */
  label: string;
}

/** What is read of a cell that is too long to be stored. */
const CLIPPED = LIMITS.noteLength + 1;
const NONE: readonly never[] = [];

/** A row's cells by what they feed. */
export class RowCells {
  constructor(
    private readonly row: Row,
    private readonly columns: ReadonlyMap<Target, readonly ((row: Row) => Cell)[]>,
    /** The file is the app's own, whose cells mean just what they say. */
    readonly isExport: boolean,
  ) {}

  /** One for each column, blanks too. */
  each(target: Target, form: keyof Cell = 'line'): readonly string[] {
    return this.columns.get(target)?.map((cellIn) => cellIn(this.row)[form]) ?? NONE;
  }

  all(target: Target, form: keyof Cell = 'line'): readonly string[] {
    return this.columns.has(target) ? this.each(target, form).filter(Boolean) : NONE;
  }

  one(target: Target): string {
    return this.all(target)[0] ?? '';
  }

  isMapped(targets: readonly Target[]): boolean {
    return targets.some((target) => this.columns.has(target));
  }

  /** True when a cell was cut short, and the row cannot be taken. */
  isClipped(): boolean {
    const isLong = (cell: string): boolean => cell.length >= CLIPPED;
    return (
      this.row.cells.some(isLong) &&
      [...this.columns.keys()].some((target) => this.each(target, 'text').some(isLong))
    );
  }
}

export function cellReader(sheet: Sheet, mapping: Mapping): (row: Row) => RowCells {
  const isExport = exportLanguageOf(sheet) !== undefined;

  function columnReader(column: number): (row: Row) => Cell {
    const title = headerOf(sheet)?.cells[column] ?? '';
    // The classes 1, 2 and 3 are circles and no ticks, unless the heading asks a question.
    const hasDigitTicks = mapping[column] !== 'circles' || /\?|vip/i.test(title);
    const read = remembered((written): Cell => {
      const cell = unguardFormula(written).slice(0, CLIPPED);
      const text = isExport || saysSomething(cell) ? cell : '';
      const mayBeTick = !isExport && text.length < 10 && (hasDigitTicks || !/\d/.test(text));
      const isTicked = mayBeTick ? yesOrNo(text) : undefined;
      const label = isTicked === undefined ? text : isTicked ? title.replace(/\s?[?？:]$/, '') || text : '';
      return { text, line: text.replace(/\s+/g, ' '), label };
    });
    return ({ cells }) => read(cells[column] ?? '');
  }

  const byTarget = groupBy(Object.keys(mapping).map(Number), (column) => mapping[column]);
  const columns = new Map([...byTarget].map(([target, indexes]) => [target, indexes.map(columnReader)]));
  return (row) => new RowCells(row, columns, isExport);
}
