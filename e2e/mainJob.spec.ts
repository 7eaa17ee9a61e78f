import { button, dialog, expect, field, storedEvent, test } from './support';
import { printedPdf } from './support/pdf';

const NAMES = [
  'Zoé Lefèvre',
  'Grace O’Brien',
  'Kofi Mensah',
  'María Núñez',
  '王小明',
  'Priya Patel',
  'Tom Baker',
  'Ida Larsen',
  'Noah Cohen',
  'Elena Petrov',
  'Mei Chen',
  'Luis Ruiz',
];

/** From the empty app to a seated plan, by the hub's next step each time. It ends on the hub. */
async function planDinner(page) {
  const back = () => button(page, 'Back').click();
  await button(page, 'Create an event').click();
  await field(page, 'Event name').fill('Spring dinner');
  await button(page, 'Create event').click();

  await button(page, 'Add your guests').click();
  await button(page, 'Add many').click();
  await field(page, 'Names, one on each line').fill(NAMES.join('\n'));
  await button(page, 'Add 12 guests').click();
  await expect(page.getByRole('heading', { name: 'Guests', exact: true })).toBeVisible();
  await back();

  await button(page, 'Add tables').click();
  await page.getByRole('checkbox', { name: 'Enough for my guests (2)' }).check();
  await button(dialog(page), 'Add 2 tables').click();
  await back();

  await button(page, 'Seat everyone').click();
  await button(page, 'Preview seating').click();
  await button(page, 'Apply').click();
  await expect(page.getByRole('heading', { name: 'By table' })).toBeVisible();
  await back();
  await expect(page.getByText('12 of 12 seated').filter({ visible: true })).toBeVisible();
}

async function expectEveryNameInPrint(page) {
  await button(page, 'Print the plan').click();
  const { text } = await printedPdf(page, () => button(page, 'Generate PDF').click());
  for (const name of [...NAMES, 'Spring dinner']) expect(text).toContain(name);
}

test('from an empty app to a printed floor plan, with no request beyond the app’s own files', async ({
  page,
  context,
  baseURL,
}) => {
  const requests = new Set<string>();
  context.on('request', (request) =>
    requests.add(`${request.method()} ${request.url().replace(baseURL!, '')}`),
  );
  page.on('websocket', (socket) => requests.add(socket.url()));
  await page.goto('/');
  await planDinner(page);

  await page.reload();
  await button(page, 'Room plan').click();
  await expect(page.getByText('12 of 12 seated').filter({ visible: true })).toBeVisible();
  await button(page, 'Back').click();
  for (const screen of [/^Final check/, /^Gift list/, /^Settings/]) {
    await page.getByRole('button', { name: screen }).click();
    await button(page, 'Back').click();
  }
  await expectEveryNameInPrint(page);

  const { id } = (await storedEvent(page)).event;
  const ownFile = new RegExp(`^GET (/|/event/${id}|/favicon\\.ico|/_expo/static/.+|/assets/.+)$`);
  expect([...requests].filter((request) => !ownFile.test(request))).toEqual([]);
});

test('Acceptance 11: with the network cut, an event is planned and printed, and sharing is off with a notice', async ({
  page,
  context,
  expectConsoleError,
}) => {
  // Chromium asks for the tab's icon again at each change of address.
  expectConsoleError(/ERR_INTERNET_DISCONNECTED at .*favicon/);
  await page.goto('/');
  await expect(button(page, 'Create an event')).toBeVisible();
  await context.setOffline(true);

  await planDinner(page);
  await expectEveryNameInPrint(page);

  await button(page, 'Back').click();
  await page.getByRole('button', { name: /^Gift list/ }).click();
  await button(page, 'Add a gift').click();
  await field(dialog(page), 'Title').fill('Teapot');
  await button(dialog(page), 'Save').click();
  await expect(page.getByText(/You are offline/)).toBeVisible();
  await expect(button(page, 'Share gift list')).toBeDisabled();
});
