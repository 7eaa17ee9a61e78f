import { PAPER } from '@/theme/paper';

import type { Guest } from '../../event/schema';
import type { PrintJob } from '../job';
import { baseline, line, rect, stroke, text, textBlock } from '../page/svg';
import { heightOf, wrap } from '../type/lines';
import type { Run } from './flow';
import { listLook } from './list';
import type { Block } from './rows';

export interface Tally {
  name: string;
  guests: readonly Guest[];
}

/** A table of counts `width` wide, with confirmed and pending guests apart and a total at its foot. */
export function totalsRun(
  job: PrintJob,
  heading: string,
  tallies: readonly Tally[],
  width: number,
): Run<Block> {
  const { t } = job;
  const { size } = listLook(job);
  const padding = size * 0.17;
  const column = Math.min(width * 0.18, size * 8);

  const row = (label: string, figures: string[], isEdge: boolean): Block => {
    const face = isEdge ? 'bold' : 'sans';
    const small = size * 0.88;
    const block = { lines: wrap(label, face, small, width - 3 * column), size: small };
    const height = heightOf(block) + 3 * padding;
    const draw = (x: number, top: number): string =>
      (isEdge
        ? rect({ x, y: top, width, height }, { fill: PAPER.wash })
        : line(x, top + height, x + width, top + height, stroke(PAPER.rule, 0.4))) +
      textBlock(block, x + size / 2, top + 1.7 * padding, { face, color: PAPER.ink }) +
      figures
        .map((figure, index) =>
          text(
            figure,
            x + width - size / 2 - (2 - index) * column,
            baseline(top + 1.7 * padding, small),
            small,
            {
              face: index === 2 ? 'bold' : face,
              color: PAPER.ink,
              anchor: 'end',
            },
          ),
        )
        .join('');
    return { height, draw };
  };
  const counts = (guests: readonly Guest[]): string[] => {
    const confirmed = guests.filter(({ status }) => status === 'confirmed').length;
    return [confirmed, guests.length - confirmed, guests.length].map(t.number);
  };

  const total = t('documents.paper.total');
  const head = row(heading, [t('common.status.confirmed'), t('common.status.pending'), total], true);
  const rows = [
    ...tallies.map(({ name, guests }) => row(name, counts(guests), false)),
    row(total, counts(tallies.flatMap(({ guests }) => guests)), true),
  ];
  return { heading: head, continued: head, rows, keepWhole: true };
}
