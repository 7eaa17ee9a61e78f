import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useRef } from 'react';

import { holdPage } from '@/services/pageHold';
import { confirmDiscard } from '@/stores/dialog';

import { useGoBack } from './useGoBack';
import { useScreenFocus } from './useScreenFocus';

/** Asks before a screen with unsaved typing is left. Call the returned function once it is saved, before leaving. */
export function useLeaveGuard(hasUnsavedInput: boolean, message?: string): () => void {
  const navigation = useNavigation();
  const isReleased = useRef(false);
  const goBack = useGoBack();
  const isHeld = useScreenFocus() && hasUnsavedInput;
  useEffect(() => (isHeld ? holdPage(goBack) : undefined), [isHeld, goBack]);
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const mayLeave = isReleased.current || (await confirmDiscard(message));
    isReleased.current = false;
    if (mayLeave) navigation.dispatch(data.action);
  });
  return useCallback(() => {
    isReleased.current = true;
  }, []);
}
