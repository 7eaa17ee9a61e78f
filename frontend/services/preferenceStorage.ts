import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { LANGUAGES } from '@/constants/languages';

const KEY = 'preferences';

export const APPEARANCES = ['automatic', 'light', 'dark'] as const;

const preferencesSchema = z.object({
  language: z.enum(['device', ...LANGUAGES]).catch('device'),
  appearance: z.enum(APPEARANCES).catch('automatic'),
  planMode: z.enum(['room', 'people']).catch('people'),
  colourBy: z.enum(['reply', 'circle', 'group', 'meal']).catch('reply'),
});

export type Preferences = z.output<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES = preferencesSchema.parse({});

export async function readPreferences(): Promise<Preferences> {
  return preferencesSchema.parse(JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}'));
}

let lastWrite: Promise<unknown> = Promise.resolve();

/** Changes only what it is given: another tab may have set the rest. */
export function writePreferences(change: Partial<Preferences>): Promise<void> {
  const written = lastWrite.then(async () => {
    const stored = await readPreferences().catch(() => DEFAULT_PREFERENCES);
    await AsyncStorage.setItem(KEY, JSON.stringify({ ...stored, ...change }));
  });
  lastWrite = written.catch(() => undefined);
  return written;
}
