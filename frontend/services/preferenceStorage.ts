import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { LANGUAGES } from '@/constants/languages';

const KEY = 'preferences';

export const APPEARANCES = ['automatic', 'light', 'dark'] as const;

const preferencesSchema = z.object({
  language: z.enum(['device', ...LANGUAGES]).catch('device'),
  appearance: z.enum(APPEARANCES).catch('automatic'),
});

export type Preferences = z.output<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES = preferencesSchema.parse({});

export async function readPreferences(): Promise<Preferences> {
  return preferencesSchema.parse(JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}'));
}

export const writePreferences = (preferences: Preferences): Promise<void> =>
  AsyncStorage.setItem(KEY, JSON.stringify(preferences));
