import { z } from 'zod';

import { LIMITS } from '@/constants/limits';

import { exportSettingsSchema } from '../documents/settings';
import { giftSchema, giftShareSchema } from '../gifts/schema';
import { flagField, idField, nameField, noteField, timestampField, withDefault } from './fields';

export const STATUSES = ['confirmed', 'pending', 'absent'] as const;
export const MEALS = ['standard', 'vegetarian', 'vegan', 'glutenFree', 'halal', 'kosher', 'kids'] as const;
export const TABLE_SHAPES = ['round', 'rect', 'square'] as const;
/** Where a rectangle's chairs stand: both long sides, those and the ends, or one side (a head table). */
export const SEATING_SIDES = ['both', 'ends', 'one'] as const;
export const ELEMENT_KINDS = ['entrance', 'stage', 'danceFloor', 'buffet', 'bar', 'kidsArea'] as const;

/** Centimetres. A kilometre is beyond any venue and keeps the plan's arithmetic sane. */
export const FARTHEST = 100_000;
const length = z.number().positive().max(FARTHEST);
const coordinate = z.number().min(-FARTHEST).max(FARTHEST);
const owned = { id: idField, eventId: idField };
const placed = {
  x: coordinate,
  y: coordinate,
  rotation: withDefault(z.number().min(0).lt(360), 0),
  pinned: flagField,
};

const eventSchema = z.object({
  id: idField,
  name: nameField,
  date: withDefault(z.iso.date(), null),
  createdAt: timestampField,
  updatedAt: timestampField,
});

const guestSchema = z.object({
  ...owned,
  firstName: nameField,
  lastName: withDefault(z.string().max(LIMITS.nameLength), null),
  groupId: withDefault(idField, null),
  status: z.enum(STATUSES),
  meal: withDefault(z.enum(MEALS), 'standard'),
  notes: withDefault(noteField, null),
  tableId: withDefault(idField, null),
  seatIndex: withDefault(z.int().min(0), null),
  locked: flagField,
});

const groupSchema = z.object({ ...owned, name: nameField, keepTogether: withDefault(z.boolean(), true) });

const separationSchema = z.object({ ...owned, guestAId: idField, guestBId: idField });

const tableSchema = z.object({
  ...owned,
  name: nameField,
  shape: z.enum(TABLE_SHAPES),
  seats: z.int().min(1).max(LIMITS.seatsAtTable),
  ...placed,
  locked: flagField,
  sides: withDefault(z.enum(SEATING_SIDES), 'both'),
  // Null lets the size follow the seat count.
  width: withDefault(length, null),
  height: withDefault(length, null),
});

const roomElementSchema = z.object({
  ...owned,
  kind: z.enum(ELEMENT_KINDS),
  ...placed,
  width: length,
  height: length,
});

/** The walls run from (0, 0) to (width, depth). */
const roomSchema = z.object({ width: length, depth: length });

const listOf = <Item extends z.ZodType>(item: Item, most: number): z.ZodType<z.output<Item>[]> =>
  withDefault(z.array(item).max(most), [] as z.output<Item>[]) as never;

export const eventDocumentSchema = z.object({
  event: eventSchema,
  guests: z.array(guestSchema).max(LIMITS.guests),
  groups: listOf(groupSchema, Infinity),
  separations: listOf(separationSchema, LIMITS.separations),
  tables: z.array(tableSchema).max(LIMITS.tables),
  roomElements: listOf(roomElementSchema, Infinity),
  room: withDefault(roomSchema, null),
  gifts: listOf(giftSchema, LIMITS.gifts),
  giftShare: withDefault(giftShareSchema, null),
  exportSettings: withDefault(exportSettingsSchema, null),
});

export type EventDocument = z.output<typeof eventDocumentSchema>;
export type EventDetails = z.output<typeof eventSchema>;
export type Guest = z.output<typeof guestSchema>;
export type Group = z.output<typeof groupSchema>;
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
