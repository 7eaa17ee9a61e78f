import type { Translate } from '@/locales';

import type { Guest } from '../../event/schema';
import { fullName } from '../../guests/names';

const MOST_NAMED = 2;

/** The values of a sentence about some guests. */
export const naming = (guests: readonly Guest[], t: Translate): { names: string; count: number } => ({
  names: t.list(guests.map(fullName), MOST_NAMED),
  count: guests.length,
});
