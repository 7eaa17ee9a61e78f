import type { Page } from '@playwright/test';

import { eventRoute, type EventScreen, hubRoute } from '@/constants/routes';
import { readStoredEvent, writeStoredEvent } from '@/domain/event/backup';
import type { EventDocument } from '@/domain/event/schema';

/** Puts values in the app's storage before it next starts. */
export async function seedStorage(page: Page, entries: Record<string, string>): Promise<void> {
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
  [`event:${doc.event.id}`]: writeStoredEvent(doc),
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
  const entries = await page.evaluate(() => Object.entries(localStorage));
  return entries.filter(([key]) => key.startsWith('event:')).map(([, text]) => readStoredEvent(text));
}

/** The only stored event, as the app would read it after a restart. */
export async function storedEvent(page: Page): Promise<EventDocument> {
  const events = await storedEvents(page);
  if (events.length !== 1) throw new Error(`Expected one stored event, found ${events.length}.`);
  return events[0];
}
