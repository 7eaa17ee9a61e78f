import type { Translate } from '@/locales';

import type { Shape } from './geometry';

export type Units = 'metric' | 'imperial';

/** Centimetres in the unit for rooms (metre, foot) and in the unit for furniture (centimetre, inch). */
export const UNIT_LENGTHS = {
  metric: { room: 100, furniture: 1 },
  imperial: { room: 30.48, furniture: 2.54 },
} as const;

/** A number as typed, with a decimal point or comma and up to two decimals; null for anything else. */
export function readNumber(text: string): number | null {
  const typed = text.normalize('NFKC').trim();
  return /^-?\d+([.,]\d{0,2})?$/.test(typed) ? Number(typed.replace(',', '.')) : null;
}

/** A number as it stands in a field, which `readNumber` reads back. */
export const numberToType = (value: number, t: Translate): string =>
  new Intl.NumberFormat(t.language, { maximumFractionDigits: 2, useGrouping: false }).format(value);

/** In metres or feet, to a tenth. */
const inRoomUnits = (centimetres: number, units: Units): number =>
  Math.round((centimetres / UNIT_LENGTHS[units].room) * 10) / 10;

export function roomLength(centimetres: number, units: Units, t: Translate): string {
  const length = inRoomUnits(centimetres, units);
  return t(units === 'metric' ? 'roomPlan.unit.metres' : 'roomPlan.unit.feet', { length });
}

export function furnitureLength(centimetres: number, units: Units, t: Translate): string {
  const length = Math.round(centimetres / UNIT_LENGTHS[units].furniture);
  return t(units === 'metric' ? 'roomPlan.unit.centimetres' : 'roomPlan.unit.inches', { length });
}

/** A round top by its diameter, anything else by its sides. */
export function sizeText({ width, height, round }: Shape, units: Units, t: Translate): string {
  const length = (centimetres: number): string => furnitureLength(centimetres, units, t);
  return round ? `Ø ${length(width)}` : `${length(width)} × ${length(height)}`;
}

/** The longest round length (1, 2, 5, 10… metres or feet) within `longest` centimetres. */
export function roundLength(longest: number, units: Units): number {
  const unit = UNIT_LENGTHS[units].room;
  const power = 10 ** Math.floor(Math.log10(longest / unit));
  return ([5, 2].find((step) => step * power * unit <= longest) ?? 1) * power * unit;
}

/** A bar of a round length, at most `widest` points wide. */
export function scaleBar(
  scale: number,
  widest: number,
  units: Units,
  t: Translate,
): { width: number; label: string } {
  const length = roundLength(widest / scale, units);
  return { width: length * scale, label: roomLength(length, units, t) };
}
