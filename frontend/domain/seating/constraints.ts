import { byId, seatedAt, separatedFrom } from '../event/lookup';
import type { EventDocument, Guest, Table } from '../event/schema';

/** What binds a run besides the event's own locks. */
export interface Constraints {
  /** The scope; all tables when left out. */
  tableIds?: ReadonlySet<string>;
  /** The planner's choices: guest id -> table id, or null to stay unseated. */
  choices?: ReadonlyMap<string, string | null>;
  /** Guests whom the mode does not move. */
  staying?: ReadonlySet<string>;
}

/** Why a table gains and loses nobody. */
export type Closure = 'tableLock' | 'scope';

/** What keeps a guest where they are. */
export type HoldReason = Closure | 'guestLock' | 'choice' | 'mode';

export interface Hold {
  guest: Guest;
  table: Table;
  reason: HoldReason;
}

export function closureOf(table: Table, { tableIds }: Constraints): Closure | null {
  if (table.locked) return 'tableLock';
  return tableIds && !tableIds.has(table.id) ? 'scope' : null;
}

export const tableOf = (doc: EventDocument, guest: Guest): Table | null =>
  guest.tableId === null ? null : (byId(doc.tables).get(guest.tableId) ?? null);

/** Those of `guests` who cannot leave their table, each with the reason. */
export function holdsOn(doc: EventDocument, guests: readonly Guest[], constraints: Constraints): Hold[] {
  return guests.flatMap((guest) => {
    const table = tableOf(doc, guest);
    const reason = table && (closureOf(table, constraints) ?? personalHold(guest, constraints));
    return table && reason ? [{ guest, table, reason }] : [];
  });
}

function personalHold(guest: Guest, { choices, staying }: Constraints): HoldReason | null {
  if (guest.locked) return 'guestLock';
  if (choices?.has(guest.id)) return 'choice';
  return staying?.has(guest.id) ? 'mode' : null;
}

export const freeSeats = (doc: EventDocument, table: Table): number =>
  Math.max(0, table.seats - seatedAt(doc, table.id).length);

/** Seats that `table` lacks to hold the whole party beside its other guests; zero or less when it fits. */
export function seatsLacking(doc: EventDocument, table: Table, party: readonly Guest[]): number {
  const arriving = party.filter((guest) => guest.tableId !== table.id);
  return seatedAt(doc, table.id).length + arriving.length - table.seats;
}

/** Those of `others` whom someone in the party is separated from. */
export function separatedAmong(
  doc: EventDocument,
  party: readonly Guest[],
  others: readonly Guest[],
): Guest[] {
  const separated = party.flatMap((guest) => separatedFrom(doc.separations).get(guest.id) ?? []);
  return others.filter((other) => separated.some((ids) => ids.has(other.id)));
}

/** A reserved table takes only the members of its circle. */
export const admits = ({ reservedFor }: Table, party: readonly Guest[]): boolean =>
  reservedFor === null || party.every((guest) => guest.circleIds.includes(reservedFor));

/** The constraints with these guests held at a table, without a seat for null, and free for undefined. */
export function holding(
  constraints: Constraints,
  guests: readonly Guest[],
  tableId: string | null | undefined,
): Constraints {
  const choices = new Map(constraints.choices);
  for (const { id } of guests) {
    if (tableId === undefined) choices.delete(id);
    else choices.set(id, tableId);
  }
  return { ...constraints, choices };
}

/** The constraints with these guests held where they are in the plan that they come from. */
export const holdingInPlace = (constraints: Constraints, guests: readonly Guest[]): Constraints => ({
  ...constraints,
  choices: new Map([
    ...(constraints.choices ?? []),
    ...guests.map(({ id, tableId }) => [id, tableId] as const),
  ]),
});
