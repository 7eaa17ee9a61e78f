import { useFrameCallback, useSharedValue } from 'react-native-reanimated';

import type { ScreenPoint } from '@/domain/floorPlan/camera';
import { edgeScrolled, isInScrollBand } from '@/domain/floorPlan/touch/edgeScroll';
import { apart, TAP_SLOP } from '@/domain/floorPlan/touch/fingers';

import type { PlanCamera } from '../canvas/useCamera';
import type { Carry } from './useCarry';

/** A late frame must not throw the plan. */
const LONGEST_STEP_MS = 50;

/** Scrolls the plan while guests are carried along its edges, but not while they are only lifted there. */
export function useEdgeScroll({ live, limits }: PlanCamera, finger: Carry['finger']): void {
  const liftedAt = useSharedValue<ScreenPoint | null>(null);
  const waited = useSharedValue(0);
  useFrameCallback(({ timeSincePreviousFrame }) => {
    const at = finger.get();
    const from = liftedAt.get();
    if (!from) liftedAt.set(at);
    if (!at || !from || apart(from, at) <= TAP_SLOP || !isInScrollBand(at, limits)) return waited.set(0);
    const elapsed = Math.min(LONGEST_STEP_MS, timeSincePreviousFrame ?? 0);
    waited.set(waited.get() + elapsed);
    live.set(edgeScrolled(live.get(), at, limits, waited.get(), elapsed));
  });
}
