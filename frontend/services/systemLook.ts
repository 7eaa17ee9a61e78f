import { setBackgroundColorAsync } from 'expo-system-ui';

import type { Language } from '@/constants/languages';

export interface WindowLook {
  ground: string;
  mode: 'light' | 'dark';
  language: Language;
}

/** Sets what the system draws around and behind the app. */
export function dressWindow({ ground }: WindowLook): void {
  void setBackgroundColorAsync(ground);
}
