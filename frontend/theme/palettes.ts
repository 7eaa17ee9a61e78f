import { BRAND } from './brand';

export type Mode = 'dark' | 'light';
export type Tone = keyof typeof BRAND.dark | 'quiet';

export interface Colors extends Record<Tone, string> {
  mode: Mode;
  ground: string;
  card: string;
  sheet: string;
  text: string;
  /** Text on a fill of `text` or of a tone. */
  inverse: string;
  border: string;
  subtle: string;
  backdrop: string;
  /** Each tone as a faint fill, behind text of that tone. */
  tint: Record<Tone, string>;
}

export function withOpacity(hex: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return hex + alpha.padStart(2, '0');
}

function tonesOf(mode: Mode, quiet: string, tintOpacity: number): Pick<Colors, 'mode' | 'tint' | Tone> {
  const tones = { ...BRAND[mode], quiet };
  const tints = Object.entries(tones).map(([tone, hex]) => [tone, withOpacity(hex, tintOpacity)]);
  return { mode, ...tones, tint: Object.fromEntries(tints) };
}

export const PALETTES: Record<Mode, Colors> = {
  dark: {
    ...tonesOf('dark', '#9BAAB0', 0.14),
    ground: '#0F1115',
    card: '#161B24',
    sheet: '#11151D',
    text: '#E6FCFF',
    inverse: '#0F1115',
    border: withOpacity('#FFFFFF', 0.1),
    subtle: withOpacity('#FFFFFF', 0.05),
    backdrop: withOpacity('#000000', 0.64),
  },
  light: {
    ...tonesOf('light', '#5A5E69', 0.09),
    ground: '#F5F3EE',
    card: '#FFFFFF',
    sheet: '#FFFFFF',
    text: '#151821',
    inverse: '#FFFFFF',
    border: withOpacity('#151821', 0.1),
    subtle: withOpacity('#151821', 0.03),
    backdrop: withOpacity('#151821', 0.44),
  },
};
