import * as fc from 'fast-check';

import { translator } from '@/locales';
import { buildEvent, times } from '@/testing/buildEvent';
import { planColours } from '@/theme/plan';

import { fullName } from '../../guests/names';
import { aim, fitCamera, middleOf, toScreen } from '../camera';
import { colouringBy } from '../colouring';
import { disc, fromFrame, gapBetween } from '../geometry';
import { hitTest } from '../hitTest';
import { planBounds } from '../items';
import { findMisplaced } from '../misplaced';
import { chairPositions } from '../tableLayout';
import { anyTable, SEEDED } from '../testing/arbitraries';
import { closeUpOf } from './closeUp';
import { drawDotSample } from './drawLegend';
import { drawPlan } from './drawPlan';
import { FIGURES } from './glyphs';
import { EMPTY_LOOK, nthLook, PLAIN_LOOK, replyLook } from './looks';
import { balanceLines, textWidth } from './textWidth';

const colours = planColours.light;
const frame = { width: 3000, height: 3000 };
const cameraOn = (doc, scale) => aim(doc.tables[0], middleOf(frame), scale);
const draw = (doc, scale, view = {}) =>
  drawPlan(doc, {
    camera: cameraOn(doc, scale),
    frame,
    medium: 'screen',
    colours,
    t: translator('en'),
    ...view,
  });
const textsOf = ({ primitives }) => primitives.filter(({ type }) => type === 'text');
const wordsOf = (drawing) => textsOf(drawing).map(({ text }) => text);
/** Reads back the figures that are drawn as strokes, telling them by their commands and signs. */
function figuresOf({ primitives }) {
  const signature = (d) => d.replace(/[^a-z-]/g, '');
  const known = new Map(Object.entries(FIGURES).map(([figure, d]) => [signature(d), figure]));
  return primitives
    .filter(({ stroke }) => stroke === colours.text || stroke === colours.quietText)
    .flatMap(({ d }) => d.split(/M[^m]*/).slice(1))
    .map((glyph) => known.get(signature(glyph)) ?? '?')
    .join('');
}
const shapeOfText = ({ x, y, rotation = 0, text, size, bold }) => ({
  ...fromFrame({ x, y, rotation }, { x: 0, y: -0.35 * size }),
  rotation,
  width: textWidth(text, size, bold),
  height: size,
});
const overlapping = (shapes) =>
  shapes.filter((shape, index) => shapes.slice(0, index).some((other) => gapBetween(shape, other) < -0.2));
const anyNames = fc.array(
  fc.record({
    firstName: fc.constantFrom('Li', 'Ana', 'Maximiliana', 'Jean-Baptiste', '娜娜'),
    lastName: fc.constantFrom(null, '欧阳', 'Okafor', 'de la Cruz', 'Fernández García'),
  }),
  { minLength: 12, maxLength: 12 },
);
const pathIn = ({ primitives }, colour) =>
  primitives.find(({ type, fill }) => type === 'path' && fill === colour);
const seated = (count, make = () => ({})) =>
  times(count, (index) => ({ tableId: 't1', seatIndex: index, ...make(index) }));

test('detail follows zoom: a number, then dots, then names', () => {
  const doc = buildEvent({ tables: [{}], guests: seated(7, (index) => ({ firstName: `Ana${index}` })) });
  expect(figuresOf(draw(doc, 0.13))).toBe('17/8');
  expect(pathIn(draw(doc, 0.13), colours.confirmed)).toBeUndefined();
  expect(wordsOf(draw(doc, 0.4))).toEqual(['Table 1', '7/8']);
  expect(pathIn(draw(doc, 0.4), colours.confirmed).d.match(/M/g)).toHaveLength(7);
  expect(wordsOf(draw(doc, 0.8, { names: true }))).toContain('Ana6');
});

test('each dot is drawn at its chair, those of an overfull table too', () => {
  fc.assert(
    fc.property(anyTable, fc.nat(3), (table, extra) => {
      const doc = buildEvent({ tables: [table], guests: seated(table.seats + extra) });
      const dots = [...pathIn(draw(doc, 1), colours.confirmed).d.matchAll(/M(\S+) (\S+?)a(\S+)/g)];
      expect(dots).toHaveLength(table.seats + extra);
      chairPositions(doc.tables[0], dots.length).forEach((chair, index) => {
        const [left, top, radius] = dots[index].slice(1).map(Number);
        const at = toScreen(cameraOn(doc, 1), chair);
        expect(Math.hypot(left + radius - at.left, top - at.top)).toBeLessThan(0.2);
      });
    }),
    SEEDED,
  );
});

