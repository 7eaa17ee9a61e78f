import { guestsByTable } from '@/domain/event/lookup';
import { generateEvent } from '@/scripts/generateEvent';
import { buildEvent, times } from '@/testing/buildEvent';

import { button, dialog, expect, openEvent, seriousFindings, storedEvent, test, toast } from './support';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const row = (page, text) => page.getByRole('button', { name: text });
const seatsOf = (doc) => doc.guests.map(({ id, tableId, seatIndex }) => [id, tableId, seatIndex]);
const at = (tableId, guests) => guests.map((guest, seatIndex) => ({ tableId, seatIndex, ...guest }));

async function runPreview(page) {
  await button(page, 'Preview seating').click();
  await expect(heading(page, 'Preview')).toBeVisible({ timeout: 30_000 });
}

async function openPreview(page, doc) {
  await openEvent(page, doc, 'auto-seat');
  await runPreview(page);
}

async function apply(page) {
  await button(page, 'Apply').click();
  await expect(heading(page, 'By table')).toBeVisible();
  return storedEvent(page);
}

const card = (page, table) => row(page, new RegExp(`^${table}, \\d+ of \\d+ seats`));
const cards = (page) => row(page, /^Table \d+, \d+ of \d+ seats/);
const namesOn = async (page, table) =>
  (await card(page, table).getAttribute('aria-label')).split(', ').slice(2);
const allNames = (page) => Promise.all(['Table 1', 'Table 2'].map((table) => namesOn(page, table)));

/** The table on whose card a guest's name stands. */
const tableInPreview = async (page, name) =>
  (await cards(page).filter({ hasText: name }).getAttribute('aria-label')).split(',')[0];

/** A couple arrives, and fits only if Zoe or Max gives up a seat at Table 1. */
const lateCouple = () =>
  buildEvent({
    groups: [{ name: 'Ruiz family' }, { name: 'Chen family' }],
    tables: [{ seats: 3 }, { seats: 4 }],
    guests: [
      ...at('t1', [{ firstName: 'Zoe' }, { firstName: 'Max' }]),
      ...at(
        't2',
        times(3, () => ({ groupId: 'f2' })),
      ),
      ...times(2, () => ({ groupId: 'f1' })),
    ],
  });

test('Acceptance 4: separated guests are at different tables in the preview', async ({ page }) => {
  const guests = [{ firstName: 'Ana' }, { firstName: 'Bruno' }, ...times(2)];
  await openPreview(page, buildEvent({ guests, tables: times(2), separations: [['g1', 'g2']] }));
  expect([await tableInPreview(page, 'Ana'), await tableInPreview(page, 'Bruno')].sort()).toEqual([
    'Table 1',
    'Table 2',
  ]);
});

test('Acceptance 5: a locked guest is unchanged, even when starting over', async ({ page }) => {
  const guests = [{ firstName: 'Carla', tableId: 't2', seatIndex: 3, locked: true }, ...times(12)];
  const doc = buildEvent({ guests, tables: times(2) });
  await openEvent(page, doc, 'auto-seat');
  await page.getByRole('radio', { name: 'Start over' }).click();
  await runPreview(page);
  await page.getByRole('searchbox').fill('carla');
  await expect(page.getByText('Stays at Table 2 · Locked')).toBeVisible();
  const applied = await apply(page);
  expect(applied.guests[0]).toEqual(doc.guests[0]);
  expect(applied.guests.filter((guest) => guest.tableId === null)).toEqual([]);
});

