import { fullName } from '../../guests/names';
import { chairNumber, headCount, type PrintJob, tablesWithGuests, unseatedInOrder } from '../job';
import { frame } from '../page/frame';
import { listPages, type ListSection } from './list';

export function byTablePages(job: PrintJob): string[] {
  const { t } = job;
  const sections: ListSection[] = tablesWithGuests(job).map(({ table, guests }) => ({
    title: table.name,
    aside: `${guests.length}/${table.seats}`,
    rows:
      guests.length > 0
        ? guests.map((guest) => ({ lead: chairNumber(guest), name: fullName(guest) }))
        : [{ name: '', note: t('documents.paper.emptyTable') }],
  }));
  const unseated = unseatedInOrder(job);
  if (unseated.length > 0) {
    sections.push({
      title: t('documents.paper.noTable'),
      aside: t.number(unseated.length),
      rows: unseated.map((guest) => ({ name: fullName(guest) })),
    });
  }
  const { body, around } = frame(job, `${headCount(job)} · ${t('documents.paper.chairKey')}`);
  return around(listPages(job, body, sections, { columnEms: 12.5, keepSectionsWhole: true }));
}
