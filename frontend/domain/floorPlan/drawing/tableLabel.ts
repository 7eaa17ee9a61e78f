import { cachedBy, guestsByTable } from '../../event/lookup';
import type { Guest, Table } from '../../event/schema';
import { type Box, boxAround, clamp, type RoomPoint, type Shape, shapeOf, type Size } from '../geometry';
import { footprintsOf, itemBounds } from '../items';
import { numberOf } from '../tableNames';
import { roomFor } from './fit';
import { figuresWidth } from './glyphs';
import { Obstacles } from './obstacles';
import type { Sketch, TextStyle } from './sketch';
import { balanceLines, LINE_HEIGHT, shortened, textWidth, widestLine } from './textWidth';
import { type PlanView, SMALLEST_LABEL, surfaceOf } from './view';

/** A way to label a top, with its size in ems. */
interface Wording extends Size {
  title: string[];
  /** Where the seats taken stand, as "7/8". */
  count: 'under' | 'beside' | null;
  /** The title is a number, which stays legible when small. */
  isFigures: boolean;
  /** In points. */
  smallest: number;
}

const COUNT_GAP_EMS = 0.5;
const SMALLEST = { words: SMALLEST_LABEL.screen, cutWords: 8.5, twoFigures: 7, figures: 5 };
/** Figures leave no room for accents or tails. */
const FIGURES_LINE = 0.95;
const WIDEST_CAPTION = 220;
/** With more tables in view than this, numbers stand for their names, since texts are slow to draw. */
const CROWD = 48;

/** Every number counts as two digits or more, so that Table 9 and Table 10 are worded alike. */
const padded = (text: string): string => text.replace(/\b\d\b/, '00');

function wording(table: Table, title: string[], count: Wording['count'], smallest: number): Wording {
  const isFigures = title.every((line) => /^\d+$/.test(line));
  const line = isFigures ? FIGURES_LINE : LINE_HEIGHT;
  const titleWidth = isFigures
    ? figuresWidth(padded(title[0] ?? ''))
    : widestLine(title.map(padded), 1, true);
  const countWidth = count ? figuresWidth(`${table.seats}/${table.seats}`) : 0;
  const size =
    count === 'beside'
      ? { width: titleWidth + COUNT_GAP_EMS + countWidth, height: line }
      : { width: Math.max(titleWidth, countWidth), height: (title.length + (count ? 1 : 0)) * line };
  return { title, count, isFigures, smallest, ...size };
}

const withCount = (table: Table, title: string, smallest: number): Wording[] => [
  wording(table, [title], 'under', smallest),
  wording(table, [title], 'beside', smallest),
];

/** Each list runs from the fullest to the barest. */
const wordingsOf = cachedBy(
  (table: Table): Record<'whole' | 'numbered' | 'cut' | 'countAlone', Wording[]> => {
    const number = numberOf(table) ?? /^\d+$/.exec(table.name)?.[0];
    const whole = withCount(table, table.name, SMALLEST.words);
    if (number !== undefined) {
      const bare = wording(table, [`${number}`], null, SMALLEST.figures);
      return {
        whole,
        numbered: [...withCount(table, `${number}`, SMALLEST.twoFigures), bare],
        cut: [],
        countAlone: [],
      };
    }
    const cuts = [table.name, ...shortened(table.name, 2)];
    const countAlone = [wording(table, [], 'under', SMALLEST.figures)];
    return {
      whole: [
        ...whole,
        ...[2, 3].map((lines) => wording(table, balanceLines(table.name, lines), 'under', SMALLEST.words)),
      ],
      numbered: [],
      cut: [
        ...cuts.flatMap((title) => withCount(table, title, SMALLEST.cutWords)),
        ...cuts.map((title) => wording(table, [title], null, SMALLEST.cutWords)),
        ...countAlone,
      ],
      countAlone,
    };
  },
);

interface Fitted {
  wording: Wording;
  size: number;
}

function firstThatFits(options: readonly Wording[], surface: Shape, scale: number): Fitted | null {
  // The corners of a block of text are mostly blank, so they may poke past a round top.
  const fill = surface.round ? 1.05 : 0.92;
  for (const option of options) {
    const size = Math.min(clamp(scale * 26, 12, 15), roomFor(option, surface) * scale * fill);
    if (size >= option.smallest) return { wording: option, size };
  }
  return null;
}

