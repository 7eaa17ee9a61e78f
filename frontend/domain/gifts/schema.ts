import { z } from 'zod';

import { flagField, idField, nameField, noteField, timestampField, withDefault } from '../event/fields';

export const giftSchema = z.object({
  id: idField,
  eventId: idField,
  title: nameField,
  note: withDefault(noteField, null),
  price: withDefault(z.number().min(0), null),
  url: withDefault(z.string(), null),
  reserved: flagField,
  remoteId: withDefault(idField, null),
});

export const giftShareSchema = z.object({
  eventId: idField,
  remoteListId: idField,
  editSecret: idField,
  publishedAt: timestampField,
  lastSyncedAt: timestampField,
});

export type Gift = z.output<typeof giftSchema>;
export type GiftShare = z.output<typeof giftShareSchema>;
