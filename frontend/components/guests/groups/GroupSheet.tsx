import { type ReactElement, useState } from 'react';

import { AlertCard, Toggle } from '@/components/ui';
import { makeCircleOfGroup, outgrowsTables } from '@/domain/circles/fromGroup';
import { byId } from '@/domain/event/lookup';
import type { Group } from '@/domain/event/schema';
import { setGroup } from '@/domain/guests/edits';
import { blankGroup, deleteGroup, freeGroupName, renameGroup, setKeepTogether } from '@/domain/guests/groups';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import { type Roster, RosterSheet } from '../roster/RosterSheet';

function rosterOf(group: Group, isNew: boolean): Roster {
  const { id } = group;
  return {
    subject: { groupId: id },
    create: (doc) => (isNew && !byId(doc.groups).has(id) ? { ...doc, groups: [...doc.groups, group] } : doc),
    freeName: (doc, text) => freeGroupName(doc, text, id),
    rename: (doc, name) => renameGroup(doc, id, name),
    changeMembers: (doc, { added, removed }) => setGroup(setGroup(doc, removed, null), added, id),
    remove: (doc) => deleteGroup(doc, id),
  };
}

/** Creates a group or, given one, edits it. */
export function GroupSheet({ group, onClose }: { group?: Group; onClose: () => void }): ReactElement {
  const t = useT();
  const stored = useEvent();
  const [roster] = useState(() => rosterOf(group ?? blankGroup(stored, t('guests.groups.new')), !group));
  const words = {
    title: t(group ? 'guests.groups.edit' : 'guests.groups.new'),
    name: t('guests.groups.name'),
    deleteEffect: t('guests.groups.deleteEffect'),
  };
  return (
    <RosterSheet roster={roster} storedName={group?.name} words={words} onClose={onClose}>
      {({ doc, propose }, saveAnd) => {
        const edited = byId(doc.groups).get(roster.subject.groupId as string);
        if (!edited) return null;
        const makeCircle = (): void =>
          saveAnd(t('circles.makeCircle.done', { name: edited.name }), (now) =>
            makeCircleOfGroup(now, edited.id),
          );
        return (
          <>
            <Toggle
              label={t('guests.groups.keepTogether')}
              hint={t('guests.groups.keepTogetherHint')}
              value={edited.keepTogether}
              onChange={(together) => propose((now) => setKeepTogether(now, edited.id, together))}
            />
            {outgrowsTables(doc, edited) && (
              <AlertCard
                tone="warning"
                title={t('circles.makeCircle.title')}
                message={t('circles.makeCircle.message')}
                actions={[{ label: t('circles.makeCircle.action'), onPress: makeCircle }]}
              />
            )}
          </>
        );
      }}
    </RosterSheet>
  );
}
