import type { Sliced } from '../solver';

/** Runs `work` as the stretch from `start` to `end` of a longer job. */
export function* stretch<Result>(work: Sliced<Result>, start: number, end: number): Sliced<Result> {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    yield start + (end - start) * step.value;
  }
}
