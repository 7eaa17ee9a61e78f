import { byId, cachedBy, guestsByTable } from '../event/lookup';
import type { EventDocument, Guest, Table } from '../event/schema';
import { chairNeighbours } from '../floorPlan/neighbours';
import { fullName } from '../guests/names';
import { separatedPair } from '../guests/separations';
import { sentences } from '../event/naming';
import { tablesMeeting, wishStatus } from '../seating/rules';
import { type Bond, type Explain, joined, lockedAt, mostSeats, startingBonds, type Tie } from './bonds';
import { isPairWish, type PairWish, type PlaceWish, type Wish } from './schema';
import { attendingOf } from './subjects';
import { describeWish } from './wording';

/** What the wishes granted so far have settled. */
interface Settled {
  doc: EventDocument;
  bonds: Map<string, Bond>;
  /** Who has to be on the chairs next to each guest. */
  neighbours: Map<Guest, Guest[]>;
  /** The beside or not-beside wish of each pair. */
  chairWishes: Map<string, PairWish>;
}

/** Grants the wishes in the order they were made, so that of two that clash, the later gets the obstacle. */
export function wishObstacles(doc: EventDocument): [Wish, Explain][] {
  if (doc.wishes.length === 0) return [];
  const settled = {
    doc,
    bonds: startingBonds(doc),
    neighbours: lockedNeighbours(doc),
    chairWishes: new Map(),
  };
  return doc.wishes.flatMap((wish): [Wish, Explain][] => {
    const explain = isPairWish(wish) ? grantPair(settled, wish) : grantPlace(settled, wish);
    return explain ? [[wish, explain]] : [];
  });
}

function lockedNeighbours(doc: EventDocument): Map<Guest, Guest[]> {
  const neighbours = new Map<Guest, Guest[]>();
  for (const table of doc.tables) {
    const held = (guestsByTable(doc.guests).get(table.id) ?? []).filter((guest) => lockedAt(doc, guest));
    for (const guest of held) {
      const chairs = chairNeighbours(table).beside[guest.seatIndex ?? 0] ?? [];
      neighbours.set(
        guest,
        held.filter(({ seatIndex }) => chairs.includes(seatIndex ?? 0)),
      );
    }
  }
  return neighbours;
}

const settle = ({ bonds }: Settled, bond: Bond): void => bond.guests.forEach(({ id }) => bonds.set(id, bond));

/** Names two ties that leave no table between them, where two are enough. */
function noTable(some: readonly Tie[], others: readonly Tie[], unsaid?: Tie): Explain {
  return (t) => {
    const clashes = (a: Tie) => (b: Tie) => ![...a.tableIds].some((id) => b.tableIds.has(id));
    const first = some.find((tie) => others.some(clashes(tie)));
    const ties = first ? [first, others.find(clashes(first)) as Tie] : [...some, ...others].slice(-3);
    const reasons = ties.filter((tie) => tie !== unsaid).map(({ explain }) => explain(t));
    return sentences([t('circles.obstacle.noTable'), ...new Set(reasons)], t);
  };
}

function grantPlace(settled: Settled, wish: PlaceWish): Explain | null {
  const { doc, bonds } = settled;
  const guests = attendingOf(doc, wish);
  const tableIds = tablesMeeting(doc, wish);
  if (tableIds.size === 0) return null;
  const tie: Tie = { tableIds, explain: (t) => t('circles.tie.wish', { wish: describeWish(doc, wish, t) }) };
  const meeting = cachedBy((tables: readonly Table[]) => tables.filter(({ id }) => tableIds.has(id)));
  const concerned = [...new Set(guests.flatMap(({ id }) => bonds.get(id) ?? []))];

  const blocked = concerned.find(({ tables }) => meeting(tables).length === 0);
  if (blocked) return noTable(blocked.ties, [tie], tie);
  const usable = new Set([...new Set(concerned.map(({ tables }) => tables))].flatMap(meeting));
  const seats = [...usable].reduce((sum, table) => sum + table.seats, 0);
  if (guests.length > seats)
    return (t) => t('circles.obstacle.fewSeats', { guests: guests.length, count: seats });

  for (const bond of concerned) {
    const tables = meeting(bond.tables);
    if (tables.length < bond.tables.length) settle(settled, { ...bond, ties: [...bond.ties, tie], tables });
  }
  return null;
}

