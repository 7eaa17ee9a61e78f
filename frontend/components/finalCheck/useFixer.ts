import { router } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';

import { editAndTell } from '@/components/seating/editByHand';
import { eventRoute } from '@/constants/routes';
import type { Issue } from '@/domain/checks';
import { fixInSlices, remedyInSlices, seatInSlices } from '@/domain/checks/fixes';
import { describeMoves, describeRemedyTaken, describeSeatAll, issueTitle } from '@/domain/checks/wording';
import { needsSeat } from '@/domain/event/lookup';
import { Refusal } from '@/domain/event/refusal';
import type { EventDocument } from '@/domain/event/schema';
import { describeCause } from '@/domain/seating/preview/causeWording';
import type { Remedy } from '@/domain/seating/preview/remedies';
import { describeRemedy } from '@/domain/seating/preview/remedyWording';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { runInSlices } from '@/services/runInSlices';
import { getEvent } from '@/stores/library';
import { showToast } from '@/stores/toast';

export interface Fixes {
  fix: (issue: Issue) => void;
  seatAll: () => void;
  take: (remedy: Remedy) => void;
}

interface Fixer {
  fixes: Fixes;
  /** From 0 to 1 once a fix has outlasted a frame; otherwise null. */
  progress: number | null;
  cancel: () => void;
}

const SEATING_PARTS = ['guests', 'tables', 'groups', 'separations'] as const;

/** Runs the Final check's fixes, one at a time, each as one undo step. */
export function useFixer(): Fixer {
  const t = useT();
  const doc = useEvent();
  const running = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  const fixes = useMemo<Fixes>(() => {
    const eventId = doc.event.id;

    async function run<Result>(
      work: Generator<number, Result>,
      finish: (result: Result) => void,
    ): Promise<void> {
      if (running.current) return;
      running.current = new AbortController();
      try {
        const result = await runInSlices(work, running.current.signal, setProgress);
        if (result === null) return;
        if (SEATING_PARTS.every((part) => getEvent(eventId)?.[part] === doc[part])) finish(result);
        else showToast(t('finalCheck.stale'), { tone: 'warning' });
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        showToast(error.explain(t), { tone: 'danger' });
      } finally {
        running.current = null;
        setProgress(null);
      }
    }

    const apply = (label: string, { guests, tables, groups }: EventDocument, told: string): void => {
      const isChange = guests !== doc.guests || tables !== doc.tables || groups !== doc.groups;
      if (isChange)
        editAndTell(
          eventId,
          label,
          (now) => ({ ...now, guests, tables, groups }),
          () => told,
        );
      else showToast(told, { tone: 'warning' });
    };

    return {
      fix: (issue) =>
        run(fixInSlices(doc, issue), (outcome) => {
          const label = t('seating.about', {
            action: t('finalCheck.fix'),
            subject: issueTitle(doc, issue, t),
          });
          if (outcome.kind === 'fixed') apply(label, outcome.doc, describeMoves(doc, outcome.doc, t));
          else if (outcome.kind === 'blocked')
            showToast(describeCause(outcome.cause, t), { tone: 'warning' });
          else router.push(eventRoute(eventId, 'auto-seat', { regroup: outcome.groupId }));
        }),
      seatAll: () =>
        run(seatInSlices(doc, doc.guests.filter(needsSeat)), (after) =>
          apply(t('finalCheck.seatAll'), after, describeSeatAll(doc, after, t)),
        ),
      take: (remedy) =>
        run(remedyInSlices(doc, remedy, t), (after) =>
          apply(describeRemedy(remedy, t), after, describeRemedyTaken(remedy, doc, after, t)),
        ),
    };
  }, [doc, t]);

  return { fixes, progress, cancel: () => running.current?.abort() };
}
