import type { Work } from '../../../work';
import { NONE } from '../../rules/facts';
import type { Search } from '../budget';
import { drawAllowance } from '../cooling';
import type { Effort } from '../effort';
import { range } from '../lists';
import type { Random } from '../random';
import type { Situation } from '../situation';
import type { Weights } from '../weights';
import { type Bonds, createBonds } from './bonds';
import { Costs } from './costs';
import { createEvaluator, type Evaluator } from './evaluator';
import { createMoves, type Moves } from './moves';
import { Targets } from './targets';
import { formUnits, type Units } from './units';

/** Tries one move of a unit, and says whether it was made. */
export type Step = (unit: number, allowance: number) => boolean;

export interface Round {
  step: Step;
  /** Whether a unit is worth moving. Those that do move are added until the next survey. */
  isFocus: (unit: number) => boolean;
  /** Which of two units in focus to move; the first when left out. */
  prefer?: (a: number, b: number) => number;
  /** The steps of effort to take, given the number of units in focus at the start. */
  steps: (units: number) => number;
  /** The temperature, as the round goes from 0 to 1. It may set the evaluator's prices too. */
  heat: (done: number) => number;
}

/** For comfort alone, no more guests than this are reseated in a plan on screen. */
const MOST_RESEATED = 15;
const MOVES_PER_BATCH = 24;
/** A survey looks at every unit, so there is one for this many steps a unit. */
const STEPS_PER_SURVEY = 150;

/** Simulated annealing over units and tables. A round ends at the best plan that it has passed through. */
export class Annealer {
  readonly evaluator: Evaluator;
  readonly targets: Targets;
  readonly moves: Moves;
  readonly bonds: Bonds;
  readonly movable: number[];

  private constructor(
    readonly situation: Situation,
    readonly units: Units,
    readonly costs: Costs,
    evaluator: Evaluator,
    readonly random: Random,
    readonly effort: Effort,
  ) {
    this.evaluator = evaluator;
    this.targets = new Targets(situation, units, costs, evaluator, random, effort);
    this.moves = createMoves(situation, costs, evaluator, this.targets, random, effort);
    this.bonds = createBonds(costs, evaluator, this.targets, effort);
    this.movable = range(units.members.length).filter((unit) => !units.isHeld[unit]);
  }

  static *of(
    { situation, random, effort }: Search,
    tableOf: readonly number[],
    { joinsWishes, ...weights }: Weights & { joinsWishes: boolean },
  ): Work<Annealer> {
    const units = formUnits(situation, tableOf, joinsWishes);
    effort.spent += 20 * tableOf.length;
    const costs = yield* Costs.compile(situation, units, weights, effort);
    yield effort.pause();
    const evaluator = createEvaluator(situation, units, costs, tableOf, effort);
    if (effort.sliceIsOver) yield effort.pause();
    return new Annealer(situation, units, costs, evaluator, random, effort);
  }

  /** The gravest of the unit's costs above comfort, as a rank: its own, its table's or a link's. */
  rankOf = (unit: number): number => {
    const { tableOf, tableRank, linkValues } = this.evaluator;
    const { rankAt, baseRank, linksOf, links } = this.costs;
    let rank = Math.max(rankAt[unit][tableOf[unit]] + baseRank[unit], tableRank[tableOf[unit]]);
    const ids = linksOf[unit];
    this.effort.spent += ids.length;
    for (let index = 0; index < ids.length; index++)
      if (linkValues[ids[index]] > 0) rank = Math.max(rank, links[ids[index]].rankWeight);
    return rank;
  };

  /** Whether it costs nothing more for the unit to change table. */
  isLoose = (unit: number): boolean => this.targets.anchors[unit] !== this.evaluator.tableOf[unit];

  /** Whether a unit can be sent to this table. */
  isElsewhere = (unit: number, table: number): boolean =>
    table !== NONE && table !== this.evaluator.tableOf[unit] && this.situation.isOpen[table] === true;

  /** Returns whether any unit was in focus. */
  *run({ step, isFocus, prefer, steps, heat }: Round): Work<boolean> {
    const { effort, random, evaluator, targets, movable } = this;
    const { totals, tableOf, moving } = evaluator;
    let focus = movable.filter(isFocus);
    const start = (effort.spent += 8 * movable.length);
    if (focus.length === 0) return false;
    const length = steps(focus.length);
    const hasSurveys = focus.length < 0.8 * movable.length;
    let surveyed = start;
    let best = tableOf.slice();
    let { rank, cost } = totals;
    let excess = this.excess();
    while (effort.spent < start + length && focus.length > 0) {
      const temperature = Math.round(heat((effort.spent - start) / length));
      for (let move = 0; move < MOVES_PER_BATCH && !effort.sliceIsOver; move++) {
        let unit = focus[random.below(focus.length)];
        if (prefer) unit = prefer(unit, focus[random.below(focus.length)]);
        const from = tableOf[unit];
        effort.spent += 14;
        if (!step(unit, drawAllowance(temperature, random))) continue;
        const now = this.excess();
        if (totals.rank >= rank && now > excess) {
          yield* this.restore(best);
          continue;
        }
        targets.note(from);
        for (let index = 0; hasSurveys && index < evaluator.moved(); index++)
          if (!focus.includes(moving[index])) focus.push(moving[index]);
        if (totals.rank > rank || (totals.rank === rank && now === excess && totals.cost >= cost)) continue;
        ({ rank, cost } = totals);
        excess = now;
        best = tableOf.slice();
      }
      if (effort.spent > surveyed + STEPS_PER_SURVEY * tableOf.length) {
        if (hasSurveys) focus = movable.filter(isFocus);
        targets.survey();
        surveyed = effort.spent += hasSurveys ? 10 * tableOf.length : 0;
      }
      if (effort.sliceIsOver) yield effort.pause();
    }
    // An equal plan would do, but one that has not drifted is the smaller change.
    yield* this.restore(best);
    targets.survey();
    return true;
  }

  /** How many more guests than comfort may reseat are at another table than on screen. */
  private excess(): number {
    const shown = this.situation.near?.tableOf;
    if (!shown) return 0;
    const { tableOf } = this.evaluator.seating;
    let reseated = 0;
    for (let guest = 0; guest < shown.length; guest++) if (tableOf[guest] !== shown[guest]) reseated++;
    this.effort.spent += shown.length;
    return Math.max(0, reseated - MOST_RESEATED);
  }

  private *restore(best: readonly number[]): Work {
    const { tableOf, moving, targets } = this.evaluator;
    const away = this.movable.filter((unit) => tableOf[unit] !== best[unit]);
    if (away.length > 100) yield this.effort.pause();
    away.forEach((unit, index) => {
      moving[index] = unit;
      targets[index] = best[unit];
    });
    this.evaluator.attempt(away.length, Infinity);
  }
}
