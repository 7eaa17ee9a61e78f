import { buildEvent, times } from '@/testing/buildEvent';

import { button, dialog, expect, field, openEvent, storedEvent, test } from './support';

const radio = (page, name) => page.getByRole('radio', { name, exact: true });

async function select(page, name) {
  await radio(page, 'Room').click();
  await button(page, 'More').click();
  await page.getByRole('button', { name: /^Tables and elements/ }).click();
  await dialog(page)
    .getByRole('button', { name: new RegExp(`^${name},`) })
    .click();
}

async function type(page, label, text) {
  await field(page, label).fill(text);
  await field(page, label).press('Enter');
}

test('fewer seats asks once, says whom it parts, and lets others leave instead', async ({ page }) => {
  const guests = times(6, (seatIndex) => ({
    tableId: 't1',
    seatIndex,
    groupId: seatIndex > 2 ? 'f1' : null,
  }));
  await openEvent(page, buildEvent({ tables: [{ seats: 6 }], groups: [{}], guests }), 'plan');
  await select(page, 'Table 1');
  await radio(page, 'Details').click();
  await button(page, 'Decrease: Seats').click();
  await button(dialog(page), 'Decrease: Seats').click();
  await expect(dialog(page)).toContainText('This parts Guest 5 and Guest 6 from Guest 4.');
  for (const name of ['Guest 1', 'Guest 2']) await dialog(page).getByRole('checkbox', { name }).click();
  await expect(dialog(page)).toContainText('Guest 1 and Guest 2 will lose their seats.');
  await expect(dialog(page)).not.toContainText('This parts');
  await button(dialog(page), 'Change the seats').click();
  await expect
    .poll(async () => (await storedEvent(page)).guests.map(({ tableId }) => tableId))
    .toEqual([null, null, 't1', 't1', 't1', 't1']);
});

test('a plain item is named, and its size and place are typed', async ({ page }) => {
  await openEvent(page, buildEvent({ tables: [{}] }), 'plan');
  await button(page, 'Add a room element').click();
  await button(dialog(page), 'Round item').click();
  await field(page, 'Name').pressSequentially('Cake table');
  await type(page, 'Diameter (cm)', '5');
  await expect(page.getByText('Enter a number from 20 to 5,000.')).toBeVisible();
  await type(page, 'Diameter (cm)', '95');
  await type(page, 'Centre from the left (m)', '12,5');
  await expect
    .poll(async () => (await storedEvent(page)).roomElements[0])
    .toMatchObject({ name: 'Cake table', width: 95, height: 95, x: 1250 });
});