test('Acceptance 6: cancelling the preview changes no seat, and adds no table', async ({ page }) => {
  const doc = buildEvent({ guests: times(14), tables: times(1) });
  await openPreview(page, doc);
  await expect(page.getByText('6 more seats are needed.')).toBeVisible();
  await row(page, /^Add a table/).click();
  await expect(heading(page, 'Everyone has a seat')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(heading(page, '14 guests need a seat')).toBeVisible();
  expect(await storedEvent(page)).toEqual(doc);
});

test('Back asks before dropping choices, and changes nothing', async ({ page }) => {
  const doc = buildEvent({ guests: times(9), tables: times(1) });
  await openEvent(page, doc);
  await row(page, /^Auto-seat/)
    .last()
    .click();
  await runPreview(page);
  await row(page, /^Add a table/).click();
  await expect(button(page, '1 choice of yours')).toBeVisible();
  await button(page, 'Back').click();
  await button(dialog(page), 'Discard').click();
  await expect(heading(page, 'Preview')).toBeHidden();
  expect(await storedEvent(page)).toEqual(doc);
});

test('Apply saves the seats and the remedies, and one Undo takes all of it back', async ({ page }) => {
  const doc = buildEvent({ guests: times(14), tables: times(1) });
  await openPreview(page, doc);
  await row(page, /^Add a table/).click();
  await expect(heading(page, 'Everyone has a seat')).toBeVisible();
  const applied = await apply(page);
  expect([applied.tables.length, applied.guests.every((guest) => guest.tableId)]).toEqual([2, true]);
  await button(toast(page), 'Undo').click();
  await expect.poll(async () => ({ ...(await storedEvent(page)), event: doc.event })).toEqual(doc);
});

test('a kept row stays, the screen says who moves instead, and Take back restores the plan', async ({
  page,
}) => {
  await openPreview(page, lateCouple());
  const first = await allNames(page);
  const mover = row(page, 'Moves from Table 1 to Table 2, Makes room for Ruiz family');
  const [kept, other] = /Zoe/.test(await mover.textContent()) ? ['Zoe', 'Max'] : ['Max', 'Zoe'];
  await mover.click();
  await row(dialog(page), `Keep at Table 1, ${other} makes room`).click();
  await expect(button(page, '1 choice of yours')).toContainText(`${kept} at Table 1To Table 2: ${other}.`);
  await expect(mover).toContainText(other);

  await button(page, '1 choice of yours').click();
  await button(dialog(page), `Take back, ${kept} at Table 1`).click();
  await expect(button(page, '1 choice of yours')).toBeHidden();
  await expect.poll(() => allNames(page)).toEqual(first);
});

test('two tables swap in three taps, and two parties too, and both are there after a restart', async ({
  page,
}) => {
  await openPreview(page, buildEvent({ guests: times(24), tables: times(3) }));
  const [one, two, three] = await Promise.all([1, 2, 3].map((number) => namesOn(page, `Table ${number}`)));
  await card(page, 'Table 1').click();
  await button(dialog(page), 'Swap with another table').click();
  await row(dialog(page), /^Table 3,/).click();
  await expect.poll(() => namesOn(page, 'Table 1')).toEqual(three);

  await card(page, 'Table 2').click();
  await button(dialog(page), `Swap ${two[0]} with…`).click();
  await button(dialog(page), `${three[0]}, Table 1`).click();
  await expect(button(page, '2 choices of yours')).toContainText(`Swap: ${two[0]} with ${three[0]}`);
  await apply(page);

  await page.reload();
  await expect(heading(page, 'By table')).toBeVisible();
  const seated = guestsByTable((await storedEvent(page)).guests);
  expect(['t1', 't2', 't3'].map((id) => seated.get(id).map((guest) => guest.firstName))).toEqual([
    [two[0], ...three.slice(1)],
    [three[0], ...two.slice(1)],
    one,
  ]);
});

test('a guest’s row says whom they know, and takes a wish that only Apply saves', async ({ page }) => {
  const guests = times(24, (index) => ({ circleIds: [`c${(index >> 3) + 1}`] }));
  await openPreview(page, buildEvent({ guests, circles: times(3), tables: times(3, () => ({ seats: 9 })) }));
  await expect(page.getByText('Everyone knows someone at their table.')).toBeVisible();
  await page.getByRole('searchbox').fill('Guest 24');
  await row(page, /^Guest 24,/).click();
  await expect(dialog(page)).toContainText(/At this table, knows Guest \d+/);
  await button(dialog(page), 'Add a wish').click();
  await row(dialog(page), /^Beside…/).click();
  await dialog(page).getByRole('searchbox').fill('Guest 10');
  await row(dialog(page), /^Guest 10/).click();
  await expect(button(page, '1 choice of yours')).toContainText('Guest 24 beside Guest 10');
  await button(page, 'Clear search').click();
  await expect(page.getByText(/Your wish is met/)).toBeVisible();
  expect((await storedEvent(page)).wishes).toEqual([]);
  const applied = await apply(page);
  expect([applied.wishes.length, applied.guests[23].tableId]).toEqual([1, applied.guests[9].tableId]);
});

test('170 guests are read by name in four screens, and the room keeps a tapped table’s names in view', async ({
  page,
}) => {
  const guests = times(170, (index) => ({ firstName: 'Gabriela', lastName: `Moreau ${index + 1}` }));
  const tables = times(22, (index) => ({ x: 400 * (index % 5), y: 400 * Math.floor(index / 5) }));
  await openPreview(page, buildEvent({ guests, tables }));
  await expect(card(page, 'Table 1')).toBeInViewport({ ratio: 1 });
  expect(await seriousFindings(page)).toEqual([]);
  await page.getByRole('searchbox').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(card(page, 'Table 22')).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass();
  const screens = await card(page, 'Table 22').evaluate((node) => {
    let list = node;
    while (list.scrollTop === 0) list = list.parentElement;
    return list.scrollHeight / innerHeight;
  });
  expect(screens).toBeLessThanOrEqual(4);

  await button(page, 'Room').click();
  const room = page.getByRole('img', { name: '22 tables change' });
  await room.tap();
  await expect(card(page, 'Table 13')).toBeInViewport({ ratio: 1 });
  await expect(room).toBeInViewport({ ratio: 1 });
});

test('choosing a table far down the list keeps the scroll position', async ({ page }) => {
  await openPreview(page, buildEvent({ guests: times(100), tables: times(14) }));
  await page.getByRole('searchbox').hover();
  await page.mouse.wheel(0, 400);
  await card(page, 'Table 8').click();
  const { y } = await page.locator('[aria-label^="Table 8, "]').first().boundingBox();
  await row(dialog(page), /^Guest/)
    .first()
    .click();
  await dialog(page).getByRole('searchbox').fill('Table 10');
  await row(dialog(page), /^Table 10,/).click();
  await expect(button(page, '1 choice of yours')).toBeVisible();
  expect((await card(page, 'Table 8').boundingBox()).y).toBeCloseTo(y, -2);
});

test('Try another gives other company that scores as well, and steps back to the first plan', async ({
  page,
}) => {
  await openPreview(page, lateCouple());
  const first = await allNames(page);
  await button(page, 'Try another').click();
  await expect(page.getByText('Plan 2 of 2')).toBeVisible();
  await expect.poll(() => allNames(page)).not.toEqual(first);
  await expect(page.getByText('2 guests get a seat · 1 guest changes table')).toBeVisible();
  await button(page, 'Previous plan').click();
  await expect.poll(() => allNames(page)).toEqual(first);
});

test('a long run shows its progress and can be cancelled', async ({ page }) => {
  const doc = generateEvent({ kind: 'wedding', guests: 2000, seed: 1 });
  await openEvent(page, doc, 'auto-seat');
  await expect(button(page, 'Preview seating')).toBeVisible();
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 20 });
  await button(page, 'Preview seating').dispatchEvent('click');
  await page.waitForFunction(() => {
    const cancel =
      document.querySelector('[role=progressbar]') && document.querySelector('[aria-label=Cancel]');
    cancel?.click();
    return Boolean(cancel);
  });
  await session.send('Emulation.setCPUThrottlingRate', { rate: 1 });
  await expect(button(page, 'Preview seating')).toBeVisible();
  expect(seatsOf(await storedEvent(page))).toEqual(seatsOf(doc));
  await expect(heading(page, 'Preview')).toBeHidden();
});

