import { neighboursOf } from '../../rules/chairs';
import { byTable, type Seating } from '../../rules/facts';
import { ownChair } from '../../rules/list/ownChair';
import { cool, drawAllowance } from '../cooling';
import type { Effort } from '../effort';
import { range } from '../lists';
import type { Random } from '../random';
import type { Situation } from '../situation';
import { P } from '../tune';
import type { Sliced } from '../types';
import { type ChairEvaluator, createChairEvaluator } from './evaluator';
import { type ChairMoves, createChairMoves } from './moves';
import { findOwnChairs, isBolted, layOutChairs } from './start';

/** Hundredths of a point of comfort, which is also the unit of the temperatures. */
const WEIGHTS = { comfort: 100, steering: 100, polish: 4 };
const STEPS_PER_CHAIR_SQUARED = 1200;
const STEPS_PER_LONG_CHAIR = 400_000;

/** Gives every guest a chair at their table. Between long tables, where the chair is everything, some may move on. */
export function* seatOnChairs(
  situation: Situation,
  tableOf: readonly number[],
  steps: { small: number; long: number },
  random: Random,
  effort: Effort,
): Sliced<Seating> {
  const { facts } = situation;
  const settled = findOwnChairs(situation, tableOf);
  const seating = yield* effort.counting(layOutChairs(situation, settled));
  if (steps.small + steps.long === 0) return seating;
  const terms = [...situation.terms, ...ownChair.terms({ ...situation, settled })];
  yield effort.pause();
  const evaluator = yield* createChairEvaluator(situation, terms, seating, WEIGHTS, effort);
  const isFixed = tableOf.map((_, guest) => isBolted(situation, guest));
  const search = new ChairSearch(
    situation,
    evaluator,
    createChairMoves(situation, evaluator, isFixed, random, effort),
    random,
    effort,
  );
  yield effort.pause();

  const neighbours = neighboursOf(facts.tables);
  const sitting = byTable(facts, tableOf);
  const canChange = (table: number): boolean => sitting[table].some((guest) => !isFixed[guest]);
  const tables = range(facts.nowhere).filter(canChange);
  const isCostly = (table: number): boolean => sitting[table].some(evaluator.isCostly);
  const isRoomy = (table: number): boolean => neighbours[table].isLong && !settled.isUntouched[table];

  const costly = tables.filter((table) => !isRoomy(table) && isCostly(table));
  const end = effort.spent + steps.small;
  for (const [index, table] of costly.entries()) {
    const { seats } = facts.tables[table];
    const share = Math.min(
      (3 * (end - effort.spent)) / (2 + costly.length - index),
      STEPS_PER_CHAIR_SQUARED * seats * seats,
    );
    for (const temperature of [
      [1500, 300],
      [6, 1],
    ] as const)
      yield* search.run([table], share / 2, temperature, () => !isCostly(table));
  }

  const long = tables.filter(isRoomy);
  const chairs = long.reduce((sum, table) => sum + facts.tables[table].seats, 0);
  if (long.length > 0)
    yield* search.run(long, Math.min(steps.long, STEPS_PER_LONG_CHAIR * chairs), [P.chot * 10, P.ccold * 10]);
  return seating;
}

/** Simulated annealing over chairs. A run ends at the best seating that it has passed through. */
class ChairSearch {
  constructor(
    private readonly situation: Situation,
    private readonly evaluator: ChairEvaluator,
    private readonly moves: ChairMoves,
    private readonly random: Random,
    private readonly effort: Effort,
  ) {}

  *run(
    tables: number[],
    steps: number,
    [hot, cold]: readonly [number, number],
    isDone = (): boolean => false,
  ): Sliced {
    const { effort, evaluator, random } = this;
    const { totals, occupants } = evaluator;
    const start = effort.spent;
    let best = tables.map((table) => occupants[table].slice());
    let { rank, cost } = totals;
    let isOver = isDone();
    while (!isOver && effort.spent < start + steps) {
      const heat = cool(hot, cold, (effort.spent - start) / steps);
      if (this.step(tables, drawAllowance(heat, random)) && (totals.rank < rank || totals.cost < cost)) {
        ({ rank, cost } = totals);
        best = tables.map((table) => occupants[table].slice());
        effort.spent += 5 * tables.length;
        isOver = isDone();
      }
      if (effort.sliceIsOver) yield effort.pause();
    }
    if (totals.cost > cost) evaluator.restore(tables, best, cost);
  }

  private step(tables: number[], allowance: number): boolean {
    const { random, moves, effort } = this;
    const { occupants, circles, seating } = this.evaluator;
    const { facts } = this.situation;
    const a = random.pick(tables);
    const chairA = random.below(occupants[a].length);
    const kind = random.below(32);
    effort.spent += 25;
    const { isLong, companions } = neighboursOf(facts.tables)[a];
    if (kind < (isLong ? (P.cslide ?? 1) : 8)) return moves.slide(a, allowance);
    if (kind < (isLong ? (P.cretile ?? 12) : 16)) return moves.retile(a, chairA, allowance);

    let b = a;
    let chairB = random.below(occupants[a].length);
    const own = circles[occupants[a][chairA]];
    if (isLong && own?.length > 0 && kind & 3) {
      const friend = random.pick(random.pick(own));
      const table = seating.tableOf[friend];
      const around =
        tables.includes(table) && neighboursOf(facts.tables)[table].companions[seating.chairOf[friend]];
      if (around && around.length > 0) [b, chairB] = [table, random.pick(around)];
    } else if (isLong && kind & 4) chairB = random.pick(companions[chairA]);
    else if (tables.length > 1) chairB = random.below(occupants[(b = random.pick(tables))].length);
    return kind < 28 && (isLong || kind < 22)
      ? moves.trade(a, chairA, b, chairB, allowance)
      : moves.swap(a, chairA, b, chairB, allowance);
  }
}
