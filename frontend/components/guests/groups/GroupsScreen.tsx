import { type ReactElement, useMemo } from 'react';

import { outgrowsTables } from '@/domain/circles/fromGroup';
import { offersCircles } from '@/domain/circles/relevance';
import { guestsByGroup } from '@/domain/event/lookup';
import { sortedGroups } from '@/domain/guests/listing';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import { RosterScreen } from '../roster/RosterScreen';
import { GroupSheet } from './GroupSheet';

export function GroupsScreen(): ReactElement {
  const t = useT();
  const doc = useEvent();
  const groups = useMemo(() => sortedGroups(doc.groups, t.language), [doc.groups, t]);
  return (
    <RosterScreen
      title={t('guests.groups.title')}
      intro={offersCircles(doc) ? t('circles.difference') : undefined}
      newLabel={t('guests.groups.new')}
      empty={{
        icon: 'people-outline',
        title: t('guests.groups.emptyTitle'),
        message: t('guests.groups.emptyMessage'),
      }}
      items={groups}
      lookOf={(group) => {
        const size = t('common.guests', { count: guestsByGroup(doc.guests).get(group.id)?.length ?? 0 });
        if (outgrowsTables(doc, group))
          return {
            icon: 'warning-outline',
            tone: 'warning',
            meta: `${size} · ${t('circles.makeCircle.title')}`,
          };
        return group.keepTogether
          ? { icon: 'people', tone: 'accent', meta: `${size} · ${t('guests.groups.together')}` }
          : { icon: 'people-outline', tone: 'quiet', meta: `${size} · ${t('guests.groups.apart')}` };
      }}
      renderSheet={(group, onClose) => <GroupSheet group={group} onClose={onClose} />}
    />
  );
}
