import { PAPER_PALETTES } from '@/theme/paper';

import { inset } from '../page/paper';
import { element, placed, stroke } from '../page/svg';
import type { PaperTheme } from './theme';

const palette = PAPER_PALETTES.confetti;
const colour = (index: number): string => palette.trim[index % palette.trim.length];
const ribbon = (d: string, index: number): string =>
  element('path', { d, ...stroke(colour(index), 2), 'stroke-linecap': 'round' });
const dot = (cx: number, r: number, index: number): string =>
  element('circle', { cx, r, fill: colour(index) });

const PIECES = [
  (index: number) => dot(0, 3.6, index),
  (index: number) => ribbon('M-7 0q2.3 -4.5 4.7 0t4.7 0t4.7 0', index),
  (index: number) => dot(0, 1.9, index),
  (index: number) => element('path', { d: 'M0 -5L4.5 3L-4.5 3Z', fill: colour(index) }),
  (index: number) => ribbon('M-4 0h8', index),
];

/** Multiples of an irrational number scatter evenly, and the same way on every print. */
const scatter = (index: number, step: number): number => (index * step) % 1;

/** Confetti all round the edge, for birthdays. */
export const confetti: PaperTheme = {
  name: 'confetti',
  palette,
  faces: { title: 'bold', body: 'sans', note: 'sans' },
  anchor: 'middle',
  border(area) {
    const { x, y, width, height } = inset(area, 18);
    const edges = [
      { x, y, length: width },
      { x: x + width, y, length: height },
      { x: x + width, y: y + height, length: width },
      { x, y: y + height, length: height },
    ];
    let index = 0;
    return edges
      .map((edge, side) => {
        const count = Math.round(edge.length / 19);
        const pieces = Array.from({ length: count }, (_, step) => {
          const piece = PIECES[++index % PIECES.length](index);
          const off = (scatter(index, 0.618034) - 0.5) * 22;
          return placed(piece, ((step + 0.3) * edge.length) / count, off, scatter(index, Math.SQRT2) * 360);
        });
        return placed(pieces.join(''), edge.x, edge.y, side * 90);
      })
      .join('');
  },
  flourish: [-18, -6, 6, 18].map((x, index) => dot(x, 2.8, index)).join(''),
  underline: (width, index) => placed(ribbon('M-18 0q3 -3.5 6 0t6 0t6 0t6 0t6 0t6 0', index), width / 2, 0),
};
