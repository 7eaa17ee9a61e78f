import type { ReactElement } from 'react';

import { Divider, Row, Sheet, Text } from '@/components/ui';
import { EMPTY_LOOK, PLAIN_LOOK, replyLook } from '@/domain/floorPlan/drawing/looks';
import { useT } from '@/hooks/useT';

import { BadgeSwatch, Swatch } from '../Swatch';

const SAMPLE = 24;
const CHAIRS = [
  { look: EMPTY_LOOK, label: 'roomPlan.emptyChair' },
  { look: replyLook('confirmed'), label: 'common.status.confirmed' },
  { look: replyLook('pending'), label: 'common.status.pending' },
  { look: PLAIN_LOOK, label: 'common.locked' },
] as const;
const BADGES = ['issue', 'misplaced', 'lock', 'pin', 'party', 'together', 'apart', 'suits', 'clash'] as const;

export function LegendSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useT();
  return (
    <Sheet title={t('roomPlan.legend.title')} subtitle={t('roomPlan.legend.hint')} onClose={onClose}>
      {CHAIRS.map(({ look, label }) => (
        <Row key={label} gap="md">
          <Swatch look={look} size={SAMPLE} locked={label === 'common.locked'} />
          <Text>{t(label)}</Text>
        </Row>
      ))}
      <Divider />
      {BADGES.map((badge) => (
        <Row key={badge} gap="md">
          <BadgeSwatch badge={badge} size={SAMPLE} />
          <Text>{t(`roomPlan.mark.${badge}`)}</Text>
        </Row>
      ))}
    </Sheet>
  );
}
