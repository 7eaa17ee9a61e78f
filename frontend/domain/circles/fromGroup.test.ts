import { buildEvent, times } from '@/testing/buildEvent';

import { findBrokenInvariant } from '../event/invariants';
import { makeCircleOfGroup, outgrowsTables } from './fromGroup';

const event = (parts) =>
  buildEvent({
    tables: [{ seats: 2 }, { seats: 3 }],
    groups: [{ name: 'Choir' }],
    guests: times(4, (index) => ({ groupId: 'f1', ...(index === 0 && { tableId: 't1', seatIndex: 1 }) })),
    wishes: [{ kind: 'near', groupId: 'f1', placeId: 't1' }],
    ...parts,
  });

test('only a group that no table could take is too large', () => {
  const cases = [{}, { tables: [{ seats: 4 }] }, { groups: [{ keepTogether: false }] }].map(event);
  expect(cases.map((doc) => outgrowsTables(doc, doc.groups[0]))).toEqual([true, false, false]);
});

test('a group becomes a circle with its members, seats and wishes', () => {
  const doc = makeCircleOfGroup(event(), 'f1');
  const [{ id, name }] = doc.circles;
  expect([name, doc.groups]).toEqual(['Choir', []]);
  expect(doc.guests).toEqual(event().guests.map((guest) => ({ ...guest, groupId: null, circleIds: [id] })));
  expect(doc.wishes).toMatchObject([{ groupId: null, circleId: id }]);
  expect(findBrokenInvariant(doc)).toBeNull();
});
