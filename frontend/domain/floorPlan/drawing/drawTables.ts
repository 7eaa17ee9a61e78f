import { groupBy, guestsByTable } from '../../event/lookup';
import type { Guest, Table } from '../../event/schema';
import { chairsAt } from '../chairs';
import { categoriesAmong } from '../colouring';
import { clamp, fromFrame, type RoomPoint, type Shape } from '../geometry';
import { topsOf } from '../items';
import type { Pen } from '../shapes/unit';
import { CHAIR, drawTop } from '../tableLayout';
import { drawChairs, lookOf } from './drawChairs';
import { shoulderOf } from './drawMarks';
import { dotPainter, inkOf, PLAIN_LOOK } from './looks';
import type { Paint } from './primitives';
import type { Sketch } from './sketch';
import { lineWeight, type PlanView, showsChairs, surfaceOf } from './view';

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
    const surface = surfaceOf(table, view.camera.scale);
    let filled = 0;
    for (const [stroke, { length }] of groupBy(seated, (guest) => inkOf(lookOf(guest, view), view.colours))) {
      const paint = paints.get(stroke) ?? { stroke, strokeWidth };
      paints.set(stroke, paint);
      drawRimPart(sketch, paint, surface, filled / whole, (filled + length) / whole);
      filled += length;
    }
  }
}

/** A rim is colour alone, so each table also bears the dot of the category that most of its guests are in. */
function drawEmblems(
  sketch: Sketch,
  tables: readonly Table[],
  guests: readonly Guest[],
  view: PlanView,
): void {
  const { colouring, colours, camera } = view;
  if (!colouring?.categories.some(({ look }) => typeof look.ink === 'number')) return;
  const radius = sketch.span(clamp(camera.scale * 40, 2.5, 5.5));
  const ground = { fill: colours.floor };
  const drawDot = dotPainter(sketch, colours, radius, 1);
  for (const table of tables) {
    const looks = categoriesAmong(colouring, guestsByTable(guests).get(table.id) ?? []).map(
      ({ category }) => category.look,
    );
    const look = looks.find((one) => one !== PLAIN_LOOK);
    if (!look) continue;
    const at = shoulderOf(surfaceOf(table, camera.scale), -1);
    sketch.circle(ground, at, radius * 1.35);
    drawDot(look, at);
  }
}

function topPen(sketch: Sketch, view: PlanView, cornerRadius: number): Pen {
  const { tableTop, tableEdge } = view.colours;
  const paint = { fill: tableTop, stroke: tableEdge, strokeWidth: 1.25 * lineWeight(view) };
  return {
    shape: (shape) => sketch.shape(paint, shape, cornerRadius),
    polygon: (corners) => sketch.polygon(paint, corners),
  };
}

export function drawTableTops(sketch: Sketch, tables: readonly Table[], view: PlanView): void {
  const pen = topPen(sketch, view, 10);
  for (const table of tables) drawTop(pen, table);
}

export function drawTables(
  sketch: Sketch,
  tables: readonly Table[],
  guests: readonly Guest[],
  view: PlanView,
): void {
  const { scale } = view.camera;
  const near = tables.filter((table) => showsChairs(table, scale));
  const far = tables.filter((table) => !showsChairs(table, scale));
  drawTableTops(sketch, near, view);
  drawChairs(
    sketch,
    near.flatMap((table) => chairsAt(table, guests)),
    view,
  );
  const pen = topPen(sketch, view, CHAIR / 2);
  for (const table of far)
    if (topsOf(table).length > 1) drawTop(pen, table);
    else pen.shape(surfaceOf(table, scale));
  drawRims(sketch, far, guests, view);
  drawEmblems(sketch, far, guests, view);
}
