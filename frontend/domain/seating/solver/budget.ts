import { sum } from './lists';
import type { Model } from './model';

/** The most steps of effort that each stage may take. Most events reach their floor in a fraction. */
export interface Budget {
  /** The floor's linear programmes, whose steps come out of the search's. */
  floor: number;
  search: number;
  /** The search's allowance while someone who might have a seat has none. */
  searchForSeats: number;
  informal: number;
  ties: number;
  chairs: number;
}

const SMALL_EVENT = 400;
/** Rivals a guest, past which even a small event is a graph to colour. */
const DENSE = 4.5;

/**
 * Sized so that an interpreter ends within half a second for a small event and three for a large one.
 * Seating everyone among dense separations gets the three at any size.
 */
export function budgetFor({ guests, movable, rivals }: Model, share = 1): Budget {
  const isSmall = guests.length <= SMALL_EVENT;
  const isDense = sum(movable.map((guest) => rivals[guest].length)) > DENSE * movable.length;
  const search = Math.min(400_000 + 50_000 * movable.length, isSmall ? 4_000_000 : 24_000_000);
  return {
    floor: search / 4,
    search: share * search,
    searchForSeats: share * (isDense ? Math.min(12 * search, 35_000_000) : search),
    informal: (share * search) / 3,
    ties: isSmall ? 700_000 : 4_000_000,
    chairs: isSmall ? 400_000 : 2_000_000,
  };
}
