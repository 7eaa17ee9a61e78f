import { PAPER } from '@/theme/paper';

import { groupBy, seatCount } from '../../event/lookup';
import type { Table } from '../../event/schema';
import type { Camera } from '../../floorPlan/camera';
import { sizeOf } from '../../floorPlan/geometry';
import { bodyOf, itemName, planBounds, type PlanItem, roomBounds } from '../../floorPlan/items';
import { shapeUnit } from '../../floorPlan/tableLayout';
import { numberOf } from '../../floorPlan/tableNames';
import { tablesInOrder } from '../../floorPlan/tableOrder';
import { roomLength, sizeText } from '../../floorPlan/units';
import type { Work } from '../../work';
import type { PrintJob } from '../job';
import type { ListRow, ListSection } from '../lists/rows';
import type { Page } from '../page/paper';
import { lines, placed, stroke, text } from '../page/svg';
import { drawRoom, onPage } from './drawRoom';
import { type Legend, unitsOf } from './legend';
import { roomAndList } from './roomAndList';
import { listedName, type TableLabels, withDetail } from './tableLabels';

const DIMENSION_SIZE = 8;
/** Room for the dimension lines, in points. */
const PADDING = 17;

const sizeOfItem = (job: PrintJob, item: PlanItem): string =>
  unitsOf(job)
    .map((units) => sizeText(bodyOf(item), units, job.t))
    .join(' · ');

/** "1–8, 11" for numbered tables, and a row for each of the others. */
function whichTables({ t }: PrintJob, tables: readonly Table[], labels: TableLabels): ListRow[] {
  const spans: number[][] = [];
  for (const number of tables.flatMap((table) => numberOf(table) ?? [])) {
    const last = spans[spans.length - 1];
    if (last?.[1] === number - 1) last[1] = number;
    else spans.push([number, number]);
  }
  const numbers = spans.map(([from, to]) => (from === to ? from : `${from}–${to}`)).join(', ');
  return [
    ...(numbers ? [{ note: t('documents.paper.setUp.numbers', { numbers }) }] : []),
    ...tables
      .filter((table) => numberOf(table) === null)
      .map((table) => ({ note: listedName(table, labels) })),
  ];
}

/** What to bring: the totals, each kind of table, and the room's elements. */
function furniture(job: PrintJob, labels: TableLabels): ListSection[] {
  const { doc, t } = job;
  const sidesOf = (table: Table): string | undefined => {
    const sides = shapeUnit(table).sides.find(({ value }) => value === table.sides);
    return sides && t(`room.sides.${sides.name}`);
  };
  const chairsOf = (table: Table): string =>
    [t('documents.paper.setUp.chairs', { count: table.seats }), sidesOf(table)].filter(Boolean).join(' · ');
  const kinds = groupBy(tablesInOrder(doc, t.language), (table) =>
    [table.shape, sizeOfItem(job, table), chairsOf(table)].join(),
  );
  const elements = groupBy(doc.roomElements, (item) => `${itemName(item, t)} ${sizeOfItem(job, item)}`);
  const times = (count: number, name: string): string => `${t.number(count)} × ${name}`;
  const totals = [
    { name: t('documents.paper.setUp.allTables'), trail: t.number(doc.tables.length) },
    { name: t('documents.paper.setUp.allChairs'), trail: t.number(seatCount(doc)) },
  ];
  const elementRows = [...elements.values()].map((alike) => ({
    name: times(alike.length, itemName(alike[0], t)),
    note: sizeOfItem(job, alike[0]),
  }));
  return [
    { title: t('documents.paper.total'), rows: totals },
    ...[...kinds.values()].map((alike) => ({
      title: times(alike.length, t(`room.shape.${alike[0].shape}`)),
      rows: [
        { name: sizeOfItem(job, alike[0]) },
        { name: chairsOf(alike[0]) },
        ...whichTables(job, alike, labels),
      ],
    })),
    ...(elementRows.length > 0 ? [{ title: t('documents.paper.setUp.elements'), rows: elementRows }] : []),
  ];
}

/** Along the top and the left: the walls' lengths, or those of the floor that the furniture takes. */
function dimensions(job: PrintJob, camera: Camera): string {
  const { doc, t } = job;
  const floor = doc.room ? roomBounds(doc.room) : planBounds(doc);
  const { x, y } = onPage(camera, planBounds(doc));
  const box = onPage(camera, floor);
  const dimension = (centimetres: number): string => {
    const half = (centimetres * camera.scale) / 2;
    const label = unitsOf(job).map((units) => roomLength(centimetres, units, t));
    const segments = [[-half, 0, half, 0], ...[-half, half].map((end) => [end, -3, end, 3])];
    return (
      lines(segments, stroke(PAPER.ink, 0.5)) +
      text(label.join(' · '), 0, -3, DIMENSION_SIZE, { face: 'bold', color: PAPER.ink, anchor: 'middle' })
    );
  };
  const { width, height } = sizeOf(floor);
  return (
    placed(dimension(width), box.x + box.width / 2, y - 6) +
    placed(dimension(height), x - 6, box.y + box.height / 2, -90)
  );
}

/** For the venue: no guest's name, but every size and count that it needs to lay the room. */
export const setUpPages = (given: PrintJob, legend: Legend): Work<Page[]> =>
  roomAndList(given, {
    body: legend.above,
    padding: PADDING,
    columnEms: [15, 22],
    sections: furniture,
    draw(job, { camera, labels }) {
      const detailed = [...labels].map(([table, label]) => {
        const details = [job.t('documents.paper.setUp.chairs', { count: table.seats }), `×${table.seats}`];
        return [table, withDetail(label, details, table, camera.scale)] as const;
      });
      return (
        drawRoom(job, { camera, labels: new Map(detailed), isBare: true }) +
        dimensions(job, camera) +
        legend.draw(camera.scale)
      );
    },
  });
