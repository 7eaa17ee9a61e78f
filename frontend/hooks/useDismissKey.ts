import { useEffect, useEffectEvent } from 'react';

import { onDismissKey } from '@/services/modalBehaviour';

import { useScreenFocus } from './useScreenFocus';

/** Calls `dismiss` on Android's or a browser's Back, or on Escape, for as long as the component is on screen. */
export function useDismissKey(dismiss: () => void): void {
  const isFocused = useScreenFocus();
  const onKey = useEffectEvent(dismiss);
  useEffect(() => (isFocused ? onDismissKey(() => onKey()) : undefined), [isFocused]);
}
