import type { Page } from '@playwright/test';

import { eventRoute, type EventScreen, hubRoute } from '@/constants/routes';
import { readStoredEvent, writeStoredEvent } from '@/domain/event/backup';
import type { EventDocument } from '@/domain/event/schema';
import { DATABASE } from '@/services/eventStorage/database';
import { EVENT_PREFIX } from '@/services/eventStorage/write';

/** Stores these texts by event id, behind the app's back, and returns all that the database then holds. */
export function eventTexts(page: Page, put: Record<string, string> = {}): Promise<Record<string, string>> {
  return page.evaluate(
    ([{ name, version, store }, texts]) =>
      new Promise<Record<string, string>>((resolve, reject) => {
        const opening = indexedDB.open(name, version);
        opening.onupgradeneeded = () => opening.result.createObjectStore(store);
        opening.onerror = () => reject(opening.error);
        opening.onsuccess = () => {
          const events = opening.result.transaction(store, 'readwrite').objectStore(store);
          for (const [id, text] of Object.entries(texts)) events.put(text, id);
          const [ids, values] = [events.getAllKeys(), events.getAll()];
          events.transaction.onabort = () => reject(events.transaction.error);
          events.transaction.oncomplete = () =>
            resolve(Object.fromEntries(ids.result.map((id, index) => [id, values.result[index]])));
          opening.result.close();
        };
      }),
    [DATABASE, put] as const,
  );
}

/** Puts values in the app's storage before it next starts. An event's key is `event:` and its id. */
export async function seedStorage(page: Page, entries: Record<string, string>): Promise<void> {
  const events: Record<string, string> = {};
  const others: Record<string, string> = {};
  for (const [key, text] of Object.entries(entries)) {
    if (key.startsWith(EVENT_PREFIX)) events[key.slice(EVENT_PREFIX.length)] = text;
    else others[key] = text;
  }
  await seedLocalStorage(page, others);
  await eventTexts(page, events);
}

export async function seedLocalStorage(page: Page, entries: Record<string, string>): Promise<void> {
  // A blank page of the app's origin, so that the app itself loads only once.
  await page.route(
    '**/seed',
    (route) => route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
    { times: 1 },
  );
  await page.goto('/seed');
  await page.evaluate((values) => Object.assign(localStorage, values) && undefined, entries);
}

export const storageEntry = (doc: EventDocument): Record<string, string> => ({
  [EVENT_PREFIX + doc.event.id]: writeStoredEvent(doc),
});

/** Stores an event and opens one of its screens, or its hub. */
export async function openEvent(
  page: Page,
  doc: EventDocument,
  screen?: EventScreen,
  params?: Record<string, string>,
): Promise<void> {
  await seedStorage(page, storageEntry(doc));
  await page.goto(screen ? eventRoute(doc.event.id, screen, params) : hubRoute(doc.event.id));
}

export async function storedEvents(page: Page): Promise<EventDocument[]> {
  // A read waits for the write that is under way, and the app may have another waiting behind that.
  await eventTexts(page);
  return Object.values(await eventTexts(page)).map(readStoredEvent);
}

/** The only stored event, as the app would read it after a restart. */
export async function storedEvent(page: Page): Promise<EventDocument> {
  const events = await storedEvents(page);
  if (events.length !== 1) throw new Error(`Expected one stored event, found ${events.length}.`);
  return events[0];
}
