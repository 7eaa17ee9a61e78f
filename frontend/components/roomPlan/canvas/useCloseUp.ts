import { useMemo } from 'react';

import type { EventDocument } from '@/domain/event/schema';
import type { Camera, ScreenPoint } from '@/domain/floorPlan/camera';
import { type CloseUp, closeUpOf } from '@/domain/floorPlan/drawing/closeUp';
import type { Size } from '@/domain/floorPlan/geometry';
import { isTable } from '@/domain/floorPlan/items';
import { space } from '@/theme';

import type { PlanState } from '../usePlanState';
import { CONTROLS_HEIGHT } from './useCamera';

/** A planner who has zoomed out from a close-up is looking at the room again. */
export const isStillClose = (closeUp: CloseUp | null, { scale }: Camera): boolean =>
  closeUp !== null && scale >= 0.8 * closeUp.scale;

/** The canvas, but for its buttons and a hair round its edges. */
export function closeUpPart({ width, height }: Size): ScreenPoint & Size {
  const top = CONTROLS_HEIGHT + space.sm;
  return { left: space.xs, top, width: width - 2 * space.xs, height: Math.max(1, height - top - space.xs) };
}

/** In People, the table in focus, or that of the chair in focus, is shown close up. */
export function useCloseUp(
  { guests }: EventDocument,
  { mode, subject }: PlanState,
  frame: Size,
): CloseUp | null {
  const table =
    mode === 'people' && subject?.box && subject.item && isTable(subject.item) ? subject.item : null;
  return useMemo(
    () => (table && frame.width > 0 ? closeUpOf(table, guests, closeUpPart(frame)) : null),
    [table, guests, frame],
  );
}
