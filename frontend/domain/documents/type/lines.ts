import { type Face, textWidth } from './measure';

/** A line may end after a space, or after a Chinese character with its closing punctuation. */
const WORDS = /\p{Script=Han}[，、。）”·]* *|[^ \p{Script=Han}]+ */gu;
const HYPHENATED_PARTS = /[^-]*-+ *|[^-]+/g;
/** A letter with its accents, or an emoji with its parts. */
const LETTERS = /\p{Regional_Indicator}{2}|[^](?:[\p{M}\p{Emoji_Modifier}]|\u200d[^])*/gu;

export const LEADING = 1.14;
/** No name is printed under 7 pt, even where an engine rounds the page down. */
export const SMALLEST_NAME = 7.05;
const HANGING_EMS = 0.9;

export interface FittedText {
  lines: string[];
  size: number;
  /** Of every line but the first. */
  indent?: number;
}

/** Line breaks and control characters, which an imported name can hold, become single spaces. */
export const oneLine = (text: string): string => text.replace(/[ \p{Cc}]+/gu, ' ').trim();

export const wordsOf = (text: string): string[] => text.match(WORDS) ?? [];

/** Breaks text into lines no wider than `width`. Only a word too long for a line is split, at a hyphen if it can be. */
export function wrap(text: string, face: Face, size: number, width: number, indent = 0): string[] {
  const whole = oneLine(text);
  const fits = (line: string, inset: number): boolean =>
    textWidth(line.trimEnd(), face, size) <= width - inset + 1e-6;
  if (fits(whole, 0)) return [whole];
  const splitInto = (parts: RegExp) => (piece: string, index: number) =>
    fits(piece, index > 0 ? indent : 0) ? piece : (piece.match(parts) ?? []);
  const lines = [''];
  for (const piece of wordsOf(whole).flatMap(splitInto(HYPHENATED_PARTS)).flatMap(splitInto(LETTERS))) {
    const last = lines[lines.length - 1];
    if (last === '' || fits(last + piece, lines.length > 1 ? indent : 0)) lines[lines.length - 1] += piece;
    else lines.push(piece);
  }
  return lines.map((line) => line.trimEnd());
}

export const widest = (lines: readonly string[], face: Face, size = 1): number =>
  Math.max(0, ...lines.map((line) => textWidth(line.trimEnd(), face, size)));

/** As few lines as `wrap` gives, but of even length, as centred text needs. */
export function wrapEvenly(text: string, face: Face, size: number, width: number): string[] {
  let lines = wrap(text, face, size, width);
  if (lines.length === 1) return lines;
  const longestWord = widest(wordsOf(text), face, size);
  for (let narrower = width * 0.95; narrower >= longestWord; narrower *= 0.95) {
    const tighter = wrap(text, face, size, narrower);
    if (tighter.length > lines.length) break;
    lines = tighter;
  }
  return lines;
}

/** The pieces that stay whole for as long as they can. */
const partsOf = (text: string): string[] =>
  wordsOf(text).flatMap((word) => word.match(HYPHENATED_PARTS) ?? []);

/**
 * A name in a column. It shrinks as far as `least` to stay on one line. Failing that it breaks at spaces
 * and hyphens, indented or centred so as not to read as two guests, and shrinks before a word is broken.
 */
export function setName(
  name: string,
  face: Face,
  { usual, least, width, centred }: { usual: number; least: number; width: number; centred?: boolean },
): FittedText {
  const whole = oneLine(name);
  const single = width / textWidth(whole, face);
  if (single >= least) return { lines: [whole], size: Math.min(usual, single) };
  const parts = partsOf(whole);
  // The indent gives way before a word does.
  const spare = width / SMALLEST_NAME - widest(parts.slice(1), face);
  const hang = centred ? 0 : spare >= 0 ? Math.min(HANGING_EMS, spare) : HANGING_EMS;
  const ems = parts.map((part, index) => widest([part], face) + (index > 0 ? hang : 0));
  const size = Math.max(SMALLEST_NAME, Math.min(centred ? least : usual, width / Math.max(...ems)));
  const indent = hang * size;
  const lines = centred ? wrapEvenly(whole, face, size, width) : wrap(whole, face, size, width, indent);
  return { lines, size, indent };
}

/** The largest setting of text in a box: it shrinks a little, then wraps, then shrinks further. */
export function fitText(
  text: string,
  face: Face,
  largest: number,
  box: { width: number; height: number },
): FittedText {
  const whole = oneLine(text);
  const ceiling = Math.min(largest, box.height / LEADING);
  const single = Math.min(ceiling, box.width / textWidth(whole, face));
  if (single >= ceiling * 0.75) return { lines: [whole], size: single };

  const keepingWords = box.width / widest(wordsOf(whole), face);
  let size = Math.min(ceiling * 0.85, Math.max(keepingWords, SMALLEST_NAME));
  while (wrap(whole, face, size, box.width).length * size * LEADING > box.height) size *= 0.95;
  return size > single
    ? { lines: wrapEvenly(whole, face, size, box.width), size }
    : { lines: [whole], size: single };
}

export const heightOf = ({ lines, size }: FittedText): number => lines.length * size * LEADING;
