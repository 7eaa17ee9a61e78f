import { useEffect, useState } from 'react';

import type { Work } from '@/domain/work';
import { runInSlices } from '@/services/runInSlices';

/** One job at a time, so that many cards together take no more of a frame than one. */
let queue: Promise<unknown> = Promise.resolve();

/** The result of some work that runs in slices; null until it is done. Keep `start` the same between renders. */
export function useBackgroundWork<Result>(start: () => Work<Result>): Result | null {
  const [done, setDone] = useState<{ start: unknown; result: Result } | null>(null);
  useEffect(() => {
    const job = new AbortController();
    const run = async (): Promise<void> => {
      const result = job.signal.aborted ? null : await runInSlices(start(), job.signal, () => {});
      if (result !== null) setDone({ start, result });
    };
    const turn = queue.then(run);
    // A job that fails is still reported, but does not hold up the next.
    queue = Promise.allSettled([turn]);
    void turn.then();
    return () => job.abort();
  }, [start]);
  return done?.start === start ? done.result : null;
}
