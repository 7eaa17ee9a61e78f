import type { Random } from './random';

/** Samples of the exponential distribution, rounded so that every engine has the same ones. */
const DRAWS = Array.from({ length: 256 }, (_, index) => Math.round(-256 * Math.log((index + 0.5) / 256)));

/** By how much a move may make the plan worse at this temperature: the Metropolis rule, drawn beforehand. */
export const drawAllowance = (temperature: number, random: Random): number =>
  Math.floor((temperature * DRAWS[random.below(256)]) / 256);

/** Falls from `from` to `to` as `done` goes from 0 to 1, at first quickly. It needs no power function. */
export const cool = (from: number, to: number, done: number): number => from / (1 + done * (from / to - 1));
