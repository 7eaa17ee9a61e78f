import GLYPH_WIDTHS from './glyphWidths.json';

export const FACES = ['serif', 'italic', 'sans', 'bold'] as const;
export type Face = (typeof FACES)[number];

const NOT_ASCII = /[^ -~]/;
/** The letters and accents of the scripts that the bundled fonts set. */
const BUNDLED_SCRIPTS = /[\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}\u0300-\u036f]/gu;
const WIDE_SCRIPTS =
  /[\p{Script=Tamil}\p{Script=Malayalam}\p{Script=Myanmar}\p{Script=Sinhala}\p{Script=Ethiopic}\p{S}]/u;

const knownWidths: Partial<Record<Face, Map<string, number>>> = {};

function widthsOf(face: Face): Map<string, number> {
  return (knownWidths[face] ??= new Map(
    Object.entries(GLYPH_WIDTHS[face]).flatMap(([hundredths, characters]) =>
      [...characters].map((character) => [character, Number(hundredths) / 100] as const),
    ),
  ));
}

/** A character that the bundled fonts lack is drawn by the device's, so its width is a little over the usual. */
function systemWidth(character: string): number {
  if (/[\u2e80-\ud7af\uff00-\uffef\u{20000}-\u{3ffff}]/u.test(character)) return 1;
  if (/[\p{Mn}\p{Cf}]/u.test(character)) return 0;
  if (/\p{Extended_Pictographic}/u.test(character)) return 1.35;
  return WIDE_SCRIPTS.test(character) ? 1 : 0.64;
}

/**
 * The face that sets a line. One that lacks a letter gives way to one that has them all, so that no
 * word is in two fonts. Chinese has no italic, and slanted digits look stray beside it.
 */
export function faceFor(text: string, wanted: Face): Face {
  if (!NOT_ASCII.test(text)) return wanted;
  const face = wanted === 'italic' && /\p{Script=Han}/u.test(text) ? 'serif' : wanted;
  const letters = text.match(BUNDLED_SCRIPTS) ?? [];
  const hasAll = (each: Face): boolean => letters.every((letter) => widthsOf(each).has(letter));
  return ([face, 'serif', 'sans'] as const).find(hasAll) ?? face;
}

/** The width of one line, in the unit of `size`. */
export function textWidth(text: string, face: Face, size = 1): number {
  const widths = widthsOf(faceFor(text, face));
  let total = 0;
  for (const character of text) total += widths.get(character) ?? systemWidth(character);
  return total * size;
}
