import { getLocales } from 'expo-localization';

import { type Language, LANGUAGES } from '@/constants/languages';

/** The first of the device's languages that the app speaks. */
export function deviceLanguage(): Language {
  for (const { languageCode } of getLocales()) {
    const match = LANGUAGES.find((language) => language.split('-')[0] === languageCode);
    if (match) return match;
  }
  return 'en';
}

export const deviceRegion = (): string | null => getLocales()[0].regionCode?.match(/^[A-Z]{2}$/)?.[0] ?? null;
