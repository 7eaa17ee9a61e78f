import { type ReactElement, useCallback, useState } from 'react';

import { Button, FieldFrame, IconButton, PersonRow } from '@/components/ui';
import { byId, separatedFrom } from '@/domain/event/lookup';
import type { Guest } from '@/domain/event/schema';
import { fullName } from '@/domain/guests/names';
import { changeSeparations, deleteSeparation } from '@/domain/guests/separations';
import { useT } from '@/hooks/useT';

import { GuestsPicker } from '../GuestPicker';
import type { Draft } from '../useDraft';

/** The guests who may not share a table with this one. */
export function SeparationsField({ guestId, draft }: { guestId: string; draft: Draft }): ReactElement {
  const t = useT();
  const { doc, stage, propose } = draft;
  const [isPicking, setPicking] = useState(false);
  const isOther = useCallback(({ id }: Guest) => id !== guestId, [guestId]);
  const otherIds = [...(separatedFrom(doc.separations).get(guestId) ?? [])];

  return (
    <FieldFrame label={t('guests.field.separations')}>
      {otherIds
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
                onPress={() => stage((now) => deleteSeparation(now, guestId, other.id))}
              />
            }
          />
        ))}
      <Button icon="git-branch-outline" label={t('guests.chooseGuests')} onPress={() => setPicking(true)} />
      {isPicking && (
        <GuestsPicker
          doc={doc}
          title={t('guests.field.separations')}
          offers={isOther}
          chosen={otherIds}
          onChange={(ticks) => propose((now) => changeSeparations(now, guestId, ticks))}
          onClose={() => setPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
