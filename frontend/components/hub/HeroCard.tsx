import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Countdown } from '@/components/events/Countdown';
import { Button, Card, type IconName, ProgressBar, Row, Stack, StatTile, Text } from '@/components/ui';
import { eventRoute } from '@/constants/routes';
import { seatCount } from '@/domain/event/lookup';
import { type NextStep, nextStep } from '@/domain/event/nextStep';
import { countGuests } from '@/domain/guests/counts';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { radius, RIBBON, withOpacity } from '@/theme';

const STEPS: Record<NextStep, { icon: IconName; route: (eventId: string) => string }> = {
  addGuests: { icon: 'person-add-outline', route: (id) => eventRoute(id, 'guests') },
  addTables: { icon: 'add', route: (id) => eventRoute(id, 'plan', { add: 'tables' }) },
  autoSeat: { icon: 'sparkles', route: (id) => eventRoute(id, 'auto-seat') },
  check: { icon: 'shield-checkmark-outline', route: (id) => eventRoute(id, 'check') },
  print: { icon: 'print-outline', route: (id) => eventRoute(id, 'exports', { document: 'floorPlan' }) },
};

const RIM = RIBBON.map((color) => withOpacity(color, 0.5)) as [string, string, string];

export function HeroCard(): ReactElement {
  const t = useT();
  const doc = useEvent();
  const { id, name, date } = doc.event;
  const { attending, seated } = countGuests(doc);
  const step = nextStep(doc);
  const progress = t('events.hub.progress', { seated, total: attending });

  return (
    <LinearGradient colors={RIM} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.rim}>
      <Card style={styles.card}>
        <Stack gap="xs">
          <Text role="heading" variant="title">
            {name}
          </Text>
          <Row style={styles.spread}>
            <Text tone="quiet">{date ? t.day(date) : t('events.noDate')}</Text>
            <Countdown date={date} />
          </Row>
        </Stack>
        <Row>
          <StatTile inset label={t('events.hub.guests')} value={t.number(attending)} />
          <StatTile inset label={t('events.hub.tables')} value={t.number(doc.tables.length)} />
          <StatTile inset label={t('events.hub.seats')} value={t.number(seatCount(doc))} />
        </Row>
        {attending > 0 && (
          <Stack gap="sm">
            <ProgressBar label={progress} fraction={seated / attending} />
            <Text variant="meta" tone="quiet">
              {progress}
            </Text>
          </Stack>
        )}
        <Button
          variant="primary"
          icon={STEPS[step].icon}
          label={t(`events.hub.next.${step}`)}
          onPress={() => router.push(STEPS[step].route(id))}
        />
      </Card>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  rim: { padding: 1, borderRadius: radius.lg + 1 },
  card: { borderWidth: 0, gap: 14 },
  spread: { justifyContent: 'space-between' },
});
