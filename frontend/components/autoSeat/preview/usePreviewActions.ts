import { useMemo } from 'react';

import { Refusal } from '@/domain/event/refusal';
import { choose, takeBack } from '@/domain/seating/preview/choices';
import type { Choice, MadeChoice, Preview } from '@/domain/seating/preview/preview';
import { anotherPreview } from '@/domain/seating/preview/runs';
import type { Remedy } from '@/domain/seating/remedies';
import type { Work } from '@/domain/work';
import { useT } from '@/hooks/useT';
import type { AutoSeatRun, Place } from '@/stores/autoSeatRun';
import { hideToast, showToast } from '@/stores/toast';

export interface PreviewActions {
  choose: (choice: Choice) => void;
  takeRemedy: (remedy: Remedy) => void;
  takeBack: (made: MadeChoice) => void;
  tryAnother: () => void;
}

/** The ways to change the preview on screen. */
export function usePreviewActions(run: AutoSeatRun): PreviewActions {
  const t = useT();
  return useMemo(() => {
    let tries = 0;

    /** Resolves to whether the preview changed, or to null when the work was not done. */
    async function change(
      work: (shown: Preview) => Work<Preview | null>,
      place: Place,
    ): Promise<boolean | null> {
      const { shown, isBusy, start } = run.getState();
      // A second tap on Add a table must not add a second table.
      if (!shown || isBusy) return null;
      hideToast();
      try {
        return (await start(work(shown), place)) ? run.getState().shown !== shown : null;
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        showToast(error.explain(t), { tone: 'danger' });
        return null;
      }
    }

    async function takeRemedy(remedy: Remedy): Promise<void> {
      const changed = await change((shown) => choose(shown, { kind: 'remedy', remedy }), 'instead');
      if (changed && remedy.note) showToast(remedy.note);
    }

    async function tryAnother(): Promise<void> {
      const changed = await change((shown) => anotherPreview(shown, run.getState().seen, tries++), 'next');
      if (changed === false) showToast(t('autoSeat.preview.noOther'));
    }

    return {
      choose: (choice) => void change((shown) => choose(shown, choice), 'instead'),
      takeRemedy: (remedy) => void takeRemedy(remedy),
      takeBack: (made) => void change((shown) => takeBack(shown, made), 'instead'),
      tryAnother: () => void tryAnother(),
    };
  }, [run, t]);
}
