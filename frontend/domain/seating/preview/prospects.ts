import { byId, cachedBy, idsOf, seatedAt } from '../../event/lookup';
import type { EventDocument, Guest, Table } from '../../event/schema';
import { idsIn } from '../../wishes/schema';
import {
  admits,
  type Closure,
  closureOf,
  freeSeats,
  type Hold,
  seatsLacking,
  separatedAmong,
} from '../constraints';
import { householdsAmong } from '../households';
import { knownAtTable } from '../rules';
import type { Preview } from './preview';
import { canPlace, fixedGuests, locksOn } from './request';

/** Why a choice cannot be made. */
export type Bar =
  { kind: Closure | 'tooSmall' } | { kind: 'reserved'; table: Table } | { kind: 'locked'; holds: Hold[] };

/** What a choice would mean, told before the planner makes it. */
export interface Prospect {
  bar: Bar | null;
  /** Those who would have to make room. */
  leaving: Guest[];
  /** Those who would share a table with someone they are separated from, and cannot make room. */
  separated: Guest[];
}

const barred = (bar: Bar): Prospect => ({ bar, leaving: [], separated: [] });

function barAt({ request }: Preview, party: readonly Guest[], table: Table): Bar | null {
  const closure = closureOf(table, request.constraints);
  if (closure) return { kind: closure };
  const holds = locksOn(request, party).filter((hold) => hold.table.id !== table.id);
  if (holds.length > 0) return { kind: 'locked', holds };
  return admits(table, party) ? null : { kind: 'reserved', table };
}

const namedInWishes = cachedBy((wishes: EventDocument['wishes']) => new Set(wishes.flatMap(idsIn)));

/** Some households that might leave a table, and what they have at it. */
interface Leavers {
  guests: Guest[];
  wishes: number;
  acquaintances: number;
}

function withHousehold(doc: EventDocument, leavers: Leavers, household: readonly Guest[]): Leavers {
  const named = namedInWishes(doc.wishes);
  const known = new Set([...household, ...household.flatMap(({ id }) => knownAtTable(doc, id))]);
  return {
    guests: [...leavers.guests, ...household],
    wishes:
      leavers.wishes +
      household.filter(({ id, groupId }) => named.has(id) || named.has(groupId ?? '')).length,
    acquaintances: leavers.acquaintances + known.size - household.length,
  };
}

const byLoss = (a: Leavers, b: Leavers): number =>
  a.wishes - b.wishes || a.guests.length - b.guests.length || a.acquaintances - b.acquaintances;

/** Whole households that free `count` chairs: those with no wish if possible, then the fewest, then the least at home. */
function fewestToLeave(doc: EventDocument, households: readonly Guest[][], count: number): Guest[] {
  const bySize = new Map<number, Leavers>([[0, { guests: [], wishes: 0, acquaintances: 0 }]]);
  // Largest first, so that no household in a set could have stayed.
  for (const household of [...households].sort((a, b) => b.length - a.length)) {
    for (const leavers of [...bySize.values()].filter(({ guests }) => guests.length < count)) {
      const more = withHousehold(doc, leavers, household);
      const best = bySize.get(more.guests.length);
      if (!best || byLoss(more, best) < 0) bySize.set(more.guests.length, more);
    }
  }
  return [...bySize.values()].filter(({ guests }) => guests.length >= count).sort(byLoss)[0]?.guests ?? [];
}

/** What seating a party at a table would mean. The choice then does just that: nobody else leaves the table. */
export function prospectAt(preview: Preview, party: readonly Guest[], table: Table): Prospect {
  const { after, request } = preview;
  const bar = barAt(preview, party, table);
  if (bar || !canPlace(request, party, table)) return barred(bar ?? { kind: 'tooSmall' });

  const fixed = new Set(idsOf([...party, ...(fixedGuests(request).get(table.id) ?? [])]));
  const present = seatedAt(after, table.id);
  const households = householdsAmong(
    after,
    present.filter(({ id }) => !fixed.has(id)),
  );
  const avoided = households.filter((household) => separatedAmong(after, party, household).length > 0);
  const lacking = seatsLacking(after, table, party) - avoided.flat().length;
  const others = households.filter((household) => !avoided.includes(household));
  const staying = new Set([...party, ...present.filter(({ id }) => fixed.has(id))]);
  return {
    bar: null,
    leaving: [...avoided.flat(), ...(lacking > 0 ? fewestToLeave(after, others, lacking) : [])],
    separated: separatedAmong(after, party, [...staying]),
  };
}

/** Whether those who leave a table would find free chairs elsewhere, the ones that the party gives up included. */
export function hasRoomFor(
  { after, request }: Preview,
  party: readonly Guest[],
  table: Table,
  count: number,
): boolean {
  const open = after.tables.filter(
    (other) => other !== table && other.reservedFor === null && !closureOf(other, request.constraints),
  );
  const vacated = party.filter(({ tableId }) => open.some(({ id }) => id === tableId)).length;
  return open.reduce((sum, other) => sum + freeSeats(after, other), vacated) >= count;
}

interface Side {
  guests: readonly Guest[];
  /** Where they sit; null for guests with no seat. */
  table: Table | null;
}

/** What it would mean for two sides to change places. Nobody else moves. */
function prospectOfExchange(preview: Preview, first: Side, second: Side): Prospect {
  const { after, request } = preview;
  const holds = locksOn(request, [...first.guests, ...second.guests]);
  const closure = [first, second]
    .map(({ table }) => table && closureOf(table, request.constraints))
    .find(Boolean);
  if (closure) return barred({ kind: closure });
  if (holds.length > 0) return barred({ kind: 'locked', holds });
  if (first.table === second.table) return { bar: null, leaving: [], separated: [] };

  const separated: Guest[] = [];
  for (const [{ guests }, { table, guests: leaving }] of [
    [first, second],
    [second, first],
  ]) {
    if (!table) continue;
    if (!admits(table, guests)) return barred({ kind: 'reserved', table });
    const staying = seatedAt(after, table.id).filter((guest) => !leaving.includes(guest));
    if (staying.length + guests.length > table.seats) return barred({ kind: 'tooSmall' });
    separated.push(...separatedAmong(after, guests, staying));
  }
  return { bar: null, leaving: [], separated };
}

export function prospectOfSwap(preview: Preview, party: readonly Guest[], other: readonly Guest[]): Prospect {
  const sideOf = (guests: readonly Guest[]): Side => ({
    guests,
    table: byId(preview.after.tables).get(guests[0].tableId ?? '') ?? null,
  });
  return prospectOfExchange(preview, sideOf(party), sideOf(other));
}

export function prospectOfTableSwap(preview: Preview, table: Table, other: Table): Prospect {
  const sideOf = (one: Table): Side => ({ guests: seatedAt(preview.after, one.id), table: one });
  return prospectOfExchange(preview, sideOf(table), sideOf(other));
}
