import { buildEvent } from '@/testing/buildEvent';

import { tablesInOrder } from './tableOrder';

test('a head table leads whatever its name, and Table 2 comes before Table 10', () => {
  const tables = [
    { name: 'Table 10' },
    { name: 'Top table', shape: 'rect', sides: 'one' },
    { name: 'Table 2' },
  ];
  const names = tablesInOrder(buildEvent({ tables }), 'en').map(({ name }) => name);
  expect(names).toEqual(['Top table', 'Table 2', 'Table 10']);
});
