// Rewrites the glyph widths that the documents are laid out with. Run it after changing a print font:
// npx tsx frontend/scripts/measureFonts.ts
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { type Font, openSync } from 'fontkit';

import type { Face } from '../domain/documents/type/measure';

const FONT_FILES: Record<Face, string> = {
  serif: '@expo-google-fonts/crimson-pro/400Regular/CrimsonPro_400Regular.ttf',
  italic: '@expo-google-fonts/crimson-pro/400Regular_Italic/CrimsonPro_400Regular_Italic.ttf',
  sans: '@expo-google-fonts/jost/400Regular/Jost_400Regular.ttf',
  bold: '@expo-google-fonts/jost/600SemiBold/Jost_600SemiBold.ttf',
};

export const fontPath = (face: Face): string => require.resolve(FONT_FILES[face]);

/** For each width, in hundredths of the font size and rounded up, the characters that have it. */
export function glyphWidths(face: Face): Record<number, string> {
  const font = openSync(fontPath(face)) as Font;
  const widths: Record<number, string> = {};
  for (const code of font.characterSet) {
    const character = String.fromCodePoint(code);
    if (/[\p{C}\p{M}]/u.test(character)) continue;
    const width = Math.ceil((font.glyphForCodePoint(code).advanceWidth / font.unitsPerEm) * 100);
    widths[width] = (widths[width] ?? '') + character;
  }
  return widths;
}

if (require.main === module) {
  const faces = (Object.keys(FONT_FILES) as Face[]).map((face) => [face, glyphWidths(face)]);
  const target = join(__dirname, '../domain/documents/type/glyphWidths.json');
  writeFileSync(target, `${JSON.stringify(Object.fromEntries(faces), null, 2)}\n`);
}
