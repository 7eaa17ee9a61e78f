import type { Work } from '../../../work';
import { neighboursOf } from '../../rules/chairs';
import { NONE } from '../../rules/facts';
import { cool, drawAllowance } from '../cooling';
import type { Effort } from '../effort';
import type { Random } from '../random';
import type { Situation } from '../situation';
import type { ChairEvaluator } from './evaluator';
import { type ChairMoves, createChairMoves } from './moves';

/** What an unmet wish is taken to cost at the start of a run, and when it is this far on and stops being traded. */
const WISH_PRICES = [2500, 9000];
const WISHES_FIXED = 0.8;
/** A survey looks at every chair, so there is one for this many steps a chair. */
const STEPS_PER_SURVEY = 300;

/** Simulated annealing over chairs. A run ends at the best seating that it has passed through. */
export class ChairSearch {
  private readonly moves: ChairMoves;
  private readonly neighbours: ReturnType<typeof neighboursOf>;
  private troubled: number[] = [];

  constructor(
    situation: Situation,
    private readonly evaluator: ChairEvaluator,
    private readonly random: Random,
    private readonly effort: Effort,
  ) {
    this.moves = createChairMoves(situation, evaluator, random, effort);
    this.neighbours = neighboursOf(situation.facts.tables);
  }

  /** Guests may change chairs among all of these tables. */
  *run(tables: number[], steps: number, [hot, cold]: readonly number[], isDone = (): boolean => false): Work {
    const { effort, evaluator, random } = this;
    const { totals, occupants, prices } = evaluator;
    const start = effort.spent;
    let best = tables.map((table) => occupants[table].slice());
    let { rank, cost } = totals;
    let surveyAt = start;
    const done = (): number => (effort.spent - start) / steps;
    let isOver = isDone();
    while (!isOver && effort.spent < start + steps) {
      if (effort.spent >= surveyAt) {
        const everyone = tables.flatMap((table) => occupants[table]);
        this.troubled = everyone.filter((guest) => guest !== NONE && evaluator.isTroubled(guest));
        // Among many, the few with an unmet wish would seldom be drawn.
        const unmet = this.troubled.filter(evaluator.isUnmet);
        if (done() > WISHES_FIXED / 2 && unmet.length > 0) this.troubled = unmet;
        effort.spent += 8 * everyone.length;
        surveyAt = effort.spent + STEPS_PER_SURVEY * everyone.length;
      }
      prices.wish =
        done() > WISHES_FIXED
          ? Infinity
          : WISH_PRICES[0] + ((WISH_PRICES[1] - WISH_PRICES[0]) * done()) / WISHES_FIXED;
      const isMade = this.step(tables, drawAllowance(cool(hot, cold, done()), random));
      if (isMade && (totals.rank < rank || (totals.rank === rank && totals.cost < cost))) {
        ({ rank, cost } = totals);
        best = tables.map((table) => occupants[table].slice());
        effort.spent += 5 * tables.length;
        isOver = isDone();
      }
      if (effort.sliceIsOver) yield effort.pause();
    }
    evaluator.restore(tables, best, { rank, cost });
  }

  private step(tables: number[], allowance: number): boolean {
    const { random, moves, neighbours } = this;
    const { occupants, circles, seating } = this.evaluator;
    const troubled = this.troubled.length > 0 && random.oneIn(3) ? random.pick(this.troubled) : NONE;
    const a = troubled === NONE ? random.pick(tables) : seating.tableOf[troubled];
    const chairA = troubled === NONE ? random.below(occupants[a].length) : seating.chairOf[troubled];
    const { isLong, companions } = neighbours[a];
    const kind = random.below(32);
    this.effort.spent += 35;
    if (kind < (isLong ? 2 : 8)) return moves.slide(a, allowance);
    if (kind < (isLong ? 16 : 16)) return moves.retile(a, chairA, allowance);

    // At a long table, mostly with a chair a little way off; else one by a friend, or any.
    const aim = isLong ? random.below(16) : 0;
    const own = circles[occupants[a][chairA]];
    let b = aim > 2 ? a : random.pick(tables);
    let chairB = random.below(occupants[b].length);
    if (aim > 2 && companions[chairA].length > 0)
      chairB = random.pick(companions[random.pick(companions[chairA])]);
    else if (aim > 0 && own?.length > 0) {
      const friend = random.pick(random.pick(own));
      const table = seating.tableOf[friend];
      const around = tables.includes(table)
        ? neighbours[table].companions[seating.chairOf[friend]]
        : undefined;
      if (around?.length) [b, chairB] = [table, random.pick(around)];
    }
    return (kind < (isLong ? 27 : 22) ? moves.trade : moves.swap)(a, chairA, b, chairB, allowance);
  }
}
