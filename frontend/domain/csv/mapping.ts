import { isChinese } from '../guests/names';
import { exactHeading, type Heading, hintedHeading, type Target } from './headings';
import { bodyOf, headerOf, type Sheet } from './sheet';
import { MEAL_WORDS, STATUS_WORDS, wordKey } from './vocabulary';

/** The column that feeds each field. A column that feeds none is ignored. */
export type Mapping = Partial<Record<Exclude<Target, 'ignore'>, number>>;

const SAMPLE_ROWS = 50;

/** True for an e-mail address, a phone number or a row number. */
export const cannotBeName = (cell: string): boolean => /^[\d\s+\-.:()/#]+$|^[^\s@]+@\S+$/.test(cell);

function fromHeadings(headings: readonly string[]): Mapping {
  const found: Partial<Record<Heading, number>> = {};
  const exact = headings.map(exactHeading);
  const hinted = headings.map((cell, column) => (exact[column] ? undefined : hintedHeading(cell)));
  for (const candidates of [exact, hinted]) {
    candidates.forEach((heading, column) => heading && (found[heading] ??= column));
  }

  const { name, fullName, firstName, lastName, group, status, meal, notes } = found;
  const details = { group, status, meal, notes };
  const first = firstName ?? (lastName === undefined ? undefined : name);
  const last = lastName ?? (firstName === undefined ? undefined : name);
  const whole = fullName ?? name ?? firstName;
  if (first !== undefined && last !== undefined) return { ...details, firstName: first, lastName: last };
  return whole === undefined ? { ...details, lastName } : { ...details, fullName: whole };
}

/** With no header, replies and meals give their columns away, and the rest are read as names, then group. */
function fromContents(sheet: Sheet): Mapping {
  const sample = bodyOf(sheet).slice(0, SAMPLE_ROWS);
  const mostly = (column: number, test: (cell: string) => boolean): boolean => {
    const cells = sample.map((row) => row.cells[column]).filter(Boolean);
    return cells.filter(test).length * 2 > cells.length;
  };
  const worded = sheet.columns.filter((column) => !mostly(column, cannotBeName));
  const replies = worded.filter((column) => mostly(column, (cell) => STATUS_WORDS.has(wordKey(cell))));
  const meals = worded.filter((column) => mostly(column, (cell) => MEAL_WORDS.has(wordKey(cell))));
  const [first, second, third] = worded.filter(
    (column) => !replies.includes(column) && !meals.includes(column),
  );

  const details = { status: replies[0], meal: meals[0] };
  if (second === undefined) return { ...details, fullName: first };
  if (mostly(first, (cell) => cell.length === 1 && isChinese(cell))) {
    return { ...details, lastName: first, firstName: second, group: third };
  }
  return mostly(first, (cell) => cell.includes(' ') || isChinese(cell))
    ? { ...details, fullName: first, group: second }
    : { ...details, firstName: first, lastName: second, group: third };
}

/** The mapping that the import starts from. */
export function guessMapping(sheet: Sheet): Mapping {
  const header = headerOf(sheet);
  const guess = header ? fromHeadings(header.cells) : {};
  const recognised = Object.values(guess).some((column) => column !== undefined);
  return recognised ? guess : fromContents(sheet);
}

export const targetOf = (mapping: Mapping, column: number): Target =>
  (Object.keys(mapping) as (keyof Mapping)[]).find((target) => mapping[target] === column) ?? 'ignore';

/** Points a column at a target. The column that fed that target before is then ignored. */
export function mapColumn(mapping: Mapping, column: number, target: Target): Mapping {
  const others = Object.fromEntries(Object.entries(mapping).filter(([, mapped]) => mapped !== column));
  return target === 'ignore' ? others : { ...others, [target]: column };
}
