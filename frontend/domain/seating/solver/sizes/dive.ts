import type { Effort } from '../effort';
import type { Random } from '../random';
import type { Sliced } from '../types';
import type { Decision, Relaxation } from './relaxation';

const NEARLY = 1e-3;

/**
 * Whole decisions from a fractional solution: takes every whole one, or failing that one drawn by its
 * share, and solves again for what is left.
 */
export function* dive(
  relaxation: Relaxation,
  random: Random,
  effort: Effort,
  limit: number,
): Sliced<Decision[]> {
  const taken: Decision[] = [];
  const targets = [...relaxation.targets];
  const take = (decision: Decision): void => {
    taken.push(decision);
    decision.rows.forEach((row, index) => (targets[row] -= decision.amounts[index]));
  };
  do {
    const { basis, values } = yield* relaxation.solve(targets, random, limit);
    const used = basis
      .map((decision, row) => ({ decision, value: values[row] }))
      .filter(({ decision, value }) => decision.rows.length > 1 && value > NEARLY);
    const before = taken.length;
    for (const { decision, value } of used) for (let left = value; left > 1 - NEARLY; left--) take(decision);
    const fractional = used.filter(({ value }) => Math.abs(value - Math.round(value)) > NEARLY);
    if (fractional.length === 0) break;
    if (taken.length > before) continue;
    const drawn = fractional.map(({ decision, value }) => ({
      decision,
      luck: value * (1 + random.below(1000)),
    }));
    take(drawn.reduce((a, b) => (b.luck > a.luck ? b : a)).decision);
  } while (effort.spent < limit);
  return taken;
}
