import { reservedTables } from '../circles/reservations';
import { seatedAt } from '../event/lookup';
import type { EventDocument } from '../event/schema';
import { fullName } from '../guests/names';
import { separatedPair } from '../guests/separations';
import { type Explain, lockedAt } from './bonds';
import { attendingOf } from './subjects';

/** Why the tables reserved for a circle cannot take it, or null when they can. */
export function reservationObstacle(doc: EventDocument, circleId: string): Explain | null {
  const reserved = reservedTables(doc.tables);
  const tables = reserved.get(circleId) ?? [];
  // Someone with a second reserved table can sit there instead.
  const members = attendingOf(doc, { circleId }).filter(({ circleIds }) =>
    circleIds.every((id) => id === circleId || !reserved.has(id)),
  );
  const seats = tables.reduce((sum, table) => sum + table.seats, 0);
  if (members.length > seats)
    return (t) => t('circles.obstacle.tooSmall', { guests: members.length, count: seats });

  const pair = tables.length === 1 && separatedPair(doc, members, members);
  if (pair) return (t) => t('circles.obstacle.separated', { names: t.list(pair.map(fullName)) });

  for (const guest of [...members, ...tables.flatMap(({ id }) => seatedAt(doc, id))]) {
    const held = lockedAt(doc, guest);
    if (!held || tables.includes(held) === guest.circleIds.includes(circleId)) continue;
    const values = { name: fullName(guest), table: held.name };
    return (t) => t(tables.includes(held) ? 'circles.obstacle.lockedOutsider' : 'circles.tie.locked', values);
  }
  return null;
}
