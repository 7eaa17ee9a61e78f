// What a row says of its people besides their names.
import type { Meal, Status } from '../event/schema';
import { Refusal } from '../event/refusal';
import { remembered } from '../guests/names';
import type { Fault } from './faults';
import { type Food, NO_FOOD, readFood, shareOfList } from './food';
import type { Target } from './headings';
import { parseCsv } from './parse';
import type { RowCells } from './rowCells';
import {
  ageClassIn,
  countIn,
  MEAL_WORDS,
  type Reply,
  replyIn,
  saysNothing,
  wordKey,
  yesOrNo,
} from './vocabulary';

/** What the planner says that a file's own words mean ("Beef" is a dish), by word key. */
export interface Meanings {
  status: ReadonlyMap<string, Status>;
  meal: ReadonlyMap<string, Meal | 'dish'>;
}

export const NO_MEANINGS: Meanings = { status: new Map(), meal: new Map() };

/** Told of each status or meal word that the app does not know, explained by the planner or not. */
export type OnUnknown = (word: Fault & { kind: keyof Meanings; value: string }, isExplained: boolean) => void;

const OLDEST_CHILD = 12;
const ABOUT_FOOD: readonly Target[] = ['meal', 'dish', 'allergies', 'companionDish', 'companionAllergies'];

export function replyOf(cell: string, meanings: Meanings, onUnknown: OnUnknown): Reply | null {
  const known = saysNothing(cell) ? 'silent' : (replyIn(cell) ?? (yesOrNo(cell) ? 'confirmed' : undefined));
  if (known) return known === 'silent' ? null : known;
  const taught = meanings.status.get(wordKey(cell));
  onUnknown({ kind: 'status', value: cell }, taught !== undefined);
  return taught ?? null;
}

/** Where a person stands on their row. */
export interface Place {
  index: number;
  hostCount: number;
  headCount: number;
}

/** The food is that of those in the name cells, unless a cell lists a meal for each of the party. */
export function foodOf(cells: RowCells, place: Place, meanings: Meanings, onUnknown: OnUnknown): Food {
  if (!cells.isMapped(ABOUT_FOOD)) return NO_FOOD;
  const { index, hostCount, headCount } = place;
  const isHost = index < hostCount;
  const share = (cell: string): string => shareOfList(cell, index, headCount) ?? (isHost ? cell : '');
  const word = share(cells.one('meal'));
  const dishes = cells.each('dish', 'label').map(share);
  const diets = isHost ? cells.each('allergies', 'label') : [];
  const known = MEAL_WORDS.get(wordKey(word));
  const type = known ?? meanings.meal.get(wordKey(word));
  if (!known && !saysNothing(word)) onUnknown({ kind: 'meal', value: word }, type !== undefined);

  const meal = type && type !== 'dish' ? { type, word } : null;
  const own = index === hostCount;
  const allDishes = [
    type === 'dish' ? word : '',
    ...dishes,
    ...(own ? cells.each('companionDish', 'label') : []),
  ];
  // With no companion on the row to have it, an allergy is safer on the guest than dropped.
  const hasTheirs = own || (index === hostCount - 1 && hostCount === headCount);
  const allDiets = [...diets, ...(hasTheirs ? cells.each('companionAllergies', 'label') : [])];
  const food = { meal, dishes: allDishes.filter(Boolean), diets: allDiets.filter(Boolean) };
  if (cells.isExport)
    return {
      meal: meal?.type ?? null,
      dish: food.dishes.join('; ') || null,
      allergies: food.diets.join('; ') || null,
    };
  return meal || food.dishes.length + food.diets.length > 0 ? readFood(food) : NO_FOOD;
}

const tidy = (name: string): string => name.trim().replace(/\s+/g, ' ');

function exportedList(cell: string): string[] {
  try {
    return [...parseCsv(cell, ';')].flatMap((row) => row.cells);
  } catch (error) {
    if (error instanceof Refusal) return cell.split(';');
    throw error;
  }
}

/** The circles of a cell, and any age class among them, which is about the guest and not their companions. */
export const circlesIn = remembered((cell) => {
  const names = saysNothing(cell)
    ? []
    : cell
        .split(/[,;|/，；、\n](?![^(]*\))/)
        .map(tidy)
        .filter((name) => !saysNothing(name));
  const age = names.find(
    (name) => /^(child|kid|enfant|ni|adult|儿|小|成|大)/i.test(name) && ageClassIn(name),
  );
  return { names: names.filter((name) => name !== age), age };
});

/** The circles in each circle column, and the row's word on the guest's age. */
export function circlesOf(cells: RowCells): { circles: string[][]; age: string | undefined } {
  const labels = cells.each('circles', 'label');
  if (cells.isExport)
    return {
      circles: labels.map((cell) => exportedList(cell).map(tidy).filter(Boolean)),
      age: cells.one('age'),
    };
  const columns = labels.map(circlesIn);
  return {
    circles: columns.map(({ names }) => names),
    age: cells.one('age') || columns.find(({ age }) => age)?.age,
  };
}

/** By an age class, a yes or no, or an age. Null when the row does not say. */
export function isChildBy(cell: string, isAskedYesOrNo: boolean): boolean | null {
  const ageClass = ageClassIn(cell);
  if (ageClass) return ageClass === 'child';
  const years = countIn(cell.replace(/ ?(years?( old)?|yrs?|ans?|años?|岁)$/i, ''));
  if (years === undefined || (isAskedYesOrNo && years < 2)) return yesOrNo(cell) ?? null;
  return years <= OLDEST_CHILD;
}

export function tableOf(cells: RowCells): string | null {
  const cell = cells.one('table');
  const isOpen =
    !cells.isExport && (saysNothing(cell) || replyIn(cell) === 'silent' || yesOrNo(cell) === false);
  return isOpen ? null : cell || null;
}
