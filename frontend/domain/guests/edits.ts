import { newId } from '../event/ids';
import { checkCount, optionalName, optionalNote, requiredName } from '../event/limits';
import { byId, withoutSeat } from '../event/lookup';
import { Refusal } from '../event/refusal';
import type { EventDocument, Guest, Status } from '../event/schema';
import { withoutDanglingWishes } from '../wishes/edits';
import { foldText, fullName } from './names';
import { MOST_OTHER_NAMES } from './schema';

/** What the planner may say about a guest. Seats are given by the seating edits. */
export type GuestChanges = Partial<Omit<Guest, 'id' | 'eventId' | 'tableId' | 'seatIndex' | 'otherNames'>>;
export type NewGuest = GuestChanges & Pick<Guest, 'firstName'> & { id?: string };

/** The guest, to be known by that full name too. The first is kept longest, being most likely the spreadsheet's. */
export function alsoKnownAs(guest: Guest, name: string): Guest {
  const otherNames = guest.otherNames ?? [];
  if (!name || [fullName(guest), ...otherNames].some((known) => foldText(known) === foldText(name)))
    return guest;
  return { ...guest, otherNames: [...otherNames.slice(0, MOST_OTHER_NAMES - 1), name] };
}

/** The guest with the changes made and tidied. Becoming absent frees the seat, and only a seat can be locked. */
function revised(doc: EventDocument, guest: Guest, changes: GuestChanges): Guest {
  const given = Object.entries(changes).filter(([field, value]) => field in guest && value !== undefined);
  const wanted: Guest = { ...guest, ...Object.fromEntries(given) };
  const { groupId, status } = wanted;
  const circleIds = [...new Set(wanted.circleIds)];
  if (groupId !== null && !byId(doc.groups).has(groupId)) throw new Refusal('guests.refused.groupGone');
  if (!circleIds.every((id) => byId(doc.circles).has(id))) throw new Refusal('circles.refused.gone');
  checkCount('circlesOfGuest', circleIds.length);
  const next = {
    ...wanted,
    id: guest.id,
    eventId: guest.eventId,
    tableId: guest.tableId,
    seatIndex: guest.seatIndex,
    firstName: requiredName(wanted.firstName),
    lastName: optionalName(wanted.lastName),
    dish: optionalNote(wanted.dish),
    allergies: optionalNote(wanted.allergies),
    notes: optionalNote(wanted.notes),
    circleIds,
  };
  const known = fullName(next) === fullName(guest) ? next : alsoKnownAs(next, fullName(guest));
  return status === 'absent' || guest.tableId === null ? withoutSeat(known) : known;
}

/** Adds unseated guests: pending, with the standard meal, unless they say otherwise. */
export function addGuests(doc: EventDocument, newcomers: readonly NewGuest[]): EventDocument {
  checkCount('guests', doc.guests.length + newcomers.length);
  const added = newcomers.map((newcomer) => {
    const blank: Guest = {
      id: newcomer.id ?? newId(),
      eventId: doc.event.id,
      firstName: '',
      lastName: null,
      groupId: null,
      circleIds: [],
      status: 'pending',
      meal: 'standard',
      dish: null,
      allergies: null,
      notes: null,
      tableId: null,
      seatIndex: null,
      locked: false,
    };
    return revised(doc, blank, newcomer);
  });
  return { ...doc, guests: [...doc.guests, ...added] };
}

/** Makes each guest's own changes, given by guest id, in one pass. */
export function updateGuests(
  doc: EventDocument,
  changesById: ReadonlyMap<string, GuestChanges>,
): EventDocument {
  const guests = doc.guests.map((guest) => {
    const changes = changesById.get(guest.id);
    return changes ? revised(doc, guest, changes) : guest;
  });
  return { ...doc, guests };
}

const updateAll = (doc: EventDocument, guestIds: readonly string[], changes: GuestChanges): EventDocument =>
  updateGuests(doc, new Map(guestIds.map((id) => [id, changes])));

export function updateGuest(doc: EventDocument, guestId: string, changes: GuestChanges): EventDocument {
  if (!byId(doc.guests).has(guestId)) throw new Refusal('guests.refused.guestGone');
  return updateAll(doc, [guestId], changes);
}

export const setStatus = (doc: EventDocument, guestIds: readonly string[], status: Status): EventDocument =>
  updateAll(doc, guestIds, { status });

export const setGroup = (
  doc: EventDocument,
  guestIds: readonly string[],
  groupId: string | null,
): EventDocument => updateAll(doc, guestIds, { groupId });

/** Removes the guests, with their separations and wishes. Their groups stay. */
export function deleteGuests(doc: EventDocument, guestIds: readonly string[]): EventDocument {
  const gone = new Set(guestIds);
  return withoutDanglingWishes({
    ...doc,
    guests: doc.guests.filter(({ id }) => !gone.has(id)),
    separations: doc.separations.filter(
      ({ guestAId, guestBId }) => !gone.has(guestAId) && !gone.has(guestBId),
    ),
  });
}
