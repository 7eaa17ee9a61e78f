import type { Language } from '@/constants/languages';

import { closestCircle } from '../circles/closest';
import { byId, cachedBy, groupBy } from '../event/lookup';
import {
  type Circle,
  type EventDocument,
  type Group,
  type Guest,
  type Meal,
  type Status,
  STATUSES,
} from '../event/schema';
import { seatStateOf } from './counts';
import { hostNameIn } from './companions';
import { nameKey, namesakesOf } from './duplicates';
import { foldedName, foldText, fullName, searchFor } from './names';
import { createRanker } from './ranking';

export const SORTS = ['name', 'group', 'status', 'table'] as const;
export type Sort = (typeof SORTS)[number];

export interface GuestFilters {
  status?: Status;
  /** Null keeps the guests who are in no group. */
  groupId?: string | null;
  /** Null keeps the guests who are in no circle. */
  circleId?: string | null;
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
  /** The circle that stands in for a group that the guest lacks. */
  circleName: string | null;
  seat: ReturnType<typeof seatStateOf>;
  duplicate: boolean;
  searchText: string;
}

const shownName = cachedBy((guest: Guest) => fullName(guest));
/** An unnamed companion follows their host. */
const sortedName = cachedBy((guest: Guest) => {
  const host = hostNameIn(shownName(guest));
  return host === null ? shownName(guest) : `${host} + ${shownName(guest)}`;
});
const foldedFood = cachedBy(({ dish, allergies }: Guest) =>
  dish || allergies ? foldText(`${dish ?? ''} ${allergies ?? ''}`) : '',
);
const rankNames = createRanker();
const rankSections = { group: createRanker(), table: createRanker(), circle: createRanker() };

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

type ListedParts = Pick<EventDocument, 'guests' | 'groups' | 'circles' | 'tables'>;

/** Every guest, in order. Call it when the event or the sort changes, and `narrow` on each keystroke. */
export function listGuests(doc: ListedParts, sort: Sort, language: Language): ListEntry[] {
  const groups = byId(doc.groups);
  const tables = byId(doc.tables);
  const nameRanks = rankNames(doc.guests.map(sortedName), language);
  const sectionRank = sectionRanker(doc, sort, language);

  return doc.guests
    .map((guest) => {
      const group = groups.get(guest.groupId ?? '');
      const circles = guest.circleIds.flatMap((id) => byId(doc.circles).get(id) ?? []);
      const searched = [
        nameKey(guest),
        group && foldedName(group),
        ...circles.map(foldedName),
        foldedFood(guest),
      ];
      const entry = {
        key: guest.id,
        guest,
        name: shownName(guest),
        groupName: group?.name ?? null,
        tableName: tables.get(guest.tableId ?? '')?.name ?? null,
        circleName: (group ? null : closestCircle(doc, guest)?.name) ?? null,
        seat: seatStateOf(guest, doc.tables),
        duplicate: namesakesOf(doc.guests, guest).length > 1,
        searchText: searched.filter(Boolean).join(' '),
      };
      return { entry, place: sectionRank(entry) * nameRanks.size + (nameRanks.get(sortedName(guest)) ?? 0) };
    })
    .sort((a, b) => a.place - b.place)
    .map(({ entry }) => entry);
}

/** Absent guests are neither seated nor unseated and have no meal, so the list agrees with the hub's counts. */
function passes(
  { guest, seat }: ListEntry,
  { status, groupId, circleId, meal, seated }: GuestFilters,
): boolean {
  if (status !== undefined && guest.status !== status) return false;
  if (groupId !== undefined && guest.groupId !== groupId) return false;
  if (circleId === null ? guest.circleIds.length > 0 : circleId && !guest.circleIds.includes(circleId))
    return false;
  if (meal !== undefined && (guest.meal !== meal || (guest.status === 'absent' && status !== 'absent')))
    return false;
  return seated === undefined || (guest.status !== 'absent' && seated === (seat === 'seated'));
}

/** The entries that pass the filters and whose name, group, circles, dish and allergies hold every word of the query. */
export function narrow(
  entries: readonly ListEntry[],
  query: string,
  filters: GuestFilters = {},
): ListEntry[] {
  const matches = searchFor(query);
  return entries.filter((entry) => passes(entry, filters) && matches(entry.searchText));
}

/** The row of a whole group, above its members. */
interface GroupEntry {
  key: string;
  name: string;
  guestIds: string[];
}

export type GroupedEntry = GroupEntry | (ListEntry & { isUnderGroup?: boolean });

/** The entries, with a row above those of each group that has several of them. */
export function underGroups(entries: readonly ListEntry[]): GroupedEntry[] {
  return [...groupBy(entries, (entry) => entry.guest.groupId ?? entry).values()].flatMap(
    (members): GroupedEntry[] => {
      const [{ guest, groupName }] = members;
      if (members.length === 1) return members;
      const group = {
        key: `group:${guest.groupId}`,
        name: groupName ?? '',
        guestIds: members.map(({ key }) => key),
      };
      return [group, ...members.map((member) => ({ ...member, isUnderGroup: true }))];
    },
  );
}

function ranked<Item extends { name: string }>(
  items: readonly Item[],
  kind: 'group' | 'circle',
  language: Language,
): Item[] {
  const ranks = rankSections[kind](
    items.map(({ name }) => name),
    language,
  );
  return [...items].sort((a, b) => (ranks.get(a.name) ?? 0) - (ranks.get(b.name) ?? 0));
}

export const sortedGroups = (groups: readonly Group[], language: Language): Group[] =>
  ranked(groups, 'group', language);

export const sortedCircles = (circles: readonly Circle[], language: Language): Circle[] =>
  ranked(circles, 'circle', language);
