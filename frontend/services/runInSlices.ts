import type { Work } from '@/domain/work';

import { nextTurn } from './nextTurn';

/** Leaves part of a 60 Hz frame for drawing. */
const SLICE_MS = 10;

/**
 * Runs `work`, which yields its progress, a slice at a time so that the screen stays alive.
 * Resolves to null once `signal` is aborted. The clock decides only when to pause, never the result.
 */
export async function runInSlices<Result>(
  work: Work<Result>,
  signal: AbortSignal,
  onProgress: (progress: number) => void,
): Promise<Result | null> {
  for (;;) {
    await nextTurn();
    if (signal.aborted) return null;
    const deadline = performance.now() + SLICE_MS;
    let step = work.next();
    while (!step.done && performance.now() < deadline) step = work.next();
    if (step.done) return step.value;
    onProgress(step.value);
  }
}
