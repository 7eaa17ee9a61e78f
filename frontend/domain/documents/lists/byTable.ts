import type { Guest } from '../../event/schema';
import { fullName } from '../../guests/names';
import type { Work } from '../../work';
import { chairNumber, headCount, type PrintJob, tablesWithGuests, unseatedInOrder } from '../job';
import { frame } from '../page/frame';
import type { Page } from '../page/paper';
import { listPages } from './list';
import type { ListRow, ListSection } from './rows';

export function* byTablePages(job: PrintJob): Work<Page[]> {
  const { settings, t } = job;
  const row = (guest: Guest): ListRow => ({
    lead: chairNumber(guest),
    name: fullName(guest),
    note: settings.notesOnList ? guest.notes : null,
  });
  const sections: ListSection[] = tablesWithGuests(job).map(({ table, guests }) => ({
    title: table.name,
    aside: `${guests.length}/${table.seats}`,
    rows: guests.length > 0 ? guests.map(row) : [{ note: t('documents.paper.emptyTable') }],
  }));
  const unseated = unseatedInOrder(job);
  if (unseated.length > 0)
    sections.push({
      title: t('documents.paper.noTable'),
      aside: t.number(unseated.length),
      rows: unseated.map(row),
    });
  const { body, around } = frame(job, `${headCount(job)} · ${t('documents.paper.chairKey')}`);
  const { pages } = yield* listPages(job, body, sections, { columnEms: 12.5, keepSectionsWhole: true });
  return around(pages);
}
