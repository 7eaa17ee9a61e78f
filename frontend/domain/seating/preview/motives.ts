import { byId, groupBy, guestsByGroup, seatedAt } from '../../event/lookup';
import type { EventDocument, Guest, Table } from '../../event/schema';
import { chairsWrap } from '../../floorPlan/tableLayout';
import { foesAmong, seatsLacking } from './constraints';
import { chairAfterwards, type Comparison, type PartyRow } from './diff';

/** Why someone who had a seat gives it up. */
export type Motive =
  /** These guests, whom the party is separated from, share their old table or are coming to it. */
  | { kind: 'apartFrom'; guests: Guest[] }
  /** These members of their group sat elsewhere or nowhere, and will share their new table. */
  | { kind: 'joins'; guests: Guest[] }
  | { kind: 'wasOverfull' }
  /** Their group had gaps between its chairs, and will have none. */
  | { kind: 'closesUp' }
  /** These parties arrive at their old table, which cannot hold both, or take their old chairs. */
  | { kind: 'makesRoom'; rows: PartyRow[] };

/** The motive of each row that has one which the two plans bear out. */
export function motivesOf(comparison: Comparison, rows: readonly PartyRow[]): Map<PartyRow, Motive> {
  const changesAt = groupBy(rows, (row) => (row.outcome === 'stays' ? null : row.to));
  const motives = new Map<PartyRow, Motive>();
  for (const row of rows) {
    if (!row.from || row.outcome === 'stays' || row.hold === 'choice') continue;
    const others = (changesAt.get(row.from) ?? []).filter((other) => other !== row);
    const motive =
      row.outcome === 'newChair'
        ? whyNewChair(comparison, row, others)
        : whyLeaves(comparison, row, row.from, others);
    if (motive) motives.set(row, motive);
  }
  return motives;
}

function sitsSideBySide(doc: EventDocument, table: Table, groupId: string): boolean {
  const members = seatedAt(doc, table.id).filter((guest) => guest.groupId === groupId);
  const chairs = new Set(members.map((guest) => guest.seatIndex ?? 0));
  const next = (chair: number): number => (chairsWrap(table) ? (chair + 1) % table.seats : chair + 1);
  return [...chairs].filter((chair) => !chairs.has(next(chair))).length <= 1;
}

function whyNewChair({ before, after }: Comparison, row: PartyRow, others: PartyRow[]): Motive | null {
  const { group, from, to } = row;
  if (group && from && to && !sitsSideBySide(before, from, group.id) && sitsSideBySide(after, to, group.id))
    return { kind: 'closesUp' };
  const chairs = new Set(
    row.guests.map(({ id }) => chairAfterwards({ before, after }, byId(before.guests).get(id) as Guest)),
  );
  const rows = others.filter((other) => other.guests.some((guest) => chairs.has(guest.seatIndex)));
  return rows.length > 0 ? { kind: 'makesRoom', rows } : null;
}

function whyLeaves(
  { before, after }: Comparison,
  row: PartyRow,
  from: Table,
  others: PartyRow[],
): Motive | null {
  const earlier = byId(before.guests);
  const oldFoes = foesAmong(before, row.guests, seatedAt(before, from.id));
  const leftBehind = oldFoes.filter(({ id }) => byId(after.guests).get(id)?.tableId !== row.to?.id);
  if (row.to && leftBehind.length > 0) return { kind: 'apartFrom', guests: leftBehind };

  const members = row.group?.keepTogether ? (guestsByGroup(after.guests).get(row.group.id) ?? []) : [];
  const joined = members.filter(
    (member) => member.tableId === row.to?.id && earlier.get(member.id)?.tableId !== from.id,
  );
  if (joined.length > 0) return { kind: 'joins', guests: joined };

  const arrivals = others.filter((other) => other.from !== from);
  const newFoes = foesAmong(
    after,
    row.guests,
    arrivals.flatMap((other) => other.guests),
  );
  if (newFoes.length > 0) return { kind: 'apartFrom', guests: newFoes };

  // A party leaves whole when only one of them is in the way, so room is judged for all of it.
  if (seatsLacking(after, from, row.guests) <= 0) return null;
  if (arrivals.length > 0) return { kind: 'makesRoom', rows: arrivals };
  return seatedAt(before, from.id).length > from.seats ? { kind: 'wasOverfull' } : null;
}
