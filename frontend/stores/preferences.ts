import { create } from 'zustand';

import type { Language } from '@/constants/languages';
import { setRegion, type Translate, translator } from '@/locales';
import { deviceLanguage, deviceRegion } from '@/services/deviceLanguage';
import {
  DEFAULT_PREFERENCES,
  type Preferences,
  readPreferences,
  writePreferences,
} from '@/services/preferenceStorage';

import { showToast } from './toast';

interface PreferencesState {
  chosen: Preferences;
  /** The language in use: the chosen one, or the device's. */
  language: Language;
}

const resolve = (chosen: Preferences): PreferencesState => ({
  chosen,
  language: chosen.language === 'device' ? deviceLanguage() : chosen.language,
});

export const usePreferences = create<PreferencesState>(() => resolve(DEFAULT_PREFERENCES));

/** The app's translator, for code outside React. */
export const currentT = (): Translate => translator(usePreferences.getState().language);

export async function loadPreferences(): Promise<void> {
  setRegion(deviceRegion());
  // A few settings are no reason to keep the planner from her events.
  usePreferences.setState(resolve(await readPreferences().catch(() => DEFAULT_PREFERENCES)));
}

export function setPreferences(change: Partial<Preferences>): void {
  const chosen = { ...usePreferences.getState().chosen, ...change };
  usePreferences.setState(resolve(chosen));
  writePreferences(change).catch(() => {
    const t = currentT();
    const action = { label: t('common.retry'), onPress: () => setPreferences(change) };
    showToast(t('events.settings.saveFailed'), { tone: 'danger', action });
  });
}
