import type { ReactElement } from 'react';

import { drawDotSample } from '@/domain/floorPlan/drawing/drawLegend';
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
