import type { Room, RoomElement } from '../../event/schema';
import { type Box, boxAround, clamp, type Size, uprightSize } from '../geometry';
import { bodyOf, itemName } from '../items';
import { roomFor } from './fit';
import type { Sketch } from './sketch';
import { balanceLines, LINE_HEIGHT, textWidth, widestLine } from './textWidth';
import { lineWeight, type PlanView, SMALLEST_LABEL } from './view';

const ICON_EMS = 1.7;
const MARGIN_EMS = 0.6;
/** In points across. On screen a smaller element is only its colour. */
const SMALLEST_CAPTIONED = 7;

/** In ems. */
interface Layout extends Size {
  lines: string[];
  iconBeside: boolean;
}

/** The icon above the name, beside it, or above the name in two lines. */
function layoutsFor(name: string): Layout[] {
  const stacked = (lines: string[]): Layout => ({
    lines,
    iconBeside: false,
    width: widestLine(lines, 1, true),
    height: ICON_EMS + lines.length * LINE_HEIGHT,
  });
  const beside = {
    lines: [name],
    iconBeside: true,
    width: textWidth(name, 1, true) + ICON_EMS,
    height: LINE_HEIGHT,
  };
  return [stacked([name]), beside, stacked(balanceLines(name, 2))];
}

/** The icon inside, and the name under the element, or over it where it would cross the wall. */
function drawCaptionOutside(sketch: Sketch, element: RoomElement, room: Room | null, view: PlanView): Box[] {
  const across = Math.min(element.width, element.height) * view.camera.scale;
  if (across < SMALLEST_CAPTIONED && view.medium === 'screen') return [];
  const size = SMALLEST_LABEL[view.medium];
  const fill = view.colours.elements[element.kind];
  sketch.icon(element.kind, element, clamp(across * 0.8, size / 2, 2 * size), fill);
  const reach = uprightSize(bodyOf(element)).height / 2 + sketch.span(0.8 * size);
  const crossesWall = room && Math.abs(element.y + reach - room.depth) < sketch.span(size);
  const at = { x: element.x, y: element.y + (crossesWall ? -reach : reach) };
  return [sketch.tag(itemName(element, view.t), at, { size, bold: true, fill }, view.colours.floor)];
}

/** Returns the floor that the icon and name cover. */
function drawCaption(sketch: Sketch, element: RoomElement, room: Room | null, view: PlanView): Box[] {
  const { x, y, kind } = element;
  const smallest = SMALLEST_LABEL[view.medium];
  const sizeFor = ({ width, height, iconBeside }: Layout): number => {
    const block = { width: width + MARGIN_EMS, height: height + (iconBeside ? MARGIN_EMS / 2 : MARGIN_EMS) };
    return Math.min(1.5 * smallest, roomFor(block, bodyOf(element)) * view.camera.scale);
  };
  const layouts = layoutsFor(itemName(element, view.t));
  const layout =
    layouts.find((option) => sizeFor(option) >= 1.2 * smallest) ??
    layouts.find((option) => sizeFor(option) >= smallest);
  if (!layout) return drawCaptionOutside(sketch, element, room, view);

  const size = sizeFor(layout);
  const em = sketch.span(size);
  const style = { size, bold: true, fill: view.colours.elements[kind] };
  const box = boxAround(element, { width: layout.width * em, height: layout.height * em });
  if (layout.iconBeside) {
    sketch.icon(kind, { x: box.minX + 0.7 * em, y }, 1.3 * size, style.fill);
    sketch.text(layout.lines[0], { x: x + (ICON_EMS / 2) * em, y }, style);
  } else {
    sketch.icon(kind, { x, y: box.minY + (ICON_EMS / 2) * em }, ICON_EMS * size, style.fill);
    layout.lines.forEach((line, index) =>
      sketch.text(line, { x, y: box.minY + (ICON_EMS + (index + 0.5) * LINE_HEIGHT) * em }, style),
    );
  }
  return [box];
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
  return elements.flatMap((element) => drawCaption(sketch, element, room, view));
}
