import { cachedBy, guestsByTable } from '../event/lookup';
import type { Guest, Table } from '../event/schema';
import { type ChairPose, chairPositions } from './tableLayout';

export interface Chair extends ChairPose {
  seatIndex: number;
  guest: Guest | null;
  /** Squeezed in past the table's seats. */
  extra: boolean;
}

const ownChairs = cachedBy((table: Table) => chairPositions(table));

/** Every chair of a table with who sits on it, and one more for each guest past its seats. */
export function chairsAt(table: Table, guests: readonly Guest[]): Chair[] {
  const sitters: (Guest | null)[] = new Array(table.seats).fill(null);
  for (const guest of guestsByTable(guests).get(table.id) ?? [])
    sitters[Math.min(guest.seatIndex ?? 0, sitters.length)] = guest;
  const poses = sitters.length === table.seats ? ownChairs(table) : chairPositions(table, sitters.length);
  return poses.map(({ x, y, rotation }, index) => ({
    x,
    y,
    rotation,
    seatIndex: sitters[index]?.seatIndex ?? index,
    guest: sitters[index],
    extra: index >= table.seats,
  }));
}
