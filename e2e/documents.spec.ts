import { readFileSync } from 'node:fs';

import { documentHtml } from '@/domain/documents';
import { defaultExportSettings, DOCUMENT_KINDS } from '@/domain/documents/settings';
import { FACES } from '@/domain/documents/type/measure';
import { fullName } from '@/domain/guests/names';
import { fontPath } from '@/scripts/measureFonts';
import { buildEvent, times } from '@/testing/buildEvent';

import { expect, test } from './support';
import { renderPdf } from './support/pdf';

const FONTS = Object.fromEntries(
  FACES.map((face) => [face, `data:font/ttf;base64,${readFileSync(fontPath(face), 'base64')}`]),
);
const SHEETS = [
  { paper: 'A4', orientation: 'portrait', language: 'en', theme: 1, points: [595, 842] },
  { paper: 'A4', orientation: 'landscape', language: 'fr', theme: 2, points: [842, 595] },
  { paper: 'A3', orientation: 'portrait', language: 'es', theme: 3, points: [842, 1191] },
  { paper: 'A3', orientation: 'landscape', language: 'zh-Hans', theme: 4, points: [1191, 842] },
];
const NUMBERED = { en: 'Table $1', fr: 'Table $1', es: 'Mesa $1', 'zh-Hans': '$1 号桌' };
const NAMES = [
  'Maria de los Ángeles Guadalupe Fernández de Córdoba y Borbón',
  '<b>Ana</b> & "Co"',
  'W'.repeat(60),
  '欧阳建国',
  'Łucja Nguyễn',
];

const event = buildEvent({
  event: { name: 'The wedding of Charlotte Whitfield-Hughes & Jean-Baptiste Lefèvre', date: '2027-06-12' },
  tables: times(8, (index) => ({
    shape: ['round', 'rect', 'square'][index % 3],
    x: 300 + (index % 4) * 420,
    y: 300 + Math.floor(index / 4) * 420,
    ...(index === 1 && { name: 'The very long table of the cousins from Saint-Rémy-de-Provence' }),
    ...(index === 2 && { name: '牡丹厅' }),
  })),
  roomElements: [{ x: 900, y: 1300 }],
  guests: times(62, (index) => ({
    firstName: (index % 7 === 0 && NAMES[index / 7]) || `Élodie ${index} Martin`,
    meal: index % 7 === 0 || index % 2 ? 'glutenFree' : 'standard',
    status: index % 5 ? 'confirmed' : 'pending',
    ...(index < 60 && { tableId: `t${Math.floor(index / 8) + 1}`, seatIndex: index % 8 }),
  })),
});

const tableNames = event.tables.map(({ name }) => name);
const guests = (passes = () => true) => event.guests.filter(passes).map(fullName);
const seated = guests((guest) => guest.tableId);
const EXPECTED = {
  floorPlan: [...seated, ...tableNames],
  byTable: [...guests(), ...tableNames],
  alphabetical: [...guests(), ...tableNames],
  meals: guests((guest) => guest.meal !== 'standard'),
  placeCards: [...guests(), ...tableNames],
  tents: tableNames,
  chart: [...seated, ...tableNames],
};

const html = (settings) =>
  documentHtml(event, { ...defaultExportSettings('en'), mealOnCards: true, ...settings }, FONTS);
const squeezed = (text) => text.replace(/\s/g, '');

async function show(page, markup) {
  await page.setContent(markup);
  await page.evaluate(() => document.fonts.ready);
}

/** Lines that run off their page or clipping frame, or into one another, as the browser really sets them. */
const collisions = (page) =>
  page.locator('section').evaluateAll((sections) =>
    sections.flatMap((section) => {
      const lines = [...section.querySelectorAll('text')].map((node) => {
        const { left, right, top, bottom, height } = node.getBoundingClientRect();
        // A line's box is taller than its letters.
        return { node, left, right, top: top + height * 0.25, bottom: bottom - height * 0.25 };
      });
      const meet = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
      const isCut = ({ node }) => {
        const { x, y, width, height } = node.getBBox();
        const frame = node.ownerSVGElement;
        const clips = frame.parentNode !== section;
        return clips && (x < 0 || y < -height / 4 || x + width > frame.width.baseVal.value);
      };
      const sheet = section.getBoundingClientRect();
      const isOff = (a) =>
        a.left < sheet.left || a.right > sheet.right || a.top < sheet.top || a.bottom > sheet.bottom;
      return lines
        .filter(
          (line, index) =>
            isOff(line) || isCut(line) || lines.slice(0, index).some((other) => meet(line, other)),
        )
        .map(({ node }) => node.textContent);
    }),
  );

test.use({ viewport: { width: 1200, height: 800 }, isMobile: false });

for (const document of DOCUMENT_KINDS) {
  test(`${document} holds every name, uncut, on every paper and with no blank page`, async ({
    browser,
    page,
  }) => {
    for (const { points, ...sheet } of SHEETS) {
      await test.step(`${sheet.paper} ${sheet.orientation}`, async () => {
        const markup = html({ ...sheet, document });
        const pdf = await renderPdf(browser, markup);
        expect(pdf.pages).toHaveLength(markup.split('<section>').length - 1);
        for (const { width, height, text } of pdf.pages) {
          expect([width, height].map(Math.round)).toEqual(points);
          expect(text).not.toBe('');
        }
        const printed = squeezed(pdf.text);
        const expected = EXPECTED[document].map((name) =>
          name.replace(/^Table (\d)$/, NUMBERED[sheet.language]),
        );
        expect(expected.filter((name) => !printed.includes(squeezed(name)))).toEqual([]);

        await show(page, markup);
        expect(await collisions(page)).toEqual([]);
      });
    }
  });
}

test('place cards fold to 85 by 55 mm on every paper, however many pixels wide the engine makes it', async ({
  page,
}) => {
  for (const { points, ...sheet } of SHEETS) {
    await show(page, html({ ...sheet, document: 'placeCards', theme: 1 }));
    const [front, back, next] = await page
      .locator('use[href="#border"]')
      .evaluateAll((borders) => borders.slice(0, 3).map((border) => border.getBoundingClientRect().toJSON()));
    const millimetres = (pixels) => ((pixels / 1200) * points[0] * 25.4) / 72;
    expect(millimetres(next.x - front.x)).toBeCloseTo(85, 0);
    expect(millimetres(front.y - back.y)).toBeCloseTo(55, 0);
  }
});

test('the far side of a tent is the near side turned half a turn about the fold', async ({ page }) => {
  await show(page, html({ document: 'tents', theme: 3 }));
  const [near, far] = await page.getByText('Table 1', { exact: true }).evaluateAll((names) =>
    names.map((name) => {
      const { a, d } = name.getScreenCTM();
      const { x, y, width, height } = name.getBoundingClientRect();
      return { signs: [a, d].map(Math.sign), x: x + width / 2, y: y + height / 2 };
    }),
  );
  expect([near.signs, far.signs]).toEqual([
    [1, 1],
    [-1, -1],
  ]);
  expect(near.x + far.x).toBeCloseTo(1200, 0);
  expect(near.y + far.y).toBeCloseTo((1200 * 297) / 210, 0);
});
