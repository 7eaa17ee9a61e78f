// What one column holds, by its heading and the values under it.
import { LIMITS } from '@/constants/limits';

import { foldText } from '../guests/names';
import { exactHeading, type Heading, headingOf, isNameHeading, OF_A_COMPANION } from './headings';
import { bodyOf, cannotBeName, headerOf, type Sheet } from './sheet';
import { ageClassIn, countIn, MEAL_WORDS, replyIn, saysNothing, wordKey, yesOrNo } from './vocabulary';

export interface Column {
  index: number;
  title: string;
  /** Its first values that say anything. */
  sample: string[];
  heading: Heading | undefined;
  /** How far the heading is to be trusted: 2 for a known one, 1 for a telling word, 0 for the values alone. */
  certainty: number;
}

const SAMPLE_SIZE = 50;
const LARGEST_USUAL_PARTY = 12;
const SIDE = /^(bride|groom|both|mariee?|novi[oa]|ambos|男方|女方|新郎|新娘)|^(cote|lado) /;

type Sampled = Pick<Column, 'sample'>;

export const shareOf = ({ sample }: Sampled, test: (cell: string) => unknown): number =>
  sample.filter(test).length / (sample.length || 1);
export const mostly = (column: Sampled, test: (cell: string) => unknown): boolean =>
  shareOf(column, test) > 0.5;

const isCount = (cell: string): boolean => countIn(cell) !== undefined;
const isTick = (cell: string): boolean => yesOrNo(cell) !== undefined;
const isMeal = (cell: string): boolean => MEAL_WORDS.has(wordKey(cell));
const countsPastOne = (column: Sampled): boolean =>
  mostly(column, isCount) && column.sample.some((cell) => (countIn(cell) ?? 0) > 1);

/** Small numbers that do not merely number the rows. */
function holdsHeadCounts(column: Sampled): boolean {
  const { sample } = column;
  const isSerial =
    sample.length > 3 && sample.every((cell, index) => Number(cell) === Number(sample[0]) + index);
  return !isSerial && mostly(column, (cell) => (countIn(cell) ?? Infinity) <= LARGEST_USUAL_PARTY);
}

/** A party's number comes in one run of rows. Its size comes again and again. */
function comesAgain({ sample }: Sampled): boolean {
  const runs = sample.filter((cell, index) => cell !== sample[index - 1]);
  return new Set(runs).size < runs.length;
}

function byValues(column: Sampled, title: string): Heading | undefined {
  if (mostly(column, cannotBeName)) return undefined;
  if (isMeal(title) && mostly(column, isTick)) return 'allergies';
  if (mostly(column, replyIn)) return 'status';
  if (shareOf(column, ageClassIn) === 1 && title) return 'age';
  if (mostly(column, isMeal)) return title && shareOf(column, isMeal) < 1 ? 'dish' : 'meal';
  if (mostly(column, (cell) => /^(table|mesa) ?\d+$|^第?\d+号?桌$/i.test(cell))) return 'table';
  return title && mostly(column, (cell) => SIDE.test(foldText(cell))) ? 'circles' : undefined;
}

/** The heading, put right by the values: numbers under Guests are a head count, and never names. */
function checked(heading: Heading, column: Sampled, title: string): Heading {
  if (column.sample.length === 0) return heading;
  if (isNameHeading(heading) && mostly(column, cannotBeName))
    return (heading === 'guest' || /nombre/i.test(title)) && holdsHeadCounts(column) ? 'headCount' : 'ignore';
  switch (heading) {
    case 'guest':
      if (!mostly(column, isTick)) return heading;
      return /guest/i.test(title) ? 'companions' : 'ignore';
    case 'status':
      // That a reply has come says nothing of what it is.
      if (/received|reçue?|recibid/i.test(title) && mostly(column, isTick)) return 'ignore';
      return countsPastOne(column) && holdsHeadCounts(column) ? 'headCount' : heading;
    case 'household':
      return /^party$/i.test(title) && holdsHeadCounts(column) && comesAgain(column) ? 'headCount' : heading;
    case 'headCount':
    case 'adults':
      return mostly(column, isCount) && mostly(column, (cell) => cell.length < 4 || /\D/.test(cell))
        ? heading
        : 'ignore';
    case 'children':
      return mostly(column, (cell) => (isTick(cell) && !isCount(cell)) || ageClassIn(cell)) ? 'age' : heading;
    case 'age':
      if (!ageClassIn(title) || mostly(column, ageClassIn)) return heading;
      return countsPastOne(column) || !mostly(column, isTick) ? 'children' : heading;
    case 'companionStatus':
      return mostly(column, replyIn) && !countsPastOne(column) ? heading : 'companions';
    case 'meal':
      // Ticks under "Repas" say who stays for the meal, and under "Kids meal" who has it.
      if (mostly(column, isTick)) return byValues(column, title) ?? 'ignore';
      return mostly(column, isCount) ? 'ignore' : heading;
    case 'chair':
      return mostly(column, isCount) ? heading : 'ignore';
    default:
      return heading;
  }
}

/** Beside "Meal", "Guest meal" is a companion's. */
function withCompanionColumns(columns: readonly Column[]): Column[] {
  const isOfGuest = ({ title }: Column): boolean => /^guest/i.test(title);
  const own = new Set(
    columns.filter((column) => !isOfGuest(column)).map(({ heading }) => heading && OF_A_COMPANION[heading]),
  );
  return columns.map((column) => {
    const theirs = isOfGuest(column) && column.heading && OF_A_COMPANION[column.heading];
    return theirs && theirs.startsWith('companion') && own.has(theirs)
      ? { ...column, heading: theirs }
      : column;
  });
}

export function columnsOf(sheet: Sheet): Column[] {
  const body = bodyOf(sheet);
  const columns = sheet.columns.map((index): Column => {
    const sample: string[] = [];
    for (const { cells } of body) {
      const cell = cells[index]?.slice(0, LIMITS.nameLength);
      if (cell && !saysNothing(cell) && sample.push(cell) === SAMPLE_SIZE) break;
    }
    const title = headerOf(sheet)?.cells[index] ?? '';
    const titled = title ? headingOf(title) : undefined;
    // Text past the header's end is more often a shifted row than a column.
    const isStray = sheet.hasHeader && index >= (headerOf(sheet)?.cells.length ?? 0);
    const heading = titled
      ? checked(titled, { sample }, title)
      : isStray
        ? undefined
        : byValues({ sample }, title);
    const certainty =
      heading === 'status' && titled !== heading ? 0 : exactHeading(title) ? 2 : titled ? 1 : 0;
    return { index, title, sample, heading, certainty };
  });
  return withCompanionColumns(columns);
}
