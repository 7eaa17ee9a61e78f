import { newId } from '../event/ids';
import { checkCount } from '../event/limits';
import { byId, separatedFrom } from '../event/lookup';
import { Refusal } from '../event/refusal';
import type { EventDocument, Guest } from '../event/schema';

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

export function addSeparation(
  doc: EventDocument,
  guestAId: string,
  guestBId: string,
  id = newId(),
): EventDocument {
  if (![guestAId, guestBId].every((guestId) => byId(doc.guests).has(guestId)))
    throw new Refusal('guests.refused.guestGone');
  if (guestAId === guestBId || separatedFrom(doc.separations).get(guestAId)?.has(guestBId)) return doc;
  checkCount('separations', doc.separations.length + 1);
  return { ...doc, separations: [...doc.separations, { id, eventId: doc.event.id, guestAId, guestBId }] };
}

export const deleteSeparation = (doc: EventDocument, guestAId: string, guestBId: string): EventDocument =>
  changeSeparations(doc, guestAId, { added: [], removed: [guestBId] });

/** Leaves the guest's other separations as they are. */
export function changeSeparations(
  doc: EventDocument,
  guestId: string,
  { added, removed }: Record<'added' | 'removed', readonly string[]>,
): EventDocument {
  const others = [...(separatedFrom(doc.separations).get(guestId) ?? [])];
  return setSeparations(doc, guestId, [...others.filter((id) => !removed.includes(id)), ...added]);
}

/** One of `some` and one of `others` who must not share a table. */
export function separatedPair(
  doc: EventDocument,
  some: readonly Guest[],
  others: readonly Guest[],
): [Guest, Guest] | null {
  for (const guest of some) {
    const separated = separatedFrom(doc.separations).get(guest.id);
    const other = separated && others.find(({ id }) => separated.has(id));
    if (other) return [guest, other];
  }
  return null;
}
