import type { EventDocument, Guest, Table } from '../../event/schema';
import { boxesMeet, grow, shapeOf } from '../geometry';
import { type Floor, footprintOf, itemBounds, type PlanItem } from '../items';
import { drawElements } from './drawElements';
import { drawFloor } from './drawFloor';
import { drawMarks, inflate } from './drawMarks';
import { drawNames } from './drawNames';
import { drawTables } from './drawTables';
import type { Primitive } from './primitives';
import { Sketch } from './sketch';
import { floorInView, type PlanView } from './view';

export interface PlanDrawing {
  primitives: Primitive[];
  /** Guests at the tables drawn whose names found no clear space at the size asked for. */
  namesLeftOut: Guest[];
}

/** Labels, badges and squeezed-in chairs reach this many points past an item's bounds. */
const OVERHANG = 40;

function lightUp(sketch: Sketch, tables: readonly Table[], view: PlanView): void {
  const { colours } = view;
  sketch.shape({ fill: colours.ground, fillOpacity: 0.62 }, shapeOf(floorInView(view)));
  const glow = { fill: colours.action, fillOpacity: 0.16, stroke: colours.action, strokeWidth: 2 };
  for (const table of tables) sketch.shape(glow, inflate(footprintOf(table), sketch.span(3)), 46);
}

/** The one drawing of a floor plan, which the screen and the printed page both render. */
export function drawPlan(plan: Floor & Pick<EventDocument, 'guests'>, view: PlanView): PlanDrawing {
  const sketch = new Sketch(view.camera);
  const visible = grow(floorInView(view), sketch.span(OVERHANG));
  const shows = (item: PlanItem): boolean => boxesMeet(visible, itemBounds(item));
  const elements = plan.roomElements.filter(shows);
  const tables = plan.tables.filter(shows);
  const isLit = (table: Table): boolean => view.litTableIds?.has(table.id) ?? false;
  const [lit, unlit] = [tables.filter(isLit), tables.filter((table) => !isLit(table))];

  drawFloor(sketch, plan.room, view);
  const labels = [
    ...drawElements(sketch, elements, plan.room, view),
    ...drawTables(sketch, unlit, plan.guests, view),
  ];
  if (view.litTableIds) {
    lightUp(sketch, lit, view);
    labels.push(...drawTables(sketch, lit, plan.guests, view));
  }
  const namesLeftOut = drawNames(sketch, tables, plan.guests, labels, view);
  if (view.medium === 'screen') drawMarks(sketch, [...elements, ...tables], view);
  return { primitives: sketch.primitives, namesLeftOut };
}
