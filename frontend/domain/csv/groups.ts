// The group that each person in a file ends up in.
import { byId, groupBy } from '../event/lookup';
import type { EventDocument, Guest } from '../event/schema';
import { groupNamed } from '../guests/groups';
import { foldText } from '../guests/names';
import { groupNamer } from '../guests/party';
import { type Change, isSameName } from './changes';
import type { ListedGuest, Party } from './readRows';

/** A group that the event has, or one to be made. */
export interface GroupRef {
  id?: string;
  name: string;
}

interface Person {
  listed: ListedGuest;
  guest: Guest | null;
}

export interface Placing {
  group: GroupRef | null;
  change: Change | null;
}

/**
 * A known guest is offered the file's group. A newcomer joins those on their row or, where the planner
 * has renamed the file's group, most of its members. A party with no group gets one.
 */
export function placeInGroups<Entry extends Person>(
  doc: EventDocument,
  people: readonly Entry[],
  isTicked: (person: Entry, byDefault: boolean) => boolean,
): Map<Entry, Placing> {
  const present = ({ guest }: Person): GroupRef | null => byId(doc.groups).get(guest?.groupId ?? '') ?? null;
  const named = (name: string): GroupRef => groupNamed(doc, name) ?? { name };
  const byParty = groupBy(people, ({ listed }) => listed.party);
  const byFileGroup = groupBy(people, ({ listed }) => listed.group);
  const matesOf = ({ listed }: Person): Entry[] => (listed.party && byParty.get(listed.party)) || [];

  const freeName = groupNamer([
    ...(byParty.size > 0 ? doc.groups.map(({ name }) => name) : []),
    ...byFileGroup.keys(),
  ]);
  const partyGroups = new Map<Party, GroupRef>();
  for (const [party, members] of byParty) {
    if (members.length < 2) continue;
    const stated = members.find(({ listed }) => listed.group)?.listed.group;
    partyGroups.set(
      party,
      stated ? named(stated) : (members.map(present).find(Boolean) ?? { name: freeName(party.name) }),
    );
  }
  const offered = ({ listed }: Person): GroupRef | null =>
    listed.group ? named(listed.group) : ((listed.party && partyGroups.get(listed.party)) ?? null);

  const placings = new Map<Entry, Placing>();
  for (const person of people.filter(({ guest }) => guest)) {
    const from = present(person);
    const to = person.listed.group || !from ? offered(person) : null;
    if (!to || (from && isSameName(from.name, to.name))) {
      placings.set(person, { group: from, change: null });
      continue;
    }
    // Otherwise a new plus-one would be a group alone.
    const ticked = isTicked(person, !from && matesOf(person).some(({ guest }) => !guest));
    placings.set(person, {
      group: ticked ? to : from,
      change: { field: 'group', from: from?.name ?? null, to: to.name, isTicked: ticked },
    });
  }

  const knownGroups = (members: readonly Entry[]): GroupRef[] =>
    members.flatMap((member) => (member.guest && placings.get(member)?.group) || []);
  const inFile = new Set([...byFileGroup.keys()].map(foldText));
  const renamed = new Map<string, GroupRef>();
  for (const [name, members] of byFileGroup) {
    if (groupNamed(doc, name)) continue;
    const known = members.filter(({ guest }) => guest).length;
    for (const [group, { length }] of groupBy(knownGroups(members), (ref) => (ref.id ? ref : null)))
      if (2 * length > known && !inFile.has(foldText(group.name))) renamed.set(name, group);
  }
  for (const person of people.filter(({ guest }) => !guest)) {
    const group =
      knownGroups(matesOf(person))[0] ?? renamed.get(person.listed.group ?? '') ?? offered(person);
    placings.set(person, { group, change: null });
  }
  return placings;
}
