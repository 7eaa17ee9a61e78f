import { PAPER, PAPER_PLAN, PAPER_PLAN_FADED } from '@/theme/paper';

import type { Table } from '../../event/schema';
import { type Camera, fitCamera, toScreen } from '../../floorPlan/camera';
import { type Chair, chairsAt } from '../../floorPlan/chairs';
import { drawElements } from '../../floorPlan/drawing/drawElements';
import { drawFloor } from '../../floorPlan/drawing/drawFloor';
import { drawTableTops } from '../../floorPlan/drawing/drawTables';
import type { Paint } from '../../floorPlan/drawing/primitives';
import { Sketch } from '../../floorPlan/drawing/sketch';
import type { PlanView } from '../../floorPlan/drawing/view';
import { type Box as FloorBox, clamp, fromFrame, sizeOf } from '../../floorPlan/geometry';
import { CHAIR } from '../../floorPlan/tableLayout';
import type { PrintJob } from '../job';
import { drawMark, type Mark, markWidth } from '../page/mark';
import type { Box } from '../page/paper';
import { placed, text } from '../page/svg';
import { type MealMarks, NO_MARKS } from './mealMarks';
import { drawNameTag, type NameTag } from './nameTags';
import { primitivesToSvg } from './primitives';
import { drawTableLabel, readable, type TableLabel, type TableLabels } from './tableLabels';

/** The closest scale, in points a centimetre. */
const CLOSEST = 1.8;

export const CHAIR_PAINTS = {
  taken: { fill: PAPER_PLAN.confirmed, stroke: PAPER.ink, strokeWidth: 0.45 },
  empty: { fill: PAPER.white, stroke: PAPER_PLAN.emptyChair, strokeWidth: 0.45, strokeDasharray: '0.9 1.1' },
  first: { fill: PAPER.ink },
  plain: { fill: PAPER.white, stroke: PAPER.ink, strokeWidth: 0.45 },
} satisfies Record<string, Paint>;

const chairNumberSize = (scale: number): number => Math.min(12, CHAIR * scale * 0.68);

/** In a room too large for a number on every chair, each table's first chair is black. */
export const numbersChairs = (scale: number): boolean => chairNumberSize(scale) >= 4;

const markSize = (scale: number): number => clamp(scale * 32, 6, 10);

export interface RoomPicture {
  camera: Camera;
  labels: TableLabels;
  /** The tables that are drawn in full, where that is not all; `faded` are only hinted at. */
  tables?: readonly Table[];
  faded?: readonly Table[];
  tags?: ReadonlyMap<Table, NameTag[]>;
  /** For tables with no tags, whose marks stand by themselves. */
  marks?: MealMarks;
  /** For the set-up sheet: chairs say nothing of guests, and the floor has a grid. */
  isBare?: boolean;
  /** Where the page shows only a part of the room. */
  clip?: Box;
}

/** The camera that centres some floor in a part of the page. */
export function cameraIn(floor: FloorBox, area: Box, closest = CLOSEST): Camera {
  const { scale, left, top } = fitCamera(floor, area, 0, closest);
  return { scale, left: left + area.x, top: top + area.y };
}

export function onPage(camera: Camera, box: FloorBox): Box {
  const { left, top } = toScreen(camera, { x: box.minX, y: box.minY });
  const { width, height } = sizeOf(box);
  return { x: left, y: top, width: width * camera.scale, height: height * camera.scale };
}

const viewOf = ({ t, page }: PrintJob, camera: Camera): PlanView => ({
  camera,
  frame: page,
  medium: 'paper',
  colours: PAPER_PLAN,
  t,
});

/** The floor that the captions of the room's elements cover at a scale. */
export function captionsAt(job: PrintJob, scale: number): FloorBox[] {
  const camera = { scale, left: 0, top: 0 };
  return drawElements(new Sketch(camera), job.doc.roomElements, job.doc.room, viewOf(job, camera));
}

