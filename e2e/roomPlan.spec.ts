import { fromFrame } from '@/domain/floorPlan/geometry';
import { findMisplaced } from '@/domain/floorPlan/misplaced';
import { resizeHandleAt, targetOf, turnHandleAt } from '@/domain/floorPlan/touch/targets';
import { toRoom } from '@/domain/floorPlan/camera';
import { buildEvent, times } from '@/testing/buildEvent';

import { button, dialog, expect, field, openEvent, storedEvent, test, toast } from './support';
import { printedPdf } from './support/pdf';
import {
  cameraAtRest,
  cameraNow,
  Fingers,
  middleOfBox,
  onScreen,
  setMode,
  shifted,
  tapFloor,
} from './support/plan';

const ROOM = { width: 1100, depth: 1300 };
const twoTables = (first = {}) =>
  buildEvent({
    room: ROOM,
    tables: [
      { x: 300, y: 400, ...first },
      { x: 800, y: 700 },
    ],
  });
const firstTable = async (page) => (await storedEvent(page)).tables[0];
const expectTable = (page, fields) => expect.poll(() => firstTable(page)).toMatchObject(fields);
const tab = (page, name) => page.getByRole('radio', { name, exact: true }).tap();
const drawn = (page, text) => page.getByTestId('camera').getByText(text, { exact: true });

async function openWithTable(page, doc, tabName) {
  await openEvent(page, doc, 'plan');
  await tapFloor(page, doc.tables[0]);
  await tab(page, tabName);
}

test('Acceptance 7: undo puts a dragged table back', async ({ page }) => {
  const doc = twoTables();
  await openEvent(page, doc, 'plan');
  const fingers = await Fingers.on(page);
  const labelAt = () => drawn(page, 'Table 1').boundingBox();
  const from = await onScreen(page, doc.tables[0]);
  const before = await labelAt();

  await fingers.down(from);
  await fingers.moveTo([await onScreen(page, { x: 400, y: 1000 })]);
  expect((await storedEvent(page)).tables).toEqual(doc.tables);
  await fingers.up();
  await expectTable(page, { x: expect.closeTo(400, -1), y: expect.closeTo(1000, -1) });
  expect((await labelAt()).y).toBeGreaterThan(before.y + 150);

  await button(page, 'Undo').tap();
  await expectTable(page, { x: 300, y: 400 });
  expect(await labelAt()).toEqual(before);
  await expect(button(page, 'Undo')).toBeDisabled();
  await button(page, 'Redo').tap();
  await expectTable(page, { y: expect.closeTo(1000, -1) });
});

test("a dragged table snaps to its neighbour's line, and a cancelled drag changes nothing", async ({
  page,
}) => {
  await openEvent(page, twoTables(), 'plan');
  const fingers = await Fingers.on(page);
  const [from, to] = [await onScreen(page, { x: 300, y: 400 }), await onScreen(page, { x: 300, y: 690 })];
  await fingers.down(from);
  await fingers.moveTo([to]);
  await expect(page.getByTestId('level-guide')).toHaveCSS('opacity', '1');
  await fingers.cancel();
  await expect(page.getByTestId('level-guide')).toHaveCount(0);
  await expect(button(page, 'Undo')).toBeDisabled();

  await fingers.drag(from, to);
  await expectTable(page, { y: 700 });
});

