// Meal, dish and allergy cells. Their words are kept as written, and none is dropped.
import type { Meal } from '../event/schema';
import { foldText, remembered } from '../guests/names';
import { MEAL_WORDS, saysNothing, wordKey, yesOrNo } from './vocabulary';

export interface Food {
  meal: Meal | null;
  dish: string | null;
  allergies: string | null;
}

export interface FoodCells {
  /** The meal that the Meal column names, with its word. */
  meal: { type: Meal; word: string } | null;
  dishes: readonly string[];
  diets: readonly string[];
}

export const NO_FOOD: Food = { meal: null, dish: null, allergies: null };

const COELIAC = /c(?:o?e)lia(?:c|que|quia)|乳糜泻/;
/** Splits a list and keeps what stood between its items. */
const BETWEEN_ITEMS = /(\s*[,;/，；、\n+&]\s*|\s+(?:and|et|y)\s+)(?![^(]*\))/;

const isCoeliac = remembered((text) => COELIAC.test(foldText(text)));
const saysAnything = (text: string): boolean => !saysNothing(text) && yesOrNo(text) !== false;
const joined = (texts: readonly string[]): string | null => [...new Set(texts)].join('; ') || null;

/** A guest has one meal type. The word for a second ("Vegan, gluten-free") stays among the allergies. */
export function readFood({ meal: stated, dishes, diets }: FoodCells): Food {
  let meal = stated?.type ?? null;
  /** True when the word is no more than the guest's meal type, which it may be the first to name. */
  function isMealType(word: string): boolean {
    const type = isCoeliac(word) ? undefined : MEAL_WORDS.get(wordKey(word));
    if (type && (meal === null || meal === 'standard')) meal = type;
    return type === meal || type === 'standard';
  }

  const dish = joined(
    dishes.filter((word) => saysAnything(word) && !isCoeliacAlone(word) && !isMealType(word)),
  );
  const allergies = diets.filter(saysAnything).map((cell) => {
    const parts = cell.split(BETWEEN_ITEMS);
    let kept = '';
    for (let index = 0; index < parts.length; index += 2) {
      const isOnlyMeal = saysNothing(parts[index]) || isMealType(parts[index]);
      if (!isOnlyMeal) kept += (kept ? parts[index - 1] : '') + parts[index];
    }
    return kept;
  });
  const coeliac = [stated?.word ?? '', ...dishes].filter(isCoeliacAlone);
  const all = joined([...coeliac, ...allergies.filter(Boolean)]);
  if (all && isCoeliac(all) && (meal === null || meal === 'standard')) meal = 'glutenFree';
  return { meal, dish, allergies: all };
}

const isCoeliacAlone = (word: string): boolean => MEAL_WORDS.has(wordKey(word)) && isCoeliac(word);

/** One person's share of a cell that lists a meal for each of a party ("Beef, Fish"), or else null. */
export function shareOfList(cell: string, place: number, headCount: number): string | null {
  const items = headCount > 1 ? cell.split(/\s*[,;/，；、\n](?![^(]*\))\s*/) : [];
  return items.length === headCount ? items[place] : null;
}
