import { buildEvent, times } from '@/testing/buildEvent';

import { TABLE_SHAPES } from '../../floorPlan/shapes';
import { banquet, dinner, html, linesOf, pagesOf, plated, seat, textOf } from '../testing/printed';

const plan = (doc, settings) => html(doc, 'floorPlan', settings);
const names = (markup) => linesOf(markup).filter(({ text }) => text.startsWith('Guest'));
const isListed = (markup) => /Table 1 1 Guest0x 2 Guest1x/.test(textOf(markup));
/** The length that the metric scale bar gives a metre, in points. */
function metreOn(page) {
  const [, points, metres] = /v3\.5h([\d.]+)v-3\.5"[^>]*><\/path><text[^>]*>([\d.]+) m</.exec(page);
  return Math.round((10 * points) / metres) / 10;
}

function expectEachNameOnce(markup, count) {
  expect(names(markup)).toHaveLength(count);
  expect(new Set(names(markup).map(({ text }) => text)).size).toBe(count);
  expect(Math.min(...names(markup).map(({ size }) => size))).toBeGreaterThanOrEqual(7);
}

describe('on one sheet', () => {
  test('a small room has its names at the chairs, a legend and a scale bar', () => {
    const pages = pagesOf(plan(banquet(2)));
    expect(pages).toHaveLength(1);
    expect(isListed(pages[0])).toBe(false);
    expectEachNameOnce(pages[0], 20);
    expect(textOf(pages[0])).toMatch(/Taken chair Empty chair [\d.]+ m/);
  });

  test.each(TABLE_SHAPES)('a table of shape %s has its names at the chairs', (shape) => {
    const guests = times(16, (index) => ({ firstName: `Guest${index}x`, ...seat('t1', index) }));
    const markup = plan(buildEvent({ tables: [{ shape, seats: 16 }], guests }));
    expect(isListed(markup)).toBe(false);
    expectEachNameOnce(markup, 16);
  });

  test.each([
    ['A4', 20, 595.28 * 841.89],
    ['Letter', 20, 612 * 792],
    ['A3', 45, 841.89 * 1190.55],
    ['Tabloid', 45, 792 * 1224],
  ])(
    '%s lists the guests of %i tables of ten beside a room of two fifths of the page',
    (paper, tables, pageArea) => {
      const long = (index) => `Guest${index}x${index < 2 ? '' : ' Kowalski'}`;
      for (const orientation of ['portrait', 'landscape'])
        for (const [width, depth] of [
          [3000, 3000],
          [3000, 4200],
          [5200, 2900],
        ]) {
          const grid = banquet(tables, long, 7);
          const moved = grid.tables.map((table) => ({ ...table, x: table.x + 300, y: table.y + 300 }));
          const markup = plan({ ...grid, tables: moved, room: { width, depth } }, { paper, orientation });
          expect(pagesOf(markup)).toHaveLength(1);
          expect(isListed(markup)).toBe(true);
          expectEachNameOnce(markup, tables * 10);
          expect((width * depth * (metreOn(markup) / 100) ** 2) / pageArea).toBeGreaterThan(0.398);
        }
    },
  );

  test('past that, the room stays on the first page and the lists follow', () => {
    const markup = plan(banquet(80));
    const [first, ...rest] = pagesOf(markup);
    expect(textOf(first)).toContain('79 80');
    expect(rest.length).toBeGreaterThan(0);
    expect(rest.join()).not.toContain('Taken chair');
    expectEachNameOnce(markup, 800);
  });

  test('a long room is as large on an upright page as on one that lies', () => {
    const doc = { ...dinner, room: { width: 3000, depth: 1000 } };
    const [upright, lying] = ['portrait', 'landscape'].map((orientation) =>
      metreOn(plan(doc, { orientation })),
    );
    expect(upright / lying).toBeGreaterThan(0.9);
  });

  test('a typed name is printed as typed, after a letter where it does not fit on its table', () => {
    const doc = banquet(20);
    const typed = ['Table 007', 'Mesa 4', 'The cousins from Saint-Rémy-de-Provence'];
    const tables = doc.tables.map((table, at) =>
      at > 16 ? { ...table, name: typed[at - 17], nameTyped: true } : table,
    );
    const text = textOf(plan({ ...doc, tables }));
    for (const heading of [
      'Table 007 1 Guest170x',
      'Mesa 4 1 Guest180x',
      `A · ${typed[2]} 1 Guest190x`,
      'Table 4 1 Guest30x',
    ])
      expect(text.replaceAll('- ', '-')).toContain(heading);
  });

  test('marks and their legend show only when asked for', () => {
    expect(textOf(plan(plated))).not.toMatch(/Vegan|Allergy|!/);
    const text = textOf(plan(plated, { mealsOnPlan: true }));
    expect(text).toMatch(/Mei b ! Luis VG a/);
    expect(text).toContain('! Allergy (1) VG Vegan (2) a Risotto (2) b Beef (1)');
  });

  test('status and locks leave no trace', () => {
    const guests = dinner.guests.map((guest) =>
      guest.tableId ? { ...guest, status: 'confirmed', locked: false } : guest,
    );
    expect(plan({ ...dinner, guests })).toBe(plan(dinner));
  });
});

test('enlarged areas follow an overview that points to them, all at one scale', () => {
  const markup = plan(banquet(41), { planLayout: 'areas' });
  const [overview, ...details] = pagesOf(markup);
  expect(names(overview)).toEqual([]);
  details.forEach((_, index) => expect(textOf(overview)).toContain(`p. ${index + 2}`));
  expect(new Set(details.map(metreOn)).size).toBe(1);
  expect(isListed(markup)).toBe(false);
  expectEachNameOnce(markup, 410);
});

test('the set-up sheet has dimensions and a count of the furniture, and no guest', () => {
  const doc = buildEvent({
    room: { width: 2400, depth: 1200 },
    tables: [{}, {}, { shape: 'U', seats: 24, name: 'Family', x: 1400, y: 800 }, {}],
    roomElements: [{ kind: 'roundItem', name: 'Cake', width: 90, height: 90 }],
    guests: [{ ...seat('t1', 0), allergies: 'Nuts' }],
  });
  const pages = pagesOf(plan(doc, { planLayout: 'setUp', mealsOnPlan: true })).map(textOf);
  expect(pages).toHaveLength(1);
  expect(pages[0]).not.toMatch(/guest|allergy|!/i);
  for (const words of [
    '24 m · 78.7 ft',
    '12 m · 39.4 ft',
    'Tables 4 Chairs 48',
    '1 × U shape',
    '24 chairs · Both sides Family',
    '3 × Round Ø 152 cm · Ø 60 in 8 chairs No. 1–2, 4',
    '1 × Cake Ø 90 cm',
  ])
    expect(pages[0]).toContain(words);
});
