import { z } from 'zod';

import { LIMITS } from '@/constants/limits';

/** A field that a file may leave out or set to null. In memory it always holds a value. */
export function withDefault<Schema extends z.ZodType, const Fallback extends z.output<Schema> | null>(
  schema: Schema,
  fallback: Fallback,
): z.ZodType<Fallback extends null ? z.output<Schema> | null : z.output<Schema>> {
  return schema.nullish().transform((value) => value ?? fallback) as never;
}

export const idField = z.string().min(1);
export const nameField = z.string().trim().min(1).max(LIMITS.nameLength);
export const noteField = z.string().max(LIMITS.noteLength);
export const timestampField = z.iso.datetime({ offset: true });
export const flagField = withDefault(z.boolean(), false);
export const ownedFields = { id: idField, eventId: idField };

export const listOf = <Item extends z.ZodType>(item: Item, most: number): z.ZodType<z.output<Item>[]> =>
  withDefault(z.array(item).max(most), [] as z.output<Item>[]) as never;
