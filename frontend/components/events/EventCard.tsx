import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { STEP_ICONS, takeStep } from '@/components/hub/steps';
import { Button, Card, IconButton, ProgressBar, Row, Stack, Text, Touchable } from '@/components/ui';
import { hubRoute } from '@/constants/routes';
import { stepToSeating } from '@/domain/event/nextStep';
import type { EventDocument } from '@/domain/event/schema';
import { countGuests } from '@/domain/guests/counts';
import { useT } from '@/hooks/useT';
import { exportEvent } from '@/stores/backup';
import { deleteEvent, duplicate } from '@/stores/eventActions';
import { space } from '@/theme';

import { Countdown } from './Countdown';
import { EditEventSheet } from './EditEventSheet';

export function EventCard({ doc }: { doc: EventDocument }): ReactElement {
  const t = useT();
  const [isEditing, setEditing] = useState(false);
  const { id, name, date } = doc.event;
  const { attending, seated, absent } = countGuests(doc);
  const step = stepToSeating(doc);
  const day = date ? t.day(date) : t('events.noDate');
  const counts = [
    t('common.guests', { count: attending }),
    t('events.card.seated', { count: seated }),
    ...(absent > 0 ? [t('events.card.absent', { count: absent })] : []),
  ];
  const spoken = (action: string): string => t('events.card.action', { action, name });

  return (
    <Card style={styles.card}>
      <Touchable
        label={[name, day, counts.join(' · ')].join(', ')}
        onPress={() => router.push(hubRoute(id))}
        style={styles.summary}
      >
        <Stack gap="xs">
          <Text variant="heading">{name}</Text>
          <Row>
            <Text variant="small" tone="quiet" style={styles.grow}>
              {day}
            </Text>
            <Countdown date={date} />
          </Row>
        </Stack>
        <ProgressBar label={t('common.seated')} fraction={seated / attending} />
        <Text variant="small">{counts.map((count) => count.replace(/ /g, '\u00a0')).join(' · ')}</Text>
      </Touchable>
      {step && (
        <Row style={styles.next}>
          <Button
            compact
            variant="link"
            icon={STEP_ICONS[step]}
            label={t('events.card.next', { step: t(`events.hub.next.${step}`) })}
            spokenLabel={spoken(t(`events.hub.next.${step}`))}
            onPress={() => {
              // Back from the step then leads to the hub, as it does everywhere else.
              router.push(hubRoute(id));
              takeStep(id, step);
            }}
          />
        </Row>
      )}
      <Row wrap gap="none" style={styles.actions}>
        <Row wrap style={styles.pills}>
          <Button
            compact
            label={t('common.edit')}
            spokenLabel={spoken(t('common.edit'))}
            onPress={() => setEditing(true)}
          />
          <Button
            compact
            label={t('common.duplicate')}
            spokenLabel={spoken(t('common.duplicate'))}
            onPress={() => duplicate(doc)}
          />
        </Row>
        <Row gap="none" style={styles.icons}>
          <IconButton
            icon="download-outline"
            tone="quiet"
            label={spoken(t('backup.exportOne'))}
            onPress={() => exportEvent(doc)}
          />
          <IconButton
            icon="trash-outline"
            tone="quiet"
            label={spoken(t('common.delete'))}
            onPress={() => deleteEvent(doc)}
          />
        </Row>
      </Row>
      {isEditing && <EditEventSheet event={doc.event} onClose={() => setEditing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  summary: { gap: 10, padding: space.md, paddingBottom: 12 },
  next: { marginTop: -12, paddingHorizontal: space.md, paddingBottom: space.xs },
  actions: { paddingLeft: space.md, paddingRight: space.sm, paddingBottom: space.md },
  pills: { flexShrink: 1 },
  icons: { marginLeft: 'auto' },
  grow: { flex: 1 },
});
