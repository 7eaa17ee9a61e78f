import { byId, groupBy } from '../event/lookup';
import type { EventDocument, Group } from '../event/schema';
import { nameKey } from '../guests/duplicates';
import { groupNamed } from '../guests/groups';
import type { ListedGuest } from './readRows';

/** One shared name may be a namesake. Two, in one group on both sides, are the same people. */
const FEWEST_SHARED_NAMES = 2;

/**
 * The event's group for each group name in a file: the one of that name or, where the planner has
 * renamed it since, the one that the file does not name and that holds most of those people.
 */
export function matchGroups(doc: EventDocument, rows: readonly ListedGuest[]): Map<string, Group> {
  const listed = groupBy(rows, (row) => row.group);
  const matches = new Map<string, Group>();
  for (const name of listed.keys()) {
    const group = groupNamed(doc, name);
    if (group) matches.set(name, group);
  }
  const named = new Set([...matches.values()].map(({ id }) => id));
  const strays = groupBy(doc.guests, (guest) =>
    guest.groupId && !named.has(guest.groupId) ? nameKey(guest) : null,
  );
  for (const [name, members] of listed) {
    if (matches.has(name) || strays.size === 0) continue;
    const known = [...new Set(members.map(nameKey))].flatMap((key) => strays.get(key) ?? []);
    for (const [id, shared] of groupBy(known, (guest) => guest.groupId)) {
      const count = new Set(shared.map(nameKey)).size;
      if (count >= FEWEST_SHARED_NAMES && 2 * count > members.length)
        matches.set(name, byId(doc.groups).get(id) as Group);
    }
  }
  return matches;
}
