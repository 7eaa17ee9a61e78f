import { readFileSync } from 'node:fs';

import { buildEvent, times } from '@/testing/buildEvent';

import { button, choose, dialog, expect, field, openEvent, storedEvent, test, toast } from './support';

const party = () =>
  buildEvent({
    tables: [{}, {}],
    groups: [{ name: 'Work' }],
    guests: [
      { firstName: 'Zoé', lastName: 'Roux', groupId: 'f1', tableId: 't2', seatIndex: 0, locked: true },
      { firstName: 'Émile', status: 'pending', meal: 'vegan' },
      { firstName: 'Fay', status: 'absent', meal: 'vegan' },
      { firstName: 'zoe', lastName: 'ROUX', status: 'pending' },
    ],
  });
const rows = (page) => page.getByRole('button', { name: /, (Confirmed|Pending|Absent)/ });
const row = (page, name) => rows(page).filter({ hasText: name });
const tick = (scope, name) => scope.getByRole('checkbox', { name: new RegExp(`^${name},`) }).click();
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const undo = (page) => button(page, 'Undo').first().click();

test('Acceptance 1: bulk add turns each non-blank line into a pending guest', async ({ page }) => {
  await openEvent(page, buildEvent(), 'guests');
  await button(page, 'Add many').click();
  await field(page, 'Names, one on each line').fill('Ana\nLuis\n\nMei');
  await button(page, 'Add 3 guests').click();

  await expect(rows(page)).toHaveText([/Ana.*Pending/, /Luis.*Pending/, /Mei.*Pending/]);
  expect((await storedEvent(page)).guests.map(({ status }) => status)).toEqual(times(3, () => 'pending'));
});

test('bulk add puts pasted cells in a new group, as one undo step', async ({ page }) => {
  await openEvent(page, party(), 'guests');
  await button(page, 'Add many').click();
  await field(page, 'Names, one on each line').fill('x'.repeat(121));
  await expect(page.getByRole('alert')).toContainText('Line 1 is too long');
  await field(page, 'Names, one on each line').fill('Ana\tGil\r\n Emile ');
  await expect(page.getByText('1 possible duplicate')).toBeVisible();
  await choose(page, 'Group', 'New group…');
  await button(page, 'Add 2 guests').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a name.');
  await field(page, 'Group name').fill('Cousins');
  await button(page, 'Add 2 guests').click();

  await expect(row(page, 'Cousins')).toHaveText([/Ana Gil/, /Emile/]);
  await undo(page);
  await expect
    .poll(() => storedEvent(page))
    .toMatchObject({ guests: party().guests, groups: party().groups });
});

test('the list is searched, sorted and filtered, and marks duplicates', async ({ page }) => {
  await openEvent(page, party(), 'guests');
  await expect(rows(page)).toHaveText([/Émile/, /Fay/, /zoe ROUX.*Duplicate/, /Zoé Roux.*Duplicate/]);
  await page.getByRole('searchbox').fill('EMI');
  await expect(rows(page)).toHaveText([/Émile/]);
  await page.getByRole('searchbox').fill('nobody');
  await button(page, 'Show all guests').click();

  await button(page, 'Sort and filter').click();
  await radio(page, 'Status').click();
  await choose(page, 'Group', 'No group');
  await button(page, 'Show 3 guests').click();
  await expect(rows(page)).toHaveText([/Émile/, /zoe/, /Fay/]);
  await page.getByRole('checkbox', { name: 'No group' }).click();
  await expect(rows(page)).toHaveText([/Zoé/, /Émile/, /zoe/, /Fay/]);
});

test('a link sets the first filters, which leave absent guests out as the counts do', async ({ page }) => {
  await openEvent(page, party(), 'guests', { meal: 'vegan', seated: 'no', status: 'nonsense' });
  await expect(rows(page)).toHaveText([/Émile/]);
});

