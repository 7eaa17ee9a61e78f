import { GIFT_FIELDS, LIST_LIMITS } from '@seating-planner/contract';
import { z } from 'zod';

import {
  flagField,
  idField,
  listOf,
  nameField,
  noteField,
  timestampField,
  withDefault,
} from '../event/fields';

const standingFields = { reserved: flagField, timesFreed: withDefault(z.int().min(0), 0) };

export const giftSchema = z.object({
  id: idField,
  eventId: idField,
  title: nameField,
  note: withDefault(noteField, null),
  price: withDefault(z.number().min(0).max(LIST_LIMITS.price), null),
  url: withDefault(z.string().max(LIST_LIMITS.urlLength), null),
  ...standingFields,
  remoteId: withDefault(idField, null),
});

/** The `since` of a change that may be older than anything on the server, and so is never sent unasked. */
export const IN_DOUBT = -1;

/** The revision that the planner saw when she made a change. A later change of the same thing is a conflict. */
const sinceField = withDefault(z.int().min(IN_DOUBT), 0);

/** Something that she changed. The value is the gift's own. */
const unsentEditSchema = z.object({
  /** Null for the list's title, which is the event's name. */
  remoteId: withDefault(idField, null),
  field: z.enum([...GIFT_FIELDS, 'added', 'freed']),
  since: sinceField,
});

/** A gift that the server may still hold, with its reservation as the planner knew it. */
const deletedGiftSchema = z.object({ remoteId: idField, ...standingFields, since: sinceField });

export const giftShareSchema = z.object({
  eventId: idField,
  remoteListId: idField,
  editSecret: idField,
  publishedAt: timestampField,
  lastSyncedAt: timestampField,
  url: withDefault(z.url({ protocol: /^https?$/ }), null),
  /** The last that was taken in. Version 1 knew none, nor which fields `hasUnsentGifts` stood for. */
  revision: withDefault(z.int().min(0), null),
  /** The event's name at the last exchange. Any other name is a change to send. */
  sentTitle: withDefault(z.string(), null),
  hasUnsentGifts: flagField,
  edits: listOf(unsentEditSchema, Infinity),
  deletedGifts: listOf(deletedGiftSchema, Infinity),
  /** Requests made against `revision` that have had no answer, and may yet arrive. */
  unanswered: listOf(idField, Infinity),
  isUnsharing: flagField,
});

export type Gift = z.output<typeof giftSchema>;
export type GiftShare = z.output<typeof giftShareSchema>;
export type UnsentEdit = z.output<typeof unsentEditSchema>;
export type DeletedGift = z.output<typeof deletedGiftSchema>;
