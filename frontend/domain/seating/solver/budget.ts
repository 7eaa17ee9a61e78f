import { neighboursOf } from '../rules/chairs';
import { NONE } from '../rules/facts';
import { separatedPairs } from '../rules/list/separation';
import type { Effort } from './effort';
import { sum } from './lists';
import type { Random } from './random';
import type { Situation } from './situation';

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
  /** How often the chairs are given out afresh, the best result being kept. The steps below are for each time. */
  chairStarts: number;
  lines: number;
  chairs: number;
  longChairs: number;
}

/** What every stage works with. */
export interface Search {
  situation: Situation;
  budget: Budget;
  random: Random;
  effort: Effort;
}

const SMALL_EVENT = 400;
const SMALL_WITH_CIRCLES = 300;
/** Separations a guest, past which even a small event is a graph to colour. */
const DENSE = 4.5;
/** The share of the usual search that a plan on screen needs to be mended. */
const FROM_SHOWN = 0.4;
/** At long tables, the share of the search for comfort that goes to their chairs, and the part of that for lining up. */
const [ON_LONG_CHAIRS, IN_LINES] = [0.92, 0.25];
/** With more than this for each guest, several short searches of long tables beat one long one. */
const STEPS_TO_SETTLE_A_GUEST = 30_000;
const MOST_STARTS = 6;
/** A step among chairs takes less time than one among tables, at least in a small event. */
const LIGHTER_STEPS = 1.35;

/**
 * Sized so that an interpreter ends within a second for a small event and four for a large one, and in
 * half or three quarters of that when there are no circles. Seating everyone among dense separations
 * counts as large at any size.
 */
export function budgetFor({ facts, heldAt, near, terms, openTables }: Situation, effort = 1): Budget {
  const share = near ? effort * FROM_SHOWN : effort;
  const movable = heldAt.filter((table) => table === NONE).length;
  const hasPairs = terms.some((term) => term.shape === 'pairs');
  const isSmall = facts.guests.length <= (hasPairs ? SMALL_WITH_CIRCLES : SMALL_EVENT) || near !== undefined;
  const isDense = 2 * separatedPairs(facts).length > DENSE * facts.guests.length;
  const packing = Math.min(400_000 + 50_000 * movable, isSmall ? 4_000_000 : 20_000_000);
  const comfort = share * (hasPairs ? (isSmall ? 10_000_000 : 31_000_000) : isSmall ? 500_000 : 2_000_000);

  const seatsAt = (tables: number[]): number => sum(tables.map((table) => facts.tables[table].seats));
  const long = seatsAt(openTables.filter((table) => neighboursOf(facts.tables)[table].isLong));
  const onLongChairs = (ON_LONG_CHAIRS * comfort * long) / Math.max(1, seatsAt(openTables));
  const fitting = Math.floor(onLongChairs / (STEPS_TO_SETTLE_A_GUEST * facts.guests.length));
  const chairStarts = near ? 1 : Math.max(1, Math.min(MOST_STARTS, fitting || 1));
  const perStart = onLongChairs / chairStarts;
  return {
    bound: (share * packing) / 4,
    packing: share * packing,
    packingForSeats: share * (isDense ? Math.min(12 * packing, 35_000_000) : packing),
    company: comfort - onLongChairs,
    polish: share * (isSmall ? (hasPairs ? 450_000 : 700_000) : 2_500_000),
    chairStarts,
    lines: near ? 0 : IN_LINES * perStart,
    chairs: share === 0 ? 0 : (isSmall ? 500_000 : 2_000_000) / chairStarts,
    longChairs: (1 - IN_LINES) * perStart * (isSmall ? LIGHTER_STEPS : 1),
  };
}