test('a new guest, their group and their separations are one undo step', async ({ page }) => {
  await openEvent(page, party(), 'guests');
  await button(page, 'Add a guest').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a first name.');
  await expect(page.getByRole('switch', { name: 'Lock seat' })).toBeDisabled();

  await field(page, 'First name').fill('Ana');
  await choose(page, 'Group', 'New group…');
  await field(page, 'Group name').fill('Cousins');
  await choose(page, 'Status', 'Confirmed');
  await choose(page, 'Meal', 'Halal');
  await field(page, 'Dish').fill('Lamb');
  await field(page, 'Allergies').fill('Sesame');
  await field(page, 'Notes').fill('Needs a ramp');
  await button(page, 'Choose guests').click();
  await tick(dialog(page), 'Émile');
  await button(page, 'Done').click();
  await button(page, 'Save').dblclick();

  await expect.poll(async () => (await storedEvent(page)).guests.length).toBe(5);
  const { guests, groups, separations } = await storedEvent(page);
  expect(guests[4]).toMatchObject({
    status: 'confirmed',
    meal: 'halal',
    dish: 'Lamb',
    allergies: 'Sesame',
    notes: 'Needs a ramp',
    groupId: groups[1].id,
  });
  expect(separations).toMatchObject([{ guestAId: guests[4].id, guestBId: 'g2' }]);
  await page.getByRole('searchbox').fill('sesame');
  await expect(rows(page)).toHaveText([/Ana.*Allergy: Sesame/]);
  await button(toast(page), 'Undo').click();
  await expect
    .poll(() => storedEvent(page))
    .toMatchObject({ guests: party().guests, groups: party().groups, separations: [] });
});

test('a guest added under a filter is shown', async ({ page }) => {
  await openEvent(page, party(), 'guests', { status: 'absent' });
  await button(page, 'Add a guest').click();
  await field(page, 'First name').fill('Ana');
  await button(page, 'Save').click();
  await expect(row(page, 'Ana')).toBeVisible();
});

test('an unnamed companion is renamed by typing', async ({ page }) => {
  await openEvent(page, buildEvent({ guests: [{ firstName: 'Guest of Kim Park' }] }), 'guests');
  await row(page, 'Guest of Kim Park').click();
  await expect(field(page, 'First name')).toBeFocused();
  await expect.poll(() => page.evaluate(() => `${getSelection()}`)).toBe('Guest of Kim Park');
  await page.keyboard.type('Jo');
  await button(page, 'Save').click();
  await expect.poll(async () => (await storedEvent(page)).guests).toMatchObject([{ firstName: 'Jo' }]);
});

test('multi-select Seat names the absent, and asks before it joins a separated pair', async ({ page }) => {
  const guests = [{ firstName: 'Tom' }, { firstName: 'Peter' }, { firstName: 'Fay', status: 'absent' }];
  await openEvent(page, buildEvent({ guests, tables: [{}], separations: [['g1', 'g2']] }), 'guests');
  await button(page, 'Select guests').click();
  await button(page, 'Select all').click();
  await button(page, 'Seat').click();
  await expect(dialog(page)).toContainText('Fay is absent');
  await dialog(page)
    .getByRole('button', { name: /^Table 1/ })
    .click();
  await expect(button(dialog(page), 'Seat anyway')).toBeVisible();
  await expect(dialog(page)).toContainText('Tom and Peter');
  expect((await storedEvent(page)).guests.filter(({ tableId }) => tableId)).toEqual([]);
});

test('the list’s menu exports the guests', async ({ page }) => {
  await openEvent(page, party(), 'guests');
  await button(page, 'Groups and more').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: /^Export guests as CSV/ }).click(),
  ]);
  expect(readFileSync(await download.path(), 'utf8')).toContain('Zoé');
});

const FORMS = [
  {
    screen: 'guests',
    row: /^Ana,/,
    name: 'First name',
    change: (page) => field(page, 'Allergies').fill('Nuts'),
    saved: { guests: [{ firstName: 'Renamed', allergies: 'Nuts' }] },
  },
  {
    screen: 'guests/groups',
    row: /^Group 1,/,
    name: 'Group name',
    change: (page) => page.getByRole('switch', { name: 'Keep together' }).click(),
    saved: { groups: [{ name: 'Renamed', keepTogether: false }] },
  },
  {
    screen: 'guests/circles',
    row: /^Circle 1,/,
    name: 'Circle name',
    change: (page) => radio(page, 'Mix').click(),
    saved: { circles: [{ name: 'Renamed', mix: true }] },
  },
] as const;

