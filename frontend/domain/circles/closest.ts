import { byId, guestsByCircle } from '../event/lookup';
import type { Circle, EventDocument, Guest } from '../event/schema';

/** The smallest circle says most about a guest, and one to be mixed says least. */
export const breadthOf = ({ guests }: Pick<EventDocument, 'guests'>, { id, mix }: Circle): number =>
  (guestsByCircle(guests).get(id)?.length ?? 0) + (mix ? guests.length : 0);

/** "Five-a-side" rather than "Groom". A circle named after the guest's table says nothing new. */
export function closestCircle(
  doc: Pick<EventDocument, 'guests' | 'circles' | 'tables'>,
  guest: Guest,
): Circle | undefined {
  const tableName = byId(doc.tables).get(guest.tableId ?? '')?.name;
  return guest.circleIds
    .flatMap((id) => byId(doc.circles).get(id) ?? [])
    .filter(({ name }) => name !== tableName)
    .sort((a, b) => breadthOf(doc, a) - breadthOf(doc, b))[0];
}
