import { chairPositions } from '@/domain/floorPlan/tableLayout';
import { buildEvent, times } from '@/testing/buildEvent';

import { button, expect, openEvent, storedEvent, test, toast } from './support';
import {
  at,
  cameraAtRest,
  cameraNow,
  expectSeats,
  Fingers,
  heading,
  lift,
  middleOfBox,
  onScreen,
  setMode,
  shifted,
  tapFloor,
} from './support/plan';

const chairOnScreen = (page, table, index) => onScreen(page, chairPositions(table)[index]);
const mode = (page, name) => page.getByRole('radio', { name, exact: true });
const canvas = (page) => page.getByRole('img', { name: /^Floor plan/ });
const drawn = (page, text) => page.getByTestId('camera').getByText(text);

/** An ordinary hall, which opens with chairs a few points wide. */
async function openHall(page, parts) {
  const tables = times(6, (index) => ({ x: 400 + (index % 3) * 500, y: 500 + Math.floor(index / 3) * 600 }));
  const doc = buildEvent({ room: { width: 1800, depth: 1700 }, tables, ...parts });
  await openEvent(page, doc, 'plan');
  return doc.tables;
}

test('a held guest is dragged onto someone to swap, to a chair to move and to the tray to unseat', async ({
  page,
}) => {
  const guests = [
    at('t1', 0, { firstName: 'Ana' }),
    at('t2', 5, { firstName: 'Luis' }),
    at('t3', 0, { firstName: 'Eve' }),
  ];
  const tables = await openHall(page, { guests, separations: [['g1', 'g3']] });
  const [ana, luis, nearEve] = [
    await chairOnScreen(page, tables[0], 0),
    await chairOnScreen(page, tables[1], 5),
    await chairOnScreen(page, tables[2], 5),
  ];
  let fingers = await lift(page, ana);
  await fingers.moveTo([nearEve]);
  await expect(page.getByTestId('carried')).toContainText(/Table 3 · Chair 6.*Eve/);
  await fingers.moveTo([luis]);
  await expect(page.getByTestId('carried')).toContainText('Swap with Luis');
  await fingers.up();
  await expectSeats(page, ['t2.5', 't1.0', 't3.0']);
  await button(page, 'Undo').first().tap();
  await expectSeats(page, ['t1.0', 't2.5', 't3.0']);
  await expect(button(page, 'Undo').first()).toBeDisabled();

  fingers = await lift(page, luis);
  await fingers.moveTo([nearEve]);
  await fingers.up();
  await expectSeats(page, ['t1.0', 't3.5', 't3.0']);

  fingers = await lift(page, ana);
  await fingers.moveTo([await middleOfBox(page.getByText('Drop here to unseat'))]);
  await fingers.up();
  await expectSeats(page, [null, 't3.5', 't3.0']);
  expect((await storedEvent(page)).tables).toEqual(tables);
});

test('a party is dragged from a long tray to a table', async ({ page }) => {
  const guests = [...times(3, () => ({ groupId: 'f1' })), ...times(30)];
  const tables = await openHall(page, { guests, groups: [{ name: 'Cousins' }] });
  await page.getByRole('button', { name: /^Seat guests/ }).tap();
  const table = await onScreen(page, tables[4]);
  const fingers = await lift(page, await middleOfBox(page.getByRole('radio', { name: /^Cousins/ })));
  await fingers.moveTo([table]);
  await fingers.up();
  await expectSeats(page, ['t5.0', 't5.1', 't5.2', ...times(30, () => null)]);
});

