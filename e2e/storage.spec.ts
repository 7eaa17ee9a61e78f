import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readBackup, readStoredEvent, writeBackup, writeStoredEvent } from '@/domain/event/backup';
import { withNewId } from '@/domain/event/create';
import { buildEvent, times } from '@/testing/buildEvent';

import {
  button,
  dialog,
  eventTexts,
  expect,
  field,
  openEvent,
  pickFile,
  seedLocalStorage,
  seedStorage,
  seriousFindings,
  storageEntry,
  storedEvent,
  storedEvents,
  test,
  toast,
} from './support';

const FIXTURES = join(__dirname, '../frontend/domain/event/fixtures');
const [fixture] = readBackup(readFileSync(join(FIXTURES, 'backup-v1.json')));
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

test('an import lists the events, keeps the device’s by default, and a Replace is undone', async ({
  page,
}) => {
  const backup = writeBackup([
    buildEvent({ event: { id: 'new', name: 'New' } }),
    buildEvent({ event: { name: 'Old' } }),
  ]);
  const choose = (name) => dialog(page).getByRole('radio', { name, exact: true }).click();
  await seedStorage(page, storageEntry(buildEvent({ event: { name: 'Mine' } })));
  await page.goto('/');
  await importBackup(page, backup);
  await button(dialog(page), 'Import 1 event').waitFor();
  expect(await seriousFindings(page)).toEqual([]);
  await button(dialog(page), 'Close').click();
  expect(await storedNames(page)).toEqual(['Mine']);

  await importBackup(page, backup);
  await choose('Keep both');
  await button(dialog(page), 'Import 2 events').click();
  await expect.poll(() => storedNames(page)).toEqual(['Mine', 'New', 'Old (copy)']);

  await importBackup(page, backup);
  await expect(dialog(page)).toContainText('The same as on this device');
  await choose('Replace');
  await button(dialog(page), 'Import 1 event').click();
  await expect.poll(() => storedNames(page)).toEqual(['New', 'Old', 'Old (copy)']);
  await button(page, 'Bring it back').click();
  await expect.poll(() => storedNames(page)).toEqual(['Mine', 'New', 'Old (copy)']);
});

test('an import that fills the storage, or has one bad event, imports nothing and says why', async ({
  page,
}) => {
  await page.goto('/');
  await importBackup(
    page,
    writeBackup([buildEvent(), { ...wedding, guests: [...wedding.guests, wedding.guests[0]] }]),
  );
  await expect(dialog(page)).toContainText('the id g1 is used twice');
  await button(dialog(page), 'OK').click();

  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (text, id) {
      if (id === 'wedding') throw new DOMException('Full', 'QuotaExceededError');
      return put.call(this, text, id);
    };
  });
  await importBackup(page, writeBackup([buildEvent(), wedding]));
  await expect(dialog(page)).toContainText('The device could not store it');
  expect(await storedEvents(page)).toEqual([]);
});

test('a long import shows its progress and can be cancelled', async ({ page }) => {
  await page.goto('/');
  const large = buildEvent({ guests: times(3000) });
  const backup = writeBackup(times(4, () => withNewId(large)));
  // From here on the clock runs fast, so that the import counts as long on any machine.
  await page.evaluate(() => {
    const now = performance.now.bind(performance);
    performance.now = () => now() * 100;
    new MutationObserver((_, observer) => {
      if (!document.querySelector('[role=dialog] [role=progressbar]')) return;
      observer.disconnect();
      document.querySelector('[aria-label=Cancel]').click();
      window.hasCancelled = true;
    }).observe(document.body, { childList: true, subtree: true });
  });
  await importBackup(page, backup);
  await page.waitForFunction(() => window.hasCancelled && !document.querySelector('[role=dialog]'));
  await importBackup(page, writeBackup([buildEvent()]));
  await expect.poll(() => storedNames(page)).toEqual(['Test event']);
});

