import type { ReactElement } from 'react';

import { EMPTY_HISTORY } from '@/domain/event/history';
import { useEventId } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { redo, undo } from '@/stores/editing';
import { useLibrary } from '@/stores/library';

import { IconButton } from './IconButton';

/** Undo and redo for the open event. */
export function HistoryButtons(): ReactElement {
  const t = useT();
  const eventId = useEventId();
  const { past, future } = useLibrary((state) => state.events.get(eventId)?.history ?? EMPTY_HISTORY);
  return (
    <>
      <IconButton
        icon="arrow-undo-outline"
        label={t('common.undo')}
        disabled={past.length === 0}
        onPress={() => undo(eventId)}
      />
      <IconButton
        icon="arrow-redo-outline"
        label={t('common.redo')}
        disabled={future.length === 0}
        onPress={() => redo(eventId)}
      />
    </>
  );
}
