import type { Translate } from '@/locales';

import { withoutDanglingWishes } from '../wishes/edits';
import { withNewId } from './create';
import { byId, withoutSeat } from './lookup';
import type { EventDocument } from './schema';

/** How many of each the repair drops, because they name something that the event does not have. */
export type Dropped = Record<
  'seats' | 'groups' | 'circles' | 'separations' | 'reservedTables' | 'wishes',
  number
>;

export interface Repair {
  doc: EventDocument;
  dropped: Dropped;
}

/** The event without what refers to nothing. No guest, table or gift is ever dropped. */
export function repairEvent(broken: EventDocument): Repair {
  const doc = withNewId(broken, broken.event.id);
  const dropped: Dropped = { seats: 0, groups: 0, circles: 0, separations: 0, reservedTables: 0, wishes: 0 };
  function drops(kind: keyof Dropped, among: readonly { id: string }[], ...ids: (string | null)[]): boolean {
    const isDangling = ids.some((id) => id !== null && !byId(among).has(id));
    if (isDangling) dropped[kind]++;
    return isDangling;
  }

  const repaired = withoutDanglingWishes({
    ...doc,
    guests: doc.guests.map((guest) => ({
      ...(drops('seats', doc.tables, guest.tableId) ? withoutSeat(guest) : guest),
      groupId: drops('groups', doc.groups, guest.groupId) ? null : guest.groupId,
      circleIds: guest.circleIds.filter((id) => !drops('circles', doc.circles, id)),
    })),
    separations: doc.separations.filter(
      (pair) => !drops('separations', doc.guests, pair.guestAId, pair.guestBId),
    ),
    tables: doc.tables.map((table) =>
      drops('reservedTables', doc.circles, table.reservedFor) ? { ...table, reservedFor: null } : table,
    ),
  });
  return { doc: repaired, dropped: { ...dropped, wishes: doc.wishes.length - repaired.wishes.length } };
}

export function describeRepair(dropped: Dropped, t: Translate): string {
  const kinds = (Object.keys(dropped) as (keyof Dropped)[]).filter((kind) => dropped[kind] > 0);
  if (kinds.length === 0) return t('backup.repair.dropsNothing');
  const things = t.list(kinds.map((kind) => t(`backup.repair.${kind}`, { count: dropped[kind] })));
  return t('backup.repair.drops', { things });
}
