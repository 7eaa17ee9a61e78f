import { KeyboardEvents } from 'react-native-keyboard-controller';
import { create } from 'zustand';

interface KeyboardState {
  /** How much of the window's foot the keyboard covers, or is about to. */
  height: number;
  hasSettled: boolean;
}

const HIDDEN: KeyboardState = { height: 0, hasSettled: false };

/**
 * Layouts make room by this plain number. The library's own avoiding view keeps its padding in an animated
 * style, which Expo Go's Reanimated can forget, and would have the plan redrawn at every frame of the slide.
 */
export const useKeyboard = create<KeyboardState>(() => HIDDEN);

export function followKeyboard(): () => void {
  const set = useKeyboard.setState;
  const subscriptions = [
    KeyboardEvents.addListener('keyboardWillShow', ({ height }) => set({ height, hasSettled: false })),
    KeyboardEvents.addListener('keyboardDidShow', ({ height }) => set({ height, hasSettled: true })),
    KeyboardEvents.addListener('keyboardWillHide', () => set(HIDDEN)),
    KeyboardEvents.addListener('keyboardDidHide', () => set(HIDDEN)),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
