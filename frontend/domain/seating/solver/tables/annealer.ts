import { NONE } from '../../rules/facts';
import { cool, drawAllowance } from '../cooling';
import type { Effort } from '../effort';
import { range } from '../lists';
import type { Random } from '../random';
import type { Situation } from '../situation';
import type { Sliced } from '../types';
import type { Weights } from '../weights';
import { Costs } from './costs';
import { createEvaluator, type Evaluator } from './evaluator';
import { createMoves, type Moves } from './moves';
import { Targets } from './targets';
import { formUnits, type Units } from './units';

/** Tries one move of a unit. */
export type Step = (unit: number, allowance: number, perRank: number) => boolean;

export interface Round {
  step: Step;
  /** Whether a unit is worth moving. Those that do move are added until the next survey. */
  isFocus: (unit: number) => boolean;
  /** The most steps of effort, and the most for each unit in focus at the start. */
  steps: number;
  stepsPerUnit: number;
  /** The temperature and the cost of a point of rank, each at the start and at the end. */
  temperature: [number, number];
  perRank: [number, number];
}

const MOVES_PER_BATCH = 24;
/** A survey looks at every unit, so there is one for this many steps a unit. */
const STEPS_PER_SURVEY = 150;

/** Simulated annealing over units and tables. A round ends at the best plan that it has passed through. */
export class Annealer {
  readonly evaluator: Evaluator;
  readonly targets: Targets;
  readonly moves: Moves;
  private readonly movable: number[];

  private constructor(
    readonly situation: Situation,
    readonly units: Units,
    readonly costs: Costs,
    tableOf: readonly number[],
    readonly random: Random,
    readonly effort: Effort,
  ) {
    this.evaluator = createEvaluator(situation, units, costs, tableOf, effort);
    this.targets = new Targets(situation, units, costs, this.evaluator, random, effort);
    this.moves = createMoves(situation, costs, this.evaluator, this.targets, random, effort);
    this.movable = range(units.members.length).filter((unit) => !units.isHeld[unit]);
  }

  static *of(
    situation: Situation,
    tableOf: readonly number[],
    weights: Weights,
    random: Random,
    effort: Effort,
  ): Sliced<Annealer> {
    const units = formUnits(situation, tableOf);
    effort.spent += 10 * tableOf.length;
    const costs = yield* Costs.compile(situation, units, weights, effort);
    yield effort.pause();
    return new Annealer(situation, units, costs, tableOf, random, effort);
  }

  /** Whether the unit has a cost above comfort: its own, its table's or a link's. */
  isCostly = (unit: number): boolean => {
    const { tableOf, tableRank, linkValues } = this.evaluator;
    const { rankAt, baseRank, linksOf, links } = this.costs;
    if (rankAt[unit][tableOf[unit]] + baseRank[unit] > 0 || tableRank[tableOf[unit]] > 0) return true;
    const ids = linksOf[unit];
    this.effort.spent += ids.length;
    for (let index = 0; index < ids.length; index++)
      if (linkValues[ids[index]] > 0 && links[ids[index]].rankWeight > 0) return true;
    return false;
  };

  /** Whether it costs nothing more for the unit to change table. */
  isLoose = (unit: number): boolean => this.targets.anchors[unit] !== this.evaluator.tableOf[unit];

  *run({ step, isFocus, steps, stepsPerUnit, temperature, perRank }: Round): Sliced {
    const { effort, random, evaluator, targets } = this;
    const { totals, tableOf, moving } = evaluator;
    let focus = this.movable.filter(isFocus);
    const start = effort.spent;
    const length = Math.min(steps, stepsPerUnit * focus.length);
    const surveySteps = focus.length === this.movable.length ? Infinity : STEPS_PER_SURVEY * tableOf.length;
    let surveyed = start;
    let best = tableOf.slice();
    let { rank, cost } = totals;
    while (effort.spent < start + length && focus.length > 0) {
      const done = (effort.spent - start) / length;
      const heat = Math.round(cool(temperature[0], temperature[1], done));
      const price = perRank[0] + (perRank[1] - perRank[0]) * done * done;
      for (let move = 0; move < MOVES_PER_BATCH && !effort.sliceIsOver; move++) {
        const unit = focus[random.below(focus.length)];
        const from = tableOf[unit];
        effort.spent += 12;
        if (!step(unit, drawAllowance(heat, random), price)) continue;
        targets.note(from);
        if (surveySteps < Infinity)
          for (let index = 1; index < evaluator.moved(); index++)
            if (!focus.includes(moving[index])) focus.push(moving[index]);
        if (totals.rank > rank || (totals.rank === rank && totals.cost >= cost)) continue;
        ({ rank, cost } = totals);
        best = tableOf.slice();
      }
      if (effort.spent > surveyed + surveySteps) {
        focus = this.movable.filter(isFocus);
        targets.survey();
        surveyed = effort.spent += 10 * tableOf.length;
      }
      if (effort.sliceIsOver) yield effort.pause();
    }
    if (totals.rank !== rank || totals.cost !== cost) yield* this.restore(best);
    targets.survey();
  }

  private *restore(best: readonly number[]): Sliced {
    const { tableOf, moving, targets } = this.evaluator;
    yield this.effort.pause();
    const away = this.movable.filter((unit) => tableOf[unit] !== best[unit]);
    away.forEach((unit, index) => {
      moving[index] = unit;
      targets[index] = best[unit];
    });
    this.evaluator.attempt(away.length, Infinity, 0);
  }

  /** Whether a unit can be sent to this table. */
  isElsewhere = (unit: number, table: number): boolean =>
    table !== NONE && table !== this.evaluator.tableOf[unit] && this.situation.isOpen[table] === true;
}
