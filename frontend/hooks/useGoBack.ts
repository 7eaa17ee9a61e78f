import { router } from 'expo-router';
import { useCallback } from 'react';

import { hubRoute } from '@/constants/routes';

import { useEventId } from './useEvent';

/** Leaves the screen. After a reload or a link there is nothing behind it, so it goes to the event's hub. */
export function useGoBack(): () => void {
  const eventId = useEventId();
  return useCallback(() => {
    if (router.canGoBack()) router.back();
    else router.replace(eventId ? hubRoute(eventId) : '/');
  }, [eventId]);
}
