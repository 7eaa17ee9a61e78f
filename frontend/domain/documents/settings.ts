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
export const PAPERS = ['A4', 'A3'] as const;
export const ORIENTATIONS = ['portrait', 'landscape'] as const;

export const exportSettingsSchema = z.object({
  paper: z.enum(PAPERS),
  orientation: z.enum(ORIENTATIONS),
  language: z.enum(LANGUAGES),
  theme: z.int().min(1).max(4),
  document: withDefault(z.enum(DOCUMENT_KINDS), 'floorPlan'),
  mealOnCards: flagField,
});

export type ExportSettings = z.output<typeof exportSettingsSchema>;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const defaultExportSettings = (language: Language): ExportSettings =>
  exportSettingsSchema.parse({ paper: 'A4', orientation: 'portrait', language, theme: 1 });
