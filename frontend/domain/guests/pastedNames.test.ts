import { describeGuests, t } from '@/domain/csv/testing/importText';
import { buildEvent } from '@/testing/buildEvent';

import { addPasted, readPastedNames } from './pastedNames';

const namesIn = (text) => readPastedNames(text, t).flatMap(({ members }) => members);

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
)('pasted text: %s', (_, text) => expect(namesIn(text).map(shown)).toEqual(['Ana|Gil', 'Tom|Lee']));

test('too many lines, or too long a line, are refused', () => {
  expect(namesIn('Ana\n'.repeat(2000))).toHaveLength(2000);
  expect(() => namesIn('Ana\n'.repeat(2001))).toThrow('guests.bulk.tooMany');
  expect(() => namesIn(`Ana\n${'x'.repeat(121)}`)).toThrow('guests.bulk.longLine');
  expect(() => namesIn('Ana +30')).toThrow('csvImport.names.largeParty');
});

test('each line of several is a group of its own, unless a group is chosen for all', () => {
  const lines = readPastedNames('Tom and Amy Reed\nKim Park +1\nLeo\nKim Park +1', t);
  expect(describeGuests(addPasted(buildEvent(), lines, null))).toEqual([
    'Tom Reed | in Tom & Amy Reed',
    'Amy Reed | in Tom & Amy Reed',
    'Kim Park | in Kim Park +1',
    'Guest of Kim Park | in Kim Park +1',
    'Leo',
    'Kim Park | in Kim Park +1 (2)',
    'Guest of Kim Park | in Kim Park +1 (2)',
  ]);
  const { groups, guests } = addPasted(buildEvent(), lines, { name: 'Work' });
  expect(guests.map(({ groupId }) => groupId)).toEqual(Array(7).fill(groups[0].id));
});
