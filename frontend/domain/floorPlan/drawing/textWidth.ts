/** Advance widths in ems, a little over those of the usual sans-serif faces so that a fit errs safe. */
const LETTER_WIDTHS: [letters: string, width: number][] = [
  [" .,:;'’|!·ijlI", 0.29],
  ['ftr-()/', 0.38],
  ['cksvxyzJ', 0.53],
  ['ABEFKLPSTVXYZ&', 0.67],
  ['CDGHNOQRU', 0.76],
  ['mwM%æœ', 0.88],
  ['WÆŒ@…', 1],
];
const WIDTHS = new Map(
  LETTER_WIDTHS.flatMap(([letters, width]) => [...letters].map((letter) => [letter, width])),
);
const BOLD_FACTOR = 1.08;
const NOT_ASCII = /[^ -~]/;

export const LINE_HEIGHT = 1.15;

function characterWidth(character: string): number {
  const code = character.codePointAt(0) ?? 0;
  if (code >= 0x300 && code <= 0x36f) return 0;
  if (code > 0xffff) return 1.3;
  // Chinese, Japanese and Korean characters are square.
  return WIDTHS.get(character) ?? (code >= 0x2600 ? 1 : code > 0x7f ? 0.7 : 0.59);
}

/** An estimate of a line's width, in the unit of `size`, where no font can be measured. */
export function textWidth(text: string, size: number, bold = false): number {
  let ems = 0;
  for (const character of NOT_ASCII.test(text) ? text.normalize('NFD') : text)
    ems += characterWidth(character);
  return ems * size * (bold ? BOLD_FACTOR : 1);
}

/** Breaks text into at most `count` lines of like width: at spaces and hyphens, or anywhere in Chinese. */
export function balanceLines(text: string, count: number): string[] {
  const pieces = text.match(/[\u2e80-\u9fff]|[^\s\u2e80-\u9fff-]+-*\s*|[\s-]+/g) ?? [];
  const share = textWidth(text, 1) / count;
  const lines = Array.from({ length: count }, () => '');
  let before = 0;
  for (const piece of pieces) {
    const width = textWidth(piece, 1);
    lines[Math.min(count - 1, Math.floor((before + width / 2) / share) || 0)] += piece;
    before += width;
  }
  return lines.map((line) => line.trim()).filter(Boolean);
}

export const widestLine = (lines: readonly string[], size: number, bold = false): number =>
  Math.max(0, ...lines.map((line) => textWidth(line, size, bold)));

/** A text cut ever shorter, down to `fewest` letters and an ellipsis. */
export function shortened(text: string, fewest: number): string[] {
  const letters = [...text];
  return [24, 16, 12, 9, 7, 5, 4, 3, 2]
    .filter((kept) => kept >= fewest && kept < letters.length - 1)
    .map((kept) => `${letters.slice(0, kept).join('').trim()}…`);
}
