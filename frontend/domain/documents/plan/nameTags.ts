import { PAPER } from '@/theme/paper';

import type { Guest } from '../../event/schema';
import { type Camera, toScreen } from '../../floorPlan/camera';
import type { Chair } from '../../floorPlan/chairs';
import { clamp, fromFrame, type Shape, turn, uprightSize } from '../../floorPlan/geometry';
import { CHAIR } from '../../floorPlan/tableLayout';
import { fullName } from '../../guests/names';
import { drawMark, type Mark, markWidth } from '../page/mark';
import { placed, text } from '../page/svg';
import { oneLine, widest, wrap } from '../type/lines';
import type { MealMarks } from './mealMarks';
import { readable } from './tableLabels';

/** A name at its chair. It is measured on the floor, so it can be enlarged with the room. */
export interface NameTag {
  shape: Shape;
  lines: string[];
  mark: Mark | null;
  /** The size of its type, in centimetres. */
  em: number;
  /** From 0 for lines ranged left to 1 for lines ranged right. */
  ranged: number;
  /** It is written on the chair, which is drawn as a card that holds it. */
  isCard: boolean;
}

/** Level, or in line with a chair that stands square, but never slanted; on two lines, or on one. */
export interface TagStyle {
  level: boolean;
  stacked: boolean;
}

/** A document has all its names in one place. Each kind of table takes the first of the styles that suits it. */
export interface Placing {
  onChair: boolean;
  styles: TagStyle[];
}

/** How a document writes its names. */
export interface Lettering {
  em: number;
  placing: Placing;
  marks: MealMarks;
}

const LEVEL = [true, false].map((stacked) => ({ level: true, stacked }));
const ANY = [...LEVEL, ...[true, false].map((stacked) => ({ level: false, stacked }))];

/** From the easiest to read. */
export const PLACINGS = {
  levelBehind: { onChair: false, styles: LEVEL },
  levelOnChair: { onChair: true, styles: LEVEL },
  onChair: { onChair: true, styles: ANY },
  behind: { onChair: false, styles: ANY },
} satisfies Record<string, Placing>;

/** How far a card may lie over its table, in centimetres. */
export const CARD_OVERLAP = 13;
/** In ems. Another table's names keep further off, so that nobody doubts whose a name is. */
export const GAPS = {
  toChair: 0.25,
  toNeighbour: 0.25,
  toStranger: 0.7,
  toMark: 0.3,
  inCard: 0.22,
  toCard: 0.1,
};
/** A name that is blocked straight behind its chair may stand this many degrees to one side. */
const BEARINGS = [0, 15, -15];
const LINE = 1.08;
const WIDEST_LINE = 8;

/** The first name over the last. Only a very long one takes more lines, and no word is broken. */
function stackedLines(guest: Guest): string[] {
  const name = oneLine(fullName(guest));
  const parts = guest.lastName && name.includes(' ') ? [guest.firstName, guest.lastName] : [name];
  return parts.flatMap((part) =>
    wrap(
      part,
      'sans',
      1,
      Math.max(guest.lastName ? WIDEST_LINE : 5, widest(oneLine(part).split(' '), 'sans')),
    ),
  );
}

const lineWidths = (lines: readonly string[], mark: Mark | null): number[] =>
  lines.map(
    (line, index) =>
      widest([line], 'sans') + (mark && index === lines.length - 1 ? GAPS.toMark + markWidth(mark, 1) : 0),
  );

/** The places behind a chair where a block may stand, the best first. */
function spotsBehind(
  chair: Chair,
  block: Omit<Shape, 'x' | 'y'>,
  em: number,
): { shape: Shape; ranged: number }[] {
  const { width, height, rotation } = block;
  const reach = CHAIR / 2 + GAPS.toChair * em;
  return BEARINGS.map((bearing) => {
    // Away from the chair's back, in the block's own frame. It touches the chair with a side or a corner.
    const away = turn({ x: 0, y: -1 }, chair.rotation + bearing - rotation);
    const [leanX, leanY] = [away.x, away.y].map((part) => clamp(part * 1.8, -1, 1));
    const local = { x: away.x * reach + (leanX * width) / 2, y: away.y * reach + (leanY * height) / 2 };
    const shape = { ...block, ...fromFrame({ ...chair, rotation }, local) };
    return { shape, ranged: Math.abs(leanX) < 0.6 ? 0.5 : Number(leanX < 0) };
  });
}

/** A card is as large as a chair at least. A longer one lies a little over the table, and the rest in the aisle. */
function spotOn(chair: Chair, block: Omit<Shape, 'x' | 'y'>, em: number): { shape: Shape; ranged: number } {
  const width = Math.max(CHAIR + 6, block.width + 2 * GAPS.inCard * em);
  const height = Math.max(CHAIR - 6, block.height + GAPS.inCard * em);
  const depth = uprightSize({ ...block, width, height, rotation: block.rotation - chair.rotation }).height;
  const behind = Math.max(0, (depth - CHAIR) / 2 - CARD_OVERLAP);
  return { shape: { ...block, width, height, ...fromFrame(chair, { x: 0, y: -behind }) }, ranged: 0.5 };
}

/** Where a guest's name may stand, the best first. */
export function tagsFor(
  guest: Guest,
  chair: Chair,
  style: TagStyle,
  { em, marks, placing }: Lettering,
): NameTag[] {
  if (!style.level && chair.rotation % 90 !== 0) return [];
  const lines = style.stacked ? stackedLines(guest) : [oneLine(fullName(guest))];
  const mark = marks.of(guest);
  const block = {
    width: Math.max(...lineWidths(lines, mark)) * em,
    height: lines.length * LINE * em,
    rotation: style.level ? 0 : readable(chair.rotation - 90),
    round: false,
  };
  const spots = placing.onChair ? [spotOn(chair, block, em)] : spotsBehind(chair, block, em);
  return spots.map((spot) => ({ ...spot, lines, mark, em, isCard: placing.onChair }));
}

export function drawNameTag({ shape, lines, mark, em, ranged }: NameTag, camera: Camera): string {
  const size = em * camera.scale;
  const width = shape.width * camera.scale;
  const markup = lineWidths(lines, mark).map((ems, index) => {
    const left = (width - ems * size) * ranged - width / 2;
    const middle = (index + 0.5 - lines.length / 2) * LINE * size;
    const isMarked = mark && index === lines.length - 1;
    return (
      text(lines[index], left, middle + size * 0.3, size, { face: 'sans', color: PAPER.ink }) +
      (isMarked ? drawMark(mark, left + (ems - markWidth(mark, 1)) * size, middle, size) : '')
    );
  });
  const { left, top } = toScreen(camera, shape);
  return placed(markup.join(''), left, top, shape.rotation);
}
