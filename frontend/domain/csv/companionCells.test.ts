import { imported } from './testing/importText';

test.each([
  'Tom (5), Ida (3)',
  'Tom, 5; Ida, 3',
  'Tom aged 5 and Ida 18 months',
  'Tom 5 ans et Ida - 3 ans',
  'Tom (5 años) y Ida',
])('the ages in “%s” are not more children', (cell) => {
  expect(imported('Name,Kids', `Ola Berg,"${cell}"`).slice(1)).toEqual([
    'Tom | in Ola Berg +2 | with Children',
    'Ida | in Ola Berg +2 | with Children',
  ]);
});

test.each(['Yes, 2', 'Oui - 2', 'Plus 2', 'Yes (2)', 'Tom + 1', 'Tom and 1'])(
  '“%s” is two children',
  (cell) => {
    expect(imported('Name,Kids', `Ola Berg,"${cell}"`, 'Per Dahl,0')).toHaveLength(4);
  },
);

test.each([
  ['Just me', []],
  ['Seule', []],
  ['Solo yo', []],
  ['就我一个', []],
  ['Plus 1', ['Guest of Ola Berg']],
  ['Sarah Falk, Ida (6)', ['Sarah Falk', 'Ida']],
  ['Una Falk, Ida (6), Tom (4)', ['Una Falk', 'Ida', 'Tom']],
])('who comes along with “%s”', (cell, names) => {
  const lines = imported('Name,Companions', `Ola Berg,"${cell}"`);
  expect(lines.slice(1).map((line) => line.split(' | ')[0])).toEqual(names);
});
