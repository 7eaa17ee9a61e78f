import { PAPER } from '@/theme/paper';

import { textWidth } from '../type/measure';
import { rect, text } from './svg';

/** A few letters in a box. An alert is white on black, so that it stands out on any printer. */
export interface Mark {
  letters: string;
  alert: boolean;
}

export const ALLERGY_MARK: Mark = { letters: '!', alert: true };

const TYPE_EMS = 0.84;

/** `size` is the box's height, and that of the type beside it. */
export const markWidth = ({ letters }: Mark, size: number): number =>
  Math.max(size, textWidth(letters, 'bold', size * TYPE_EMS) + size * 0.36);

export function drawMark(mark: Mark, left: number, middle: number, size: number): string {
  const box = { x: left, y: middle - size / 2, width: markWidth(mark, size), height: size };
  const [fill, color] = mark.alert ? [PAPER.ink, PAPER.white] : [PAPER.white, PAPER.ink];
  return (
    rect(box, { rx: size * 0.22, fill, stroke: PAPER.ink, 'stroke-width': size * 0.055 }) +
    text(mark.letters, left + box.width / 2, middle + size * 0.28, size * TYPE_EMS, {
      face: 'bold',
      color,
      anchor: 'middle',
    })
  );
}
