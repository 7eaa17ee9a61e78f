import { translator } from '@/locales';

import { withGivenNames } from './givenNames';
import { isSameData } from './history';
import type { EventDocument } from './schema';

/** What the planner made, without when or in which language she saved it, and what the gift server has said. */
const workIn = (doc: EventDocument): unknown => ({
  ...withGivenNames(doc, translator('en')),
  event: { ...doc.event, updatedAt: null },
  gifts: doc.gifts.map(({ title, note, price, url }) => [title, note, price, url]),
  giftShare: null,
});

export const isSameWork = (a: EventDocument, b: EventDocument): boolean => isSameData(workIn(a), workIn(b));