test('what 0.1.0 kept in localStorage moves to the database whole', async ({ page, expectConsoleError }) => {
  expectConsoleError(/status of 404.*fixture-list/);
  const text = readFileSync(join(FIXTURES, 'stored-event-v1.json'), 'utf8');
  const { id, name } = readStoredEvent(text).event;
  const entries = { [`event:${id}`]: text, 'event:cut': '{"schemaV' };
  await seedLocalStorage(page, entries);
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.hasAsked = true)));
  await page.goto('/');
  await expect(button(page, `Edit: ${name}`)).toBeVisible();
  expect(await eventTexts(page)).toEqual({ [id]: text, cut: '{"schemaV' });
  expect(await page.evaluate(() => [Object.keys(localStorage), window.hasAsked])).toEqual([[], true]);

  // A tab that still runs 0.1.0 writes once more.
  await seedLocalStorage(page, { [`event:${id}`]: text.replace(name, 'Later') });
  await page.goto('/');
  await expect(button(page, 'Edit: Later')).toBeVisible();
  await expect(button(page, `Edit: ${name}`)).toBeVisible();
});

test('a date that does not exist, or has no year, is refused', async ({ page }) => {
  await openEvent(page, buildEvent());
  await button(page, 'Name and date').click();
  for (const typed of ['02302027', '0612']) {
    await page.getByLabel('Date (optional)').pressSequentially(typed);
    await button(page, 'Save').click();
    await expect(dialog(page)).toContainText('four-digit year');
    await button(page, 'Remove the date').click();
  }
  await page.getByLabel('Date (optional)').pressSequentially('06122027');
  await button(page, 'Save').click();
  await expect.poll(async () => (await storedEvent(page)).event.date).toBe('2027-06-12');
});

test('the countdown moves on at midnight', async ({ page }) => {
  await page.clock.install({ time: new Date(2027, 5, 11, 12) });
  await openEvent(page, buildEvent({ event: { date: '2027-06-12' } }));
  await expect(page.getByText('Tomorrow')).toBeVisible();
  await page.clock.fastForward('23:00:00');
  await expect(page.getByText('Today')).toBeVisible();
});

test('while storage fails, changes stay on screen and in a backup, until Retry stores them', async ({
  page,
}) => {
  await openEvent(page, buildEvent({ event: { name: 'Before' } }));
  const isHeld = () =>
    page.evaluate(() => !window.dispatchEvent(new Event('beforeunload', { cancelable: true })));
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
  expect([await storedNames(page), await isHeld()]).toEqual([['Before'], true]);

  await write.evaluate((put) => void (IDBObjectStore.prototype.put = put));
  await button(page, 'Retry').click();
  await expect(page.getByRole('alert')).toBeHidden();
  expect([await storedNames(page), await isHeld()]).toEqual([['After'], false]);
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

test('a second tab follows the first, and its open form saves only what was touched', async ({
  page,
  context,
}) => {
  await openEvent(page, buildEvent());
  const second = await context.newPage();
  await second.goto(page.url());
  await button(second, 'Name and date').click();
  await second.getByLabel('Date (optional)').fill('2027-06-12');
  await rename(page, 'From the first tab');
  await expect(second.getByText('From the first tab').first()).toBeAttached();
  await button(second, 'Save').click();
  await expect
    .poll(async () => (await storedEvent(page)).event)
    .toMatchObject({ name: 'From the first tab', date: '2027-06-12' });
});

test('two tabs that write at the same moment lose nothing, 50 times out of 50', async ({ page, context }) => {
  test.slow();
  await openEvent(page, buildEvent());
  const second = await context.newPage();
  await second.goto(page.url());
  const tabs = [page, second];
  for (let round = 0; round < 50; round++) {
    const names = ['First', 'Second'].map((tab) => `${tab} ${round}.`);
    const saves = await Promise.all(
      tabs.map(async (tab, index) => {
        await button(tab, 'Name and date').dispatchEvent('click');
        await field(tab, 'Event name').fill(names[index]);
        return button(tab, 'Save').elementHandle();
      }),
    );
    // Each tab blocks until both are ready, so that neither hears of the other before it saves.
    const held = [];
    await context.route(
      '**/barrier',
      (route) => {
        held.push(route);
        if (held.length === tabs.length) for (const each of held) void each.fulfill({ body: '' });
      },
      { times: tabs.length },
    );
    await Promise.all(
      saves.map((save) =>
        save.evaluate((element) => {
          const barrier = new XMLHttpRequest();
          barrier.open('GET', '/barrier', false);
          barrier.send();
          element.click();
        }),
      ),
    );
    await expect.poll(async () => (await storedEvents(page)).length).toBe(round + 2);
    for (const name of names) expect((await storedNames(page)).join()).toContain(name);
    const isCopy = (await storedNames(page)).some((name) => name.startsWith(`${names[0]} (copy`));
    await button(tabs[isCopy ? 0 : 1], 'OK').dispatchEvent('click');
  }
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
