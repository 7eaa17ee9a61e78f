import type { Size } from '../../floorPlan/geometry';
import type { ExportSettings, Paper } from '../settings';

/** Every length in a document is in points. */
export interface Box extends Size {
  x: number;
  y: number;
}

export const mm = (millimetres: number): number => (millimetres * 72) / 25.4;

/** Draws one page. A document is laid out whole, and its pages are drawn only when they are wanted. */
export type Page = () => string;

/** In millimetres. */
const SIDES: Record<Paper, [short: number, long: number]> = {
  A4: [210, 297],
  A3: [297, 420],
  Letter: [215.9, 279.4],
  Tabloid: [279.4, 431.8],
};

export const isLargePaper = (paper: Paper): boolean => paper === 'A3' || paper === 'Tabloid';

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
