import { type Translate, translator } from '@/locales';

import { attendingGuests, needsSeat, seatedAt } from '../event/lookup';
import type { EventDocument, Guest, Table } from '../event/schema';
import type { Size } from '../floorPlan/geometry';
import { withGivenNames } from '../event/givenNames';
import { tablesInOrder } from '../floorPlan/tableOrder';
import { alphabetically } from '../guests/filing';
import { pageSize } from './page/paper';
import type { ExportSettings } from './settings';

/** All that a document is drawn from. */
export interface PrintJob {
  doc: EventDocument;
  settings: ExportSettings;
  /** In the document's language, which need not be the app's. */
  t: Translate;
  page: Size;
}

export function printJob(doc: EventDocument, settings: ExportSettings): PrintJob {
  const t = translator(settings.language);
  return { doc: withGivenNames(doc, t), settings, t, page: pageSize(settings) };
}

/** Every table in order, with its guests in chair order. */
export const tablesWithGuests = ({ doc, t }: PrintJob): { table: Table; guests: readonly Guest[] }[] =>
  tablesInOrder(doc, t.language).map((table) => ({
    table,
    guests: seatedAt(doc, table.id),
  }));

export const eventDay = ({ doc, t }: PrintJob): string => (doc.event.date ? t.day(doc.event.date) : '');

export const unseatedInOrder = ({ doc, t }: PrintJob): Guest[] =>
  alphabetically(doc.guests.filter(needsSeat), t.language);

export const chairNumber = ({ seatIndex }: Guest): string | undefined =>
  seatIndex === null ? undefined : String(seatIndex + 1);

/** "120 guests · 15 tables" */
export const headCount = ({ doc, t }: PrintJob): string =>
  `${t('common.guests', { count: attendingGuests(doc).length })} · ${t('common.tables', { count: doc.tables.length })}`;
