import type { Work } from '../../work';
import type { PrintJob } from '../job';
import { type Box, isLargePaper, type Page } from '../page/paper';
import { type Column, flowIntoPages, type PageColumns, type Run } from './flow';
import { type Block, type ListLook, type ListSection, setSection } from './rows';

/** Equal columns across a page's body. */
export interface Grid {
  body: Box;
  perPage: number;
  width: number;
  gutter: number;
}

/** Pages that are filled from the top, and how much of the last one is taken. */
export interface Filled {
  pages: Page[];
  taken: number;
}

export const NOTHING: Filled = { pages: [(): string => ''], taken: 0 };

export const listLook = ({ settings }: PrintJob): ListLook => ({
  size: isLargePaper(settings.paper) ? 14 : 12,
  face: 'serif',
  air: 0.2,
});

export function gridOf(body: Box, perPage: number, gutter: number): Grid {
  return { body, perPage, gutter, width: (body.width + gutter) / perPage - gutter };
}

/** As many columns as are at least `narrowest` wide. */
export const columnsIn = (body: Box, narrowest: number, gutter: number): number =>
  Math.max(1, Math.floor((body.width + gutter) / (narrowest + gutter)));

const bottomOf = (columns: readonly Column<Block>[]): number =>
  Math.max(0, ...columns.flat().map(({ item, top }) => top + item.height));

/** Sets runs in columns that read downwards, starting on the last page of `before`. */
export function fillColumns(
  before: readonly Page[],
  runs: readonly Run<Block>[],
  { body, width, gutter }: Grid,
  layout: PageColumns,
): Filled {
  const flowed = flowIntoPages(runs, layout);
  const [first, ...rest] = flowed.map(
    (columns) => () =>
      columns
        .flatMap((column, index) =>
          column.map(({ item, top }) => item.draw(body.x + index * (width + gutter), body.y + top)),
        )
        .join(''),
  );
  const shared = before[before.length - 1];
  return {
    pages: [...before.slice(0, -1), () => shared() + first(), ...rest],
    taken: bottomOf(flowed[flowed.length - 1]),
  };
}

interface ListOptions {
  /** The narrowest column, as a multiple of the type size. */
  columnEms: number;
  keepSectionsWhole: boolean;
  /** What the list follows. */
  after?: Filled;
}

export function* listPages(
  job: PrintJob,
  body: Box,
  sections: readonly ListSection[],
  { columnEms, keepSectionsWhole, after = NOTHING }: ListOptions,
): Work<Filled> {
  if (sections.length === 0) return after;
  const look = listLook(job);
  const gutter = look.size * 2;
  const grid = gridOf(body, columnsIn(body, columnEms * look.size, gutter), gutter);
  const continued = job.t('documents.paper.continued');
  const runs: Run<Block>[] = [];
  for (const section of sections) {
    runs.push({ ...setSection(section, grid.width, look, continued), keepWhole: keepSectionsWhole });
    yield runs.length / sections.length;
  }
  const taken = new Array<number>(grid.perPage).fill(after.taken && after.taken + gutter);
  const layout = { perPage: grid.perPage, height: body.height, taken, gap: look.size * 1.2 };
  return fillColumns(after.pages, runs, grid, layout);
}
