import { translator } from '@/locales';

import { attendingGuests, guestsByTable, needsSeat } from '../event/lookup';
import type { EventDocument } from '../event/schema';
import { type PrintJob, printJob } from './job';
import { alphabeticalPages } from './lists/alphabetical';
import { byTablePages } from './lists/byTable';
import { mealsPages } from './lists/meals';
import { pagesToHtml, type PaperFonts } from './page/html';
import { floorPlanPages } from './plan/floorPlan';
import type { DocumentKind, ExportSettings } from './settings';
import { chartPages } from './stationery/chart';
import { placeCardPages } from './stationery/placeCards';
import { tentPages } from './stationery/tents';

export type Need = 'guests' | 'tables' | 'seats';

const PAGES: Record<DocumentKind, (job: PrintJob) => string[]> = {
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
export const guestsLeftOff = (doc: EventDocument, kind: DocumentKind): number =>
  kind === 'floorPlan' || kind === 'chart' ? doc.guests.filter(needsSeat).length : 0;

/** What guests see takes a theme; the working documents do not. */
export const isThemed = (kind: DocumentKind): boolean =>
  kind === 'chart' || kind === 'placeCards' || kind === 'tents';

/** In the document's language. It also names the file. */
export const documentTitle = (doc: EventDocument, settings: ExportSettings): string =>
  `${translator(settings.language)(`documents.kind.${settings.document}`)} - ${doc.event.name}`;

/** The chosen document, for an event that meets its needs, as HTML that loads nothing from outside. */
export function documentHtml(doc: EventDocument, settings: ExportSettings, fonts: PaperFonts): string {
  const pages = PAGES[settings.document](printJob(doc, settings));
  return pagesToHtml(pages, documentTitle(doc, settings), settings, fonts);
}
