import { PAPER, PAPER_PLAN_FADED } from '@/theme/paper';

import { groupBy, needsSeat } from '../../event/lookup';
import type { Guest } from '../../event/schema';
import { toScreen } from '../../floorPlan/camera';
import { chairsAt } from '../../floorPlan/chairs';
import { DOT_RADIUS } from '../../floorPlan/drawing/drawChairs';
import { drawPlan } from '../../floorPlan/drawing/drawPlan';
import type { Primitive } from '../../floorPlan/drawing/primitives';
import { boxesMeet, clamp, grow, type Size } from '../../floorPlan/geometry';
import { itemBounds } from '../../floorPlan/items';
import { fullName } from '../../guests/names';
import { chairNumber, headCount, type PrintJob, tablesWithGuests } from '../job';
import { listPages } from '../lists/list';
import { frame } from '../page/frame';
import type { Box } from '../page/paper';
import { element, placed, rect, stroke, text } from '../page/svg';
import { textWidth } from '../type/measure';
import { boundsOf } from './areas';
import { legend, LEGEND_HEIGHT, locator, onPage, roomSize } from './legend';
import { primitivesToSvg } from './primitives';
import { type PlanPage, planViews } from './views';

const SMALLEST_NUMBER = 5;

/** The numbers that the lists give the chairs, where the dots are large enough to carry them. */
function chairNumbers({ doc }: PrintJob, { camera, tables }: PlanPage): string {
  const size = Math.min(10, DOT_RADIUS * 1.15 * camera.scale);
  if (size < SMALLEST_NUMBER) return '';
  return tables
    .flatMap((table) => chairsAt(table, doc.guests))
    .map((chair) => {
      const { left, top } = toScreen(camera, chair);
      const color = chair.guest ? PAPER.white : PAPER.quiet;
      return text(String(chair.seatIndex + 1), left, top + size * 0.35, size, {
        face: 'sans',
        color,
        anchor: 'middle',
      });
    })
    .join('');
}

/** On the overview, a frame round each area with the page that shows it. */
function areaFrames({ t }: PrintJob, room: PlanPage, details: readonly PlanPage[]): string {
  const areas = details.map(({ tables }) => onPage(room.camera, grow(boundsOf(tables), 12)));
  const frames = areas.map((area) =>
    rect(area, { ...stroke(PAPER.quiet, 0.5), 'stroke-dasharray': '2.5 2', rx: 3 }),
  );
  // A tag stands in the aisle above its area, which is narrow in a very large room.
  const size = clamp(room.camera.scale * 50, SMALLEST_NUMBER, 7);
  const tags = areas.map(({ x, y }, index) => {
    const label = t('documents.paper.onPage', { page: index + 2 });
    const tag = {
      x,
      y: y - size * 1.3,
      width: textWidth(label, 'bold', size) + size * 0.8,
      height: size * 1.3,
    };
    return (
      rect(tag, { fill: PAPER.ink, rx: 1.5 }) +
      text(label, x + size * 0.4, y - size * 0.32, size, { face: 'bold', color: PAPER.white })
    );
  });
  return [...frames, ...tags].join('');
}

/** A detail page shows the tables around its area faintly, and drops a caption that its edge would cut. */
function detailPrimitives({ doc, t }: PrintJob, page: PlanPage, size: Size): Primitive[] {
  const area = boundsOf(page.tables);
  const others = {
    room: null,
    roomElements: [],
    guests: [],
    tables: doc.tables.filter((table) => !boxesMeet(area, itemBounds(table))),
  };
  const faded = drawPlan(others, {
    camera: page.camera,
    frame: size,
    medium: 'paper',
    colours: PAPER_PLAN_FADED,
    t,
  });
  const isWhole = (primitive: Primitive): boolean => {
    if (primitive.type === 'path' || !primitive.bold) return true;
    const { x, y } = primitive;
    const half = textWidth(primitive.text, 'bold', primitive.size) / 2;
    return (
      x >= half && x + half <= size.width && y >= primitive.size && y + primitive.size / 4 <= size.height
    );
  };
  return [...faded.primitives.filter(({ type }) => type === 'path'), ...page.primitives.filter(isWhole)];
}

/** Names that found no space at their chairs follow as a list, by chair number. */
function unplacedPages(job: PrintJob, body: Box, unplaced: readonly Guest[]): string[] {
  if (unplaced.length === 0) return [];
  const atTable = groupBy(unplaced, (guest) => guest.tableId);
  const sections = tablesWithGuests(job).flatMap(({ table }) => {
    const rows = atTable.get(table.id)?.map((guest) => ({ lead: chairNumber(guest), name: fullName(guest) }));
    return rows ? [{ title: table.name, aside: job.t('documents.paper.byChair'), rows }] : [];
  });
  return listPages(job, body, sections, { columnEms: 18, keepSectionsWhole: true });
}

export function floorPlanPages(job: PrintJob): string[] {
  const { doc, t } = job;
  const unseated = doc.guests.filter(needsSeat).length;
  const summary = [
    headCount(job),
    ...(unseated ? [t('documents.paper.notShown', { count: unseated })] : []),
    ...roomSize(job),
  ];
  const { body, around } = frame(job, summary.join(' · '));
  const size = { width: body.width, height: body.height - LEGEND_HEIGHT };
  const { room, details, unplaced } = planViews(job, size);

  // A nested SVG clips the walls and furniture that run off a detail page.
  const sheet = (page: PlanPage, drawing: string, key = ''): string =>
    element('svg', { x: body.x, y: body.y, ...size }, drawing) +
    placed(legend(job, page.camera.scale, body.width) + key, body.x, body.y + size.height);

  return around([
    sheet(
      room,
      primitivesToSvg(room.primitives) +
        (details.length > 0 ? areaFrames(job, room, details) : chairNumbers(job, room)),
    ),
    ...details.map((page) =>
      sheet(
        page,
        primitivesToSvg(detailPrimitives(job, page, size)) + chairNumbers(job, page),
        locator(job, boundsOf(page.tables), body.width),
      ),
    ),
    ...unplacedPages(job, body, unplaced),
  ]);
}
