import { newId } from '../event/ids';
import { checkCount } from '../event/limits';
import { byId } from '../event/lookup';
import { Refusal } from '../event/refusal';
import type { EventDocument } from '../event/schema';

/** Makes `otherIds` the whole list of those who may not share a table with the guest. */
export function setSeparations(
  doc: EventDocument,
  guestId: string,
  otherIds: readonly string[],
): EventDocument {
  const guests = byId(doc.guests);
  if (![guestId, ...otherIds].every((id) => guests.has(id))) throw new Refusal('guests.refused.guestGone');

  const missing = new Set(otherIds.filter((id) => id !== guestId));
  const separations = doc.separations.filter(({ guestAId, guestBId }) => {
    if (guestAId !== guestId && guestBId !== guestId) return true;
    return missing.delete(guestAId === guestId ? guestBId : guestAId);
  });
  if (missing.size === 0 && separations.length === doc.separations.length) return doc;

  for (const guestBId of missing) {
    separations.push({ id: newId(), eventId: doc.event.id, guestAId: guestId, guestBId });
  }
  checkCount('separations', separations.length);
  return { ...doc, separations };
}
