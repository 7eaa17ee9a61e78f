import { attendingGuests, byId } from '../../event/lookup';
import { byInitial, filedName } from '../../guests/filing';
import type { Work } from '../../work';
import { headCount, type PrintJob } from '../job';
import { frame } from '../page/frame';
import type { Page } from '../page/paper';
import { listPages } from './list';

export function* alphabeticalPages(job: PrintJob): Work<Page[]> {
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
  const { pages } = yield* listPages(job, body, sections, { columnEms: 16, keepSectionsWhole: false });
  return around(pages);
}
