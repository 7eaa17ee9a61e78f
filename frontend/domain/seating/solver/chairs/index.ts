import type { Work } from '../../../work';
import { neighboursOf } from '../../rules/chairs';
import { byTable, type Seating } from '../../rules/facts';
import { ownChair } from '../../rules/list/ownChair';
import type { Search } from '../budget';
import { range, sum } from '../lists';
import { createChairEvaluator } from './evaluator';
import { ChairSearch } from './search';
import { findOwnChairs, layOutChairs } from './start';

/** Costs and temperatures are in hundredths of a point of comfort. */
const WEIGHTS = { comfort: 100, steering: 100, polish: 4 };
/** Hot enough to open a gap on the way to closing another, and cold enough to keep guests on their own chairs. */
const TO_MEND = [1500, 300];
const TO_BREAK_TIES = [10, 2];
const AT_LONG_TABLES = [260, 80];
const FOR_A_LAST_WISH = [600, 100];
const STEPS_PER_CHAIR_SQUARED = 4000;
const STEPS_PER_LONG_CHAIR = 300_000;
const TABLES_FOR_A_WISH = 5;

/**
 * Gives every guest a chair at their table, taking them in `order` along a long one. Between long tables, where
 * the chair is everything, some may move on.
 */
export function* seatOnChairs(
  { situation, budget, random, effort }: Search,
  tableOf: readonly number[],
  order: readonly number[] = [],
): Work<Seating> {
  const { facts, isBolted, isOpen, openTables, concerned } = situation;
  const settled = findOwnChairs(situation, tableOf);
  yield effort.pause();
  const seating = yield* effort.counting(layOutChairs(situation, settled, order));
  if (budget.chairs === 0) return seating;
  const terms = [...situation.terms, ...ownChair.terms({ ...situation, settled })];
  yield effort.pause();
  const evaluator = yield* createChairEvaluator(situation, terms, seating, WEIGHTS, effort);
  const search = new ChairSearch(situation, evaluator, random, effort);
  yield effort.pause();

  const neighbours = neighboursOf(facts.tables);
  const sitting = byTable(facts, tableOf);
  const isConcerned = (guest: number): boolean => concerned?.has(facts.guests[guest].id) ?? true;
  const tables = range(facts.nowhere).filter(
    (table) =>
      sitting[table].some((guest) => !isBolted[guest]) &&
      (!settled.isUntouched[table] || sitting[table].some(isConcerned)),
  );
  const isLongAndNew = (table: number): boolean => neighbours[table].isLong && !settled.isUntouched[table];
  const isCostly = (table: number): boolean => sitting[table].some(evaluator.isCostly);
  const seatsAt = (table: number): number => facts.tables[table].seats;

  const costly = tables.filter((table) => !isLongAndNew(table) && isCostly(table));
  const end = effort.spent + budget.chairs;
  for (const [index, table] of costly.entries()) {
    const share = (3 * (end - effort.spent)) / (2 + costly.length - index);
    const steps = Math.min(share, STEPS_PER_CHAIR_SQUARED * seatsAt(table) ** 2);
    const until = effort.spent + steps;
    yield* search.run([table], steps / 3, TO_MEND, () => !sitting[table].some(evaluator.isTroubled));
    yield* search.run([table], until - effort.spent, TO_BREAK_TIES, () => !isCostly(table));
  }

  // A wish that no order of chairs meets, as at a table of three, may be met at another table.
  const isUnmet = (table: number): boolean =>
    evaluator.occupants[table].some((guest) => guest >= 0 && evaluator.isUnmet(guest));
  const failing = costly.filter((table) => isOpen[table] && isUnmet(table));
  for (const table of failing) {
    const others = random.shuffle(openTables.filter((other) => other !== table)).slice(0, TABLES_FOR_A_WISH);
    yield* search.run([table, ...others], budget.chairs / 4 / failing.length, TO_MEND);
  }

  const long = tables.filter(isLongAndNew);
  if (long.length > 0)
    yield* search.run(
      long,
      Math.min(budget.longChairs, STEPS_PER_LONG_CHAIR * sum(long.map(seatsAt))),
      AT_LONG_TABLES,
    );
  const stubborn = long.filter(isUnmet);
  for (const table of stubborn) yield* search.run([table], budget.chairs / stubborn.length, FOR_A_LAST_WISH);
  return seating;
}
