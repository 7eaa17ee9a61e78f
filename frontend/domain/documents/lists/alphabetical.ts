import { attendingGuests, byId } from '../../event/lookup';
import { byInitial, filedName } from '../../guests/filing';
import { headCount, type PrintJob } from '../job';
import { frame } from '../page/frame';
import { listPages } from './list';

export function alphabeticalPages(job: PrintJob): string[] {
  const { doc, t } = job;
  const noTable = t('documents.paper.noTable');
  const sections = byInitial(attendingGuests(doc), t.language).map(({ letter, guests }) => ({
    title: letter,
    rows: guests.map((guest) => ({
      name: filedName(guest, t.language),
      trail: byId(doc.tables).get(guest.tableId ?? '')?.name ?? noTable,
    })),
  }));
  const { body, around } = frame(job, headCount(job));
  return around(listPages(job, body, sections, { columnEms: 16, keepSectionsWhole: false }));
}
