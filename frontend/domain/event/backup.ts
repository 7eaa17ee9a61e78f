import { z } from 'zod';

import { LIMITS } from '@/constants/limits';

import { compactMembers } from './compact';
import { findBrokenInvariant } from './invariants';
import { withoutSeat } from './lookup';
import { Refusal } from './refusal';
import { type EventDocument, eventDocumentSchema } from './schema';

/** Version 2 only added optional fields, so the schema's defaults are the migration from version 1. */
export const SCHEMA_VERSION = 2;

const versioned = z.looseObject({ schemaVersion: z.int().min(1) });
const backupSchema = z.object({ events: z.array(eventDocumentSchema) });

/** The text of one event as the device stores it. */
export const writeStoredEvent = (doc: EventDocument): string =>
  `{"schemaVersion":${SCHEMA_VERSION},${compactMembers(doc)}}`;

export const readStoredEvent = (text: string): EventDocument =>
  checkInvariants(validate(eventDocumentSchema, readVersioned(text)));

export const writeBackup = (events: readonly EventDocument[]): string =>
  JSON.stringify({ schemaVersion: SCHEMA_VERSION, events });

/** Every event of a backup file, or a Refusal that says what is wrong with the file. */
export function readBackup(bytes: Uint8Array): EventDocument[] {
  const events = validate(backupSchema, readVersioned(decode(bytes))).events.map(checkInvariants);
  if (events.length === 0) throw new Refusal('backup.refused.empty');
  const ids = new Set<string>();
  for (const doc of events) {
    const { id, name } = doc.event;
    if (ids.has(id)) throw new Refusal('backup.refused.repeatedId', { event: name, id });
    ids.add(id);
    checkStoredSize(doc, writeStoredEvent(doc));
  }
  return events;
}

export function checkStoredSize(doc: EventDocument, storedText: string): void {
  // A UTF-16 unit takes three bytes at most, so most events need no encoding.
  if (storedText.length * 3 <= LIMITS.eventBytes) return;
  if (new TextEncoder().encode(storedText).length <= LIMITS.eventBytes) return;
  throw new Refusal('common.limit.event', { event: doc.event.name, limit: LIMITS.eventBytes / 1e6 });
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal('backup.refused.notText');
  }
}

function readVersioned(text: string): unknown {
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
  return json;
}

function validate<Schema extends z.ZodType>(schema: Schema, json: unknown): z.output<Schema> {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = z.core.toDotPath(issue.path);
  if (issue.code !== 'too_big') throw new Refusal('backup.refused.field', { field });
  throw new Refusal('backup.refused.overLimit', { field, limit: Number(issue.maximum) });
}

function checkInvariants(parsed: EventDocument): EventDocument {
  // The rules say what these two mean, so they are settled and not refused.
  const guests = parsed.guests.map((guest) =>
    guest.status === 'absent' || (guest.locked && guest.tableId === null) ? withoutSeat(guest) : guest,
  );
  const doc = { ...parsed, guests };
  const broken = findBrokenInvariant(doc);
  if (!broken) return doc;
  throw new Refusal(`backup.refused.${broken.rule}`, { event: doc.event.name, id: broken.id });
}
