import { buildEvent } from '@/testing/buildEvent';

import { button, dialog, expect, openEvent, test } from './support';

test.use({ viewport: { width: 800, height: 340 } });

test('on a phone on its side, a sheet keeps its field and its button above the keyboard', async ({
  page,
}) => {
  await openEvent(page, buildEvent({}), 'gifts');
  await button(page, 'Add a gift').click();
  const title = dialog(page).getByRole('textbox').first();
  await title.click();
  // What Android's Chrome does to the window when its keyboard opens.
  await page.setViewportSize({ width: 800, height: 170 });
  await expect(title).toBeInViewport({ ratio: 1 });
  await expect(button(dialog(page), 'Save')).toBeInViewport({ ratio: 1 });
  await expect(button(dialog(page), 'Close')).toBeHidden();
  await page.setViewportSize({ width: 800, height: 340 });
  await expect(button(dialog(page), 'Close')).toBeVisible();
});
