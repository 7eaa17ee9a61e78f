import { type Size, sizeOf } from '../../floorPlan/geometry';
import { planBounds } from '../../floorPlan/items';
import { stretch, type Work } from '../../work';
import type { PrintJob } from '../job';
import { type PageColumns, pour, type Run } from '../lists/flow';
import { columnsIn, fillColumns, type Grid, gridOf } from '../lists/list';
import { type Block, type ListLook, type ListSection, setSection } from '../lists/rows';
import { type Box, inset, isLargePaper, type Page } from '../page/paper';
import { LEADING, SMALLEST_NAME } from '../type/lines';
import { cameraIn, type RoomPicture } from './drawRoom';
import { tableLabels, type TableLabels } from './tableLabels';
import { turned, turnedToFill, WORTH_TURNING } from './turn';

/** The least part of the page that the room's own rectangle covers, where its proportions allow. */
const LEAST_SHARE = 0.402;
/** Between the room and the list, in points. */
const GAP = 9;

export interface RoomAndList {
  /** Where both go, on the first page. Further pages have the same body. */
  body: Box;
  /** Points kept free round the room. */
  padding: number;
  /** The narrowest and the widest column worth trying, as multiples of the type size. */
  columnEms: [number, number];
  sections: (job: PrintJob, labels: TableLabels) => ListSection[];
  /** The job is the one whose room is drawn, which may have been turned. */
  draw: (job: PrintJob, picture: RoomPicture) => string;
}

interface Arrangement {
  job: PrintJob;
  /** The size of the room, in centimetres. */
  floor: Size;
  scale: number;
  look: ListLook;
  grid: Grid;
  keepWhole: boolean;
}

interface Rated extends Arrangement {
  merit: number;
}

const lookAt = (size: number): ListLook => ({ size, face: 'sans', air: (size - SMALLEST_NAME) * 0.04 });
/** The last resort before a second page. */
const TIGHTEST: ListLook = { ...lookAt(SMALLEST_NAME), air: -0.08 };
const gutterAt = (size: number): number => size * (0.8 + (size - SMALLEST_NAME) * 0.2);

function scaleForShare({ doc, page }: PrintJob): number {
  const { width, height } = sizeOf(planBounds(doc));
  return Math.sqrt((LEAST_SHARE * page.width * page.height) / (width * height));
}

/** From the room's share of the page to all of the body. */
function scaleRange(job: PrintJob, { body, padding }: RoomAndList): [least: number, most: number] {
  const most = cameraIn(planBounds(job.doc), inset(body, padding)).scale;
  return [Math.min(most, scaleForShare(job)), most];
}

/** The room takes the top of the leftmost columns, and the list runs under it and then beside it. */
function divide(
  { floor, scale, look, grid }: Arrangement,
  padding: number,
): { area: Box; columns: PageColumns } {
  const { body, perPage, width, gutter } = grid;
  const [across, down] = [floor.width, floor.height].map((length) => length * scale + 2 * padding);
  const covered = Math.min(perPage, Math.ceil((across + Math.max(GAP, gutter)) / (width + gutter)));
  const span = covered < perPage ? covered * (width + gutter) - Math.max(GAP, gutter) : body.width;
  const taken = new Array<number>(covered).fill(down + GAP);
  return {
    area: { ...body, width: span, height: down },
    columns: { perPage, height: body.height, taken, gap: look.size * (0.6 + look.air * 3) },
  };
}

function setRuns(
  job: PrintJob,
  section: ListSection,
  { look, grid, keepWhole }: Omit<Arrangement, 'scale'>,
): Run<Block> {
  return { ...setSection(section, grid.width, look, job.t('documents.paper.continued')), keepWhole };
}

/** A large room and large type, less what split tables and wrapped names cost: the first of each most. */
function meritOf(
  { job, scale, look }: Arrangement,
  runs: readonly Run<Block>[],
  blocks: readonly Block[],
): number {
  const rows = runs.reduce((sum, run) => sum + run.rows.length, 0);
  const splits = blocks.length - rows - runs.length;
  const wrapped = blocks.filter(({ isCramped }) => isCramped).length;
  const splitCost = splits && 0.08 + (0.3 * splits) / runs.length;
  const wrapCost = wrapped && 0.05 + (3 * wrapped) / rows;
  // Turned the wrong way, a long room cannot take its share of the page, which is worse than either.
  const shareCost = scale < scaleForShare(job) ? 1 : 0;
  return (scale * look.size ** 0.85) / (1 + splitCost + wrapCost + shareCost);
}

