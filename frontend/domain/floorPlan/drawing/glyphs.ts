/** Glyphs are path data on a square of this many units, in relative commands from its top left corner. */
export const GLYPH_UNITS = 24;

/** Figures as strokes. Hundreds of table numbers then make one path, where texts would be a native view each. */
export const FIGURES: Record<string, string> = {
  0: 'm7.5 7.5a4.5 4.5 0 0 1 9 0v9a4.5 4.5 0 0 1-9 0z',
  1: 'm8.5 6.5l4.5-3.5v18',
  2: 'm7.5 7.5a4.5 4.5 0 0 1 9 0c0 5-5.5 8-9 13.5h9',
  3: 'm7.5 5.5a4.5 4.3 0 1 1 4 6a5 4.8 0 1 1-4.3 6.7',
  4: 'm14.5 21v-18l-7.5 13h10',
  5: 'm16 3h-7.5l-.5 8.3a5.2 5.4 0 1 1-.5 7.7',
  6: 'm14 3q-6.5 5-6.5 13a4.5 5 0 0 0 9 0a4.5 5 0 0 0-9 0',
  7: 'm7.5 3h9l-6 18',
  8: 'm12 11.3a4 4.15 0 0 1 0-8.3a4 4.15 0 0 1 0 8.3a4.6 4.85 0 0 0 0 9.7a4.6 4.85 0 0 0 0-9.7',
  9: 'm10 21q6.5-5 6.5-13a4.5 5 0 0 0-9 0a4.5 5 0 0 0 9 0',
  '/': 'm14 3l-4 18',
};

/** In ems. */
export const figuresWidth = (text: string): number => text.length * 0.55 - (text.includes('/') ? 0.19 : 0);

/** An arc's third to fifth numbers are an angle and two flags. */
const isLength = (command: string, place: number): boolean => command !== 'a' || place < 2 || place > 4;

/** A glyph's path data at `size` points. It follows a move to its corner, so many can share a path. */
export const scaleGlyph = (glyph: string, size: number): string =>
  glyph.replace(/([a-y])([^a-z]+)/g, (_, command: string, numbers: string) => {
    const scaled = (numbers.match(/-?\d*\.?\d+/g) ?? []).map((number, place) =>
      isLength(command, place) ? Math.round((Number(number) * size * 100) / GLYPH_UNITS) / 100 : number,
    );
    return command + scaled.join(' ');
  });
