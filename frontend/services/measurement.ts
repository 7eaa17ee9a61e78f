import { getLocales } from 'expo-localization';

import type { Units } from '@/domain/floorPlan/units';

/** Feet or metres, as the device is set. A browser does not say, so there its region decides. */
export function deviceUnits(): Units {
  const { measurementSystem, regionCode } = getLocales()[0];
  return (measurementSystem ?? regionCode?.toLowerCase()) === 'us' ? 'imperial' : 'metric';
}
