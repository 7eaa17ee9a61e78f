import { buildEvent } from '@/testing/buildEvent';

import { button, dialog, expect, field, openEvent, test } from './support';

const pressBack = (page) => page.evaluate(() => History.prototype.back.call(history));

test("the browser's Back asks before it leaves a form, and works as ever afterwards", async ({ page }) => {
  await openEvent(page, buildEvent({ guests: [{ firstName: 'Ana' }] }));
  const hub = page.url();
  await button(page, 'Guests').last().click();
  await button(page, /^Ana/).click();
  await field(page, 'First name').fill('Anabel');

  await pressBack(page);
  await button(dialog(page), 'Keep editing').click();
  await expect(field(page, 'First name')).toHaveValue('Anabel');
  await expect(page).toHaveURL(/guests\/edit/);

  await pressBack(page);
  await button(dialog(page), 'Discard').click();
  await expect(page).toHaveURL(/guests$/);
  await expect(field(page, 'First name')).toHaveCount(0);
  await pressBack(page);
  await expect(page).toHaveURL(hub);
});

test('Back closes a sheet as on Android, and a reload asks while it holds typing', async ({ page }) => {
  await openEvent(page, buildEvent({}));
  await button(page, /^Gift list/).click();
  await button(page, /^Add a gift/)
    .first()
    .click();
  await dialog(page).getByRole('textbox').first().fill('Teapot');

  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();

  await pressBack(page);
  await button(dialog(page), 'Discard').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page).toHaveURL(/gifts$/);
});
