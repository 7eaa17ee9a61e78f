import { z } from 'zod';

import { LIMITS } from '@/constants/limits';

import { flagField, idField, listOf, nameField, noteField, ownedFields, withDefault } from '../event/fields';

export const STATUSES = ['confirmed', 'pending', 'absent'] as const;
export const MEALS = ['standard', 'vegetarian', 'vegan', 'glutenFree', 'halal', 'kosher', 'kids'] as const;

export const MOST_OTHER_NAMES = 4;

export const guestSchema = z.object({
  ...ownedFields,
  firstName: nameField,
  lastName: withDefault(z.string().max(LIMITS.nameLength), null),
  /** Full names that the guest had before, or has in a spreadsheet, by which an import knows them. */
  otherNames: z.array(noteField).max(MOST_OTHER_NAMES).nullish(),
  groupId: withDefault(idField, null),
  circleIds: listOf(idField, LIMITS.circlesOfGuest).transform((ids) => [...new Set(ids)]),
  status: z.enum(STATUSES),
  meal: withDefault(z.enum(MEALS), 'standard'),
  dish: withDefault(noteField, null),
  allergies: withDefault(noteField, null),
  notes: withDefault(noteField, null),
  tableId: withDefault(idField, null),
  seatIndex: withDefault(z.int().min(0), null),
  locked: flagField,
});

export const groupSchema = z.object({
  ...ownedFields,
  name: nameField,
  keepTogether: withDefault(z.boolean(), true),
});

export const separationSchema = z.object({ ...ownedFields, guestAId: idField, guestBId: idField });
