import { LIST_LIMITS } from '@seating-planner/contract';
import { z } from 'zod';

import { flagField, idField, nameField, noteField, timestampField, withDefault } from '../event/fields';

export const giftSchema = z.object({
  id: idField,
  eventId: idField,
  title: nameField,
  note: withDefault(noteField, null),
  price: withDefault(z.number().min(0).max(LIST_LIMITS.price), null),
  url: withDefault(z.string().max(LIST_LIMITS.urlLength), null),
  reserved: flagField,
  remoteId: withDefault(idField, null),
});

/** A gift that the server may still hold, and whether the planner knew it to be reserved. */
const deletedGiftSchema = z.object({ remoteId: idField, reserved: flagField });

export const giftShareSchema = z.object({
  eventId: idField,
  remoteListId: idField,
  editSecret: idField,
  publishedAt: timestampField,
  lastSyncedAt: timestampField,
  url: withDefault(z.url({ protocol: /^https?$/ }), null),
  /** The event's name as the server has it. */
  sentTitle: withDefault(z.string(), null),
  hasUnsentGifts: flagField,
  deletedGifts: withDefault(z.array(deletedGiftSchema), [] as z.output<typeof deletedGiftSchema>[]),
});

export type Gift = z.output<typeof giftSchema>;
export type GiftShare = z.output<typeof giftShareSchema>;
