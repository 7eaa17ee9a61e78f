import { buildEvent, times } from '@/testing/buildEvent';

import { button, expect, openEvent, storedEvent, test } from './support';
import { capturePrintHtml, printedPdf } from './support/pdf';

const wedding = buildEvent({
  event: { name: 'Élodie & Mateo', date: '2027-06-12' },
  tables: [{ name: 'Les Oliviers' }],
  guests: [
    { firstName: 'François', lastName: 'Lefèvre', meal: 'vegetarian', tableId: 't1', seatIndex: 0 },
    { firstName: 'Zoë', lastName: 'Núñez' },
  ],
});
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const generate = (page) => () => button(page, 'Generate PDF').click();

test('Acceptance 9: place cards in A3 landscape in French are a French PDF of that size', async ({
  page,
}) => {
  await openEvent(page, wedding, 'exports');
  for (const choice of ['Place cards', 'A3', 'Landscape', 'Français']) await radio(page, choice).click();
  await page.getByRole('switch', { name: 'Print each guest’s meal' }).click();

  const pdf = await printedPdf(page, generate(page));
  expect(pdf.pages.map(({ width, height }) => [Math.round(width), Math.round(height)])).toEqual([
    [1191, 842],
  ]);
  for (const words of [
    'François Lefèvre',
    'Les Oliviers',
    'Végétarien',
    'Zoë Núñez',
    'pliez aux pointillés',
    'Page 1 sur 1',
  ])
    expect(pdf.text).toContain(words);
  expect(pdf.text).not.toMatch(/Vegetarian|fold/);
  expect(pdf.bytes.toString('latin1')).toMatch(/EBGaramond/);
});

test('the choices are remembered, and the address can choose the document', async ({ page }) => {
  await openEvent(page, wedding, 'exports');
  const choices = ['Seating chart', 'Garden', 'A3', 'Landscape', '简体中文'];
  for (const choice of choices) await radio(page, choice).click();
  await expect.poll(async () => (await storedEvent(page)).exportSettings?.language).toBe('zh-Hans');
  await page.reload();
  for (const choice of choices) await expect(radio(page, choice)).toBeChecked();

  await page.goto(`${page.url()}?document=floorPlan`);
  await expect(radio(page, 'Floor plan')).toBeChecked();
  await expect(page.getByText('1 guest has no table yet')).toBeVisible();
  expect(await capturePrintHtml(page, generate(page))).toContain(
    '<title>场地平面图 - Élodie &amp; Mateo</title>',
  );
  await radio(page, 'Table tents').click();
  await expect(radio(page, 'Table tents')).toBeChecked();
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('the paper is Letter, the first page shows, and a choice stores nothing but itself', async ({
    page,
  }) => {
    await openEvent(page, wedding, 'exports');
    await expect(radio(page, 'US Letter')).toBeChecked();
    await expect(page.getByText('1 page', { exact: true })).toBeVisible();
    await expect(button(page, 'Enlarge the first page').locator('svg')).toContainText('Élodie & Mateo');

    await radio(page, 'Set-up sheet').click();
    await expect
      .poll(async () => (await storedEvent(page)).exportSettings)
      .toMatchObject({ planLayout: 'setUp', paper: null, language: null });
    const { pages, text } = await printedPdf(page, generate(page));
    expect(pages).toMatchObject([{ width: 612, height: 792 }]);
    expect(text).toContain('1 × Round');
  });
});

test('a long document reaches the print dialog whole and in order', async ({ page }) => {
  await openEvent(page, buildEvent({ guests: times(450) }), 'exports', { document: 'placeCards' });
  await expect(page.getByText('113 sheets')).toBeVisible();
  const markup = await capturePrintHtml(page, generate(page));
  expect(markup.match(/(?<=>Page )\d+(?= of 113<)/g).map(Number)).toEqual(times(113, (index) => index + 1));
});

test('the first document is made with the network cut', async ({ page, context }) => {
  await openEvent(page, wedding, 'exports', { document: 'tents' });
  await expect(page.getByText('1 sheet', { exact: true })).toBeVisible();
  await context.setOffline(true);
  expect((await printedPdf(page, generate(page))).text).toContain('Les Oliviers');
});

test('a document with nothing to print says so and leads to the next step', async ({ page }) => {
  await openEvent(page, buildEvent({ guests: [{}] }), 'exports', { document: 'alphabetical' });
  await expect(button(page, 'Generate PDF')).toBeEnabled();
  await radio(page, 'Table tents').click();
  await expect(page.getByText('Nothing to print yet')).toBeVisible();
  await expect(button(page, 'Generate PDF')).toBeDisabled();
  await button(page, 'Add tables').click();
  await expect(page).toHaveURL(/\/plan/);
});

test('a failure offers a retry, which then prints', async ({ page }) => {
  await openEvent(page, wedding, 'exports', { document: 'byTable' });
  await page.evaluate(() => {
    const refuse = ({ target }) => {
      if (!(target instanceof HTMLIFrameElement)) return;
      document.removeEventListener('load', refuse, true);
      target.contentWindow.print = () => {
        throw new Error('Printing is not available');
      };
    };
    document.addEventListener('load', refuse, true);
  });
  await generate(page)();
  await expect(page.getByRole('alert')).toContainText('The PDF could not be made');
  expect(await capturePrintHtml(page, () => button(page, 'Retry').click())).toContain('François Lefèvre');
  await expect(page.getByText('The PDF could not be made')).toBeHidden();
});
