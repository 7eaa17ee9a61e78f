import { buildEvent, times } from '@/testing/buildEvent';

import { button, dialog, expect, field, openEvent, storedEvent, storedEvents, test } from './support';

const card = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}, `) });

test.describe('far west of Greenwich', () => {
  test.use({ timezoneId: 'Pacific/Honolulu' });

  test('an event is created, renamed, dated, duplicated and deleted', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByRole('heading', { name: 'Create your first event' })).toBeVisible();
    await button(page, 'Create an event').click();
    await button(page, 'Create event').click();
    await expect(page.getByRole('alert')).toHaveText('Enter a name.');
    await field(page, 'Event name').fill('Dinner');
    await button(page, 'Create event').click();
    await expect(button(page, 'Add your guests')).toBeVisible();
    await button(page, 'Back').click();

    await button(page, 'Edit: Dinner').click();
    await field(page, 'Event name').fill('Gala');
    await page.getByLabel('Date (optional)').fill('2027-06-12');
    await button(page, 'Save').click();
    await expect(card(page, 'Gala')).toContainText('12 June 2027');

    await button(page, 'Duplicate: Gala').click();
    await button(page, 'Delete: Gala').click();
    await button(dialog(page), 'Cancel').click();
    expect(await storedEvents(page)).toHaveLength(2);
    await button(page, 'Delete: Gala').click();
    await button(dialog(page), 'Delete').click();
    await page.reload();
    await expect(card(page, 'Gala \\(copy\\)')).toContainText('0 guests · 0 seated');
    expect((await storedEvent(page)).event).toMatchObject({ name: 'Gala (copy)', date: '2027-06-12' });
  });
});

test('typing in a sheet is not lost without a question', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Create an event').click();
  await field(page, 'Event name').pressSequentially('Our wedding');
  await page.keyboard.press('Escape');
  await button(dialog(page), 'Keep editing').click();
  await expect(field(page, 'Event name')).toHaveValue('Our wedding');
});

test('the hub counts replies, seats, meals and issues, leaving absent guests out', async ({ page }) => {
  const guests = [
    ...times(3, (seatIndex) => ({ tableId: 't1', seatIndex, meal: 'vegan' })),
    ...times(2, () => ({ status: 'pending' })),
    { status: 'absent', meal: 'vegan' },
  ];
  await openEvent(page, buildEvent({ guests, tables: [{ seats: 4 }] }));
  for (const tile of [
    'Confirmed, 3',
    'Pending, 2',
    'Absent, 1',
    'Seated, 3, 1 free seat',
    'Unseated, 2, 1 seat short',
    'Open issues, 2',
    'Vegan · 3',
  ]) {
    await expect(page.getByRole('button', { name: new RegExp(`^${tile}`) })).toBeVisible();
  }
  await expect(button(page, 'Add tables')).toBeVisible();
});

test('the hub gives a guest with no chair no seat, and counts the free seats at other tables', async ({
  page,
}) => {
  const guests = times(5, (seatIndex) => ({ tableId: 't1', seatIndex }));
  await openEvent(page, buildEvent({ guests, tables: [{ seats: 3 }, { seats: 4 }] }));
  await expect(button(page, 'Seated, 3, 4 free seats')).toBeVisible();
  await button(page, 'Unseated, 2, 2 with no chair').click();
  await expect(page.getByRole('button', { name: /, No chair/ })).toHaveCount(2);
});

test('an unseated event has one thing to do, on the short path and on its card', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');
  await button(page, 'Try a sample wedding').click();
  for (const name of ['Guests', 'Room plan', 'Seat', 'Print', 'Seat everyone'])
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Seat')).toHaveAttribute('aria-current', 'step');
  await expect(button(page, 'To do, 1, Seat everyone')).toBeVisible();
  await expect(page.getByText('Open issues')).toHaveCount(0);

  await button(page, 'Back').click();
  await button(page, 'Seat everyone: Sample wedding').click();
  await expect(page).toHaveURL(/auto-seat/);
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
});

for (const locale of ['fr-FR', 'es-ES']) {
  test.describe(`on a small phone in ${locale}`, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } });

    test('the hub breaks no word across lines', async ({ page }) => {
      await openEvent(page, buildEvent({ guests: times(1200), tables: times(150) }));
      await expect(page.getByRole('listitem')).toHaveCount(4);
      const broken = await page.evaluate(() => {
        const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
        const words: string[] = [];
        for (let node; (node = texts.nextNode());) {
          for (const { 0: word, index } of node.textContent.matchAll(/\p{L}+/gu)) {
            const range = new Range();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) words.push(word);
          }
        }
        return words;
      });
      expect(broken).toEqual([]);
    });
  });
}

test('an unknown event or address gets a plain message and a way back', async ({ page }) => {
  await page.goto('/event/nothing/plan');
  await expect(page.getByText('This event is not on this device')).toBeVisible();
  await button(page, 'Back to my events').click();
  await expect(button(page, 'Create an event')).toBeVisible();
  await page.goto('/nowhere');
  await expect(page.getByText('There is nothing at this address')).toBeVisible();
});

test('an event whose id needs escaping opens from its card', async ({ page }) => {
  await openEvent(page, buildEvent({ event: { id: 'a/b c?#%41é.json', name: 'Odd' } }));
  await button(page, 'Back').click();
  await card(page, 'Odd').click();
  await button(page, 'Guests').click();
  await expect(page.getByRole('heading', { name: 'Guests', exact: true })).toBeVisible();
});

test.describe('on a French device', () => {
  test.use({ locale: 'fr-CA' });

  test('the language follows the device at first, and the chosen language and appearance are kept', async ({
    page,
  }) => {
    await page.goto('/');
    await button(page, 'Réglages').click();
    await page.getByRole('radio', { name: 'Clair' }).click();
    await page.getByRole('radio', { name: '简体中文' }).click();
    await page.reload();
    await expect(page.getByRole('heading', { name: '设置' })).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'zh-Hans');
    await expect(page.locator('html')).toHaveCSS('color-scheme', 'light');
  });
});

test('after a reload, Back leads to the hub and then to the events', async ({ page }) => {
  await openEvent(page, buildEvent(), 'plan');
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(card(page, 'Test event')).toBeVisible();
});
