import { type ReactElement, useMemo } from 'react';

import { Dropdown, Field } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import { type GroupChoice, lacksGroupName } from '@/domain/guests/groups';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import { groupOptions } from './options';

/** A number, so that it can be no group's id. */
const NEW_GROUP = 0;

interface GroupFieldProps {
  value: GroupChoice;
  onChange: (choice: GroupChoice) => void;
  showsErrors: boolean;
}

/** Chooses no group, one of the event's, or a new one by name. */
export function GroupField({ value, onChange, showsErrors }: GroupFieldProps): ReactElement {
  const t = useT();
  const { groups } = useEvent();
  const options = useMemo(
    () => [
      { value: null, label: t('guests.noGroup') },
      { value: NEW_GROUP, label: t('guests.groups.chooseNew') },
      ...groupOptions(groups, t),
    ],
    [groups, t],
  );
  const isNew = value !== null && typeof value === 'object';
  return (
    <>
      <Dropdown<string | number | null>
        label={t('guests.field.group')}
        options={options}
        value={isNew ? NEW_GROUP : value}
        onChange={(chosen) =>
          onChange(typeof chosen === 'number' ? { name: isNew ? value.name : '' } : chosen)
        }
      />
      {isNew && (
        <Field
          label={t('guests.groups.name')}
          value={value.name}
          onChangeText={(name) => onChange({ name })}
          maxLength={LIMITS.nameLength}
          error={showsErrors && lacksGroupName(value) ? t('common.nameRequired') : null}
        />
      )}
    </>
  );
}
