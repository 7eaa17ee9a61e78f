import { LANGUAGES } from '@/constants/languages';

import { byInitial, filedName } from './filing';

const filed = (language, ...names) =>
  byInitial(
    names.map(([firstName, lastName = null]) => ({ firstName, lastName })),
    language,
  ).map(
    ({ letter, guests }) => `${letter}: ${guests.map((guest) => filedName(guest, language)).join(' | ')}`,
  );

test('guests are filed by family name, or by the only name they have, with accents under their letter', () => {
  expect(
    filed(
      'fr',
      ['Zoé', 'Évrard'],
      ['Mamie'],
      ['Ana', 'Eymard'],
      ['Luc', 'Evrard'],
      ['Ola', 'Łata'],
      ['“Bibi”'],
      ['Иван'],
    ),
  ).toEqual([
    'B: “Bibi”',
    'E: Evrard, Luc | Évrard, Zoé | Eymard, Ana',
    'L: Łata, Ola',
    'M: Mamie',
    '#: Иван',
  ]);
});

test('Ñ is a letter of its own in Spanish only', () => {
  const names = [['Ñaki'], ['Nuria']];
  expect(filed('es', ...names)).toEqual(['N: Nuria', 'Ñ: Ñaki']);
  expect(filed('en', ...names)).toEqual(['N: Ñaki | Nuria']);
});

test.each(LANGUAGES)(
  'Chinese is filed by pinyin in %s, with family names read as family names',
  (language) => {
    expect(
      filed(
        language,
        ['伟', '张'],
        ['静', '曾'],
        ['明', '李'],
        ['强', '陈'],
        ['娜', '单'],
        ['安琪'],
        ['Tom', 'Baker'],
      ),
    ).toEqual(['A: 安琪', 'B: Baker, Tom', 'C: 陈强', 'L: 李明', 'S: 单娜', 'Z: 曾静 | 张伟']);
  },
);

test('a name that was pasted with a title is filed under its last word', () => {
  expect(filed('en', ['Dr.', 'Alan Grant, Jr.'], ['Mr.', '& Mrs. Thompson'], ['Mme', 'Roux'])).toEqual([
    'G: Grant, Dr. Alan, Jr.',
    'R: Roux, Mme',
    'T: Thompson, Mr. & Mrs.',
  ]);
});

test('titles and suffixes do not move a name', () => {
  expect(
    filed('en', ['Dr. Martin Luther', 'King Jr.'], ['Lisa', 'King'], ['Dra.', 'Ana García López']),
  ).toEqual(['G: García López, Dra. Ana', 'K: King, Lisa | King, Dr. Martin Luther, Jr.']);
});

test.each([
  ['en', 'D'],
  ['fr', 'L'],
  ['es', 'V'],
])('in %s, "de la Vega" is under %s', (language, letter) => {
  expect(filed(language, ['Ana', 'de la Vega'])).toEqual([`${letter}: de la Vega, Ana`]);
});

test('an unnamed companion follows their host', () => {
  expect(filed('en', ['Guest of Kim Park'], ['Zoe', 'Park'], ['Kim', 'Park'])).toEqual([
    'P: Park, Kim | Guest of Kim Park | Park, Zoe',
  ]);
});