for (const { screen, row: opener, name, change, saved } of FORMS) {
  test(`the form in ${screen} keeps what another tab changed meanwhile`, async ({ page, context }) => {
    await openEvent(
      page,
      buildEvent({ guests: [{ firstName: 'Ana' }], groups: [{}], circles: [{}] }),
      screen,
    );
    const other = await context.newPage();
    await other.goto(page.url());
    for (const tab of [page, other]) await tab.getByRole('button', { name: opener }).click();
    await change(page);
    await field(other, name).fill('Renamed');
    await button(other, 'Save').click();
    await expect(field(page, name)).toHaveValue('Renamed');
    await button(page, 'Save').click();
    await expect.poll(() => storedEvent(page)).toMatchObject(saved);
  });
}

test('typing is not lost, nor a locked seat freed, without a question', async ({ page }) => {
  await openEvent(page, party(), 'guests');
  await row(page, 'Zoé').click();
  await choose(page, 'Status', 'Absent');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(dialog(page)).toContainText('Zoé Roux would lose a locked seat.');
  await button(page, 'Mark absent').click();

  await expect(row(page, 'Zoé')).toContainText('Absent');
  expect((await storedEvent(page)).guests[0]).toMatchObject({
    status: 'absent',
    tableId: null,
    locked: false,
  });
});

test('a seated guest can be unlocked, and shown on the plan', async ({ page }) => {
  await openEvent(page, party(), 'guests');
  await row(page, 'Zoé').click();
  await page.getByRole('switch', { name: 'Lock seat' }).click();
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await storedEvent(page)).guests[0])
    .toMatchObject({ tableId: 't2', locked: false });
  await row(page, 'Zoé').click();
  await button(page, 'Show on plan').click();
  await expect(page).toHaveURL(/\/plan/);
});

test('several guests are seated, confirmed, grouped and deleted at once', async ({ page }) => {
  await openEvent(page, party(), 'guests');
  const select = async (action) => {
    await button(page, 'Select guests').click();
    await tick(page, 'Émile');
    await tick(page, 'zoe ROUX');
    await button(page, action).click();
  };
  await select('Seat');
  await button(page, 'First table with room').click();
  await expect(row(page, 'Table 1')).toHaveCount(2);

  await select('Status');
  await button(dialog(page), 'Confirmed').click();
  await expect(row(page, 'Pending')).toHaveCount(0);

  await select('Group');
  await choose(page, 'Group', 'Work');
  await button(page, 'Save').click();
  await expect(row(page, 'Work')).toHaveCount(3);

  await select('Delete');
  await button(dialog(page), 'Delete').click();
  await expect(rows(page)).toHaveText([/Fay/, /Zoé/]);
  await undo(page);
  await expect(rows(page)).toHaveCount(4);
});

test('groups are created, renamed, let sit apart and deleted', async ({ page }) => {
  await openEvent(page, party(), 'guests/groups');
  await button(page, 'New group').click();
  await field(page, 'Group name').fill('work');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('already a group named “Work”');
  await field(page, 'Group name').fill('Choir');
  await button(page, 'Save').click();

  await button(page, 'Work, 1 guest · Kept together').click();
  await expect(dialog(page)).toContainText(/Zoé Roux.*Table 2/);
  await field(page, 'Group name').fill('Office');
  await page.getByRole('switch', { name: 'Keep together' }).click();
  await button(page, 'Save').click();
  await button(page, 'Office, 1 guest · May sit apart').click();
  await button(page, 'Delete').click();
  await button(dialog(page), 'Delete').click();

  await expect.poll(async () => (await storedEvent(page)).groups).toMatchObject([{ name: 'Choir' }]);
  expect((await storedEvent(page)).guests[0]).toMatchObject({ groupId: null, tableId: 't2' });
});

test('a list of 3,000 draws only the rows near the screen, and Select all takes every match', async ({
  page,
}) => {
  await openEvent(page, buildEvent({ guests: times(3000) }), 'guests');
  await expect(rows(page).first()).toBeVisible();
  expect(await rows(page).count()).toBeLessThan(100);
  await page.getByRole('searchbox').fill('299');
  await expect(page.getByText('13 of 3,000')).toBeVisible();
  await button(page, 'Select guests').click();
  await button(page, 'Select all').click();
  await expect(page.getByRole('heading', { name: '13 selected' })).toBeVisible();
});
