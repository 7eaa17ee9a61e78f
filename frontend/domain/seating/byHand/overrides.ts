import { byId } from '../../event/lookup';
import type { EventDocument } from '../../event/schema';
import { type Hold, holdsOn, tableOf } from '../constraints';

/** The locks that a hand edit overrides: of guests whom it moves, and of tables that they leave or join. */
export function locksOverridden(before: EventDocument, after: EventDocument): Hold[] {
  const now = byId(after.guests);
  return before.guests.flatMap((guest) => {
    const moved = now.get(guest.id) ?? guest;
    if (moved.tableId === guest.tableId && moved.seatIndex === guest.seatIndex) return [];
    const joined = tableOf(before, moved);
    const atDoor: Hold[] = joined?.locked ? [{ guest, table: joined, reason: 'tableLock' }] : [];
    return [...holdsOn(before, [guest], {}), ...atDoor];
  });
}
