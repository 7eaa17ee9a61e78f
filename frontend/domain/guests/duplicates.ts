import { cachedBy, groupBy } from '../event/lookup';
import type { Guest } from '../event/schema';
import { isUnnamed } from './companions';
import { foldText, fullName } from './names';
import type { Name } from './splitName';

/** The same for two guests whose names differ only in case, accents, spacing or where they are split. */
export const nameKey = cachedBy((name: Name): string => foldText(fullName(name)));

/** An unnamed companion is nobody's namesake. */
const ownNameKey = cachedBy((name: Name): string | null => (isUnnamed(name) ? null : nameKey(name)));

const guestsByName = cachedBy((guests: readonly Guest[]): ReadonlyMap<string, readonly Guest[]> =>
  groupBy(guests, ownNameKey),
);

/** The guests of that name. */
export const namesakesOf = (guests: readonly Guest[], name: Name): readonly Guest[] =>
  guestsByName(guests).get(nameKey(name)) ?? [];

/** How many of the newcomers would share their name with a guest or with each other. */
export function countNamesakes(guests: readonly Guest[], newcomers: readonly Name[]): number {
  const arrivals = groupBy(newcomers, ownNameKey);
  const known = guestsByName(guests);
  let count = 0;
  for (const [key, { length }] of arrivals) if (length > 1 || known.has(key)) count += length;
  return count;
}
