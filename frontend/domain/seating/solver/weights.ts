import type { Level } from '../rules/rule';

/** How many of one figure the next graver one outweighs. All of them together still fit in a double. */
const BASE = 80;

const RANKED: readonly Level[] = [
  'care',
  'moves',
  'unmet',
  'harm',
  'unseated',
  'confirmedOut',
  'broken',
  'evicted',
];

/** The figures above comfort are searched as one number, the rank. This is each one's weight in it. */
export const RANK_WEIGHTS: Partial<Record<Level, number>> = Object.fromEntries(
  RANKED.map((level, place) => [level, BASE ** place]),
);

export const ONE_MOVE = BASE;
export const ONE_WISH = BASE * BASE;

/** What a point at each level below the rank weighs in one search. A level that is left out is not seen. */
export type Weights = Partial<Record<'comfort' | 'steering' | 'polish', number>>;

export const weightOf = (level: Level, weights: Weights): number => weights[level as keyof Weights] ?? 0;
