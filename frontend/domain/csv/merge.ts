import { checkCount } from '../event/limits';
import { byId, groupBy } from '../event/lookup';
import type { EventDocument, Group, Guest } from '../event/schema';
import { nameKey } from '../guests/duplicates';
import { addGuests, type GuestChanges, updateGuests } from '../guests/edits';
import { ensureGroups, groupNamed } from '../guests/groups';
import { foldedName } from '../guests/names';
import { matchGroups } from './matchGroups';
import type { ListedGuest } from './readRows';

export type Outcome = 'added' | 'updated' | 'unchanged';

export interface MergePlan extends Record<Outcome, ListedGuest[]> {
  /** The guest on the list that each updated or unchanged row stands for. */
  matches: ReadonlyMap<ListedGuest, Guest>;
  /** The event's group for each of the file's group names that has one. */
  groups: ReadonlyMap<string, Group>;
}

const differs = (row: ListedGuest, guest: Guest): boolean =>
  (row.status ?? guest.status) !== guest.status || (row.meal ?? guest.meal) !== guest.meal;

/** Pairs rows with guests one to one, the surest pairs first, so that the order of namesakes does not matter. */
function matchRows(
  doc: EventDocument,
  rows: readonly ListedGuest[],
  groups: MergePlan['groups'],
): Map<ListedGuest, Guest> {
  // By name and not by id, since a backup may hold two groups of one name.
  const keyOfGroup = (reference: string | null, known: ReadonlyMap<string, Group>): string => {
    const group = known.get(reference ?? '');
    return group ? foldedName(group) : (reference ?? '');
  };
  const matches = new Map<ListedGuest, Guest>();
  const taken = new Set<Guest>();

  function pair(candidates: readonly ListedGuest[], byGroup: boolean): void {
    for (const byReply of [true, false]) {
      const keyOf = (person: ListedGuest | Guest, group: string): string =>
        `${nameKey(person)}\n${byGroup && group}\n${byReply && `${person.status ?? 'pending'} ${person.meal ?? 'standard'}`}`;
      const open = candidates.filter((row) => !matches.has(row));
      if (open.length === 0) return;
      const free = doc.guests.filter((guest) => !taken.has(guest)).reverse();
      const waiting = groupBy(free, (guest) => keyOf(guest, keyOfGroup(guest.groupId, byId(doc.groups))));
      for (const row of open) {
        const guest = waiting.get(keyOf(row, keyOfGroup(row.group, groups)))?.pop();
        if (!guest) continue;
        matches.set(row, guest);
        taken.add(guest);
      }
    }
  }

  pair(rows, true);
  // A row that names no group still stands for a guest whom the planner has since put in one.
  pair(
    rows.filter((row) => row.group === null),
    false,
  );
  return matches;
}

/** What importing these rows would do. Refuses rows that would take the event past its limit. */
export function planMerge(doc: EventDocument, rows: readonly ListedGuest[]): MergePlan {
  const groups = matchGroups(doc, rows);
  const plan: MergePlan = {
    added: [],
    updated: [],
    unchanged: [],
    groups,
    matches: matchRows(doc, rows, groups),
  };
  for (const row of rows) plan[outcomeOf(plan, row)].push(row);
  checkCount('guests', doc.guests.length + plan.added.length);
  return plan;
}

export function outcomeOf({ matches }: MergePlan, row: ListedGuest): Outcome {
  const guest = matches.get(row);
  if (!guest) return 'added';
  return differs(row, guest) ? 'updated' : 'unchanged';
}

/** The seated guests whom the file marks absent, and who would lose their chairs. */
export const losingSeats = ({ updated, matches }: MergePlan): Guest[] =>
  updated
    .filter((row) => row.status === 'absent')
    .map((row) => matches.get(row) as Guest)
    .filter((guest) => guest.tableId !== null);

const replyOf = ({ status, meal }: ListedGuest): GuestChanges => ({
  status: status ?? undefined,
  meal: meal ?? undefined,
});

/** Adds the new guests, with their groups, and brings the status and meal of known ones up to date. */
export function importGuests(doc: EventDocument, rows: readonly ListedGuest[]): EventDocument {
  const { added, updated, matches, groups } = planMerge(doc, rows);
  const grouped = ensureGroups(
    doc,
    added.flatMap(({ group }) => (group === null || groups.has(group) ? [] : group)),
  );
  const changes = new Map(updated.map((row) => [(matches.get(row) as Guest).id, replyOf(row)]));
  const newcomers = added.map((row) => ({
    firstName: row.firstName,
    lastName: row.lastName,
    notes: row.notes,
    ...replyOf(row),
    groupId: row.group === null ? null : (groups.get(row.group) ?? groupNamed(grouped, row.group))?.id,
  }));
  return addGuests(updateGuests(grouped, changes), newcomers);
}
