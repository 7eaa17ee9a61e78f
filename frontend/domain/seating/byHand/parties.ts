import { reservedTables } from '../../circles/reservations';
import { byId, groupBy, needsSeat } from '../../event/lookup';
import type { EventDocument, Group, Guest } from '../../event/schema';
import { foldedName, fullName, searchFor } from '../../guests/names';
import { attendingMembers } from './room';

/** Guests who are seated in one go: several of a group, or one guest. */
export interface Party {
  key: string;
  /** Null for one guest. */
  group: Group | null;
  guests: readonly Guest[];
}

export const groupOf = (doc: EventDocument, guest: Guest): Group | null =>
  guest.groupId === null ? null : (byId(doc.groups).get(guest.groupId) ?? null);

/** The same for those of a group who belong at one table: its children differ once they have a table of their own. */
function partyKey(doc: EventDocument, guest: Guest): string | Guest {
  const reserved = guest.circleIds.filter((id) => reservedTables(doc.tables).has(id));
  return guest.groupId === null ? guest : [guest.groupId, ...reserved.sort()].join('\n');
}

/** The guest and those of their group who go along: all but the ones who belong at another reserved table. */
export function partyAround(doc: EventDocument, guest: Guest): Guest[] {
  if (guest.groupId === null) return [guest];
  const key = partyKey(doc, guest);
  return attendingMembers(doc, guest.groupId).filter(
    (member) => partyKey(doc, member) === key || (guest.tableId !== null && member.tableId === guest.tableId),
  );
}

/** A test for guests: true when their name and their group's hold every word of the query. */
export function guestSearch(doc: EventDocument, query: string): (guest: Guest) => boolean {
  if (query.trim() === '') return () => true;
  const matches = searchFor(query);
  return (guest) => {
    const group = groupOf(doc, guest);
    return matches(group ? `${foldedName(guest)} ${foldedName(group)}` : foldedName(guest));
  };
}

const alone = (guest: Guest): Party => ({ key: `guest:${guest.id}`, group: null, guests: [guest] });

/** Guests of one group, or one guest, as a party. */
export function partyFrom(doc: EventDocument, guests: readonly Guest[]): Party {
  const group = groupOf(doc, guests[0]);
  return group && guests.length > 1
    ? { key: `group:${group.id}:${guests[0].id}`, group, guests }
    : alone(guests[0]);
}

/** "Ruiz family (4)", or a guest's name. */
export const partyName = ({ group, guests }: Party): string =>
  group ? `${group.name}\u00a0(${guests.length})` : fullName(guests[0]);

/** The guests that a search finds among `guests`, those of a group after a party that holds them all. */
export function partiesAmong(doc: EventDocument, guests: readonly Guest[], query: string): Party[] {
  const matches = guestSearch(doc, query);
  return [...groupBy(guests, (guest) => partyKey(doc, guest))].flatMap(([, members]) => {
    const found = members.filter(matches).map(alone);
    return members.length < 2 || found.length === 0 ? found : [partyFrom(doc, members), ...found];
  });
}

/** Whom a table could take: the unseated first, then those who would move from another table. */
export function candidatesFor(doc: EventDocument, tableId: string, query: string): Party[] {
  const elsewhere = doc.guests.filter((guest) => guest.tableId !== null && guest.tableId !== tableId);
  return [doc.guests.filter(needsSeat), elsewhere].flatMap((guests) => partiesAmong(doc, guests, query));
}

/** Whom a guest could change places with: the other seated guests, then the unseated. */
export function swapPartners(doc: EventDocument, guest: Guest, query: string): Party[] {
  const seated = doc.guests.filter((other) => other.tableId !== null && other.id !== guest.id);
  const waiting = guest.tableId === null ? [] : doc.guests.filter(needsSeat);
  return [...seated, ...waiting].filter(guestSearch(doc, query)).map(alone);
}

/** More than two lines can show. */
const MOST_PARTIES_NAMED = 12;

/** A table's company in brief: "Ruiz family (4) · Ana Petrov". */
export function whoSits(doc: EventDocument, guests: readonly Guest[]): string {
  return [...groupBy(guests, (guest) => groupOf(doc, guest) ?? guest)]
    .slice(0, MOST_PARTIES_NAMED)
    .map(([, members]) => partyName(partyFrom(doc, members)))
    .join(' · ');
}
