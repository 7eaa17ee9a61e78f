import type { Translate } from '@/locales';

import { newId } from '../event/ids';
import type { ElementKind, EventDocument, Table } from '../event/schema';
import { blankTable } from '../floorPlan/tableEdits';
import { numberedName } from '../floorPlan/tableNames';

const ROOM = { width: 2_100, depth: 2_100 };

/** Kind, centre and size. */
const FURNITURE: [ElementKind, number, number, number, number][] = [
  ['danceFloor', 1_050, 720, 520, 480],
  ['stage', 1_800, 170, 440, 220],
  ['bar', 290, 130, 400, 110],
  ['buffet', 370, 1_980, 520, 100],
  ['kidsArea', 1_820, 1_930, 400, 220],
  ['entrance', 1_050, 2_050, 240, 80],
];

/** Centre and seats of each numbered table: either side of the dance floor, then behind it. */
const ROUNDS = [
  ...[220, 570, 1_520].map((x) => [x, 520, 8]),
  [1_880, 520, 10],
  ...[220, 570, 1_520, 1_880].map((x) => [x, 890, 8]),
  ...[480, 860, 1_240, 1_620].map((x) => [x, 1_260, 8]),
  [650, 1_640, 8],
];

/** The head table comes first, and the children's second. */
export function withSampleRoom(doc: EventDocument, t: Translate): EventDocument {
  const eventId = doc.event.id;
  const table = (name: string, [x, y, seats]: number[]): Table => ({
    ...blankTable(eventId, { shape: 'round', seats }),
    ...{ id: newId(), name, x, y },
  });
  return {
    ...doc,
    room: ROOM,
    roomElements: FURNITURE.map(([kind, x, y, width, height]) => ({
      ...{ id: newId(), eventId, kind, name: null },
      ...{ x, y, width, height, rotation: 0, pinned: false },
    })),
    tables: [
      { ...table(t('circles.given.headTable'), [1_050, 250, 6]), shape: 'rect', sides: 'one' },
      table(t('circles.given.childrensTable'), [1_450, 1_640, 10]),
      ...ROUNDS.map((round, index) => table(numberedName(index + 1, t), round)),
    ],
  };
}
