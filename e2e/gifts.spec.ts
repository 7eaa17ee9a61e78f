import { buildEvent, times } from '@/testing/buildEvent';

import { button, dialog, expect, field, openEvent, seriousFindings, storedEvent, test } from './support';
import { PHONE } from './support/chromium';

const wedding = (gifts = [{ title: 'Teapot', price: 45 }, { title: 'Blanket' }]) =>
  buildEvent({ event: { name: 'Ana & Luis' }, guests: [{ firstName: 'Marguerite' }], gifts });

const card = (page, title) => page.getByRole('listitem').filter({ hasText: title });
const UNSENT = 'Some changes have not reached your guests yet.';

async function share(page) {
  await button(page, 'Share gift list').click();
  await expect(button(page, 'Refresh')).toBeEnabled();
  const { remoteListId, editSecret } = (await storedEvent(page)).giftShare;
  return {
    link: await page.getByText(/^http:.*\/l\//).innerText(),
    api: `/v1/lists/${remoteListId}`,
    headers: { Authorization: `Bearer ${editSecret}` },
  };
}

async function addGift(page, title) {
  await button(page, 'Add a gift').click();
  await field(page, 'Title').fill(title);
  await button(page, 'Save').click();
}

const titlesOnServer = async (request, api) =>
  (await (await request.get(api)).json()).gifts?.map((gift) => gift.title);

test('Acceptance 10: a gift reserved in a browser shows as reserved, with no name', async ({
  page,
  browser,
}) => {
  const sent = [];
  page.on('request', (request) => request.url().includes('/v1/') && sent.push(request.postData()));
  await openEvent(page, wedding(), 'gifts');
  await expect(button(page, 'Teapot, 45, Free')).toBeVisible();
  expect(sent).toEqual([]);
  const { link } = await share(page);
  await expect(page.getByText(/This link works on this device only/)).toBeVisible();

  const guest = await browser.newPage(PHONE);
  await guest.goto(link);
  await expect(guest.getByRole('heading', { name: 'Ana & Luis' })).toBeVisible();
  await button(card(guest, 'Teapot'), 'Reserve').click();
  await button(guest, 'Yes, reserve it').click();
  await expect(guest.getByRole('status')).toContainText('Thank you!');
  await expect(card(guest, 'Teapot').getByText('Reserved', { exact: true })).toBeVisible();
  await guest.close();

  await button(page, 'Refresh').click();
  await expect(button(page, 'Teapot, 45, Reserved')).toBeVisible();
  await expect(button(page, 'Blanket, Free')).toBeVisible();
  expect(sent.join()).not.toContain('Marguerite');
  expect(await seriousFindings(page)).toEqual([]);
});

for (const colorScheme of ['dark', 'light']) {
  test(`the guests' page, ${colorScheme}: one request, accessible, and honest about a lost race`, async ({
    page,
    request,
  }) => {
    const gifts = [
      { remoteId: 'a', title: '<b>Teapot</b>', note: 'Blue', price: 12.5, url: 'https://shop.example/a' },
    ];
    const list = await (await request.post('/v1/lists', { data: { title: 'Ana & Luis', gifts } })).json();
    const loaded = [];
    page.on('request', (each) => loaded.push(each.url()));
    await page.emulateMedia({ colorScheme });
    await page.goto(list.url);
    expect(loaded).toEqual([list.url]);
    await expect(page.getByRole('heading', { name: '<b>Teapot</b>' })).toBeVisible();

    await button(page, 'Reserve').click();
    await page.getByRole('link', { name: 'Cancel' }).click();
    await button(page, 'Reserve').click();
    await expect(page.getByText('Reserve this gift?')).toBeVisible();
    expect(await seriousFindings(page)).toEqual([]);
    await request.post(`/v1/lists/${list.remoteListId}/gifts/a/reservation`);
    await button(page, 'Yes, reserve it').click();
    await expect(page.getByRole('status')).toContainText('Someone else reserved this gift');
    expect(await seriousFindings(page)).toEqual([]);
  });
}

test('gifts are added, edited and deleted, and the shared list follows', async ({ page, request }) => {
  await openEvent(page, wedding([]), 'gifts');
  await button(page, 'Add a gift').click();
  await field(page, 'Title').fill('Bicycle');
  await field(page, 'Price (optional)').fill('1,200');
  await button(page, 'Save').click();
  await expect(page.getByText('“1,200” can be read two ways.')).toBeVisible();
  await field(page, 'Price (optional)').fill('12,34');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  const { api } = await share(page);

  await addGift(page, 'Lamp');
  await button(page, 'Bicycle, 12.34, Free').click();
  await field(page, 'Title').fill('Tandem');
  await button(page, 'Save').click();
  await expect.poll(() => titlesOnServer(request, api)).toEqual(['Tandem', 'Lamp']);
  await button(page, 'Lamp, Free').click();
  await button(page, 'Delete gift').click();
  await button(dialog(page), 'Delete').click();
  await expect.poll(() => titlesOnServer(request, api)).toEqual(['Tandem']);
});

test('unsharing removes the list, and sharing again frees nothing', async ({ page, request }) => {
  await openEvent(page, wedding(), 'gifts');
  const first = await share(page);
  await request.post(`${first.api}/gifts/gift1/reservation`);
  await button(page, 'Unshare').click();
  await button(dialog(page), 'Unshare').click();
  const second = await share(page);
  expect(await (await request.get(first.link)).text()).toContain('This gift list is gone');
  expect((await request.post(`${second.api}/gifts/gift1/reservation`)).status()).toBe(409);
});

test('offline, sharing and refresh are disabled, and edits wait', async ({ page, context, request }) => {
  await openEvent(page, wedding(), 'gifts');
  await expect(button(page, 'Share gift list')).toBeEnabled();
  await context.setOffline(true);
  await expect(page.getByText('You are offline')).toBeVisible();
  await expect(button(page, 'Share gift list')).toBeDisabled();
  await context.setOffline(false);
  const { api } = await share(page);

  await context.setOffline(true);
  await expect(button(page, 'Refresh')).toBeDisabled();
  await addGift(page, 'Lamp');
  await expect(page.getByText(UNSENT)).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText(UNSENT)).toBeHidden();
  expect(await titlesOnServer(request, api)).toContain('Lamp');
});

