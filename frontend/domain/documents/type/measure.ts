import GLYPH_WIDTHS from './glyphWidths.json';

export const FACES = ['serif', 'italic', 'sans', 'bold'] as const;
export type Face = (typeof FACES)[number];

const knownWidths: Partial<Record<Face, Map<string, number>>> = {};

function widthsOf(face: Face): Map<string, number> {
  return (knownWidths[face] ??= new Map(
    Object.entries(GLYPH_WIDTHS[face]).flatMap(([hundredths, characters]) =>
      [...characters].map((character) => [character, Number(hundredths) / 100] as const),
    ),
  ));
}

/** A character that the bundled fonts lack is drawn by a system font, so its width is guessed on the wide side. */
function systemWidth(character: string): number {
  if (/[\p{M}\p{Cf}]/u.test(character)) return 0;
  if (/[\u2e80-\ud7af\uff00-\uffef]/.test(character)) return 1;
  return /\p{Extended_Pictographic}/u.test(character) ? 1.35 : 1.05;
}

/** Chinese has no italic, and slanted digits look stray beside it. */
export const faceFor = (text: string, face: Face): Face =>
  face === 'italic' && /\p{Script=Han}/u.test(text) ? 'serif' : face;

/** The width of one line, in the unit of `size`. */
export function textWidth(text: string, face: Face, size = 1): number {
  const widths = widthsOf(faceFor(text, face));
  let total = 0;
  for (const character of text) {
    if (!widths.has(character)) widths.set(character, systemWidth(character));
    total += widths.get(character) as number;
  }
  return total * size;
}
