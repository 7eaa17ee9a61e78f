import { type ReactElement, useState } from 'react';

import { Button, Field, FieldFrame, Sheet, useFieldStyles } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import { changedFields } from '@/domain/event/changedFields';
import type { EventDetails } from '@/domain/event/schema';
import { useT } from '@/hooks/useT';
import { DayInput } from '@/services/dayInput';
import { confirmDiscard } from '@/stores/dialog';
import { useTheme } from '@/theme';

export type EventForm = Pick<EventDetails, 'name' | 'date'>;

interface EventFormSheetProps {
  /** Left out for a new event. */
  event?: EventDetails;
  /** `changed` is the part of `form` that the planner touched. */
  onSave: (form: EventForm, changed: Partial<EventForm>) => void;
  onClose: () => void;
}

export function EventFormSheet({ event, onSave, onClose }: EventFormSheetProps): ReactElement {
  const t = useT();
  const { mode } = useTheme();
  const fieldStyles = useFieldStyles();
  const [initial] = useState<EventForm>({ name: event?.name ?? '', date: event?.date ?? null });
  const [name, setName] = useState(initial.name);
  const [date, setDate] = useState(initial.date);
  const [isDateInvalid, setDateInvalid] = useState(false);
  // Half a date is cleared only by making the input anew.
  const [timesCleared, setTimesCleared] = useState(0);
  const [wasSubmitted, setSubmitted] = useState(false);
  const errors = {
    name: name.trim() === '' ? t('common.nameRequired') : null,
    // A year typed as 27 would be the year 27.
    date: isDateInvalid || date?.startsWith('0') ? t('events.form.badDate') : null,
  };
  const changed = changedFields(initial, { name, date });
  const isTouched = isDateInvalid || Object.keys(changed).length > 0;

  const clearDate = (): void => {
    setDate(null);
    setDateInvalid(false);
    setTimesCleared(timesCleared + 1);
  };
  const save = (): void => {
    setSubmitted(true);
    if (errors.name || errors.date) return;
    onClose();
    onSave({ name, date }, changed);
  };
  const close = async (): Promise<void> => {
    if (!isTouched || (await confirmDiscard())) onClose();
  };

  return (
    <Sheet
      title={t(event ? 'events.form.editTitle' : 'events.form.newTitle')}
      onClose={close}
      footer={
        <Button variant="primary" label={t(event ? 'common.save' : 'events.form.create')} onPress={save} />
      }
    >
      <Field
        label={t('events.form.name')}
        placeholder={t('events.form.namePlaceholder')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={save}
        maxLength={LIMITS.nameLength}
        autoFocus={!event}
        error={wasSubmitted ? errors.name : null}
      />
      <FieldFrame label={t('events.form.date')} error={wasSubmitted ? errors.date : null}>
        <DayInput
          key={timesCleared}
          label={t('events.form.date')}
          day={date}
          onChange={setDate}
          onInvalid={setDateInvalid}
          text={date ? t.day(date) : t('events.form.chooseDate')}
          language={t.language}
          mode={mode}
          boxStyle={fieldStyles.box}
          textStyle={fieldStyles.input}
        />
      </FieldFrame>
      {(date !== null || isDateInvalid) && (
        <Button variant="link" compact label={t('events.form.clearDate')} onPress={clearDate} />
      )}
    </Sheet>
  );
}
