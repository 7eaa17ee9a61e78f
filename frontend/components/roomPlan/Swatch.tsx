import type { ReactElement } from 'react';

import { drawBadgeSample, drawDotSample } from '@/domain/floorPlan/drawing/drawLegend';
import type { Badge } from '@/domain/floorPlan/drawing/drawMarks';
import type { Look } from '@/domain/floorPlan/drawing/looks';

import { Drawing } from './Drawing';
import { usePlanColours } from './usePlanColours';

interface SwatchProps {
  look: Look;
  size?: number;
  locked?: boolean;
}

/** A chair's dot as the plan draws it, to stand beside what it means. */
export function Swatch({ look, size = 20, locked }: SwatchProps): ReactElement {
  return (
    <Drawing width={size} height={size} primitives={drawDotSample(look, size, usePlanColours(), locked)} />
  );
}

export function BadgeSwatch({ badge, size }: { badge: Badge; size: number }): ReactElement {
  return <Drawing width={size} height={size} primitives={drawBadgeSample(badge, size, usePlanColours())} />;
}
