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

/** Two taps of a finger at the middle of `control`, dated so that a slow machine cannot stretch the gap. */
async function tapTwice(page, control, msApart, revealed) {
  await control.tap({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
  const session = await page.context().newCDPSession(page);
  const start = Date.now();
  const tapAt = async (ms) => {
    const timestamp = (start + ms) / 1000;
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
  };
  await tapAt(0);
  await revealed.tap({ trial: true });
  await tapAt(msApart);
}

test.describe('with a finger', () => {
  test.use({ tapsAreQuick: true });

  test('a second tap 450 ms later neither closes a question nor answers it', async ({ page }) => {
    await openEvent(page, buildEvent({}));
    await button(page, 'Back').click();
    const answer = button(dialog(page), 'Delete');
    await tapTwice(page, button(page, /^Delete: /), 450, answer);
    await answer.click();
    await expect(button(page, /^Delete: /)).toHaveCount(0);
  });

  for (const [msApart, seat] of [
    [450, null],
    [900, 't1'],
  ]) {
    test(`Apply ${seat ? 'takes' : 'ignores'} a tap ${msApart} ms after Preview`, async ({ page }) => {
      await openEvent(page, buildEvent({ tables: [{}], guests: [{}] }), 'auto-seat');
      await tapTwice(page, button(page, 'Preview seating'), msApart, button(page, 'Apply'));
      if (!seat) await button(page, 'Cancel').click();
      await expect(button(page, 'Apply')).toHaveCount(0);
      await expect.poll(async () => (await storedEvent(page)).guests[0].tableId).toBe(seat);
    });
  }
});
