import type { Table } from '../../event/schema';
import { type Box, boxAround, clamp, type RoomPoint, type Shape, shapeOf, type Size } from '../geometry';
import { bodyOf, footprintOf, itemBounds } from '../items';
import { CHAIR } from '../tableLayout';
import { tableNumber } from '../tableNames';
import { roomFor } from './fit';
import type { Sketch } from './sketch';
import { balanceLines, LINE_HEIGHT, textWidth, widestLine } from './textWidth';
import { type PlanView, showsChairs, SMALLEST_LABEL } from './view';

interface Wording {
  title: string[];
  /** Seats taken, as "7/8". */
  count?: string;
  countBeside?: boolean;
}

type Fitted = [wording: Wording, size: number];

const COUNT_GAP_EMS = 0.5;
/** In points. */
const WIDEST_CAPTION = 220;

/** Every number counts as two digits or more, so that Table 9 and Table 10 are worded alike. */
const padded = (text: string): string => text.replace(/\b\d\b/, '00');

/** In ems. */
function measure({ title, count, countBeside }: Wording): Size {
  const titleWidth = widestLine(title.map(padded), 1, true);
  const countWidth = count ? textWidth(count, 1) : 0;
  return countBeside
    ? { width: titleWidth + COUNT_GAP_EMS + countWidth, height: LINE_HEIGHT }
    : { width: Math.max(titleWidth, countWidth), height: (title.length + (count ? 1 : 0)) * LINE_HEIGHT };
}

/** From the fullest to the barest. */
function* wordings(name: string, count: string): Generator<Wording> {
  const number = tableNumber(name);
  yield { title: [name], count };
  yield { title: [name], count, countBeside: true };
  if (number === null) {
    yield { title: balanceLines(name, 2), count };
    for (const lines of [1, 2, 3, 4]) yield { title: balanceLines(name, lines) };
  } else {
    yield { title: [String(number)], count };
    yield { title: [String(number)], count, countBeside: true };
    yield { title: [String(number)] };
  }
}

function* shortenings(name: string): Generator<Wording> {
  if (tableNumber(name) !== null) return;
  const letters = [...name];
  for (const kept of [24, 16, 12, 9, 7, 5, 4, 3, 2])
    if (kept < letters.length) yield { title: [`${letters.slice(0, kept).join('').trim()}…`] };
}

function firstThatFits(options: Iterable<Wording>, shape: Shape, view: PlanView): Fitted | null {
  const smallest = SMALLEST_LABEL[view.medium];
  const { scale } = view.camera;
  // Among guests' names the label keeps small, since those with no space outside are written on the top.
  const onScreen = view.names ? view.names.size + 1 : clamp(scale * 26, 12, 15);
  const preferred = view.medium === 'paper' ? clamp(scale * 24, 7, 14) : onScreen;
  // The corners of a block of text are mostly blank, so they may poke past a round top.
  const fill = shape.round ? 1.08 : 0.92;
  for (const wording of options) {
    const size = Math.min(preferred, roomFor(measure(wording), shape) * scale * fill);
    if (size >= smallest) return [wording, size];
  }
  return null;
}

/** Whether a box of floor is clear of other tables and their labels. */
export type IsClear = (box: Box) => boolean;

/** A long table too thin for its label has it underneath, clear of the chairs, if the floor there is free. */
function drawLabelBelow(
  sketch: Sketch,
  table: Table,
  count: string,
  isClear: IsClear,
  view: PlanView,
): Box | null {
  const footprint = footprintOf(table);
  if (footprint.width < 2 * footprint.height) return null;
  const surface = showsChairs(table, view) ? bodyOf(table) : footprint;
  const size = clamp(view.camera.scale * 26, SMALLEST_LABEL.screen, 14);
  const em = sketch.span(size);
  // Up close, guests' names may need the top, and the floor just past its end.
  const holdsCount = !view.names && roomFor({ width: textWidth(count, 1), height: 1 }, surface) >= em;
  const at = { x: footprint.x, y: itemBounds(table).maxY + (view.names ? 2.4 : 1.1) * em };
  const names = [table.name, ...[...shortenings(table.name)].map(({ title }) => title[0])];
  const label = (holdsCount ? names : [`${table.name} · ${count}`, ...names]).find((text) => {
    const width = textWidth(text, size, true);
    return width <= WIDEST_CAPTION && isClear(boxAround(at, { width: sketch.span(width), height: em }));
  });
  if (!label) return null;
  const { text, quietText, floor } = view.colours;
  if (holdsCount) sketch.text(count, surface, { size, bold: false, fill: quietText });
  return sketch.tag(label, at, { size, bold: true, fill: text }, floor);
}

/** A table's name and seats taken, upright and as fully as they fit. Returns the floor that they cover. */
export function drawTableLabel(
  sketch: Sketch,
  table: Table,
  taken: number,
  isClear: IsClear,
  view: PlanView,
): Box | null {
  const footprint = footprintOf(table);
  const surface = showsChairs(table, view) ? bodyOf(table) : footprint;
  const whole = (shape: Shape): Fitted | null =>
    firstThatFits(wordings(table.name, `${taken}/${table.seats}`), shape, view);
  const lastResort = (): Fitted | null =>
    view.medium === 'paper'
      ? [{ title: balanceLines(table.name, 3) }, SMALLEST_LABEL.paper]
      : firstThatFits(shortenings(table.name), footprint, view);
  const onTop = whole(surface);
  // From afar, a number is label enough.
  const lacksWords = !onTop?.[0].count && (tableNumber(table.name) === null || showsChairs(table, view));
  const below =
    view.medium === 'screen' &&
    lacksWords &&
    drawLabelBelow(sketch, table, `${taken}/${table.seats}`, isClear, view);
  if (below) return below;
  // A name too long for the top hangs over its ends, and then over the chairs, on a plate of its own.
  const overEnds = surface.round ? footprint : { ...surface, width: surface.width + 3 * CHAIR };
  const fitted = onTop ?? whole(overEnds) ?? whole(footprint) ?? lastResort();
  if (!fitted) return null;

  const [wording, size] = fitted;
  const { title, count, countBeside } = wording;
  const { colours } = view;
  const em = sketch.span(size);
  const block = measure(wording);
  const box = boxAround(surface, { width: block.width * em, height: block.height * em });
  if (!onTop) sketch.shape({ fill: colours.tableTop }, shapeOf(box), em / 3);

  const titleStyle = { size, bold: true, fill: colours.text };
  const overfull = taken > table.seats && view.medium === 'screen';
  const countStyle = { size, bold: overfull, fill: overfull ? colours.danger : colours.quietText };
  const lineAt = (index: number, shift = 0): RoomPoint => ({
    x: surface.x + shift * em,
    y: box.minY + (index + 0.5) * LINE_HEIGHT * em,
  });
  if (count && countBeside) {
    sketch.text(title[0], lineAt(0, -(textWidth(count, 1) + COUNT_GAP_EMS) / 2), titleStyle);
    sketch.text(count, lineAt(0, (textWidth(title[0], 1, true) + COUNT_GAP_EMS) / 2), countStyle);
  } else {
    title.forEach((line, index) => sketch.text(line, lineAt(index), titleStyle));
    if (count) sketch.text(count, lineAt(title.length), countStyle);
  }
  return box;
}
