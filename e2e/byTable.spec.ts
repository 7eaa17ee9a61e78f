import { buildEvent, times } from '@/testing/buildEvent';

import { button, dialog, expect, openEvent, storedEvent, test, toast } from './support';

const at = (firstName, table, seatIndex, rest?) => ({ firstName, tableId: `t${table}`, seatIndex, ...rest });
const ruiz = { groupId: 'f1' };
const dinner = buildEvent({
  tables: [{ seats: 4 }, { seats: 4 }, { seats: 2 }],
  groups: [{ name: 'Ruiz' }],
  guests: [
    at('Ana', 1, 0, ruiz),
    at('Luis', 1, 1, ruiz),
    at('Zoé', 2, 0),
    at('Tom', 3, 0, { status: 'pending' }),
  ],
  separations: [['g1', 'g3']],
});

const row = (scope, name) => scope.getByRole('button', { name: new RegExp(`^${name},`) });
const seats = async (page) =>
  (await storedEvent(page)).guests
    .map(({ tableId, locked }) => `${tableId?.[1] ?? '-'}${locked ? 'L' : ''}`)
    .join(' ');
const expectSeats = (page, expected) => expect.poll(() => seats(page)).toBe(expected);
const act = async (page, guest, action) => {
  await row(page, guest).click();
  await button(dialog(page), action).click();
};

test.beforeEach(({ page }) => openEvent(page, dinner, 'tables'));

test('a move that breaks a separation and splits a group says so at once, with Undo', async ({ page }) => {
  await act(page, 'Ana', 'Move');
  await expect(row(dialog(page), 'Table 2')).toContainText('Separated from Zoé');
  await row(dialog(page), 'Table 2').click();
  await expect(toast(page)).toContainText(
    /Ana moved to Table 2\. Ana and Zoé share Table 2.* “Ruiz” is split\./,
  );
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expectSeats(page, '2 1 2 3');

  await button(toast(page), 'Undo').click();
  await expectSeats(page, '1 1 2 3');
  await button(page, 'Redo').click();
  await expectSeats(page, '2 1 2 3');
});

test('a group moves to a table that is too small by adding chairs, as one undo step', async ({ page }) => {
  await act(page, 'Luis', 'Move the group (2)');
  await row(dialog(page), 'Table 3').click();
  await button(dialog(page), 'Add 1 chair').click();
  await expectSeats(page, '3 3 2 3');
  await expect(row(page, 'Table 3')).toContainText('3/3');

  await button(toast(page), 'Undo').click();
  await expect(row(page, 'Table 3')).toContainText('1/2');
  await expectSeats(page, '1 1 2 3');
});

test('guests are swapped, unseated and seated again', async ({ page }) => {
  await act(page, 'Zoé', 'Swap');
  await row(dialog(page), 'Tom').click();
  await expectSeats(page, '1 1 3 2');
  await act(page, 'Zoé', 'Unseat');
  await expectSeats(page, '1 1 - 2');

  await act(page, 'Zoé', 'Seat');
  await button(dialog(page), 'First table with room').click();
  // Table 1 has room too, but Ana sits there.
  await expectSeats(page, '1 1 2 2');
});

test('confirmed seats are locked in one go, and a hand edit of a lock asks first', async ({ page }) => {
  await button(page, 'More actions').click();
  await page.getByRole('button', { name: /^Lock all confirmed/ }).click();
  await expectSeats(page, '1L 1L 2L 3');

  await act(page, 'Ana', 'Unseat');
  await expect(dialog(page)).toContainText('Ana is locked at Table 1.');
  await button(dialog(page), 'Cancel').click();
  await button(dialog(page), 'Unlock seat').click();
  await button(dialog(page), 'Close').click();
  await expectSeats(page, '1 1L 2L 3');

  await button(page, 'Lock Table 3').click();
  await act(page, 'Tom', 'Unseat');
  await expect(dialog(page)).toContainText('Table 3 is locked.');
  await button(dialog(page), 'Change anyway').click();
  await expectSeats(page, '1 1L 2L -');
});

test('chosen tables are recalculated through the preview', async ({ page }) => {
  await button(page, 'More actions').click();
  await button(page, 'Recalculate chosen tables').click();
  for (const name of [/^Table 1,/, /^Table 3,/]) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Recalculate 2 tables').click();
  await expect(page).toHaveURL(/auto-seat\?tables=t1(,|%2C)t3&run=1/);
});

test('one guest among 2,000 is found without drawing them all', async ({ page }) => {
  const guests = times(2000, (index) =>
    at(index === 1234 ? 'Éloïse' : `Guest ${index}`, Math.floor(index / 5) + 1, index % 5),
  );
  await openEvent(page, buildEvent({ tables: times(400, () => ({ x: 0 })), guests }), 'tables');
  await expect(row(page, 'Table 1')).toBeVisible();
  await expect(row(page, 'Table 400')).toHaveCount(0);
  await page.getByRole('searchbox').fill('eloise');
  await expect(row(page, 'Éloïse')).toBeVisible();
  await expect(page.getByText('Table 247')).toBeVisible();
});

test('two tables change guests in two taps, and two parties in three', async ({ page }) => {
  await button(page, 'Swap with a table: Table 1').click();
  await row(dialog(page), 'Table 3').click();
  await expect(toast(page)).toContainText('The guests of Table 1 and Table 3 changed tables.');
  await expectSeats(page, '3 3 2 1');

  await act(page, 'Ana', 'Swap the group (2)');
  await row(dialog(page), 'Tom').click();
  await expectSeats(page, '1 1 2 3');
});

test('a party sent to a table that is too small is offered a swap', async ({ page }) => {
  await act(page, 'Luis', 'Move the group (2)');
  await row(dialog(page), 'Table 3').click();
  await button(dialog(page), 'Swap with Tom').click();
  await expectSeats(page, '3 3 2 1');
});
