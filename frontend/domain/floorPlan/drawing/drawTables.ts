import { guestsByTable } from '../../event/lookup';
import type { Guest, Table } from '../../event/schema';
import { chairsAt } from '../chairs';
import { type Box, boxesMeet, clamp, fromFrame, type RoomPoint, type Shape } from '../geometry';
import { bodyOf, footprintOf, itemBounds } from '../items';
import { CHAIR } from '../tableLayout';
import { drawChairs } from './drawChairs';
import type { Paint } from './primitives';
import type { Sketch } from './sketch';
import { drawTableLabel, type IsClear } from './tableLabel';
import { lineWeight, type PlanView, showsChairs } from './view';

/** A `share` of a shape's outline: clockwise from the top of a disc, or along a rectangle from its left end. */
function drawFilledRim(sketch: Sketch, paint: Paint, shape: Shape, share: number): void {
  if (share >= 1) sketch.shape(paint, shape, CHAIR / 2);
  else if (share > 0 && shape.round) sketch.arc(paint, shape, shape.width / 2, 0, 360 * share);
  else if (share > 0) {
    const length = shape.width - CHAIR;
    const along = (part: number): RoomPoint =>
      fromFrame(shape, { x: length * (part - 0.5), y: shape.height / 2 });
    sketch.line(paint, along(0), along(share));
  }
}

/** Returns the floor that the labels cover. */
export function drawTables(
  sketch: Sketch,
  tables: readonly Table[],
  guests: readonly Guest[],
  view: PlanView,
): Box[] {
  const { colours } = view;
  const taken = (table: Table): number => guestsByTable(guests).get(table.id)?.length ?? 0;
  const top = { fill: colours.tableTop, stroke: colours.tableEdge, strokeWidth: 1.25 * lineWeight(view) };
  const near = tables.filter((table) => showsChairs(table, view));
  const far = tables.filter((table) => !showsChairs(table, view));

  for (const table of near) sketch.shape(top, bodyOf(table), 10);
  // From afar a table and its chairs are one shape, whose rim fills as the seats do.
  const rim = { stroke: colours.confirmed, strokeWidth: clamp(view.camera.scale * 16, 1, 2.5) };
  for (const table of far) sketch.shape(top, footprintOf(table), CHAIR / 2);
  for (const table of far) drawFilledRim(sketch, rim, footprintOf(table), taken(table) / table.seats);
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
