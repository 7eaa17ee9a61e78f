import { findBrokenInvariant } from '@/domain/event/invariants';
import { buildEvent, times } from '@/testing/buildEvent';

import { countGuests } from './counts';
import { addGuests, deleteGuests, setGroup, setStatus, updateGuest } from './edits';
import { deleteGroup, ensureGroups, freeGroupName, renameGroup, setKeepTogether } from './groups';
import { setSeparations } from './separations';

const doc = buildEvent({
  tables: [{}],
  groups: [{ name: 'Lefèvre' }, { name: 'Friends' }],
  guests: [
    { tableId: 't1', seatIndex: 0, locked: true, groupId: 'f1', meal: 'vegan' },
    { status: 'pending', groupId: 'f1' },
    { status: 'absent', meal: 'vegan' },
  ],
  separations: [
    ['g1', 'g2'],
    ['g3', 'g1'],
  ],
});
const pairs = ({ separations }) => separations.map((pair) => [pair.guestAId, pair.guestBId]);

describe('guests', () => {
  test('a new guest is pending, unseated and tidied', () => {
    const next = addGuests(doc, [{ firstName: '  Ana  María ', lastName: ' ', locked: true }]);
    expect(next.guests[3]).toMatchObject({
      firstName: 'Ana María',
      lastName: null,
      status: 'pending',
      meal: 'standard',
      tableId: null,
      locked: false,
    });
    expect(findBrokenInvariant(next)).toBeNull();
  });

  test('blank names, unknown groups and too many guests are refused', () => {
    expect(() => addGuests(doc, [{ firstName: ' ' }])).toThrow('common.nameRequired');
    expect(() => setGroup(doc, ['g1'], 'nowhere')).toThrow('guests.refused.groupGone');
    expect(() => updateGuest(doc, 'nobody', {})).toThrow('guests.refused.guestGone');
    const crowd = times(2998, () => ({ firstName: 'Ana' }));
    expect(() => addGuests(doc, crowd)).toThrow('common.limit.guests');
  });

  test('becoming absent frees the seat and the lock, and leaves the others untouched', () => {
    const next = setStatus(doc, ['g1'], 'absent');
    expect(next.guests[0]).toMatchObject({ status: 'absent', tableId: null, seatIndex: null, locked: false });
    expect(next.guests[1]).toBe(doc.guests[1]);
  });

  test('only a seated guest can be locked', () => {
    expect(updateGuest(doc, 'g2', { locked: true }).guests[1].locked).toBe(false);
    expect(updateGuest(doc, 'g1', { meal: 'halal' }).guests[0]).toMatchObject({ locked: true, seatIndex: 0 });
  });

  test('deleting a guest deletes their separations', () => {
    expect(pairs(deleteGuests(doc, ['g2']))).toEqual([['g3', 'g1']]);
  });

  test('absent guests are neither seated nor unseated, and eat nothing', () => {
    expect(countGuests(doc)).toMatchObject({
      confirmed: 1,
      pending: 1,
      absent: 1,
      attending: 2,
      seated: 1,
      unseated: 1,
      meals: { standard: 1, vegan: 1, halal: 0 },
    });
  });
});

describe('groups', () => {
  test('names are unique whatever their case and accents', () => {
    expect(() => freeGroupName(doc, ' LEFEVRE')).toThrow('guests.refused.groupExists');
    expect(() => renameGroup(doc, 'f2', 'lefèvre')).toThrow('guests.refused.groupExists');
    expect(renameGroup(doc, 'f1', 'LEFÈVRE').groups[0].name).toBe('LEFÈVRE');
    const names = ensureGroups(doc, ['friends', 'Work', 'work']).groups.map(({ name }) => name);
    expect(names).toEqual(['Lefèvre', 'Friends', 'Work']);
  });

  test('keep-together can be switched off', () => {
    expect(setKeepTogether(doc, 'f1', false).groups.map((group) => group.keepTogether)).toEqual([
      false,
      true,
    ]);
  });

  test('deleting a group keeps its members in their seats', () => {
    const next = deleteGroup(doc, 'f1');
    expect(next.guests[0]).toMatchObject({ groupId: null, tableId: 't1', locked: true });
    expect(findBrokenInvariant(next)).toBeNull();
  });
});

test('separations are unordered, unique pairs of two guests', () => {
  expect(setSeparations(doc, 'g1', ['g3', 'g2', 'g2', 'g1'])).toBe(doc);
  expect(pairs(setSeparations(doc, 'g2', ['g3']))).toEqual([
    ['g3', 'g1'],
    ['g2', 'g3'],
  ]);
});
