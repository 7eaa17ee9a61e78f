import type { Size } from '../../floorPlan/geometry';
import type { ExportSettings } from '../settings';

/** Every length in a document is in points. */
export interface Box extends Size {
  x: number;
  y: number;
}

export const mm = (millimetres: number): number => (millimetres * 72) / 25.4;

const SIDES = { A4: [210, 297], A3: [297, 420] } as const;

export function pageSize({ paper, orientation }: Pick<ExportSettings, 'paper' | 'orientation'>): Size {
  const [short, long] = SIDES[paper].map(mm);
  return orientation === 'portrait' ? { width: short, height: long } : { width: long, height: short };
}

export const inset = ({ x = 0, y = 0, width, height }: Size & Partial<Box>, margin: number): Box => ({
  x: x + margin,
  y: y + margin,
  width: width - 2 * margin,
  height: height - 2 * margin,
});
