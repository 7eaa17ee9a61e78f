import type { Language } from '@/constants/languages';

import { byId, cachedBy, needsSeat } from '../event/lookup';
import {
  type EventDocument,
  type Group,
  type Guest,
  type Meal,
  type Status,
  STATUSES,
} from '../event/schema';
import { nameKey, namesakesOf } from './duplicates';
import { foldedName, fullName, searchFor } from './names';
import { createRanker } from './ranking';

export const SORTS = ['name', 'group', 'status', 'table'] as const;
export type Sort = (typeof SORTS)[number];

export interface GuestFilters {
  status?: Status;
  /** Null keeps the guests who are in no group. */
  groupId?: string | null;
  meal?: Meal;
  seated?: boolean;
}

/** A guest as the list shows them, with all that a search needs worked out. */
export interface ListEntry {
  key: string;
  guest: Guest;
  name: string;
  groupName: string | null;
  tableName: string | null;
  duplicate: boolean;
  searchText: string;
}

const shownName = cachedBy((guest: Guest) => fullName(guest));
const rankNames = createRanker();
const rankSections = { group: createRanker(), table: createRanker() };

/** Where each entry's group, status or table comes in the list. Those with none come last. */
function sectionRanker(doc: ListedParts, sort: Sort, language: Language): (entry: ListEntry) => number {
  if (sort === 'name') return () => 0;
  if (sort === 'status') return ({ guest }) => STATUSES.indexOf(guest.status);
  const sections: readonly { name: string }[] = sort === 'group' ? doc.groups : doc.tables;
  const ranks = rankSections[sort](
    sections.map(({ name }) => name),
    language,
  );
  return (entry) => ranks.get(entry[`${sort}Name`] ?? '') ?? ranks.size;
}

type ListedParts = Pick<EventDocument, 'guests' | 'groups' | 'tables'>;

/** Every guest, in order. Call it when the event or the sort changes, and `narrow` on each keystroke. */
export function listGuests(doc: ListedParts, sort: Sort, language: Language): ListEntry[] {
  const groups = byId(doc.groups);
  const tables = byId(doc.tables);
  const nameRanks = rankNames(doc.guests.map(shownName), language);
  const sectionRank = sectionRanker(doc, sort, language);

  return doc.guests
    .map((guest) => {
      const group = groups.get(guest.groupId ?? '');
      const entry = {
        key: guest.id,
        guest,
        name: shownName(guest),
        groupName: group?.name ?? null,
        tableName: tables.get(guest.tableId ?? '')?.name ?? null,
        duplicate: namesakesOf(doc.guests, guest).length > 1,
        searchText: group ? `${nameKey(guest)} ${foldedName(group)}` : nameKey(guest),
      };
      return { entry, place: sectionRank(entry) * nameRanks.size + (nameRanks.get(entry.name) ?? 0) };
    })
    .sort((a, b) => a.place - b.place)
    .map(({ entry }) => entry);
}

/** Absent guests are neither seated nor unseated and have no meal, so the list agrees with the hub's counts. */
function passes(guest: Guest, { status, groupId, meal, seated }: GuestFilters): boolean {
  if (status !== undefined && guest.status !== status) return false;
  if (groupId !== undefined && guest.groupId !== groupId) return false;
  if (meal !== undefined && (guest.meal !== meal || (guest.status === 'absent' && status !== 'absent')))
    return false;
  return seated === undefined || (seated ? guest.tableId !== null : needsSeat(guest));
}

/** The entries that pass the filters and whose name or group holds every word of the query. */
export function narrow(
  entries: readonly ListEntry[],
  query: string,
  filters: GuestFilters = {},
): ListEntry[] {
  const matches = searchFor(query);
  return entries.filter(({ guest, searchText }) => passes(guest, filters) && matches(searchText));
}

export function sortedGroups(groups: readonly Group[], language: Language): Group[] {
  const ranks = rankSections.group(
    groups.map(({ name }) => name),
    language,
  );
  return [...groups].sort((a, b) => (ranks.get(a.name) ?? 0) - (ranks.get(b.name) ?? 0));
}