test('a late change, three cancelling and two joining, moves the fewest guests', async ({ page }) => {
  const family = (groupId, size) => times(size, () => ({ groupId }));
  // Each of three full tables has lost one guest, so the new couple fits only if one guest moves.
  const doc = buildEvent({
    groups: [...times(3), { name: 'Ruiz family' }],
    tables: times(3, () => ({ seats: 6 })),
    guests: [
      ...at('t1', family('f1', 5)),
      ...at('t2', [...family('f2', 4), { firstName: 'Zoe' }]),
      ...at('t3', family('f3', 5)),
      ...times(3, () => ({ status: 'absent' })),
      ...family('f4', 2),
    ],
  });
  await openPreview(page, doc);
  await expect(row(page, /^Zoe, Moves from Table 2 to Table \d, Makes room for Ruiz family/)).toBeVisible();
  const { guests } = await apply(page);
  const changed = guests.filter((guest, index) => guest.tableId !== doc.guests[index].tableId);
  expect(changed.map((guest) => guest.groupId ?? guest.firstName)).toEqual(['Zoe', 'f4', 'f4']);
});

test('chosen tables are the only ones touched', async ({ page }) => {
  await openEvent(page, buildEvent({ guests: times(10), tables: times(2) }), 'auto-seat');
  await page.getByRole('radio', { name: 'Chosen tables' }).click();
  await expect(button(page, 'Choose at least one table')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Table 2' }).click();
  await button(page, 'Preview 1 table').click();
  await expect(
    page.getByText('The chosen tables are 2 seats short. There is room at Table 1.'),
  ).toBeVisible();
  expect(new Set((await apply(page)).guests.map((guest) => guest.tableId))).toEqual(new Set(['t2', null]));
});

test('a regrouping link runs at once', async ({ page }) => {
  const doc = lateCouple();
  Object.assign(doc.guests[5], { tableId: 't1', seatIndex: 2 });
  Object.assign(doc.guests[6], { tableId: 't2', seatIndex: 3 });
  await openEvent(page, doc, 'auto-seat', { regroup: 'f1' });
  await expect(heading(page, '“Ruiz family” sits together')).toBeVisible();
  await expect(page.getByText('2 guests change table')).toBeVisible();
});

test('no guests, no tables and nothing to change each offer the next step', async ({ page }) => {
  await openEvent(page, buildEvent({ guests: [{ status: 'absent' }] }), 'auto-seat');
  await button(page, 'Go to guests').click();
  await expect(heading(page, 'Guests')).toBeVisible();

  await openEvent(page, buildEvent({ guests: times(3) }), 'auto-seat');
  await button(page, 'Add tables').click();
  await row(dialog(page), /^Add (1|a) table/).click();
  await expect(heading(page, '3 guests need a seat')).toBeVisible();

  await openPreview(page, buildEvent({ guests: at('t1', times(3)), tables: times(1) }));
  await expect(heading(page, 'Nothing to change')).toBeVisible();
  await button(page, 'See the tables').click();
  await expect(heading(page, 'By table')).toBeVisible();
});

test('Accept all settles every oversize group as one choice, and reseats nobody', async ({ page }) => {
  const guests = times(48, (index) => ({ groupId: `f${(index % 4) + 1}` }));
  await openPreview(page, buildEvent({ groups: times(4), guests, tables: times(6) }));
  await button(page, 'Accept all 4').click();
  await expect(toast(page)).toContainText(
    /now off for .* and 2 others\. Turn it on again in Guests › Groups/,
  );
  await expect(button(page, '1 choice of yours')).toContainText('Nobody changed table.');
  await expect(page.getByText(/is split$/)).toHaveCount(0);
  expect((await apply(page)).groups.some((group) => group.keepTogether)).toBe(false);
});
