import { LANGUAGES } from '@/constants/languages';
import { translator } from '@/locales';

import { cachedBy } from '../event/lookup';
import type { Circle, EventDocument, Guest } from '../event/schema';
import { foldText } from '../guests/names';

const NAMES = new Set(LANGUAGES.map((language) => foldText(translator(language)('circles.given.children'))));

/** The ids of the circles named Children, in any of the app's languages. */
export const childrenCircles = cachedBy(
  (circles: readonly Circle[]): ReadonlySet<string> =>
    new Set(circles.filter(({ name }) => NAMES.has(foldText(name))).map(({ id }) => id)),
);

export const isChild = (doc: Pick<EventDocument, 'circles'>, guest: Guest): boolean =>
  guest.meal === 'kids' || guest.circleIds.some((id) => childrenCircles(doc.circles).has(id));
