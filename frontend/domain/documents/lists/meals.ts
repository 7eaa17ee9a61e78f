import { attendingGuests } from '../../event/lookup';
import { type Guest, MEALS } from '../../event/schema';
import { fullName } from '../../guests/names';
import type { Work } from '../../work';
import { dishesOf, mealOf } from '../dishes';
import { chairNumber, headCount, type PrintJob, tablesWithGuests, unseatedInOrder } from '../job';
import { frame } from '../page/frame';
import type { Page } from '../page/paper';
import { allergiesRun } from './allergies';
import { fillColumns, gridOf, listLook, listPages, NOTHING } from './list';
import type { ListSection } from './rows';
import { type Tally, totalsRun } from './totals';

const mealsOf = ({ t }: PrintJob, guests: readonly Guest[]): Tally[] =>
  MEALS.map((meal) => ({
    name: t(`common.meal.${meal}`),
    guests: guests.filter((guest) => guest.meal === meal),
  }));

/**
 * What the kitchen plates, so it adds up to the guests: a special meal is the choice of whoever has
 * one and no dish. Empty where nobody chose a dish.
 */
function dishTallies(job: PrintJob, guests: readonly Guest[]): Tally[] {
  const dishes = dishesOf(guests);
  if (dishes.length === 0) return [];
  const without = guests.filter(({ dish }) => !dish);
  return [
    ...dishes,
    ...mealsOf(
      job,
      without.filter(({ meal }) => meal !== 'standard'),
    ),
    { name: job.t('documents.paper.noDish'), guests: without.filter(({ meal }) => meal === 'standard') },
  ].filter((tally) => tally.guests.length > 0);
}

/** A table's count of each meal and dish, then the guests who are not served the plain meal. */
function tableSection(job: PrintJob, { name, guests }: Tally): ListSection {
  const { t } = job;
  const counts = [mealsOf(job, guests), dishTallies(job, guests)].map((tallies) =>
    tallies
      .filter((tally) => tally.guests.length > 0)
      .map((tally) => `${t.number(tally.guests.length)} ${tally.name}`),
  );
  const special = guests.filter(({ meal, dish, allergies }) => meal !== 'standard' || dish || allergies);
  return {
    title: name,
    aside: t('common.guests', { count: guests.length }),
    rows: [
      ...counts.filter((items) => items.length > 0).map((items) => ({ items })),
      ...special.map((guest) => ({
        lead: chairNumber(guest),
        name: fullName(guest),
        trail: mealOf(guest, t),
        alert: guest.allergies,
        note: guest.status === 'pending' ? t('documents.paper.pending') : null,
      })),
    ],
  };
}

/** For the kitchen, the allergies and the totals. For the waiters, each table. */
export function* mealsPages(job: PrintJob): Work<Page[]> {
  const { doc, t } = job;
  const attending = attendingGuests(doc);
  const tables = [
    ...tablesWithGuests(job).map(({ table, guests }) => ({ name: table.name, guests })),
    { name: t('documents.paper.noTable'), guests: unseatedInOrder(job) },
  ].filter(({ guests }) => guests.length > 0);
  const allergic = tables.flatMap(({ name, guests }) =>
    guests.filter(({ allergies }) => allergies).map((guest) => ({ guest, tableName: name })),
  );
  const summary = [headCount(job), t('documents.paper.allergyCount', { count: allergic.length })];
  const { body, around } = frame(job, [...summary, t('documents.paper.chairKey')].join(' · '));
  yield 0;

  const dishes = dishTallies(job, attending);
  const opening = [
    totalsRun(job, t('documents.paper.meal'), mealsOf(job, attending), body.width),
    ...(dishes.length > 0 ? [totalsRun(job, t('documents.paper.dish'), dishes, body.width)] : []),
    ...(allergic.length > 0 ? [allergiesRun(job, allergic, body.width)] : []),
  ];
  const column = { perPage: 1, height: body.height, taken: [], gap: listLook(job).size * 1.3 };
  const after = fillColumns(NOTHING.pages, opening, gridOf(body, 1, 0), column);
  const sections: ListSection[] = [];
  for (const table of tables) {
    yield 0;
    sections.push(tableSection(job, table));
  }
  const { pages } = yield* listPages(job, body, sections, { columnEms: 16, keepSectionsWhole: true, after });
  return around(pages);
}
