import { newId } from '../event/ids';
import { separatedFrom } from '../event/lookup';
import type { EventDocument, Guest } from '../event/schema';
import { addGuests, updateGuest } from './edits';
import { type GroupChoice, inGroup } from './groups';
import { setSeparations } from './separations';

/** What the guest editor holds. */
export interface GuestForm extends Pick<Guest, 'firstName' | 'status' | 'meal' | 'locked'> {
  lastName: string;
  notes: string;
  group: GroupChoice;
  separatedIds: readonly string[];
}

/** The form as it stands for a guest, or blank for a new one. */
export const formOf = (doc: EventDocument, guest?: Guest): GuestForm => ({
  firstName: guest?.firstName ?? '',
  lastName: guest?.lastName ?? '',
  group: guest?.groupId ?? null,
  status: guest?.status ?? 'pending',
  meal: guest?.meal ?? 'standard',
  notes: guest?.notes ?? '',
  separatedIds: [...(separatedFrom(doc.separations).get(guest?.id ?? '') ?? [])],
  locked: guest?.locked ?? false,
});

/** Saves the guest, a new group and the separations in one edit. With no `guestId` the guest is new. */
export function saveForm(doc: EventDocument, form: GuestForm, guestId?: string): EventDocument {
  const { group, separatedIds, ...details } = form;
  const id = guestId ?? newId();
  const saved = inGroup(doc, group, (grouped, groupId) =>
    guestId
      ? updateGuest(grouped, id, { ...details, groupId })
      : addGuests(grouped, [{ ...details, groupId, id }]),
  );
  return setSeparations(saved, id, separatedIds);
}
