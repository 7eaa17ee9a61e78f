/** The accent colours. Each passes 4.5:1 as text on its mode's ground and card, and on its own tint. */
export const BRAND = {
  dark: { action: '#20C7FF', accent: '#A284FF', success: '#10B981', warning: '#F59E0B', danger: '#F87171' },
  light: { action: '#076A8F', accent: '#5B3FD9', success: '#0A7350', warning: '#8A5608', danger: '#B93232' },
} as const;

/** Decoration only: a card's rim, a sheet's handle. */
export const RIBBON = ['#20C7FF', '#7B4DFF', '#E63DAD'] as const;
