import { useEffect } from 'react';

import { announce } from '@/services/screenReader';

import { useScreenFocus } from './useScreenFocus';

/** Has a phone's screen reader say `message` when it appears or changes. Show it with the role `alert` too. */
export function useAnnouncement(message: string | null | undefined): void {
  const isFocused = useScreenFocus();
  useEffect(() => {
    if (message && isFocused) announce(message);
  }, [message, isFocused]);
}