function drawOnTop(
  sketch: Sketch,
  table: Table,
  taken: number,
  { wording: { title, count, isFigures, width, height }, size }: Fitted,
  view: PlanView,
): Box {
  const { colours, camera } = view;
  const em = sketch.span(size);
  const surface = surfaceOf(table, camera.scale);
  const box = boxAround(surface, { width: width * em, height: height * em });
  const write = (text: string, line: number, shift: number, style: TextStyle): void => {
    const y = box.minY + (line + 0.5) * (isFigures ? FIGURES_LINE : LINE_HEIGHT) * em;
    if (isFigures) sketch.figures(text, { x: surface.x + shift * em, y }, style);
    else sketch.text(text, { x: surface.x + shift * em, y }, style);
  };
  const seats = `${taken}/${table.seats}`;
  const isOverfull = taken > table.seats;
  const countStyle = { size, bold: isOverfull, fill: isOverfull ? colours.danger : colours.quietText };
  const titleStyle = { size, bold: true, fill: colours.text };
  if (count === 'beside') {
    const titleWidth = isFigures ? figuresWidth(title[0]) : textWidth(title[0], 1, true);
    write(title[0], 0, -(figuresWidth(seats) + COUNT_GAP_EMS) / 2, titleStyle);
    write(seats, 0, (titleWidth + COUNT_GAP_EMS) / 2, countStyle);
  } else {
    title.forEach((line, index) => write(line, index, 0, titleStyle));
    if (count) write(seats, title.length, 0, countStyle);
  }
  return box;
}

/** A name too long for its top stands under the table or over it, clear of every chair, if the floor is free. */
function drawCaption(sketch: Sketch, table: Table, taken: Obstacles, view: PlanView): Box | null {
  const size = clamp(view.camera.scale * 26, SMALLEST.words, 14);
  const em = sketch.span(size);
  const { minY, maxY } = itemBounds(table);
  // Guests' names come first beside the chairs.
  const off = (view.names ? 3 : 0.7) * em;
  const places: RoomPoint[] = [maxY + off, minY - off].map((y) => ({ x: table.x, y }));
  for (const text of [table.name, ...shortened(table.name, 7)]) {
    const width = textWidth(text, size, true);
    const isClear = (at: RoomPoint): boolean =>
      taken.isClear(shapeOf(boxAround(at, { width: sketch.span(width), height: em })));
    const place = width <= WIDEST_CAPTION && places.find(isClear);
    if (place)
      return sketch.tag(text, place, { size, bold: true, fill: view.colours.text }, view.colours.floor);
  }
  return null;
}

/**
 * Draws each table's name and seats taken, upright and as fully as they fit, and never over a chair.
 * Returns a function that labels some of `tables`, and gives the floor that their labels cover.
 */
export function tableLabeller(
  sketch: Sketch,
  tables: readonly Table[],
  guests: readonly Guest[],
  captions: readonly Box[],
  view: PlanView,
): (table: Table) => Box[] {
  const { scale } = view.camera;
  let obstacles: Obstacles | undefined;
  function takenFloor(): Obstacles {
    if (obstacles) return obstacles;
    obstacles = new Obstacles();
    for (const shape of [...tables.flatMap(footprintsOf), ...captions.map(shapeOf)]) obstacles.add(shape);
    return obstacles;
  }

  return (table) => {
    const { whole, numbered, cut, countAlone } = wordingsOf(table);
    const fit = (options: Wording[]): Fitted | null => firstThatFits(options, surfaceOf(table, scale), scale);
    const isCrowded = tables.length > CROWD && numbered.length > 0;
    const plain = (isCrowded ? null : fit(whole)) ?? fit(numbered);
    const mayCaption = !plain && cut.length > 0 && table !== view.closeUp?.table;
    const caption = mayCaption ? drawCaption(sketch, table, takenFloor(), view) : null;
    if (caption) takenFloor().add(shapeOf(caption));
    const fitted = plain ?? fit(caption ? countAlone : cut);
    const taken = guestsByTable(guests).get(table.id)?.length ?? 0;
    return [caption, fitted && drawOnTop(sketch, table, taken, fitted, view)].filter((box) => box !== null);
  };
}
