import type { Language } from '@/constants/languages';

import { byId, guestsByGroup, seatedAt } from '../../event/lookup';
import type { EventDocument, Guest, Table } from '../../event/schema';
import { headTables, tablesInOrder } from '../../floorPlan/tableOrder';
import { type Effect, rankTables } from '../rules';
import { compareInOrder, longestFreeRun } from './chairs';

/** The named guests who can be seated, each once: absent ones never are. */
export function partyOf(doc: EventDocument, guestIds: readonly string[]): Guest[] {
  const guests = byId(doc.guests);
  return [...new Set(guestIds)]
    .flatMap((id) => guests.get(id) ?? [])
    .filter((guest) => guest.status !== 'absent');
}

/** Chairs that a table lacks for the party; 0 when it fits. */
export function seatsMissing(doc: EventDocument, party: readonly Guest[], table: Table): number {
  const arriving = party.filter((guest) => guest.tableId !== table.id);
  return Math.max(0, seatedAt(doc, table.id).length + arriving.length - table.seats);
}

/** The ids of the unlocked tables with a free chair for every member of the party. */
export function tablesWithRoomFor(doc: EventDocument, guestIds: readonly string[]): Set<string> {
  const party = partyOf(doc, guestIds);
  return new Set(
    doc.tables.flatMap((table) => (table.locked || seatsMissing(doc, party, table) ? [] : table.id)),
  );
}

/**
 * Where a party sits when the planner names no table: with the rest of its group, or else at the first
 * table with enough consecutive free chairs, or else at the first where shifting along makes room. Tables
 * that break fewest wishes come first and a head table last. Locks, separations and reservations are kept.
 */
export function firstTableWithRoom(
  doc: EventDocument,
  guestIds: readonly string[],
  language: Language = 'en',
): Table | null {
  const party = partyOf(doc, guestIds);
  const isBarred = ({ kind, guests }: Effect): boolean =>
    kind === 'outsider' || (kind === 'separation' && guests.some((guest) => !party.includes(guest)));
  const fits = new Map(rankTables(doc, guestIds).map((fit) => [fit.table, fit]));
  const [first] = tablesInOrder(doc, language)
    .flatMap((table) => fits.get(table) ?? [])
    .filter(({ table, missing, breaks }) => !table.locked && missing === 0 && !breaks.some(isBarred))
    .map(({ table, breaks, known }) => {
      const others = seatedAt(doc, table.id).filter((guest) => !party.includes(guest));
      const hasKin = known.some(
        ({ groupId }) => groupId !== null && party.some((guest) => guest.groupId === groupId),
      );
      const unmet = breaks.filter(({ kind }) => kind === 'wish' || kind === 'reservation').length;
      const isApart = !hasKin || breaks.some(({ kind }) => kind === 'reservation');
      return {
        table,
        cost: [
          +isApart,
          unmet,
          +headTables(doc.tables).has(table),
          +(longestFreeRun(table, others) < party.length),
        ],
      };
    })
    .sort((a, b) => compareInOrder(a.cost, b.cost));
  return first?.table ?? null;
}

/** The unlocked table that lacks the fewest chairs for the party, or null when none is unlocked. */
export function roomiestFor(
  doc: EventDocument,
  guestIds: readonly string[],
): { table: Table; missing: number } | null {
  const party = partyOf(doc, guestIds);
  const open = doc.tables.flatMap((table) =>
    table.locked ? [] : { table, missing: seatsMissing(doc, party, table) },
  );
  return open.sort((a, b) => a.missing - b.missing)[0] ?? null;
}

/** The members of a group who are not absent. */
export const attendingMembers = (doc: EventDocument, groupId: string): Guest[] =>
  (guestsByGroup(doc.guests).get(groupId) ?? []).filter((guest) => guest.status !== 'absent');
