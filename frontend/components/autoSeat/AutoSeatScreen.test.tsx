import { act, fireEvent, screen } from '@testing-library/react-native';

import { setStatus } from '@/domain/guests/edits';
import { editEvent } from '@/stores/editing';
import { getEvent } from '@/stores/library';
import { buildEvent, times } from '@/testing/buildEvent';
import { renderInApp } from '@/testing/renderInApp';

import { AutoSeatScreen } from './AutoSeatScreen';

jest.mock('expo-router', () => ({ router: { canGoBack: () => true, back: jest.fn() } }));
jest.mock('@/hooks/useLeaveGuard', () => ({ useLeaveGuard: () => () => {} }));
jest.mock('@/hooks/useScreenFocus', () => ({ useScreenFocus: () => true }));
jest.mock('@/services/nextTurn', () => ({ nextTurn: () => Promise.resolve() }));

jest.useFakeTimers();

const seated = () => getEvent('event').guests.filter((guest) => guest.tableId).length;

function open(doc, link = {}) {
  renderInApp(<AutoSeatScreen tableIds={null} regroupId={null} runsAtOnce {...link} />, doc);
}

test('a preview of an event that has since changed must be run again before it is applied', async () => {
  open(buildEvent({ guests: times(4), tables: times(1) }));
  await screen.findByLabelText('Apply');
  act(() => void editEvent('event', 'Reply', (doc) => setStatus(doc, ['g1'], 'absent')));
  expect(screen.queryByLabelText('Apply')).toBeNull();

  fireEvent.press(screen.getByLabelText('Run again'));
  fireEvent.press(await screen.findByLabelText('Apply'));
  await screen.findByText('Applied: 3 guests get a seat.');
  expect(seated()).toBe(3);
});

test('a second tap on Add a table adds no second table', async () => {
  open(buildEvent({ guests: times(9), tables: times(1) }));
  const remedy = await screen.findByLabelText(/^Add a table/);
  fireEvent.press(remedy);
  fireEvent.press(remedy);
  await screen.findByLabelText('1 choice of yours');
  fireEvent.press(screen.getByLabelText('Apply'));
  await screen.findByText('Applied: 9 guests get a seat.');
  expect([getEvent('event').tables.length, seated()]).toEqual([2, 9]);
});

test.each([{ tableIds: ['gone'] }, { regroupId: 'gone' }])('a link to %j runs nothing', (link) => {
  open(buildEvent({ guests: times(4), tables: times(1) }), link);
  expect(screen.getByText('4 guests need a seat')).toBeTruthy();
});
