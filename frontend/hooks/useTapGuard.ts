import { useMemo } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { isStrayPress, newTapTarget } from '@/services/taps';

/**
 * Returns the test that a control makes once at each press: true means that the press is the stray half of a
 * double tap, and must do nothing. A control whose label has changed counts as a new one.
 */
export function useTapGuard(label?: string): (event?: GestureResponderEvent) => boolean {
  return useMemo(() => {
    const target = newTapTarget();
    return (event) => isStrayPress(target, event);
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, [label]);
}
