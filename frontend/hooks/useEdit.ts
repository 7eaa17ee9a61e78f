import { useCallback } from 'react';

import type { Edit } from '@/domain/event/schema';
import { announceEdit, editEvent, type EditOutcome } from '@/stores/editing';

import { useEventId } from './useEvent';

/** Edits the open event as one undo step. With `announcement`, a toast says it and offers Undo. */
export function useEdit(): (label: string, edit: Edit, announcement?: string) => EditOutcome {
  const eventId = useEventId();
  return useCallback(
    (label, edit, announcement) => {
      const outcome = editEvent(eventId, label, edit);
      if (outcome === 'changed' && announcement) announceEdit(eventId, announcement);
      return outcome;
    },
    [eventId],
  );
}
