import * as fc from 'fast-check';

import { fitText, heightOf, setName, widest, wrap, wrapEvenly } from './lines';
import { FACES, textWidth } from './measure';

const names = fc
  .array(fc.constantFrom(...'WMilae-  éñŁ王小明·Ж', 'e\u0301', '👩‍👧'), {
    minLength: 1,
    maxLength: 120,
    size: 'max',
  })
  .map((letters) => `A${letters.join('')}`);
const squeezed = (text) => text.replaceAll(' ', '');

test('fitted text keeps every character and stays in its box', () => {
  const box = fc.record({
    width: fc.integer({ min: 60, max: 800 }),
    height: fc.integer({ min: 12, max: 200 }),
  });
  fc.assert(
    fc.property(names, fc.constantFrom(...FACES), box, (name, face, { width, height }) => {
      const fitted = fitText(name, face, 40, { width, height });
      expect(squeezed(fitted.lines.join(''))).toBe(squeezed(name));
      expect(widest(fitted.lines, face, fitted.size)).toBeLessThan(width + 0.01);
      expect(heightOf(fitted)).toBeLessThan(height + 0.01);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a slightly long name shrinks, and a very long one wraps', () => {
  const box = { width: 190, height: 54 };
  const slightly = fitText('Charlotte Whitfield', 'serif', 27, box);
  expect(slightly.lines).toEqual(['Charlotte Whitfield']);
  expect(slightly.size).toBeLessThan(27);
  expect(fitText('Charlotte Whitfield-Hughes de Vere', 'serif', 27, box).lines).toHaveLength(2);
});

test('lines break at spaces first, then at hyphens, and between Chinese characters', () => {
  const within = (text, room) => wrap(text, 'serif', 10, textWidth(room, 'serif', 10));
  expect(within('Ana Jean-Baptiste', 'Jean-Baptiste')).toEqual(['Ana', 'Jean-Baptiste']);
  expect(within('Jean-Baptiste', 'Jean-Bap')).toEqual(['Jean-', 'Baptiste']);
  expect(within('欧阳建国', '欧阳')).toEqual(['欧阳', '建国']);
  expect(within('Ana\r\n\tMartin', 'Ana Martin')).toEqual(['Ana Martin']);
});

test('an accent or an emoji is never split', () => {
  expect(wrap('e\u0301e\u0301👩‍👧', 'serif', 10, 1)).toEqual(['e\u0301', 'e\u0301', '👩‍👧']);
});

test('centred text leaves no word alone on its last line', () => {
  const width = textWidth('Ana Ana Ana Ana Ana', 'serif', 10);
  expect(wrapEvenly('Ana Ana Ana Ana Ana Ana', 'serif', 10, width)).toEqual(['Ana Ana Ana', 'Ana Ana Ana']);
});

describe('a name in a column', () => {
  const inColumn = (name, width) => setName(name, 'serif', { usual: 12, least: 10.5, width });

  test('is measured truly in Cyrillic and Greek', () => {
    expect(inColumn('Ольга Колесникова', 110)).toEqual({ lines: ['Ольга Колесникова'], size: 12 });
    expect(inColumn('Νίκος Παπαδόπουλος', 110).lines).toHaveLength(1);
  });

  test('breaks at a space, and its next line is indented', () => {
    const { lines, size, indent } = inColumn('Ольга Колесникова', 80);
    expect([lines, size]).toEqual([['Ольга', 'Колесникова'], 12]);
    expect(indent).toBeGreaterThan(8);
  });

  test('gives up its indent before a word is broken', () => {
    const width = textWidth('Featherstonehaugh', 'serif', 7.2);
    expect(inColumn('Patrick Featherstonehaugh', width).lines).toEqual(['Patrick', 'Featherstonehaugh']);
  });

  test('shrinks as far as 7 pt before a word is broken', () => {
    expect(inColumn('Ольга Колесникова', 50).lines).toEqual(['Ольга', 'Колесникова']);
    const tight = inColumn('Ольга Колесникова', 30);
    expect(tight.size).toBeCloseTo(7, 0);
    expect(squeezed(tight.lines.join(''))).toBe('ОльгаКолесникова');
  });
});
