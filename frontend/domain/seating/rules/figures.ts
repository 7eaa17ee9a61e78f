/** The figures of the score, the gravest first. docs/seating.md defines each. */
export const FIGURES = [
  'evicted',
  'broken',
  'confirmedOut',
  'unseated',
  'harm',
  'unmet',
  'moves',
  'care',
  'comfort',
] as const;

export type Figure = (typeof FIGURES)[number];

/** Lower is better, except for comfort. */
export type Score = Record<Figure, number>;

/** Negative when `a` is better in the figures that come before this one. */
export function compareAbove(figure: Figure, a: Score, b: Score): number {
  for (const earlier of FIGURES) {
    if (earlier === figure) break;
    if (a[earlier] !== b[earlier]) return a[earlier] - b[earlier];
  }
  return 0;
}

/** Negative when `a` is the better score. */
export const compareScores = (a: Score, b: Score): number =>
  compareAbove('comfort', a, b) || b.comfort - a.comfort;
