import type { Box } from '../page/paper';
import { placed, textBlock } from '../page/svg';
import { anchorIn } from '../themes';
import { FLOURISH, type PaperTheme } from '../themes/theme';
import { fitText, heightOf } from '../type/lines';

/** One storey of a card, a tent or the chart's heading. */
interface Storey {
  height: number;
  draw: (x: number, top: number) => string;
}

export function words(
  theme: PaperTheme,
  role: 'title' | 'note',
  content: string,
  largest: number,
  room: { width: number; height: number },
): Storey {
  const face = theme.faces[role];
  // The sans runs larger than the serif at the same size.
  const block = fitText(content, face, face === 'sans' || face === 'bold' ? largest * 0.92 : largest, room);
  const color = role === 'title' ? theme.palette.ink : theme.palette.accent;
  return {
    height: content ? heightOf(block) : 0,
    draw: (x, top) => (content ? textBlock(block, x, top, { face, color, anchor: theme.anchor }) : ''),
  };
}

export const space = (height: number): Storey => ({ height, draw: () => '' });

export const flourish = (theme: PaperTheme, scale: number): Storey => ({
  height: FLOURISH * scale * 1.5,
  draw: (x, top) => placed(theme.flourish, x, top + FLOURISH * scale * 0.75, 0, scale),
});

export const stackHeight = (storeys: readonly Storey[]): number =>
  storeys.reduce((sum, { height }) => sum + height, 0);

/** Draws storeys one under the other, halfway down a box. */
export function drawStack(theme: PaperTheme, storeys: readonly Storey[], box: Box): string {
  let top = box.y + (box.height - stackHeight(storeys)) / 2;
  return storeys
    .map(({ height, draw }) => {
      top += height;
      return draw(anchorIn(theme, box), top - height);
    })
    .join('');
}
