import { PAPER } from '@/theme/paper';

import { guestsByTable } from '../../event/lookup';
import type { Table } from '../../event/schema';
import { type Camera, visibleBox } from '../../floorPlan/camera';
import {
  type Box as FloorBox,
  boxesMeet,
  boxOf,
  clamp,
  grow,
  type Size,
  unite,
} from '../../floorPlan/geometry';
import { itemBounds, planBounds } from '../../floorPlan/items';
import { tablesInOrder } from '../../floorPlan/tableOrder';
import { stretch, type Work } from '../../work';
import type { PrintJob } from '../job';
import { listPages } from '../lists/list';
import { type Box, inset, type Page } from '../page/paper';
import { rect, stroke, text } from '../page/svg';
import { textWidth } from '../type/measure';
import { cutIntoPages, fitsPage } from './cutting';
import { cameraIn, captionsAt, drawRoom, onPage } from './drawRoom';
import type { Legend } from './legend';
import type { MealMarks } from './mealMarks';
import { alikeTables, NameTagger } from './nameTagger';
import { CARD_OVERLAP, type NameTag, type Placing, PLACINGS } from './nameTags';
import { guestSections, withNamesAtChairs } from './oneSheet';
import { tableLabels } from './tableLabels';
import { turnedToFill } from './turn';

const NAME_SIZE = 7.5;
/** Scales are in points a centimetre. */
const ATTEMPTS: [scale: number, placing: Placing][] = [
  [0.46, PLACINGS.levelBehind],
  [0.46, PLACINGS.onChair],
  [0.53, PLACINGS.onChair],
  [0.6, PLACINGS.onChair],
  [0.7, PLACINGS.onChair],
  [0.7, PLACINGS.behind],
  [0.9, PLACINGS.behind],
  [0.9, PLACINGS.onChair],
];
const MOST_ENLARGED = 1.6;
const MARGIN = 6;

/** A table with its names. */
interface Piece {
  table: Table;
  tags: NameTag[];
  box: FloorBox;
}

const floorShown = ({ width, height }: Size, scale: number): Size => ({
  width: width / scale,
  height: height / scale,
});

/** The first scale at which every table has its names and fits a page, or else the one at which most do. */
function* tagTables(job: PrintJob, area: Box, marks: MealMarks): Work<{ scale: number; pieces: Piece[] }> {
  const { doc } = job;
  const occupied = doc.tables.filter(({ id }) => guestsByTable(doc.guests).has(id));
  let best = { scale: ATTEMPTS[0][0], pieces: [] as Piece[] };
  for (const [index, [scale, placing]] of ATTEMPTS.entries()) {
    const step = <Result>(work: Work<Result>): Work<Result> =>
      stretch(work, index / ATTEMPTS.length, index / ATTEMPTS.length);
    const tagger = new NameTagger({
      doc,
      em: NAME_SIZE / scale,
      placing,
      marks,
      captions: captionsAt(job, scale),
    });
    for (const tables of alikeTables(occupied))
      if (!(yield* step(tagger.tag(tables)))) for (const table of tables) yield* step(tagger.tag([table]));
    // A table whose own name does not fit on it is left to the list, which explains its key.
    const labels = tableLabels(job, scale, placing.onChair ? CARD_OVERLAP : 0);
    const pieces = [...tagger.tags]
      .map(([table, tags]) => ({
        table,
        tags,
        box: unite([itemBounds(table), ...tags.map(({ shape }) => boxOf(shape))]),
      }))
      .filter(({ table, box }) => fitsPage(box, floorShown(area, scale)) && !labels.get(table)?.key);
    if (pieces.length > best.pieces.length) best = { scale, pieces };
    if (pieces.length === occupied.length) break;
  }
  return best;
}

/** On the overview, a frame round each area with the page that shows it. */
function areaFrames({ t }: PrintJob, camera: Camera, areas: readonly Piece[][]): string {
  const boxes = areas.map((pieces) =>
    onPage(camera, grow(unite(pieces.map(({ table }) => itemBounds(table))), 12)),
  );
  const frames = boxes.map((box) =>
    rect(box, { ...stroke(PAPER.quiet, 0.5), 'stroke-dasharray': '2.5 2', rx: 3 }),
  );
  // A tag stands in the aisle above its area, which is narrow in a very large room.
  const size = clamp(camera.scale * 50, 5, 7);
  const tags = boxes.map(({ x, y }, index) => {
    const label = t('documents.paper.onPage', { page: index + 2 });
    const width = textWidth(label, 'bold', size) + size * 0.8;
    return (
      rect({ x, y: y - size * 1.3, width, height: size * 1.3 }, { fill: PAPER.ink, rx: 1.5 }) +
      text(label, x + size * 0.4, y - size * 0.32, size, { face: 'bold', color: PAPER.white })
    );
  });
  return [...frames, ...tags].join('');
}

/**
 * The whole room, then areas with names at the chairs, all at one scale. A table whose names fit at no
 * scale is listed at the end. A room that holds all its names on one page needs no areas.
 */
export function* areaPages(given: PrintJob, legend: Legend, marks: MealMarks): Work<Page[]> {
  const body = legend.above;
  const area = inset(body, MARGIN);
  const job = turnedToFill(given, body);
  const { doc, t } = job;
  const named = yield* stretch(withNamesAtChairs(job, area, marks), 0, 0);
  if (named) return [() => drawRoom(job, named) + legend.draw(named.camera.scale)];

  const { scale: least, pieces } = yield* stretch(tagTables(job, area, marks), 0, 0.9);
  const rank = new Map(tablesInOrder(doc, t.language).map((table, index) => [table, index]));
  const firstTable = (shown: Piece[]): number => Math.min(...shown.map(({ table }) => rank.get(table) ?? 0));
  const areas = cutIntoPages(pieces, floorShown(area, least)).sort((a, b) => firstTable(a) - firstTable(b));
  const bounds = areas.map((shown) => unite(shown.map(({ box }) => box)));
  const scale = Math.min(least * MOST_ENLARGED, ...bounds.map((box) => cameraIn(box, area).scale));
  const tags = new Map(pieces.map((piece) => [piece.table, piece.tags]));

  const whole = cameraIn(planBounds(doc), area);
  const keys = tableLabels(job, whole.scale);
  const labels = tableLabels(job, scale, pieces[0]?.tags[0].isCard ? CARD_OVERLAP : 0);
  const overview = (): string =>
    drawRoom(job, { camera: whole, labels: keys }) + areaFrames(job, whole, areas) + legend.draw(whole.scale);
  const details = areas.map((shown, index) => (): string => {
    const camera = cameraIn(bounds[index], area, scale);
    const tables = shown.map(({ table }) => table);
    const visible = visibleBox(camera, job.page);
    const faded = doc.tables.filter(
      (table) => !tables.includes(table) && boxesMeet(visible, itemBounds(table)),
    );
    return drawRoom(job, { camera, labels, tables, faded, tags, clip: body }) + legend.draw(scale);
  });

  const rest = guestSections(
    job,
    keys,
    marks,
    (table, guests) => !tags.has(table) && (guests.length > 0 || Boolean(keys.get(table)?.key)),
  );
  const options = { columnEms: 16, keepSectionsWhole: true };
  const lists = rest.length > 0 ? (yield* stretch(listPages(job, body, rest, options), 0.9, 1)).pages : [];
  return [overview, ...details, ...lists];
}
