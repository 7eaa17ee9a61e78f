import type { Guest, Table } from '../../event/schema';
import { boxOf, unite } from '../../floorPlan/geometry';
import { planBounds } from '../../floorPlan/items';
import { fullName } from '../../guests/names';
import { stretch, type Work } from '../../work';
import { chairNumber, type PrintJob, tablesWithGuests } from '../job';
import type { ListSection } from '../lists/rows';
import { type Box, inset, type Page } from '../page/paper';
import { SMALLEST_NAME, widest } from '../type/lines';
import { cameraIn, captionsAt, drawRoom, numbersChairs, type RoomPicture } from './drawRoom';
import type { Legend } from './legend';
import type { MealMarks } from './mealMarks';
import { alikeTables, NameTagger } from './nameTagger';
import { CARD_OVERLAP, type Placing, PLACINGS } from './nameTags';
import { roomAndList } from './roomAndList';
import { listedName, tableLabels, type TableLabels } from './tableLabels';
import { turnedToFill } from './turn';

/** For names at the chairs, in points. */
const SIZES = [14, 12, 10.5, 9.5, 8.5, 7.7, SMALLEST_NAME];
/** For the walls' own thickness. */
const PADDING = 0.75;
/** With no walls, for the marks of the outermost chairs. */
const MARK_PADDING = 8;

/** The room with every name at its chair in type of about `size`, or null if they do not all fit. */
function* namedAt(
  job: PrintJob,
  area: Box,
  marks: MealMarks,
  size: number,
  placing: Placing,
): Work<RoomPicture | null> {
  const { doc } = job;
  const floor = planBounds(doc);
  let { scale } = cameraIn(floor, area);
  // Names that reach past the walls push the room back, which makes them reach a little further.
  for (let tries = 0; tries < 4; tries++) {
    const tagger = new NameTagger({
      doc,
      em: size / scale,
      placing,
      marks,
      captions: captionsAt(job, scale),
    });
    for (const tables of alikeTables(doc.tables)) if (!(yield* tagger.tag(tables))) return null;
    const names = [...tagger.tags.values()].flat().map(({ shape }) => boxOf(shape));
    const camera = cameraIn(unite([floor, ...names]), area);
    if (camera.scale >= scale)
      return {
        camera,
        tags: tagger.tags,
        labels: tableLabels(job, camera.scale, placing.onChair ? CARD_OVERLAP : 0),
      };
    scale = camera.scale * 0.985;
  }
  return null;
}

/** In the first placing that holds every name, and then in the largest type that it allows. */
export function* withNamesAtChairs(job: PrintJob, area: Box, marks: MealMarks): Work<RoomPicture | null> {
  const { scale } = cameraIn(planBounds(job.doc), area);
  if (!numbersChairs(scale)) return null;
  const [smallest, ...larger] = SIZES.filter((size) => size <= Math.max(8, scale * 26)).reverse();
  for (const placing of Object.values(PLACINGS)) {
    let best = yield* namedAt(job, area, marks, smallest, placing);
    if (!best) continue;
    for (const size of larger) best = (yield* namedAt(job, area, marks, size, placing)) ?? best;
    // A key would need a list to explain it.
    if (![...best.labels.values()].some(({ key }) => key)) return best;
  }
  return null;
}

/** These tables, each with its guests by chair. */
export const guestSections = (
  job: PrintJob,
  labels: TableLabels,
  marks: MealMarks,
  isListed: (table: Table, guests: readonly Guest[]) => boolean,
): ListSection[] =>
  tablesWithGuests(job)
    .filter(({ table, guests }) => isListed(table, guests))
    .map(({ table, guests }) => ({
      title: listedName(table, labels),
      rows:
        guests.length > 0
          ? guests.map((guest) => ({
              lead: chairNumber(guest),
              name: fullName(guest),
              mark: marks.of(guest),
            }))
          : [{ note: job.t('documents.paper.emptyTable') }],
    }));

/** Names stand at their chairs where they all fit. Otherwise they are listed beside the room, by number. */
export function* oneSheetPages(given: PrintJob, legend: Legend, marks: MealMarks): Work<Page[]> {
  const body = legend.above;
  const draw = (job: PrintJob, picture: RoomPicture): string =>
    drawRoom(job, { ...picture, marks }) + legend.draw(picture.camera.scale);
  const job = turnedToFill(given, body);
  const named = yield* stretch(withNamesAtChairs(job, inset(body, PADDING), marks), 0, 0);
  if (named) return [() => draw(job, named)];

  const hasOuterMarks = marks.legend.length > 0 && !given.doc.room;
  return yield* roomAndList(given, {
    body,
    padding: hasOuterMarks ? MARK_PADDING : PADDING,
    // Chinese names are short enough for many more columns.
    columnEms: [Math.min(7.5, widest(given.doc.guests.map(fullName), 'sans') + 2.5), 17],
    sections: (shown, labels) =>
      guestSections(
        shown,
        labels,
        marks,
        (table, guests) => guests.length > 0 || Boolean(labels.get(table)?.key),
      ),
    draw,
  });
}
