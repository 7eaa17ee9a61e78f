import { attendingGuests, guestsByTable, needsSeat } from '../event/lookup';
import type { EventDocument, Table } from '../event/schema';
import { finish, stretch, type Work } from '../work';
import { type PrintJob, printJob, type PrintOrder, titleOf } from './job';
import { alphabeticalPages } from './lists/alphabetical';
import { byTablePages } from './lists/byTable';
import { mealsPages } from './lists/meals';
import { pagesToHtml, pageSvg, type PaperFonts } from './page/html';
import type { Page } from './page/paper';
import { floorPlanPages } from './plan/floorPlan';
import type { DocumentKind, ExportSettings } from './settings';
import { chartPages } from './stationery/chart';
import { placeCardPages } from './stationery/placeCards';
import { tentPages } from './stationery/tents';

export type { PrintOrder };
export type Need = 'guests' | 'tables' | 'seats';

/** Cards and tents need no laying out: all their work is in drawing each page. */
const PAGES: Record<DocumentKind, (job: PrintJob) => Work<Page[]> | Page[]> = {
  floorPlan: floorPlanPages,
  byTable: byTablePages,
  alphabetical: alphabeticalPages,
  meals: mealsPages,
  placeCards: placeCardPages,
  tents: tentPages,
  chart: chartPages,
};

const NEEDS: Record<DocumentKind, readonly Need[]> = {
  floorPlan: ['tables'],
  byTable: ['guests', 'tables'],
  alphabetical: ['guests'],
  meals: ['guests'],
  placeCards: ['guests'],
  tents: ['tables'],
  chart: ['guests', 'tables', 'seats'],
};

/** The first thing that the event lacks for this document, or null when it can be printed. */
export function firstUnmetNeed(doc: EventDocument, kind: DocumentKind): Need | null {
  const counts = {
    guests: attendingGuests(doc).length,
    tables: doc.tables.length,
    seats: guestsByTable(doc.guests).size,
  };
  return NEEDS[kind].find((need) => counts[need] === 0) ?? null;
}

/** The plan and the chart show tables, so guests who have none are not on them. */
export const guestsLeftOff = (doc: EventDocument, { document, planLayout }: ExportSettings): number =>
  document === 'chart' || (document === 'floorPlan' && planLayout !== 'setUp')
    ? doc.guests.filter(needsSeat).length
    : 0;

/** What guests see takes a theme, and is printed on one side; the working documents are neither. */
export const isStationery = (kind: DocumentKind): boolean =>
  kind === 'chart' || kind === 'placeCards' || kind === 'tents';

/** The tables that a document can be limited to: any for tents, and those with guests for cards. */
export const tablesToChoose = (doc: EventDocument, kind: DocumentKind): Table[] =>
  doc.tables.filter(
    ({ id }) => kind === 'tents' || (kind === 'placeCards' && guestsByTable(doc.guests).has(id)),
  );

/** In the document's language. It also names the file. */
export const documentTitle = (doc: EventDocument, settings: ExportSettings): string =>
  `${titleOf(settings)} - ${doc.event.name}`;

function* layOut(doc: EventDocument, settings: ExportSettings, order: PrintOrder): Work<Page[]> {
  const pages = PAGES[settings.document](printJob(doc, settings, order));
  return Array.isArray(pages) ? pages : yield* pages;
}

export interface Proof {
  pageCount: number;
  /** An SVG, whose texts name their face as their class. */
  firstPage: string;
}

/** What a document will be, for the price of drawing one page. */
export function* proofOf(doc: EventDocument, settings: ExportSettings, order: PrintOrder = {}): Work<Proof> {
  const pages = yield* layOut(doc, settings, order);
  yield 1;
  return { pageCount: pages.length, firstPage: pageSvg(pages[0]?.() ?? '', settings) };
}

/**
 * The chosen document, for an event that meets its needs, as HTML that loads nothing from outside.
 * With `blankBacks` a blank page follows each but the last, for a printer that uses both sides.
 */
export function* writeDocument(
  doc: EventDocument,
  settings: ExportSettings,
  fonts: PaperFonts,
  { blankBacks, ...order }: PrintOrder & { blankBacks?: boolean } = {},
): Work<string> {
  const pages = yield* stretch(layOut(doc, settings, order), 0, 0.4);
  const drawn: string[] = [];
  for (const [index, page] of pages.entries()) {
    yield 0.4 + (0.6 * index) / pages.length;
    if (blankBacks && index > 0) drawn.push('');
    drawn.push(page());
  }
  return pagesToHtml(drawn, documentTitle(doc, settings), settings, fonts);
}

/** The same in one go, where no screen waits. */
export const documentHtml = (...given: Parameters<typeof writeDocument>): string =>
  finish(writeDocument(...given));
