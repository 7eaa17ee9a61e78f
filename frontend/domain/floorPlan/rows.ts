import { Clearance, COMFORTABLE, type Spacing, TIGHTEST } from './clearance';
import {
  type Box,
  centreOf,
  grow,
  type RoomPoint,
  type Shape,
  type Size,
  sizeOf,
  uprightSize,
} from './geometry';
import { bodyOf, type Floor, itemsOf, type PlanItem, roomBounds } from './items';

/** Equal cells, row by row from a top left corner. A cell holds a table and the gap to the next. */
interface Lattice {
  corner: RoomPoint;
  cell: Size;
  columns: number;
  rows: number;
}

type Spots = (RoomPoint | undefined)[];

export interface Rows {
  /** A centre for each table, in the order given. */
  spots: RoomPoint[];
  spacing: Spacing;
  /** How many found no space between the walls, and stand below them. */
  outside: number;
}

/** Where rows stand when there are no walls: about `x`, and either from `y` down or about `y`. */
export interface Anchor extends RoomPoint {
  from: 'top' | 'centre';
}

const SPACINGS: Spacing[] = [COMFORTABLE, { tables: 135, walls: 95 }, { tables: 120, walls: 70 }, TIGHTEST];
const FINE_STEPS = 6;
/** Width over depth of rows with no walls, which suits an upright phone and page. */
const OPEN_FLOOR_ASPECT = 0.8;

/** The pitch of the ordinary tables. One much larger, such as a head table, takes several cells. */
function cellFor(tables: readonly Shape[], gap: number): Size {
  const pitch = (side: keyof Size): number => {
    const lengths = tables.map((table) => uprightSize(table)[side]).sort((a, b) => a - b);
    const median = lengths[Math.floor(lengths.length / 2)];
    return 2 * Math.ceil((Math.max(...lengths.filter((length) => length <= 1.5 * median)) + gap) / 2);
  };
  return { width: pitch('width'), height: pitch('height') };
}

function spanOf(table: Shape, cell: Size, gap: number): { across: number; down: number } {
  const { width, height } = uprightSize(table);
  const cells = (length: number, pitch: number): number => Math.ceil((length + gap) / pitch - 1e-9);
  return { across: cells(width, cell.width), down: cells(height, cell.height) };
}

function cellsNeeded(tables: readonly Shape[], cell: Size, gap: number): number {
  return tables
    .map((table) => spanOf(table, cell, gap))
    .reduce((sum, span) => sum + span.across * span.down, 0);
}

/** Gives each table in turn the first cells, in reading order, where it stands clear. */
function fill(
  lattice: Lattice,
  tables: readonly Shape[],
  fixed: readonly PlanItem[],
  spacing: Spacing,
): Spots {
  const { corner, cell, columns, rows } = lattice;
  const clearance = new Clearance(fixed, spacing);
  // Cells that refused a table will refuse the next of its size.
  const resumeAt = new Map<string, number>();
  return tables.map((table) => {
    const { across, down } = spanOf(table, cell, spacing.tables);
    const kind = `${table.width} ${table.height} ${table.rotation} ${table.round}`;
    if (across > columns) return undefined;
    for (let index = resumeAt.get(kind) ?? 0; index < columns * (rows - down + 1); index++) {
      resumeAt.set(kind, index + 1);
      if ((index % columns) + across > columns) continue;
      const spot = {
        x: Math.round(corner.x + ((index % columns) + across / 2) * cell.width),
        y: Math.round(corner.y + (Math.floor(index / columns) + down / 2) * cell.height),
      };
      if (!clearance.allows({ ...table, ...spot }, true)) continue;
      clearance.take({ ...table, ...spot }, true);
      return spot;
    }
    return undefined;
  });
}

const areaWithin = (walls: Box, spacing: Spacing): Box => grow(walls, spacing.tables / 2 - spacing.walls);

function centredIn(area: Box, cell: Size, columns: number, rows: number): Lattice {
  const { x, y } = centreOf(area);
  return {
    corner: { x: x - (columns * cell.width) / 2, y: y - (rows * cell.height) / 2 },
    cell,
    columns,
    rows,
  };
}

