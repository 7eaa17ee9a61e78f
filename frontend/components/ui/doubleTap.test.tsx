import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { noteTouch } from '@/services/taps';

import { Button } from '.';

let clock = 0;
let presses;
const button = (label, key = label) => <Button key={key} label={label} onPress={() => presses.push(label)} />;

/** A finger comes down `ms` after the last one, on the control of that label or else on none. */
function tap(ms, label?, pageY = 700) {
  const place = { pageX: 200, pageY };
  noteTouch({ timeStamp: (clock += ms), nativeEvent: { changedTouches: [place] } });
  if (label) fireEvent.press(screen.getByLabelText(label), { nativeEvent: place });
}

beforeEach(() => {
  presses = [];
  render(button('Preview'), { wrapper: View });
  tap(5_000, 'Preview', 0);
  clock += 5_000;
  presses = [];
});

test.each([
  ['soon after, at the same place, is ignored', 450, 710, ['Preview']],
  ['later counts', 700, 700, ['Preview', 'Apply']],
  ['somewhere else counts', 100, 650, ['Preview', 'Apply']],
])('a tap on what the first revealed, %s', (_, ms, pageY, expected) => {
  tap(0, 'Preview');
  screen.rerender(button('Apply'));
  tap(ms, 'Apply', pageY);
  expect(presses).toEqual(expected);
});

test('a button that has changed its label is another button', () => {
  tap(0, 'Preview');
  screen.rerender(button('Apply', 'Preview'));
  tap(200, 'Apply');
  expect(presses).toEqual(['Preview']);
});

test('quick taps on one control all count, also after a miss', () => {
  tap(0);
  for (const ms of [150, 150, 150]) tap(ms, 'Preview');
  expect(presses).toHaveLength(3);
});

test('a sheet that a tap on the plan docks under the finger ignores the second, but not for ever', () => {
  tap(0);
  screen.rerender(button('Unseat'));
  tap(400, 'Unseat');
  expect(presses).toEqual([]);
  tap(400, 'Unseat');
  expect(presses).toEqual(['Unseat']);
});

test('a press by key or screen reader is never taken for a stray tap', () => {
  tap(0, 'Preview');
  screen.rerender(button('Apply'));
  tap(100);
  fireEvent.press(screen.getByLabelText('Apply'), { nativeEvent: {} });
  expect(presses).toEqual(['Preview', 'Apply']);
});
