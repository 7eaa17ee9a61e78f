import type { PaperPalette } from '@/theme/paper';

import type { Size } from '../../floorPlan/geometry';
import type { Face } from '../type/measure';

/** A border stays within this distance of its edge, at scale 1. */
export const BORDER = 36;
/** A flourish stays within this height, at scale 1. */
export const FLOURISH = 14;

/** The look shared by the seating chart, the place cards and the tents, so that they make a set. */
export interface PaperTheme {
  name: 'classic' | 'garden' | 'modern' | 'confetti';
  palette: PaperPalette;
  /** `title` sets the event's and the tables' names, `body` the chart's guests and `note` the small lines. */
  faces: { title: Face; body: Face; note: Face };
  anchor: 'start' | 'middle';
  border: (area: Size) => string;
  /** A small ornament between two lines of text, anchored at the origin as the text is. */
  flourish: string;
  /** The rule under a table's name on the chart, from the origin to `width`. */
  underline: (width: number, index: number) => string;
}
