import type { ScreenPoint } from '../camera';

/** Glyphs are path data on a square of this many units. */
export const GLYPH_UNITS = 24;

/** Figures as strokes. Hundreds of table numbers then make one path, where texts would be a native view each. */
export const FIGURES: Record<string, string> = {
  0: 'M7.5 7.5a4.5 4.5 0 0 1 9 0v9a4.5 4.5 0 0 1-9 0z',
  1: 'M8.5 6.5L13 3v18',
  2: 'M7.5 7.5a4.5 4.5 0 0 1 9 0c0 5-5.5 8-9 13.5h9',
  3: 'M7.5 5.5a4.5 4.3 0 1 1 4 6a5 4.8 0 1 1-4.3 6.7',
  4: 'M14.5 21V3L7 16h10',
  5: 'M16 3H8.5L8 11.3a5.2 5.4 0 1 1-.5 7.7',
  6: 'M14 3Q7.5 8 7.5 16a4.5 5 0 0 0 9 0a4.5 5 0 0 0-9 0',
  7: 'M7.5 3h9l-6 18',
  8: 'M12 11.3a4 4.15 0 0 1 0-8.3a4 4.15 0 0 1 0 8.3a4.6 4.85 0 0 0 0 9.7a4.6 4.85 0 0 0 0-9.7',
  9: 'M10 21Q16.5 16 16.5 8a4.5 5 0 0 0-9 0a4.5 5 0 0 0 9 0',
  '/': 'M14 3l-4 18',
};

/** In ems. */
export const figuresWidth = (text: string): number => text.length * 0.55 - (text.includes('/') ? 0.19 : 0);

/** What each number of a command is: x, y, a radius or a flag. Other commands take x and y in turn. */
const ROLES: Partial<Record<string, string>> = { h: 'x', v: 'y', a: 'rrfffxy' };

type Command = [letter: string, numbers: { value: number; role: string }[]];

const parsed = new Map<string, Command[]>();

function commandsOf(glyph: string): Command[] {
  const commands =
    parsed.get(glyph) ??
    (glyph.match(/[a-z][^a-z]*/gi) ?? []).map((text): Command => {
      const roles = ROLES[text[0].toLowerCase()] ?? 'xy';
      const numbers = text.match(/-?\d*\.?\d+/g) ?? [];
      return [
        text[0],
        numbers.map((number, at) => ({ value: Number(number), role: roles[at % roles.length] })),
      ];
    });
  parsed.set(glyph, commands);
  return commands;
}

/** A glyph's path data, `size` points wide about a centre. It needs no transform, so many can share a path. */
export function placeGlyph(glyph: string, { left, top }: ScreenPoint, size: number): string {
  const scale = size / GLYPH_UNITS;
  let d = '';
  for (const [letter, numbers] of commandsOf(glyph)) {
    const isAbsolute = letter < 'a';
    d += letter;
    for (const { value, role } of numbers) {
      const origin = isAbsolute && role !== 'r' ? (role === 'x' ? left : top) - size / 2 : 0;
      d += `${role === 'f' ? value : Math.round((origin + value * scale) * 100) / 100} `;
    }
  }
  return d;
}
