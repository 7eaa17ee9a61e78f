import { router } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';

import { editAndTell } from '@/components/seating/editByHand';
import { eventRoute } from '@/constants/routes';
import { type Fix, seatAllInSlices } from '@/domain/checks/fixes';
import { describeMoves, describeRemedyTaken, describeSeatAll } from '@/domain/checks/wording';
import { isSamePlan, planOf } from '@/domain/event/history';
import type { EventDocument } from '@/domain/event/schema';
import type { Remedy } from '@/domain/seating/remedies';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { runInSlices } from '@/services/runInSlices';
import { getEvent } from '@/stores/library';
import { showToast } from '@/stores/toast';

export interface Fixes {
  fix: (fix: Fix, title: string) => void;
  seatAll: () => void;
  take: (remedy: Remedy) => void;
}

interface Fixer {
  fixes: Fixes;
  /** From 0 to 1 once Seat all has outlasted a frame; otherwise null. */
  progress: number | null;
  cancel: () => void;
}

/** Carries out the Final check's fixes and remedies, each as one undo step. */
export function useFixer(): Fixer {
  const t = useT();
  const doc = useEvent();
  const running = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  const fixes = useMemo<Fixes>(() => {
    const eventId = doc.event.id;

    function apply(label: string, after: EventDocument, told: string): void {
      const latest = getEvent(eventId);
      if (!latest || !isSamePlan(latest, doc)) showToast(t('finalCheck.stale'), { tone: 'warning' });
      else if (isSamePlan(after, doc)) showToast(told, { tone: 'warning' });
      else
        editAndTell(
          eventId,
          label,
          (now) => ({ ...now, ...planOf(after) }),
          () => told,
        );
    }

    return {
      fix: ({ after }, title) =>
        apply(
          t('seating.about', { action: t('finalCheck.fix'), subject: title }),
          after,
          describeMoves(doc, after, t),
        ),
      async seatAll() {
        if (running.current) return;
        running.current = new AbortController();
        try {
          const after = await runInSlices(seatAllInSlices(doc), running.current.signal, setProgress);
          if (after) apply(t('finalCheck.seatAll'), after, describeSeatAll(doc, after, t));
        } finally {
          running.current = null;
          setProgress(null);
        }
      },
      take(remedy) {
        const [finding] = remedy.findings;
        // It takes more moves than a fix may, so the planner sees them first.
        if (remedy.kind === 'move' && finding.kind === 'split')
          router.push(eventRoute(eventId, 'auto-seat', { regroup: finding.group.id }));
        else apply(remedy.title ?? remedy.action, remedy.after, describeRemedyTaken(doc, remedy, t));
      },
    };
  }, [doc, t]);

  return { fixes, progress, cancel: () => running.current?.abort() };
}
