import { PAPER } from '@/theme/paper';

import { ALLERGY_MARK, drawMark, type Mark, markWidth } from '../page/mark';
import { baseline, line, stroke, text, textBlock } from '../page/svg';
import { heightOf, LEADING, setName, SMALLEST_NAME, widest, wrap } from '../type/lines';
import { type Face, textWidth } from '../type/measure';
import type { Run } from './flow';

export interface ListRow {
  /** A chair number, in the margin. */
  lead?: string;
  name?: string;
  /** Follows the name. */
  mark?: Mark | null;
  /** Set against the right edge, with dots leading to it. */
  trail?: string;
  /** An allergy, in bold under the name. */
  alert?: string | null;
  /** A quiet line under the name, or by itself. */
  note?: string | null;
  /** In place of a name: short phrases in a line, which breaks between them. */
  items?: string[];
}

export interface ListSection {
  title: string;
  /** A count, at the right of the title. */
  aside?: string;
  rows: ListRow[];
}

export interface ListLook {
  size: number;
  face: Face;
  /** Between rows, in ems. */
  air: number;
}

/** A heading or a row, measured and ready to draw. */
export interface Block {
  height: number;
  /** Its text did not fit on one line at the list's size. */
  isCramped?: boolean;
  draw: (x: number, top: number) => string;
}

const QUIET = { face: 'sans', color: PAPER.quiet } as const;
const BOLD = { face: 'bold', color: PAPER.ink } as const;

const nameIn = (name: string, face: Face, usual: number, width: number): ReturnType<typeof setName> =>
  setName(name, face, { usual, least: Math.max(SMALLEST_NAME, usual * 0.86), width });

function headingBlock(title: string, aside: string, width: number, { size, air }: ListLook): Block {
  const small = Math.max(6, size * 0.75);
  const block = nameIn(title, 'bold', size, width - textWidth(aside, 'sans', small) - (aside ? size / 2 : 0));
  const ruleY = heightOf(block) + size * 0.1;
  const asideY = baseline(heightOf(block) - block.size * LEADING, block.size);
  return {
    height: ruleY + size * (0.2 + air),
    draw: (x, top) =>
      textBlock(block, x, top, BOLD) +
      (aside && text(aside, x + width, top + asideY, small, { ...QUIET, anchor: 'end' })) +
      line(x, top + ruleY, x + width, top + ruleY, stroke(PAPER.edge, 0.4)),
  };
}

/** The chair number, the name, and what stands on its last line. */
function nameBlock(row: ListRow, indent: number, width: number, look: ListLook): Block {
  const { lead, name = '', mark, trail } = row;
  const { size, face } = look;
  const small = Math.max(6, size * 0.8);
  const trailing = { lines: trail ? wrap(trail, 'sans', small, width * 0.45) : [], size: small };
  const markRoom = mark ? markWidth(mark, size * 0.95) + size * 0.3 : 0;
  const trailRoom = trail ? widest(trailing.lines, 'sans', small) + size * 0.8 : 0;
  const block = nameIn(name, face, size, width - indent - markRoom - trailRoom);
  const last = block.lines.length - 1;
  const firstY = baseline(0, size);
  const lastY = firstY + last * block.size * LEADING;

  const draw = (x: number, top: number): string => {
    const end =
      x + indent + (last > 0 ? (block.indent ?? 0) : 0) + widest([block.lines[last]], face, block.size);
    const dotsFrom = x + width - widest(trailing.lines.slice(0, 1), 'sans', small) - size * 0.35;
    const dotsTo = end + markRoom + size * 0.3;
    const dots = { ...stroke(PAPER.quiet, 0.6), 'stroke-dasharray': '0.6 2.4' };
    return [
      lead && text(lead, x + indent - size * 0.4, top + firstY, small, { ...QUIET, anchor: 'end' }),
      textBlock(block, x + indent, top + firstY - baseline(0, block.size), { face, color: PAPER.ink }),
      mark && drawMark(mark, end + size * 0.3, top + lastY - size * 0.3, size * 0.95),
      textBlock(trailing, x + width, top + lastY - baseline(0, small), {
        ...BOLD,
        face: 'sans',
        anchor: 'end',
      }),
      trail && dotsFrom - dotsTo > size / 2 ? line(dotsFrom, top + lastY, dotsTo, top + lastY, dots) : '',
    ].join('');
  };
  const trailDrop = Math.max(0, trailing.lines.length - 1) * small * LEADING;
  return { height: lastY - firstY + size * LEADING + trailDrop, isCramped: last > 0, draw };
}

function alertBlock(alert: string, indent: number, width: number, usual: number): Block {
  const size = usual * 0.88;
  const left = indent + size * 1.4;
  const block = { lines: wrap(alert, 'bold', size, width - left), size };
  return {
    height: heightOf(block) + size * 0.2,
    draw: (x, top) =>
      drawMark(ALLERGY_MARK, x + indent, top + size * 0.62, size) +
      textBlock(block, x + left, top + size * 0.08, BOLD),
  };
}

function noteBlock(note: string, indent: number, width: number, usual: number): Block {
  const size = Math.max(SMALLEST_NAME, usual * 0.8);
  const block = { lines: wrap(note, 'sans', size, width - indent), size };
  return { height: heightOf(block), draw: (x, top) => textBlock(block, x + indent, top, QUIET) };
}

function itemsBlock(items: readonly string[], width: number, usual: number): Block {
  const size = usual * 0.84;
  const joined: string[] = [];
  for (const item of items) {
    const longer = `${joined[joined.length - 1]} · ${item}`;
    if (joined.length > 0 && textWidth(longer, 'bold', size) <= width) joined[joined.length - 1] = longer;
    else joined.push(item);
  }
  const block = { lines: joined.flatMap((part) => wrap(part, 'bold', size, width)), size };
  return { height: heightOf(block), draw: (x, top) => textBlock(block, x, top, BOLD) };
}

/** Blocks one under the other, with `space` under the last. */
function stacked(blocks: Block[], space: number): Block {
  const topOf = (index: number): number =>
    blocks.slice(0, index).reduce((sum, { height }) => sum + height, 0);
  return {
    height: topOf(blocks.length) + space,
    isCramped: blocks[0].isCramped,
    draw: (x, top) => blocks.map((block, index) => block.draw(x, top + topOf(index))).join(''),
  };
}

function rowBlock(row: ListRow, width: number, look: ListLook): Block {
  const { size, air } = look;
  const indent = row.lead === undefined ? 0 : size * 1.3;
  const blocks = row.name ? [nameBlock(row, indent, width, look)] : [];
  if (row.items) blocks.push(itemsBlock(row.items, width, size));
  if (row.alert) blocks.push(alertBlock(row.alert, indent, width, size));
  if (row.note) blocks.push(noteBlock(row.note, indent, width, size));
  return stacked(blocks, size * air);
}

export function setSection(
  { title, aside = '', rows }: ListSection,
  width: number,
  look: ListLook,
  continued: string,
): Omit<Run<Block>, 'keepWhole'> {
  return {
    heading: headingBlock(title, aside, width, look),
    continued: headingBlock(title, continued, width, look),
    rows: rows.map((row) => rowBlock(row, width, look)),
  };
}
