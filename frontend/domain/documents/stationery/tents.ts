import { chosenTables, eventDay, type PrintJob } from '../job';
import { inset, mm, type Page } from '../page/paper';
import { sharedMarkup } from '../page/svg';
import { borderAround, themeOf } from '../themes';
import { BORDER } from '../themes/theme';
import { bothSides, foldMarks } from './fold';
import { drawStack, flourish, space, words } from './stack';

/** One sheet a table, folded across its middle, with nothing to cut. */
export function tentPages(job: PrintJob): Page[] {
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
  const folds = foldMarks([mm(4), side.width - mm(14)].map((x) => [x, side.height, x + mm(10), side.height]));

  return chosenTables(job).map(({ table }, index) => () => {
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