test('an unreachable or silent server gets a notice, and Retry finds the list that it took', async ({
  page,
  expectConsoleError,
}) => {
  expectConsoleError(/ERR_FAILED/);
  await openEvent(page, wedding(), 'gifts');
  await page.route('**/v1/lists', (route) => route.abort(), { times: 1 });
  await button(page, 'Share gift list').click();
  await expect(page.getByText('The gift server cannot be reached')).toBeVisible();
  await expect(button(page, 'Share gift list')).toBeDisabled();

  let taken;
  await page.route('**/v1/lists', async (route) => (taken ??= await (await route.fetch()).json()));
  await button(page, 'Retry').click();
  await expect(page.getByText('The gift server took too long')).toBeVisible({ timeout: 30_000 });
  expect((await storedEvent(page)).gifts).toEqual(wedding().gifts);
  await page.unroute('**/v1/lists');
  await button(page, 'Retry').click();
  await expect(page.getByText(taken.url)).toBeVisible();
});

test('a list that is gone, or no longer ours, can be shared again', async ({
  page,
  request,
  expectConsoleError,
}) => {
  expectConsoleError(/status of 40[34]/);
  await openEvent(page, wedding(), 'gifts');
  const { api, headers, link } = await share(page);
  await request.delete(api, { headers });
  await button(page, 'Refresh').click();
  await expect(page.getByText('This list is no longer on the server')).toBeVisible();
  await expect(button(page, 'Retry')).toBeVisible();
  await button(page, 'Share again').click();
  await expect(dialog(page)).toContainText('forget its key');
  await button(dialog(page), 'Share again').click();
  await expect(button(page, 'Refresh')).toBeEnabled();
  const doc = await storedEvent(page);
  expect(doc.giftShare.url).not.toBe(link);

  await openEvent(page, { ...doc, giftShare: { ...doc.giftShare, editSecret: 'stale' } }, 'gifts');
  await addGift(page, 'Lamp');
  await expect(page.getByText('This list is no longer yours to edit')).toBeVisible();
});

