import { neighboursOf } from '../rules/chairs';
import { NONE } from '../rules/facts';
import { separatedPairs } from '../rules/list/separation';
import { sum } from './lists';
import type { Situation } from './situation';
import { P } from './tune';

/** The most steps of effort that each stage may take. */
export interface Budget {
  /** The lower bound's linear programmes, whose steps come out of packing's. */
  bound: number;
  /** Most events reach their bound in a fraction of this. */
  packing: number;
  /** Packing's allowance while someone who might have a seat has none. */
  packingForSeats: number;
  company: number;
  polish: number;
  chairs: { small: number; long: number };
}

const SMALL_EVENT = 300;
/** Separations a guest, past which even a small event is a graph to colour. */
const DENSE = 4.5;
/** The share of the usual search that a plan on screen needs to be mended. */
const FROM_SHOWN = 0.4;

/**
 * Sized so that an interpreter ends within a second for a small event and four for a large one, and in
 * half or three quarters of that when there are no circles. Seating everyone among dense separations
 * counts as large at any size.
 */
export function budgetFor({ facts, heldAt, near, terms, openTables }: Situation, effort = 1): Budget {
  const share = near ? effort * FROM_SHOWN : effort;
  const movable = heldAt.filter((table) => table === NONE).length;
  const isSmall = facts.guests.length <= SMALL_EVENT || near !== undefined;
  const isDense = 2 * separatedPairs(facts).length > DENSE * facts.guests.length;
  const packing = Math.min(400_000 + 50_000 * movable, isSmall ? 3_500_000 : 20_000_000);
  const hasPairs = terms.some((term) => term.shape === 'pairs');
  const comfort =
    P.steps * share * (hasPairs ? (isSmall ? 7_000_000 : 27_000_000) : isSmall ? 500_000 : 2_000_000);

  const seatsAt = (tables: number[]): number => sum(tables.map((table) => facts.tables[table].seats));
  const long = seatsAt(openTables.filter((table) => neighboursOf(facts.tables)[table].isLong));
  const onLongChairs = (0.9 * comfort * long) / Math.max(1, seatsAt(openTables));
  return {
    bound: (share * packing) / 4,
    packing: share * packing,
    packingForSeats: share * (isDense ? Math.min(12 * packing, 35_000_000) : packing),
    company: comfort - onLongChairs,
    polish: share * (isSmall ? 700_000 : 4_000_000),
    chairs: { small: isSmall ? 600_000 : 2_500_000, long: onLongChairs },
  };
}
