import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { exportDocument } from '@/services/printing';
import { buildEvent, times } from '@/testing/buildEvent';
import { renderInApp } from '@/testing/renderInApp';

import { ExportsScreen } from './ExportsScreen';

jest.mock('@/services/printing', () => ({
  waysOut: () => ({ deliveries: ['share', 'print'] }),
  loadPaperFonts: async () => {},
  exportDocument: jest.fn(),
}));
jest.mock('@/services/nextTurn', () => ({ nextTurn: async () => {} }));

const doc = buildEvent({ tables: [{}], guests: [{ tableId: 't1', seatIndex: 0 }] });
const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));

beforeEach(() => exportDocument.mockReset().mockResolvedValue());

test('a phone shares the chosen document in the chosen theme', async () => {
  await renderInApp(<ExportsScreen />, doc);
  press('radio', 'Seating chart');
  press('radio', 'Garden');
  press('button', 'Generate PDF');
  await waitFor(() => expect(exportDocument).toHaveBeenCalledTimes(1));
  expect(exportDocument.mock.calls[0].slice(1, 3)).toEqual([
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
  await screen.findByText('1 sheet');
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

test('the count of sheets follows the chosen tables, which are what is printed', async () => {
  const guests = times(16, (index) => ({ tableId: `t${1 + (index % 2)}`, seatIndex: index >> 1 }));
  await renderInApp(<ExportsScreen />, buildEvent({ tables: [{}, {}, {}], guests }));
  await screen.findByText('1 page');
  press('radio', 'Place cards');
  await screen.findByText('4 sheets');
  press('radio', 'Choose tables');
  expect(screen.queryByText('Table 3')).toBeNull();
  press('checkbox', 'Table 2, 8 guests');
  press('button', 'Done');
  await screen.findByText('2 sheets');
  press('button', 'Generate PDF');
  expect(exportDocument.mock.calls[0][3].tableIds).toEqual(new Set(['t2']));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Generate PDF' })).toBeEnabled());
});

test('a long run shows its progress and can be cancelled', async () => {
  exportDocument.mockImplementation((...given) => new Promise(() => given[3].onProgress(0.4)));
  await renderInApp(<ExportsScreen />, doc);
  press('button', 'Generate PDF');
  expect(await screen.findByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  press('button', 'Cancel');
  expect(exportDocument.mock.calls[0][3].signal.aborted).toBe(true);
  expect(screen.getByRole('button', { name: 'Generate PDF' })).toBeEnabled();
});
