import { type ReactElement, useCallback, useMemo, useState } from 'react';

import { SearchSheet } from '@/components/seating/SearchSheet';
import { Button, FieldFrame, IconButton, PersonRow } from '@/components/ui';
import { byId } from '@/domain/event/lookup';
import { listGuests, narrow } from '@/domain/guests/listing';
import { fullName } from '@/domain/guests/names';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import { GuestRow } from '../GuestRow';

interface SeparationsFieldProps {
  /** The guest being edited, who is not offered. */
  guestId?: string;
  value: readonly string[];
  onChange: (guestIds: readonly string[]) => void;
}

/** The guests who may not share a table with this one. */
export function SeparationsField({ guestId, value, onChange }: SeparationsFieldProps): ReactElement {
  const t = useT();
  const doc = useEvent();
  const [isPicking, setPicking] = useState(false);
  const toggle = (id: string): void =>
    onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id]);

  return (
    <FieldFrame label={t('guests.field.separations')}>
      {value
        .flatMap((id) => byId(doc.guests).get(id) ?? [])
        .map((other) => (
          <PersonRow
            key={other.id}
            tone="warning"
            title={fullName(other)}
            meta={byId(doc.groups).get(other.groupId ?? '')?.name}
            actions={
              <IconButton
                icon="close"
                tone="quiet"
                label={t('guests.editor.removeSeparation', { name: fullName(other) })}
                onPress={() => toggle(other.id)}
              />
            }
          />
        ))}
      <Button icon="git-branch-outline" label={t('guests.chooseGuests')} onPress={() => setPicking(true)} />
      {isPicking && (
        <GuestPicker guestId={guestId} chosen={value} onToggle={toggle} onClose={() => setPicking(false)} />
      )}
    </FieldFrame>
  );
}

interface GuestPickerProps {
  guestId?: string;
  chosen: readonly string[];
  onToggle: (guestId: string) => void;
  onClose: () => void;
}

function GuestPicker({ guestId, chosen, onToggle, onClose }: GuestPickerProps): ReactElement {
  const t = useT();
  const doc = useEvent();
  const others = useMemo(
    () => listGuests(doc, 'name', t.language).filter(({ guest }) => guest.id !== guestId),
    [doc, guestId, t],
  );
  const find = useCallback((query: string) => narrow(others, query), [others]);
  return (
    <SearchSheet
      title={t('guests.field.separations')}
      subtitle={t('guests.list.selected', { count: chosen.length })}
      searchLabel={t('guests.list.search')}
      emptyMessage={t('seating.picker.nobody')}
      find={find}
      renderItem={(entry) => (
        <GuestRow entry={entry} checked={chosen.includes(entry.key)} onPress={onToggle} />
      )}
      footer={<Button variant="primary" label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    />
  );
}
