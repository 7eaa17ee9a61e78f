import { chairPositions } from '@/domain/floorPlan/tableLayout';
import { buildEvent, times } from '@/testing/buildEvent';

import { button, dialog, expect, openEvent, storedEvent, test, toast } from './support';
import { at, cameraAtRest, expectSeats, heading, tapFloor } from './support/plan';

const TABLES = [
  { x: 200, y: 200 },
  { x: 560, y: 200, seats: 4 },
];
const tapChair = (page, table, index) => tapFloor(page, chairPositions(table)[index]);
const pick = (page, name) => page.getByRole('radio', { name: new RegExp(`^${name},`) }).tap();

async function openPlan(page, parts, params?) {
  const doc = buildEvent({ tables: TABLES, ...parts });
  await openEvent(page, doc, 'plan', params);
  return doc.tables;
}

test('Acceptance 3: deleting a table of 8 leaves its 8 guests listed as unseated', async ({ page }) => {
  const [table] = await openPlan(page, { guests: times(8, (index) => at('t1', index)) });
  await tapFloor(page, table);
  await button(page, 'Delete').tap();
  await expect(dialog(page)).toContainText('Its 8 guests stay on your list, without a seat.');
  await button(dialog(page), 'Delete').tap();

  await expectSeats(
    page,
    times(8, () => null),
  );
  expect((await storedEvent(page)).tables.map(({ id }) => id)).toEqual(['t2']);
  await button(page, 'Seat guests, 8 without a seat').tap();
  await expect(page.getByRole('radio', { name: /^Guest \d/ })).toHaveCount(8);
});

test('a guest and a group are each seated in two taps, and the app can choose the table', async ({
  page,
}) => {
  const guests = [{ firstName: 'Ana' }, ...times(3, () => ({ groupId: 'f1' })), { firstName: 'Zoé' }];
  const [first, second] = await openPlan(page, { guests, groups: [{ name: 'Cousins' }] });
  await button(page, 'Seat guests, 5 without a seat').tap();
  await pick(page, 'Ana');
  await tapChair(page, second, 2);
  await expectSeats(page, ['t2.2', null, null, null, null]);
  await pick(page, 'Cousins');
  await tapChair(page, first, 7);
  await expectSeats(page, ['t2.2', 't1.7', 't1.0', 't1.1', null]);

  await page.getByRole('searchbox').fill('zoe');
  await pick(page, 'Zoé');
  await button(page, 'First table with room').tap();
  await expect(page.getByText('Everyone has a seat.')).toBeVisible();
});

test('a table that is too small offers chairs, or takes the group anyway', async ({ page }) => {
  const [, small] = await openPlan(page, {
    guests: times(6, () => ({ groupId: 'f1' })),
    groups: [{ name: 'Cousins' }],
  });
  await button(page, 'Seat guests, 6 without a seat').tap();
  await pick(page, 'Cousins');
  await tapFloor(page, small);
  await expect(button(dialog(page), 'Add 2 chairs')).toBeVisible();
  await button(dialog(page), 'Seat anyway').tap();
  await expect(page.getByTestId('camera').getByText('6/4')).toBeVisible();
});

test('a dot shows who sits there, and they swap and move by a tap on the plan', async ({ page }) => {
  const guests = [
    at('t1', 0, { firstName: 'Ana', meal: 'vegan', status: 'pending' }),
    at('t2', 1, { firstName: 'Luis' }),
  ];
  const [first, second] = await openPlan(page, { guests });
  await tapChair(page, first, 0);
  await expect(heading(page, 'Ana')).toBeVisible();
  for (const text of ['Table 1 · Chair 1', 'Pending', 'Vegan'])
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  await button(page, 'Swap').tap();
  await tapChair(page, second, 1);
  await expectSeats(page, ['t2.1', 't1.0']);
  await expect(page.getByText('Table 2 · Chair 2'), 'the plan follows Ana').toBeVisible();
  await button(page, 'Close').tap();

  await tapChair(page, first, 0);
  await button(page, 'Move').tap();
  await tapChair(page, first, 3);
  await expectSeats(page, ['t2.1', 't1.3']);
  await expect(page.getByText('Table 1 · Chair 4')).toBeVisible();
  await tapChair(page, first, 5);
  await expect(button(page, 'Seat someone here')).toBeVisible();
});

