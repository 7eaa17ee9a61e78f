import * as fc from 'fast-check';

import { DELIMITERS, parseCsv } from './parse';

const cellsOf = (text, delimiter = ',') => [...parseCsv(text, delimiter)].map((row) => row.cells);

test('whatever a spreadsheet writes is read back, under the row numbers it shows', () => {
  const letter = fc.constantFrom('a', 'é', '王', '🎉', ' ', '"', ',', ';', '\t', '\n', "'");
  const cell = fc.string({ unit: letter, maxLength: 8 }).map((text) => text.trim());
  const table = fc.array(fc.array(cell, { minLength: 1, maxLength: 5 }), { maxLength: 12 });
  const style = fc.record({
    delimiter: fc.constantFrom(...DELIMITERS),
    lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
    padding: fc.constantFrom('', ' '),
    quoteAll: fc.boolean(),
    endsInLineEnd: fc.boolean(),
  });

  fc.assert(
    fc.property(table, style, (rows, { delimiter, lineEnd, padding, quoteAll, endsInLineEnd }) => {
      const write = (text) =>
        quoteAll || /["\n]/.test(text) || text.includes(delimiter)
          ? `"${text.replaceAll('"', '""').replaceAll('\n', lineEnd)}"`
          : text;
      const lines = rows.map((cells) => cells.map((text) => padding + write(text) + padding).join(delimiter));
      const expected = rows
        .map((cells, index) => ({ number: index + 1, cells }))
        .filter(({ cells }) => cells.some(Boolean));
      expect([...parseCsv(lines.join(lineEnd) + (endsInLineEnd ? lineEnd : ''), delimiter)]).toEqual(
        expected,
      );
    }),
    { seed: 5, numRuns: 2000 },
  );
});

test("a nickname's quotes are text", () => {
  expect(cellsOf('Robert "Bob",Smith\n"Bo" Ann,Lee')).toEqual([
    ['Robert "Bob"', 'Smith'],
    ['"Bo" Ann', 'Lee'],
  ]);
});

test.each(['Ana,Ruiz\n"Luis,Ruiz\nMei,Chen', 'Ana,Ruiz\n"Luis,Ruiz\n"Mei",Chen'])(
  'a quote left open is refused and swallows no rows: %j',
  (text) => {
    expect(() => cellsOf(text)).toThrow('csvImport.refused.openQuote');
  },
);
