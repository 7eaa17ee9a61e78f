import { byId, guestsByGroup, seatedAt } from '../../event/lookup';
import type { EventDocument, Group, Guest, Table } from '../../event/schema';
import {
  type Closure,
  closureOf,
  type Constraints,
  foesAmong,
  freeSeats,
  type Hold,
  holdsOn,
  seatsLacking,
} from './constraints';

/** Tables that would help if they were open, all closed for one reason. */
interface ClosedTables {
  closure: Closure;
  tables: Table[];
}

/** Why something is imperfect. Each is a fact about the plan, never a guess about the search. */
export type Cause =
  /** The open tables lack `missing` seats. */
  | { kind: 'shortOfSeats'; missing: number; closed: ClosedTables | null }
  /** Nothing stands in the way: `table` can take the party as it is. */
  | { kind: 'hasRoom'; party: Guest[]; table: Table }
  /** Only closed tables can take the party. */
  | ({ kind: 'roomClosed' } & ClosedTables)
  /** Every table with room seats someone whom the party is separated from. */
  | { kind: 'separated'; party: Guest[]; tables: Table[] }
  | { kind: 'noRoom'; size: number }
  | { kind: 'feud'; pair: [Guest, Guest] }
  | { kind: 'tooLarge'; group: Group; size: number; largest: number }
  /** The guests who would have to move cannot. */
  | { kind: 'held'; holds: Hold[] }
  /** Some of the group cannot leave a table that cannot take the rest. */
  | { kind: 'anchored'; holds: Hold[] }
  /** The planner chose to leave these members without a seat. */
  | { kind: 'keptOut'; guests: Guest[] };

/** The members who count towards a split: everyone seated, and the confirmed who are not. */
export const membersToJoin = (doc: EventDocument, group: Group): Guest[] =>
  (guestsByGroup(doc.guests).get(group.id) ?? []).filter(
    (guest) => guest.tableId !== null || guest.status === 'confirmed',
  );

export const isSplit = (doc: EventDocument, group: Group): boolean =>
  group.keepTogether && new Set(membersToJoin(doc, group).map((guest) => guest.tableId)).size > 1;

/** Widening the scope asks less of the planner than undoing a lock, so those tables come first. */
function closedAmong(tables: Table[], constraints: Constraints): ClosedTables | null {
  for (const closure of ['scope', 'tableLock'] as const) {
    const closed = tables.filter((table) => closureOf(table, constraints) === closure);
    if (closed.length > 0) return { closure, tables: closed };
  }
  return null;
}

/** The shortage when `count` guests wait for a seat, or null when the open tables have enough. */
export function seatShortage(doc: EventDocument, count: number, constraints: Constraints = {}): Cause | null {
  const withRoom = doc.tables.filter((table) => freeSeats(doc, table) > 0);
  const open = withRoom.filter((table) => !closureOf(table, constraints));
  const missing = count - open.reduce((sum, table) => sum + freeSeats(doc, table), 0);
  return missing > 0 ? { kind: 'shortOfSeats', missing, closed: closedAmong(withRoom, constraints) } : null;
}

/** Why none of `tables` takes the whole party with nobody else moving, or the one that does. */
export function whyNoTable(
  doc: EventDocument,
  party: Guest[],
  constraints: Constraints = {},
  tables: readonly Table[] = doc.tables,
): Cause {
  const hostile: Table[] = [];
  const closed: Table[] = [];
  for (const table of tables) {
    if (seatsLacking(doc, table, party) > 0) continue;
    if (foesAmong(doc, party, seatedAt(doc, table.id)).length > 0) hostile.push(table);
    else if (closureOf(table, constraints)) closed.push(table);
    else return { kind: 'hasRoom', party, table };
  }
  const closedTables = closedAmong(closed, constraints);
  if (closedTables) return { kind: 'roomClosed', ...closedTables };
  if (hostile.length > 0) return { kind: 'separated', party, tables: hostile };
  return { kind: 'noRoom', size: party.length };
}

/** Why no seating whatever could put a group at one of these tables; null when some could. */
export function whyNeverWhole(doc: EventDocument, group: Group): Cause | null {
  const members = membersToJoin(doc, group);
  const [feuding] = foesAmong(doc, members, members);
  if (feuding) return { kind: 'feud', pair: [feuding, foesAmong(doc, [feuding], members)[0]] };

  const largest = Math.max(0, ...doc.tables.map((table) => table.seats));
  return members.length > largest ? { kind: 'tooLarge', group, size: members.length, largest } : null;
}

/** Why a keep-together group is not at one table, from the most lasting obstacle to the least. */
export function whySplit(doc: EventDocument, group: Group, constraints: Constraints = {}): Cause {
  const lasting = whyNeverWhole(doc, group);
  if (lasting) return lasting;

  const members = membersToJoin(doc, group);
  const keptOut = members.filter((guest) => constraints.choices?.get(guest.id) === null);
  if (keptOut.length > 0) return { kind: 'keptOut', guests: keptOut };

  const holds = holdsOn(doc, members, constraints);
  if (holds.length === 0) return whyNoTable(doc, members, constraints);
  if (holds.some((hold) => hold.table !== holds[0].table)) return { kind: 'held', holds };
  const atTheirTable = whyNoTable(doc, members, constraints, [holds[0].table]);
  return atTheirTable.kind === 'hasRoom' ? atTheirTable : { kind: 'anchored', holds };
}

/** Why none of `guests`, who share a table, has left it for another. */
export function whyNoneLeaves(
  doc: EventDocument,
  guests: readonly Guest[],
  constraints: Constraints = {},
): Cause {
  const holds = holdsOn(doc, guests, constraints);
  const held = byId(holds.map((hold) => hold.guest));
  const elsewhere = doc.tables.filter((table) => table.id !== guests[0].tableId);
  const causes = guests
    .filter((guest) => !held.has(guest.id))
    .map((guest) => whyNoTable(doc, [guest], constraints, elsewhere));
  const nearestToAFix =
    causes.find((cause) => cause.kind === 'hasRoom') ?? causes.find((cause) => cause.kind === 'roomClosed');
  return nearestToAFix ?? causes[0] ?? { kind: 'held', holds };
}
