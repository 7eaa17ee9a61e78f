import { fullName } from '../../guests/names';
import type { Work } from '../../work';
import { eventDay, type PrintJob, tablesWithGuests } from '../job';
import { pageNumber } from '../page/frame';
import { type Box, inset, mm, type Page } from '../page/paper';
import { element, placed, rect, text, textBlock } from '../page/svg';
import { anchorIn, borderAround, themeOf } from '../themes';
import { BORDER, type PaperTheme } from '../themes/theme';
import {
  type ChartBlock,
  type ChartLayout,
  layOutChart,
  rowHeight,
  SMALLEST_CHART_TYPE,
  SPACING,
} from './chartLayout';
import { drawStack, flourish, space, stackHeight, words } from './stack';

/** Phones may drop CSS backgrounds when they print, so the ground is drawn. */
function ground({ palette }: PaperTheme, box: Box, id: string): string {
  const stops = palette.ground.map((colour, offset) => element('stop', { offset, 'stop-color': colour }));
  return element('linearGradient', { id, x2: 0, y2: 1 }, stops.join('')) + rect(box, { fill: `url(#${id})` });
}

function drawBlock(
  theme: PaperTheme,
  { size, columnWidth }: ChartLayout,
  block: ChartBlock,
  index: number,
): string {
  const { faces, palette, anchor } = theme;
  const gutter = size * SPACING.gutter;
  const whole = { x: gutter / 2, width: block.columns.length * columnWidth - gutter };
  const { title } = block;
  const ruleScale = size / 13;
  const names = block.columns.flatMap((column, at) => {
    const x = anchorIn(theme, { x: at * columnWidth + gutter / 2, width: columnWidth - gutter });
    let top = title.height + size * SPACING.underTitle;
    return column.map((name) => {
      top += name.height;
      return textBlock(name, x, top - name.height + name.drop, {
        face: faces.body,
        color: palette.ink,
        anchor,
      });
    });
  });
  return (
    textBlock(title, anchorIn(theme, whole), title.drop, {
      face: faces.title,
      color: palette.accent,
      anchor,
    }) +
    placed(
      theme.underline(whole.width / ruleScale, index),
      whole.x,
      title.height + size * 0.15,
      0,
      ruleScale,
    ) +
    names.join('')
  );
}

/** Spare height opens up the rows a little; on a chart of one page, what remains is shared above and below. */
function drawRows(theme: PaperTheme, layout: ChartLayout, rows: ChartBlock[][], area: Box): string {
  const { size, columnWidth } = layout;
  const spare = area.height - rows.reduce((sum, row) => sum + rowHeight(row), 0);
  const gap = Math.max(size * SPACING.betweenRows, Math.min(size * 3.2, spare / rows.length));
  const centred = theme.anchor === 'middle';
  let y = area.y + (layout.pages.length === 1 ? (spare - gap * (rows.length - 1)) * 0.3 : 0);
  let index = 0;
  return rows
    .map((row) => {
      const width = row.reduce((sum, block) => sum + block.columns.length * columnWidth, 0);
      let x = area.x + (centred ? (area.width - width) / 2 : (-size * SPACING.gutter) / 2);
      const blocks = row.map((block) => {
        const markup = placed(drawBlock(theme, layout, block, index++), x, y);
        x += block.columns.length * columnWidth;
        return markup;
      });
      y += rowHeight(row) + gap;
      return blocks.join('');
    })
    .join('');
}

export function* chartPages(job: PrintJob): Work<Page[]> {
  const { doc, t, page } = job;
  const theme = themeOf(job.settings);
  const scale = Math.min(page.width, page.height) / mm(210);
  const edge = inset(page, mm(7));
  const inner = inset(edge, (BORDER + 4) * scale);
  const invitation = [t('documents.paper.findYourSeat'), eventDay(job)].filter(Boolean).join(' · ');
  const heading = [
    space(2 * scale),
    words(theme, 'title', doc.event.name, 40 * scale, { width: inner.width * 0.94, height: 60 * scale }),
    space(3 * scale),
    words(theme, 'note', invitation, 15 * scale, inner),
    flourish(theme, scale),
    space(10 * scale),
  ];
  const headingHeight = stackHeight(heading);
  const area = { ...inner, y: inner.y + headingHeight, height: inner.height - headingHeight - 12 };
  const tables = tablesWithGuests(job)
    .filter(({ guests }) => guests.length > 0)
    .map(({ table, guests }) => ({ name: table.name, guests: guests.map(fullName) }));
  const continued = (name: string): string => `${name} (${t('documents.paper.continued')})`;
  const layout = yield* layOutChart({ tables, theme, area, continued }, 19 * scale);

  const surround =
    borderAround(theme, edge, scale) + drawStack(theme, heading, { ...inner, height: headingHeight });
  const foot = (index: number): string =>
    text(
      pageNumber(job, index, layout.pages.length),
      anchorIn(theme, inner),
      inner.y + inner.height + 4,
      SMALLEST_CHART_TYPE,
      {
        face: theme.faces.note,
        color: theme.palette.accent,
        anchor: theme.anchor,
      },
    );
  return layout.pages.map(
    (rows, index) => () =>
      ground(theme, edge, `ground-${index}`) +
      surround +
      drawRows(theme, layout, rows, area) +
      (layout.pages.length > 1 ? foot(index) : ''),
  );
}
