import { buildEvent } from '@/testing/buildEvent';

import { candidatesFor, partyAround, swapPartners } from './parties';
import { tableRows } from './tableRows';

const doc = buildEvent({
  tables: [{ name: 'Roses' }, { name: 'Lilies' }],
  groups: [{ name: 'Müller' }],
  guests: [
    { firstName: 'Zoé', tableId: 't1', seatIndex: 3 },
    { firstName: 'Ana', tableId: 't1', seatIndex: 0 },
    { firstName: 'Max', tableId: 't2', seatIndex: 0, groupId: 'f1' },
    { firstName: 'Eva', groupId: 'f1' },
    { firstName: 'Tom', groupId: 'f1' },
    { firstName: 'Ida', groupId: 'f1', status: 'absent' },
  ],
});
const names = (parties) => parties.map(({ guests }) => guests.map((guest) => guest.firstName).join('+'));
const lines = (query, isOpen = () => true) =>
  tableRows(doc, { tables: [null, ...doc.tables], query, isOpen })
    .filter((row) => row.kind !== 'foot')
    .map((row) => row.guest?.firstName ?? `[${row.table?.name ?? ''}]`)
    .join(' ');

test('a table is offered the unseated, by group and singly, before those at other tables', () => {
  expect(names(candidatesFor(doc, 't1', ''))).toEqual(['Eva+Tom', 'Eva', 'Tom', 'Max']);
  expect(names(candidatesFor(doc, 't1', 'muller tom'))).toEqual(['Eva+Tom', 'Tom']);
});

test('a guest can swap with anyone else who attends', () => {
  expect(names(swapPartners(doc, doc.guests[0], ''))).toEqual(['Ana', 'Max', 'Eva', 'Tom']);
});

test('the by-table view lists guests in chair order, and a closed table as one line', () => {
  expect(lines('')).toBe('[] Eva Tom [Roses] Ana Zoé [Lilies] Max');
  expect(lines('', () => false)).toBe('[] [Roses] [Lilies]');
});

test('its search finds guests, groups and tables, blind to accents', () => {
  expect(lines('ZOE')).toBe('[Roses] Zoé');
  expect(lines('muller')).toBe('[] Eva Tom [Lilies] Max');
  expect(lines('rose')).toBe('[Roses] Ana Zoé');
  expect(lines('nobody')).toBe('');
});

test('a family goes to a table without its children, who have one reserved', () => {
  const family = (...seats) =>
    buildEvent({
      circles: [{ name: 'Children' }],
      tables: [{}, { reservedFor: 'c1' }],
      groups: [{}],
      guests: ['Ana', 'Luis', 'Mia'].map((firstName, index) => ({
        firstName,
        groupId: 'f1',
        circleIds: firstName === 'Mia' ? ['c1'] : [],
        ...(seats[index] && { tableId: seats[index], seatIndex: index }),
      })),
    });
  const withAna = (event) => names([{ guests: partyAround(event, event.guests[0]) }]);
  expect(names(candidatesFor(family(), 't1', ''))).toEqual(['Ana+Luis', 'Ana', 'Luis', 'Mia']);
  expect(withAna(family('t1', 't1', 't2'))).toEqual(['Ana+Luis']);
  expect(withAna(family('t1', 't1', 't1'))).toEqual(['Ana+Luis+Mia']);
});
