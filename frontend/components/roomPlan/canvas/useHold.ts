import { useEffect, useRef } from 'react';

import type { ScreenPoint } from '@/domain/floorPlan/camera';

import { useLatest } from './useLatest';

/** A finger that rests this long on a guest lifts them. */
export const LIFT_MS = 280;
/** Furniture takes longer to answer, so that a slow tap is still a tap. */
const LONG_HOLD_MS = 600;

/**
 * Returns what to call when a finger comes down. Each handler is then called with that point, if `isResting`
 * still says so at its time.
 */
export function useHold(
  isResting: () => boolean,
  onShortHold: (at: ScreenPoint) => void,
  onLongHold: (at: ScreenPoint) => void,
): (at: ScreenPoint) => void {
  const timers = useRef<ReturnType<typeof setTimeout>[]>([]);
  useEffect(() => () => timers.current.forEach(clearTimeout), []);
  const short = useLatest((at: ScreenPoint) => isResting() && onShortHold(at));
  const long = useLatest((at: ScreenPoint) => isResting() && onLongHold(at));
  return useLatest((at: ScreenPoint) => {
    timers.current.forEach(clearTimeout);
    timers.current = [setTimeout(short, LIFT_MS, at), setTimeout(long, LONG_HOLD_MS, at)];
  });
}
