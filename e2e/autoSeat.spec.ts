import { generateEvent } from '@/scripts/generateEvent';
import { buildEvent, times } from '@/testing/buildEvent';

import { button, dialog, expect, openEvent, storedEvent, test, toast } from './support';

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

/** The table under whose heading a guest's row stands. */
async function tableInPreview(page, name) {
  const { y } = await row(page, new RegExp(`^${name},`)).boundingBox();
  const headings = await page.getByRole('heading', { name: /^Table \d+$/ }).all();
  const above = await Promise.all(headings.map(async (found) => (await found.boundingBox()).y < y));
  return headings[above.lastIndexOf(true)].textContent();
}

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

test('a kept row stays, the rest re-solves around it, and the choice can be taken back', async ({ page }) => {
  await openPreview(page, lateCouple());
  const mover = row(page, 'Moves from Table 1 to Table 2, Makes room for Ruiz family');
  const [kept, other] = /Zoe/.test(await mover.textContent()) ? ['Zoe', 'Max'] : ['Max', 'Zoe'];
  await mover.click();
  await row(dialog(page), 'Keep at Table 1').click();
  await expect(row(page, `${kept}, Stays at Table 1 · Your choice`)).toBeVisible();
  await expect(mover).toContainText(other);

  await button(page, '1 choice of yours').click();
  await button(dialog(page), `Take back, ${kept} at Table 1`).click();
  await expect(row(page, 'Your choice')).toBeHidden();
  await expect(mover).toHaveCount(1);
});

test('choosing a table far down the list keeps the scroll position', async ({ page }) => {
  await openPreview(page, buildEvent({ guests: times(36), tables: times(5) }));
  await page.getByRole('searchbox').hover();
  await page.mouse.wheel(0, 1200);
  const fourth = heading(page, 'Table 4');
  await fourth.evaluate((node) => node.scrollIntoView());
  const { y } = await fourth.boundingBox();
  await fourth.locator('xpath=following::button[2]').click();
  await row(dialog(page), /^Table 5/).click();
  await expect(toast(page)).toContainText('Preview updated');
  expect((await fourth.boundingBox()).y).toBeCloseTo(y, -1);
});

test('Try another gives a different plan that scores as well', async ({ page }) => {
  await openPreview(page, lateCouple());
  const mover = row(page, 'Moves from Table 1 to Table 2');
  const first = await mover.getAttribute('aria-label');
  await button(page, 'Try another').click();
  await expect(toast(page)).toContainText('Here is another plan, just as good.');
  await expect(mover).not.toHaveAttribute('aria-label', first);
  await expect(page.getByText('4 keep their table')).toBeVisible();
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
  await expect(page.getByText('5 keep their table')).toBeVisible();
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
  expect(await toast(page).textContent()).not.toContain('changed table');
  await expect(heading(page, 'Left to settle')).toBeHidden();
  await expect(page.getByText('1 choice of yours')).toBeVisible();
  expect((await apply(page)).groups.some((group) => group.keepTogether)).toBe(false);
});