test('a conflict is asked about wherever the list is scrolled', async ({ page, request }) => {
  await openEvent(page, wedding(times(30)), 'gifts');
  const { api, headers } = await share(page);
  await button(page, 'Gift 30, Free').click();
  const { title, gifts } = await (await request.get(api)).json();
  await request.put(api, {
    headers,
    data: { title, gifts: gifts.with(29, { ...gifts[29], title: 'Lamp' }) },
  });
  await field(page, 'Title').fill('Lantern');
  await button(page, 'Save').click();
  await expect(page.getByText('Guests see “Lamp”. Here it is “Lantern”.')).toBeInViewport();
  await button(page, 'Use mine').click();
  await expect.poll(() => titlesOnServer(request, api)).toContain('Lantern');
});

test('a reservation is taken back by its guest or by the planner, and a double tap makes none', async ({
  page,
  browser,
}) => {
  await openEvent(page, wedding([{ title: 'Teapot' }]), 'gifts');
  const { link } = await share(page);
  const guest = await browser.newPage(PHONE);
  await guest.goto(link);
  await button(guest, 'Reserve').click();
  // Held at the moment when the page has just opened, which is when a second tap comes.
  await button(guest, 'Yes, reserve it').waitFor();
  await guest.locator('.shield').evaluate((shield) => {
    shield.style.animationName = 'none';
    shield.getAnimations();
    shield.style.animation = 'shield 0.7s paused';
  });
  const { x, y } = await button(guest, 'Yes, reserve it').boundingBox();
  await guest.touchscreen.tap(x + 40, y + 20);
  await guest.reload();
  await button(guest, 'Yes, reserve it').click();
  await expect(guest.getByRole('status')).toContainText('Thank you!');

  await guest.goto(link);
  await button(guest, 'Take back my reservation').click();
  await button(guest, 'Yes, take it back').click();
  await button(guest, 'Reserve').click();
  await button(guest, 'Yes, reserve it').click();
  await expect(guest.getByRole('status')).toContainText('Thank you!');
  await button(page, 'Refresh').click();
  await button(page, 'Teapot, Reserved').click();
  await button(page, 'Free this gift').click();
  await button(dialog(page), 'Free this gift').click();
  await expect(async () => {
    await guest.goto(link);
    await expect(button(guest, 'Reserve')).toBeVisible({ timeout: 100 });
  }).toPass();
  await guest.close();
});

test('a failed Unshare stays pending through a restart, and is done when the server is back', async ({
  page,
  request,
  expectConsoleError,
}) => {
  expectConsoleError(/ERR_FAILED/);
  await openEvent(page, wedding(), 'gifts');
  const { api } = await share(page);
  await page.route('**/v1/**', (route) => route.abort());
  await button(page, 'Unshare').click();
  await button(dialog(page), 'Unshare').click();
  await expect.poll(async () => (await storedEvent(page)).giftShare.isUnsharing).toBe(true);
  await page.reload();
  await expect(page.getByText('Not unshared yet: the link still works')).toBeVisible();
  await page.unroute('**/v1/**');
  await expect(button(page, 'Share gift list')).toBeEnabled({ timeout: 30_000 });
  expect((await request.get(api)).status()).toBe(404);
});

test('an event deleted offline is unshared once the server can be reached', async ({
  page,
  context,
  request,
}) => {
  await openEvent(page, wedding(), 'gifts');
  const { api } = await share(page);
  await page.goto('/');
  const remove = page.getByRole('button', { name: /^Delete/ });
  await expect(remove).toBeVisible();
  await context.setOffline(true);
  await remove.click();
  await button(dialog(page), 'Delete').click();
  await button(dialog(page), 'Unshare').click();
  await expect(page.getByText('Ana & Luis')).toBeHidden();
  expect((await request.get(api)).status()).toBe(200);
  await context.setOffline(false);
  await expect.poll(async () => (await request.get(api)).status()).toBe(404);
});
