import type { Table } from '../event/schema';
import { fromFrame, type Pose, type Shape, type Size } from './geometry';
import { SHAPE_UNITS } from './shapes';
import { CHAIR, type Edge, type Form, type Pen, type ShapeUnit, squareOf } from './shapes/unit';

export { CHAIR };

export type TableForm = Form & Pick<Table, 'shape'>;

/** A chair's centre, and the direction of its back: 0 is up, as for the first chair of an unturned table. */
export type ChairPose = Pose;

export const shapeUnit = ({ shape }: Pick<Table, 'shape'>): ShapeUnit => SHAPE_UNITS[shape];

/** Dragging a table's size through many values must not grow the cache for ever. */
const MOST_FORMS = 1_000;

/** Caches by a table's form, which most of a room's tables share. */
export function cachedByForm<Output>(compute: (table: TableForm) => Output): (table: TableForm) => Output {
  const cache = new Map<string, Output>();
  return ({ shape, seats, sides, width, height }) => {
    const key = `${shape} ${seats} ${sides} ${width} ${height}`;
    if (!cache.has(key)) {
      if (cache.size >= MOST_FORMS) cache.clear();
      cache.set(key, compute({ shape, seats, sides, width, height }));
    }
    return cache.get(key) as Output;
  };
}

/** The smallest top round which the chairs stand without touching. */
export const smallestSize = cachedByForm((table) => shapeUnit(table).smallest(table, table.seats));

function sizeForChairs(table: TableForm, count: number): Size {
  const unit = shapeUnit(table);
  const [usual, least] = [unit.usual(table), unit.smallest(table, count)];
  const width = Math.max(least.width, table.width ?? usual.width);
  const height = Math.max(least.height, table.height ?? usual.height);
  return unit.dimensions.length > 1 ? { width, height } : squareOf(width);
}

/** The top's size: the planner's own, as far as the chairs allow, or else the usual one. */
export const tableSize = cachedByForm((table) => sizeForChairs(table, table.seats));

/** The chairs along each edge, in the table's own frame. */
export const edgesOf = cachedByForm((table): Edge[] =>
  shapeUnit(table).edges(table, tableSize(table), table.seats),
);

/** The chair indexes along each edge. A round or one-sided table has one edge. */
export function chairEdges(table: TableForm): number[][] {
  let next = 0;
  return edgesOf(table).map(({ chairs }) => chairs.map(() => next++));
}

/** Chairs past a table's seats stand off its corners, further out at each turn. */
function cornerChairs(table: TableForm, count: number): ChairPose[] {
  const { width, height } = tableSize(table);
  return Array.from({ length: count }, (_, index) => {
    const [right, down] = [index % 4 === 1 || index % 4 === 2 ? 1 : -1, index % 4 < 2 ? -1 : 1];
    const x = right * ((width + CHAIR) / 2 + CHAIR * Math.floor(index / 4));
    return { x, y: (down * (height + CHAIR)) / 2, rotation: right * (90 + down * 45) };
  });
}

function chairsInOwnFrame(table: TableForm, count: number): ChairPose[] {
  const own = edgesOf(table);
  const isSqueezed = own.length === 1 && count > table.seats;
  const edges = isSqueezed ? shapeUnit(table).edges(table, sizeForChairs(table, count), count) : own;
  const chairs = edges.flatMap((edge) => edge.chairs);
  return [...chairs, ...cornerChairs(table, count - chairs.length)];
}

/**
 * The chairs in the room, clockwise round the table. A `count` past the table's seats adds chairs: off
 * the corners where it has them, so that nobody loses their side or end, and otherwise squeezed in.
 */
export function chairPositions(table: TableForm & Pose, count: number = table.seats): ChairPose[] {
  return chairsInOwnFrame(table, count).map((chair) => {
    const { x, y } = fromFrame(table, chair);
    return { x, y, rotation: chair.rotation + table.rotation };
  });
}

/** A shape given in a table's own frame, as it stands in the room. */
export const inRoom = (table: Pose, shape: Shape): Shape => ({
  ...shape,
  ...fromFrame(table, shape),
  rotation: table.rotation,
});

export function drawTop(pen: Pen, table: TableForm & Pose): void {
  const [unit, size] = [shapeUnit(table), tableSize(table)];
  if (unit.outline) pen.polygon(unit.outline(size).map((corner) => fromFrame(table, corner)));
  else pen.shape(inRoom(table, unit.tops(size)[0]));
}
