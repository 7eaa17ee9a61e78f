import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { BackupSheets } from '@/components/backup/BackupSheets';
import { ReplacedEvents } from '@/components/backup/ReplacedEvents';
import { Button, EmptyState, IconButton, Row, Screen, Text } from '@/components/ui';
import { hubRoute } from '@/constants/routes';
import { inCalendarOrder } from '@/domain/event/calendar';
import { createEvent } from '@/domain/event/create';
import type { EventDocument } from '@/domain/event/schema';
import { sampleWedding } from '@/domain/sample/sampleWedding';
import { useHeldWhileCovered } from '@/hooks/useHeldWhileCovered';
import { useT } from '@/hooks/useT';
import { useToday } from '@/hooks/useToday';
import { importBackup } from '@/stores/backupImport';
import { putEvent } from '@/stores/editing';

import { EventCard } from './EventCard';
import { EventFormSheet } from './EventFormSheet';
import { UnreadableEvents } from './UnreadableEvents';

function addAndOpen(doc: EventDocument): void {
  if (putEvent(doc)) router.push(hubRoute(doc.event.id));
}

export function EventsScreen(): ReactElement {
  const t = useT();
  const [isCreating, setCreating] = useState(false);
  const timelines = useHeldWhileCovered((state) => state.events);
  const events = inCalendarOrder(
    [...timelines.values()].map(({ doc }) => doc),
    useToday(),
  );
  const importButton = (
    <Button variant="link" icon="folder-open-outline" label={t('backup.import')} onPress={importBackup} />
  );

  return (
    <Screen
      title={t('common.appName')}
      onBack={null}
      actions={
        <IconButton
          icon="settings-outline"
          label={t('common.screen.settings')}
          onPress={() => router.push('/settings')}
        />
      }
    >
      <UnreadableEvents />
      <ReplacedEvents />
      {events.length === 0 ? (
        <EmptyState
          icon="calendar-outline"
          title={t('events.empty.title')}
          message={t('events.empty.message')}
          action={{ icon: 'add', label: t('events.empty.create'), onPress: () => setCreating(true) }}
        >
          <Button
            icon="sparkles-outline"
            label={t('events.empty.sample')}
            onPress={() => addAndOpen(sampleWedding(t))}
          />
          {importButton}
        </EmptyState>
      ) : (
        <>
          <Row style={styles.spread}>
            <Text variant="small" tone="quiet">
              {t('events.count', { count: events.length })}
            </Text>
            <Button
              variant="action"
              compact
              icon="add"
              label={t('events.create')}
              onPress={() => setCreating(true)}
            />
          </Row>
          {events.map((doc) => (
            <EventCard key={doc.event.id} doc={doc} />
          ))}
          {importButton}
        </>
      )}
      {isCreating && (
        <EventFormSheet
          onSave={({ name, date }) => addAndOpen(createEvent(name, date))}
          onClose={() => setCreating(false)}
        />
      )}
      <BackupSheets />
    </Screen>
  );
}

const styles = StyleSheet.create({ spread: { justifyContent: 'space-between' } });
