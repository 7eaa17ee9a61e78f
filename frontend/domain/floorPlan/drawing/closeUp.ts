import { cachedBy } from '../../event/lookup';
import type { Guest, Table } from '../../event/schema';
import { fitCamera } from '../camera';
import { type Chair, chairsAt } from '../chairs';
import { type Box, boxOf, disc, grow, type Size, unite } from '../geometry';
import { itemBounds, topsOf } from '../items';
import { CHAIR } from '../tableLayout';
import { type NameTag, placeTag, rowAt, spellingsOf, wholeSpelling } from './nameTags';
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

/** The scales to try, from the closest to where one line of text still fits between two chairs. */
const SCALES = Array.from({ length: 28 }, (_, step) => 1.1 * 0.94 ** step);
/** A table with more seats tries only every third scale, and only slanted names, since each try takes long. */
const MOST_SEATS_TRIED_FULLY = 16;
/** In points. */
const NAME_WIDTH = 90;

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
    yield placeTag(request, taken, scale);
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

/** A sheet that opens changes the frame, and the same scales are asked for again. */
const triesFor = cachedBy((_: readonly Guest[]) => cachedBy((__: Table) => new Map<number, CloseUp[]>()));

/** The ways in which every name has a place at one scale, upright first. */
function closeUpsAt(table: Table, guests: readonly Guest[], scale: number, slants: boolean[]): CloseUp[] {
  const tries = triesFor(guests)(table);
  const found =
    tries.get(scale) ??
    slants.flatMap((isSlanted) => {
      const box = boxWithNames({ table, scale, isSlanted }, guests);
      return box ? { table, scale, isSlanted, box } : [];
    });
  tries.set(scale, found);
  return found;
}

/**
 * The largest view of a table, with all its names, that fits the frame. Where none does, it is the one that
 * overflows least, and the planner pans for the rest.
 */
export function closeUpOf(table: Table, guests: readonly Guest[], frame: Size): CloseUp {
  const isLarge = table.seats > MOST_SEATS_TRIED_FULLY;
  const at = (scale: number): CloseUp[] => closeUpsAt(table, guests, scale, isLarge ? [true] : [false, true]);
  const scales = SCALES.filter((_, step) => !isLarge || step % 3 === 0);
  const bare = itemBounds(table);
  const bareFit = fitCamera(bare, frame).scale;
  /** 1 or more when it fits. */
  const share = ({ box, scale }: CloseUp): number => fitCamera(box, frame).scale / scale;

  let best: CloseUp | undefined;
  for (const scale of scales.filter((one) => one <= bareFit)) {
    const found = at(scale);
    if (found.length === 0 && isLarge) break;
    for (const closeUp of found) {
      if (share(closeUp) >= 1) return closeUp;
      if (!best || share(closeUp) > share(best)) best = closeUp;
    }
  }
  for (const scale of scales.filter((one) => one > bareFit).reverse()) best ??= at(scale).at(0);
  return best ?? { table, scale: SCALES[0], isSlanted: true, box: grow(bare, NAME_WIDTH / SCALES[0]) };
}
