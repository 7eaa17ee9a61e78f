import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, ScrollView, TextInput } from 'react-native';

import { confirmDiscard } from '@/stores/dialog';
import { renderInApp } from '@/testing/renderInApp';

import { Sheet } from '.';
import { FormScroll } from './FormScroll';

const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
const keyboard = (event) => act(() => DeviceEventEmitter.emit(event, { endCoordinates }));

afterEach(() => {
  keyboard('keyboardDidHide');
  jest.restoreAllMocks();
});

test('a dialog puts an open keyboard away, and a sheet leaves its own field focused', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  renderInApp(<Sheet title="Rename" onClose={() => {}} />);
  expect(dismiss).not.toHaveBeenCalled();
  keyboard('keyboardDidShow');
  await act(async () => void confirmDiscard());
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test.each([
  ['under the keyboard scrolls up until it shows', 500, 100, [[{ y: 324 }]]],
  ['taller than the space left shows its top', 500, 400, [[{ y: 476 }]]],
  ['in view stays where it is', 200, 100, []],
])('on iOS a field %s', (_, top, height, scrolls) => {
  const field = { measureLayout: (_content, report) => report(0, top, 390, height) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  render(<FormScroll testID="form" />);
  const { scrollTo } = screen.UNSAFE_getByType(ScrollView).instance;
  scrollTo.mockClear();
  fireEvent.scroll(screen.getByTestId('form'), { nativeEvent: { contentOffset: { y: 50 } } });
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height: 300 } } });
  keyboard('keyboardDidShow');
  expect(scrollTo.mock.calls).toEqual(scrolls);
});
