import { PAPER } from '@/theme/paper';

import { attendingGuests } from '../../event/lookup';
import { type Guest, MEALS } from '../../event/schema';
import { fullName } from '../../guests/names';
import { chairNumber, headCount, type PrintJob, tablesWithGuests, unseatedInOrder } from '../job';
import { frame } from '../page/frame';
import type { Box } from '../page/paper';
import { line, rect, stroke, text } from '../page/svg';
import { listPages, type ListSection, listTypeSize } from './list';

const isSpecial = (guest: Guest): boolean => guest.meal !== 'standard';

/** One row a meal, with confirmed and pending guests counted apart. */
function totalsTable(job: PrintJob, body: Box): { markup: string; height: number } {
  const { doc, t } = job;
  const size = listTypeSize(job);
  const step = size * 1.6;
  const attending = attendingGuests(doc);
  const counts = (guests: Guest[]): string[] => {
    const confirmed = guests.filter((guest) => guest.status === 'confirmed').length;
    return [confirmed, guests.length - confirmed, guests.length].map(t.number);
  };
  const total = t('documents.paper.total');
  const rows = [
    [t('documents.paper.meal'), t('common.status.confirmed'), t('common.status.pending'), total],
    ...MEALS.map((meal) => [
      t(`common.meal.${meal}`),
      ...counts(attending.filter((guest) => guest.meal === meal)),
    ]),
    [total, ...counts(attending)],
  ];

  const right = body.x + body.width;
  const markup = rows.map(([label, ...figures], index) => {
    const top = body.y + index * step;
    const y = top + step * 0.68;
    const edge = index === 0 || index === rows.length - 1;
    const style = { face: edge ? 'bold' : 'sans', color: PAPER.ink } as const;
    return (
      (edge
        ? rect({ ...body, y: top, height: step }, { fill: PAPER.wash })
        : line(body.x, top + step, right, top + step, stroke(PAPER.rule, 0.4))) +
      text(
        label,
        body.x + size / 2,
        y,
        edge ? size * 0.85 : size,
        edge ? style : { ...style, face: 'serif' },
      ) +
      figures
        .map((figure, column) =>
          text(figure, right - size / 2 - (2 - column) * body.width * 0.2, y, size * 0.85, {
            ...style,
            anchor: 'end',
          }),
        )
        .join('')
    );
  });
  return { markup: markup.join(''), height: rows.length * step };
}

function specialMeals(job: PrintJob): ListSection[] {
  const { t } = job;
  const section = (title: string, guests: readonly Guest[]): ListSection => ({
    title,
    rows: guests.filter(isSpecial).map((guest) => ({
      lead: chairNumber(guest),
      name: fullName(guest),
      trail: t(`common.meal.${guest.meal}`),
      note: guest.status === 'pending' ? t('documents.paper.pending') : undefined,
    })),
  });
  return [
    ...tablesWithGuests(job).map(({ table, guests }) => section(table.name, guests)),
    section(t('documents.paper.noTable'), unseatedInOrder(job)),
  ].filter(({ rows }) => rows.length > 0);
}

export function mealsPages(job: PrintJob): string[] {
  const { t } = job;
  const size = listTypeSize(job);
  const sections = specialMeals(job);
  const { body, around } = frame(job, `${headCount(job)} · ${t('documents.paper.chairKey')}`);
  const totals = totalsTable(job, body);
  const title = t(sections.length > 0 ? 'documents.paper.specialMeals' : 'documents.paper.noSpecialMeals');
  const opening =
    totals.markup +
    text(title, body.x, body.y + totals.height + size * 2.8, size * 1.4, {
      face: 'italic',
      color: PAPER.ink,
    });
  const [first, ...rest] = listPages(job, body, sections, {
    columnEms: 16,
    keepSectionsWhole: true,
    firstPageTaken: totals.height + size * 3.9,
  });
  return around([opening + first, ...rest]);
}
