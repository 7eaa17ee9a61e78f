import { LANGUAGES } from '@/constants/languages';
import { translator } from '@/locales';

import { hostNameIn, unnamedCompanion } from './companions';
import { countNamesakes } from './duplicates';
import { foldText, searchFor, textOrder } from './names';

const finds = (query, name) => searchFor(query)(foldText(name));

test.each([
  ['obrien', 'Grace O’Brien'],
  ["o'brien", 'Grace OBrien'],
  ['o brien', "Grace O'Brien"],
  ['Garcia, Ana', 'Ana García'],
  ['jeanluc', 'Jean-Luc Roy'],
  ['jean-luc', 'Jean Luc Roy'],
  ['delavega', 'Ana de la Vega'],
  ['(cousin', 'Tom (cousin)'],
  ['小明，王', '王小明'],
  ['', 'Tom'],
])('%j finds %s', (query, name) => expect(finds(query, name)).toBe(true));

test('a search does not join the end of one word to the next', () => {
  expect(finds('ana', 'Lisa Nash')).toBe(false);
  expect(finds('Garcia, Ana', 'Luis García')).toBe(false);
});

test.each(LANGUAGES)('in %s, Chinese names are listed by pinyin among the others', (language) => {
  const names = ['Amy', '陈强', '李明', '林娜', 'Mia', '单娜', 'Tom', '王芳', 'Zoe', '曾静', '张伟'];
  expect([...names].reverse().sort(textOrder(language))).toEqual(names);
});

test.each(LANGUAGES)('an unnamed companion in %s names their host, and is no duplicate', (language) => {
  const host = { firstName: 'Anne', lastName: 'de Roux' };
  const companions = [1, 1, 2].map((number) => unnamedCompanion(host, number, translator(language)));
  expect(companions.map(({ firstName }) => hostNameIn(firstName))).toEqual(Array(3).fill('Anne de Roux'));
  expect(countNamesakes([], companions)).toBe(0);
});
