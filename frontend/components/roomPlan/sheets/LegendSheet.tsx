import type { ReactElement } from 'react';

import { Divider, Row, Sheet, Text } from '@/components/ui';
import { drawBadgeSample, drawDotSample } from '@/domain/floorPlan/drawing/drawLegend';
import { EMPTY_LOOK, PLAIN_LOOK, replyLook } from '@/domain/floorPlan/drawing/looks';
import type { Primitive } from '@/domain/floorPlan/drawing/primitives';
import { useT } from '@/hooks/useT';

import { Drawing } from '../Drawing';
import { usePlanColours } from '../usePlanColours';

const SAMPLE = 22;
const CHAIRS = [
  { look: EMPTY_LOOK, label: 'roomPlan.emptyChair' },
  { look: replyLook('confirmed'), label: 'common.status.confirmed' },
  { look: replyLook('pending'), label: 'common.status.pending' },
  { look: PLAIN_LOOK, label: 'common.locked' },
] as const;
const BADGES = ['issue', 'misplaced', 'lock', 'pin'] as const;

function Entry({ sample, label }: { sample: Primitive[]; label: string }): ReactElement {
  return (
    <Row gap="md">
      <Drawing width={SAMPLE} height={SAMPLE} primitives={sample} />
      <Text>{label}</Text>
    </Row>
  );
}

export function LegendSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useT();
  const colours = usePlanColours();
  return (
    <Sheet title={t('roomPlan.legend.title')} subtitle={t('roomPlan.legend.hint')} onClose={onClose}>
      {CHAIRS.map(({ look, label }) => (
        <Entry
          key={label}
          sample={drawDotSample(look, SAMPLE, colours, look === PLAIN_LOOK)}
          label={t(label)}
        />
      ))}
      <Divider />
      {BADGES.map((badge) => (
        <Entry
          key={badge}
          sample={drawBadgeSample(badge, SAMPLE, colours)}
          label={t(`roomPlan.mark.${badge}`)}
        />
      ))}
    </Sheet>
  );
}
