import { z } from 'zod';

import { LIMITS } from '@/constants/limits';

import { circleSchema } from '../circles/schema';
import { exportSettingsSchema } from '../documents/settings';
import { roomElementSchema, roomSchema, tableSchema } from '../floorPlan/schema';
import { giftSchema, giftShareSchema } from '../gifts/schema';
import { groupSchema, guestSchema, separationSchema } from '../guests/schema';
import { wishSchema } from '../wishes/schema';
import { idField, listOf, nameField, timestampField, withDefault } from './fields';

export { ELEMENT_KINDS, FARTHEST } from '../floorPlan/schema';
export { MEALS, STATUSES } from '../guests/schema';
export type { PairWish, PlaceWish, Wish } from '../wishes/schema';

const eventSchema = z.object({
  id: idField,
  name: nameField,
  date: withDefault(z.iso.date(), null),
  createdAt: timestampField,
  updatedAt: timestampField,
});

const collections = {
  guests: z.array(guestSchema).max(LIMITS.guests),
  groups: listOf(groupSchema, Infinity),
  circles: listOf(circleSchema, LIMITS.circles),
  separations: listOf(separationSchema, LIMITS.separations),
  wishes: listOf(wishSchema, LIMITS.wishes),
  tables: z.array(tableSchema).max(LIMITS.tables),
  roomElements: listOf(roomElementSchema, Infinity),
  gifts: listOf(giftSchema, LIMITS.gifts),
};

/** The event's lists of entities, each with an `id` and an `eventId`. */
export const COLLECTIONS = Object.keys(collections) as (keyof typeof collections)[];

export const eventDocumentSchema = z.object({
  event: eventSchema,
  ...collections,
  room: withDefault(roomSchema, null),
  giftShare: withDefault(giftShareSchema, null),
  exportSettings: withDefault(exportSettingsSchema, null),
});

export type EventDocument = z.output<typeof eventDocumentSchema>;
export type EventDetails = z.output<typeof eventSchema>;
export type Guest = z.output<typeof guestSchema>;
export type Group = z.output<typeof groupSchema>;
export type Circle = z.output<typeof circleSchema>;
export type Separation = z.output<typeof separationSchema>;
export type Table = z.output<typeof tableSchema>;
export type RoomElement = z.output<typeof roomElementSchema>;
export type Room = z.output<typeof roomSchema>;
export type Status = Guest['status'];
export type Meal = Guest['meal'];
export type TableShape = Table['shape'];
export type SeatingSides = Table['sides'];
export type ElementKind = RoomElement['kind'];

/** A pure change to an event. It throws a Refusal when the change cannot be made. */
export type Edit = (doc: EventDocument) => EventDocument;
