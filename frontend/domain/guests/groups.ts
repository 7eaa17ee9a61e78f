import { newId } from '../event/ids';
import { requiredName } from '../event/limits';
import { byId, cachedBy, guestsByGroup } from '../event/lookup';
import { Refusal } from '../event/refusal';
import type { EventDocument, Group } from '../event/schema';
import { withoutDanglingWishes } from '../wishes/edits';
import { setGroup } from './edits';
import { foldText } from './names';

export const byFoldedName = cachedBy(
  (items: readonly { name: string }[]) =>
    new Map([...items].reverse().map((item) => [foldText(item.name), item])),
) as <Item extends { name: string }>(items: readonly Item[]) => ReadonlyMap<string, Item>;

/** The first group of that name, whatever its case and accents. */
export const groupNamed = (doc: EventDocument, name: string): Group | undefined =>
  byFoldedName(doc.groups).get(foldText(name));

/** A group that the event does not have yet. */
export const blankGroup = (doc: EventDocument, name: string): Group => ({
  id: newId(),
  eventId: doc.event.id,
  name: requiredName(name),
  keepTogether: true,
});

/** The event with a group for each name. Those that it lacks are created, to be kept together. */
export function ensureGroups(doc: EventDocument, names: Iterable<string>): EventDocument {
  const created = new Map<string, Group>();
  for (const name of new Set(names)) {
    const key = foldText(name);
    if (created.has(key) || groupNamed(doc, name)) continue;
    created.set(key, blankGroup(doc, name));
  }
  return created.size === 0 ? doc : { ...doc, groups: [...doc.groups, ...created.values()] };
}

/** The name, tidied, unless it is blank, too long or that of a group other than `groupId`. */
export function freeGroupName(doc: EventDocument, text: string, groupId?: string): string {
  const name = requiredName(text);
  // A backup may hold two groups of one name, and each may keep it.
  if (byId(doc.groups).get(groupId ?? '')?.name === name) return name;
  const holder = groupNamed(doc, name);
  if (holder && holder.id !== groupId) throw new Refusal('guests.refused.groupExists', { name: holder.name });
  return name;
}

function updateGroup(doc: EventDocument, groupId: string, changes: Partial<Group>): EventDocument {
  return {
    ...doc,
    groups: doc.groups.map((group) => (group.id === groupId ? { ...group, ...changes } : group)),
  };
}

export const renameGroup = (doc: EventDocument, groupId: string, name: string): EventDocument =>
  updateGroup(doc, groupId, { name: freeGroupName(doc, name, groupId) });

export const setKeepTogether = (doc: EventDocument, groupId: string, keepTogether: boolean): EventDocument =>
  updateGroup(doc, groupId, { keepTogether });

/** Removes the group and its wishes. Its members stay, in their seats. */
export function deleteGroup(doc: EventDocument, groupId: string): EventDocument {
  const memberIds = (guestsByGroup(doc.guests).get(groupId) ?? []).map(({ id }) => id);
  return withoutDanglingWishes({
    ...setGroup(doc, memberIds, null),
    groups: doc.groups.filter(({ id }) => id !== groupId),
  });
}

/** A group's id, null for no group, or the name of one that may not exist yet. */
export type GroupChoice = string | null | { name: string };

/** Makes an edit that needs the chosen group, first creating the group if it is new. */
export function inGroup(
  doc: EventDocument,
  choice: GroupChoice,
  edit: (doc: EventDocument, groupId: string | null) => EventDocument,
): EventDocument {
  if (choice === null || typeof choice === 'string') return edit(doc, choice);
  const grouped = ensureGroups(doc, [requiredName(choice.name)]);
  return edit(grouped, (groupNamed(grouped, choice.name) as Group).id);
}

export const lacksGroupName = (choice: GroupChoice): boolean =>
  choice !== null && typeof choice === 'object' && choice.name.trim() === '';
