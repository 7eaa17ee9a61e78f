import { PAPER } from '@/theme/paper';

import type { Size } from '../../floorPlan/geometry';
import { lines, placed, stroke } from '../page/svg';

/**
 * A face, drawn from its own top left corner, under the fold and again upside down over it.
 * Once the paper stands, both sides read upright. The flat piece's corner is at (x, y).
 */
export const bothSides = (face: string, { width, height }: Size, x: number, y: number): string =>
  placed(face, x, y + height) + placed(face, x + width, y + height, 180);

export const foldMarks = (segments: readonly number[][]): string =>
  lines(segments, { ...stroke(PAPER.quiet, 0.4), 'stroke-dasharray': '1.6 1.6' });
