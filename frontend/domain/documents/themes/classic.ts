import { PAPER_PALETTES } from '@/theme/paper';

import { inset } from '../page/paper';
import { element, line, placed, rect, stroke } from '../page/svg';
import type { PaperTheme } from './theme';

const palette = PAPER_PALETTES.classic;
const [gold] = palette.trim;
const diamond = element('path', { d: 'M0 -3.5L3.5 0L0 3.5L-3.5 0Z', fill: gold });
const NOTCH = 14;

/** A double gilt rule with scalloped corners, like an engraved invitation. */
export const classic: PaperTheme = {
  name: 'classic',
  palette,
  faces: { title: 'serif', body: 'serif', note: 'italic' },
  anchor: 'middle',
  border(area) {
    const { x, y, width, height } = inset(area, 15);
    const [across, down] = [width - 2 * NOTCH, height - 2 * NOTCH].map((side) => side.toFixed(2));
    const corner = (dx: number, dy: number): string => `a${NOTCH} ${NOTCH} 0 0 0 ${dx * NOTCH} ${dy * NOTCH}`;
    const d = `M${x + NOTCH} ${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h-${across}${corner(-1, -1)}v-${down}${corner(1, -1)}`;
    const corners = [x + 3, x + width - 3].flatMap((left) =>
      [y + 3, y + height - 3].map((top) => placed(diamond, left, top)),
    );
    return (
      rect(inset(area, 10), stroke(gold, 1.5)) +
      element('path', { d, ...stroke(gold, 0.6) }) +
      corners.join('')
    );
  },
  flourish:
    line(-52, 0, -16, 0, stroke(gold, 0.7)) +
    line(16, 0, 52, 0, stroke(gold, 0.7)) +
    diamond +
    placed(diamond, -9.5, 0, 0, 0.5) +
    placed(diamond, 9.5, 0, 0, 0.5),
  underline: (width) => line(width / 2 - 16, 0, width / 2 + 16, 0, stroke(gold, 0.8)),
};
