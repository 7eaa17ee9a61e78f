import { LIMITS } from '@/constants/limits';

import { groupBy, seatedAt } from '../../event/lookup';
import type { EventDocument, Group, Guest, Table, TableShape } from '../../event/schema';
import { isHeadTable } from '../../floorPlan/tableOrder';
import { type Cause, membersToJoin } from './causes';
import {
  type Closure,
  closureOf,
  type Constraints,
  foesAmong,
  type Hold,
  holdsOn,
  seatsLacking,
} from './constraints';
import type { Explanation } from './explain';

/** Something the planner can do about a flaw. Where it names a `party`, that party is seated there. */
export type Remedy =
  | { kind: 'place'; party: Guest[]; table: Table | null }
  | { kind: 'seatAnyway'; guest: Guest; foes: Guest[]; table: Table }
  | { kind: 'addTables'; count: number; shape: TableShape; seats: number; party: Guest[] }
  | { kind: 'addChairs'; count: number; table: Table; party: Guest[] }
  | { kind: 'unlock'; guests: Guest[]; tables: Table[] }
  | { kind: 'allTables' }
  | { kind: 'allowMoves' }
  | { kind: 'acceptSplit'; groups: Group[] }
  | { kind: 'takeBack'; guests: Guest[] };

/** Past this many, a table of its own suits a group better than chairs squeezed in. */
const MOST_EXTRA_CHAIRS = 4;
const FIRST_TABLE = { shape: 'round', seats: 8 } as const;

function usualTable(doc: EventDocument): Pick<Table, 'shape' | 'seats'> {
  const kinds = [...groupBy(doc.tables, ({ shape, seats }) => `${shape} ${seats}`).values()];
  return kinds.sort((a, b) => b.length - a.length)[0]?.[0] ?? FIRST_TABLE;
}

function tablesFor(doc: EventDocument, missing: number): Remedy {
  const { shape, seats } = usualTable(doc);
  return { kind: 'addTables', count: Math.ceil(missing / seats), shape, seats, party: [] };
}

const chairsAt = (table: Table, count: number, party: Guest[]): Remedy[] =>
  table.seats + count <= LIMITS.seatsAtTable ? [{ kind: 'addChairs', count, table, party }] : [];

const opening = (closure: Closure, tables: Table[]): Remedy =>
  closure === 'scope' ? { kind: 'allTables' } : { kind: 'unlock', guests: [], tables };

/** Lifts the first kind of hold. Any other kind is explained, and lifted, in its turn. */
function release(holds: Hold[]): Remedy {
  const { reason } = holds[0];
  const alike = holds.filter((hold) => hold.reason === reason);
  const guests = alike.map((hold) => hold.guest);
  if (reason === 'guestLock') return { kind: 'unlock', guests, tables: [] };
  if (reason === 'choice') return { kind: 'takeBack', guests };
  if (reason === 'mode') return { kind: 'allowMoves' };
  return opening(reason, [...new Set(alike.map((hold) => hold.table))]);
}

/** The remedy that takes the cause itself away, where one does. */
function lifting(cause: Cause): Remedy[] {
  switch (cause.kind) {
    case 'hasRoom':
      return [{ kind: 'place', party: cause.party, table: cause.table }];
    case 'roomClosed':
      return [opening(cause.closure, cause.tables.slice(0, 1))];
    case 'shortOfSeats':
      return cause.closed ? [opening(cause.closed.closure, cause.closed.tables)] : [];
    case 'held':
    case 'anchored':
      return [release(cause.holds)];
    case 'keptOut':
      return [{ kind: 'takeBack', guests: cause.guests }];
    default:
      return [];
  }
}

/** The open table with room where the guest meets the fewest foes, and then the largest. */
function seatAnyway(doc: EventDocument, guest: Guest, tables: Table[], constraints: Constraints): Remedy[] {
  return tables
    .filter((table) => !closureOf(table, constraints))
    .map((table) => ({ table, foes: foesAmong(doc, [guest], seatedAt(doc, table.id)) }))
    .sort((a, b) => a.foes.length - b.foes.length || b.table.seats - a.table.seats)
    .slice(0, 1)
    .map(({ table, foes }) => ({ kind: 'seatAnyway', guest, foes, table }));
}

