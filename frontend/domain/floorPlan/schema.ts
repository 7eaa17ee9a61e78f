import { z } from 'zod';

import { LIMITS } from '@/constants/limits';

import { flagField, idField, nameField, ownedFields, withDefault } from '../event/fields';
import { SHAPE_UNITS, TABLE_SHAPES } from './shapes';
import { SEATING_SIDES } from './shapes/unit';

export const ELEMENT_KINDS = [
  'entrance',
  'stage',
  'danceFloor',
  'buffet',
  'bar',
  'kidsArea',
  'pillar',
  'roundItem',
  'rectItem',
] as const;

/** Centimetres. A kilometre is beyond any venue and keeps the plan's arithmetic sane. */
export const FARTHEST = 100_000;
const length = z.number().positive().max(FARTHEST);
const coordinate = z.number().min(-FARTHEST).max(FARTHEST);
const placed = {
  x: coordinate,
  y: coordinate,
  rotation: withDefault(z.number().min(0).lt(360), 0),
  pinned: flagField,
};

export const tableSchema = z
  .object({
    ...ownedFields,
    name: nameField,
    nameTyped: flagField,
    shape: z.enum(TABLE_SHAPES),
    seats: z.int().min(1),
    ...placed,
    locked: flagField,
    reservedFor: withDefault(idField, null),
    sides: withDefault(z.enum(SEATING_SIDES), 'both'),
    // Null lets the size follow the seat count.
    width: withDefault(length, null),
    height: withDefault(length, null),
  })
  .superRefine(({ shape, seats }, context) => {
    const maximum = SHAPE_UNITS[shape].mostSeats;
    if (seats > maximum) context.addIssue({ code: 'too_big', origin: 'number', maximum, path: ['seats'] });
  });

export const roomElementSchema = z.object({
  ...ownedFields,
  kind: z.enum(ELEMENT_KINDS),
  name: withDefault(z.string().max(LIMITS.nameLength), null),
  ...placed,
  width: length,
  height: length,
});

/** The walls run from (0, 0) to (width, depth). */
export const roomSchema = z.object({ width: length, depth: length });
