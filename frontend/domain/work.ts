/** Work that pauses now and then, yielding its progress from 0 to 1. */
export type Work<Result = void> = Generator<number, Result, void>;

/** Runs `work` as the stretch from `start` to `end` of a longer job. */
export function* stretch<Result>(work: Work<Result>, start: number, end: number): Work<Result> {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    yield start + (end - start) * step.value;
  }
}

/** Runs `work` to its end, with no pause. */
export function finish<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}
