import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { today } from '@/domain/event/calendar';

/** A timer set for midnight would be late after the device has slept or changed time zone. */
const CHECK_MS = 30_000;

function watchClock(check: () => void): () => void {
  const timer = setInterval(check, CHECK_MS);
  const foreground = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** The calendar day, which moves on at midnight. */
export const useToday = (): string => useSyncExternalStore(watchClock, today);
