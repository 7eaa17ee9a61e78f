import { LANGUAGES } from '@/constants/languages';

import { CATALOGUES, translator } from '.';

const flatten = (node, path = '') =>
  typeof node === 'string'
    ? [[path, node]]
    : Object.entries(node).flatMap(([key, child]) => flatten(child, path ? `${path}.${key}` : key));
const placeholders = (text) =>
  [...new Set(text.match(/%\{\w+\}/g))].filter((name) => name !== '%{count}').sort();

describe.each(LANGUAGES)('%s', (language) => {
  const messages = new Map(flatten(CATALOGUES[language]));

  test('has every English message, with the same placeholders', () => {
    const faults = flatten(CATALOGUES.en)
      .filter(([key]) => !(language === 'zh-Hans' && key.endsWith('.one')))
      .filter(
        ([key, text]) =>
          !messages.get(key) || `${placeholders(messages.get(key))}` !== `${placeholders(text)}`,
      );
    expect(faults).toEqual([]);
  });

  test('uses no placeholder that i18n-js reads as an option', () => {
    expect(
      [...messages].filter(([, text]) => /%\{(scope|locale|defaults|defaultValue)\}/.test(text)),
    ).toEqual([]);
  });
});

test('plurals follow each language', () => {
  const guests = (count) => LANGUAGES.map((language) => translator(language)('common.guests', { count }));
  expect(guests(0)).toEqual(['0 guests', '0 invité', '0 invitados', '0 位宾客']);
  expect(guests(1)).toEqual(['1 guest', '1 invité', '1 invitado', '1 位宾客']);
  expect(guests(2000)).toEqual(['2,000 guests', '2\u202f000 invités', '2000 invitados', '2,000 位宾客']);
});

test('a calendar day is written the way each language does', () => {
  expect(LANGUAGES.map((language) => translator(language).day('2027-06-12'))).toEqual([
    'June 12, 2027',
    '12 juin 2027',
    '12 de junio de 2027',
    '2027年6月12日',
  ]);
});

test('lists are joined, and long ones counted', () => {
  const t = translator('en');
  expect(t.list(['Ana'])).toBe('Ana');
  expect(t.list(['Ana', 'Luis', 'Mei'], 2)).toBe('Ana, Luis and Mei');
  expect(t.list(['Ana', 'Luis', 'Mei', 'Tom'], 2)).toBe('Ana, Luis and 2 others');
});

test("users' text is never read as a placeholder", () => {
  expect(translator('en').list(['%{last} $&', 'Mei'])).toBe('%{last} $& and Mei');
});
