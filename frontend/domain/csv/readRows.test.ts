import { LANGUAGES } from '@/constants/languages';
import { MEALS, STATUSES } from '@/domain/event/schema';
import { translator } from '@/locales';
import { times } from '@/testing/buildEvent';

import { mapColumn } from './mapping';
import { read } from './testing/importText';

const guestsIn = (content) =>
  read(content)
    .rows.flatMap(({ people, faults }) => (faults.length > 0 ? [] : people))
    .map((guest) =>
      [guest.firstName, guest.lastName, guest.group, guest.reply, guest.meal]
        .map((part) => part ?? '')
        .join('|'),
    );
const faultsIn = (content, meanings) =>
  read(content, meanings && { meanings }).rows.flatMap((row) =>
    row.faults.map((fault) => `${row.number} ${fault.kind}`),
  );

const HEADER = 'First name,Last name,Group,Status,Meal';
const BODY = 'Inès,Roux,Family,confirmed,vegan\nOmar,Haddad,Work,absent,halal\n';
const CLEAN = `${HEADER}\n${BODY}`;
const GUESTS = ['Inès|Roux|Family|confirmed|vegan', 'Omar|Haddad|Work|absent|halal'];

describe('a file as people save it reads like a clean one', () => {
  test.each(
    Object.entries({
      clean: CLEAN,
      semicolons: CLEAN.replaceAll(',', ';'),
      tabs: CLEAN.replaceAll(',', '\t'),
      'byte-order mark and CRLF': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`,
      CR: CLEAN.replaceAll('\n', '\r'),
      'sep= line': `sep=;\n${CLEAN.replaceAll(',', ';')}`,
      'quotes and spaces': CLEAN.replace(/[^,\n]+/g, ' " $&\u00a0" '),
      'separate accents': CLEAN.normalize('NFD'),
      'title with commas above semicolons': `Guests, June 12, 2027\n\n${CLEAN.replaceAll(',', ';')}`,
      'title that is a heading': `Guests\n${CLEAN}`,
      'export details': `Event name,Roux wedding\nExported,2027-01-01\n${CLEAN}`,
      'two header rows': `Guest,,,Reply,\n${CLEAN}`,
      'empty rows': `\n${HEADER}\n,,,,\n  \n${BODY},,,,\n`,
      'header in capitals': `${HEADER.toUpperCase().replaceAll(' ', '_')}\n${BODY}`,
      'header repeated': `${HEADER}\n${BODY.replace('\n', `\n${HEADER}\n`)}`,
      'ruled lines': `${HEADER}\n---,---\n${BODY}======`,
      'a column named only in the title': `List,,,,,Age\n${HEADER}\n${BODY.replaceAll('\n', ',30\n')}`,
      'a total': `${CLEAN}Total,2`,
      'no header': BODY,
      'no header, under a title': `Our guest list,,,,\n\n${BODY}`,
      'Chinese commas': CLEAN.replaceAll(',', '，'),
      'no header, numbered, with e-mail': BODY.replace(/^(.+)$/gm, '1,$1,a@example.com'),
      'other columns': `Emergency contact first name,RSVP date,${HEADER}\n${BODY.replace(/^(?=.)/gm, 'Sam,2027-01-01,')}`,
    }),
  )('%s', (_, text) => expect(guestsIn(text)).toEqual(GUESTS));
});

describe('name columns', () => {
  test.each([
    ['Nom;Prénom\nRoux;Inès', ['Inès|Roux|||']],
    ['Nombre,Apellidos\nAna Sofía,Gil', ['Ana Sofía|Gil|||']],
    ['Name,Surname\nTom,Lee', ['Tom|Lee|||']],
    ['姓,名\n王,芳', ['芳|王|||']],
    ['王,芳', ['芳|王|||']],
    ['Nom\nInès Roux', ['Inès|Roux|||']],
    ['Our party\nName\nRoux, Inès\nLee, Tom', ['Inès|Roux|||', 'Tom|Lee|||']],
    ['Guests\nName\nTom Lee', ['Tom|Lee|||']],
    ['Tom Lee\nRoux, Inès\nOmar', ['Tom|Lee|||', 'Inès|Roux|||', 'Omar||||']],
    ['Tom Lee,Work,yes', ['Tom|Lee|Work|confirmed|']],
    ['Tom\nGuest\nOmar', ['Tom||||', 'Guest||||', 'Omar||||']],
    ['Tom,Lee,Work\nGuest,Lee,Family', ['Tom|Lee|Work||', 'Guest|Lee|Family||']],
    ['Timestamp,What is your name?,Will you attend?\n1/2/2027,Tom Lee,Yes', ['Tom|Lee||confirmed|']],
    ['Guest,Group\nTom Lee,Work', ['Tom|Lee|Work||']],
    ['Guest,Shoe size\nTom Lee,9', ['Tom|Lee|||']],
    ['First name,Last name,Group\nTom', ['Tom||||']],
  ])('%j', (text, guests) => expect(guestsIn(text)).toEqual(guests));

  test('a name is fed by one column, and circles by any number', () => {
    expect(mapColumn({ 0: 'firstName', 1: 'group' }, 1, 'firstName')).toEqual({ 1: 'firstName' });
    expect(mapColumn({ 0: 'firstName', 1: 'group' }, 1, 'ignore')).toEqual({ 0: 'firstName' });
    expect(mapColumn({ 0: 'circles' }, 1, 'circles')).toEqual({ 0: 'circles', 1: 'circles' });
  });
});

describe('statuses and meals', () => {
  test.each(LANGUAGES)("the app's own words in %s are understood", (language) => {
    const t = translator(language);
    const pairs = STATUSES.flatMap((status) => MEALS.map((meal) => [status, meal]));
    const lines = pairs.map(
      ([status, meal]) => `Tom,${t(`common.status.${status}`)},${t(`common.meal.${meal}`)}`,
    );
    expect(guestsIn(['Name,Status,Meal', ...lines].join('\n'))).toEqual(
      pairs.map((pair) => `Tom|||${pair.join('|')}`),
    );
  });

  test('reply words are understood in any case', () => {
    const replies = ['ATTENDING', 'Regret', 'no response', 'Yes.', 'No', 'maybe', 'Confirmé(e)', 'n/a'];
    const { rows } = read(['Name,RSVP', ...replies.map((reply) => `Tom,${reply}`)].join('\n'));
    expect(rows.map((row) => row.people[0].reply)).toEqual([
      'confirmed',
      'absent',
      null,
      'confirmed',
      'absent',
      'maybe',
      'confirmed',
      null,
    ]);
  });

  test('any other word is an error until the planner explains it, once', () => {
    const text = 'Name,Meal\nTom,Beef\nOmar,BEEF\nInès,Fish';
    expect(faultsIn(text)).toEqual(['2 meal', '3 meal', '4 meal']);
    expect([...read(text).unknownWords.meal.values()]).toEqual(['Beef', 'Fish']);
    expect(faultsIn(text, { status: new Map(), meal: new Map([['beef', 'standard']]) })).toEqual(['4 meal']);
  });
});

test('bad rows carry the number that a spreadsheet shows', () => {
  const text = `Title\n\nFirst name,Last name,Notes\nTom,Lee,"two\nlines"\n\n-,Gil\n${'x'.repeat(121)}\nAna,Gil,late, sorry`;
  expect(faultsIn(text)).toEqual(['6 noFirstName', '7 longName', '8 extraCells']);
});

test('a cell far past any limit is flagged without being read', () => {
  expect(faultsIn(`Name,Diet\nTom,"${'(a, '.repeat(200_000)}"`)).toEqual(['2 longNote']);
});

test('two cells under a lone heading are flagged, not turned round', () => {
  expect(faultsIn('Guests\nTom,Lee')).toEqual(['2 extraCells']);
});

test('what may be a title above a list with no header is flagged', () => {
  expect(faultsIn('Summer dinner\n\nTom,Lee')).toEqual(['1 title']);
  expect(faultsIn('Exported: today\nTom,Lee')).toEqual(['1 title']);
  expect(faultsIn('Omar\nTom,Lee')).toEqual([]);
});

describe('refusals', () => {
  const list = (rows) => `Name\n${times(rows, (index) => `Tom ${index}`).join('\n')}`;

  test.each(
    [
      ['workbook', Buffer.from('PK\x03\x04zip')],
      ['workbook', Buffer.from([0xd0, 0xcf, 0x11, 0xe0, 0xa1])],
      ['notUtf8', Buffer.from(CLEAN, 'latin1')],
      ['notUtf8', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
      ['tooBig', Buffer.alloc(5_000_001, 'a')],
      ['tooManyRows', list(2001)],
      ['tooManyRows', list(90_000)],
      ['tooManyColumns', 'Tom,'.repeat(201)],
      ['empty', ''],
      ['empty', `${HEADER}\n,,,,`],
      ['noNameColumn', 'Surname,Status\nLee,yes'],
    ].map(([cause, content]) => ({ cause, content })),
  )('$cause', ({ cause, content }) => {
    expect(() => read(content)).toThrow(`csvImport.refused.${cause}`);
  });

  test('the limit itself is accepted', () => expect(guestsIn(list(2000))).toHaveLength(2000));
});
