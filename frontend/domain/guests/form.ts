import type { EventDocument, Guest } from '../event/schema';
import { addGuests, updateGuest } from './edits';
import { type GroupChoice, inGroup } from './groups';

/** The guest editor's fields. */
export interface GuestForm extends Pick<Guest, 'firstName' | 'status' | 'meal' | 'locked'> {
  lastName: string;
  dish: string;
  allergies: string;
  notes: string;
  group: GroupChoice;
}

/** The form as it stands for a guest, or blank for a new one. */
export const formOf = (guest?: Guest): GuestForm => ({
  firstName: guest?.firstName ?? '',
  lastName: guest?.lastName ?? '',
  group: guest?.groupId ?? null,
  status: guest?.status ?? 'pending',
  meal: guest?.meal ?? 'standard',
  dish: guest?.dish ?? '',
  allergies: guest?.allergies ?? '',
  notes: guest?.notes ?? '',
  locked: guest?.locked ?? false,
});

/** Adds the guest, and a new group if they are the first of one. */
export const addFromForm = (
  doc: EventDocument,
  id: string,
  { group, ...details }: GuestForm,
): EventDocument =>
  inGroup(doc, group, (grouped, groupId) => addGuests(grouped, [{ ...details, groupId, id }]));

/** Writes the fields that were touched, and no others. */
export function updateFromForm(
  doc: EventDocument,
  id: string,
  { group, ...details }: Partial<GuestForm>,
): EventDocument {
  if (group === undefined) return updateGuest(doc, id, details);
  return inGroup(doc, group, (grouped, groupId) => updateGuest(grouped, id, { ...details, groupId }));
}
