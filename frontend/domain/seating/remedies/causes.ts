import { byId, idsOf, needsSeat, seatedAt } from '../../event/lookup';
import type { EventDocument, Group, Guest, Table } from '../../event/schema';
import { findObstacles, type Obstacle } from '../../wishes/obstacles';
import { isPairWish, type Wish } from '../../wishes/schema';
import {
  type Closure,
  closureOf,
  type Constraints,
  freeSeats,
  type Hold,
  holdsOn,
  separatedAmong,
} from '../constraints';
import { type Finding, type FindingOf, rankTables, type TableFit, tablesMeeting } from '../rules';
import { membersOf, partiesIn } from './parties';

const MOST_PARTIES_ASKED = 12;

/** Tables that have room, all closed for one reason. */
interface ClosedTables {
  closure: Closure | 'reserved';
  tables: Table[];
}

/** What stands in the way. Each is a fact about the plan, never a guess about the search. */
export type Cause =
  /** The tables open to those who wait lack `missing` seats. */
  | { kind: 'shortOfSeats'; missing: number; closed: ClosedTables | null }
  /** Only closed tables can take the party. */
  | ({ kind: 'roomClosed' } & ClosedTables)
  /** Every table with room, or these that would do, seats someone whom the party is separated from. */
  | { kind: 'separated'; party: readonly Guest[]; tables: readonly Table[] | null }
  /** The best table with room would leave these wishes unmet. */
  | { kind: 'otherWishes'; wishes: Wish[] }
  /** None of the tables that would do has room; `tables` is null where any would. */
  | { kind: 'noRoom'; size: number; tables: readonly Table[] | null }
  | { kind: 'separatedMembers'; pair: [Guest, Guest] }
  | { kind: 'tooLarge'; group: Group; size: number; largest: number }
  /** The guests who would have to move cannot. */
  | { kind: 'held'; holds: Hold[] }
  /** Some of the party cannot leave a table that cannot take the rest. */
  | { kind: 'heldWithoutRoom'; holds: Hold[] }
  /** The planner chose to leave these members without a seat. */
  | { kind: 'keptOut'; guests: Guest[] }
  /** No seating whatever could meet the wish or the reservation. */
  | { kind: 'obstacle'; obstacle: Obstacle }
  /** Where the people sit whom a guest knows, and what keeps the guest from that table. */
  | { kind: 'knowsOthers'; guests: Guest[]; table: Table; because: Cause | null }
  /** Nobody whom a guest knows has a seat. */
  | { kind: 'knownUnseated' };

/** Widening the scope asks less of the planner than undoing a lock, so those tables come first. */
function closedAmong(tables: readonly Table[], constraints: Constraints): ClosedTables | null {
  for (const closure of ['scope', 'tableLock', 'reserved'] as const) {
    const closed = tables.filter((table) => (closureOf(table, constraints) ?? 'reserved') === closure);
    if (closed.length > 0) return { closure, tables: closed };
  }
  return null;
}

/** Those with no seat, but for whom the planner chose to leave without one. */
export const waitingGuests = (doc: EventDocument, { choices }: Constraints): Guest[] =>
  doc.guests.filter((guest) => needsSeat(guest) && !choices?.has(guest.id));

/** The shortage, or null when there is a free seat for each who waits. */
export function seatShortage(
  doc: EventDocument,
  constraints: Constraints = {},
): Extract<Cause, { kind: 'shortOfSeats' }> | null {
  const waiting = new Set(waitingGuests(doc, constraints));
  const unused: Table[] = [];
  let open = 0;
  for (const table of doc.tables) {
    const [free, circleId] = [freeSeats(doc, table), table.reservedFor];
    if (free === 0) continue;
    if (closureOf(table, constraints)) unused.push(table);
    else if (circleId === null) open += free;
    else {
      const members = [...waiting].filter((guest) => guest.circleIds.includes(circleId)).slice(0, free);
      for (const member of members) waiting.delete(member);
      if (members.length < free) unused.push(table);
    }
  }
  const missing = waiting.size - open;
  return missing > 0 ? { kind: 'shortOfSeats', missing, closed: closedAmong(unused, constraints) } : null;
}

const breaks = (fit: TableFit, kind: string): boolean => fit.breaks.some((effect) => effect.kind === kind);

/** Why none of `tables`, or of all the others, takes the whole party as it is; null when one does. */
function whyNoTable(
  doc: EventDocument,
  party: readonly Guest[],
  constraints: Constraints,
  tables: readonly Table[] | null = null,
): Cause | null {
  const withRoom = rankTables(doc, idsOf(party)).filter(
    (fit) => fit.missing === 0 && !fit.isPresent && (tables?.includes(fit.table) ?? true),
  );
  if (withRoom.length === 0) return { kind: 'noRoom', size: party.length, tables };
  const friendly = withRoom.filter((fit) => !breaks(fit, 'separation'));
  if (friendly.length === 0)
    return { kind: 'separated', party, tables: tables && withRoom.map((fit) => fit.table) };
  const open = friendly.filter((fit) => !closureOf(fit.table, constraints) && !breaks(fit, 'outsider'));
  if (open.length === 0) {
    const closed = friendly.map((fit) => fit.table);
    return { kind: 'roomClosed', ...(closedAmong(closed, constraints) as ClosedTables) };
  }
  if (open.some((fit) => !breaks(fit, 'wish'))) return null;
  return { kind: 'otherWishes', wishes: open[0].breaks.flatMap((effect) => effect.wish ?? []) };
}

