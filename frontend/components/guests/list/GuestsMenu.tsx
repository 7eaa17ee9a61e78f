import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CIRCLE_ICON } from '@/components/circles/looks';
import { ListRow, Sheet, Stack } from '@/components/ui';
import { eventRoute } from '@/constants/routes';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import { exportGuests } from '../import/exportGuests';

/** The ways to arrange guests, and the way out to a spreadsheet. */
export function GuestsMenu({ onClose }: { onClose: () => void }): ReactElement {
  const t = useT();
  const doc = useEvent();
  const screens = [
    {
      screen: 'guests/groups',
      icon: 'people-outline',
      title: t('guests.groups.title'),
      meta: t('guests.groups.about'),
    },
    { screen: 'guests/circles', icon: CIRCLE_ICON, title: t('circles.title'), meta: t('circles.about') },
    {
      screen: 'wishes',
      icon: 'heart-outline',
      title: t('circles.wishes.title'),
      meta: t('circles.wishes.about'),
    },
  ] as const;
  return (
    <Sheet title={t('guests.list.more')} onClose={onClose}>
      <Stack gap="none">
        {screens.map(({ screen, ...row }) => (
          <ListRow
            key={screen}
            {...row}
            chevron
            onPress={() => {
              onClose();
              router.push(eventRoute(doc.event.id, screen));
            }}
          />
        ))}
        <ListRow
          icon="download-outline"
          title={t('csvImport.export.action')}
          meta={t('csvImport.export.hint')}
          disabled={doc.guests.length === 0}
          onPress={() => {
            onClose();
            void exportGuests(doc, t);
          }}
        />
      </Stack>
    </Sheet>
  );
}
