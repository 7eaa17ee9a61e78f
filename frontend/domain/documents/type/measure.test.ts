import GLYPH_WIDTHS from './glyphWidths.json';
import { faceFor, FACES } from './measure';

const range = (from, to) =>
  Array.from({ length: to - from + 1 }, (_, index) => String.fromCodePoint(from + index));
const lettersOf = (face) => Object.values(GLYPH_WIDTHS[face]).join('');

test.each(FACES)(
  'every Latin, Greek and Cyrillic letter asked for in %s is set in a face that has it',
  (face) => {
    const letters = [
      ...range(0xc0, 0x24f),
      ...range(0x1e00, 0x1eff),
      ...range(0x386, 0x3ce),
      ...range(0x400, 0x45f),
    ];
    const lacking = letters.filter(
      (letter) => /\p{L}/u.test(letter) && !lettersOf(faceFor(`a${letter}`, face)).includes(letter),
    );
    expect(lacking).toEqual([]);
  },
);

test('a line keeps its face unless that lacks one of its letters', () => {
  for (const face of FACES) expect(faceFor('Nguyễn Żółć Işık Ολγα Ольга', face)).toBe(face);
  expect(faceFor('Baƙo', 'bold')).toBe('serif');
});
