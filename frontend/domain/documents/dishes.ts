import type { Translate } from '@/locales';

import { groupBy } from '../event/lookup';
import type { Guest } from '../event/schema';
import { foldText } from '../guests/names';

/** The dishes that guests chose, the most wanted first. "Beef" and "beef" are one, spelt as first found. */
export function dishesOf(guests: readonly Guest[]): { name: string; guests: Guest[] }[] {
  const asTyped = groupBy(guests, ({ dish }) => dish || null);
  return [...groupBy(asTyped, ([name]) => foldText(name)).values()]
    .map((spellings) => ({ name: spellings[0][0], guests: spellings.flatMap(([, alike]) => alike) }))
    .sort((a, b) => b.guests.length - a.guests.length);
}

/** "Vegan · Risotto". A dish says enough of a standard meal. */
export const mealOf = ({ meal, dish }: Guest, t: Translate): string =>
  [meal === 'standard' && dish ? '' : t(`common.meal.${meal}`), dish].filter(Boolean).join(' · ');
