import { createStore, type StoreApi } from 'zustand';

import type { Preview } from '@/domain/seating/preview/preview';
import { readyToShow } from '@/domain/seating/preview/runs';
import type { Work } from '@/domain/work';
import { runInSlices } from '@/services/runInSlices';

/** A run shorter than this shows no progress bar, which would only flash. */
const BLINK_MS = 150;

/** Where a new preview goes: it is the only one, it takes the shown one's place, or it follows the others. */
export type Place = 'first' | 'instead' | 'next';

interface RunState {
  /** The plans that Try another has given, each with the choices made in it. */
  seen: readonly Preview[];
  /** The one on screen. It stays there while the next one is worked out. */
  shown: Preview | null;
  isBusy: boolean;
  /** From 0 to 1 in whole percents, once a run has lasted long enough to show. */
  progress: number | null;
  /** Resolves to false when the run is cancelled or replaced by another. Work that gives null changes nothing. */
  start: (work: Work<Preview | null>, place: Place) => Promise<boolean>;
  show: (preview: Preview) => void;
  cancel: () => void;
  /** Cancels, and drops the previews with every choice in them. */
  discard: () => void;
}

export type AutoSeatRun = StoreApi<RunState>;

function seenWith({ seen, shown }: RunState, preview: Preview, place: Place): Preview[] {
  if (place === 'instead') return seen.map((other) => (other === shown ? preview : other));
  return place === 'next' ? [...seen, preview] : [preview];
}

/** View state of one Auto-seat screen. Nothing here reaches the saved event. */
export function createAutoSeatRun(): AutoSeatRun {
  let current: AbortController | null = null;
  return createStore<RunState>((set, get) => ({
    seen: [],
    shown: null,
    isBusy: false,
    progress: null,

    async start(work, place) {
      current?.abort();
      current = new AbortController();
      const { signal } = current;
      const shownFrom = performance.now() + BLINK_MS;
      set({ isBusy: true, progress: null });
      try {
        const preview = await runInSlices(readyToShow(work), signal, (fraction) => {
          if (performance.now() >= shownFrom) set({ progress: Math.floor(100 * fraction) / 100 });
        });
        if (preview) set({ seen: seenWith(get(), preview, place), shown: preview });
        return !signal.aborted;
      } finally {
        if (!signal.aborted) set({ isBusy: false, progress: null });
      }
    },

    show(preview) {
      get().cancel();
      set({ shown: preview });
    },

    cancel() {
      current?.abort();
      set({ isBusy: false, progress: null });
    },

    discard() {
      get().cancel();
      set({ seen: [], shown: null });
    },
  }));
}
