import { buildEvent } from '@/testing/buildEvent';

import { button, dialog, expect, openEvent, storedEvent, test } from './support';

test('the second click of two does not press what the first revealed', async ({ page }) => {
  await openEvent(page, buildEvent({ tables: [{}], guests: [{}] }), 'auto-seat');
  await button(page, 'Preview seating').click();
  await button(page, 'Apply').dblclick({ delay: 100 });
  await expect(page.getByRole('heading', { name: 'By table', exact: true })).toBeVisible();
  expect((await storedEvent(page)).guests[0].tableId).toBe('t1');
  await expect(page).toHaveURL(/\/tables$/);
});

test('two quick clicks on one control both count', async ({ page }) => {
  await openEvent(page, buildEvent({}), 'plan?add=tables');
  await button(page, /^Increase: .*tables/i).dblclick();
  await expect(button(page, 'Add 3 tables')).toBeVisible();
});

test('a tap just after a question appears does not answer it', async ({ page }) => {
  await openEvent(page, buildEvent({}));
  await button(page, 'Back').click();
  // With the clock stopped, the second tap comes in time however slow the machine is.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await button(page, /^Delete: /).tap();
  const answer = button(dialog(page), 'Delete');
  const { x, y, width, height } = await answer.boundingBox();
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.runFor(500);
  await expect(answer).toBeVisible();
  await page.clock.resume();
  await answer.tap();
  await expect(button(page, /^Delete: /)).toHaveCount(0);
  await expect(dialog(page)).toHaveCount(0);
});
