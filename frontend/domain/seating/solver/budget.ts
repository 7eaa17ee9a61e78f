import type { EventDocument } from '../../event/schema';

/** The most steps of effort that each stage may take. Most events reach their floor in a fraction. */
export interface Budget {
  search: number;
  ties: number;
  chairs: number;
}

const SMALL_EVENT = 400;
/** Separations a guest, past which even a small event is a graph to colour. */
const DENSE = 2;

/** Sized so that an interpreter ends within half a second for a small event, and three for any other. */
export function budgetFor({ guests, separations }: EventDocument): Budget {
  const isSmall = guests.length <= SMALL_EVENT;
  const isDense = separations.length > DENSE * guests.length;
  const smallSearch = Math.min(4_000_000, 400_000 + 60_000 * guests.length);
  return {
    search: isSmall ? smallSearch * (isDense ? 8 : 1) : 26_000_000,
    ties: isSmall ? 700_000 : 4_000_000,
    chairs: isSmall ? 400_000 : 2_000_000,
  };
}
