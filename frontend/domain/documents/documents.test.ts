import * as fc from 'fast-check';

import { buildEvent, times } from '@/testing/buildEvent';

import { documentHtml, documentTitle, firstUnmetNeed, guestsLeftOff } from '.';
import {
  defaultExportSettings,
  DOCUMENT_KINDS,
  exportSettingsSchema,
  ORIENTATIONS,
  PAPERS,
} from './settings';

const FONTS = { serif: 'data:,', italic: 'data:,', sans: 'data:,', bold: 'data:,' };
const html = (doc, document, settings = {}) =>
  documentHtml(doc, { ...defaultExportSettings('en'), document, ...settings }, FONTS);
const pagesOf = (markup) => markup.split('<section>').slice(1);
const linesOf = (markup) =>
  [...markup.matchAll(/<text [^>]*font-size="([\d.]+)"[^>]*>([^<]+)</g)].map(([, size, text]) => ({
    size: +size,
    text,
  }));
const textOf = (markup) =>
  linesOf(markup)
    .map(({ text }) => text)
    .join(' ');
const seat = (tableId, seatIndex) => ({ tableId, seatIndex });

const dinner = buildEvent({
  event: { name: 'Dinner', date: '2027-06-12' },
  tables: [{ name: 'Table 10' }, { name: 'Table 2' }, { name: 'Garden' }],
  guests: [
    { firstName: 'Ana', ...seat('t1', 0), meal: 'vegan', notes: 'Owes us money', locked: true },
    { firstName: 'Luis', ...seat('t2', 5), meal: 'vegan', status: 'pending' },
    { firstName: 'Mei', ...seat('t2', 1) },
    { firstName: 'Abe', meal: 'kosher' },
    { firstName: 'Ghost', status: 'absent', meal: 'halal' },
  ],
});

/** Full rounds of ten in a grid. */
const banquet = (tables, name = (index) => `Guest${index}x`) =>
  buildEvent({
    tables: times(tables, (index) => ({ seats: 10, x: (index % 8) * 340, y: Math.floor(index / 8) * 340 })),
    guests: times(tables * 10, (index) => ({
      firstName: name(index),
      ...seat(`t${Math.floor(index / 10) + 1}`, index % 10),
    })),
  });

describe.each(DOCUMENT_KINDS)('%s', (kind) => {
  test('shows no absent guest and no private note', () => {
    expect(html(dinner, kind, { mealOnCards: true })).not.toMatch(/Ghost|Owes/);
  });

  test('keeps markup in names as text', () => {
    const name = '</text></title><b>Ana</b> & "Co"';
    const markup = html(
      buildEvent({ event: { name }, tables: [{ name }], guests: [{ firstName: name, ...seat('t1', 0) }] }),
      kind,
    );
    expect(markup).not.toContain('<b>');
    expect(textOf(markup).replaceAll(' ', '')).toContain('&lt;b&gt;Ana&lt;/b&gt;&amp;&quot;Co&quot;');
  });

  test('has nothing to print for an empty event', () => {
    expect(firstUnmetNeed(buildEvent(), kind)).not.toBeNull();
    expect(firstUnmetNeed(dinner, kind)).toBeNull();
  });
});