function chairNumber(chair: Chair, camera: Camera): string {
  const size = chairNumberSize(camera.scale);
  const { left, top } = toScreen(camera, chair);
  const color = chair.guest ? PAPER.ink : PAPER.quiet;
  return text(String(chair.seatIndex + 1), left, top + size * 0.32, size, {
    face: 'sans',
    color,
    anchor: 'middle',
  });
}

/** A badge on the chair's back. A wide one lies along it, to keep clear of the chair across the aisle. */
function chairMark(mark: Mark, chair: Chair, camera: Camera): string {
  const size = markSize(camera.scale);
  const width = markWidth(mark, size);
  const reach = CHAIR / 2 + (size * 0.38) / camera.scale;
  const { left, top } = toScreen(camera, fromFrame(chair, { x: 0, y: -reach }));
  return placed(
    drawMark(mark, -width / 2, 0, size),
    left,
    top,
    width > size * 1.1 ? readable(chair.rotation) : 0,
  );
}

/** Walls, elements and table tops are the screen's own drawing; chairs and words are set for paper. */
export function drawRoom(job: PrintJob, picture: RoomPicture): string {
  const { doc } = job;
  const { camera, labels, tables = doc.tables, faded = [], tags, marks = NO_MARKS, isBare } = picture;
  const view = viewOf(job, camera);
  const sketch = new Sketch(camera);
  const isNumbered = !isBare && numbersChairs(camera.scale);
  const chairsOf = (table: Table): Chair[] => chairsAt(table, isBare ? [] : doc.guests);
  const paintOf = ({ guest, seatIndex }: Chair): Paint => {
    if (isBare) return CHAIR_PAINTS.plain;
    if (!isNumbered && seatIndex === 0) return CHAIR_PAINTS.first;
    return guest ? CHAIR_PAINTS.taken : CHAIR_PAINTS.empty;
  };

  drawFloor(sketch, doc.room, isBare && doc.room ? { ...view, units: 'metric' } : view);
  drawElements(sketch, doc.roomElements, doc.room, view);
  const hint = { stroke: PAPER_PLAN_FADED.tableEdge, strokeWidth: 0.45 };
  drawTableTops(sketch, faded, { ...view, colours: PAPER_PLAN_FADED });
  for (const chair of faded.flatMap(chairsOf)) sketch.circle(hint, chair, CHAIR / 2 - 1.5);
  const names = tables.flatMap((table) => tags?.get(table) ?? []);
  const hasCards = names.some(({ isCard }) => isCard);
  // No wall or outline runs through a name.
  const patch = { fill: PAPER.white };
  if (!hasCards) for (const { shape } of names) sketch.shape(patch, shape);
  drawTableTops(sketch, tables, view);
  const chairs = tables.flatMap(chairsOf).filter(({ guest }) => !(guest && hasCards));
  for (const chair of chairs) sketch.circle(paintOf(chair), chair, CHAIR / 2 - 1.5);
  if (hasCards) for (const { shape } of names) sketch.shape(CHAIR_PAINTS.taken, shape, 10);

  const marked = (isNumbered ? tables : [])
    .filter((table) => !tags?.has(table))
    .flatMap(chairsOf)
    .flatMap((chair) => {
      const mark = chair.guest && marks.brief(chair.guest);
      return mark ? [{ chair, mark }] : [];
    })
    // Where chairs touch, an allergy lies on top.
    .sort((a, b) => +a.mark.alert - +b.mark.alert);
  return [
    primitivesToSvg(sketch.primitives, picture.clip),
    ...(isNumbered ? chairs.map((chair) => chairNumber(chair, camera)) : []),
    ...tables.map((table) => drawTableLabel(labels.get(table) as TableLabel, table, camera)),
    ...names.map((tag) => drawNameTag(tag, camera)),
    ...marked.map(({ mark, chair }) => chairMark(mark, chair, camera)),
  ].join('');
}
