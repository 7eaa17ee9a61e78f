import { cachedBy } from '../../event/lookup';
import type { Guest, Table } from '../../event/schema';
import { fullName, isChinese } from '../../guests/names';
import type { Chair } from '../chairs';
import { clamp, distance, fromFrame, type RoomPoint, type Shape, type Size, turn } from '../geometry';
import { topsOf } from '../items';
import { CHAIR } from '../tableLayout';
import type { Obstacles } from './obstacles';
import { balanceLines, LINE_HEIGHT, shortened, widestLine } from './textWidth';

/** A guest's name where it stands on the floor. */
export interface NameTag {
  lines: string[];
  shape: Shape;
  /** The line that joins a name to its chair, where it stands further out. */
  leader?: [RoomPoint, RoomPoint];
  isOnTop?: boolean;
}

/** A name in lines, with its size in ems. */
interface Layout extends Size {
  lines: string[];
}

/** Where a name may stand: degrees round from the chair's back, and lines of text further out. */
interface Spot {
  bearing: number;
  lines: number;
  /** The name runs along its bearing, like a spoke. */
  isSlanted?: boolean;
  /** In front of the chair, not behind it. */
  isOnTop?: boolean;
}

const SLANT = 35;
const spots = (bearings: number[], lines = 0, isSlanted = false): Spot[] =>
  bearings.map((bearing) => ({ bearing, lines, isSlanted }));
const NEAR = spots([0, 10, -10]);
const FAR = [...spots([0], 1.2), ...spots([0], 2.3), ...spots([35, -35]), ...spots([0], 3.5)];
const SLANTED = spots([SLANT], 0, true);
const SPOKE = spots([0], 0, true);
/** Ways out of an inner corner. */
const ASKEW = spots([-SLANT, SLANT, 15, -15, 50, -50], 0, true);
const ON_TOP = [...SPOKE, ...ASKEW, ...spots([0])].map((spot) => ({ ...spot, isOnTop: true }));

const PADDING_EMS = 0.15;
/** From this many characters, a name may take more than two lines. */
const LONG_NAME = 14;
/** A name keeps this far from another table's chairs and names, so that nobody doubts whose it is. */
const STRANGER_EMS = 0.9;

/** In points. */
export const nameSize = (scale: number): number =>
  scale < 0.35 ? 11 : clamp(Math.round(scale * 16), 12, 16);

const layOut = (lines: string[]): Layout => ({
  lines,
  width: widestLine(lines, 1) + 2 * PADDING_EMS,
  height: lines.length * LINE_HEIGHT,
});

const wholeName = cachedBy((guest: Guest): Layout[] => {
  const name = fullName(guest);
  const counts = isChinese(name) && name.length <= 4 ? [1] : name.length > LONG_NAME ? [2, 3, 1, 5] : [2, 1];
  return counts.map((count) => layOut(balanceLines(name, count)));
});

/** The ways to write a name, from the fullest. */
export function* spellingsOf(guest: Guest): Generator<Layout[]> {
  const { firstName, lastName } = guest;
  yield wholeName(guest);
  if (lastName && !isChinese(lastName)) yield [layOut([`${firstName} ${[...lastName][0]}.`])];
  for (const text of [firstName, ...shortened(firstName, 3)]) yield [layOut([text])];
}

export const wholeSpelling = (guest: Guest): Layout[][] => [wholeName(guest)];

/** Where a chair stands in a straight row: how far it is to the next, and whether the row runs across the screen. */
export interface Row {
  pitch: number;
  isLevel: boolean;
}

export function rowAt(chairs: readonly Chair[], index: number): Row | null {
  const chair = chairs[index];
  const next = [chairs[index - 1], chairs[index + 1]].find((other) => other?.rotation === chair.rotation);
  if (!next) return null;
  return { pitch: distance(chair, next), isLevel: Math.abs(turn({ x: 0, y: 1 }, chair.rotation).x) < 0.6 };
}

