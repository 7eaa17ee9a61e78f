import { byId, seatedAt } from '../../event/lookup';
import type { EventDocument, Guest, Table } from '../../event/schema';
import type { Hit } from '../hitTest';

/** What letting go of carried guests would do. */
export type Landing =
  | { kind: 'seat'; table: Table; seatIndex?: number }
  | { kind: 'swap'; table: Table; seatIndex: number; partner: Guest }
  | { kind: 'unseat' };

/** `over` is what lies under the finger. Null puts the guests back where they were. */
export function landingOf(
  doc: EventDocument,
  guests: readonly Guest[],
  over: Hit | 'tray' | null,
): Landing | null {
  const [first] = guests;
  if (over === 'tray') return first.tableId === null ? null : { kind: 'unseat' };
  const table = over?.kind === 'table' && byId(doc.tables).get(over.id);
  if (!table) return null;
  const { seatIndex } = over;
  if (seatIndex === undefined) return table.id === first.tableId ? null : { kind: 'seat', table };

  const seated = seatedAt(doc, table.id);
  const partner = seated.find((guest) => guest.seatIndex === seatIndex);
  if (partner?.id === first.id) return null;
  // A guest from the tray takes nobody's seat while the table has one free: the others move along.
  const isSwap = partner && guests.length === 1 && (first.tableId !== null || seated.length >= table.seats);
  return isSwap ? { kind: 'swap', table, seatIndex, partner } : { kind: 'seat', table, seatIndex };
}
