import * as fc from 'fast-check';

import { translator } from '@/locales';
import { buildEvent, times } from '@/testing/buildEvent';
import { planColours } from '@/theme/plan';

import { aim, middleOf, toScreen } from '../camera';
import { boxAround, boxesMeet } from '../geometry';
import { findMisplaced } from '../misplaced';
import { chairPositions } from '../tableLayout';
import { anyTable, SEEDED } from '../testing/arbitraries';
import { drawDotSample } from './drawLegend';
import { drawPlan } from './drawPlan';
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
const pathIn = ({ primitives }, colour) =>
  primitives.find(({ type, fill }) => type === 'path' && fill === colour);
const seated = (count, make = () => ({})) =>
  times(count, (index) => ({ tableId: 't1', seatIndex: index, ...make(index) }));

test('detail follows zoom: a label, then dots, then names', () => {
  const doc = buildEvent({ tables: [{}], guests: seated(7, (index) => ({ firstName: `Ana${index}` })) });
  expect(wordsOf(draw(doc, 0.13))).toEqual(['1', '7/8']);
  expect(pathIn(draw(doc, 0.13), colours.confirmed)).toBeUndefined();
  expect(wordsOf(draw(doc, 0.4))).toEqual(['Table 1', '7/8']);
  expect(pathIn(draw(doc, 0.4), colours.confirmed).d.match(/M/g)).toHaveLength(7);
  expect(wordsOf(draw(doc, 0.8, { names: { size: 12 } }))).toContain('Ana6');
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

test('no two texts overlap, and on paper a name is whole or reported', () => {
  const names = fc.array(fc.constantFrom('Li', 'Ana', 'Maximiliana', 'Jean-Baptiste', '欧阳娜娜'), {
    minLength: 30,
    maxLength: 30,
  });
  const scales = fc.double({ min: 0.6, max: 1.4, noNaN: true });
  fc.assert(
    fc.property(
      anyTable,
      names,
      scales,
      fc.constantFrom('screen', 'paper'),
      (table, firstNames, scale, medium) => {
        const guests = seated(table.seats, (index) => ({
          firstName: firstNames[index],
          lastName: `Okafor${index}x`,
        }));
        const drawing = draw(buildEvent({ tables: [table], guests }), scale, { medium, names: { size: 12 } });
        const boxes = textsOf(drawing).map(({ x, y, text, size, bold }) =>
          boxAround({ x, y: y - 0.35 * size }, { width: textWidth(text, size, bold), height: size }),
        );
        expect(
          boxes.filter((box, index) => boxes.slice(0, index).some((other) => boxesMeet(box, other))),
        ).toEqual([]);
        const written = wordsOf(drawing).filter((text) => /Okafor\d+x/.test(text)).length;
        if (medium === 'paper') expect(written + drawing.namesLeftOut.length).toBe(table.seats);
      },
    ),
    SEEDED,
  );
});

test('paper shows no status, lock, pin or issue', () => {
  const guests = seated(3, (index) => ({ status: index ? 'pending' : 'confirmed', locked: index === 2 }));
  const marked = buildEvent({
    tables: [{ locked: true, pinned: true }],
    guests,
    room: { width: 450, depth: 450 },
  });
  const plain = buildEvent({ tables: [{}], guests: seated(3), room: marked.room });
  const marks = { issueTableIds: new Set(['t1']), misplaced: findMisplaced(marked) };
  expect(draw(marked, 0.5, { medium: 'paper', ...marks })).toEqual(draw(plain, 0.5, { medium: 'paper' }));
  for (const ink of ['pending', 'locked', 'warning', 'danger'])
    expect(pathIn(draw(marked, 0.5, marks), colours[ink])).toBeDefined();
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
  expect(draw(doc, 0.2).primitives.filter(({ type }) => type === 'path').length).toBeLessThan(5);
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