function grantPair(settled: Settled, wish: PairWish): Explain | null {
  const { doc, bonds, neighbours, chairWishes } = settled;
  const [first, second] = [bonds.get(wish.guestAId), bonds.get(wish.guestBId)];
  if (!first || !second) return null;
  const pair = [wish.guestAId, wish.guestBId].map((id) => byId(doc.guests).get(id) as Guest);
  if (pair.every((guest) => lockedAt(doc, guest)) && wishStatus(doc).get(wish.id) === 'unmet')
    return (t) => t('circles.obstacle.bothLocked', { names: t.list(pair.map(fullName)) });

  const key = [wish.guestAId, wish.guestBId].sort().join('\n');
  const earlier = wish.kind !== 'sameTable' && chairWishes.get(key);
  if (earlier && earlier.kind !== wish.kind)
    return (t) => t('circles.obstacle.opposite', { wish: describeWish(doc, earlier, t) });

  const [a, b] = pair;
  const takesChair = wish.kind === 'beside' && !neighbours.get(a)?.includes(b);
  const joins = wish.kind !== 'notBeside' && first !== second;
  const explain =
    (joins && tableObstacle(doc, first, second, pair)) || (takesChair && chairObstacle(settled, a, b));
  if (explain) return explain;

  if (wish.kind !== 'sameTable') chairWishes.set(key, wish);
  if (joins) settle(settled, joined(first, second));
  if (takesChair)
    neighbours.set(a, [...(neighbours.get(a) ?? []), b]).set(b, [...(neighbours.get(b) ?? []), a]);
  return null;
}

function tableObstacle(
  doc: EventDocument,
  first: Bond,
  second: Bond,
  pair: readonly Guest[],
): Explain | null {
  const rivals = separatedPair(doc, first.guests, second.guests);
  if (rivals) {
    const key = rivals.every((guest) => pair.includes(guest)) ? 'separated' : 'bringsSeparated';
    return (t) => t(`circles.obstacle.${key}`, { names: t.list(rivals.map(fullName)) });
  }
  if (doc.tables.length === 0) return null;
  const { guests, tables } = joined(first, second);
  if (tables.length === 0) return noTable(first.ties, second.ties);
  const count = mostSeats(tables);
  return guests.length > count
    ? (t) => t('circles.obstacle.tooMany', { guests: guests.length, count })
    : null;
}

function chairObstacle({ doc, bonds, neighbours }: Settled, a: Guest, b: Guest): Explain | null {
  for (const guest of [a, b]) {
    const taken = neighbours.get(guest) ?? [];
    const table = lockedAt(doc, guest);
    const sides = table ? (chairNeighbours(table).beside[guest.seatIndex ?? 0]?.length ?? 2) : 2;
    if (taken.length > 0 && taken.length >= sides)
      return (t) =>
        t('circles.obstacle.noSide', { name: fullName(guest), names: t.list(taken.map(fullName)) });
  }
  // The row of neighbours that starts at `a`. If it ends at `b`, the wish would close it into a ring.
  const row = new Set([a]);
  for (const guest of row) neighbours.get(guest)?.forEach((next) => row.add(next));
  const fitsRing = (table: Table): boolean =>
    table.seats === row.size && chairNeighbours(table).beside.every((chairs) => chairs.length === 2);
  if (!row.has(b) || bonds.get(a.id)?.tables.some(fitsRing)) return null;
  return (t) => t('circles.obstacle.ring', { names: t.list([...row].map(fullName), 3) });
}
