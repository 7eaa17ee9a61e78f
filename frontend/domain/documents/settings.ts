import { z } from 'zod';

import { type Language, LANGUAGES } from '@/constants/languages';

import { flagField, withDefault } from '../event/fields';

export const DOCUMENT_KINDS = [
  'floorPlan',
  'byTable',
  'alphabetical',
  'meals',
  'placeCards',
  'tents',
  'chart',
] as const;
export const PAPERS = ['A4', 'A3', 'Letter', 'Tabloid'] as const;
export const ORIENTATIONS = ['portrait', 'landscape'] as const;
export const PLAN_LAYOUTS = ['oneSheet', 'areas', 'setUp'] as const;

/** As stored. The paper and the language are null until the planner picks one. */
export const exportSettingsSchema = z.object({
  paper: withDefault(z.enum(PAPERS), null),
  orientation: withDefault(z.enum(ORIENTATIONS), 'portrait'),
  language: withDefault(z.enum(LANGUAGES), null),
  theme: withDefault(z.int().min(1).max(4), 1),
  document: withDefault(z.enum(DOCUMENT_KINDS), 'floorPlan'),
  mealOnCards: flagField,
  planLayout: withDefault(z.enum(PLAN_LAYOUTS), 'oneSheet'),
  mealsOnPlan: flagField,
  notesOnList: flagField,
});

export type StoredExportSettings = z.output<typeof exportSettingsSchema>;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];
export type Paper = (typeof PAPERS)[number];

export interface ExportSettings extends StoredExportSettings {
  paper: Paper;
  language: Language;
}

const UNTOUCHED = exportSettingsSchema.parse({});

/** The countries whose offices use Letter, from the Unicode CLDR. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export const usualPaper = (region: string | null): Paper =>
  LETTER_REGIONS.includes(region ?? '') ? 'Letter' : 'A4';

/** The planner's choices, with the app's language and the region's paper where she has made none. */
export function settingsInUse(
  stored: StoredExportSettings | null,
  language: Language,
  region: string | null = null,
): ExportSettings {
  return {
    ...(stored ?? UNTOUCHED),
    paper: stored?.paper ?? usualPaper(region),
    language: stored?.language ?? language,
  };
}

export const withChoice = (
  stored: StoredExportSettings | null,
  choice: Partial<StoredExportSettings>,
): StoredExportSettings => ({ ...(stored ?? UNTOUCHED), ...choice });