test('no two texts overlap', () => {
  fc.assert(
    fc.property(
      anyTable,
      anyNames,
      fc.double({ min: 0.25, max: 1.4, noNaN: true }),
      (table, names, scale) => {
        const doc = buildEvent({
          tables: [table],
          guests: seated(table.seats, (index) => names[index % names.length]),
        });
        expect(overlapping(textsOf(draw(doc, scale, { names: true })).map(shapeOfText))).toEqual([]);
      },
    ),
    SEEDED,
  );
});

test('a close-up has every name whole, none on another, and on a phone all of them in view up to 12 seats', () => {
  const phone = { width: 382, height: 380 };
  fc.assert(
    fc.property(anyTable, fc.integer({ min: 1, max: 12 }), anyNames, (form, seats, names) => {
      const table = { ...form, seats, width: null, height: null };
      const doc = buildEvent({ tables: [table], guests: seated(seats, (index) => names[index]) });
      const closeUp = closeUpOf(doc.tables[0], doc.guests, phone);
      const texts = textsOf(draw(doc, closeUp.scale, { closeUp }));
      const letters = texts.map(({ text }) => text.replaceAll(' ', '')).join('');
      for (const guest of doc.guests) expect(letters).toContain(fullName(guest).replaceAll(' ', ''));
      expect(overlapping(texts.map(shapeOfText))).toEqual([]);
      expect(fitCamera(closeUp.box, phone).scale).toBeGreaterThanOrEqual(closeUp.scale);
    }),
    SEEDED,
  );
});

test.each([
  ['U', 40, 'both'],
  ['U', 40, 'one'],
  ['L', 20, 'both'],
  ['T', 24, 'both'],
  ['E', 100, 'both'],
  ['rect', 30, 'ends'],
  ['round', 30, 'both'],
])('the close-up of a large table has every name whole: %s for %i, %s', (shape, seats, sides) => {
  const guests = seated(seats, (index) => ({ firstName: 'Carmen', lastName: `Okafor${index}` }));
  const doc = buildEvent({ tables: [{ shape, seats, sides }], guests });
  const closeUp = closeUpOf(doc.tables[0], doc.guests, { width: 382, height: 380 });
  const words = wordsOf(draw(doc, closeUp.scale, { closeUp }));
  expect(words.filter((text) => /Okafor\d+$/.test(text))).toHaveLength(seats);
  expect(closeUp.scale).toBeLessThan(0.9);
});

test('statuses, locks, pins and issues are marked', () => {
  const guests = seated(3, (index) => ({ status: index ? 'pending' : 'confirmed', locked: index === 2 }));
  const doc = buildEvent({
    tables: [{ locked: true, pinned: true }],
    guests,
    room: { width: 450, depth: 450 },
  });
  const marks = { issueTableIds: new Set(['t1']), misplaced: findMisplaced(doc) };
  for (const ink of ['pending', 'locked', 'warning', 'danger', 'quietText'])
    expect(pathIn(draw(doc, 0.5, marks), colours[ink])).toBeDefined();
});

test("a table's long name never lies on its chairs, nor takes the place of its seat count", () => {
  const doc = buildEvent({ tables: [{ name: 'University friends' }], guests: seated(7) });
  for (const scale of [0.1, 0.14, 0.17, 0.2, 0.25, 0.3, 0.4, 0.6]) {
    const drawing = draw(doc, scale);
    expect(wordsOf(drawing).join(' ')).toContain('University friends');
    expect(wordsOf(drawing).join() + figuresOf(drawing)).toContain('7/8');
    const chairs = chairPositions(doc.tables[0]).map((chair) => {
      const { left, top } = toScreen(cameraOn(doc, scale), chair);
      return disc({ x: left, y: top }, 34 * scale);
    });
    expect(overlapping([...chairs, ...textsOf(drawing).map(shapeOfText)])).toEqual([]);
  }
});

