import { newId } from '../event/ids';
import { checkCount, requiredName } from '../event/limits';
import { byId, guestsByCircle } from '../event/lookup';
import { Refusal } from '../event/refusal';
import type { Circle, EventDocument } from '../event/schema';
import { updateGuests } from '../guests/edits';
import { byFoldedName } from '../guests/groups';
import { foldText } from '../guests/names';
import { withoutDanglingWishes } from '../wishes/edits';

/** The first circle of that name, whatever its case and accents. */
export const circleNamed = (doc: EventDocument, name: string): Circle | undefined =>
  byFoldedName(doc.circles).get(foldText(name));

/** A circle that the planner has named, and that the event does not have yet. */
export const blankCircle = (doc: EventDocument, name: string): Circle => ({
  id: newId(),
  eventId: doc.event.id,
  name: requiredName(name),
  nameTyped: true,
  mix: false,
});

/** The event with this circle, which it may have already. */
export function withCircle(doc: EventDocument, circle: Circle): EventDocument {
  if (byId(doc.circles).has(circle.id)) return doc;
  checkCount('circles', doc.circles.length + 1);
  return { ...doc, circles: [...doc.circles, circle] };
}

/** The event with a circle for each name. Those that it lacks are created, to be seated together. */
export function ensureCircles(
  doc: EventDocument,
  names: Iterable<string>,
  { nameTyped }: Pick<Circle, 'nameTyped'> = { nameTyped: true },
): EventDocument {
  const created = new Map<string, Circle>();
  for (const name of new Set(names)) {
    const key = foldText(name);
    if (created.has(key) || circleNamed(doc, name)) continue;
    created.set(key, { ...blankCircle(doc, name), nameTyped });
  }
  if (created.size === 0) return doc;
  checkCount('circles', doc.circles.length + created.size);
  return { ...doc, circles: [...doc.circles, ...created.values()] };
}

const updateCircle = (doc: EventDocument, circleId: string, changes: Partial<Circle>): EventDocument => ({
  ...doc,
  circles: doc.circles.map((circle) => (circle.id === circleId ? { ...circle, ...changes } : circle)),
});

/** The name, tidied, unless it is blank, too long or that of a circle other than `circleId`. */
export function freeCircleName(doc: EventDocument, text: string, circleId?: string): string {
  const name = requiredName(text);
  const holder = circleNamed(doc, name);
  const isOwn = holder?.id === circleId || byId(doc.circles).get(circleId ?? '')?.name === name;
  if (holder && !isOwn) throw new Refusal('circles.refused.exists', { name: holder.name });
  return name;
}

export function renameCircle(doc: EventDocument, circleId: string, text: string): EventDocument {
  const name = freeCircleName(doc, text, circleId);
  if (byId(doc.circles).get(circleId)?.name === name) return doc;
  return updateCircle(doc, circleId, { name, nameTyped: true });
}

export const setMix = (doc: EventDocument, circleId: string, mix: boolean): EventDocument =>
  updateCircle(doc, circleId, { mix });

function changeCircles(
  doc: EventDocument,
  guestIds: readonly string[],
  change: (circleIds: readonly string[]) => string[],
): EventDocument {
  const guests = guestIds.flatMap((id) => byId(doc.guests).get(id) ?? []);
  return updateGuests(
    doc,
    new Map(guests.map(({ id, circleIds }) => [id, { circleIds: change(circleIds) }])),
  );
}

export const addToCircle = (
  doc: EventDocument,
  guestIds: readonly string[],
  circleId: string,
): EventDocument => changeCircles(doc, guestIds, (ids) => [...ids, circleId]);

export const removeFromCircle = (
  doc: EventDocument,
  guestIds: readonly string[],
  circleId: string,
): EventDocument => changeCircles(doc, guestIds, (ids) => ids.filter((id) => id !== circleId));

/** Removes the circle, with its wishes and reservations. Its members stay, in their seats. */
export function deleteCircle(doc: EventDocument, circleId: string): EventDocument {
  const memberIds = (guestsByCircle(doc.guests).get(circleId) ?? []).map(({ id }) => id);
  return withoutDanglingWishes({
    ...removeFromCircle(doc, memberIds, circleId),
    circles: doc.circles.filter(({ id }) => id !== circleId),
    tables: doc.tables.map((table) =>
      table.reservedFor === circleId ? { ...table, reservedFor: null } : table,
    ),
  });
}

/** Reserves a table for a circle, or frees it with null. */
export function reserveTable(doc: EventDocument, tableId: string, circleId: string | null): EventDocument {
  if (circleId !== null && !byId(doc.circles).has(circleId)) throw new Refusal('circles.refused.gone');
  return {
    ...doc,
    tables: doc.tables.map((table) => (table.id === tableId ? { ...table, reservedFor: circleId } : table)),
  };
}
