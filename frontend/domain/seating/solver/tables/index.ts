import type { Budget } from '../budget';
import type { Effort } from '../effort';
import type { Random } from '../random';
import type { Situation } from '../situation';
import { P } from '../tune';
import type { Sliced } from '../types';
import { ONE_MOVE } from '../weights';
import { Annealer } from './annealer';
import { arranging, mending, mingling } from './steps';

/** Tenths of a point of comfort, which is also the unit of the temperatures. */
const FOR_COMPANY = { comfort: 10, steering: 10 };
const FOR_POLISH = { comfort: 2_000_000, steering: 2_000_000, polish: 100 };
/** So dear that no comfort pays for any rank. */
const NEVER: [number, number] = [1e9, 1e9];

/** Improves who sits at which table, by the whole score. */
export function* chooseCompany(
  situation: Situation,
  tableOf: readonly number[],
  budget: Budget,
  random: Random,
  effort: Effort,
): Sliced<number[]> {
  const annealer = yield* Annealer.of(situation, tableOf, FOR_COMPANY, random, effort);
  const { isCostly, isLoose, evaluator, costs } = annealer;
  const end = effort.spent + budget.company;
  const isSettled =
    annealer.targets.anchors.filter((table) => table >= 0).length > evaluator.tableOf.length / 2;

  const step = mending(annealer);
  const share = (budget.company * (isSettled ? 0.9 : 0.15)) / P.rounds;
  for (let round = 0; round < P.rounds; round++) {
    yield* annealer.run({
      step,
      isFocus: isSettled ? (unit) => isCostly(unit) || isLoose(unit) : isCostly,
      steps: share,
      stepsPerUnit: 100_000,
      temperature: [P.rhot, P.rcold],
      perRank: [P.rlam / ONE_MOVE, (2 * P.rlam) / ONE_MOVE],
    });
  }

  const hasPairs = (unit: number): boolean =>
    costs.entries[unit].some((value, index) => index % 3 === 2 && value !== 0);
  yield* annealer.run({
    step: mingling(annealer),
    isFocus: (unit) => isLoose(unit) && (hasPairs(unit) || evaluator.tableCost[evaluator.tableOf[unit]] > 0),
    steps: end - effort.spent,
    stepsPerUnit: 200_000,
    temperature: [P.hot, P.cold],
    perRank: NEVER,
  });
  return evaluator.seating.tableOf;
}

/** Breaks the ties between plans of one score. */
export function* polishTables(
  situation: Situation,
  tableOf: readonly number[],
  budget: Budget,
  random: Random,
  effort: Effort,
): Sliced<number[]> {
  const annealer = yield* Annealer.of(situation, tableOf, FOR_POLISH, random, effort);
  const step = arranging(annealer);
  for (const [share, ...temperature] of [
    [0.8, 3000, 100],
    [0.2, 30, 1],
  ]) {
    yield* annealer.run({
      step,
      isFocus: annealer.isLoose,
      steps: share * budget.polish,
      stepsPerUnit: share * 30_000,
      temperature: [temperature[0], temperature[1]],
      perRank: [1e15, 1e15],
    });
  }
  return annealer.evaluator.seating.tableOf;
}
