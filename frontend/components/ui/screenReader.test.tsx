import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { inform } from '@/stores/dialog';
import { renderInApp } from '@/testing/renderInApp';

import { Field, Sheet, SheetSurface } from '.';

const { announceForAccessibilityWithOptions: announce, sendAccessibilityEvent } = AccessibilityInfo;
const titlesRead = () => {
  act(() => jest.advanceTimersByTime(500));
  return sendAccessibilityEvent.mock.calls.map(([view, event]) => [
    event,
    view.props.children.props.children,
  ]);
};

beforeEach(() => jest.useFakeTimers().clearAllMocks());

test('the screen reader moves to a docked sheet, and again when it is about something else', async () => {
  renderInApp(<SheetSurface title="Table 1" onClose={() => {}} />);
  await act(async () => {});
  expect(titlesRead()).toEqual([['focus', 'Table 1']]);
  screen.rerender(<SheetSurface title="Table 2" onClose={() => {}} />);
  expect(titlesRead()[1]).toEqual(['focus', 'Table 2']);
});

test("a field's error is said once, with the field's name", async () => {
  const field = (value, error) => <Field label="Price" value={value} error={error} onChangeText={() => {}} />;
  renderInApp(field(''));
  screen.rerender(field('a', 'Enter a number.'));
  screen.rerender(field('ab', 'Enter a number.'));
  expect(announce.mock.calls).toEqual([['Price. Enter a number.', { queue: true }]]);
});

test('the screen reader moves to a sheet, and to a dialog over it', async () => {
  renderInApp(<Sheet title="Rename" onClose={() => {}} />);
  await act(async () => {});
  titlesRead();
  act(() => void inform('Too long', ''));
  expect(titlesRead()).toEqual([
    ['focus', 'Rename'],
    ['focus', 'Too long'],
  ]);
});
