import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { DOCUMENT_KINDS } from '@/domain/documents/settings';
import { buildEvent } from '@/testing/buildEvent';

import { button, expect, field, openEvent, storedEvent, test as base, toast } from './support';
import { capturePrintHtml, printedPdf } from './support/pdf';
import { SERVER } from './support/server';

/** A server of the test's own, on a copy of the web build, so that it can be stopped or get a new version. */
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  site: async ({}, provide, testInfo) => {
    const root = testInfo.outputPath('web');
    cpSync(SERVER.env.WEB_ROOT, root, { recursive: true });
    const settings = { PORT: '0', WEB_ROOT: root, DATABASE_PATH: testInfo.outputPath('gifts.sqlite') };
    const server = spawn(process.execPath, SERVER.args, {
      cwd: SERVER.cwd,
      env: { ...process.env, ...SERVER.env, ...settings },
    });
    const stopped = once(server, 'exit');
    const stop = () => (server.kill(), stopped);
    const [greeting] = await once(server.stdout, 'data');
    await provide({ root, url: /http:\S+/.exec(greeting)[0], stop });
    await stop();
  },
  baseURL: ({ site }, provide) => provide(site.url),
});
test.use({ serviceWorkers: 'allow' });

const whenKept = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

test('after one visit the app starts with no server and no network, seats an event and makes every PDF', async ({
  page: firstVisit,
  context,
  site,
}) => {
  await firstVisit.goto('/');
  await whenKept(firstVisit);
  const session = await context.newCDPSession(firstVisit);
  expect((await session.send('Page.getAppManifest')).errors).toEqual([]);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  // Only the service worker may help from here on.
  await session.send('Network.clearBrowserCache');
  await firstVisit.close();
  await site.stop();
  await context.setOffline(true);

  const page = await context.newPage();
  await page.goto('/');
  await button(page, 'Try a sample wedding').click();
  await button(page, 'Seat everyone').click();
  await button(page, 'Preview seating').click();
  await button(page, 'Apply').click();
  await expect(page.getByRole('heading', { name: 'By table', exact: true })).toBeVisible();
  await expect.poll(async () => (await storedEvent(page)).guests.some(({ tableId }) => tableId)).toBe(true);
  const { event, guests } = await storedEvent(page);

  const generate = () => button(page, 'Generate PDF').click();
  for (const kind of DOCUMENT_KINDS) {
    await page.goto(`/event/${event.id}/exports?document=${kind}`);
    expect(await capturePrintHtml(page, generate)).toContain('data:font/ttf;base64,');
  }
  await page.goto(`/event/${event.id}/exports?document=alphabetical`);
  const { text } = await printedPdf(page, generate);
  for (const { firstName } of guests.filter(({ tableId }) => tableId)) expect(text).toContain(firstName);
});

test("the gift API and the guests' page never come from the cache", async ({ page, expectConsoleError }) => {
  expectConsoleError(/404/);
  await page.goto('/');
  await whenKept(page);
  expect((await page.goto('/settings')).fromServiceWorker()).toBe(true);
  for (const path of ['/l/none', '/v1/lists/none']) {
    const response = await page.goto(path);
    expect([response.status(), response.fromServiceWorker()]).toEqual([404, false]);
  }
});

function publishNewVersion(root, title) {
  const [index, worker] = ['index.html', 'service-worker.js'].map((name) => join(root, name));
  writeFileSync(index, readFileSync(index, 'utf8').replace('<head>', `<head><meta name="${title}">`));
  writeFileSync(worker, readFileSync(worker, 'utf8').replace(/(index\.html",revision:")/, `$1${title}`));
}
const comeToFront = (page) => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

test('a new version waits while the planner works, and takes over with her edits', async ({ page, site }) => {
  await openEvent(page, buildEvent({ guests: [{ firstName: 'Ana' }] }), 'guests');
  await whenKept(page);
  await button(page, /^Ana/).click();
  await field(page, 'First name').fill('Anabel');

  publishNewVersion(site.root, 'second');
  await comeToFront(page);
  await expect(toast(page)).toContainText('A new version is ready.');
  await expect(field(page, 'First name')).toHaveValue('Anabel');
  await button(page, 'Save').click();
  await expect(button(toast(page), 'Undo')).toBeVisible();
  await page.reload();
  await expect(page.locator('meta[name=second]')).toBeAttached();
  await expect(button(page, /^Anabel/)).toBeVisible();

  publishNewVersion(site.root, 'third');
  await comeToFront(page);
  await button(toast(page), 'Restart').click();
  await expect(page.locator('meta[name=third]')).toBeAttached();
  await expect(button(page, /^Anabel/)).toBeVisible();
});
