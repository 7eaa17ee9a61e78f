import { buildEvent } from '@/testing/buildEvent';

import { closestCircle } from './closest';

test('a guest is known by their smallest circle, unless their table has its name', () => {
  const doc = buildEvent({
    tables: [{ name: 'Head table' }],
    circles: [{ name: 'Groom' }, { name: 'Five-a-side' }, { name: 'Head table' }],
    guests: [
      { circleIds: ['c1', 'c2', 'c3'], tableId: 't1', seatIndex: 0 },
      { circleIds: ['c1', 'c2'] },
      { circleIds: ['c1'] },
      {},
    ],
  });
  expect(doc.guests.map((guest) => closestCircle(doc, guest)?.name)).toEqual([
    'Five-a-side',
    'Five-a-side',
    'Groom',
    undefined,
  ]);
});
