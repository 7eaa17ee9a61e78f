import type { Language } from '@/constants/languages';

import { cachedBy, groupBy } from '../../event/lookup';
import type { Table } from '../../event/schema';
import { tablesInOrder } from '../../floorPlan/tableOrder';
import { foldText, fullName, searchFor } from '../../guests/names';
import { isChange, type Outcome, type PartyRow } from './diff';

/** A table's heading, or with no table the heading of those who have no seat. */
export interface Heading {
  key: string;
  table: Table | null;
}

export type Section = [Heading, PartyRow[]];

export type Line = Heading | PartyRow;

export const isHeading = (line: Line): line is Heading => 'table' in line;

/** Which rows to list: what changes, everyone, those with no seat, or all who sit at or leave one table. */
export type RowFilter = 'changes' | 'everyone' | 'unseated' | 'table';

export interface ListView {
  filter: RowFilter;
  tableId: string | null;
  query: string;
}

const ORDER: Outcome[] = ['lostSeat', 'moved', 'seated', 'newChair', 'stays', 'stillUnseated'];

/** The rows under their tables, in the language's order. Those with no seat come first. */
export function sectionsOf(rows: readonly PartyRow[], language: Language): Section[] {
  const byTable = groupBy(rows, (row) => row.to ?? 'none');
  const tables = tablesInOrder({ tables: [...byTable.keys()].filter((table) => table !== 'none') }, language);
  return ['none' as const, ...tables].map((table) => [
    table === 'none' ? { key: 'no seat', table: null } : { key: `table ${table.id}`, table },
    (byTable.get(table) ?? []).sort((a, b) => ORDER.indexOf(a.outcome) - ORDER.indexOf(b.outcome)),
  ]);
}

const searchText = cachedBy(({ guests, group, from, to }: PartyRow) =>
  foldText([...guests.map(fullName), group?.name, from?.name, to?.name].join(' ')),
);

function rowTest({ filter, tableId, query }: ListView): (row: PartyRow) => boolean {
  // A search is for a person, who must be found whether they move or not.
  if (query.trim()) {
    const matches = searchFor(query);
    return (row) => matches(searchText(row));
  }
  if (filter === 'everyone') return () => true;
  if (filter === 'unseated') return (row) => row.to === null;
  // A row that the planner has pinned stays in sight, so that the choice can be taken back.
  if (filter === 'changes') return (row) => isChange(row) || row.hold === 'choice';
  return (row) => row.to?.id === tableId || row.from?.id === tableId;
}

export function linesOf(sections: Section[], view: ListView): Line[] {
  const isListed = rowTest(view);
  return sections.flatMap(([heading, rows]) => {
    const listed = rows.filter(isListed);
    return listed.length > 0 ? [heading, ...listed] : [];
  });
}

/** A large party's row names only its first few guests, so the one who was searched for goes first. */
export function withMatchesFirst(row: PartyRow, query: string): PartyRow {
  if (!query.trim()) return row;
  const matches = searchFor(query);
  const found = row.guests.filter((guest) => matches(foldText(fullName(guest))));
  return { ...row, guests: [...new Set([...found, ...row.guests])] };
}
