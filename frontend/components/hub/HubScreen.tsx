import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { EditEventSheet } from '@/components/events/EditEventSheet';
import { IconButton, ListRow, RowGroup, Screen } from '@/components/ui';
import { eventRoute, type EventScreen } from '@/constants/routes';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import { CircleLinks } from './CircleLinks';
import { CountTiles } from './CountTiles';
import { HeroCard } from './HeroCard';
import { MealBreakdown } from './MealBreakdown';

const FURTHER = [
  { name: 'autoSeat', screen: 'auto-seat', icon: 'sparkles-outline' },
  { name: 'byTable', screen: 'tables', icon: 'list-outline' },
  { name: 'finalCheck', screen: 'check', icon: 'shield-checkmark-outline' },
  { name: 'exports', screen: 'exports', icon: 'print-outline' },
  { name: 'gifts', screen: 'gifts', icon: 'gift-outline' },
] as const;

export function HubScreen(): ReactElement {
  const t = useT();
  const { event, guests } = useEvent();
  const [isEditing, setEditing] = useState(false);
  const open = (screen: EventScreen) => () => router.push(eventRoute(event.id, screen));

  return (
    <Screen
      title={t('events.hub.title')}
      onBack={() => router.dismissTo('/')}
      actions={
        <>
          <IconButton
            icon="create-outline"
            label={t('events.form.editTitle')}
            onPress={() => setEditing(true)}
          />
          <IconButton
            icon="settings-outline"
            label={t('common.screen.settings')}
            onPress={() => router.push('/settings')}
          />
        </>
      }
    >
      <HeroCard />
      <CircleLinks />
      {guests.length > 0 && <CountTiles />}
      <MealBreakdown />
      <RowGroup>
        {FURTHER.map(({ name, screen, icon }) => (
          <ListRow
            key={name}
            chevron
            icon={icon}
            title={t(`common.screen.${name}`)}
            meta={t(`events.hub.about.${name}`)}
            onPress={open(screen)}
          />
        ))}
      </RowGroup>
      {isEditing && <EditEventSheet event={event} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
