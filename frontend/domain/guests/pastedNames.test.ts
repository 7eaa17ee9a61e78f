import { readPastedNames } from './pastedNames';
import { splitName } from './splitName';

const shown = ({ firstName, lastName }) => `${firstName}|${lastName ?? ''}`;

test.each([
  ['Noah', 'Noah|'],
  ['  María   Núñez de la Vega ', 'María|Núñez de la Vega'],
  ['Petrov, Elena', 'Elena|Petrov'],
  ['de la Vega,Ana Sofía', 'Ana Sofía|de la Vega'],
  ['John Smith, Jr.', 'John|Smith, Jr.'],
  ['Smith, John, III', 'John|Smith, III'],
  ['Ana,', 'Ana|'],
  ['王小明', '王小明|'],
  ['李\u3000娜', '李娜|'],
  ['欧阳 娜娜', '欧阳 娜娜|'],
])('%j is split as %s', (text, name) => expect(shown(splitName(text))).toBe(name));

test.each(
  Object.entries({
    plain: 'Ana Gil\n\nTom Lee',
    'CRLF and stray spaces': '\ufeff Ana\u00a0 Gil \r\n \r\n\tTom Lee\u200b\t\r\n',
    bullets: '• Ana Gil\n---\n- Tom Lee',
    numbers: '1. Ana Gil,\n2) Tom Lee;',
    'two columns': 'Ana\tGil\nTom\tLee\n\t\n',
    'columns and lines mixed': 'Ana\tGil\nTom Lee',
    'columns with a header': 'Nom\tPrénom\nGil\tAna\nLee\tTom',
    'other columns': '1\tAna Gil\tyes\ta@example.com\n2\tLee, Tom\tno\t',
  }),
)('pasted text: %s', (_, text) => expect(readPastedNames(text).map(shown)).toEqual(['Ana|Gil', 'Tom|Lee']));

test('too many lines, or too long a line, are refused', () => {
  expect(readPastedNames('Ana\n'.repeat(2000))).toHaveLength(2000);
  expect(() => readPastedNames('Ana\n'.repeat(2001))).toThrow('guests.bulk.tooMany');
  expect(() => readPastedNames(`Ana\n${'x'.repeat(121)}`)).toThrow('guests.bulk.longLine');
});
