import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';

import { confirmDiscard } from '@/stores/dialog';

/** Asks before a screen with unsaved typing is left. Call the returned function once it is saved, before leaving. */
export function useLeaveGuard(hasUnsavedInput: boolean, message?: string): () => void {
  const navigation = useNavigation();
  const isReleased = useRef(false);
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const mayLeave = isReleased.current || (await confirmDiscard(message));
    isReleased.current = false;
    if (mayLeave) navigation.dispatch(data.action);
  });
  return useCallback(() => {
    isReleased.current = true;
  }, []);
}
