import type { Room } from '../../event/schema';
import { type Box, shapeOf } from '../geometry';
import { roomBounds } from '../items';
import { roundLength, type Units } from '../units';
import type { Sketch } from './sketch';
import { floorInView, lineWeight, type PlanView } from './view';

const WIDEST_SQUARE = 64;

function drawGrid(sketch: Sketch, area: Box, units: Units, view: PlanView): void {
  const step = roundLength(sketch.span(WIDEST_SQUARE), units);
  const paint = { stroke: view.colours.grid, strokeWidth: lineWeight(view) };
  for (let x = Math.ceil(area.minX / step) * step; x < area.maxX; x += step)
    sketch.line(paint, { x, y: area.minY }, { x, y: area.maxY });
  for (let y = Math.ceil(area.minY / step) * step; y < area.maxY; y += step)
    sketch.line(paint, { x: area.minX, y }, { x: area.maxX, y });
}

/** The floor, its grid and the walls. With no walls, the grid runs on in every direction. */
export function drawFloor(sketch: Sketch, room: Room | null, view: PlanView): void {
  const visible = floorInView(view);
  const walls = room ? roomBounds(room) : visible;
  const area = {
    minX: Math.max(visible.minX, walls.minX),
    minY: Math.max(visible.minY, walls.minY),
    maxX: Math.min(visible.maxX, walls.maxX),
    maxY: Math.min(visible.maxY, walls.maxY),
  };
  if (room) sketch.shape({ fill: view.colours.floor }, shapeOf(walls));
  if (view.units && area.minX < area.maxX && area.minY < area.maxY) drawGrid(sketch, area, view.units, view);
  if (room) sketch.shape({ stroke: view.colours.wall, strokeWidth: 2.5 * lineWeight(view) }, shapeOf(walls));
}