/** Why no seating whatever could put a split group at one of these tables; null when some could. */
export function whyNeverWhole(doc: EventDocument, split: FindingOf<'split'>): Cause | null {
  const members = membersOf(split);
  const [first] = separatedAmong(doc, members, members);
  if (first) return { kind: 'separatedMembers', pair: [first, separatedAmong(doc, [first], members)[0]] };
  const largest = Math.max(0, ...doc.tables.map((table) => table.seats));
  return members.length > largest
    ? { kind: 'tooLarge', group: split.group, size: members.length, largest }
    : null;
}

/** Why guests who belong at one table are not at one. */
function whyApart(doc: EventDocument, party: readonly Guest[], constraints: Constraints): Cause | null {
  const keptOut = party.filter((guest) => constraints.choices?.get(guest.id) === null);
  if (keptOut.length > 0) return { kind: 'keptOut', guests: keptOut };
  const holds = holdsOn(doc, party, constraints);
  if (holds.length === 0) return whyNoTable(doc, party, constraints);
  if (holds.some((hold) => hold.table !== holds[0].table)) return { kind: 'held', holds };
  return whyNoTable(doc, party, constraints, [holds[0].table]) && { kind: 'heldWithoutRoom', holds };
}

/** Why none of the parties leaves its table, for one of `tables` or for any. */
function whyNoneLeaves(
  doc: EventDocument,
  parties: readonly Guest[][],
  constraints: Constraints,
  tables: readonly Table[] | null = null,
): Cause | null {
  const free = parties.filter((party) => holdsOn(doc, party, constraints).length === 0);
  if (free.length === 0) return { kind: 'held', holds: holdsOn(doc, parties.flat(), constraints) };
  const smallest = free.sort((a, b) => a.length - b.length).slice(0, MOST_PARTIES_ASKED);
  const causes = smallest.map((party) => whyNoTable(doc, party, constraints, tables));
  if (causes.includes(null)) return null;
  return causes.find((cause) => cause?.kind === 'roomClosed') ?? causes[0];
}

function whyUnmet(doc: EventDocument, finding: FindingOf<'wish'>, constraints: Constraints): Cause | null {
  const { wish, guests } = finding;
  const parties = partiesIn(doc, guests);
  if (!isPairWish(wish)) {
    const tables = [...tablesMeeting(doc, wish)].map((id) => byId(doc.tables).get(id) as Table);
    return whyNoneLeaves(doc, parties, constraints, tables);
  }
  if (guests[0].tableId !== guests[1].tableId) return whyApart(doc, parties.flat(), constraints);

  // They share a table, so only their chairs are wrong.
  const holds = holdsOn(doc, guests, { tableIds: constraints.tableIds });
  if (holds.length > 0) return { kind: 'held', holds };
  const ids = idsOf(guests);
  const wishes = doc.wishes.filter(
    (other) =>
      other !== wish &&
      isPairWish(other) &&
      other.kind !== 'sameTable' &&
      (ids.includes(other.guestAId) || ids.includes(other.guestBId)),
  );
  if (wishes.length > 0) return { kind: 'otherWishes', wishes };
  return wish.kind === 'notBeside' && parties.length > 1 ? whyNoneLeaves(doc, parties, constraints) : null;
}

/** Where those sit whom a guest knows, and what keeps the guest from them. */
function whyAlone(doc: EventDocument, guest: Guest, constraints: Constraints): Cause | null {
  const [best] = rankTables(doc, [guest.id])
    .filter(({ known }) => known.length > 0)
    .sort((a, b) => +a.isPresent - +b.isPresent || b.known.length - a.known.length);
  if (!best) return { kind: 'knownUnseated' };
  if (best.isPresent) return null;
  const because = whyNoneLeaves(doc, partiesIn(doc, [guest]), constraints, [best.table]);
  return { kind: 'knowsOthers', guests: best.known, table: best.table, because };
}

function lastingObstacle(doc: EventDocument, id: string): Cause | null {
  const obstacle = findObstacles(doc).get(id);
  return obstacle ? { kind: 'obstacle', obstacle } : null;
}

/** What stands in the way of mending a finding with nobody else moving; null when nothing does. */
export function causeOf(doc: EventDocument, finding: Finding, constraints: Constraints = {}): Cause | null {
  switch (finding.kind) {
    case 'unseated': {
      const cause = whyNoTable(doc, [finding.guest], constraints);
      return cause && cause.kind !== 'separated' ? (seatShortage(doc, constraints) ?? cause) : cause;
    }
    case 'split':
      return whyNeverWhole(doc, finding) ?? whyApart(doc, membersOf(finding), constraints);
    case 'overfull': {
      const seated = seatedAt(doc, finding.table.id);
      if (seated.length > finding.table.seats) return whyNoneLeaves(doc, partiesIn(doc, seated), constraints);
      // With a chair free at the table, only what holds the standing guests is in the way.
      const holds = holdsOn(doc, finding.guests, { tableIds: constraints.tableIds });
      return holds.length > 0 ? { kind: 'held', holds } : null;
    }
    case 'separation':
    case 'outsider':
      return whyNoneLeaves(doc, partiesIn(doc, finding.guests), constraints);
    case 'wish':
      return lastingObstacle(doc, finding.wish.id) ?? whyUnmet(doc, finding, constraints);
    case 'reservation': {
      const tables = doc.tables.filter((table) => table.reservedFor === finding.circle.id);
      const each = finding.guests.map((guest) => [guest]);
      return lastingObstacle(doc, finding.circle.id) ?? whyNoneLeaves(doc, each, constraints, tables);
    }
    case 'thin':
      return whyNoneLeaves(doc, [[...finding.guests]], constraints);
    case 'child':
    case 'stranded':
      return whyAlone(doc, finding.guest, constraints);
  }
}
