import { type ReactElement, useState } from 'react';

import { Field } from '@/components/ui';
import { LIMITS } from '@/constants/limits';
import type { RoomElement } from '@/domain/event/schema';
import { renameElement } from '@/domain/floorPlan/itemEdits';
import { useT } from '@/hooks/useT';
import { editEvent } from '@/stores/editing';

/** Saves with every letter, all in one undo step. Left blank, the element is named after its kind. */
export function ElementName({ element }: { element: RoomElement }): ReactElement {
  const t = useT();
  const { id, eventId, kind, name } = element;
  // The stored name is trimmed, which would swallow a space between two words.
  const [typed, setTyped] = useState<string | null>(null);
  const kindName = t(`room.element.${kind}`);
  return (
    <Field
      label={t('roomPlan.name')}
      value={typed ?? name ?? ''}
      placeholder={kindName}
      maxLength={LIMITS.nameLength}
      enterKeyHint="done"
      onChangeText={(text) => {
        setTyped(text);
        const label = t('roomPlan.step.change', { name: kindName });
        editEvent(eventId, label, (doc) => renameElement(doc, id, text), `name ${id}`);
      }}
      onBlur={() => setTyped(null)}
    />
  );
}
