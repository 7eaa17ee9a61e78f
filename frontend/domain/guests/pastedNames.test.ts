import { readPastedNames } from './pastedNames';

const shown = ({ firstName, lastName }) => `${firstName}|${lastName ?? ''}`;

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
