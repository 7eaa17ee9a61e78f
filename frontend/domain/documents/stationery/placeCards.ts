import { PAPER } from '@/theme/paper';

import type { Guest } from '../../event/schema';
import { fullName } from '../../guests/names';
import { type PrintJob, tablesWithGuests, unseatedInOrder } from '../job';
import { pageNumber } from '../page/frame';
import { type Box, inset, mm } from '../page/paper';
import { line, sharedMarkup, stroke, text } from '../page/svg';
import { borderAround, themeOf } from '../themes';
import type { PaperTheme } from '../themes/theme';
import { bothSides, foldMark } from './fold';
import { drawStack, flourish, space, words } from './stack';

const CARD = { width: mm(85), height: mm(55) };
const FLAT_HEIGHT = 2 * CARD.height;
/** Room round the cards for the marks and the foot, inside what a home printer can reach. */
const MARGIN = mm(18);

function face(job: PrintJob, theme: PaperTheme, guest: Guest, tableName: string): string {
  const box = inset(CARD, mm(9));
  const meal = job.settings.mealOnCards ? job.t(`common.meal.${guest.meal}`) : '';
  const storeys = [
    space(4),
    words(theme, 'title', fullName(guest), 27, { width: box.width, height: 54 }),
    flourish(theme, 0.6),
    // Left blank, the line keeps its room, so that a table can be written in by hand.
    tableName ? words(theme, 'note', tableName, 13, { width: box.width, height: 24 }) : space(15),
    words(theme, 'note', meal, 9.5, box),
  ];
  return drawStack(theme, storeys, box);
}

/** Cards abut, so one cut serves two. Ticks at their corners guide the cuts once the margin is gone. */
function marks({ x, y }: Box, columns: number, rows: number): string {
  const [gap, reach, tick] = [mm(2), mm(8), mm(1.5)];
  const xs = Array.from({ length: columns + 1 }, (_, column) => x + column * CARD.width);
  const ys = Array.from({ length: rows + 1 }, (_, row) => y + row * FLAT_HEIGHT);
  const [right, bottom] = [xs[columns], ys[rows]];
  const cut = stroke(PAPER.ink, 0.4);
  const faint = stroke(PAPER.rule, 0.4);
  return [
    ...xs.flatMap((at) => [
      line(at, y - reach, at, y - gap, cut),
      line(at, bottom + gap, at, bottom + reach, cut),
    ]),
    ...ys.flatMap((at) => [
      line(x - reach, at, x - gap, at, cut),
      line(right + gap, at, right + reach, at, cut),
    ]),
    ...xs.flatMap((left) =>
      ys.flatMap((top) => [
        line(left - tick, top, left + tick, top, faint),
        line(left, top - tick, left, top + tick, faint),
      ]),
    ),
    ...ys
      .slice(0, -1)
      .flatMap((top) =>
        xs.map((left) =>
          foldMark(
            left - (left === x ? reach : 2 * tick),
            left + (left === right ? reach : 2 * tick),
            top + CARD.height,
          ),
        ),
      ),
  ].join('');
}

export function placeCardPages(job: PrintJob): string[] {
  const { t, page } = job;
  const chosen = themeOf(job.settings);
  const border = sharedMarkup('border', borderAround(chosen, inset(CARD, mm(2.5)), 0.42));
  const ornament = sharedMarkup('flourish', chosen.flourish);
  const theme = { ...chosen, flourish: ornament.use };
  const faces = [
    ...tablesWithGuests(job).flatMap(({ table, guests }) =>
      guests.map((guest) => face(job, theme, guest, table.name)),
    ),
    ...unseatedInOrder(job).map((guest) => face(job, theme, guest, '')),
  ];
  const room = inset(page, MARGIN);
  const columns = Math.floor(room.width / CARD.width);
  const rows = Math.floor(room.height / FLAT_HEIGHT);
  const grid = { width: columns * CARD.width, height: rows * FLAT_HEIGHT };
  const sheet = { ...grid, x: (page.width - grid.width) / 2, y: (page.height - grid.height) / 2 };
  const perPage = columns * rows;
  const total = Math.ceil(faces.length / perPage);
  const quiet = { face: 'sans', color: PAPER.quiet } as const;

  return Array.from({ length: total }, (_, index) => {
    const own = faces.slice(index * perPage, (index + 1) * perPage);
    const cards = own.map((card, at) =>
      bothSides(
        border.use + card,
        CARD,
        sheet.x + (at % columns) * CARD.width,
        sheet.y + Math.floor(at / columns) * FLAT_HEIGHT,
      ),
    );
    const footY = page.height - mm(11);
    return (
      border.onPage(index) +
      ornament.onPage(index) +
      cards.join('') +
      marks(sheet, Math.min(columns, own.length), Math.ceil(own.length / columns)) +
      text(t('documents.paper.cardsHelp'), sheet.x, footY, 8.5, quiet) +
      text(pageNumber(job, index, total), sheet.x + sheet.width, footY, 8.5, { ...quiet, anchor: 'end' })
    );
  });
}
