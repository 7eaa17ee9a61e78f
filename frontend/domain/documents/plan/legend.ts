import { PAPER } from '@/theme/paper';

import type { Paint } from '../../floorPlan/drawing/primitives';
import { Sketch } from '../../floorPlan/drawing/sketch';
import { roomLength, scaleBar, type Units } from '../../floorPlan/units';
import type { PrintJob } from '../job';
import { drawMark, markWidth } from '../page/mark';
import type { Box } from '../page/paper';
import { element, stroke, text, textBlock } from '../page/svg';
import { fitText, heightOf, widest } from '../type/lines';
import { CHAIR_PAINTS, numbersChairs } from './drawRoom';
import type { MealMarks } from './mealMarks';
import { primitivesToSvg } from './primitives';

const SIZE = 7;
const ROW = 9.5;
const LABEL = { face: 'sans', color: PAPER.ink } as const;
const WIDEST_BAR = 64;
/** A bar with its length. */
const BAR_ROOM = WIDEST_BAR + 32;

interface Key {
  label: string;
  width: number;
  draw: (left: number, middle: number) => string;
}

export interface Legend {
  /** What it leaves of the page's body. */
  above: Box;
  draw: (scale: number) => string;
}

/** The venue may not measure as the planner's phone does, so an English plan gives feet as well. */
export const unitsOf = ({ t }: PrintJob): Units[] =>
  t.language === 'en' ? ['metric', 'imperial'] : ['metric'];

/** The room's size, where the planner gave one. */
export function roomSize(job: PrintJob): string[] {
  const { doc, t } = job;
  const { room } = doc;
  if (!room) return [];
  return unitsOf(job).map(
    (units) => `${roomLength(room.width, units, t)} × ${roomLength(room.depth, units, t)}`,
  );
}

function chairKey(paint: Paint, label: string): Key {
  const draw = (left: number, middle: number): string => {
    const sketch = new Sketch({ scale: 1, left, top: middle });
    sketch.circle(paint, { x: SIZE / 2, y: 0 }, SIZE / 2);
    return primitivesToSvg(sketch.primitives);
  };
  return { label, width: SIZE, draw };
}

function scaleBars(job: PrintJob, scale: number, right: number, y: number): string {
  const bars = unitsOf(job).map((units, index) => {
    const bar = scaleBar(scale, WIDEST_BAR, units, job.t);
    const left = right - index * BAR_ROOM - bar.width;
    return (
      element('path', {
        d: `M${left.toFixed(2)} ${y - 4}v3.5h${bar.width.toFixed(2)}v-3.5`,
        ...stroke(PAPER.ink, 0.6),
      }) + text(bar.label, left - 4, y, SIZE, { ...LABEL, anchor: 'end' })
    );
  });
  return bars.join('');
}

/** Rows of keys along the foot of `body`, and the scale at their end. With no `marks`, only the scale. */
export function legendIn(job: PrintJob, body: Box, marks?: MealMarks): Legend {
  const { t } = job;
  const firstChair = chairKey(CHAIR_PAINTS.first, t('documents.paper.firstChair'));
  const keys: Key[] = marks
    ? [
        ...marks.legend.map(({ mark, label }) => ({
          label,
          width: markWidth(mark, SIZE),
          draw: (left: number, middle: number) => drawMark(mark, left, middle, SIZE),
        })),
        chairKey(CHAIR_PAINTS.taken, t('documents.paper.taken')),
        chairKey(CHAIR_PAINTS.empty, t('documents.paper.empty')),
        firstChair,
      ]
    : [];

  let [x, row] = [0, 0];
  const advance = (width: number): { left: number; row: number } => {
    if (x + width > body.width) [x, row] = [0, row + 1];
    x += width;
    return { left: body.x + x - width, row };
  };
  const spots = keys.map((key) => {
    const label = fitText(key.label, 'sans', SIZE, { width: body.width - 40, height: ROW });
    return { key, label, ...advance(key.width + widest(label.lines, 'sans', label.size) + 13) };
  });
  advance(unitsOf(job).length * BAR_ROOM);

  const height = (row + 1) * ROW + 4;
  const middleOf = (at: number): number => body.y + body.height - (row - at + 0.35) * ROW;
  return {
    above: { ...body, height: body.height - height },
    draw: (scale) =>
      spots
        .filter(({ key }) => key !== firstChair || !numbersChairs(scale))
        .map(
          ({ key, label, left, row: at }) =>
            key.draw(left, middleOf(at)) +
            textBlock(label, left + key.width + 3, middleOf(at) - heightOf(label) / 2, LABEL),
        )
        .join('') + scaleBars(job, scale, body.x + body.width, middleOf(row) + 2),
  };
}
