import type { Table } from '@/domain/event/schema';
import { tablesInOrder } from '@/domain/floorPlan/tableOrder';
import { type Concern, concernsOf } from '@/domain/seating/preview/concerns';
import { changesOf, type PartyRow } from '@/domain/seating/preview/diff';
import { rowsMatching } from '@/domain/seating/preview/listing';
import type { Preview } from '@/domain/seating/preview/preview';
import { describeChanges } from '@/domain/seating/preview/rowWording';
import { isCostly } from '@/domain/seating/preview/shortcuts';
import { acceptingAll, type Remedy } from '@/domain/seating/remedies';
import { countUnseated } from '@/domain/seating/remedies/outcome';
import { issuesCaused } from '@/domain/seating/rules';
import type { Translate } from '@/locales';

export type Section = 'concerns' | 'changes';

export type Item = { key: string } & (
  | { kind: 'verdict' | 'shortcuts' | 'tools' | 'unseated' | 'noMatches' | 'legend' }
  | { kind: 'heading'; text: string }
  | { kind: 'acceptAll'; remedy: Remedy }
  | { kind: 'concern'; concern: Concern }
  | { kind: 'more'; section: Section; label: string }
  | { kind: 'row'; row: PartyRow; isFirst: boolean; isLast: boolean }
  | { kind: 'table'; table: Table }
);

/** How many times the planner has asked to see more of each section. */
export type Unfolded = Record<Section, number>;

const ISSUES_AT_FIRST = 2;
const CONCERNS_AT_A_TIME = 10;
const CHANGES_AT_FIRST = 8;

const single = (kind: 'verdict' | 'shortcuts' | 'tools' | 'unseated' | 'noMatches' | 'legend'): Item => ({
  kind,
  key: kind,
});

const rowItems = (rows: readonly PartyRow[], prefix: string): Item[] =>
  rows.map((row, index) => ({
    kind: 'row',
    key: `${prefix} ${row.key}`,
    row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));

/** The gravest issues show at once. The rest, and advice, wait for a tap, so that the tables stay in sight. */
function concernItems(preview: Preview, unfolded: number, t: Translate): Item[] {
  const concerns = concernsOf(preview);
  const issues = concerns.filter((concern) => !concern.isAdvice);
  const remedy = acceptingAll(
    preview.after,
    issues.flatMap((issue) => (issue.isShortage ? [] : issue.findings)),
    t,
  );
  const shown = Math.min(issues.length, ISSUES_AT_FIRST - (remedy ? 1 : 0)) + unfolded * CONCERNS_AT_A_TIME;
  const count = concerns.length - shown;
  const label = t(shown > 0 ? 'autoSeat.concerns.more' : 'autoSeat.concerns.advice', { count });
  return [
    ...(remedy ? [{ kind: 'acceptAll', key: 'acceptAll', remedy } as const] : []),
    ...concerns
      .slice(0, shown)
      .map((concern): Item => ({ kind: 'concern', key: `concern ${concern.key}`, concern })),
    ...(count > 0 ? [{ kind: 'more', key: 'more concerns', section: 'concerns', label } as const] : []),
  ];
}

function changeItems(preview: Preview, isUnfolded: boolean, t: Translate): Item[] {
  const { rows } = changesOf(preview);
  if (rows.length === 0) return [];
  // Starting over moves nearly everyone, and then the tables are the news.
  const atFirst = preview.request.options.mode === 'startOver' ? 0 : CHANGES_AT_FIRST;
  const shown = isUnfolded || rows.length <= atFirst + 1 ? rows : rows.slice(0, atFirst);
  const count = rows.slice(shown.length).reduce((sum, row) => sum + row.guests.length, 0);

  const label = shown.length > 0 ? t('autoSeat.changes.more', { count }) : t('autoSeat.changes.show');
  return [
    { kind: 'heading', key: 'changes', text: describeChanges(preview, t) },
    ...(isCostly(preview) ? [single('shortcuts')] : []),
    ...rowItems(shown, 'change'),
    ...(count > 0 ? [{ kind: 'more', key: 'more changes', section: 'changes', label } as const] : []),
  ];
}

/** What stands above the search field. The changes lead, unless they leave someone out or bring a new issue. */
export function leadingItems(preview: Preview, unfolded: Unfolded, t: Translate): Item[] {
  const { before, after } = preview;
  const concerns = concernItems(preview, unfolded.concerns, t);
  const changes = changeItems(preview, unfolded.changes > 0, t);
  const isUrgent = countUnseated(after) > 0 || (changes.length > 0 && issuesCaused(before, after).length > 0);
  return [single('verdict'), ...(isUrgent ? [...concerns, ...changes] : [...changes, ...concerns])];
}

/** The search field, and under it the tables or whom it finds. */
export function seatingItems(preview: Preview, query: string, t: Translate): Item[] {
  const { after } = preview;
  if (query.trim() !== '') {
    const found = rowItems(rowsMatching(preview, query), 'found');
    return [single('tools'), ...(found.length > 0 ? found : [single('noMatches')])];
  }
  return [
    single('tools'),
    ...(countUnseated(after) > 0 ? [single('unseated')] : []),
    ...tablesInOrder(after, t.language).map((table): Item => ({
      kind: 'table',
      key: `table ${table.id}`,
      table,
    })),
    single('legend'),
  ];
}
