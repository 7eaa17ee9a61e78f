import * as fc from 'fast-check';

import { buildEvent } from '@/testing/buildEvent';

import { documentTitle, firstUnmetNeed, guestsLeftOff, proofOf } from '.';
import { TABLE_SHAPES } from '../floorPlan/shapes';
import { finish } from '../work';
import { DOCUMENT_KINDS, ORIENTATIONS, PAPERS, PLAN_LAYOUTS, settingsInUse } from './settings';
import { banquet, dinner, html, linesOf, pagesOf, plated, seat, textOf } from './testing/printed';

const settingsFor = (document) => ({ ...settingsInUse(null, 'en'), document });

describe.each(DOCUMENT_KINDS)('%s', (kind) => {
  test('shows no absent guest and no private note', () => {
    expect(html(dinner, kind, { mealOnCards: true, mealsOnPlan: true })).not.toMatch(/Ghost|Owes/);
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

  test('has the first page and the page count of its proof', () => {
    const doc = banquet(30);
    const proof = finish(proofOf(doc, settingsFor(kind), { printedAt: new Date(2027, 5, 11, 9, 5) }));
    const pages = pagesOf(html(doc, kind));
    expect(pages).toHaveLength(proof.pageCount);
    expect(pages[0]).toContain(proof.firstPage);
  });

  test('has nothing to print for an empty event', () => {
    expect(firstUnmetNeed(buildEvent(), kind)).not.toBeNull();
    expect(firstUnmetNeed(dinner, kind)).toBeNull();
  });
});

test('any event prints every seated name in full, on pages that all hold text', () => {
  const name = fc.array(fc.constantFrom(...'Wia é王-'), { maxLength: 110, size: 'max' });
  const table = fc.record({
    shape: fc.constantFrom(...TABLE_SHAPES),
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
    planLayout: fc.constantFrom(...PLAN_LAYOUTS.filter((layout) => layout !== 'setUp')),
    mealsOnPlan: fc.boolean(),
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
  expect(DOCUMENT_KINDS.filter((kind) => guestsLeftOff(dinner, settingsFor(kind)) === 1)).toEqual([
    'floorPlan',
    'chart',
  ]);
});

test('the title is in the language of the document', () => {
  expect(documentTitle(dinner, settingsInUse(null, 'fr'))).toBe('Plan de salle - Dinner');
  expect(documentTitle(dinner, { ...settingsFor('floorPlan'), planLayout: 'setUp' })).toBe(
    'Set-up sheet - Dinner',
  );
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
      'Table 2 2 guests 1 Standard · 1 Vegan 6 Luis Vegan not yet confirmed ' +
        'Table 10 1 guest 1 Vegan 1 Ana Vegan No table yet 1 guest 1 Kosher Abe Kosher',
    );
    expect(text).not.toContain('Mei');
  });

  test('meals: dishes add up to the guests, however they were spelt', () => {
    const text = textOf(html(plated, 'meals'));
    expect(text).toContain('Risotto 1 1 2 Beef 1 0 1 Kosher 1 0 1 Total 3 1 4');
    const plain = { ...plated, guests: plated.guests.map((guest) => ({ ...guest, meal: 'standard' })) };
    expect(textOf(html(plain, 'meals'))).toContain('Beef 1 0 1 No dish chosen 1 0 1 Total 3 1 4');
    expect(text).toContain('1 Standard · 1 Vegan 1 Beef · 1 risotto 2 Mei Beef ! Nuts');
  });

  test('meals: every allergy is printed with its guest, table and chair', () => {
    expect(textOf(html(plated, 'meals'))).toContain(
      'Allergy Guest Table Chair Meal Nuts Mei Table 2 2 Beef Sesame Abe No table yet – Kosher',
    );
  });

  test('meals: hundreds of dishes and long allergies run on over pages', () => {
    const doc = banquet(20);
    const guests = doc.guests.map((guest, at) => ({
      ...guest,
      dish: `Dish${at}x`,
      allergies: `Allergy${at}x ${'and more '.repeat(9)}`,
    }));
    const markup = html({ ...doc, guests }, 'meals');
    for (const word of [/Dish\d+x/g, /Allergy\d+x/g])
      expect(new Set(textOf(markup).match(word)).size).toBe(200);
    expect(
      Math.max(...[...markup.matchAll(/<text x="[\d.]+" y="([\d.]+)"/g)].map(([, y]) => +y)),
    ).toBeLessThan(810);
  });

  test('by table: notes are printed only when asked for', () => {
    expect(textOf(html(dinner, 'byTable', { notesOnList: true }))).toContain('1 Ana Owes us money');
  });

  test.each(['floorPlan', 'byTable', 'alphabetical', 'meals'])('%s says when it was printed', (kind) => {
    expect(textOf(html(dinner, kind))).toContain('Printed June 11, 2027, 09:05');
  });

  test('every page carries the event, its date and its number', () => {
    const pages = pagesOf(html({ ...banquet(30), event: dinner.event }, 'byTable', { language: 'es' })).map(
      textOf,
    );
    expect(pages.length).toBeGreaterThan(2);
    pages.forEach((page, index) =>
      expect(page).toMatch(
        new RegExp(`Dinner Lista por mesa · 12 de junio de 2027 .* Página ${index + 1} de ${pages.length}$`),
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

  test('cards and tents can be limited to chosen tables', () => {
    const order = { tableIds: new Set(['t1']) };
    expect(textOf(html(dinner, 'placeCards', {}, order))).toMatch(/^(Ana Table 10 ){2}Print at 100%/);
    expect(pagesOf(html(dinner, 'tents', {}, order)).map(textOf)).toEqual([
      expect.stringMatching(/^Table 10 /),
    ]);
  });

  test.each([
    ['A4', 4, 3],
    ['A3', 9, 8],
    ['Letter', 4, 3],
    ['Tabloid', 9, 8],
  ])('%s holds %i cards upright and %i on its side', (paper, ...counts) => {
    const firstSheets = ORIENTATIONS.map(
      (orientation) => pagesOf(html(banquet(1), 'placeCards', { paper, orientation }))[0],
    );
    expect(firstSheets.map((sheet) => new Set(sheet.match(/Guest\d/g)).size)).toEqual(counts);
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
