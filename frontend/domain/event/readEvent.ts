import { z } from 'zod';

import { LIMITS } from '@/constants/limits';

import type { Work } from '../work';
import { findBrokenInvariant } from './invariants';
import { withoutSeat } from './lookup';
import { Refusal } from './refusal';
import { COLLECTIONS, type EventDocument, eventDocumentSchema } from './schema';

/** Version 2 only added optional fields, so the schema's defaults are the migration from version 1. */
export const SCHEMA_VERSION = 2;

const ENTITIES_A_STEP = 200;

const versioned = z.looseObject({ schemaVersion: z.int().min(1) });

type Path = readonly PropertyKey[];

export function readVersioned(text: string): Record<string, unknown> {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw new Refusal(
      text.trimStart().startsWith('{') ? 'backup.refused.cutOff' : 'backup.refused.notBackup',
    );
  }
  const { data } = versioned.safeParse(json);
  if (!data) throw new Refusal('backup.refused.notBackup');
  if (data.schemaVersion > SCHEMA_VERSION) throw new Refusal('backup.refused.newer');
  return data;
}

/** `place` turns a path in `json` into the path in the file. */
function validate<Value>(schema: z.ZodType<Value>, json: unknown, place: (path: Path) => Path): Value {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = z.core.toDotPath(place(issue.path));
  if (issue.code !== 'too_big') throw new Refusal('backup.refused.field', { field });
  throw new Refusal('backup.refused.overLimit', { field, limit: Number(issue.maximum) });
}

/** Checks an event's fields, a few entities at a time, and yields how far it is. `at` is where its file has it. */
export function* parseEvent(json: unknown, at: Path = []): Work<EventDocument> {
  const members: Record<string, unknown> = typeof json === 'object' ? { ...json } : {};
  const long = COLLECTIONS.flatMap((key) => {
    const items = members[key];
    // One that is over its limit is left in, for the schema to refuse.
    const isLong =
      Array.isArray(items) && items.length > ENTITIES_A_STEP && !(items.length > LIMITS[key as never]);
    if (isLong) members[key] = [];
    return isLong ? [{ key, items }] : [];
  });
  const doc = validate(eventDocumentSchema, members, (path) => [...at, ...path]);
  const total = long.reduce((sum, { items }) => sum + items.length, 0);
  let done = 0;
  for (const { key, items } of long) {
    for (let start = 0; start < items.length; start += ENTITIES_A_STEP) {
      const part = items.slice(start, start + ENTITIES_A_STEP);
      const place = ([index, ...rest]: Path): Path => [...at, key, start + Number(index), ...rest];
      doc[key].push(...(validate<unknown[]>(eventDocumentSchema.shape[key], part, place) as never[]));
      yield (done += part.length) / total;
    }
  }
  // The rules say what these two mean, so they are settled and not refused.
  const guests = doc.guests.map((guest) =>
    guest.status === 'absent' || (guest.locked && guest.tableId === null) ? withoutSeat(guest) : guest,
  );
  return { ...doc, guests };
}

export function checkInvariants(doc: EventDocument): EventDocument {
  const broken = findBrokenInvariant(doc);
  if (!broken) return doc;
  throw new Refusal(`backup.refused.${broken.rule}`, { event: doc.event.name, id: broken.id });
}
