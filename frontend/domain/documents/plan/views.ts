import { PAPER_PLAN } from '@/theme/paper';

import { guestsByTable, seatedAt } from '../../event/lookup';
import type { Guest, Table } from '../../event/schema';
import { type Camera, fitCamera } from '../../floorPlan/camera';
import { drawPlan, type PlanDrawing } from '../../floorPlan/drawing/drawPlan';
import { clamp, type Size } from '../../floorPlan/geometry';
import { planBounds } from '../../floorPlan/items';
import { tablesInOrder } from '../../floorPlan/tableOrder';
import type { PrintJob } from '../job';
import { arePiled, boundsOf, cutInTwo, fitsPage } from './areas';

/** What one page shows. */
export interface PlanPage extends PlanDrawing {
  camera: Camera;
  tables: readonly Table[];
}

/** Scales are in points a centimetre. */
const CLOSEST = 1.1;
/** At this scale the usual aisle is wide enough for two names, one from the table on each side. */
const DETAIL_SCALE = 0.5;
/** Below this scale, type of the smallest size is so wide that names stray from their chairs. */
const FARTHEST_NAMED = 0.24;
/** Points kept free at the edges, for the names of the outermost chairs. */
const NAME_MARGIN = 42;
const EDGE_MARGIN = 14;
const SMALLEST_NAME = 7;

function draw(
  { doc, t }: PrintJob,
  frame: Size,
  tables: readonly Table[],
  camera: Camera,
  nameSize?: number,
): PlanPage {
  const names = nameSize ? { size: nameSize } : undefined;
  const view = { camera, frame, medium: 'paper', colours: PAPER_PLAN, t, names } as const;
  return { ...drawPlan({ ...doc, tables: [...tables] }, view), camera, tables };
}

/** The first camera at which every name stands at its chair, in type as large as suits its scale. */
function withEveryName(
  job: PrintJob,
  frame: Size,
  tables: readonly Table[],
  cameras: Camera[],
): PlanPage | null {
  if (arePiled(tables)) return null;
  for (const camera of cameras.filter(({ scale }) => scale >= FARTHEST_NAMED)) {
    const largest = clamp(Math.round(camera.scale * 17), SMALLEST_NAME, 12);
    for (const size of new Set([largest, Math.floor((largest + SMALLEST_NAME) / 2), SMALLEST_NAME])) {
      const page = draw(job, frame, tables, camera, size);
      if (page.namesLeftOut.length === 0) return page;
    }
  }
  return null;
}

function detailsOf(job: PrintJob, frame: Size, tables: readonly Table[]): PlanPage[] {
  if (!tables.some((table) => guestsByTable(job.doc.guests).has(table.id))) return [];
  // A table by itself cannot be divided, so it gets more tries, from farther off.
  const cameras = (tables.length === 1 ? [1, 2, 3] : [1]).map((margins) =>
    fitCamera(boundsOf(tables), frame, margins * NAME_MARGIN, CLOSEST),
  );
  const span = (points: number): number => (points - 2 * NAME_MARGIN) / DETAIL_SCALE;
  const floor = { width: span(frame.width), height: span(frame.height) };
  const page =
    tables.length === 1 || fitsPage(tables, floor) ? withEveryName(job, frame, tables, cameras) : null;
  if (page) return [page];
  if (tables.length > 1) return cutInTwo(tables, floor).flatMap((half) => detailsOf(job, frame, half));
  const [closest] = cameras;
  if (closest.scale >= FARTHEST_NAMED) return [draw(job, frame, tables, closest, SMALLEST_NAME)];
  const seated = seatedAt(job.doc, tables[0].id);
  return [{ ...draw(job, frame, tables, closest), namesLeftOut: [...seated] }];
}

/**
 * The whole room on one page when every name fits there at 7 pt or more. Otherwise the room without
 * names, then areas close enough to read. `unplaced` are the guests of tables that even a page of
 * their own cannot label, such as one of thirty with very long names.
 */
export function planViews(
  job: PrintJob,
  frame: Size,
): { room: PlanPage; details: PlanPage[]; unplaced: Guest[] } {
  const { tables } = job.doc;
  const cameras = [EDGE_MARGIN, 2 * EDGE_MARGIN, NAME_MARGIN].map((margin) =>
    fitCamera(planBounds(job.doc), frame, margin, CLOSEST),
  );
  const named = withEveryName(job, frame, tables, cameras);
  if (named) return { room: named, details: [], unplaced: [] };

  const rank = new Map(tablesInOrder(job.doc, job.t.language).map((table, index) => [table, index]));
  const firstTable = (page: PlanPage): number =>
    Math.min(...page.tables.map((table) => rank.get(table) ?? 0));
  const details = detailsOf(job, frame, tables).sort((a, b) => firstTable(a) - firstTable(b));
  return {
    room: draw(job, frame, tables, cameras[0]),
    details,
    unplaced: details.flatMap(({ namesLeftOut }) => namesLeftOut),
  };
}
