import { type Translate, translator } from '@/locales';

import { withGivenNames } from '../event/givenNames';
import { attendingGuests, needsSeat, seatedAt } from '../event/lookup';
import type { EventDocument, Guest, Table } from '../event/schema';
import type { Size } from '../floorPlan/geometry';
import { tablesInOrder } from '../floorPlan/tableOrder';
import { alphabetically } from '../guests/filing';
import { pageSize } from './page/paper';
import type { ExportSettings } from './settings';

/** What holds for one printing only, and is not remembered. */
export interface PrintOrder {
  printedAt?: Date;
  /** Limits cards and tents to these tables. */
  tableIds?: ReadonlySet<string> | null;
}

/** All that a document is drawn from. */
export interface PrintJob extends Required<PrintOrder> {
  doc: EventDocument;
  settings: ExportSettings;
  /** In the document's language, which need not be the app's. */
  t: Translate;
  title: string;
  page: Size;
}

export function titleOf({ document, planLayout, language }: ExportSettings): string {
  const t = translator(language);
  const isSetUp = document === 'floorPlan' && planLayout === 'setUp';
  return isSetUp ? t('documents.planLayout.setUp') : t(`documents.kind.${document}`);
}

export function printJob(doc: EventDocument, settings: ExportSettings, order: PrintOrder): PrintJob {
  const { printedAt = new Date(), tableIds = null } = order;
  const t = translator(settings.language);
  const [title, page] = [titleOf(settings), pageSize(settings)];
  return { doc: withGivenNames(doc, t), settings, t, title, page, printedAt, tableIds };
}

interface TableWithGuests {
  table: Table;
  guests: readonly Guest[];
}

/** Every table in order, with its guests in chair order. */
export const tablesWithGuests = ({ doc, t }: PrintJob): TableWithGuests[] =>
  tablesInOrder(doc, t.language).map((table) => ({ table, guests: seatedAt(doc, table.id) }));

export const chosenTables = (job: PrintJob): TableWithGuests[] =>
  tablesWithGuests(job).filter(({ table }) => job.tableIds?.has(table.id) ?? true);

export const eventDay = ({ doc, t }: PrintJob): string => (doc.event.date ? t.day(doc.event.date) : '');

export const unseatedInOrder = ({ doc, t }: PrintJob): Guest[] =>
  alphabetically(doc.guests.filter(needsSeat), t.language);

export const chairNumber = ({ seatIndex }: Guest): string | undefined =>
  seatIndex === null ? undefined : String(seatIndex + 1);

/** "120 guests · 15 tables" */
export const headCount = ({ doc, t }: PrintJob): string =>
  `${t('common.guests', { count: attendingGuests(doc).length })} · ${t('common.tables', { count: doc.tables.length })}`;
