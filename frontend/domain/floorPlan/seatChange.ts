import { byId, groupBy, seatedAt } from '../event/lookup';
import type { EventDocument, Guest, Table } from '../event/schema';
import { chairEdges, edgesOf } from './tableLayout';

/** What a new seat count does to those at a table. */
export interface SeatChange {
  /** Those who lose their seat, when too few remain. */
  losing: Guest[];
  /** Those who stay at the table but whose own chair is taken away. */
  shifted: Guest[];
  /** Those of the shifted who end up on another side or end. */
  crossing: Guest[];
  /** The chair of each who stays. */
  chairs: Map<Guest, number>;
}

const indexesOf = (table: Table, seats: number): number[][] => chairEdges({ ...table, seats });

function locate(table: Table, seatIndex: number): { edge: number; place: number } | null {
  const edges = indexesOf(table, table.seats);
  const edge = edges.findIndex((indexes) => indexes.includes(seatIndex));
  return edge < 0 ? null : { edge, place: seatIndex - edges[edge][0] };
}

/** The index of the same chair once the table has `seats`; undefined if there is no such chair. */
export function chairAfterChange(table: Table, seats: number, seatIndex: number): number | undefined {
  const at = locate(table, seatIndex);
  return at ? indexesOf(table, seats)[at.edge][at.place] : undefined;
}

/** `leavingIds` lose their seats. While too few remain, so do those on the highest chairs. */
export function planSeatChange(
  doc: EventDocument,
  table: Table,
  seats: number,
  leavingIds: readonly string[] = [],
): SeatChange {
  const seated = seatedAt(doc, table.id);
  const staying = seated
    .filter(({ id }) => !leavingIds.includes(id))
    .slice(0, seats < table.seats ? seats : Infinity);
  const chairs = new Map<Guest, number>();
  const indexOf = (guest: Guest): number => guest.seatIndex ?? 0;
  for (const guest of staying) {
    const chair = chairAfterChange(table, seats, indexOf(guest));
    if (chair !== undefined) chairs.set(guest, chair);
  }
  const standing = (): Guest[] => staying.filter((guest) => !chairs.has(guest));
  const shifted = standing().filter((guest) => indexOf(guest) < table.seats);

  /** Gives the guests, in order, the highest free chairs of those offered, as far as they go. */
  function hand(offered: readonly number[], guests: readonly Guest[]): void {
    const taken = new Set(chairs.values());
    const free = offered.filter((index) => !taken.has(index));
    const served = guests.slice(0, free.length);
    served.forEach((guest, rank) => chairs.set(guest, free[free.length - served.length + rank]));
  }
  const edges = indexesOf(table, seats);
  edges.forEach((indexes, edge) =>
    hand(
      indexes,
      standing().filter((guest) => locate(table, indexOf(guest))?.edge === edge),
    ),
  );
  // The ends of a long table are places of honour, so they go last.
  hand(edges.filter((_, edge) => !edgesOf(table)[edge].isEnd).flat(), standing());
  hand(edges.flat(), standing());
  standing().forEach((guest, rank) => chairs.set(guest, Math.max(indexOf(guest), seats + rank)));
  const crossing = shifted.filter(
    (guest) => !edges[locate(table, indexOf(guest))?.edge ?? 0].includes(chairs.get(guest) as number),
  );
  return { losing: seated.filter((guest) => !chairs.has(guest)), shifted, crossing, chairs };
}

/** For each keep-together group that a change parts, those who leave and those who stay. */
export function partedBy(
  doc: EventDocument,
  { losing, chairs }: SeatChange,
): { leaving: Guest[]; staying: Guest[] }[] {
  return [...groupBy(losing, (guest) => guest.groupId)]
    .filter(([groupId]) => byId(doc.groups).get(groupId)?.keepTogether)
    .map(([groupId, leaving]) => ({
      leaving,
      staying: [...chairs.keys()].filter((guest) => guest.groupId === groupId),
    }))
    .filter(({ staying }) => staying.length > 0);
}
