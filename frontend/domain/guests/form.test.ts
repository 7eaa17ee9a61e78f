import { buildEvent } from '@/testing/buildEvent';

import { findBrokenInvariant } from '../event/invariants';
import { addFromForm, formOf, updateFromForm } from './form';
import { changeSeparations } from './separations';

const doc = buildEvent({
  tables: [{}],
  groups: [{}],
  guests: [
    { tableId: 't1', seatIndex: 0, locked: true, groupId: 'f1', meal: 'vegan', allergies: 'Nuts' },
    {},
    {},
    {},
  ],
  separations: [
    ['g1', 'g2'],
    ['g3', 'g1'],
  ],
});

test('the form saves a new guest and a new group together', () => {
  const form = { ...formOf(), firstName: 'Tom', dish: 'Beef', allergies: 'Sesame', group: { name: 'Work' } };
  const next = addFromForm(doc, 'tom', form);
  expect(formOf(next.guests[4])).toEqual({ ...form, group: next.groups[1].id });
  expect(findBrokenInvariant(next)).toBeNull();
});

test('a form writes what was touched, and nothing else', () => {
  expect(updateFromForm(doc, 'g1', formOf(doc.guests[0]))).toEqual(doc);
  expect(updateFromForm(doc, 'g1', { dish: ' Risotto ' }).guests[0]).toEqual({
    ...doc.guests[0],
    dish: 'Risotto',
  });
  expect(updateFromForm(doc, 'g1', { group: null }).guests[0]).toEqual({ ...doc.guests[0], groupId: null });
  expect(changeSeparations(doc, 'g1', { added: ['g4'], removed: ['g2'] }).separations).toMatchObject([
    { id: 's2' },
    { guestAId: 'g1', guestBId: 'g4' },
  ]);
});
