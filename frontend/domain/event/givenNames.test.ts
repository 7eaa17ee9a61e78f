import { translator } from '@/locales';
import { buildEvent } from '@/testing/buildEvent';

import { renameTable } from '../floorPlan/tableEdits';
import { withGivenNames } from './givenNames';

const named = (...names) => buildEvent({ tables: names.map((name) => ({ name })) });
const namesIn = (doc, language) => withGivenNames(doc, translator(language)).tables.map(({ name }) => name);

test('names that the app gave follow the language', () => {
  expect(namesIn(named('Table 1', 'Head table', 'Roses'), 'es')).toEqual([
    'Mesa 1',
    'Mesa presidencial',
    'Roses',
  ]);
  const doc = named('Table 1');
  expect(withGivenNames(doc, translator('en'))).toBe(doc);
});

test('a name that the planner typed stays as typed', () => {
  expect(namesIn(renameTable(named('Table 1'), 't1', 'Mesa 4'), 'en')).toEqual(['Mesa 4']);
  expect(namesIn(named('Table 007'), 'es')).toEqual(['Table 007']);
});

test('two tables never end up with one name', () => {
  expect(namesIn(named('Table 4', 'Mesa 4'), 'en')).toEqual(['Table 4', 'Mesa 4']);
  expect(new Set(namesIn(named('Table 4', 'Mesa 4'), 'zh-Hans')).size).toBe(2);
});
