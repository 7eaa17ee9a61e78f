import { buildEvent, times } from '@/testing/buildEvent';

import { button, dialog, expect, openEvent, storedEvent, test, toast } from './support';

const at = (table, seatIndex, rest?) => ({ tableId: `t${table}`, seatIndex, ...rest });
const kin = { groupId: 'f1' };
const clean = (page) => page.getByRole('heading', { name: 'No problems found' });
const tablesOf = async (page) =>
  (await storedEvent(page)).guests.map((guest) => guest.tableId?.slice(1) ?? '-').join('');

test('Acceptance 8: ten guests on an 8-seat table are an overfull issue, which Fix removes', async ({
  page,
}) => {
  const doc = buildEvent({
    tables: times(2),
    groups: [{ name: 'Rowing club', keepTogether: false }],
    guests: times(10, () => kin),
  });
  await openEvent(page, doc, 'tables');
  await button(page, 'Seat guest or group: Table 1').click();
  await page.getByRole('button', { name: /^Rowing club/ }).click();
  await expect(dialog(page)).toContainText('Table 1 is 2 seats short.');
  await button(dialog(page), 'Seat anyway').click();
  await expect.poll(() => tablesOf(page)).toBe('1111111111');

  await page.getByRole('button', { name: /^Final check/ }).click();
  await expect(page.getByText('Guest 9 and Guest 10 have no chair.')).toBeVisible();
  await button(page, 'Fix: Table 1 has 2 guests too many').click();
  await expect(clean(page)).toBeVisible();
  await expect(toast(page)).toContainText('Guest 9 and Guest 10 moved to Table 2.');
  await expect.poll(() => tablesOf(page)).toBe('1111111122');

  await button(toast(page), 'Undo').click();
  await expect(button(page, 'Fix: Table 1 has 2 guests too many')).toBeVisible();
});

test('an unseated guest, a separation and a split are each fixed in one tap', async ({ page }) => {
  const doc = buildEvent({
    tables: times(3),
    groups: [{ name: 'Ruiz' }],
    guests: [at(1, 0, { locked: true }), at(1, 1), at(2, 0, kin), at(3, 0, kin), { firstName: 'Mei' }],
    separations: [['g1', 'g2']],
  });
  await openEvent(page, doc, 'check');
  await expect(page.getByText('3 issues to look at')).toBeVisible();
  for (const name of [/^Fix: Guest 1 and Guest 2/, /^Fix: Mei has no seat/, /^Fix: “Ruiz” is split/]) {
    await page.getByRole('button', { name }).click();
    await expect(page.getByRole('button', { name })).toHaveCount(0);
  }
  await expect(clean(page)).toBeVisible();
  expect((await storedEvent(page)).guests[0]).toEqual(doc.guests[0]);
});

test('hundreds of unseated guests are one card, with the seats they lack and Seat all', async ({ page }) => {
  await openEvent(page, buildEvent({ tables: times(24), guests: times(200) }), 'check');
  await expect(page.getByText('8 more seats are needed.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Fix/ })).toHaveCount(0);
  await page.getByRole('button', { name: /^Show each guest/ }).click();
  await expect(button(page, 'Fix: Guest 1 has no seat')).toBeVisible();

  await page.getByRole('button', { name: /^Seat all/ }).click();
  await expect(toast(page)).toContainText('8 guests could not be seated.');
  await page.getByRole('button', { name: /^Add a table.*8 guests have no seat/ }).click();
  await expect(clean(page)).toBeVisible();
});

test('a group too large for any table says so, and its split can be accepted', async ({ page }) => {
  const guests = [at(1, 0, kin), at(1, 1, kin), at(2, 0, kin)];
  await openEvent(
    page,
    buildEvent({ tables: times(2, () => ({ seats: 2 })), groups: [{}], guests }),
    'check',
  );
  await expect(page.getByText(/has 3 people, and the largest table seats 2/)).toBeVisible();
  await page.getByRole('button', { name: /^Accept the split/ }).click();
  await expect(clean(page)).toBeVisible();
  await expect.poll(async () => (await storedEvent(page)).groups[0].keepTogether).toBe(false);
});

test('Accept all settles every split that cannot be avoided, and no other, in one undo step', async ({
  page,
}) => {
  const guests = [3, 3, 2].flatMap((size, group) =>
    times(size, (table) => at(table + 1, group, { groupId: `f${group + 1}` })),
  );
  const doc = buildEvent({
    tables: times(3, () => ({ seats: 3 })),
    groups: times(3),
    guests,
    separations: [
      ['g1', 'g2'],
      ['g4', 'g5'],
    ],
  });
  const kept = async () => (await storedEvent(page)).groups.map((group) => group.keepTogether);
  await openEvent(page, doc, 'check');
  await button(page, 'Accept all 2').click();
  await expect(toast(page)).toContainText(
    'off for “Group 1” and “Group 2”. Turn it on again in Guests › Groups.',
  );
  await expect.poll(kept).toEqual([false, false, true]);
  await button(toast(page), 'Undo').click();
  await expect.poll(kept).toEqual([true, true, true]);
});

test('a group that fits no table as things stand says who will make way before Fix', async ({ page }) => {
  const guests = [at(1, 0, kin), at(1, 1, kin), at(1, 2), at(2, 0, kin), at(2, 1), at(2, 2)];
  const doc = buildEvent({ tables: times(2, () => ({ seats: 3 })), groups: [{}], guests });
  await openEvent(page, doc, 'check');
  await expect(page.getByText('Guest 3 will move to Table 2. Guest 4 will move to Table 1.')).toBeVisible();
  await page.getByRole('button', { name: /^Fix/ }).click();
  await expect.poll(() => tablesOf(page)).toBe('112122');
});

test('a wish is fixed or dropped, and advice is shown without being counted', async ({ page }) => {
  const doc = buildEvent({
    tables: [{ seats: 4 }, { seats: 4, x: 400 }],
    guests: [at(1, 0), at(1, 1), at(1, 2), at(2, 0), at(2, 1), at(2, 2)],
    wishes: [
      { kind: 'sameTable', guestAId: 'g1', guestBId: 'g4' },
      { kind: 'beside', guestAId: 'g2', guestBId: 'g5' },
    ],
  });
  await openEvent(page, doc, 'check');
  await expect(page.getByText('2 issues to look at')).toBeVisible();
  await button(page, 'Drop the wish: Guest 2 is not beside Guest 5').click();
  await button(page, 'Fix: Guest 1 and Guest 4 are not at the same table').click();
  await expect(clean(page)).toBeVisible();
  await expect(page.getByText('Table 1 and Table 2 overlap something')).toBeVisible();
  await expect.poll(() => tablesOf(page)).toMatch(/^(.)..\1..$/);
  expect((await storedEvent(page)).wishes).toHaveLength(1);
});