test('any event prints every seated name in full, on pages that all hold text', () => {
  const name = fc.array(fc.constantFrom(...'Wia é王-'), { maxLength: 110, size: 'max' });
  const table = fc.record({
    shape: fc.constantFrom('round', 'rect', 'square'),
    seats: fc.integer({ min: 1, max: 30 }),
    x: fc.integer({ min: 0, max: 2500 }),
    y: fc.integer({ min: 0, max: 2500 }),
    rotation: fc.integer({ min: 0, max: 359 }),
    name: name.map((letters) => `T${letters.join('')}`),
    names: fc.array(fc.oneof({ weight: 4, arbitrary: fc.constant([]) }, name), {
      minLength: 1,
      maxLength: 45,
      size: 'max',
    }),
  });
  const settings = fc.record({
    paper: fc.constantFrom(...PAPERS),
    orientation: fc.constantFrom(...ORIENTATIONS),
    theme: fc.integer({ min: 1, max: 4 }),
  });
  fc.assert(
    fc.property(fc.array(table, { minLength: 1, maxLength: 6 }), settings, (tables, chosen) => {
      const guests = tables.flatMap(({ names }, at) =>
        names.map((letters, chair) => ({
          firstName: `G${at}.${chair}${letters.join('')}.`,
          meal: 'vegan',
          ...seat(`t${at + 1}`, chair),
        })),
      );
      const doc = buildEvent({ tables, guests });
      for (const kind of DOCUMENT_KINDS.filter((each) => each !== 'tents')) {
        const markup = html(doc, kind, chosen);
        const printed = textOf(markup).replaceAll(' ', '');
        expect(guests.filter(({ firstName }) => !printed.includes(firstName.replaceAll(' ', '')))).toEqual(
          [],
        );
        expect(pagesOf(markup).map(textOf)).not.toContain('');
        expect(markup).not.toMatch(/NaN|Infinity|undefined/);
      }
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('what is missing is named in the order that it is needed', () => {
  expect(firstUnmetNeed(buildEvent({ guests: [{ status: 'absent' }], tables: [{}] }), 'chart')).toBe(
    'guests',
  );
  expect(firstUnmetNeed(buildEvent({ guests: [{}] }), 'chart')).toBe('tables');
  expect(firstUnmetNeed(buildEvent({ guests: [{}], tables: [{}] }), 'chart')).toBe('seats');
  expect(DOCUMENT_KINDS.filter((kind) => guestsLeftOff(dinner, kind) === 1)).toEqual(['floorPlan', 'chart']);
});

test('settings with only the four fields of the data model get the rest by default', () => {
  const stored = { paper: 'A3', orientation: 'landscape', language: 'fr', theme: 2 };
  const settings = exportSettingsSchema.parse(stored);
  expect(settings).toEqual({ ...stored, document: 'floorPlan', mealOnCards: false });
  expect(documentTitle(dinner, settings)).toBe('Plan de salle - Dinner');
});

describe('the lists', () => {
  test('by table: tables in natural order, guests by chair, and the unseated last', () => {
    expect(textOf(html(dinner, 'byTable'))).toContain(
      'Garden 0/8 Nobody seated yet Table 2 2/8 2 Mei 6 Luis Table 10 1/8 1 Ana No table yet 1 Abe',
    );
  });

  test('alphabetical: each guest with their table, or with none yet', () => {
    expect(textOf(html(dinner, 'alphabetical'))).toContain(
      'A Abe No table yet Ana Table 10 L Luis Table 2 M Mei Table 2',
    );
  });

  test('meals: confirmed and pending apart, then special meals by table and chair', () => {
    const text = textOf(html(dinner, 'meals'));
    expect(text).toContain(
      'Standard 1 0 1 Vegetarian 0 0 0 Vegan 1 1 2 Gluten-free 0 0 0 Halal 0 0 0 Kosher 1 0 1 Kids 0 0 0 Total 3 1 4',
    );
    expect(text).toContain(
      'Table 2 6 Luis Vegan not yet confirmed Table 10 1 Ana Vegan No table yet Abe Kosher',
    );
    expect(text).not.toContain('Mei');
  });

  test('meals: says so when there is no special meal', () => {
    expect(textOf(html(buildEvent({ guests: [{}] }), 'meals'))).toContain('No special meals');
  });

  test('every page carries the event, its date and its number', () => {
    const pages = pagesOf(html({ ...banquet(30), event: dinner.event }, 'byTable', { language: 'es' })).map(
      textOf,
    );
    expect(pages.length).toBeGreaterThan(2);
    pages.forEach((page, index) =>
      expect(page).toMatch(
        new RegExp(`Dinner 12 de junio de 2027 .* Página ${index + 1} de ${pages.length}$`),
      ),
    );
  });
});

describe('cards, tents and the chart', () => {
  test('place cards come in table and chair order, on both sides, and the unseated last with no table', () => {
    expect(textOf(html(dinner, 'placeCards'))).toMatch(
      /^(Mei Table 2 ){2}(Luis Table 2 ){2}(Ana Table 10 ){2}Abe Abe Print at 100%/,
    );
  });

  test('a place card shows the meal only when that is switched on', () => {
    expect(html(dinner, 'placeCards')).not.toContain('Vegan');
    expect(textOf(html(dinner, 'placeCards', { mealOnCards: true }))).toContain('Luis Table 2 Vegan');
  });

  test('every table has a tent, with its name on both sides', () => {
    expect(pagesOf(html(dinner, 'tents')).map(textOf)).toEqual(
      ['Garden', 'Table 2', 'Table 10'].map((name) => `${name} Dinner June 12, 2027 `.repeat(2).trim()),
    );
  });

  test.each([1, 2, 3, 4])('in theme %i the chart takes more pages sooner than go below 10 pt', (theme) => {
    const markup = html(
      banquet(50, (index) => (index % 9 ? `Guest ${index}` : 'A very long name '.repeat(4))),
      'chart',
      { theme },
    );
    expect(pagesOf(markup).length).toBeGreaterThan(1);
    expect(Math.min(...linesOf(markup).map(({ size }) => size))).toBeGreaterThanOrEqual(10);
  });

  test('a chart of 160 guests is one A3 poster', () => {
    expect(pagesOf(html(banquet(16), 'chart', { paper: 'A3' }))).toHaveLength(1);
  });
});

describe('the floor plan', () => {
  const names = (markup) => linesOf(markup).filter(({ text }) => text.startsWith('Guest'));

  test('a small room is one page, with names, legend and scale bar', () => {
    const pages = pagesOf(html(dinner, 'floorPlan'));
    expect(pages).toHaveLength(1);
    expect(textOf(pages[0])).toMatch(/Dinner June 12, 2027 .*Ana.* Taken chair Empty chair \d m/);
  });

  test('a large room is an overview that points to detail pages, where each name stands once at 7 pt or more', () => {
    const markup = html(banquet(40), 'floorPlan');
    const [overview, ...details] = pagesOf(markup);
    expect(names(overview)).toEqual([]);
    details.forEach((_, index) => expect(textOf(overview)).toContain(`p. ${index + 2}`));
    expect(new Set(names(markup).map(({ text }) => text)).size).toBe(400);
    expect(names(markup)).toHaveLength(400);
    expect(Math.min(...names(markup).map(({ size }) => size))).toBeGreaterThanOrEqual(7);
  });

  test('status and locks leave no trace', () => {
    const guests = dinner.guests.map((guest) =>
      guest.tableId ? { ...guest, status: 'confirmed', locked: false } : guest,
    );
    expect(html({ ...dinner, guests }, 'floorPlan')).toBe(html(dinner, 'floorPlan'));
  });
});
