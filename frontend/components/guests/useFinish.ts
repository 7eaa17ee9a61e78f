import { useState } from 'react';

import { editAndTell } from '@/components/seating/editByHand';
import type { Edit, EventDocument } from '@/domain/event/schema';
import { useEvent } from '@/hooks/useEvent';
import { useGoBack } from '@/hooks/useGoBack';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

interface Finish {
  /** The event, held as it was once the form is saved, so that nothing changes while the screen slides away. */
  doc: EventDocument;
  /** Applies the edit as one undo step, says so, and leaves. A refusal keeps the form as it is. */
  finish: (message: string, edit: Edit) => void;
}

/** The end of a form's screen: it asks before unsaved input is left, and saves only once. */
export function useFinish(hasUnsavedInput: boolean): Finish {
  const live = useEvent();
  const goBack = useGoBack();
  const release = useLeaveGuard(hasUnsavedInput);
  const [held, setHeld] = useState<EventDocument | null>(null);

  function finish(message: string, edit: Edit): void {
    if (held || !editAndTell(live.event.id, message, edit, () => message)) return;
    setHeld(live);
    release();
    goBack();
  }
  return { doc: held ?? live, finish };
}
