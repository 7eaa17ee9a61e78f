import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const SHARE = { usual: 0.41, enlarged: 0.66 };
/** The header, and a strip of the plan that still shows what is being edited. */
const KEPT_CLEAR = 56 + 80;

/** The most that a docked sheet may take. At its usual height the plan keeps over half of the screen. */
export function useDockHeight(isEnlarged: boolean): number {
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const [keyboard, setKeyboard] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => setKeyboard(endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setKeyboard(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return Math.round(
    Math.min(height * (isEnlarged ? SHARE.enlarged : SHARE.usual), height - keyboard - top - KEPT_CLEAR),
  );
}
