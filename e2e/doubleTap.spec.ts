import { buildEvent } from '@/testing/buildEvent';

import { button, expect, openEvent, storedEvent, test } from './support';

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
