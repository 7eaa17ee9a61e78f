import { createStore, type StoreApi } from 'zustand';

import type { Work } from '@/domain/seating/preview/progress';
import type { Review } from '@/domain/seating/preview/review';
import { runInSlices } from '@/services/runInSlices';

/** A run shorter than this shows no progress bar, which would only flash. */
const BLINK_MS = 150;

interface RunState {
  /** The preview on screen. It stays there while the next one is worked out. */
  review: Review | null;
  isBusy: boolean;
  /** From 0 to 1 in whole percents, once a run has lasted long enough to show. */
  progress: number | null;
  /** Resolves to the new review, or to null when the run is cancelled or replaced by another. */
  start: (work: Work<Review>) => Promise<Review | null>;
  cancel: () => void;
  /** Cancels, and drops the preview with every choice and remedy in it. */
  discard: () => void;
}

export type AutoSeatRun = StoreApi<RunState>;

/** View state of one Auto-seat screen. Nothing here reaches the saved event. */
export function createAutoSeatRun(): AutoSeatRun {
  let current: AbortController | null = null;
  return createStore<RunState>((set, get) => ({
    review: null,
    isBusy: false,
    progress: null,

    async start(work) {
      current?.abort();
      current = new AbortController();
      const { signal } = current;
      const shownFrom = performance.now() + BLINK_MS;
      set({ isBusy: true, progress: null });
      try {
        const review = await runInSlices(work, signal, (fraction) => {
          if (performance.now() >= shownFrom) set({ progress: Math.floor(100 * fraction) / 100 });
        });
        if (review) set({ review });
        return review;
      } finally {
        if (!signal.aborted) set({ isBusy: false, progress: null });
      }
    },

    cancel() {
      current?.abort();
      set({ isBusy: false, progress: null });
    },

    discard() {
      get().cancel();
      set({ review: null });
    },
  }));
}
