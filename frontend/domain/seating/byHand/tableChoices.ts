import type { Language } from '@/constants/languages';

import type { EventDocument } from '../../event/schema';
import { foldedName, searchFor } from '../../guests/names';
import { guestSearch } from './parties';
import { tablesInOrder } from '../../floorPlan/tableOrder';
import { partyOf, type Vacancy, vacancyFor } from './room';

export interface TableChoice extends Vacancy {
  key: string;
  /** The whole party sits here already. */
  isPresent: boolean;
}

/** Lower suits the party better. */
function rankOf({ table, missing, rivals, kin, isPresent }: TableChoice): number {
  if (isPresent || missing > 0) return 3;
  if (table.locked || rivals.length > 0) return 2;
  return kin.length > 0 ? 0 : 1;
}

/** The tables that a search finds, by their name or a guest's: those that suit the party first. */
export function tableChoices(
  doc: EventDocument,
  guestIds: readonly string[],
  query: string,
  language: Language,
): TableChoice[] {
  const party = partyOf(doc, guestIds);
  const matchesName = searchFor(query);
  const matchesGuest = guestSearch(doc, query);
  return tablesInOrder(doc, language)
    .map(vacancyFor(doc, guestIds))
    .filter(({ table, others }) => matchesName(foldedName(table)) || others.some(matchesGuest))
    .map((vacancy) => ({
      ...vacancy,
      key: vacancy.table.id,
      isPresent: party.every((guest) => guest.tableId === vacancy.table.id),
    }))
    .sort((a, b) => rankOf(a) - rankOf(b));
}
