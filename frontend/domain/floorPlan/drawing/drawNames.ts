import { cachedBy } from '../../event/lookup';
import type { Guest, Table } from '../../event/schema';
import { fullName, isChinese } from '../../guests/names';
import { BoxIndex } from '../boxIndex';
import { type Chair, chairsAt } from '../chairs';
import {
  type Box,
  boxAround,
  boxHolds,
  boxOf,
  centreOf,
  clamp,
  disc,
  fromFrame,
  gapBetween,
  grow,
  type Shape,
  shapeOf,
  type Size,
  turn,
} from '../geometry';
import { bodyOf } from '../items';
import { CHAIR } from '../tableLayout';
import type { Sketch } from './sketch';
import { balanceLines, LINE_HEIGHT, widestLine } from './textWidth';
import { DETAIL, floorInView, lineWeight, type PlanView } from './view';

/** Where a name may stand: degrees round from the chair's back, and lines of text further out. */
const NEAR_SPOTS = [0, 10, -10, 180].map((bearing) => ({ bearing, lines: 0 }));
const FAR_SPOTS = [
  { bearing: 0, lines: 2.2 },
  { bearing: 35, lines: 0 },
  { bearing: -35, lines: 0 },
  { bearing: 0, lines: 4.4 },
];
const PADDING_EMS = 0.15;
/** From this many characters, a name may take more than two lines. */
const LONG_NAME = 14;
/** A name keeps this far from another table's chairs and names, so that nobody doubts whose it is. */
const STRANGER_EMS = 0.9;

/** A name in lines, with its size in ems. */
interface Layout extends Size {
  lines: string[];
}

const layOut = (lines: string[]): Layout => ({
  lines,
  width: widestLine(lines, 1) + 2 * PADDING_EMS,
  height: lines.length * LINE_HEIGHT,
});

const wholeName = cachedBy((guest: Guest): Layout[] => {
  const name = fullName(guest);
  const counts = isChinese(name) && name.length <= 4 ? [1] : name.length > LONG_NAME ? [2, 1, 3, 5] : [2, 1];
  return counts.map((count) => layOut(balanceLines(name, count)));
});

function isInLevelRow(chair: Chair, table: Table): boolean {
  const isAtEnd = table.shape === 'rect' && (chair.rotation - table.rotation) % 180 !== 0;
  return table.shape !== 'round' && !isAtEnd && Math.abs(turn({ x: 0, y: 1 }, chair.rotation).x) < 0.6;
}

/** The ways to write a name, from the fullest. Paper takes only the whole name. */
function* spellings(guest: Guest, chair: Chair, table: Table, view: PlanView): Generator<Layout[]> {
  if (view.medium === 'paper') return yield wholeName(guest);
  const initial = (text: string | null): string => [...(text ?? '')][0] ?? '';
  const initials = [layOut([initial(guest.firstName) + initial(guest.lastName)])];
  if (view.camera.scale >= DETAIL.names) yield wholeName(guest);
  // From further off, a name has one line, and chairs side by side in a level row have space for initials only.
  else if (isInLevelRow(chair, table)) return yield initials;
  else if (table.shape !== 'round') yield wholeName(guest).filter(({ lines }) => lines.length === 1);
  if (guest.lastName && !isChinese(guest.lastName))
    yield [layOut([`${guest.firstName} ${initial(guest.lastName)}.`])];
  yield [layOut([guest.firstName])];
  yield initials;
}

/** The box that touches the chair's rim on the given bearing. */
function boxBeside(chair: Chair, bearing: number, reach: number, block: Size): Box {
  const direction = turn({ x: 0, y: -1 }, chair.rotation + bearing);
  // Stretched, so that on all but the straightest bearings the box's corner is what touches.
  const lean = (part: number): number => clamp(part * 2, -1, 1);
  const stretch = 1 / Math.max(Math.abs(lean(direction.x)), Math.abs(lean(direction.y)));
  return boxAround(
    {
      x: chair.x + direction.x * reach + (lean(direction.x) * stretch * block.width) / 2,
      y: chair.y + direction.y * reach + (lean(direction.y) * stretch * block.height) / 2,
    },
    block,
  );
}

/**
 * Writes each guest's name beside their chair, clear of chairs, other tables, labels and other names.
 * Returns the guests for whom there was no space.
 */
export function drawNames(
  sketch: Sketch,
  tables: readonly Table[],
  guests: readonly Guest[],
  labels: readonly Box[],
  view: PlanView,
): Guest[] {
  if (!view.names) return [];
  const { size, tableIds } = view.names;
  const em = sketch.span(size);
  const page = view.medium === 'paper' ? floorInView(view) : null;
  const style = { size, bold: false, fill: view.colours.text };
  const leader = { stroke: view.colours.emptyChair, strokeWidth: lineWeight(view) };

  const taken = new BoxIndex<{ shape: Shape; owner?: Table }>(150);
  const take = (shape: Shape, owner?: Table): void => taken.add(boxOf(shape), { shape, owner });
  const seating = tables.map((table) => ({ table, chairs: chairsAt(table, guests) }));
  for (const label of labels) take(shapeOf(label));
  for (const { table, chairs } of seating) {
    take(bodyOf(table), table);
    for (const chair of chairs) take(disc(chair, CHAIR), table);
  }

  function write(
    { lines, width, height }: Layout,
    chair: Chair,
    table: Table,
    spot: (typeof NEAR_SPOTS)[number],
  ): boolean {
    const block = { width: width * em, height: height * em };
    const rim = CHAIR / 2 + PADDING_EMS * em;
    const reach = rim + spot.lines * LINE_HEIGHT * em;
    const box = boxBeside(chair, spot.bearing, reach, block);
    const shape = shapeOf(box);
    const ownTop = bodyOf(table);
    if (page && !boxHolds(page, box)) return false;
    const blocked = taken.some(grow(box, STRANGER_EMS * em), (other) => {
      const wanted = other.owner && other.owner !== table ? STRANGER_EMS * em : 0;
      return other.shape !== ownTop && gapBetween(shape, other.shape) < wanted;
    });
    if (blocked) return false;
    take(shape, table);
    if (spot.lines > 0)
      sketch.line(leader, fromFrame(chair, { x: 0, y: -rim }), fromFrame(chair, { x: 0, y: -reach }));
    lines.forEach((line, index) =>
      sketch.text(line, { x: centreOf(box).x, y: box.minY + (index + 0.5) * LINE_HEIGHT * em }, style),
    );
    return true;
  }

  function place(guest: Guest, chair: Chair, table: Table): boolean {
    for (const layouts of spellings(guest, chair, table, view))
      for (const spots of [NEAR_SPOTS, FAR_SPOTS])
        if (spots.some((spot) => layouts.some((layout) => write(layout, chair, table, spot)))) return true;
    return false;
  }

  return seating
    .filter(({ table }) => !tableIds || tableIds.has(table.id))
    .flatMap(({ table, chairs }) =>
      chairs.flatMap((chair) => (chair.guest && !place(chair.guest, chair, table) ? [chair.guest] : [])),
    );
}
