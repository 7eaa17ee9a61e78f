import { type ReactElement, useState } from 'react';

import { type Roster, RosterSheet } from '@/components/guests/roster/RosterSheet';
import { ChipGroup, Stack, Text } from '@/components/ui';
import {
  addToCircle,
  blankCircle,
  deleteCircle,
  freeCircleName,
  removeFromCircle,
  renameCircle,
  setMix,
  withCircle,
} from '@/domain/circles/edits';
import { byId } from '@/domain/event/lookup';
import type { Circle } from '@/domain/event/schema';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import { circleIcon } from './looks';

function rosterOf(circle: Circle, isNew: boolean): Roster {
  const { id } = circle;
  return {
    subject: { circleId: id },
    create: (doc) => (isNew ? withCircle(doc, circle) : doc),
    freeName: (doc, text) => freeCircleName(doc, text, id),
    rename: (doc, name) => renameCircle(doc, id, name),
    changeMembers: (doc, { added, removed }) => addToCircle(removeFromCircle(doc, removed, id), added, id),
    remove: (doc) => deleteCircle(doc, id),
  };
}

/** Creates a circle or, given one, edits it. */
export function CircleSheet({ circle, onClose }: { circle?: Circle; onClose: () => void }): ReactElement {
  const t = useT();
  const stored = useEvent();
  const [roster] = useState(() => rosterOf(circle ?? blankCircle(stored, t('circles.new')), !circle));
  const id = roster.subject.circleId as string;
  const words = {
    title: t(circle ? 'circles.edit' : 'circles.new'),
    name: t('circles.name'),
    example: t('circles.example'),
    deleteEffect: t('circles.deleteEffect'),
  };
  const options = [false, true].map((mix) => ({
    value: mix,
    label: t(mix ? 'circles.mix' : 'circles.together'),
    icon: circleIcon({ mix }),
  }));
  return (
    <RosterSheet roster={roster} storedName={circle?.name} words={words} onClose={onClose}>
      {({ doc, stage }) => {
        const mix = byId(doc.circles).get(id)?.mix ?? false;
        return (
          <Stack gap="xs">
            <ChipGroup
              label={t('circles.seating')}
              options={options}
              value={mix}
              onChange={(chosen) => stage((now) => setMix(now, id, chosen))}
            />
            <Text variant="meta" tone="quiet">
              {t(mix ? 'circles.mixHint' : 'circles.togetherHint')}
            </Text>
          </Stack>
        );
      }}
    </RosterSheet>
  );
}
