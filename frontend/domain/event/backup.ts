import { LIMITS } from '@/constants/limits';

import { finish, stretch, type Work } from '../work';
import { decode, parseJson } from './backupText';
import { compactMembers } from './compact';
import { findBrokenInvariant } from './invariants';
import { checkInvariants, parseEvent, readVersioned, SCHEMA_VERSION } from './readEvent';
import { Refusal } from './refusal';
import { type Dropped, type Repair, repairEvent } from './repair';
import type { EventDocument } from './schema';

/** An event of a backup file. With `dropped`, it had to be repaired. */
export interface BackedUpEvent {
  doc: EventDocument;
  dropped: Dropped | null;
}

const utf8Length = (text: string): number => new TextEncoder().encode(text).length;

/** The text of one event as the device stores it. */
export const writeStoredEvent = (doc: EventDocument): string =>
  `{"schemaVersion":${SCHEMA_VERSION},${compactMembers(doc)}}`;

export const readStoredEvent = (text: string): EventDocument =>
  checkInvariants(finish(parseEvent(readVersioned(text))));

export const repairStoredEvent = (text: string): Repair => repair(finish(parseEvent(readVersioned(text))));

export function checkStoredSize(doc: EventDocument, storedText: string): void {
  // A UTF-16 unit takes three bytes at most, so most events need no encoding.
  if (storedText.length * 3 <= LIMITS.eventBytes || utf8Length(storedText) <= LIMITS.eventBytes) return;
  throw new Refusal('common.limit.event', { event: doc.event.name, limit: LIMITS.eventBytes / 1e6 });
}

const wrap = (eventTexts: readonly string[]): string =>
  `{"schemaVersion":${SCHEMA_VERSION},"events":[${eventTexts.join()}]}`;

export const writeBackup = (events: readonly EventDocument[]): string =>
  wrap(events.map((doc) => JSON.stringify(doc)));

/** As many backups as it takes for each to be small enough to import. Each is whole in itself. */
export function* writeBackupFiles(
  events: readonly EventDocument[],
  mostBytes: number = LIMITS.backupBytes,
): Work<string[]> {
  const files: string[][] = [];
  let room = 0;
  for (const [index, doc] of events.entries()) {
    const text = JSON.stringify(doc);
    const bytes = utf8Length(text) + ','.length;
    if (bytes > room) {
      files.push([]);
      room = mostBytes - wrap([]).length;
    }
    files[files.length - 1].push(text);
    room -= bytes;
    yield index / events.length;
  }
  return files.map(wrap);
}

/** Every event of a backup file, or a Refusal that says what is wrong with the file. It repairs nothing. */
export const readBackup = (bytes: Uint8Array): EventDocument[] =>
  finish(readEvents(bytes, (doc) => ({ doc: checkInvariants(doc), dropped: null }))).map(({ doc }) => doc);

/** The same in small steps, with an event whose only fault is an id that refers to nothing repaired. */
export const openBackup = (bytes: Uint8Array): Work<BackedUpEvent[]> =>
  readEvents(bytes, (doc) => (findBrokenInvariant(doc) ? repair(doc) : { doc, dropped: null }));

function repair(broken: EventDocument): Repair {
  const { doc, dropped } = repairEvent(broken);
  return { doc: checkInvariants(doc), dropped };
}

function* readEvents(bytes: Uint8Array, check: (doc: EventDocument) => BackedUpEvent): Work<BackedUpEvent[]> {
  const text = yield* stretch(decode(bytes), 0, 0.1);
  const json = yield* stretch(parseJson(text), 0.1, 0.2);
  // "Export its data" writes one event as the device stores it.
  const isStoredEvent = 'event' in json && !('events' in json);
  const values = isStoredEvent ? [json] : json.events;
  if (!Array.isArray(values)) throw new Refusal('backup.refused.field', { field: 'events' });
  if (values.length === 0) throw new Refusal('backup.refused.empty');

  const events = new Map<string, BackedUpEvent>();
  const progressAt = (index: number): number => 0.2 + (0.8 * index) / values.length;
  for (const [index, value] of values.entries()) {
    const parsing = parseEvent(value, isStoredEvent ? [] : ['events', index]);
    const event = check(yield* stretch(parsing, progressAt(index), progressAt(index + 1)));
    const { id, name } = event.doc.event;
    if (events.has(id)) throw new Refusal('backup.refused.repeatedId', { event: name, id });
    yield progressAt(index + 1);
    checkStoredSize(event.doc, writeStoredEvent(event.doc));
    events.set(id, event);
    yield progressAt(index + 1);
  }
  return [...events.values()];
}
