import { PAPER_PALETTES } from '@/theme/paper';

import { line, rect, stroke } from '../page/svg';
import type { PaperTheme } from './theme';

const palette = PAPER_PALETTES.modern;
const [vermilion] = palette.trim;

/** Bold type ranged left, heavy rules and one block of colour. */
export const modern: PaperTheme = {
  name: 'modern',
  palette,
  faces: { title: 'bold', body: 'sans', note: 'sans' },
  anchor: 'start',
  border: ({ height }) =>
    rect({ x: 4, y: 4, width: 14, height: height - 8 }, { fill: palette.ink }) +
    rect({ x: 4, y: 4, width: 14, height: height * 0.24 }, { fill: vermilion }),
  flourish: line(0, 0, 44, 0, stroke(vermilion, 3.5)),
  underline: (width) => line(0, 0, width, 0, stroke(palette.ink, 1.4)),
};
