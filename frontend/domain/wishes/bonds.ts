import type { Translate } from '@/locales';

import { reservedTables } from '../circles/reservations';
import { attendingGuests, byId, groupBy, idsOf } from '../event/lookup';
import type { EventDocument, Guest, Table } from '../event/schema';
import { fullName } from '../guests/names';
import { separatedPair } from '../guests/separations';

export type Explain = (t: Translate) => string;

/** A lock, a reservation or a wish that leaves someone only some of the tables. */
export interface Tie {
  tableIds: ReadonlySet<string>;
  explain: Explain;
}

/** Guests who have to share a table, and the tables that are left to them. */
export interface Bond {
  guests: readonly Guest[];
  ties: readonly Tie[];
  tables: readonly Table[];
}

export const mostSeats = (tables: readonly Table[]): number =>
  Math.max(0, ...tables.map(({ seats }) => seats));

/** The table that a lock, the guest's own or the table's, holds them at. */
export function lockedAt(doc: EventDocument, guest: Guest): Table | undefined {
  const table = byId(doc.tables).get(guest.tableId ?? '');
  return guest.locked || table?.locked ? table : undefined;
}

export function joined(a: Bond, b: Bond): Bond {
  const shared = a.tables === b.tables ? null : new Set(b.tables);
  return {
    guests: [...a.guests, ...b.guests],
    ties: [...a.ties, ...b.ties],
    tables: shared ? a.tables.filter((table) => shared.has(table)) : a.tables,
  };
}

/** Each attending guest's bond before any wish: their group, unless it is bound to be split anyway. */
export function startingBonds(doc: EventDocument): Map<string, Bond> {
  const reserved = reservedTables(doc.tables);
  const open = doc.tables.filter(({ reservedFor, locked }) => !reservedFor && !locked);
  const openIds = new Set(idsOf(open));
  const reservationsOf = (guest: Guest): string[] => guest.circleIds.filter((id) => reserved.has(id)).sort();

  function alone(guest: Guest): Bond {
    const bond = (tables: readonly Table[], explain: Explain): Bond => ({
      guests: [guest],
      tables,
      ties: [{ tableIds: tables === open ? openIds : new Set(idsOf(tables)), explain }],
    });
    const name = fullName(guest);
    const held = lockedAt(doc, guest);
    if (held) return bond([held], (t) => t('circles.tie.locked', { name, table: held.name }));
    const own = reservationsOf(guest).flatMap((id) => reserved.get(id) ?? []);
    if (own.length === 0) return bond(open, (t) => t('circles.tie.outsider', { name }));
    const tables = own.map((table) => table.name);
    return bond(own, (t) => t('circles.tie.reserved', { name, tables: t.list(tables, 2) }));
  }

  const partyOf = (guest: Guest): string | Guest =>
    byId(doc.groups).get(guest.groupId ?? '')?.keepTogether
      ? [guest.groupId, ...reservationsOf(guest)].join('\n')
      : guest;
  const largest = mostSeats(doc.tables) || Infinity;
  const bonds = new Map<string, Bond>();
  for (const members of groupBy(attendingGuests(doc), partyOf).values()) {
    const singles = members.map(alone);
    const party =
      members.length <= largest && !separatedPair(doc, members, members) && singles.reduce(joined);
    const isWhole = party && (party.tables.length > 0 || doc.tables.length === 0);
    members.forEach(({ id }, index) => bonds.set(id, isWhole ? party : singles[index]));
  }
  return bonds;
}
