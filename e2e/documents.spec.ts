import { documentHtml, isStationery } from '@/domain/documents';
import { DOCUMENT_KINDS, ORIENTATIONS, settingsInUse } from '@/domain/documents/settings';
import { gapBetween } from '@/domain/floorPlan/geometry';
import { fullName } from '@/domain/guests/names';
import { sampleWedding } from '@/domain/sample/sampleWedding';
import { applySeats, solve } from '@/domain/seating/solver';
import { translator } from '@/locales';
import { readPaperFonts } from '@/scripts/measureFonts';
import { buildEvent, times } from '@/testing/buildEvent';

import { expect, test } from './support';
import { hall } from './support/halls';
import { fontsIn, renderPdf, wordsIn } from './support/pdf';

const FONTS = readPaperFonts();
const SHEETS = [
  { paper: 'A4', orientation: 'portrait', language: 'en', theme: 1, points: [595, 842] },
  { paper: 'Letter', orientation: 'landscape', language: 'fr', theme: 2, points: [792, 612] },
  { paper: 'Tabloid', orientation: 'portrait', language: 'es', theme: 3, points: [792, 1224] },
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
    ...(index % 14 === 0 && {
      dish: 'Slow-roasted shoulder of lamb',
      allergies: 'Nuts, sesame and all shellfish',
    }),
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

const html = (settings, doc = event) =>
  documentHtml(doc, { ...settingsInUse(null, 'en'), mealOnCards: true, ...settings }, FONTS);
const squeezed = (text) => text.replace(/\s/g, '');

async function show(page, markup) {
  await page.setContent(markup);
  await page.evaluate(() => document.fonts.ready);
}

/** Lines that run off their page, or into one another, as the browser really sets them. */
async function collisions(page) {
  const sheets = await page.locator('section').evaluateAll((sections) =>
    sections.map((section) =>
      [...section.querySelectorAll('text')].map((node) => {
        const { width, height } = node.getBBox();
        const { a, b } = node.getScreenCTM();
        const [box, sheet] = [node, section].map((each) => each.getBoundingClientRect());
        return {
          text: node.textContent,
          isOff:
            box.left < sheet.left ||
            box.right > sheet.right ||
            box.top < sheet.top ||
            box.bottom > sheet.bottom,
          x: box.x + box.width / 2,
          y: box.y + box.height / 2,
          width: width * Math.hypot(a, b),
          // A line's box is twice as tall as its letters.
          height: (height * Math.hypot(a, b)) / 2,
          rotation: (Math.atan2(b, a) * 180) / Math.PI,
        };
      }),
    ),
  );
  return sheets.flatMap((lines) =>
    lines
      .filter(
        (line, index) => line.isOff || lines.slice(0, index).some((other) => gapBetween(line, other) < 0),
      )
      .map(({ text }) => text),
  );
}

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

test('enlarged areas, meal marks and the set-up sheet have no text on top of other text', async ({
  page,
}) => {
  for (const doc of [event, hall(200, 'long'), hall(56, 'rounds')])
    for (const planLayout of ['oneSheet', 'areas', 'setUp']) {
      await show(page, html({ planLayout, mealsOnPlan: true, language: 'fr' }, doc));
      expect(await collisions(page)).toEqual([]);
    }
});

function seatedSample() {
  const doc = sampleWedding(translator('en'));
  return applySeats(doc, solve(doc, { mode: 'fewestChanges', seed: 1 }).seats);
}

for (const [title, paper, make] of [
  ['the sample', 'A4', seatedSample],
  ['200 guests at rounds', 'A4', () => hall(200, 'rounds')],
  ['200 guests at long tables', 'A4', () => hall(200, 'long')],
  ['450 guests at rounds', 'A3', () => hall(450, 'rounds')],
  ['450 guests at long tables', 'A3', () => hall(450, 'long')],
]) {
  test(`the floor plan of ${title} is one ${paper} page, with each name once, at 7 pt or more and clear`, async ({
    browser,
  }) => {
    const doc = make();
    const names = doc.guests.filter((guest) => guest.tableId).map(fullName);
    const parts = new Set(names.flatMap((name) => name.split(' ')));
    for (const orientation of ORIENTATIONS) {
      const pdf = await renderPdf(browser, html({ paper, orientation }, doc));
      expect(pdf.pages).toHaveLength(1);
      expect(names.filter((name) => ` ${pdf.text} `.split(` ${name} `).length !== 2)).toEqual([]);

      const words = wordsIn(pdf);
      const heightOf = ({ top, bottom }) => bottom - top;
      const point = heightOf(words.find(({ text }) => text === 'Printed')) / 7.5;
      // The event's own name is in the heading, in another face.
      const named = words.filter(({ text, top }) => parts.has(text) && top > 45);
      expect(named.length).toBeGreaterThanOrEqual(2 * names.length);
      expect(Math.min(...named.map(heightOf)) / point).toBeGreaterThanOrEqual(7);
      // Letters fill seven tenths of their box.
      const meet = (a, b) =>
        a.left < b.right &&
        b.left < a.right &&
        Math.abs(a.top + a.bottom - b.top - b.bottom) < 0.7 * (heightOf(a) + heightOf(b));
      expect(named.filter((word) => words.some((other) => other !== word && meet(word, other)))).toEqual([]);
    }
  });
}

const BUNDLED_FONTS = /^(EBGaramond|SourceSans3)/;
const CHINESE_FONTS = /CJK|Droid|WenQuanYi|PingFang|Songti/;
const WORLD = [
  ['Nguyễn Thị', 'Phương Thảo'],
  ['Łucja', 'Żółkiewska'],
  ['Şefika İpek', 'Işıkgöz'],
  ['Ευαγγελία', 'Παπαδοπούλου'],
  ['Ольга', 'Колесникова'],
  ['建国', '欧阳'],
].map(([firstName, lastName]) => ({ firstName, lastName }));

const worldParty = buildEvent({
  tables: WORLD.map((guest) => ({ name: fullName(guest), seats: 2, width: 200 })),
  guests: WORLD.map((guest, index) => ({ ...guest, meal: 'vegan', tableId: `t${index + 1}`, seatIndex: 0 })),
});

for (const document of DOCUMENT_KINDS) {
  test(`${document} has Vietnamese, Polish, Turkish, Greek, Cyrillic and Chinese names whole in every theme`, async ({
    browser,
  }) => {
    const words = WORLD.flatMap((guest) => fullName(guest).split(' '));
    for (const theme of isStationery(document) ? [1, 2, 3, 4] : [1]) {
      const pdf = await renderPdf(browser, html({ document, theme }, worldParty));
      const printed = pdf.text.split(/[ ,]/);
      expect(words.filter((word) => !printed.includes(word))).toEqual([]);
      // Only Chinese takes a font of the device, so no other word can be in two.
      expect(fontsIn(pdf)).toContainEqual(expect.stringMatching(BUNDLED_FONTS));
      expect(fontsIn(pdf).filter((font) => !BUNDLED_FONTS.test(font) && !CHINESE_FONTS.test(font))).toEqual(
        [],
      );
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
      return {
        signs: [a, d].map(Math.sign),
        x: x + width / 2,
        y: y + height / 2 - name.closest('section').getBoundingClientRect().y,
      };
    }),
  );
  expect([near.signs, far.signs]).toEqual([
    [1, 1],
    [-1, -1],
  ]);
  expect(near.x + far.x).toBeCloseTo(1200, 0);
  expect(near.y + far.y).toBeCloseTo((1200 * 297) / 210, 0);
});
