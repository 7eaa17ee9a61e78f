import { needsSeat, seatedAt } from '../../event/lookup';
import type { EventDocument, Guest, Table } from '../../event/schema';
import { foldedName, searchFor } from '../../guests/names';
import { guestSearch } from './parties';

/** One line of the by-table view. A null table stands for the guests who have none. */
export type TableRow =
  | { kind: 'heading'; key: string; table: Table | null; guests: readonly Guest[]; open: boolean }
  | { kind: 'guest'; key: string; table: Table | null; guest: Guest }
  | { kind: 'foot'; key: string; table: Table | null };

export interface TableListing {
  /** The tables to show, in order; null shows the unseated. */
  tables: readonly (Table | null)[];
  query: string;
  isOpen: (table: Table | null) => boolean;
}

export const sectionKey = (table: Table | null): string => (table ? `table:${table.id}` : 'unseated');

/** A table whose name is found shows whole. Any other opens on just the guests who are found. */
export function tableRows(doc: EventDocument, { tables, query, isOpen }: TableListing): TableRow[] {
  const searching = query.trim() !== '';
  const matchesName = searchFor(query);
  const matchesGuest = guestSearch(doc, query);
  const rows: TableRow[] = [];
  for (const table of tables) {
    const guests = table ? seatedAt(doc, table.id) : doc.guests.filter(needsSeat);
    const whole = table ? matchesName(foldedName(table)) : !searching && guests.length > 0;
    const shown = whole ? guests : guests.filter(matchesGuest);
    if (!whole && shown.length === 0) continue;

    const key = sectionKey(table);
    const open = isOpen(table);
    rows.push({ kind: 'heading', key, table, guests, open });
    if (!open) continue;
    for (const guest of shown) rows.push({ kind: 'guest', key: `guest:${guest.id}`, table, guest });
    rows.push({ kind: 'foot', key: `foot:${key}`, table });
  }
  return rows;
}
