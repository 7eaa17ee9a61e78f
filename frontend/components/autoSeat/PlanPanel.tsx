import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MiniPlan } from '@/components/roomPlan/MiniPlan';
import { Card, ChipGroup, Row, Text } from '@/components/ui';
import type { Review } from '@/domain/seating/preview/review';
import { useT } from '@/hooks/useT';
import { space } from '@/theme';

interface PlanPanelProps {
  review: Review;
  onPressTable: (tableId: string) => void;
}

export function PlanPanel({ review, onPressTable }: PlanPanelProps): ReactElement {
  const t = useT();
  const [side, setSide] = useState<'before' | 'after'>('after');
  const { changedTableIds } = review;
  const changed = t('autoSeat.plan.changed', { count: changedTableIds.size });
  return (
    <Card style={styles.card}>
      <Row wrap gap="none" style={styles.head}>
        <Text bold>{changed}</Text>
        <ChipGroup
          hideLabel
          label={t('autoSeat.plan.view')}
          options={[
            { value: 'before', label: t('autoSeat.plan.before') },
            { value: 'after', label: t('autoSeat.plan.after') },
          ]}
          value={side}
          onChange={setSide}
        />
      </Row>
      <MiniPlan
        doc={review[side]}
        height={260}
        label={`${t(`autoSeat.plan.${side}`)}, ${changed}`}
        markedTableIds={changedTableIds}
        onPressTable={onPressTable}
      />
      <Text variant="meta" tone="quiet">
        {t('autoSeat.plan.hint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingTop: space.sm },
  head: { justifyContent: 'space-between' },
});
