import { byInitial, filedName } from './alphabet';

const filed = (language, ...names) =>
  byInitial(
    names.map(([firstName, lastName = null]) => ({ firstName, lastName })),
    language,
  ).map(({ letter, guests }) => `${letter}: ${guests.map(filedName).join(' | ')}`);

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

test('Chinese is filed by pinyin, with family names read as family names', () => {
  expect(
    filed(
      'zh-Hans',
      ['伟', '张'],
      ['静', '曾'],
      ['明', '李'],
      ['强', '陈'],
      ['娜', '单'],
      ['安琪'],
      ['Tom', 'Baker'],
    ),
  ).toEqual(['A: 安琪', 'B: Baker, Tom', 'C: 陈强', 'L: 李明', 'S: 单娜', 'Z: 曾静 | 张伟']);
});

test('a name that was pasted with a title is filed under its last word', () => {
  expect(filed('en', ['Dr.', 'Alan Grant, Jr.'], ['Mr.', '& Mrs. Thompson'], ['Mme', 'Roux'])).toEqual([
    'G: Grant, Dr. Alan, Jr.',
    'R: Roux, Mme',
    'T: Thompson, Mr. & Mrs.',
  ]);
});
