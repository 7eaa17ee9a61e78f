import type { Language } from '@/constants/languages';

import { seatedAt } from '../../event/lookup';
import type { EventDocument, Table } from '../../event/schema';
import { foldedName, searchFor } from '../../guests/names';
import { tablesInOrder } from '../../floorPlan/tableOrder';
import { rankTables, type TableFit } from '../rules';
import { guestSearch } from './parties';

export type TableChoice = TableFit & { key: string };

/** The tables that a search finds, by their name or a guest's, in the order of their names. */
export function tablesMatching(doc: EventDocument, query: string, language: Language): Table[] {
  const matchesName = searchFor(query);
  const matchesGuest = guestSearch(doc, query);
  return tablesInOrder(doc, language).filter(
    (table) => matchesName(foldedName(table)) || seatedAt(doc, table.id).some(matchesGuest),
  );
}

/** The tables that a search finds: those that suit the party first, and its own table last. */
export function tableChoices(
  doc: EventDocument,
  guestIds: readonly string[],
  query: string,
  language: Language,
): TableChoice[] {
  const found = new Set(tablesMatching(doc, query, language));
  return rankTables(doc, guestIds)
    .filter(({ table }) => found.has(table))
    .map((fit) => ({ ...fit, key: fit.table.id }))
    .sort((a, b) => +a.isPresent - +b.isPresent);
}
