import { useEffect, useRef, useState } from 'react';

import type { ExportSettings } from '@/domain/documents/settings';
import { useEvent } from '@/hooks/useEvent';
import { type Delivery, exportDocument } from '@/services/printing';

import type { ChosenTables } from './useChosenTables';

/** A run shorter than this shows no progress bar, which would only flash. */
const BLINK_MS = 250;

interface Generation {
  /** The run that is under way, or the last one if it failed. */
  attempt: { delivery: Delivery; failed: boolean } | null;
  /** From 0 to 1, once the run has lasted long enough to show. */
  progress: number | null;
  start: (delivery: Delivery) => Promise<void>;
  cancel: () => void;
}

/** Makes the document. Leaving the screen cancels it. */
export function useGeneration(settings: ExportSettings, tableIds: ChosenTables): Generation {
  const doc = useEvent();
  const [attempt, setAttempt] = useState<Generation['attempt']>(null);
  const [percent, setPercent] = useState(0);
  const [slowAttempt, setSlowAttempt] = useState<Generation['attempt']>(null);
  const run = useRef<AbortController | null>(null);
  useEffect(() => () => run.current?.abort(), []);
  useEffect(() => {
    const blink = setTimeout(() => setSlowAttempt(attempt), BLINK_MS);
    return () => clearTimeout(blink);
  }, [attempt]);

  async function start(delivery: Delivery): Promise<void> {
    const { signal } = (run.current = new AbortController());
    const onProgress = (fraction: number): void => setPercent(Math.floor(100 * fraction));
    setAttempt({ delivery, failed: false });
    setPercent(0);
    try {
      await exportDocument(doc, settings, delivery, { tableIds, signal, onProgress });
      if (!signal.aborted) setAttempt(null);
    } catch {
      if (!signal.aborted) setAttempt({ delivery, failed: true });
    }
  }

  function cancel(): void {
    run.current?.abort();
    setAttempt(null);
  }

  const isSlow = attempt !== null && !attempt.failed && attempt === slowAttempt;
  return { attempt, progress: isSlow ? percent / 100 : null, start, cancel };
}
