import { z } from 'zod';

import { LANGUAGES } from '@/constants/languages';

export const exportSettingsSchema = z.object({
  paper: z.enum(['A4', 'A3']),
  orientation: z.enum(['portrait', 'landscape']),
  language: z.enum(LANGUAGES),
  theme: z.int().min(1).max(4),
});

export type ExportSettings = z.output<typeof exportSettingsSchema>;