/** More seats, so that the whole group sits together and nobody else has to move. */
function roomForGroup(doc: EventDocument, group: Group, constraints: Constraints): Remedy[] {
  const party = membersToJoin(doc, group);
  const holds = holdsOn(doc, party, constraints);
  const [nearest] = doc.tables
    .filter((table) => party.some((guest) => guest.tableId === table.id))
    .filter((table) => !closureOf(table, constraints) && holds.every((hold) => hold.table === table))
    .filter((table) => foesAmong(doc, party, seatedAt(doc, table.id)).length === 0)
    .map((table) => ({ table, count: seatsLacking(doc, table, party) }))
    .sort((a, b) => a.count - b.count);
  const chairs =
    nearest && nearest.count <= MOST_EXTRA_CHAIRS ? chairsAt(nearest.table, nearest.count, party) : [];
  if (chairs.length > 0 || party.length > LIMITS.seatsAtTable) return chairs;
  if (holds.length > 0) return [release(holds)];
  const { shape, seats } = usualTable(doc);
  return [{ kind: 'addTables', count: 1, shape, seats: Math.max(seats, party.length), party }];
}

/** Chairs for one small party with no seat: beside its group, or else at the largest table. */
function chairsForParty(doc: EventDocument, party: Guest[], constraints: Constraints): Remedy[] {
  const { groupId } = party[0];
  const isOneParty =
    party.length === 1 || (groupId !== null && party.every((guest) => guest.groupId === groupId));
  if (!isOneParty || party.length > MOST_EXTRA_CHAIRS) return [];
  const relativesAt = (table: Table): number =>
    seatedAt(doc, table.id).filter((guest) => groupId !== null && guest.groupId === groupId).length;
  return doc.tables
    .filter((table) => !closureOf(table, constraints) && seatedAt(doc, table.id).length <= table.seats)
    .filter((table) => foesAmong(doc, party, [...party, ...seatedAt(doc, table.id)]).length === 0)
    .map((table) => ({ table, count: seatsLacking(doc, table, party), relatives: relativesAt(table) }))
    .sort(
      (a, b) =>
        b.relatives - a.relatives ||
        +isHeadTable(a.table) - +isHeadTable(b.table) ||
        a.count - b.count ||
        b.table.seats - a.table.seats,
    )
    .slice(0, 1)
    .flatMap(({ table, count }) => (count > 0 ? chairsAt(table, count, party) : []));
}

/** Up to the last place in use, since a locked guest cannot shift to an earlier chair. */
export function chairsForEveryoneAt(doc: EventDocument, table: Table): Remedy[] {
  const places = Math.max(...seatedAt(doc, table.id).map((guest) => (guest.seatIndex ?? 0) + 1));
  return chairsAt(table, places - table.seats, []);
}

const LACK_OF_ROOM: Cause['kind'][] = ['tooLarge', 'noRoom', 'separated', 'anchored'];

/** One or two remedies for a flaw, the likeliest first. */
export function remediesFor(
  doc: EventDocument,
  { flaw, cause }: Pick<Explanation, 'flaw' | 'cause'>,
  constraints: Constraints = {},
): Remedy[] {
  const direct = lifting(cause);
  switch (flaw.kind) {
    case 'unseated':
      if (cause.kind === 'separated')
        return [...seatAnyway(doc, cause.party[0], cause.tables, constraints), tablesFor(doc, 1)];
      if (cause.kind !== 'shortOfSeats') return [...direct, tablesFor(doc, 1)];
      return [
        ...(direct.length > 0 ? direct : chairsForParty(doc, flaw.guests, constraints)),
        tablesFor(doc, cause.missing),
      ];
    case 'split': {
      const room = LACK_OF_ROOM.includes(cause.kind) ? roomForGroup(doc, flaw.group, constraints) : [];
      return [...[...room, ...direct].slice(0, 1), { kind: 'acceptSplit', groups: [flaw.group] }];
    }
    case 'overfull':
      return [...chairsForEveryoneAt(doc, flaw.table), direct[0] ?? tablesFor(doc, flaw.extra)];
    case 'sharing':
      return [direct[0] ?? tablesFor(doc, 1)];
  }
}
