import { guestsByTable } from '@/domain/event/lookup';
import { buildEvent, times } from '@/testing/buildEvent';

import {
  button,
  choose,
  dialog,
  expect,
  field,
  openEvent,
  seriousFindings,
  storedEvent,
  test,
  toast,
} from './support';
import { tapFloor } from './support/plan';

const starting = (name) => new RegExp(`^${name}(,|$)`);
const open = (scope, name) => scope.getByRole('button', { name: starting(name) }).click();
const back = (page) => button(page, 'Back').click();
const rows = (page) => page.getByRole('button', { name: /, (Confirmed|Pending|Absent)/ });
const search = (page, text) => dialog(page).getByRole('searchbox').fill(text);
const named = (names, more = () => ({})) => names.map((firstName, index) => ({ firstName, ...more(index) }));

async function tick(scope, ...names) {
  for (const name of names) await scope.getByRole('checkbox', { name: starting(name) }).click();
}

/** From the sheet that asks for the kind. */
async function finishWish(page, kind, other) {
  await open(dialog(page), kind);
  await search(page, other);
  await open(dialog(page), other);
}

async function addWish(page, who, kind, other) {
  await button(page, 'Add a wish').click();
  await search(page, who);
  await open(dialog(page), who);
  await finishWish(page, kind, other);
}

/** From the hub and back to it, by way of the preview's verdict. */
async function seatEveryone(page, verdict) {
  await button(page, 'Seat everyone').click();
  await button(page, 'Preview seating').click();
  await expect(page.getByText(verdict)).toBeVisible();
  await button(page, 'Apply').click();
  await expect(page.getByRole('heading', { name: 'By table' })).toBeVisible();
  await back(page);
}

test('a wedding gets circles, a head table and three kinds of wish, and Auto-seat meets them', async ({
  page,
}) => {
  test.slow();
  const people = ['Ana', 'Noah', 'Iris', 'Diego', 'Ida', 'Erik', 'Luis', 'Maya', 'Ben'];
  const guests = [
    ...named(people, (index) => ({ groupId: index === 4 || index === 5 ? 'f1' : null })),
    ...times(15, (index) => ({ firstName: `Zed ${index + 1}` })),
  ];
  const roomElements = [{ kind: 'stage', x: 0, y: 900 }];
  await openEvent(
    page,
    buildEvent({
      guests,
      groups: [{ name: 'Larsens' }],
      tables: times(3, () => ({ seats: 6 })),
      roomElements,
    }),
  );

  await button(page, 'Add tables').click();
  await button(dialog(page), 'Head table').click();
  await button(page, 'Choose guests').click();
  await tick(dialog(page), 'Ana', 'Diego', 'Iris', 'Noah', 'Ben', 'Erik');
  await tick(dialog(page), 'Erik', 'Zed 1');
  await button(page, 'Done').click();
  await tick(dialog(page), 'Ana', 'Noah');
  await button(page, 'Add the head table').click();
  await expect(toast(page)).toContainText('Added and reserved.');
  await back(page);

  await button(page, 'Circles').click();
  await button(page, 'New circle').click();
  await field(page, 'Circle name').fill('Grandparents');
  await button(page, 'Choose guests').click();
  await tick(dialog(page), 'Larsens');
  await button(page, 'Done').click();
  await button(page, 'Add a wish').click();
  await finishWish(page, 'Far from…', 'Stage');
  await expect(dialog(page)).toContainText('Grandparents far from the stage');
  await button(page, 'Save').click();
  await expect(button(page, 'Grandparents, 2 guests · Seat together')).toBeVisible();
  await back(page);

  await button(page, 'Wishes').click();
  await addWish(page, 'Iris', 'Beside…', 'Ana');
  await addWish(page, 'Luis', 'At the same table as…', 'Maya');
  await expect(page.getByText('Not seated yet')).toHaveCount(4);
  await back(page);
  await seatEveryone(page, /All \d wishes met/);
  await expect.poll(async () => (await storedEvent(page)).guests.every(({ tableId }) => tableId)).toBe(true);

  await page.reload();
  await button(page, 'Wishes').click();
  await expect(page.getByText('Met', { exact: true })).toHaveCount(4);
  expect(await seriousFindings(page)).toEqual([]);
  const doc = await storedEvent(page);
  const head = guestsByTable(doc.guests).get(doc.tables[3].id);
  expect(head.slice(1, 4)).toMatchObject([
    { firstName: 'Iris' },
    { firstName: 'Ana', locked: true },
    { firstName: 'Noah', locked: true },
  ]);
  expect(doc.guests[4].tableId).toBe('t3');
  expect(doc.guests[6].tableId).toBe(doc.guests[7].tableId);
});