test('find guest ignores accents and glides to the chair, as a link from the guest list does', async ({
  page,
}) => {
  const parts = {
    tables: times(30, (index) => ({ x: (index % 5) * 400, y: Math.floor(index / 5) * 400 })),
    guests: [at('t1', 0), at('t29', 3, { firstName: 'Zoé', lastName: 'Núñez' })],
  };
  const tables = await openPlan(page, parts);
  async function expectAtZoe() {
    await expect(heading(page, 'Zoé Núñez')).toBeVisible();
    await expect(page.getByTestId('camera').getByText('Núñez')).toBeInViewport();
    await tapChair(page, tables[28], 4);
    await expect(page.getByText('Table 29 · Chair 5')).toBeVisible();
  }

  await tapChair(page, tables[0], 0);
  await expect(heading(page, 'Guest 1'), 'a chair that is drawn can be tapped').toBeVisible();
  await button(page, 'Close').tap();
  await button(page, 'Find guest').tap();
  await page.getByRole('searchbox').fill('nunez zoe');
  await page.getByRole('button', { name: /^Zoé/ }).tap();
  await button(page, 'Open Zoé Núñez').tap();
  await expectAtZoe();
  await openPlan(page, parts, { guest: 'g2' });
  await expectAtZoe();
});

test('going below the occupancy asks first and names who loses a seat', async ({ page }) => {
  const guests = [at('t2', 0), at('t2', 1), at('t2', 3, { firstName: 'Mei' })];
  const [, table] = await openPlan(page, { guests });
  await tapFloor(page, table);
  await page.getByRole('radio', { name: 'Details' }).tap();
  await button(page, 'Decrease: Seats').tap();
  await expectSeats(page, ['t2.0', 't2.1', 't2.2']);

  await button(page, 'Decrease: Seats').tap();
  await expect(dialog(page)).toContainText('Mei will lose their seat.');
  await button(dialog(page), 'Close').tap();
  expect((await storedEvent(page)).tables[1].seats).toBe(3);
  await button(page, 'Decrease: Seats').tap();
  await button(dialog(page), 'Change the seats').tap();
  await expectSeats(page, ['t2.0', 't2.1', null]);
});

test('the list reaches every element and seat without touching the plan', async ({ page }) => {
  await openPlan(page, { guests: [at('t1', 0, { firstName: 'Ana' })], roomElements: [{}] });
  await cameraAtRest(page);
  async function openList() {
    await button(page, 'More').click();
    await page.getByRole('button', { name: /^Tables and elements/ }).click();
  }
  await openList();
  await page.getByRole('button', { name: /^Dance floor, 400 cm × 400 cm/ }).click();
  await expect(button(page, 'Nudge left')).toBeVisible();

  await openList();
  await button(page, 'Chairs of Table 2').click();
  await button(page, 'Empty chair, Chair 3').click();
  await button(page, 'Seat someone here').click();
  await dialog(page).getByRole('button', { name: /^Ana/ }).click();
  await expectSeats(page, ['t2.2']);
  await expect(toast(page)).toContainText('Ana moved to Table 2.');
});

test('a chair added to a long table leaves its ends to those who had them', async ({ page }) => {
  const tables = [{ shape: 'rect', sides: 'ends', seats: 6 }];
  const guests = [...times(6, (index) => at('t1', index, { locked: index === 2 })), { firstName: 'Amy' }];
  const [table] = await openPlan(page, { tables, guests });
  await button(page, 'Seat guests, 1 without a seat').tap();
  await pick(page, 'Amy');
  await tapFloor(page, table);
  await button(dialog(page), 'Add 1 chair').tap();
  await expectSeats(page, ['t1.0', 't1.1', 't1.3', 't1.4', 't1.5', 't1.6', 't1.2']);
  await expect(toast(page)).not.toContainText('moved along');
});

test('a guest who is shifted along is named', async ({ page }) => {
  const [table] = await openPlan(page, {
    guests: [at('t1', 0, { firstName: 'Mary' }), { firstName: 'Tom' }],
  });
  await button(page, 'Seat guests, 1 without a seat').tap();
  await pick(page, 'Tom');
  await tapChair(page, table, 0);
  await expect(toast(page)).toContainText('Tom now sits at Table 1. Mary moved along.');
});

test.describe('with reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('the plan jumps to a guest, and is drawn again there with names', async ({ page }) => {
    const tables = times(30, (index) => ({ x: (index % 5) * 400, y: Math.floor(index / 5) * 400 }));
    await openPlan(page, { tables, guests: [at('t29', 3, { firstName: 'Zoé' })] }, { guest: 'g1' });
    expect(await page.evaluate(() => matchMedia('(prefers-reduced-motion)').matches)).toBe(true);
    await cameraAtRest(page);
    await expect(page.getByTestId('camera').getByText('Zoé')).toBeInViewport();
  });
});