test('every one of 250 tables shows its number on a small phone', () => {
  const doc = buildEvent({
    tables: times(250, (index) => ({ x: (index % 16) * 330, y: Math.floor(index / 16) * 330 })),
  });
  const small = { width: 320, height: 340 };
  const drawing = draw(doc, 1, { frame: small, camera: fitCamera(planBounds(doc), small, 14) });
  expect(figuresOf(drawing)).toHaveLength(times(250, (index) => index + 1).join('').length);
  expect(drawing.primitives.length).toBeLessThan(10);
});

test('a heap of 400 tables takes no more drawing than one of 40', () => {
  const sizeOfHeap = (count) => {
    const doc = buildEvent({ tables: times(count, () => ({ name: 'Same', x: 0, y: 0 })) });
    return JSON.stringify(draw(doc, 0.7, { names: true, misplaced: findMisplaced(doc) })).length;
  };
  expect(sizeOfHeap(400)).toBe(sizeOfHeap(40));
});

test('a chair can be tapped wherever it is drawn', () => {
  fc.assert(
    fc.property(anyTable, fc.double({ min: 0.05, max: 0.4, noNaN: true }), (table, scale) => {
      const doc = buildEvent({ tables: [table], guests: seated(table.seats) });
      const isDrawn = pathIn(draw(doc, scale), colours.confirmed) !== undefined;
      const camera = cameraOn(doc, scale);
      const hits = chairPositions(doc.tables[0]).map((chair) =>
        hitTest(doc, camera, toScreen(camera, chair)),
      );
      expect(hits.map(({ seatIndex }) => seatIndex)).toEqual(
        hits.map((_, index) => (isDrawn ? index : undefined)),
      );
    }),
    SEEDED,
  );
});

test('from afar a table bears the shape of its main circle, and not only its colour', () => {
  const doc = buildEvent({
    circles: [{}, {}],
    tables: [{}],
    guests: seated(5, (index) => ({ circleIds: [index ? 'c2' : 'c1'] })),
  });
  const drawing = draw(doc, 0.1, { colouring: colouringBy(doc, 'circle', translator('en')) });
  const [first, second] = colours.categories;
  expect(drawing.primitives.map(({ stroke }) => stroke)).toEqual(expect.arrayContaining([first, second]));
  expect(pathIn(drawing, first)).toBeUndefined();
  expect(pathIn(drawing, second).d.match(/l/g)).toHaveLength(2);
});

test('dots differ in shape, not only in colour', () => {
  const looks = [EMPTY_LOOK, PLAIN_LOOK, replyLook('pending'), ...times(16, nthLook)];
  const outlines = looks.flatMap((look) =>
    [false, true].map((locked) =>
      drawDotSample(look, 20, colours, locked)
        .map(({ d, fill }) => `${d} ${Boolean(fill)}`)
        .join(),
    ),
  );
  expect(new Set(outlines).size).toBe(2 * looks.length);
});

test('what is out of view is not drawn, and hundreds of tables share a few paths', () => {
  const doc = buildEvent({
    tables: times(300, (index) => ({ x: (index % 20) * 300, y: Math.floor(index / 20) * 300 })),
  });
  expect(draw(doc, 0.2).primitives.filter(({ type }) => type === 'path').length).toBeLessThan(10);
  expect(wordsOf(draw(doc, 2.5))).not.toContain('Table 300');
});

test('lines break at spaces and hyphens, and anywhere in Chinese', () => {
  expect(balanceLines('Ana de la Cruz', 2)).toEqual(['Ana de', 'la Cruz']);
  expect(balanceLines('Jean-Baptiste', 2)).toEqual(['Jean-', 'Baptiste']);
  expect(balanceLines('新娘家人', 2)).toEqual(['新娘', '家人']);
});

test('a name too wide for an upright long table stands past its end, not over its chairs', () => {
  const doc = buildEvent({ tables: [{ name: 'Grandparents', shape: 'rect', seats: 20, rotation: 90 }] });
  const name = textsOf(draw(doc, 0.3)).find(({ text }) => text.startsWith('Grandparents'));
  const lowest = Math.max(
    ...chairPositions(doc.tables[0]).map((chair) => toScreen(cameraOn(doc, 0.3), chair).top),
  );
  expect(name.y - name.size).toBeGreaterThan(lowest + 23 * 0.3);
});
