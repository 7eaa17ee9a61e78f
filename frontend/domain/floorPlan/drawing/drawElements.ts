import type { Room, RoomElement } from '../../event/schema';
import { type Box, boxAround, clamp, type Size } from '../geometry';
import { bodyOf, itemName } from '../items';
import { roomFor } from './fit';
import type { Sketch } from './sketch';
import { textWidth } from './textWidth';
import { lineWeight, type PlanView, SMALLEST_LABEL } from './view';

const ICON_EMS = 1.7;
const MARGIN_EMS = 0.7;
const SMALLEST_ICON = 7;

/** The icon above the name where there is space, else beside it, else alone. Returns the floor that they cover. */
function drawCaption(sketch: Sketch, element: RoomElement, room: Room | null, view: PlanView): Box {
  const { x, y, kind } = element;
  const name = itemName(element, view.t);
  const colour = view.colours.elements[kind];
  const nameEms = textWidth(name, 1, true);
  const smallest = SMALLEST_LABEL[view.medium];
  const sizeFor = ({ width, height }: Size): number =>
    Math.min(
      smallest * 1.5,
      roomFor({ width: width + MARGIN_EMS, height: height + MARGIN_EMS / 3 }, bodyOf(element)) *
        view.camera.scale,
    );
  const stacked = { width: nameEms, height: ICON_EMS + 1.8 };
  const inline = { width: nameEms + ICON_EMS, height: 1.4 };
  const block = sizeFor(stacked) >= Math.min(smallest * 1.2, sizeFor(inline)) ? stacked : inline;
  const size = Math.max(smallest, sizeFor(block));
  const em = sketch.span(size);
  const style = { size, bold: true, fill: colour };

  if (sizeFor(block) >= smallest) {
    if (block === stacked) {
      sketch.icon(kind, { x, y: y - 0.65 * em }, ICON_EMS * size, colour);
      sketch.text(name, { x, y: y + 0.95 * em }, style);
    } else {
      sketch.icon(kind, { x: x - (nameEms / 2 + 0.15) * em, y }, 1.3 * size, colour);
      sketch.text(name, { x: x + (ICON_EMS / 2) * em, y }, style);
    }
    return boxAround(element, { width: block.width * em, height: block.height * em });
  }

  const across = Math.min(element.width, element.height) * view.camera.scale;
  if (across < SMALLEST_ICON && view.medium === 'screen') return boxAround(element, { width: 0, height: 0 });
  const iconSize = clamp(across * 0.8, smallest / 2, ICON_EMS * smallest);
  sketch.icon(kind, element, iconSize, colour);
  // The name hangs below the icon, past the element's edge, or above it where it would cross the wall.
  const reach = sketch.span(Math.min(across / 2, iconSize) + 0.75 * size);
  const drop = room && Math.abs(y + reach - room.depth) < em ? -reach : reach;
  sketch.text(name, { x, y: y + drop }, style);
  return boxAround({ x, y: y + drop / 2 }, { width: nameEms * em, height: reach + 1.5 * em });
}

/** Returns the floor that the captions cover. */
export function drawElements(
  sketch: Sketch,
  elements: readonly RoomElement[],
  room: Room | null,
  view: PlanView,
): Box[] {
  for (const element of elements) {
    const colour = view.colours.elements[element.kind];
    const open = element.kind === 'danceFloor' || element.kind === 'kidsArea';
    sketch.shape({ fill: view.colours.floor }, bodyOf(element), 20);
    sketch.shape(
      {
        fill: colour,
        fillOpacity: 0.11,
        stroke: colour,
        strokeOpacity: 0.7,
        strokeWidth: 1.25 * lineWeight(view),
        // Open floor is dashed; furniture is solid.
        ...(open && { strokeDasharray: '5 4' }),
      },
      bodyOf(element),
      20,
    );
  }
  return elements.map((element) => drawCaption(sketch, element, room, view));
}