test('a company dinner mixes its departments', async ({ page }) => {
  test.slow();
  const departments = ['Legal', 'Sales', 'Design'];
  const guests = times(24, (index) => ({ firstName: departments[index >> 3], lastName: `${index + 1}` }));
  await openEvent(page, buildEvent({ guests, tables: times(4, () => ({ seats: 6 })) }));
  await button(page, 'Guests').click();
  for (const name of departments) {
    await page.getByRole('searchbox').fill(name);
    await expect(page.getByText('8 of 24')).toBeVisible();
    await expect(rows(page).first()).toContainText(name);
    await button(page, 'Select guests').click();
    await button(page, 'Select all').click();
    await button(page, 'Circle').click();
    await search(page, name);
    await button(page, `Create “${name}”`).click();
  }
  await button(page, 'Groups and more').click();
  await open(dialog(page), 'Circles');
  for (const name of departments) {
    await button(page, `${name}, 8 guests · Seat together`).click();
    await page.getByRole('radio', { name: 'Mix' }).click();
    await button(page, 'Save').click();
  }
  await back(page);
  await back(page);
  await seatEveryone(page, 'Every table mixes at least 3 circles.');
  await expect.poll(async () => guestsByTable((await storedEvent(page)).guests).size).toBe(4);

  await page.reload();
  for (const seated of guestsByTable((await storedEvent(page)).guests).values())
    expect(seated.map(({ firstName }) => firstName).sort()).toEqual([...departments, ...departments].sort());
});

test('the guest editor saves circles and wishes with the guest, and the list finds a circle', async ({
  page,
}) => {
  const guests = named(['Ana', 'Luis'], (index) => ({ circleIds: index === 0 ? ['c1'] : [] }));
  await openEvent(page, buildEvent({ guests, circles: [{ name: 'Choir' }] }), 'guests');
  await button(page, 'Add a guest').click();
  await field(page, 'First name').fill('Mei');
  await button(page, 'Add to a circle').click();
  await tick(dialog(page), 'Choir');
  await button(page, 'Add a wish').click();
  await finishWish(page, 'Not beside…', 'Luis');
  await expect(page.getByText('Mei not beside Luis')).toBeVisible();
  expect((await storedEvent(page)).wishes).toEqual([]);
  await button(page, 'Save').click();

  await page.getByRole('searchbox').fill('choir');
  await expect(rows(page)).toHaveText([/Ana/, /Mei/]);
  await button(page, 'Clear search').click();
  await button(page, 'Sort and filter').click();
  await choose(page, 'Circle', 'No circle');
  await button(page, 'Show 1 guest').click();
  await expect(rows(page)).toHaveText([/Luis/]);
  const doc = await storedEvent(page);
  expect(doc.wishes).toMatchObject([{ kind: 'notBeside', guestAId: doc.guests[2].id, guestBId: 'g2' }]);
});

test('a wish that cannot hold is explained as it is made, and on the list', async ({ page }) => {
  const guests = named(['Ana', 'Tom'], (index) => ({ tableId: 't1', seatIndex: 4 * index }));
  await openEvent(page, buildEvent({ guests, tables: [{}], separations: [['g1', 'g2']] }), 'wishes');
  await expect(page.getByText('Not met', { exact: true })).toBeVisible();
  await addWish(page, 'Ana', 'Beside…', 'Tom');
  await expect(dialog(page)).toContainText('Ana and Tom must not share a table.');
  await button(page, 'Cancel').click();
  expect((await storedEvent(page)).wishes).toEqual([]);
  await open(dialog(page), 'Tom');
  await button(page, 'Keep it anyway').click();
  await expect(page.getByText('Cannot hold', { exact: true })).toBeVisible();

  await button(page, 'Drop: Ana not at the same table as Tom').click();
  await expect(page.getByText('Cannot hold', { exact: true })).toHaveCount(0);
  await expect.poll(() => storedEvent(page)).toMatchObject({ separations: [], wishes: [{ kind: 'beside' }] });
});