/** True grids, the neatest first: centred blocks that grow, then the room edge to edge, then blocks against a wall. */
function* gridsIn(walls: Box, tables: readonly Shape[], spacing: Spacing): Generator<Lattice> {
  const area = areaWithin(walls, spacing);
  const { width, height } = sizeOf(area);
  const cell = cellFor(tables, spacing.tables);
  const [mostColumns, mostRows] = [Math.floor(width / cell.width), Math.floor(height / cell.height)];
  if (mostColumns <= 0 || mostRows <= 0) return;
  const cells = cellsNeeded(tables, cell, spacing.tables);
  let columns = Math.min(mostColumns, cells, Math.ceil(Math.sqrt((cells * mostColumns) / mostRows)));
  let rows = Math.min(mostRows, Math.ceil(cells / columns));
  for (;;) {
    if (columns * rows >= cells) yield centredIn(area, cell, columns, rows);
    if (columns === mostColumns && rows === mostRows) break;
    if (rows === mostRows || (columns < mostColumns && columns / mostColumns <= rows / mostRows)) columns++;
    else rows++;
  }
  const spread = { width: width / columns, height: height / rows };
  yield centredIn(area, spread, columns, rows);
  if (columns * rows < cells) return;
  // Rows that shift towards one end can clear a dance floor or a stage that centred ones touch.
  for (const across of [cell.width, spread.width]) {
    const lattice = centredIn(area, { width: across, height: cell.height }, columns, rows);
    for (const y of [area.minY, area.maxY - rows * cell.height])
      yield { ...lattice, corner: { ...lattice.corner, y } };
  }
}

/** Small steps, which find space where no grid does, though not in straight rows. */
function* stepsIn(walls: Box, tables: readonly Shape[], spacing: Spacing): Generator<Lattice> {
  const area = areaWithin(walls, spacing);
  const cell = cellFor(tables, spacing.tables);
  const step = { width: cell.width / FINE_STEPS, height: cell.height / FINE_STEPS };
  const steps = (side: keyof Size): number => Math.max(0, Math.floor(sizeOf(area)[side] / step[side]));
  yield centredIn(area, step, steps('width'), steps('height'));
}

function onOpenFloor(tables: readonly Shape[], fixed: readonly PlanItem[], anchor: Anchor): RoomPoint[] {
  const gap = COMFORTABLE.tables;
  const cell = cellFor(tables, gap);
  const cells = cellsNeeded(tables, cell, gap);
  const allCells = cells + cellsNeeded(fixed.map(bodyOf), cell, gap);
  const columns = Math.max(
    Math.ceil(Math.sqrt((allCells * OPEN_FLOOR_ASPECT * cell.height) / cell.width)),
    ...tables.map((table) => spanOf(table, cell, gap).across),
  );
  const above = anchor.from === 'top' ? gap / 2 : (Math.ceil(cells / columns) * cell.height) / 2;
  const corner = { x: anchor.x - (columns * cell.width) / 2, y: anchor.y - above };
  return fill({ corner, cell, columns, rows: Infinity }, tables, fixed, COMFORTABLE) as RoomPoint[];
}

const placedCount = (spots: Spots): number => spots.filter(Boolean).length;

/** Lays tables out in rows round what already stands on the floor, as far apart as the walls allow. */
export function layRows(floor: Floor, tables: readonly Shape[], anchor: Anchor): Rows {
  const fixed = itemsOf(floor);
  if (tables.length === 0) return { spots: [], spacing: COMFORTABLE, outside: 0 };
  if (!floor.room) return { spots: onOpenFloor(tables, fixed, anchor), spacing: COMFORTABLE, outside: 0 };

  const walls = roomBounds(floor.room);
  let best: Spots = tables.map(() => undefined);
  for (const latticesIn of [gridsIn, stepsIn])
    for (const spacing of SPACINGS)
      for (const lattice of latticesIn(walls, tables, spacing)) {
        const spots = fill(lattice, tables, fixed, spacing);
        if (placedCount(spots) === tables.length) return { spots: spots as RoomPoint[], spacing, outside: 0 };
        if (placedCount(spots) > placedCount(best)) best = spots;
      }

  const leftOver = tables.filter((_, index) => !best[index]);
  const below = onOpenFloor(leftOver, fixed, {
    x: centreOf(walls).x,
    y: walls.maxY + COMFORTABLE.walls,
    from: 'top',
  });
  return {
    spots: best.map((spot) => spot ?? (below.shift() as RoomPoint)),
    spacing: TIGHTEST,
    outside: leftOver.length,
  };
}
