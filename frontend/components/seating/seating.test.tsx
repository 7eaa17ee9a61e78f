import { act, fireEvent, screen } from '@testing-library/react-native';

import { getEvent } from '@/stores/library';
import { useToast } from '@/stores/toast';
import { buildEvent, times } from '@/testing/buildEvent';
import { renderInApp } from '@/testing/renderInApp';

import { SeatDetails, TablePickerSheet } from '.';
import { editAndTell } from './editByHand';

// The handler's own promise is dropped: it may be waiting for the next press.
const press = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));
const told = () => useToast.getState().toast.message;
const seats = () => getEvent('event').guests.map(({ tableId, seatIndex }) => [tableId, seatIndex]);

test('an empty chair seats the guest who is picked, on that chair', async () => {
  const doc = buildEvent({ tables: [{}], guests: [{ firstName: 'Ana' }] });
  renderInApp(<SeatDetails table={doc.tables[0]} seatIndex={5} />, doc);
  await press('Seat someone here');
  await press(/^Ana/);
  expect(told()).toBe('Ana now sits at Table 1.');
  expect(seats()).toEqual([['t1', 5]]);
});

test('with no room anywhere, the seats missing are told and the sheet stays open', async () => {
  const doc = buildEvent({ tables: [{ seats: 1 }, { seats: 2 }], guests: times(3) });
  const onClose = jest.fn();
  renderInApp(<TablePickerSheet guestIds={['g1', 'g2', 'g3']} onClose={onClose} />, doc);
  await press('First table with room');
  expect(told()).toMatch(/Table 2 comes closest, and is 1 seat short/);
  expect(onClose).not.toHaveBeenCalled();
});

test('a table at the limit of chairs offers only to seat anyway', async () => {
  const guests = [...times(30, (seatIndex) => ({ tableId: 't1', seatIndex })), {}];
  const onClose = jest.fn();
  renderInApp(
    <TablePickerSheet guestIds={['g31']} onClose={onClose} />,
    buildEvent({ tables: [{ seats: 30 }], guests }),
  );
  await press(/^Table 1/);
  expect(screen.getByText('Not enough seats')).toBeTruthy();
  expect(screen.queryByText('Add 1 chair')).toBeNull();
  await press('Seat anyway');
  expect(onClose).toHaveBeenCalled();
  expect(seats().at(-1)).toEqual(['t1', 30]);
});

test('what an edit broke follows its label as a sentence of its own', async () => {
  const guests = times(2, (seatIndex) => ({ tableId: 't1', seatIndex, groupId: 'f1' }));
  const doc = buildEvent({ tables: times(2), groups: [{ name: 'Ruiz' }], guests });
  renderInApp(<SeatDetails table={doc.tables[0]} seatIndex={5} />, doc);
  const split = (now) => ({ ...now, guests: [now.guests[0], { ...now.guests[1], tableId: 't2' }] });
  await act(async () => void editAndTell('event', 'Import', split, () => 'Imported: 1 updated'));
  expect(told()).toBe('Imported: 1 updated. “Ruiz” is split.');
});
