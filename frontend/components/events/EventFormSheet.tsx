import { type ReactElement, useState } from 'react';

import { Button, Field, FieldFrame, Sheet, useFieldStyles } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import type { EventDetails } from '@/domain/event/schema';
import { useT } from '@/hooks/useT';
import { DayInput } from '@/services/dayInput';
import { confirmDiscard } from '@/stores/dialog';
import { useTheme } from '@/theme';

interface EventFormSheetProps {
  /** Left out for a new event. */
  event?: EventDetails;
  onSave: (name: string, date: string | null) => void;
  onClose: () => void;
}

export function EventFormSheet({ event, onSave, onClose }: EventFormSheetProps): ReactElement {
  const t = useT();
  const { mode } = useTheme();
  const fieldStyles = useFieldStyles();
  const [name, setName] = useState(event?.name ?? '');
  const [date, setDate] = useState(event?.date ?? null);
  const [wasSubmitted, setSubmitted] = useState(false);
  const errors = {
    name: name.trim() === '' ? t('common.nameRequired') : null,
    // A year typed as 27 would be the year 27.
    date: date?.startsWith('0') ? t('events.form.badDate') : null,
  };

  const save = (): void => {
    setSubmitted(true);
    if (errors.name || errors.date) return;
    onClose();
    onSave(name, date);
  };
  const close = async (): Promise<void> => {
    const isUntouched = name === (event?.name ?? '') && date === (event?.date ?? null);
    if (isUntouched || (await confirmDiscard())) onClose();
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
          label={t('events.form.date')}
          day={date}
          onChange={setDate}
          text={date ? t.day(date) : t('events.form.chooseDate')}
          language={t.language}
          mode={mode}
          boxStyle={fieldStyles.box}
          textStyle={fieldStyles.input}
        />
      </FieldFrame>
      {date !== null && (
        <Button variant="link" compact label={t('events.form.clearDate')} onPress={() => setDate(null)} />
      )}
    </Sheet>
  );
}
