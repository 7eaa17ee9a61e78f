import type { Language } from '@/constants/languages';

import { byId, guestsByGroup, seatedAt, separatedFrom } from '../../event/lookup';
import type { EventDocument, Guest, Table } from '../../event/schema';
import { isHeadTable, tablesInOrder } from '../../floorPlan/tableOrder';
import { longestFreeRun } from './chairs';

/** The named guests who can be seated, each once: absent ones never are. */
export function partyOf(doc: EventDocument, guestIds: readonly string[]): Guest[] {
  const guests = byId(doc.guests);
  return [...new Set(guestIds)]
    .flatMap((id) => guests.get(id) ?? [])
    .filter((guest) => guest.status !== 'absent');
}

/** What a table offers one party. */
export interface Vacancy {
  table: Table;
  /** Those at the table who are not in the party. */
  others: readonly Guest[];
  /** Chairs that the party lacks here; 0 when it fits. */
  missing: number;
  /** Those at the table who are separated from a member of the party. */
  rivals: readonly Guest[];
  /** Those at the table who share a group with a member of the party. */
  kin: readonly Guest[];
}

/** Weighs tables for one party. */
export function vacancyFor(doc: EventDocument, guestIds: readonly string[]): (table: Table) => Vacancy {
  const party = partyOf(doc, guestIds);
  const members = new Set(party.map((guest) => guest.id));
  const groupIds = new Set(party.map((guest) => guest.groupId));
  const rivalIds = new Set(
    party.flatMap((guest) => [...(separatedFrom(doc.separations).get(guest.id) ?? [])]),
  );
  return (table) => {
    const others = seatedAt(doc, table.id).filter((guest) => !members.has(guest.id));
    return {
      table,
      others,
      missing: Math.max(0, others.length + party.length - table.seats),
      rivals: others.filter((guest) => rivalIds.has(guest.id)),
      kin: others.filter((guest) => guest.groupId !== null && groupIds.has(guest.groupId)),
    };
  };
}

const openVacancies = (doc: EventDocument, guestIds: readonly string[]): Vacancy[] =>
  doc.tables.filter((table) => !table.locked).map(vacancyFor(doc, guestIds));

/** The ids of the unlocked tables with a free chair for every member of the party. */
export function tablesWithRoomFor(doc: EventDocument, guestIds: readonly string[]): Set<string> {
  return new Set(openVacancies(doc, guestIds).flatMap(({ table, missing }) => (missing ? [] : table.id)));
}

/**
 * Where a party sits when the planner names no table: with the rest of its group, or else at the
 * first table with enough consecutive free chairs, or else at the first where shifting along makes
 * room. Locked tables and those of people it is separated from are passed over, and a head table comes last.
 */
export function firstTableWithRoom(
  doc: EventDocument,
  guestIds: readonly string[],
  language: Language = 'en',
): Table | null {
  const size = partyOf(doc, guestIds).length;
  const fitting = tablesInOrder(doc, language)
    .map(vacancyFor(doc, guestIds))
    .filter(({ table, missing, rivals }) => !table.locked && missing === 0 && rivals.length === 0);
  const ordinary = fitting.filter(({ table }) => !isHeadTable(table));
  const chosen =
    fitting.find(({ kin }) => kin.length > 0) ??
    ordinary.find(({ table, others }) => longestFreeRun(table, others) >= size) ??
    ordinary.at(0) ??
    fitting.at(0);
  return chosen?.table ?? null;
}

/** The unlocked table that lacks the fewest chairs for the party, or null when none is unlocked. */
export function roomiestFor(doc: EventDocument, guestIds: readonly string[]): Vacancy | null {
  return openVacancies(doc, guestIds).reduce<Vacancy | null>(
    (best, vacancy) => (best && best.missing <= vacancy.missing ? best : vacancy),
    null,
  );
}

/** The members of a group who are not absent. */
export const attendingMembers = (doc: EventDocument, groupId: string): Guest[] =>
  (guestsByGroup(doc.guests).get(groupId) ?? []).filter((guest) => guest.status !== 'absent');