/** The largest room beside which these runs fit, and how good that page is; null if there is none. */
function largestRoom(
  trial: Omit<Arrangement, 'scale'>,
  runs: readonly Run<Block>[],
  sheet: RoomAndList,
  [least, most]: [number, number],
): Rated | null {
  const flowAt = (scale: number): Block[] | null => {
    const { columns } = pour(runs, divide({ ...trial, scale }, sheet.padding).columns);
    return columns.length <= trial.grid.perPage ? columns.flat().map(({ item }) => item) : null;
  };
  let [scale, blocks] = [least, flowAt(least)];
  if (!blocks) return null;
  for (let [tooLarge, next] = [most, most]; tooLarge - scale > most / 200; next = (scale + tooLarge) / 2) {
    const flowed = flowAt(next);
    if (flowed) [scale, blocks] = [next, flowed];
    else tooLarge = next;
  }
  const arrangement = { ...trial, scale };
  return { ...arrangement, merit: meritOf(arrangement, runs, blocks) };
}

/** Tries each type size and number of columns, with tables kept whole or not. */
function* bestOnOnePage(job: PrintJob, sheet: RoomAndList): Work<Rated | null> {
  const { body, columnEms } = sheet;
  const range = scaleRange(job, sheet);
  // Labels only lose their keys as the room grows, so these headings are the longest.
  const sections = sheet.sections(job, tableLabels(job, range[0]));
  const rows = sections.reduce((sum, section) => sum + section.rows.length + 1, 0);
  const floor = sizeOf(planBounds(job.doc));
  const free = body.width * body.height - floor.width * floor.height * range[0] ** 2;
  const sizes = [SMALLEST_NAME, 7.5, 8, 9, 10, ...(isLargePaper(job.settings.paper) ? [11, 12] : [])];
  let best: Rated | null = null;

  for (const [index, look] of [...sizes.map(lookAt), TIGHTEST].entries()) {
    if (look === TIGHTEST && best) break;
    const { size, air } = look;
    const [most, fewest] = columnEms.map((ems) => columnsIn(body, ems * size, gutterAt(size)));
    for (let perPage = most; perPage >= fewest; perPage--) {
      const grid = gridOf(body, perPage, gutterAt(size));
      if (rows * size * (LEADING + air) * grid.width > free) break;
      const trial = { job, floor, look, grid, keepWhole: true };
      const runs = sections.map((section) => setRuns(job, section, trial));
      for (const keepWhole of [true, false]) {
        yield index / sizes.length;
        const kept = runs.map((run) => ({ ...run, keepWhole }));
        const found = largestRoom({ ...trial, keepWhole }, kept, sheet, range);
        if (found && found.merit > (best?.merit ?? 0)) best = found;
      }
    }
  }
  return best;
}

/** The room as large as the page allows, and the list in comfortable type on as many pages as it needs. */
function overSeveralPages(given: PrintJob, sheet: RoomAndList): Arrangement {
  const job = turnedToFill(given, inset(sheet.body, sheet.padding));
  const size = isLargePaper(job.settings.paper) ? 10 : 8.5;
  const perPage = columnsIn(sheet.body, (sheet.columnEms[0] + 3) * size, gutterAt(size));
  const grid = gridOf(sheet.body, perPage, gutterAt(size));
  return {
    job,
    floor: sizeOf(planBounds(job.doc)),
    scale: scaleRange(job, sheet)[1],
    look: lookAt(size),
    grid,
    keepWhole: true,
  };
}

/** A room with a list beside it: on one page if any arrangement allows, and else with the list running on. */
export function* roomAndList(given: PrintJob, sheet: RoomAndList): Work<Page[]> {
  const upright = yield* stretch(bestOnOnePage(given, sheet), 0, 0.3);
  const sideways = yield* stretch(bestOnOnePage(turned(given), sheet), 0.3, 0.6);
  const gains = (measure: 'scale' | 'merit', times: number): boolean =>
    (sideways?.[measure] ?? 0) > (upright?.[measure] ?? 0) * times;
  const best = gains('scale', 1) && gains('merit', WORTH_TURNING) ? sideways : upright;
  const arrangement = best ?? overSeveralPages(given, sheet);
  const { job, scale, grid } = arrangement;

  const labels = tableLabels(job, scale);
  const sections = sheet.sections(job, labels);
  const runs: Run<Block>[] = [];
  for (const section of sections) {
    runs.push(setRuns(job, section, arrangement));
    yield 0.6 + (0.4 * runs.length) / sections.length;
  }
  const { area, columns } = divide(arrangement, sheet.padding);
  const camera = cameraIn(planBounds(job.doc), inset(area, sheet.padding), scale);
  return fillColumns([() => sheet.draw(job, { camera, labels })], runs, grid, columns).pages;
}