test('the plan scrolls while a guest is held at its edge, and a second finger puts them back', async ({
  page,
}) => {
  const tables = await openHall(page, { guests: [at('t1', 2)] });
  await tapFloor(page, tables[0]);
  await expect(heading(page, 'Table 1')).toBeVisible();
  const chair = await chairOnScreen(page, tables[0], 2);
  const before = await cameraAtRest(page);
  const fingers = await lift(page, chair);
  const edge = { ...chair, left: 386 };
  await fingers.moveTo([edge]);
  await expect.poll(async () => (await cameraNow(page)).left).toBeLessThan(before.left - 300);
  await fingers.down(edge, shifted(edge, -200, 0));
  await expect(page.getByTestId('carried')).toHaveCount(0);
  await fingers.up();
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('in People a swipe pans, even from a guest, and holding a table offers Room, which is remembered', async ({
  page,
}) => {
  const tables = await openHall(page, { guests: [at('t1', 0)] });
  await expect(mode(page, 'People')).toBeChecked();
  const fingers = await Fingers.on(page);
  const before = await cameraAtRest(page);
  await fingers.swipe(await onScreen(page, tables[0]), 30, 0);
  await fingers.swipe(await chairOnScreen(page, tables[0], 0), 30, 0);
  expect((await cameraAtRest(page)).left).toBeCloseTo(before.left + 60, 0);
  await expect(button(page, 'Undo')).toBeDisabled();

  await fingers.down(await onScreen(page, tables[0]));
  await expect(toast(page)).toContainText('To move Table 1, switch to Room.');
  await fingers.up();
  await button(page, 'Switch').tap();
  await expect(button(page, 'Nudge left')).toBeVisible();
  await page.reload();
  await expect(mode(page, 'Room')).toBeChecked();
  await setMode(page, 'People');
  await expect(button(page, 'Colour by')).toBeVisible();
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  test('one tap shows every full name at a table of 12, and a step or a swipe goes to the next', async ({
    page,
  }) => {
    const forms = [{}, { shape: 'rect' }, { shape: 'rect', sides: 'one' }, { shape: 'square' }];
    const tables = forms.map((form, index) => ({ ...form, seats: 12, x: 400, y: 200 + index * 400 }));
    const guests = times(48, (index) =>
      at(`t${Math.floor(index / 12) + 1}`, index % 12, {
        firstName: `Maria${index}`,
        lastName: `Lopez${index}`,
      }),
    );
    await openHall(page, { tables, guests });
    const whole = await cameraAtRest(page);
    await tapFloor(page, tables[0]);
    for (let table = 0; table < 4; table++) {
      if (table > 0) await button(page, 'Next table').tap();
      await expect(heading(page, /^Table \d$/)).toBeVisible();
      await cameraAtRest(page);
      const number = Number((await heading(page, /^Table \d$/).innerText()).slice(-1));
      for (const { firstName, lastName } of guests.slice(12 * number - 12, 12 * number))
        for (const word of [firstName, lastName])
          await expect(drawn(page, new RegExp(`\\b${word}\\b`))).toBeInViewport({ ratio: 0.99 });
    }
    await button(page, 'Close').tap();
    await expect.poll(() => cameraAtRest(page)).toEqual(whole);

    await tapFloor(page, tables[1]);
    await expect(heading(page, 'Table 2')).toBeVisible();
    const { scale } = await cameraAtRest(page);
    const box = await canvas(page).boundingBox();
    await (await Fingers.on(page)).swipe({ left: 160, top: box.y + 60 }, 0, 340 * scale);
    await expect(heading(page, 'Table 1')).toBeVisible();
  });
});

test('colours have a legend, and Find lights up a meal and knows who is absent', async ({ page }) => {
  const guests = [
    at('t1', 0, { firstName: 'Ana', meal: 'vegan', circleIds: ['c1'] }),
    at('t5', 0, { firstName: 'Mei', meal: 'vegan' }),
    at('t2', 0, { firstName: 'Luis', circleIds: ['c1'] }),
    { firstName: 'Tom', lastName: 'O’Brien', status: 'absent' },
  ];
  await openHall(page, { guests, circles: [{ name: 'Choir' }] });
  await button(page, 'Colour by').tap();
  await page.getByRole('checkbox', { name: 'Circle', exact: true }).tap();
  await page.getByRole('checkbox', { name: 'Choir, 2 guests' }).tap();
  await expect(drawn(page, /^(Ana|Mei|Luis)$/)).toHaveText(['Ana', 'Luis']);

  await button(page, 'Find guest').tap();
  await page.getByRole('searchbox').fill('vegan');
  await expect(drawn(page, /^(Ana|Mei|Luis)$/)).toHaveText(['Ana', 'Mei']);
  await page.getByRole('searchbox').fill('obrien');
  await expect(button(page, 'Tom O’Brien, Absent')).toBeVisible();
});

test('a second tap on a match of Find, however late, changes nothing', async ({ page }) => {
  await openHall(page, { guests: times(3, (index) => at('t1', index)) });
  await button(page, 'Find guest').tap();
  for (const name of [/^Guest 1,/, /^Guest 2,/, /^Guest 3,/]) {
    const { left, top } = await middleOfBox(page.getByRole('button', { name }));
    await page.touchscreen.tap(left, top);
    await cameraAtRest(page);
    await page.touchscreen.tap(left, top);
  }
  await expect(button(page, 'Open Guest 3')).toBeVisible();
  await expect(button(page, 'Unseat')).toHaveCount(0);
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('two tables swap their guests, or only their numbers', async ({ page }) => {
  const tables = await openHall(page, { guests: [at('t1', 0), at('t2', 3)] });
  async function swap(what) {
    await tapFloor(page, tables[0]);
    await button(page, 'Swap with a table').tap();
    await page.getByRole('radio', { name: what }).tap();
    await tapFloor(page, tables[1]);
    await expect(page.getByRole('toolbar')).toBeVisible();
  }
  await swap('Their guests');
  await expectSeats(page, ['t2.0', 't1.3']);
  await swap('Only their numbers');
  await expect
    .poll(async () => (await storedEvent(page)).tables)
    .toMatchObject([{ name: 'Table 2' }, { name: 'Table 1' }, {}, {}, {}, {}]);
  await expectSeats(page, ['t2.0', 't1.3']);
});
