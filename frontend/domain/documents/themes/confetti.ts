import { PAPER_PALETTES } from '@/theme/paper';

import { groupBy } from '../../event/lookup';
import { fromFrame } from '../../floorPlan/geometry';
import { inset } from '../page/paper';
import { element, placed, stroke } from '../page/svg';
import { posed } from './posed';
import type { PaperTheme } from './theme';

const palette = PAPER_PALETTES.confetti;
const colour = (index: number): string => palette.trim[index % palette.trim.length];
const ribbon = (d: string, width: number, index: number): string =>
  element('path', {
    d,
    ...stroke(colour(index), width),
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  });

/** A dot is a very short ribbon. */
const DOT = 'M0,0L0.3,0';
const SCRAPS = [
  { d: DOT, width: 7 },
  { d: 'M-7,0Q-4.7,-4.5 -2.3,0Q0,4.5 2.3,0Q4.7,-4.5 7,0', width: 2 },
  { d: DOT, width: 3.8 },
  { d: 'M0,-4.5L4,2.5L-4,2.5Z', width: 1.7 },
  { d: 'M-4,0L4,0', width: 2.2 },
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
      { x, y, rotation: 0, length: width },
      { x: x + width, y, rotation: 90, length: height },
      { x: x + width, y: y + height, rotation: 180, length: width },
      { x, y: y + height, rotation: 270, length: height },
    ];
    const scraps = edges
      .flatMap((edge) => {
        const count = Math.round(edge.length / 19);
        return Array.from({ length: count }, (_, step) => ({
          edge,
          along: ((step + 0.3) * edge.length) / count,
        }));
      })
      .map(({ edge, along }, index) => {
        const spot = fromFrame(edge, { x: along, y: (scatter(index, 0.618034) - 0.5) * 22 });
        const d = posed(SCRAPS[index % SCRAPS.length].d, {
          ...spot,
          rotation: scatter(index, Math.SQRT2) * 360,
        });
        return { d, look: index % (SCRAPS.length * palette.trim.length) };
      });
    return [...groupBy(scraps, ({ look }) => look)]
      .map(([look, alike]) =>
        ribbon(alike.map(({ d }) => d).join(''), SCRAPS[look % SCRAPS.length].width, look),
      )
      .join('');
  },
  flourish: [-18, -6, 6, 18]
    .map((cx, index) => element('circle', { cx, r: 2.8, fill: colour(index) }))
    .join(''),
  underline: (width, index) =>
    placed(ribbon('M-18 0q3 -3.5 6 0t6 0t6 0t6 0t6 0t6 0', 2, index), width / 2, 0),
};