test('a table is reserved from its sheet, with a word when it is too small, and freed with its circle', async ({
  page,
}) => {
  const guests = times(5, () => ({ circleIds: ['c1'] }));
  const doc = buildEvent({ guests, circles: [{ name: 'Sponsors' }], tables: [{ seats: 4 }] });
  await openEvent(page, doc, 'plan');
  await tapFloor(page, doc.tables[0]);
  await button(page, 'Reserve').click();
  await tick(dialog(page), 'Sponsors');
  await expect(dialog(page)).toContainText('The circle has 5 guests and only 4 reserved seats.');
  await button(page, 'Keep it anyway').click();
  await expect.poll(async () => (await storedEvent(page)).tables[0].reservedFor).toBe('c1');

  await back(page);
  await button(page, 'Circles').click();
  await button(page, 'Sponsors, 5 guests · Sits at Table 1').click();
  await button(page, 'Delete').click();
  await button(dialog(page), 'Delete').click();
  await expect.poll(() => storedEvent(page)).toMatchObject({ circles: [], tables: [{ reservedFor: null }] });
});

test('a children’s table comes with its circle, and suggests the children', async ({ page }) => {
  const guests = [...named(['Bao', 'Daisy', 'Finn'], () => ({ meal: 'kids' })), ...times(20)];
  await openEvent(page, buildEvent({ guests }), 'plan', { add: 'tables' });
  await button(dialog(page), 'Children’s table').click();
  await expect(dialog(page)).toContainText('Bao, Daisy and Finn');
  await button(page, 'Add the children’s table').click();
  await expect
    .poll(async () => (await storedEvent(page)).tables)
    .toMatchObject([{ name: 'Children’s table', seats: 3 }]);
  const { circles, tables, guests: stored } = await storedEvent(page);
  expect(circles).toMatchObject([{ name: 'Children', id: tables[0].reservedFor }]);
  expect(stored.filter(({ circleIds }) => circleIds.length > 0)).toHaveLength(3);
});

test('a group larger than any table is made a circle', async ({ page }) => {
  const guests = times(9, () => ({ groupId: 'f1' }));
  await openEvent(page, buildEvent({ guests, groups: [{ name: 'Choir' }], tables: [{}] }), 'guests/groups');
  await button(page, 'Choir, 9 guests · Larger than any table').click();
  await button(page, 'Make it a circle').click();
  await expect.poll(() => storedEvent(page)).toMatchObject({ groups: [], circles: [{ name: 'Choir' }] });
});

test('a family dinner meets no circle and no wish', async ({ page }) => {
  await openEvent(page, buildEvent({ guests: times(12), tables: [{ seats: 12 }] }));
  const mentions = page.getByText(/circle|wish/i).filter({ visible: true });
  await expect(button(page, 'Seat everyone')).toBeVisible();
  await expect(mentions).toHaveCount(0);
  await button(page, 'Guests').click();
  await open(page, 'Guest 1');
  await expect(field(page, 'Allergies')).toBeVisible();
  await expect(mentions).toHaveCount(0);
});

test('one tap mixes every department but the one with a table of its own', async ({ page }) => {
  const circles = ['Sales', 'Legal', 'Board'].map((name) => ({ name }));
  await openEvent(page, buildEvent({ circles, tables: [{ reservedFor: 'c3' }] }), 'guests/circles');
  await button(page, 'Mix them all').click();
  await expect(button(page, 'Seat each together')).toBeVisible();
  await expect
    .poll(async () => (await storedEvent(page)).circles.map(({ mix }) => mix))
    .toEqual([true, true, false]);
});
