import type { ReactElement } from 'react';

import { setEventDetails } from '@/domain/event/create';
import type { EventDetails } from '@/domain/event/schema';
import { useT } from '@/hooks/useT';
import { editEvent } from '@/stores/editing';

import { EventFormSheet } from './EventFormSheet';

export function EditEventSheet({
  event,
  onClose,
}: {
  event: EventDetails;
  onClose: () => void;
}): ReactElement {
  const t = useT();
  const save = (name: string, date: string | null): void => {
    editEvent(event.id, t('events.form.editTitle'), (doc) => setEventDetails(doc, name, date));
  };
  return <EventFormSheet event={event} onSave={save} onClose={onClose} />;
}
