import { create } from 'zustand';

import { type KeyboardState, watchKeyboard } from '@/services/keyboard';

/**
 * Layouts make room by this plain number. The library's own avoiding view keeps its padding in an animated
 * style, which Expo Go's Reanimated can forget, and would have the plan redrawn at every frame of the slide.
 */
export const useKeyboard = create<KeyboardState>(() => ({ isOpen: false, height: 0, hasSettled: false }));

export const followKeyboard = (): (() => void) => watchKeyboard((state) => useKeyboard.setState(state));
