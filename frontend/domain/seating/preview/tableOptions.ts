import { byId, seatedAt } from '../../event/lookup';
import type { Guest, Table } from '../../event/schema';
import { type Closure, closureOf, foesAmong, freeSeats, seatsLacking } from './constraints';
import { briefOf, canPlace, fixedGuests } from './draft';
import type { Review } from './review';

/** What choosing a table would mean for a party, told before the planner chooses it. */
export type Prospect =
  | { kind: Closure | 'tooSmall' }
  | { kind: 'foesStay' | 'foesLeave'; foes: Guest[] }
  | { kind: 'proposed' | 'displaces' }
  | { kind: 'free'; count: number };

export const isBarred = ({ kind }: Prospect): boolean =>
  kind === 'scope' || kind === 'tableLock' || kind === 'tooSmall';

export function prospectAt({ draft, after, constraints }: Review, party: Guest[], table: Table): Prospect {
  const brief = briefOf(draft);
  if (!canPlace(brief, party, table.id)) return { kind: closureOf(table, constraints) ?? 'tooSmall' };

  const staying = foesAmong(after, party, [...party, ...(fixedGuests(brief).get(table.id) ?? [])]);
  if (staying.length > 0) return { kind: 'foesStay', foes: [...byId(staying).values()] };
  const leaving = foesAmong(after, party, seatedAt(after, table.id));
  if (leaving.length > 0) return { kind: 'foesLeave', foes: leaving };

  if (party.every((guest) => guest.tableId === table.id)) return { kind: 'proposed' };
  if (seatsLacking(after, table, party) > 0) return { kind: 'displaces' };
  return { kind: 'free', count: freeSeats(after, table) };
}
