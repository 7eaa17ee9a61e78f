import { byId, seatedAt, separatedFrom } from '../../event/lookup';
import type { EventDocument, Guest, Table } from '../../event/schema';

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
export function foesAmong(doc: EventDocument, party: readonly Guest[], others: readonly Guest[]): Guest[] {
  const foes = separatedFrom(doc.separations);
  const feuds = party.flatMap((guest) => foes.get(guest.id) ?? []);
  return others.filter((other) => feuds.some((ids) => ids.has(other.id)));
}
