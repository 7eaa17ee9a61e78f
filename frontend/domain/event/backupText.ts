import type { Work } from '../work';
import { readVersioned } from './readEvent';
import { Refusal } from './refusal';

const BYTES_A_STEP = 100_000;

/** How the app starts each event of a backup. It cannot stand inside a JSON string, where quotes are escaped. */
const EVENT_START = '{"event":{';

export function* decode(bytes: Uint8Array): Work<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];
  for (let start = 0; start < bytes.length; start += BYTES_A_STEP) {
    const end = start + BYTES_A_STEP;
    try {
      parts.push(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
    } catch {
      throw new Refusal('backup.refused.notText');
    }
    yield start / bytes.length;
  }
  return parts.join('');
}

/** A backup as the app wrote it is parsed an event at a time. One that was edited or damaged is parsed whole. */
export function* parseJson(text: string): Work<Record<string, unknown>> {
  const [head, ...rest] = text.split(EVENT_START);
  if (!/^\{"schemaVersion":\d+,"events":\[$/.test(head)) return readVersioned(text);
  const events: unknown[] = [];
  for (const [index, part] of rest.entries()) {
    const end = index < rest.length - 1 ? ',' : ']}';
    if (!part.endsWith(end)) return readVersioned(text);
    try {
      events.push(JSON.parse(EVENT_START + part.slice(0, -end.length)));
    } catch {
      return readVersioned(text);
    }
    yield index / rest.length;
  }
  return events.length > 0 ? { ...readVersioned(`${head}]}`), events } : readVersioned(text);
}
