import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Countdown } from '@/components/events/Countdown';
import { Button, Card, ProgressBar, Row, Stack, Text } from '@/components/ui';
import { nextStep } from '@/domain/event/nextStep';
import { countGuests } from '@/domain/guests/counts';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';
import { radius, RIBBON, withOpacity } from '@/theme';

import { ShortPath } from './ShortPath';
import { STEP_ICONS, takeStep } from './steps';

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
        <ShortPath step={step} />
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
          icon={STEP_ICONS[step]}
          label={t(`events.hub.next.${step}`)}
          onPress={() => takeStep(id, step)}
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
