import { groupBy, guestsByTable } from '../../event/lookup';
import type { Guest, Table } from '../../event/schema';
import { chairsAt } from '../chairs';
import { type Box, boxesMeet, clamp, fromFrame, type RoomPoint, type Shape } from '../geometry';
import { footprintOf, itemBounds } from '../items';
import type { Pen } from '../shapes/unit';
import { CHAIR, drawTop } from '../tableLayout';
import { drawChairs, lookOf } from './drawChairs';
import { inkOf } from './looks';
import type { Paint } from './primitives';
import type { Sketch } from './sketch';
import { drawTableLabel, type IsClear } from './tableLabel';
import { lineWeight, type PlanView, showsChairs } from './view';

/** A stretch of a shape's outline, in shares: clockwise from the top of a disc, or along a rectangle's foot. */
function drawRimPart(sketch: Sketch, paint: Paint, shape: Shape, from: number, to: number): void {
  const along = (part: number): RoomPoint =>
    fromFrame(shape, { x: (shape.width - CHAIR) * (part - 0.5), y: shape.height / 2 });
  if (to - from >= 1) sketch.shape(paint, shape, CHAIR / 2);
  else if (shape.round) sketch.arc(paint, shape, shape.width / 2, 360 * from, 360 * to);
  else sketch.line(paint, along(from), along(to));
}

/** From afar a table's rim fills as its seats do, in the colours of those who sit there. */
function drawRims(sketch: Sketch, tables: readonly Table[], guests: readonly Guest[], view: PlanView): void {
  const strokeWidth = clamp(view.camera.scale * 26, 1.25, 3.5);
  const paints = new Map<string, Paint>();
  for (const table of tables) {
    const seated = guestsByTable(guests).get(table.id) ?? [];
    const whole = Math.max(table.seats, seated.length);
    let filled = 0;
    for (const [stroke, { length }] of groupBy(seated, (guest) => inkOf(lookOf(guest, view), view.colours))) {
      const paint = paints.get(stroke) ?? { stroke, strokeWidth };
      paints.set(stroke, paint);
      drawRimPart(sketch, paint, footprintOf(table), filled / whole, (filled + length) / whole);
      filled += length;
    }
  }
}

const topPaint = (view: PlanView): Paint => ({
  fill: view.colours.tableTop,
  stroke: view.colours.tableEdge,
  strokeWidth: 1.25 * lineWeight(view),
});

export function drawTableTops(sketch: Sketch, tables: readonly Table[], view: PlanView): void {
  const top = topPaint(view);
  const pen: Pen = {
    shape: (shape) => sketch.shape(top, shape, 10),
    polygon: (corners) => sketch.polygon(top, corners),
  };
  for (const table of tables) drawTop(pen, table);
}

/** Returns the floor that the labels cover. */
export function drawTables(
  sketch: Sketch,
  tables: readonly Table[],
  guests: readonly Guest[],
  view: PlanView,
): Box[] {
  const taken = (table: Table): number => guestsByTable(guests).get(table.id)?.length ?? 0;
  const top = topPaint(view);
  const near = tables.filter((table) => showsChairs(table, view));
  const far = tables.filter((table) => !showsChairs(table, view));

  drawTableTops(sketch, near, view);
  // From afar a table and its chairs are one shape.
  for (const table of far) sketch.shape(top, footprintOf(table), CHAIR / 2);
  drawRims(sketch, far, guests, view);
  const chairs = near.flatMap((table) => chairsAt(table, guests));
  drawChairs(sketch, chairs, view);
  const labels: Box[] = [];
  const isClear: IsClear = (box) =>
    !labels.some((label) => boxesMeet(box, label)) &&
    !tables.some((table) => boxesMeet(box, itemBounds(table)));
  for (const table of tables) {
    const label = drawTableLabel(sketch, table, taken(table), isClear, view);
    if (label) labels.push(label);
  }
  return labels;
}
