import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { exportDocument } from '@/services/printing';
import { buildEvent } from '@/testing/buildEvent';
import { renderInApp } from '@/testing/renderInApp';

import { ExportsScreen } from './ExportsScreen';

jest.mock('@/services/printing', () => ({ DELIVERIES: ['share', 'print'], exportDocument: jest.fn() }));

const doc = buildEvent({ tables: [{}], guests: [{ tableId: 't1', seatIndex: 0 }] });
const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));

beforeEach(() => exportDocument.mockReset());

test('a phone shares the chosen document in the chosen theme', async () => {
  await renderInApp(<ExportsScreen />, doc);
  press('radio', 'Seating chart');
  press('radio', 'Garden');
  press('button', 'Generate PDF');
  await waitFor(() => expect(exportDocument).toHaveBeenCalledTimes(1));
  expect(exportDocument.mock.calls[0].slice(1)).toEqual([
    expect.objectContaining({ document: 'chart', theme: 2 }),
    'share',
  ]);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Generate PDF' })).toBeEnabled());
});

test('the floor plan warns of tables that overlap, and the lists do not', async () => {
  const spot = { x: 300, y: 300 };
  await renderInApp(<ExportsScreen />, buildEvent({ tables: [spot, spot], guests: [{}] }));
  expect(screen.getByText('2 items overlap or are outside the room')).toBeTruthy();
  press('radio', 'Place cards');
  expect(screen.queryByText(/overlap/)).toBeNull();
});

test('a failed print is retried as a print', async () => {
  exportDocument.mockRejectedValueOnce(new Error('Out of memory'));
  await renderInApp(<ExportsScreen />, doc);
  press('button', 'Print');
  await screen.findByText('The PDF could not be made');
  press('button', 'Retry');
  await waitFor(() => expect(exportDocument.mock.calls.map((call) => call[2])).toEqual(['print', 'print']));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Print' })).toBeEnabled());
  expect(screen.queryByText('The PDF could not be made')).toBeNull();
});
