import type { Guest, Table } from '../../event/schema';
import { fitCamera } from '../camera';
import { type Chair, chairsAt } from '../chairs';
import { type Box, boxOf, disc, grow, type Size, unite } from '../geometry';
import { itemBounds, topsOf } from '../items';
import { CHAIR } from '../tableLayout';
import { type NameTag, placeName, rowAt, spellingsOf, wholeSpelling } from './nameTags';
import { Obstacles } from './obstacles';

/** How to show one table so that every name can be read whole. */
export interface CloseUp {
  table: Table;
  scale: number;
  /** Names along a row of chairs slant, like the labels of a chart. */
  isSlanted: boolean;
  /** The table with its names. */
  box: Box;
}

const CLOSEST = 1.1;
/** Nearer than chairs first show, and where one line of text still fits between two of them. */
const FARTHEST = 0.2;
/** In points. */
const NAME_WIDTH = 90;
const STEP = 0.94;

export function takeTable(taken: Obstacles, table: Table, chairs: readonly Chair[]): void {
  for (const top of topsOf(table)) taken.add(top, table);
  for (const chair of chairs) taken.add(disc(chair, CHAIR), table);
}

/** One table's names as if it stood alone. Each is null where it finds no place. */
export function* closeUpTags(
  { table, isSlanted }: Pick<CloseUp, 'table' | 'isSlanted'>,
  guests: readonly Guest[],
  scale: number,
  spell: typeof spellingsOf | typeof wholeSpelling,
): Generator<NameTag | null> {
  const chairs = chairsAt(table, guests);
  const taken = new Obstacles();
  takeTable(taken, table, chairs);
  const rows = chairs.map((chair, index) => ({ chair, row: rowAt(chairs, index) }));
  // Level rows come last, since their names have more ways to give way.
  rows.sort((a, b) => Number(a.row?.isLevel ?? false) - Number(b.row?.isLevel ?? false));
  for (const { chair, row } of rows) {
    if (!chair.guest) continue;
    const request = { table, chair, row, isSlanted, spellings: spell(chair.guest), mayLieOnTop: isSlanted };
    yield placeName(request, taken, scale);
  }
}

function boxWithNames(style: Omit<CloseUp, 'box'>, guests: readonly Guest[]): Box | null {
  const boxes = [itemBounds(style.table)];
  for (const tag of closeUpTags(style, guests, style.scale, wholeSpelling)) {
    if (!tag) return null;
    boxes.push(boxOf(tag.shape));
  }
  return unite(boxes);
}

/**
 * The largest view of a table, with all its names, that fits the frame. Where none does, it is the one that
 * overflows least, and the planner pans for the rest.
 */
export function closeUpOf(table: Table, guests: readonly Guest[], frame: Size): CloseUp {
  const bare = itemBounds(table);
  const fitting = (box: Box): number => fitCamera(box, frame).scale;
  let best: CloseUp | null = null;
  for (let scale = CLOSEST; scale >= FARTHEST; scale *= STEP) {
    for (const isSlanted of [false, true]) {
      const box = boxWithNames({ table, scale, isSlanted }, guests);
      if (!box) continue;
      const closeUp = { table, scale, isSlanted, box };
      if (fitting(box) >= scale) return closeUp;
      if (!best || fitting(box) / scale > fitting(best.box) / best.scale) best = closeUp;
    }
  }
  return best ?? { table, scale: CLOSEST, isSlanted: true, box: grow(bare, NAME_WIDTH / CLOSEST) };
}
