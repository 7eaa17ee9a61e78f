import { isSameData } from './history';
import type { EventDocument } from './schema';

/** What the planner made, without when she saved it and what the gift server has said. */
const workIn = (doc: EventDocument): unknown => ({
  ...doc,
  event: { ...doc.event, updatedAt: null },
  gifts: doc.gifts.map(({ title, note, price, url }) => [title, note, price, url]),
  giftShare: null,
});

export const isSameWork = (a: EventDocument, b: EventDocument): boolean => isSameData(workIn(a), workIn(b));
