import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readBackup, writeBackup, writeStoredEvent } from '@/domain/event/backup';
import { buildEvent } from '@/testing/buildEvent';

import {
  button,
  dialog,
  eventTexts,
  expect,
  field,
  openEvent,
  pickFile,
  seedStorage,
  storageEntry,
  storedEvent,
  storedEvents,
  test,
  toast,
} from './support';

const [fixture] = readBackup(
  readFileSync(join(__dirname, '../frontend/domain/event/fixtures/backup-v1.json')),
);
// Its share names a list that the test server does not have.
const wedding = { ...fixture, giftShare: null };

async function exportBackup(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export a backup').click(),
  ]);
  expect(download.suggestedFilename()).toMatch(/^Seating Planner backup \d{4}-\d\d-\d\d\.json$/);
  return readFileSync(await download.path());
}

const importBackup = (page, content) =>
  pickFile(page, () => button(page, 'Import a backup').click(), 'backup.json', content);

async function rename(page, name) {
  await button(page, 'Name and date').click();
  await field(page, 'Event name').fill(name);
  await button(page, 'Save').click();
}

const storedNames = async (page) => (await storedEvents(page)).map(({ event }) => event.name).sort();

test('Acceptance 12: a backup restores a deleted event whole', async ({ page }) => {
  await openEvent(page, wedding);
  await button(page, 'Settings').click();
  await expect(page.getByText('keys that edit your shared gift lists')).toBeVisible();
  const backup = await exportBackup(page);
  await page.goto('/');
  await button(page, `Delete: ${wedding.event.name}`).click();
  await button(dialog(page), 'Delete').click();
  await expect.poll(() => storedEvents(page)).toEqual([]);

  await importBackup(page, backup);
  await expect(toast(page)).toContainText('1 event imported');
  expect(await storedEvent(page)).toEqual(wedding);
});

test('importing an event that exists asks first: cancel, keep both or replace', async ({ page }) => {
  const backup = writeBackup([
    buildEvent({ event: { id: 'new', name: 'New' } }),
    buildEvent({ event: { name: 'Old' } }),
  ]);
  await seedStorage(page, storageEntry(buildEvent({ event: { name: 'Mine' } })));
  await page.goto('/');
  await importBackup(page, backup);
  await button(dialog(page), 'Cancel').click();
  expect(await storedNames(page)).toEqual(['Mine']);

  await importBackup(page, backup);
  await button(dialog(page), 'Keep both').click();
  await expect.poll(() => storedNames(page)).toEqual(['Mine', 'New', 'Old (copy)']);

  await importBackup(page, writeBackup([buildEvent({ event: { name: 'Old' } })]));
  await button(dialog(page), 'Replace').click();
  await expect.poll(() => storedNames(page)).toEqual(['New', 'Old', 'Old (copy)']);
});

test('a backup with one bad event imports nothing and says why', async ({ page }) => {
  await page.goto('/');
  await importBackup(page, writeBackup([buildEvent(), { ...wedding, tables: [] }]));
  await expect(dialog(page)).toContainText('g1 refers to something that does not exist');
  expect(await storedEvents(page)).toEqual([]);
});

test('while storage fails, changes stay on screen and in a backup, until Retry stores them', async ({
  page,
}) => {
  await openEvent(page, buildEvent({ event: { name: 'Before' } }));
  const write = await page.evaluateHandle(() => IDBObjectStore.prototype.put);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await rename(page, 'After');
  await expect(page.getByRole('alert')).toContainText('not saved yet');
  await button(page, 'Settings').click();
  expect(readBackup(await exportBackup(page))[0].event.name).toBe('After');
  expect(await storedNames(page)).toEqual(['Before']);

  await write.evaluate((put) => void (IDBObjectStore.prototype.put = put));
  await button(page, 'Retry').click();
  await expect(page.getByRole('alert')).toBeHidden();
  expect(await storedNames(page)).toEqual(['After']);
});

test('an unreadable event is reported, and importing its backup leaves it untouched', async ({ page }) => {
  const damaged = '{"schemaVersion":1,"event":{"id":"wedd';
  await seedStorage(page, { 'event:wedding': damaged });
  await page.goto('/');
  await expect(page.getByText('The data is cut off or damaged.')).toBeVisible();
  await importBackup(page, writeBackup([wedding]));
  await expect(button(page, `Edit: ${wedding.event.name}`)).toBeVisible();
  expect((await eventTexts(page)).wedding).toBe(damaged);
});

test('a second tab follows the first', async ({ page, context }) => {
  await openEvent(page, buildEvent());
  const second = await context.newPage();
  await second.goto(page.url());
  await expect(second.getByRole('heading', { name: 'Test event' })).toBeVisible();
  await rename(page, 'From the first tab');
  await expect(second.getByRole('heading', { name: 'From the first tab' })).toBeVisible();
});

test('a tab that missed a newer version never overwrites it', async ({ page }) => {
  await openEvent(page, buildEvent());
  await expect(page.getByRole('heading', { name: 'Test event' })).toBeVisible();
  // Nobody tells the app, just as a frozen tab hears nothing of another's write.
  await eventTexts(page, { event: writeStoredEvent(buildEvent({ event: { name: 'Newer' } })) });
  await rename(page, 'Stale');
  await expect(dialog(page)).toContainText('changed in another tab');
  await expect.poll(() => storedNames(page)).toEqual(['Newer', 'Stale (copy)']);
});
