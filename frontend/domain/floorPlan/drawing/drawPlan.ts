import type { EventDocument, Table } from '../../event/schema';
import { type Box, shapeOf } from '../geometry';
import type { Floor } from '../items';
import { closeUpTags } from './closeUp';
import { drawElements } from './drawElements';
import { drawFloor } from './drawFloor';
import { drawMarks, drawOutlines } from './drawMarks';
import { drawNames } from './drawNames';
import { drawTables } from './drawTables';
import { spellingsOf } from './nameTags';
import type { Primitive } from './primitives';
import { Sketch } from './sketch';
import { tableLabeller } from './tableLabel';
import { floorInView, itemsInView, type PlanView } from './view';

/** Tables whose centres share a square this wide, in centimetres, are one heap. */
const HEAP_WIDTH = 50;
const SHOWN_OF_HEAP = 2;

/** Leaves out the tables at the bottom of a heap, which nobody can see. */
function unburied(tables: readonly Table[]): Table[] {
  const heights = new Map<number, number>();
  const isShown = ({ x, y }: Table): boolean => {
    const heap = Math.round(x / HEAP_WIDTH) * 65_536 + Math.round(y / HEAP_WIDTH);
    const above = heights.get(heap) ?? 0;
    heights.set(heap, above + 1);
    return above < SHOWN_OF_HEAP;
  };
  return [...tables].reverse().filter(isShown).reverse();
}

/** The floor plan as the screen shows it. */
export function drawPlan(
  plan: Floor & Pick<EventDocument, 'guests'>,
  view: PlanView,
): { primitives: Primitive[] } {
  const { colours, litTableIds, closeUp } = view;
  const sketch = new Sketch(view.camera);
  const elements = itemsInView(plan.roomElements, view);
  const inView = itemsInView(plan.tables, view);
  const lit = unburied(inView.filter((table) => litTableIds?.has(table.id)));
  const unlit = unburied(inView.filter((table) => !litTableIds?.has(table.id)));
  const tables = [...unlit, ...lit];

  drawFloor(sketch, plan.room, view);
  const labels: Box[] = drawElements(sketch, elements, plan.room, view);
  drawMarks(sketch, elements, view);
  const label = tableLabeller(sketch, tables, plan.guests, [...labels], view);
  const close = closeUp
    ? [...closeUpTags(closeUp, plan.guests, view.camera.scale, spellingsOf)].filter((tag) => tag !== null)
    : [];
  // The sheet names the table of a close-up, so its guests have the first claim on its top.
  const unlabelled = close.some((tag) => tag.isOnTop) ? closeUp?.table : undefined;
  const drawLayer = (some: readonly Table[]): void => {
    drawTables(sketch, some, plan.guests, view);
    labels.push(...some.filter((table) => table !== unlabelled).flatMap(label));
    drawMarks(sketch, some, view);
  };
  drawLayer(unlit);
  if (litTableIds) {
    sketch.newLayer();
    sketch.shape(
      { fill: closeUp ? colours.floor : colours.ground, fillOpacity: closeUp ? 0.78 : 0.66 },
      shapeOf(floorInView(view)),
    );
    if (!closeUp) drawOutlines(sketch, lit, { fill: colours.action, fillOpacity: 0.2 }, 4);
    drawLayer(lit);
  }
  drawNames(sketch, tables, plan.guests, labels, close, view);
  return { primitives: sketch.primitives };
}