/** An upright block that touches a point from the given direction. */
function uprightAt(point: RoomPoint, direction: RoomPoint, block: Size): Shape {
  // Stretched, so that on all but the straightest bearings the block's corner is what touches.
  const lean = (part: number): number => clamp(part * 2, -1, 1);
  const stretch = 1 / Math.max(Math.abs(lean(direction.x)), Math.abs(lean(direction.y)));
  return {
    x: point.x + (lean(direction.x) * stretch * block.width) / 2,
    y: point.y + (lean(direction.y) * stretch * block.height) / 2,
    ...block,
    rotation: 0,
    round: false,
  };
}

/** A block that runs away from behind a chair, turned so that it never reads upside down. */
function slantedAt(chair: Chair, reach: number, bearing: number, block: Size): Shape {
  const foot = { ...fromFrame(chair, { x: 0, y: -reach }), rotation: chair.rotation + bearing };
  const length = block.width + block.height * Math.abs(Math.tan((bearing * Math.PI) / 180));
  const rotation = (((foot.rotation % 180) + 180) % 180) - 90;
  return { ...fromFrame(foot, { x: 0, y: -length / 2 }), ...block, rotation, round: false };
}

function shapeAt(chair: Chair, { bearing, isSlanted }: Spot, reach: number, block: Size): Shape {
  if (isSlanted) return slantedAt(chair, reach, bearing, block);
  const direction = turn({ x: 0, y: -1 }, chair.rotation + bearing);
  return uprightAt({ x: chair.x + direction.x * reach, y: chair.y + direction.y * reach }, direction, block);
}

export interface NameRequest {
  table: Table;
  chair: Chair;
  spellings: Iterable<Layout[]>;
  row?: Row | null;
  /** Names along a level row then slant, and any other may run out like a spoke where it does not fit upright. */
  isSlanted?: boolean;
  /** Where nothing else is clear, as in the inner corner of a U, the name may lie on the table's top. */
  mayLieOnTop?: boolean;
}

function spotsFor({ row, isSlanted }: NameRequest): Spot[] {
  if (!isSlanted) return [...NEAR, ...FAR];
  return row?.isLevel ? [...SLANTED, ...SPOKE, ...ASKEW] : [...NEAR, ...SPOKE, ...FAR, ...ASKEW];
}

/** Finds a name the first clear place by its chair, in the fullest spelling that has one, and takes that floor. */
export function placeTag(request: NameRequest, taken: Obstacles, scale: number): NameTag | null {
  const { table, chair, spellings, row, mayLieOnTop } = request;
  const em = nameSize(scale) / scale;
  const rim = Math.max(CHAIR / 2, 5 / scale) + PADDING_EMS * em;

  function tagAt({ lines, width, height }: Layout, spot: Spot): NameTag | null {
    const block = { width: width * em, height: height * em };
    // A thicker name would take its neighbour's place.
    const thickest =
      row && (spot.isSlanted || !row.isLevel)
        ? row.pitch * Math.cos((spot.bearing * Math.PI) / 180)
        : Infinity;
    if (block.height > thickest && (lines.length > 1 || spot.isSlanted)) return null;
    const reach = rim + spot.lines * LINE_HEIGHT * em;
    const shape = shapeAt(
      spot.isOnTop ? { ...chair, rotation: chair.rotation + 180 } : chair,
      spot,
      reach,
      block,
    );
    if (!taken.isClear(shape, table, STRANGER_EMS * em, spot.isOnTop ? topsOf(table) : [])) return null;
    if (spot.lines === 0) return { lines, shape, isOnTop: spot.isOnTop };
    const behind = (by: number): RoomPoint => fromFrame(chair, { x: 0, y: -by });
    const path = {
      ...behind((rim + reach) / 2),
      rotation: chair.rotation,
      round: false,
      width: 1,
      height: reach - rim,
    };
    if (!taken.isClear(path)) return null;
    taken.add(path, table);
    return { lines, shape, leader: [behind(rim), behind(reach)] };
  }

  const choices = [...spotsFor(request), ...(mayLieOnTop ? ON_TOP : [])];
  for (const layouts of spellings)
    for (const spot of choices)
      for (const layout of layouts) {
        const tag = tagAt(layout, spot);
        if (!tag) continue;
        taken.add(tag.shape, table);
        return tag;
      }
  return null;
}
