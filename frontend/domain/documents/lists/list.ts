import { PAPER } from '@/theme/paper';

import type { PrintJob } from '../job';
import type { Box } from '../page/paper';
import { baseline, line, placed, stroke, text, textBlock } from '../page/svg';
import { heightOf, LEADING, widest, wrap } from '../type/lines';
import { textWidth } from '../type/measure';
import { flowIntoPages } from './flow';

export interface ListRow {
  /** A chair number, in the margin. */
  lead?: string;
  name: string;
  /** Set against the right edge, with dots leading to it. */
  trail?: string;
  /** A quiet line under the name, or the name's stand-in when it is empty. */
  note?: string;
}

export interface ListSection {
  title: string;
  /** A count, at the right of the title. */
  aside?: string;
  rows: ListRow[];
}

interface ListOptions {
  /** The narrowest column, as a multiple of the type size. */
  columnEms: number;
  keepSectionsWhole: boolean;
  /** The height of what stands above the list on the first page. */
  firstPageTaken?: number;
}

interface Drawn {
  height: number;
  markup: string;
}

const INK = { face: 'serif', color: PAPER.ink } as const;
const QUIET = { face: 'sans', color: PAPER.quiet } as const;

export const listTypeSize = ({ settings }: PrintJob): number => (settings.paper === 'A3' ? 14 : 12);

function drawHeading(title: string, aside: string, width: number, size: number): Drawn {
  const small = size * 0.72;
  const room = width - textWidth(aside, 'sans', small) - size * 0.6;
  const block = { lines: wrap(title, 'bold', size, room), size };
  const ruleY = heightOf(block) + size * 0.2;
  return {
    height: ruleY + size * 0.4,
    markup:
      textBlock(block, 0, 0, { ...INK, face: 'bold' }) +
      (aside &&
        text(aside, width, baseline(heightOf(block) - size * LEADING, size), small, {
          ...QUIET,
          anchor: 'end',
        })) +
      line(0, ruleY, width, ruleY, stroke(PAPER.rule, 0.6)),
  };
}

function drawRow({ lead, name, trail, note }: ListRow, width: number, size: number): Drawn {
  const small = size * 0.78;
  const indent = lead ? size * 1.6 : 0;
  const trailLines = trail ? wrap(trail, 'sans', small, width * 0.45) : [];
  const trailWidth = trail ? widest(trailLines, 'sans', small) + size * 0.4 : 0;
  const nameLines = name ? wrap(name, 'serif', size, width - indent - trailWidth - size * 0.4) : [];
  const step = size * 1.05;
  const rowY = (index: number): number => baseline(index * step, size);
  // The trail starts on the name's last line, so that the dots join the two.
  const last = Math.max(0, nameLines.length - 1);
  const noteLines = note ? wrap(note, 'italic', size * 0.88, width - indent) : [];
  const noteAt = Math.max(nameLines.length, trail ? last + trailLines.length : 0);

  const parts = [
    lead ? text(lead, size, rowY(0), size * 0.72, { ...QUIET, anchor: 'end' }) : '',
    ...nameLines.map((part, index) => text(part, indent, rowY(index), size, INK)),
    ...trailLines.map((part, index) =>
      text(part, width, rowY(last + index), small, { ...INK, face: 'sans', anchor: 'end' }),
    ),
    ...noteLines.map((part, index) =>
      text(part, indent, rowY(noteAt + index), size * 0.88, { ...QUIET, face: 'italic' }),
    ),
  ];
  if (trail) {
    const from = width - textWidth(trailLines[0], 'sans', small) - size * 0.35;
    const to = indent + textWidth(nameLines[last], 'serif', size) + size * 0.3;
    const dots = { ...stroke(PAPER.quiet, 0.6), 'stroke-dasharray': '0.6 2.4' };
    if (from - to > size * 0.5) parts.push(line(from, rowY(last), to, rowY(last), dots));
  }
  return { height: (noteAt + noteLines.length) * step + size * 0.33, markup: parts.join('') };
}

/** Sets sections in columns that read downwards, and returns the body of each page. */
export function listPages(
  job: PrintJob,
  body: Box,
  sections: readonly ListSection[],
  { columnEms, keepSectionsWhole, firstPageTaken = 0 }: ListOptions,
): string[] {
  const size = listTypeSize(job);
  const gutter = size * 2;
  const perPage = Math.floor((body.width + gutter) / (columnEms * size + gutter));
  const width = (body.width + gutter) / perPage - gutter;
  const runs = sections.map(({ title, aside = '', rows }) => ({
    heading: drawHeading(title, aside, width, size),
    continued: drawHeading(title, job.t('documents.paper.continued'), width, size),
    rows: rows.map((row) => drawRow(row, width, size)),
    keepWhole: keepSectionsWhole,
  }));

  return flowIntoPages(runs, { perPage, height: body.height, firstPageTaken, gap: size * 1.2 }).map(
    (columns, page) => {
      const y = body.y + (page === 0 ? firstPageTaken : 0);
      return columns
        .flatMap((column, index) =>
          column.map(({ item, top }) => placed(item.markup, body.x + index * (width + gutter), y + top)),
        )
        .join('');
    },
  );
}
