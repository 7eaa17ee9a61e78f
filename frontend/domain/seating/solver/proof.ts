import { type Figure, FIGURES, type Score } from '../rules';
import type { Situation } from './situation';
import type { Proposal } from './types';

/** The last figure up to which a score is at its bound. A figure with no bound of its own has that of 0. */
export function lastProven(score: Score, bound: Partial<Score>, situation: Situation): Proposal['proven'] {
  const { terms, heldAt, isBolted, facts } = situation;
  if (heldAt.every((table, guest) => isBolted[guest] || table === facts.nowhere)) return 'all';
  let proven: Proposal['proven'] = null;
  for (const figure of FIGURES) {
    if (figure === 'comfort') break;
    if (score[figure] > (bound[figure] ?? 0)) return proven;
    proven = figure;
  }
  // With no company to be had, comfort is at its best when nothing is taken from it.
  const hasCompany = terms.some((term) => term.shape === 'pairs' && term.weight < 0);
  return !hasCompany && score.comfort === 0 ? 'all' : proven;
}

/** Whether no plan for the same request is better in this figure, or in any graver one. */
export const isProven = ({ proven }: Pick<Proposal, 'proven'>, figure: Figure): boolean =>
  proven === 'all' || (proven !== null && FIGURES.indexOf(proven) >= FIGURES.indexOf(figure));
