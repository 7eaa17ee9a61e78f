import { useMemo, useState } from 'react';

import { mayAsk } from '@/components/wishes/mayAsk';
import { isSamePlan } from '@/domain/event/history';
import { Refusal } from '@/domain/event/refusal';
import type { Edit, EventDocument } from '@/domain/event/schema';
import { useT } from '@/hooks/useT';

import { attempt } from './attempt';

export interface Draft {
  /** The event as it would be once saved. */
  doc: EventDocument;
  isChanged: boolean;
  stage: (edit: Edit) => void;
  /** Stages an edit, first explaining any wish that it would make impossible. */
  propose: (edit: Edit) => Promise<void>;
  /** All that was staged, to be applied to the newest event. */
  replay: Edit;
}

/** A form's unsaved changes, held as edits, so that saving writes nothing that was not touched. */
export function useDraft(base: EventDocument): Draft {
  const t = useT();
  const [edits, setEdits] = useState<readonly Edit[]>([]);
  const doc = useMemo(
    () =>
      edits.reduce((now, edit) => {
        // What an edit names may have been deleted in another tab. Saving then says so.
        const next = attempt(() => edit(now));
        return next instanceof Refusal ? now : next;
      }, base),
    [base, edits],
  );
  const stage = (edit: Edit): void => setEdits((before) => [...before, edit]);
  return {
    doc,
    isChanged: !isSamePlan(doc, base),
    stage,
    propose: async (edit) => {
      if (await mayAsk(doc, edit, t)) stage(edit);
    },
    replay: (now) => edits.reduce((next, edit) => edit(next), now),
  };
}