test('a table that is let go over the toolbar stays where it was', async ({ page }) => {
  const doc = twoTables();
  await openEvent(page, doc, 'plan');
  await (
    await Fingers.on(page)
  ).drag(await onScreen(page, doc.tables[0]), await middleOfBox(page.getByRole('toolbar')));
  await expect(page.getByTestId('level-guide')).toHaveCount(0);
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('zooming in keeps the selected table in view', async ({ page }) => {
  await openWithTable(page, twoTables({ x: 150, y: 150 }), 'Position');
  for (let step = 0; step < 3; step++) await button(page, 'Zoom in').tap();
  await expect.poll(async () => (await cameraAtRest(page)).scale).toBeGreaterThan(1);
  await expect(drawn(page, 'Table 1')).toBeInViewport();
});

test("a table's name is kept as it is typed, in one undo step, and a taken one offers a swap", async ({
  page,
}) => {
  await openWithTable(page, twoTables(), 'Details');
  // The field selects its text a moment after it gets the focus, and a script can type sooner.
  async function typeOver(text) {
    await field(page, 'Name').focus();
    await expect.poll(() => page.evaluate(() => `${getSelection()}`)).toBe('Table 1');
    await page.keyboard.type(text);
  }
  await typeOver('Old friends');
  await expectTable(page, { name: 'Old friends' });
  await button(page, 'Undo').tap();
  await expectTable(page, { name: 'Table 1' });
  await expect(button(page, 'Undo')).toBeDisabled();

  await typeOver('Table 2');
  await button(page, 'Swap names with Table 2').tap();
  await expect
    .poll(async () => (await storedEvent(page)).tables.map(({ name }) => name))
    .toEqual(['Table 2', 'Table 1']);
});

test('a U for 40 is built in at most eight taps, seated and printed', async ({ page }) => {
  const guests = times(40, (index) => ({ firstName: 'Ana', lastName: `Ruiz${index + 10}` }));
  await openEvent(page, buildEvent({ guests }));
  const taps = [
    page.getByRole('button', { name: /^Room plan/ }),
    page.getByRole('toolbar').getByRole('button', { name: 'Add tables' }),
    page.getByRole('radio', { name: 'U shape' }),
    button(page, 'Add 1 table'),
  ];
  for (const control of taps) await control.tap();
  await expect.poll(async () => (await storedEvent(page)).tables).toMatchObject([{ shape: 'U', seats: 40 }]);

  await button(page, 'Back').tap();
  for (const name of ['Seat everyone', 'Preview seating', 'Apply']) await button(page, name).tap();
  await expect(page.getByRole('heading', { name: 'By table' })).toBeVisible();
  await button(page, 'Back').tap();
  await button(page, 'Print the plan').tap();
  const { text } = await printedPdf(page, () => button(page, 'Generate PDF').tap());
  for (const { lastName } of guests) expect(text).toContain(lastName);
});

test('the floor follows a pan and a pinch exactly, and names appear up close', async ({ page }) => {
  const tables = [300, 800].flatMap((x) => [
    { x, y: 400 },
    { x, y: 720 },
  ]);
  const doc = buildEvent({ room: ROOM, tables, guests: [{ firstName: 'Ana', tableId: 't1', seatIndex: 0 }] });
  await openEvent(page, doc, 'plan');
  const fingers = await Fingers.on(page);
  const start = await cameraAtRest(page);
  const bare = await onScreen(page, { x: 300, y: 1000 });
  await fingers.drag(bare, shifted(bare, 60, 90));
  const panned = await cameraAtRest(page);
  expect(panned).toEqual({
    ...start,
    left: expect.closeTo(start.left + 60, 0),
    top: expect.closeTo(start.top + 90, 0),
  });
  await expect(drawn(page, 'Ana')).toHaveCount(0);

  const centre = await onScreen(page, doc.tables[0]);
  await fingers.down(shifted(centre, -40, 0), shifted(centre, 40, 0));
  await fingers.moveTo([shifted(centre, -100, 0), shifted(centre, 100, 0)]);
  await fingers.up();
  const pinched = await cameraAtRest(page);
  expect(pinched.scale / panned.scale).toBeCloseTo(2.5, 1);
  expect(toRoom(pinched, centre)).toEqual({ x: expect.closeTo(300, -1), y: expect.closeTo(400, -1) });
  await expect(drawn(page, 'Ana')).toBeVisible();
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('the handle turns a table to any angle, in one undo step', async ({ page }) => {
  const doc = twoTables({ shape: 'rect' });
  await openWithTable(page, doc, 'Position');
  const { scale } = await cameraAtRest(page);
  const handle = await onScreen(page, turnHandleAt(targetOf(doc.tables[0]), 0, scale));
  const target = await onScreen(page, fromFrame({ x: 300, y: 400, rotation: 37 }, { x: 0, y: -350 }));
  await (await Fingers.on(page)).drag(handle, target);
  await expectTable(page, { x: 300, y: 400, rotation: 37 });
  await button(page, 'Undo').tap();
  await expectTable(page, { rotation: 0 });
});

test('buttons nudge, turn, pin, resize, reshape, rename and duplicate a table', async ({ page }) => {
  await openWithTable(page, twoTables(), 'Position');
  for (const [name, after] of [
    ['Nudge right', { x: 310 }],
    ['Nudge down', { y: 410 }],
    ['Nudge left', { x: 300 }],
    ['Nudge up', { y: 400 }],
    ['Rotate 15° left', { rotation: 345 }],
    ['Rotate 15° right', { rotation: 0 }],
    ['Pin in place', { pinned: true }],
  ]) {
    await button(page, name).tap();
    await expectTable(page, after);
  }
  await expect(button(page, 'Nudge up')).toBeDisabled();
  await button(page, 'Unpin').tap();

  await tab(page, 'Details');
  await button(page, 'Enlarge this panel').tap();
  await button(page, 'Increase: Diameter (cm)').tap();
  await expectTable(page, { width: 160 });
  await button(page, 'Use the standard size').tap();
  await expectTable(page, { width: null });
  await tab(page, 'Rectangular');
  await tab(page, 'One side');
  await field(page, 'Name').fill('Head table');
  await button(page, 'Close').tap();
  await expectTable(page, { name: 'Head table', shape: 'rect', sides: 'one', pinned: false });

  await tapFloor(page, { x: 300, y: 400 });
  await button(page, 'Duplicate').tap();
  await expect(page.getByRole('heading', { name: 'Table 1' })).toBeVisible();
  await expect
    .poll(async () => (await storedEvent(page)).tables[2])
    .toMatchObject({ sides: 'one', seats: 8 });
});

test('buttons zoom in, out and fit, and open the legend', async ({ page }) => {
  await openEvent(page, twoTables(), 'plan');
  const fitted = await cameraAtRest(page);
  const zoomAfter = async (name) => {
    await button(page, name).tap();
    await page.waitForTimeout(100);
    return (await cameraAtRest(page)).scale / fitted.scale;
  };
  expect(await zoomAfter('Zoom in')).toBeCloseTo(1.6);
  expect(await zoomAfter('Fit to screen')).toBeCloseTo(1);
  expect(await zoomAfter('Zoom out')).toBeCloseTo(1 / 1.6);
  await button(page, 'More').tap();
  await button(page, 'Legend').tap();
  await expect(dialog(page)).toContainText('Empty chairConfirmedPendingLocked');
});

test('a room is drawn from nothing: walls, tables for every guest, a dance floor', async ({ page }) => {
  await openEvent(page, buildEvent({ guests: times(44) }), 'plan');
  await button(page, 'Set the room size').tap();
  await field(page, 'Width (m)').fill('1');
  await field(page, 'Depth (m)').fill('18,5');
  await button(page, 'Save').tap();
  await expect(dialog(page)).toContainText('Enter a number from 2 to 300.');
  await field(page, 'Width (m)').fill('14');
  await button(page, 'Save').tap();

  await button(page, 'Add a room element').tap();
  await button(page, 'Dance floor').tap();
  await button(page, 'Enlarge this panel').tap();
  await field(page, 'Width (cm)').fill('450');
  await field(page, 'Width (cm)').blur();
  await button(page, 'Shrink this panel').tap();
  await expect
    .poll(async () => (await storedEvent(page)).roomElements[0])
    .toMatchObject({ width: 450, height: 500 });
  const [floor] = (await storedEvent(page)).roomElements;
  const { scale } = await cameraAtRest(page);
  const corner = await onScreen(page, resizeHandleAt(targetOf(floor), scale));
  await (await Fingers.on(page)).drag(corner, shifted(corner, -50 * scale, -100 * scale));
  await button(page, 'Close').tap();

  await button(page, 'Add tables').tap();
  await page.getByRole('checkbox', { name: 'Enough for my guests (6)' }).tap();
  await button(page, 'Add 6 tables').tap();
  await expect.poll(async () => (await storedEvent(page)).tables).toHaveLength(6);
  const doc = await storedEvent(page);
  expect(doc).toMatchObject({
    room: { width: 1400, depth: 1850 },
    roomElements: [{ width: 400, height: 400 }],
  });
  expect(findMisplaced(doc).size).toBe(0);
});

test('grid arrange clears a heap in one tap, and says when the room is too small', async ({ page }) => {
  const heap = (count) => buildEvent({ room: ROOM, tables: times(count, () => ({ x: 500, y: 500 })) });
  await openEvent(page, heap(9), 'plan');
  await button(page, 'Arrange tables in a grid').tap();
  await expect(toast(page)).toContainText('Tables arranged, 150 cm apart.');
  expect(findMisplaced(await storedEvent(page)).size).toBe(0);

  await openEvent(page, heap(23), 'plan');
  await button(page, 'Arrange tables in a grid').tap();
  await expect(toast(page)).toContainText('The room is too small: 3 tables are left outside.');
});

test('tables are renumbered in reading order', async ({ page }) => {
  await openEvent(page, twoTables({ y: 1100 }), 'plan');
  await button(page, 'More').tap();
  await page.getByRole('button', { name: /^Renumber tables/ }).tap();
  await expectTable(page, { name: 'Table 2' });
});

test('the wheel, the arrows, Delete and Ctrl+Z work', async ({ page }) => {
  await openEvent(page, twoTables(), 'plan');
  const { scale } = await cameraAtRest(page);
  const { left, top } = await onScreen(page, { x: 300, y: 400 });
  await page.mouse.click(left, top);
  await expect(page.getByRole('heading', { name: 'Table 1' })).toBeVisible();
  await page.keyboard.press('Shift+ArrowRight');
  await expectTable(page, { x: 350 });
  await page.keyboard.press('Delete');
  await expectTable(page, { name: 'Table 2' });
  await page.keyboard.press('Control+z');
  await expectTable(page, { name: 'Table 1', x: 350 });
  await page.mouse.wheel(0, -300);
  await expect.poll(async () => (await cameraNow(page)).scale).toBeGreaterThan(scale * 1.1);
});

test.describe('on a small phone in the United States', () => {
  test.use({ viewport: { width: 360, height: 640 }, locale: 'en-US' });

  test('the plan keeps most of the screen, the table stays in view, and lengths are in feet', async ({
    page,
  }) => {
    const guests = times(8, (seatIndex) => ({ tableId: 't1', seatIndex }));
    const doc = buildEvent({ room: ROOM, tables: [{ x: 550, y: 1150 }], guests });
    await openWithTable(page, doc, 'Guests');
    const canvas = await page.getByRole('img', { name: /^Floor plan/ }).boundingBox();
    expect(canvas.height).toBeGreaterThan(320);
    expect((await onScreen(page, { x: 550, y: 1150 + 122 })).top).toBeLessThan(canvas.y + canvas.height);
    await button(page, 'Close').tap();
    await setMode(page, 'Room');
    await expect(page.getByText('5 ft', { exact: true })).toBeVisible();
  });
});
