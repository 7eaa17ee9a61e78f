import { type Box, inset } from '../page/paper';
import { element, placed } from '../page/svg';
import type { ExportSettings } from '../settings';
import { classic } from './classic';
import { confetti } from './confetti';
import { garden } from './garden';
import { modern } from './modern';
import type { PaperTheme } from './theme';

/** Settings number these from 1. */
export const PAPER_THEMES: readonly PaperTheme[] = [classic, garden, modern, confetti];

export const themeOf = ({ theme }: ExportSettings): PaperTheme => PAPER_THEMES[theme - 1];

export const borderAround = (theme: PaperTheme, { x, y, width, height }: Box, scale: number): string =>
  placed(theme.border({ width: width / scale, height: height / scale }), x, y, 0, scale);

/** Where the theme's text is anchored in a box. */
export const anchorIn = (theme: PaperTheme, { x, width }: Pick<Box, 'x' | 'width'>): number =>
  theme.anchor === 'middle' ? x + width / 2 : x;

export const SWATCH = { width: 160, height: 200 };

/** The theme's border and flourish as a small SVG, with space in the middle for a sample of its type. */
export function swatchDecoration(theme: PaperTheme): string {
  const flourish = placed(theme.flourish, anchorIn(theme, inset(SWATCH, 32)), SWATCH.height * 0.66, 0, 0.9);
  return element(
    'svg',
    { viewBox: `0 0 ${SWATCH.width} ${SWATCH.height}` },
    borderAround(theme, inset(SWATCH, 2), 0.8) + flourish,
  );
}
