import { type ReactElement, useMemo, useState } from 'react';
import { FlatList } from 'react-native';

import { Button, Divider, EmptyState, HistoryButtons, ListRow, Screen } from '@/components/ui';
import { guestsByGroup } from '@/domain/event/lookup';
import type { Group } from '@/domain/event/schema';
import { sortedGroups } from '@/domain/guests/listing';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import { LIST_LAYOUT } from '../listLayout';
import { GroupSheet } from './GroupSheet';

export function GroupsScreen(): ReactElement {
  const t = useT();
  const { groups, guests } = useEvent();
  const [editing, setEditing] = useState<{ group?: Group } | null>(null);
  const sorted = useMemo(() => sortedGroups(groups, t.language), [groups, t]);
  const create = { label: t('guests.groups.new'), icon: 'add', onPress: () => setEditing({}) } as const;

  const describe = ({ id, keepTogether }: Group): string =>
    [
      t('common.guests', { count: guestsByGroup(guests).get(id)?.length ?? 0 }),
      t(keepTogether ? 'guests.groups.together' : 'guests.groups.apart'),
    ].join(' · ');

  return (
    <Screen
      layout="list"
      title={t('guests.groups.title')}
      actions={<HistoryButtons />}
      footer={groups.length > 0 ? <Button {...create} variant="primary" /> : undefined}
    >
      <FlatList
        {...LIST_LAYOUT}
        data={sorted}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: group }) => (
          <ListRow
            chevron
            lines={2}
            icon={group.keepTogether ? 'people' : 'people-outline'}
            tone={group.keepTogether ? 'accent' : 'quiet'}
            title={group.name}
            meta={describe(group)}
            onPress={() => setEditing({ group })}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="people-outline"
            title={t('guests.groups.emptyTitle')}
            message={t('guests.groups.emptyMessage')}
            action={create}
          />
        }
      />
      {editing && <GroupSheet group={editing.group} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
