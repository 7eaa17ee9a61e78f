import { type Guest, MEALS } from '../../event/schema';
import { dishesOf } from '../dishes';
import type { PrintJob } from '../job';
import { ALLERGY_MARK, type Mark } from '../page/mark';

export interface MealMarks {
  /** Beside a name. */
  of: (guest: Guest) => Mark | null;
  /** At a chair with no name, where there is no room for the dish. */
  brief: (guest: Guest) => Mark | null;
  legend: { mark: Mark; label: string }[];
}

export const NO_MARKS: MealMarks = { of: () => null, brief: () => null, legend: [] };

/** The legend has room for this many dishes. Rarer ones share the last sign. */
const DISH_LETTERS = 'abcdefgh';
const OTHER_DISH = '*';
const SPECIAL_MEALS = MEALS.filter((meal) => meal !== 'standard');

/** Capitals for a special meal, a small letter for a dish, and "!" on black for an allergy. */
export function mealMarks({ doc, settings, t }: PrintJob): MealMarks {
  if (!settings.mealsOnPlan) return NO_MARKS;
  const seated = doc.guests.filter(({ tableId }) => tableId !== null);
  const dishes = dishesOf(seated).map((dish, rank) => ({ ...dish, sign: DISH_LETTERS[rank] ?? OTHER_DISH }));
  const dishSigns = new Map(dishes.flatMap(({ guests, sign }) => guests.map(({ id }) => [id, sign])));
  const mealSigns = new Map<string, string>(
    SPECIAL_MEALS.map((meal) => [meal, t(`documents.paper.mealMark.${meal}`)]),
  );
  const entry = (letters: string, name: string, count: number, alert = false): MealMarks['legend'] =>
    count > 0 ? [{ mark: { letters, alert }, label: `${name} (${t.number(count)})` }] : [];
  const count = (passes: (guest: Guest) => unknown): number => seated.filter(passes).length;

  const markOf = ({ meal, allergies }: Guest, dishSign?: string): Mark | null => {
    const signs = [mealSigns.get(meal), dishSign, allergies && ALLERGY_MARK.letters].filter(Boolean);
    return signs.length > 0 ? { letters: signs.join(' '), alert: Boolean(allergies) } : null;
  };

  return {
    of: (guest) => markOf(guest, dishSigns.get(guest.id)),
    brief: (guest) => markOf(guest),
    legend: [
      ...entry(
        ALLERGY_MARK.letters,
        t('documents.paper.allergy'),
        count(({ allergies }) => allergies),
        true,
      ),
      ...SPECIAL_MEALS.flatMap((meal) =>
        entry(
          mealSigns.get(meal) as string,
          t(`common.meal.${meal}`),
          count((guest) => guest.meal === meal),
        ),
      ),
      ...dishes
        .slice(0, DISH_LETTERS.length)
        .flatMap(({ sign, name, guests }) => entry(sign, name, guests.length)),
      ...entry(
        OTHER_DISH,
        t('documents.paper.otherDish'),
        count(({ id }) => dishSigns.get(id) === OTHER_DISH),
      ),
    ],
  };
}
