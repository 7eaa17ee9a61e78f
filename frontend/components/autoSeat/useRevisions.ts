import { useMemo } from 'react';

import { Refusal } from '@/domain/event/refusal';
import { sentences } from '@/domain/seating/preview/causeWording';
import { countReseated } from '@/domain/seating/preview/diff';
import { amend, type Draft, withdraw } from '@/domain/seating/preview/draft';
import type { Remedy } from '@/domain/seating/preview/remedies';
import { describeAcceptance } from '@/domain/seating/preview/remedyWording';
import { anotherReview, revisedReview } from '@/domain/seating/preview/runs';
import { useT } from '@/hooks/useT';
import type { AutoSeatRun } from '@/stores/autoSeatRun';
import { hideToast, showToast } from '@/stores/toast';

interface Revisions {
  take: (remedy: Remedy) => void;
  takeBack: (amendmentId: string) => void;
  tryAnother: () => void;
}

/** The ways to change the preview on screen. Each says what came of it, since that may be out of sight. */
export function useRevisions(run: AutoSeatRun): Revisions {
  const t = useT();
  return useMemo(() => {
    async function revise(change: (draft: Draft) => Draft, note?: string): Promise<void> {
      const { review: shown, isBusy, start } = run.getState();
      // A second tap on Add a table must not add a second table.
      if (!shown || isBusy) return;
      hideToast();
      try {
        const revised = await start(revisedReview(shown, change(shown.draft), t.language));
        if (!revised) return;
        const count = countReseated(shown.after, revised.after);
        const updated = count > 0 ? [t('autoSeat.choices.updated', { count })] : [];
        showToast(sentences(note ? [note, ...updated] : updated, t) || t('autoSeat.choices.noted'));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        showToast(error.explain(t), { tone: 'danger' });
      }
    }

    async function tryAnother(): Promise<void> {
      const { review: shown, isBusy, start } = run.getState();
      if (!shown || isBusy) return;
      hideToast();
      const other = await start(anotherReview(shown, t.language));
      if (!other) return;
      showToast(
        t(other.proposal === shown.proposal ? 'autoSeat.preview.noOther' : 'autoSeat.preview.anotherFound'),
      );
    }

    return {
      take: (remedy) =>
        void revise(
          (draft) => amend(draft, remedy, t),
          remedy.kind === 'acceptSplit' ? describeAcceptance(remedy.groups, t) : undefined,
        ),
      takeBack: (amendmentId) => void revise((draft) => withdraw(draft, amendmentId)),
      tryAnother: () => void tryAnother(),
    };
  }, [run, t]);
}
