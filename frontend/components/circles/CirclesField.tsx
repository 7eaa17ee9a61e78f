import { type ReactElement, useState } from 'react';

import type { Draft } from '@/components/guests/useDraft';
import { Chip, FieldFrame } from '@/components/ui';
import { addToCircle, removeFromCircle, withCircle } from '@/domain/circles/edits';
import { byId } from '@/domain/event/lookup';
import type { Circle } from '@/domain/event/schema';
import { useT } from '@/hooks/useT';

import { ChipRow } from './ChipRow';
import { CirclePicker } from './CirclePicker';

/** The circles that a guest is in. */
export function CirclesField({ guestId, draft }: { guestId: string; draft: Draft }): ReactElement {
  const t = useT();
  const { doc, propose } = draft;
  const [isPicking, setPicking] = useState(false);
  const circleIds = byId(doc.guests).get(guestId)?.circleIds ?? [];
  const isIn = ({ id }: Circle): boolean => circleIds.includes(id);

  function toggle(circle: Circle): void {
    const change = isIn(circle) ? removeFromCircle : addToCircle;
    const isNew = !byId(doc.circles).has(circle.id);
    setPicking(false);
    void propose((now) => change(isNew ? withCircle(now, circle) : now, [guestId], circle.id));
  }

  return (
    <FieldFrame
      label={t('circles.title')}
      hint={doc.circles.length === 0 ? t('circles.difference') : undefined}
    >
      <ChipRow>
        {circleIds
          .flatMap((id) => byId(doc.circles).get(id) ?? [])
          .map((circle) => (
            <Chip key={circle.id} selected icon="close" label={circle.name} onPress={() => toggle(circle)} />
          ))}
        <Chip icon="add" label={t('circles.members.join')} onPress={() => setPicking(true)} />
      </ChipRow>
      {isPicking && (
        <CirclePicker
          doc={doc}
          title={t('circles.members.join')}
          isTicked={isIn}
          onPick={toggle}
          onClose={() => setPicking(false)}
        />
      )}
    </FieldFrame>
  );
}
