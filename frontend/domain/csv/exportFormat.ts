// What writing a guest list and reading it back agree on.
import { LANGUAGES } from '@/constants/languages';
import { type Translate, translator } from '@/locales';

import { headerOf, type Sheet } from './sheet';

export const EXPORTED = [
  'firstName',
  'lastName',
  'group',
  'circles',
  'status',
  'meal',
  'dish',
  'allergies',
  'notes',
  'table',
  'chair',
] as const;

/** The language of a file that has all the headings of an export, whose cells are then taken as they stand. */
export function exportLanguageOf(sheet: Sheet): Translate | undefined {
  const titles = headerOf(sheet)?.cells ?? [];
  return LANGUAGES.map(translator).find((t) =>
    EXPORTED.every((field) => titles.includes(t(`csvImport.target.${field}`))),
  );
}

/** A spreadsheet would run such a cell as a formula. An apostrophe before it keeps it text. */
export const guardFormula = (text: string): string => text.replace(/^\s*('*[=+\-@])/, "'$1");
export const unguardFormula = (text: string): string =>
  text[0] === "'" ? text.replace(/^'('*[=+\-@])/, '$1') : text;
