import { PAPER } from '@/theme/paper';

import type { Guest } from '../../event/schema';
import { fullName } from '../../guests/names';
import { mealOf } from '../dishes';
import { chairNumber, type PrintJob } from '../job';
import { line, rect, stroke, text, textBlock } from '../page/svg';
import { heightOf, setName, wrap } from '../type/lines';
import type { Run } from './flow';
import { listLook } from './list';
import type { Block } from './rows';

/** Where each column starts and ends, as shares of the width. */
const COLUMNS = {
  allergy: [0, 0.27],
  guest: [0.27, 0.52],
  table: [0.52, 0.67],
  chair: [0.67, 0.75],
  meal: [0.75, 1],
};
type ColumnName = keyof typeof COLUMNS;
const NAMES = Object.keys(COLUMNS) as ColumnName[];

/** Every allergy in a heavy frame under a black band, with where its guest sits. */
export function allergiesRun(
  job: PrintJob,
  allergic: readonly { guest: Guest; tableName: string }[],
  width: number,
): Run<Block> {
  const { t } = job;
  const size = listLook(job).size * 0.88;
  const padding = size * 0.45;
  const leftOf = (column: ColumnName): number => COLUMNS[column][0] * width + padding;
  const roomIn = (column: ColumnName): number =>
    (COLUMNS[column][1] - COLUMNS[column][0]) * width - 1.5 * padding;
  const heavy = stroke(PAPER.ink, 1.2);

  const heading: Block = {
    height: size * 1.8,
    draw: (x, top) =>
      rect({ x, y: top, width, height: size * 1.8 }, { ...heavy, fill: PAPER.ink }) +
      NAMES.map((column) =>
        text(t(`documents.paper.${column}`), x + leftOf(column), top + size * 1.22, size, {
          face: 'bold',
          color: PAPER.white,
        }),
      ).join(''),
  };

  const rows = allergic.map(({ guest, tableName }): Block => {
    const name = (content: string, column: ColumnName): ReturnType<typeof setName> =>
      setName(content, 'sans', { usual: size, least: size * 0.86, width: roomIn(column) });
    const cells = {
      allergy: { lines: wrap(guest.allergies ?? '', 'bold', size, roomIn('allergy')), size },
      guest: name(fullName(guest), 'guest'),
      table: name(tableName, 'table'),
      chair: name(chairNumber(guest) ?? '–', 'chair'),
      meal: name(mealOf(guest, t), 'meal'),
    };
    const height = Math.max(...Object.values(cells).map(heightOf)) + 1.4 * padding;
    const draw = (x: number, top: number): string =>
      NAMES.map((column) =>
        textBlock(
          cells[column],
          x + leftOf(column),
          top + 0.8 * padding + (size - cells[column].size) * 0.86,
          {
            face: column === 'allergy' ? 'bold' : 'sans',
            color: PAPER.ink,
          },
        ),
      ).join('') +
      [x, x + width].map((side) => line(side, top, side, top + height, heavy)).join('') +
      line(x - 0.6, top + height, x + width + 0.6, top + height, stroke(PAPER.ink, 0.6));
    return { height, draw };
  });
  return { heading, continued: heading, rows, keepWhole: false };
}
