import { byId, cachedBy, guestsByGroup, idsOf } from '../../event/lookup';
import type { EventDocument, Guest, Table } from '../../event/schema';
import { admits, closureOf, type Constraints, holdsOn } from '../constraints';
import type { SeatingMode, SeatingRequest } from '../solver';

export interface RunOptions {
  mode: SeatingMode;
  /** The scope; null for all tables. */
  tableIds: readonly string[] | null;
  /** The one group to bring together, in a run that seats nobody else. */
  regroupId: string | null;
}

/** What the planner has asked for: the options of the run, and every choice made since. */
export interface Request {
  /** The event with the added tables, unlocks and wishes, but still with its present seats. */
  doc: EventDocument;
  options: RunOptions;
  constraints: Constraints;
  /** Those who are held only because their whole table was swapped. They make room for a later choice. */
  swapped: ReadonlySet<string>;
  /** The groups to keep together however many guests that moves. */
  mending: ReadonlySet<string>;
}

export function requestFor(doc: EventDocument, options: RunOptions): Request {
  const { mode, tableIds, regroupId } = options;
  const seated = doc.guests.filter((guest) => guest.tableId !== null);
  return {
    doc,
    options,
    constraints: {
      tableIds: tableIds ? new Set(tableIds) : undefined,
      staying: mode === 'fillEmpty' ? new Set(idsOf(seated)) : undefined,
    },
    swapped: new Set(),
    mending: new Set(regroupId ? [regroupId] : []),
  };
}

export function solverRequest({ doc, options, constraints, mending }: Request): SeatingRequest {
  const { tableIds, choices, staying } = constraints;
  const movingMode = options.mode === 'startOver' ? 'startOver' : 'fewestChanges';
  const regrouping = options.regroupId && guestsByGroup(doc.guests).get(options.regroupId);
  return {
    mode: staying ? 'fillEmpty' : movingMode,
    seed: 1,
    tableIds: tableIds && [...tableIds],
    choices,
    mend: mending,
    joining: regrouping ? new Set(idsOf(regrouping)) : undefined,
  };
}

/** For each table, the guests who make room for nobody. */
export const fixedGuests = cachedBy(
  ({ doc, constraints, swapped }: Request): ReadonlyMap<string, Guest[]> => {
    const fixed = new Map<string, Guest[]>(doc.tables.map((table) => [table.id, []]));
    const unchosen = doc.guests.filter((guest) => !constraints.choices?.has(guest.id));
    for (const { guest, table } of holdsOn(doc, unchosen, constraints)) fixed.get(table.id)?.push(guest);
    for (const [guestId, tableId] of constraints.choices ?? []) {
      if (tableId && !swapped.has(guestId)) fixed.get(tableId)?.push(byId(doc.guests).get(guestId) as Guest);
    }
    return fixed;
  },
);

/** What keeps those of `guests` in place whom not even a choice can move. */
export function locksOn({ doc, constraints }: Request, guests: readonly Guest[]): ReturnType<typeof holdsOn> {
  const saved = guests.map(({ id }) => byId(doc.guests).get(id) as Guest);
  return holdsOn(doc, saved, { tableIds: constraints.tableIds });
}

/** Whether the party can be held at a table, or with none, without undoing a lock or overfilling it. */
export function canPlace(request: Request, party: readonly Guest[], table: Table | null): boolean {
  if (locksOn(request, party).some((hold) => hold.table.id !== table?.id)) return false;
  if (table === null) return true;
  if (closureOf(table, request.constraints) || !admits(table, party)) return false;
  const fixed = fixedGuests(request).get(table.id) ?? [];
  return new Set([...idsOf(fixed), ...idsOf(party)]).size <= table.seats;
}
