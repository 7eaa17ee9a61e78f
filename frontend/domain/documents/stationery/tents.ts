import { eventDay, type PrintJob, tablesWithGuests } from '../job';
import { inset, mm } from '../page/paper';
import { sharedMarkup } from '../page/svg';
import { borderAround, themeOf } from '../themes';
import { BORDER } from '../themes/theme';
import { bothSides, foldMark } from './fold';
import { drawStack, flourish, space, words } from './stack';

/** One sheet a table, folded across its middle, with nothing to cut. */
export function tentPages(job: PrintJob): string[] {
  const theme = themeOf(job.settings);
  const side = { width: job.page.width, height: job.page.height / 2 };
  const scale = Math.sqrt(side.width * side.height) / 560;
  const edge = inset(side, mm(7));
  const box = inset(edge, (BORDER + 10) * scale);
  const border = sharedMarkup('border', borderAround(theme, edge, scale));
  const note = (content: string, size: number) =>
    words(theme, 'note', content, size * scale, { width: box.width, height: box.height * 0.15 });
  const under = [
    flourish(theme, 1.4 * scale),
    space(4 * scale),
    note(job.doc.event.name, 22),
    space(3 * scale),
    note(eventDay(job), 16),
  ];
  const folds =
    foldMark(mm(4), mm(14), side.height) + foldMark(side.width - mm(14), side.width - mm(4), side.height);

  return tablesWithGuests(job).map(({ table }, index) => {
    const name = words(theme, 'title', table.name, 124 * scale, {
      width: box.width,
      height: box.height * 0.56,
    });
    return (
      border.onPage(index) +
      bothSides(border.use + drawStack(theme, [name, ...under], box), side, 0, 0) +
      folds
    );
  });
}
