import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboard } from '@/stores/keyboard';

import { useScreenFocus } from './useScreenFocus';

/** Two headers, a field with its label, and a button. */
const ENOUGH_ROOM = 280;

interface KeyboardRoom {
  /** What content must leave free at the window's foot, for the keyboard or else the home bar. */
  foot: number;
  /** The height between that and the status bar. */
  room: number;
  /** The keyboard leaves so little, as on a phone on its side, that headers give way to the field. */
  isCramped: boolean;
}

export function useKeyboardRoom(): KeyboardRoom {
  const isFocused = useScreenFocus();
  const keyboard = useKeyboard((state) => (isFocused ? state.height : 0));
  const isOpen = useKeyboard((state) => isFocused && state.isOpen);
  const { top, bottom } = useSafeAreaInsets();
  const foot = Math.max(keyboard, bottom);
  const room = useWindowDimensions().height - top - foot;
  return { foot, room, isCramped: isOpen && room < ENOUGH_ROOM };
}
