import { PAPER } from '@/theme/paper';

import type { Guest } from '../../event/schema';
import { fullName } from '../../guests/names';
import { mealOf } from '../dishes';
import { chosenTables, type PrintJob, unseatedInOrder } from '../job';
import { pageNumber } from '../page/frame';
import { type Box, inset, mm, type Page } from '../page/paper';
import { lines, sharedMarkup, stroke, text } from '../page/svg';
import { borderAround, themeOf } from '../themes';
import type { PaperTheme } from '../themes/theme';
import { bothSides, foldMarks } from './fold';
import { drawStack, flourish, space, words } from './stack';

const CARD = { width: mm(85), height: mm(55) };
const FLAT_HEIGHT = 2 * CARD.height;
/** Room round the cards for the marks, and under them for the foot, inside what a home printer can reach. */
const MARGINS = { side: mm(10), foot: mm(18) };

function face(job: PrintJob, theme: PaperTheme, guest: Guest, tableName: string): string {
  const box = inset(CARD, mm(9));
  const meal = job.settings.mealOnCards ? mealOf(guest, job.t) : '';
  const storeys = [
    space(4),
    words(theme, 'title', fullName(guest), 27, { width: box.width, height: 54 }),
    flourish(theme, 0.6),
    // Left blank, the line keeps its room, so that a table can be written in by hand.
    tableName ? words(theme, 'note', tableName, 13, { width: box.width, height: 24 }) : space(15),
    words(theme, 'note', meal, 9.5, { width: box.width, height: 16 }),
  ];
  return drawStack(theme, storeys, box);
}

/** Cards abut, so one cut serves two. Ticks at their corners guide the cuts once the margin is gone. */
function marks({ x, y }: Box, columns: number, rows: number): string {
  const [gap, reach, tick] = [mm(2), mm(8), mm(1.5)];
  const xs = Array.from({ length: columns + 1 }, (_, column) => x + column * CARD.width);
  const ys = Array.from({ length: rows + 1 }, (_, row) => y + row * FLAT_HEIGHT);
  const [right, bottom] = [xs[columns], ys[rows]];
  const cuts = [
    ...xs.flatMap((at) => [y - reach, bottom + gap].map((from) => [at, from, at, from + reach - gap])),
    ...ys.flatMap((at) => [x - reach, right + gap].map((from) => [from, at, from + reach - gap, at])),
  ];
  const ticks = xs.flatMap((left) =>
    ys.flatMap((top) => [
      [left - tick, top, left + tick, top],
      [left, top - tick, left, top + tick],
    ]),
  );
  const folds = ys.slice(0, -1).flatMap((top) =>
    xs.map((left) => {
      const [before, after] = [x, right].map((edge) => (left === edge ? reach : 2 * tick));
      return [left - before, top + CARD.height, left + after, top + CARD.height];
    }),
  );
  return lines(cuts, stroke(PAPER.ink, 0.4)) + lines(ticks, stroke(PAPER.rule, 0.4)) + foldMarks(folds);
}

export function placeCardPages(job: PrintJob): Page[] {
  const { t, page } = job;
  const chosen = themeOf(job.settings);
  const border = sharedMarkup('border', borderAround(chosen, inset(CARD, mm(2.5)), 0.42));
  const ornament = sharedMarkup('flourish', chosen.flourish);
  const theme = { ...chosen, flourish: ornament.use };
  const owners = [
    ...chosenTables(job).flatMap(({ table, guests }) =>
      guests.map((guest) => ({ guest, tableName: table.name })),
    ),
    ...(job.tableIds ? [] : unseatedInOrder(job)).map((guest) => ({ guest, tableName: '' })),
  ];
  const columns = Math.floor((page.width - 2 * MARGINS.side) / CARD.width);
  const rows = Math.floor((page.height - 2 * MARGINS.foot) / FLAT_HEIGHT);
  const grid = { width: columns * CARD.width, height: rows * FLAT_HEIGHT };
  const sheet = { ...grid, x: (page.width - grid.width) / 2, y: (page.height - grid.height) / 2 };
  const perPage = columns * rows;
  const total = Math.ceil(owners.length / perPage);
  const quiet = { face: 'sans', color: PAPER.quiet } as const;

  return Array.from({ length: total }, (_, index) => () => {
    const own = owners.slice(index * perPage, (index + 1) * perPage);
    const cards = own.map(({ guest, tableName }, at) =>
      bothSides(
        border.use + face(job, theme, guest, tableName),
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
