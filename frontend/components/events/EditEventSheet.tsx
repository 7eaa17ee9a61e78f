import type { ReactElement } from 'react';

import { setEventDetails } from '@/domain/event/create';
import type { EventDetails } from '@/domain/event/schema';
import { useT } from '@/hooks/useT';
import { editEvent } from '@/stores/editing';

import { type EventForm, EventFormSheet } from './EventFormSheet';

export function EditEventSheet({
  event,
  onClose,
}: {
  event: EventDetails;
  onClose: () => void;
}): ReactElement {
  const t = useT();
  const save = (_: EventForm, changed: Partial<EventForm>): void => {
    editEvent(event.id, t('events.form.editTitle'), (doc) => {
      const { name, date } = { ...doc.event, ...changed };
      return setEventDetails(doc, name, date);
    });
  };
  return <EventFormSheet event={event} onSave={save} onClose={onClose} />;
}
