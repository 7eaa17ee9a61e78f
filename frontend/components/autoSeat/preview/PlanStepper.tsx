import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { IconButton, Row, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useT } from '@/hooks/useT';
import type { AutoSeatRun } from '@/stores/autoSeatRun';

/** Steps through the plans that Try another has given. */
export function PlanStepper({ run }: { run: AutoSeatRun }): ReactElement | null {
  const t = useT();
  const seen = useStore(run, (state) => state.seen);
  const index = useStore(run, (state) => state.seen.findIndex((preview) => preview === state.shown));
  const position = seen.length > 1 && t('autoSeat.plans.position', { number: index + 1, total: seen.length });
  useAnnouncement(position || null);
  if (!position) return null;
  const { show } = run.getState();
  return (
    <Row style={styles.bar}>
      <IconButton
        icon="arrow-back"
        tone="action"
        label={t('autoSeat.plans.previous')}
        disabled={index === 0}
        onPress={() => show(seen[index - 1])}
      />
      <Text variant="small" bold role="alert">
        {position}
      </Text>
      <IconButton
        icon="arrow-forward"
        tone="action"
        label={t('autoSeat.plans.next')}
        disabled={index === seen.length - 1}
        onPress={() => show(seen[index + 1])}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { justifyContent: 'center' } });
