// Rewrites the glyph widths that the documents are laid out with. Run it after changing a print font:
// npx tsx frontend/scripts/measureFonts.ts
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { type Font, openSync } from 'fontkit';

import type { PaperFonts } from '../domain/documents/page/html';
import { type Face, FACES } from '../domain/documents/type/measure';

const FONT_FILES: Record<Face, string> = {
  serif: '@expo-google-fonts/eb-garamond/400Regular/EBGaramond_400Regular.ttf',
  italic: '@expo-google-fonts/eb-garamond/400Regular_Italic/EBGaramond_400Regular_Italic.ttf',
  sans: '@expo-google-fonts/source-sans-3/400Regular/SourceSans3_400Regular.ttf',
  bold: '@expo-google-fonts/source-sans-3/600SemiBold/SourceSans3_600SemiBold.ttf',
};

const fontPath = (face: Face): string => require.resolve(FONT_FILES[face]);

/** The fonts as the app inlines them in a document. */
export const readPaperFonts = (): PaperFonts =>
  Object.fromEntries(
    FACES.map((face) => [face, `data:font/ttf;base64,${readFileSync(fontPath(face), 'base64')}`]),
  ) as PaperFonts;

/** For each width, in hundredths of the font size and rounded up, the characters that have it. */
export function glyphWidths(face: Face): Record<number, string> {
  const font = openSync(fontPath(face)) as Font;
  const widths: Record<number, string> = {};
  for (const code of font.characterSet) {
    const character = String.fromCodePoint(code);
    if (/\p{C}/u.test(character)) continue;
    const width = Math.ceil((font.glyphForCodePoint(code).advanceWidth / font.unitsPerEm) * 100);
    widths[width] = (widths[width] ?? '') + character;
  }
  return widths;
}

if (require.main === module) {
  const faces = FACES.map((face) => [face, glyphWidths(face)]);
  const target = join(__dirname, '../domain/documents/type/glyphWidths.json');
  writeFileSync(target, `${JSON.stringify(Object.fromEntries(faces), null, 2)}\n`);
}
