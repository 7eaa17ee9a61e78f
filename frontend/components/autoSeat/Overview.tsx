import { memo, type ReactElement } from 'react';

import { Stack, Text } from '@/components/ui';
import type { Remedy } from '@/domain/seating/preview/remedies';
import type { Review } from '@/domain/seating/preview/review';
import { useT } from '@/hooks/useT';

import { FlawCards } from './FlawCards';
import { PlanPanel } from './PlanPanel';
import { SummaryPanel } from './SummaryPanel';

interface OverviewProps {
  review: Review;
  onRemedy: (remedy: Remedy) => void;
  onPressTable: (tableId: string) => void;
  onHeight: (height: number) => void;
}

/** Everything above the search field. */
export const Overview = memo(function Overview(props: OverviewProps): ReactElement {
  const { review, onRemedy, onPressTable, onHeight } = props;
  const t = useT();
  return (
    <Stack onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}>
      <SummaryPanel review={review} />
      <FlawCards review={review} onRemedy={onRemedy} />
      {review.changedTableIds.size > 0 && <PlanPanel review={review} onPressTable={onPressTable} />}
      <Stack gap="none">
        <Text role="heading" variant="heading">
          {t('autoSeat.list.title')}
        </Text>
        <Text variant="meta" tone="quiet">
          {t('autoSeat.list.hint')}
        </Text>
      </Stack>
    </Stack>
  );
});
