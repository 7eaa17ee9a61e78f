import type { Work } from '../../../../work';
import type { Effort } from '../../effort';
import type { Random } from '../../random';
import type { Decision, Relaxation } from './relaxation';

const NEARLY = 1e-3;

/** Whole decisions from a fractional solution: takes some, solves again for what is left, and so on. */
export function* dive(
  relaxation: Relaxation,
  random: Random,
  effort: Effort,
  limit: number,
): Work<Decision[]> {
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
    const whole = used.filter(({ value }) => value > 1 - NEARLY);
    const fractional = used.filter(({ value }) => Math.abs(value - Math.round(value)) > NEARLY);
    // Taking the whole ones first is quick but always ends alike, so now and then a fraction goes first.
    if (fractional.length === 0 || (whole.length > 0 && !random.oneIn(3))) {
      for (const { decision, value } of whole)
        for (let left = value; left > 1 - NEARLY; left--) take(decision);
      if (fractional.length === 0) break;
    } else take(random.pick(fractional).decision);
  } while (effort.spent < limit);
  return taken;
}
