import type { ElementKind, Room, RoomElement } from '../../event/schema';
import { type Box, boxAround, clamp, type Size, uprightSize } from '../geometry';
import { bodyOf, itemName } from '../items';
import { largestFirst } from '../stacking';
import { roomFor } from './fit';
import type { Paint } from './primitives';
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

/** These have no icon: their outline says all that the app knows of them. */
const isPlain = ({ kind }: RoomElement): boolean =>
  kind === 'pillar' || kind === 'roundItem' || kind === 'rectItem';

/** The icon above the name, beside it, or above the name in two lines. With no icon, the name in ever more lines. */
function layoutsFor(name: string, hasIcon: boolean): Layout[] {
  const stacked = (lines: string[]): Layout => ({
    lines,
    iconBeside: false,
    width: widestLine(lines, 1, true),
    height: (hasIcon ? ICON_EMS : 0) + lines.length * LINE_HEIGHT,
  });
  if (!hasIcon) return [1, 2, 3].map((lines) => stacked(balanceLines(name, lines)));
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
  const length = Math.max(element.width, element.height) * view.camera.scale;
  if ((isPlain(element) ? length : across) < SMALLEST_CAPTIONED && view.medium === 'screen') return [];
  const size = SMALLEST_LABEL[view.medium];
  const fill = view.colours.elements[element.kind];
  if (!isPlain(element)) sketch.icon(element.kind, element, clamp(across * 0.8, size / 2, 2 * size), fill);
  const reach = uprightSize(bodyOf(element)).height / 2 + sketch.span(0.8 * size);
  const crossesWall = room && Math.abs(element.y + reach - room.depth) < sketch.span(size);
  const name = itemName(element, view.t);
  const half = sketch.span(textWidth(name, size, true) / 2 + size / 2);
  // The name of something in a side wall moves into the room, where it is not cut off.
  const isInRoom = room && element.x >= 0 && element.x <= room.width;
  const at = {
    x: isInRoom ? clamp(element.x, half, room.width - half) : element.x,
    y: element.y + (crossesWall ? -reach : reach),
  };
  return [sketch.tag(name, at, { size, bold: true, fill }, view.colours.floor)];
}

/** Returns the floor that the icon and name cover. */
function drawCaption(sketch: Sketch, element: RoomElement, room: Room | null, view: PlanView): Box[] {
  const { x, y, kind } = element;
  if (kind === 'pillar') return element.name ? drawCaptionOutside(sketch, element, room, view) : [];
  const smallest = SMALLEST_LABEL[view.medium];
  const sizeFor = ({ width, height, iconBeside }: Layout): number => {
    const block = { width: width + MARGIN_EMS, height: height + (iconBeside ? MARGIN_EMS / 2 : MARGIN_EMS) };
    return Math.min(1.5 * smallest, roomFor(block, bodyOf(element)) * view.camera.scale);
  };
  const layouts = layoutsFor(itemName(element, view.t), !isPlain(element));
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
    if (!isPlain(element))
      sketch.icon(kind, { x, y: box.minY + (ICON_EMS / 2) * em }, ICON_EMS * size, style.fill);
    layout.lines.forEach((line, index) =>
      sketch.text(line, { x, y: box.maxY - (layout.lines.length - index - 0.5) * LINE_HEIGHT * em }, style),
    );
  }
  return [box];
}

function paintFor(kind: ElementKind, view: PlanView): Paint {
  const colour = view.colours.elements[kind];
  return {
    fill: colour,
    fillOpacity: kind === 'pillar' ? 0.75 : 0.11,
    stroke: colour,
    strokeOpacity: 0.7,
    strokeWidth: 1.25 * lineWeight(view),
    // Open floor is dashed; furniture is solid.
    ...((kind === 'danceFloor' || kind === 'kidsArea') && { strokeDasharray: '5 4' }),
  };
}

/** Returns the floor that the captions cover. */
export function drawElements(
  sketch: Sketch,
  elements: readonly RoomElement[],
  room: Room | null,
  view: PlanView,
): Box[] {
  const ground = { fill: view.colours.floor };
  const paints = new Map<ElementKind, Paint>();
  for (const element of largestFirst(elements)) {
    const paint = paints.get(element.kind) ?? paintFor(element.kind, view);
    paints.set(element.kind, paint);
    sketch.shape(ground, bodyOf(element), 20);
    sketch.shape(paint, bodyOf(element), isPlain(element) ? 6 : 20);
  }
  return elements.flatMap((element) => drawCaption(sketch, element, room, view));
}
