import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { Language } from '@/constants/languages';

export interface WindowLook {
  ground: string;
  mode: 'light' | 'dark';
  /** The mode is the system's, and not the planner's own choice. */
  followsSystem: boolean;
  language: Language;
}

/** Sets what the system draws around, behind and over the app, such as its date dialog. */
export function dressWindow({ ground, mode, followsSystem }: WindowLook): void {
  Appearance.setColorScheme(followsSystem ? 'unspecified' : mode);
  void setBackgroundColorAsync(ground);
}
