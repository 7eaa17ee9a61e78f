import { PAPER_PALETTES } from '@/theme/paper';

import { element, placed, stroke } from '../page/svg';
import { posed } from './posed';
import type { PaperTheme } from './theme';

const palette = PAPER_PALETTES.garden;
const [stem, sage] = palette.trim;

const leaf = (x: number, y: number, rotation: number, length: number): string =>
  posed('M0,0C2,-2.6 6.5,-2.5 10,0C6.5,2 2,2.4 0,0Z', { x, y, rotation }, length / 10);

/** An olive branch that grows rightwards from the origin, its leaves getting smaller towards the tip. */
function branch(length: number, leafLength: number, sway: number): string {
  const count = Math.round(length / (leafLength * 0.42));
  const points = Array.from({ length: count + 1 }, (_, index) => ({
    x: (length * index) / count,
    y: sway * Math.sin((index / count) * Math.PI * 1.6),
  }));
  const leaves = points.slice(1).map(({ x, y }, index) => {
    const spread = index === count - 1 ? 0 : (index % 2 === 0 ? -1 : 1) * (34 + ((index * 7) % 11));
    return leaf(x, y, spread, leafLength * (1 - (0.4 * index) / count));
  });
  const shades = palette.trim.map((fill, shade) =>
    element('path', { d: leaves.filter((_, index) => index % palette.trim.length === shade).join(''), fill }),
  );
  const path = points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
  return element('polyline', { points: path, ...stroke(stem, leafLength / 26) }) + shades.join('');
}

const sprig = branch(24, 9, 0.6);

/** Olive branches growing from two corners, and italic titles. */
export const garden: PaperTheme = {
  name: 'garden',
  palette,
  faces: { title: 'italic', body: 'serif', note: 'italic' },
  anchor: 'middle',
  border({ width, height }) {
    const berries = [
      [15, 15, 2.6],
      [22, 12.5, 1.8],
      [12.5, 22, 1.8],
    ].map(([cx, cy, r]) => element('circle', { cx, cy, r, fill: stem }));
    const corner =
      placed(branch(width * 0.4, 23, 2.5), 22, 19) +
      placed(branch(height * 0.32, 23, -2.5), 19, 22, 90) +
      berries.join('');
    return corner + placed(corner, width, height, 180);
  },
  flourish: placed(sprig, 4, 0) + placed(sprig, -4, 0, 180) + element('circle', { r: 1.5, fill: stem }),
  underline: (width) =>
    element('path', { d: leaf(width / 2 + 1, 0, -12, 11) + leaf(width / 2 - 1, 0, 192, 11), fill: sage }),
};
