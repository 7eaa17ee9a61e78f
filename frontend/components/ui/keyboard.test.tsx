import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, Keyboard, ScrollView, StyleSheet } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { confirmDiscard } from '@/stores/dialog';
import { followKeyboard } from '@/stores/keyboard';
import { showToast } from '@/stores/toast';
import { renderInApp } from '@/testing/renderInApp';

import { Dropdown, Field, Screen, Sheet, SheetSurface } from '.';

jest.mock('expo-router', () => ({}));

followKeyboard();
const listeners = Object.fromEntries(KeyboardEvents.addListener.mock.calls);
const keyboard = (event, height = 0) => act(() => listeners[event]({ height }));
const turnPhone = (width, height) =>
  act(() => Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } }));

/** The nearest value of a style, from `node` outwards. */
const styleAround = (node, name) =>
  StyleSheet.flatten(node.props.style)?.[name] ?? styleAround(node.parent, name);
const nameField = <Field label="Name" value="" onChangeText={() => {}} />;

beforeEach(() => {
  turnPhone(390, 844);
  keyboard('keyboardDidHide');
});

test('a dialog puts an open keyboard away, and a sheet leaves its own field focused', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  renderInApp(<Sheet title="Rename" onClose={() => {}} />);
  expect(dismiss).not.toHaveBeenCalled();
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  await act(async () => void confirmDiscard());
  expect(dismiss).toHaveBeenCalledTimes(1);
  fireEvent.press(screen.getByLabelText('Keep editing'));
});

test('a screen and its toast stay above the keyboard', () => {
  renderInApp(<Screen title="Guest">{nameField}</Screen>);
  act(() => showToast('Deleted', { action: { label: 'Undo', onPress() {} } }));
  keyboard('keyboardWillShow', 336);
  expect(styleAround(screen.getByText('Guest'), 'paddingBottom')).toBe(336);
  expect(styleAround(screen.getByLabelText('Undo'), 'bottom')).toBeGreaterThan(336);
  keyboard('keyboardWillHide');
  expect(styleAround(screen.getByText('Guest'), 'paddingBottom')).toBe(0);
});

test('a sheet rises with the keyboard, and only then scrolls to its field', () => {
  renderInApp(
    <Sheet title="Rename" onClose={() => {}}>
      {nameField}
    </Sheet>,
  );
  const { assureFocusedInputVisible } = screen.UNSAFE_getByType(ScrollView).instance;
  assureFocusedInputVisible.mockClear();
  keyboard('keyboardWillShow', 336);
  expect(styleAround(screen.getByLabelText('Name'), 'marginBottom')).toBe(336);
  expect(assureFocusedInputVisible).not.toHaveBeenCalled();
  keyboard('keyboardDidShow', 336);
  expect(assureFocusedInputVisible).toHaveBeenCalledTimes(1);
});

test('on a phone on its side, the headers give way to the field', () => {
  renderInApp(
    <Screen
      layout="canvas"
      title="Plan"
      footer={
        <SheetSurface title="Table 1" onClose={() => {}}>
          {nameField}
        </SheetSurface>
      }
    >
      {null}
    </Screen>,
  );
  keyboard('keyboardWillShow', 336);
  expect(screen.getAllByRole('heading')).toHaveLength(2);
  turnPhone(844, 390);
  keyboard('keyboardWillShow', 209);
  expect(screen.queryAllByRole('heading')).toEqual([]);
  expect(screen.getByLabelText('Name')).toBeVisible();
  keyboard('keyboardWillHide');
  expect(screen.getAllByRole('heading')).toHaveLength(2);
});

test("a long dropdown's list ends above the keyboard", () => {
  const options = Array.from({ length: 30 }, (_, value) => ({ value, label: `Group ${value}` }));
  renderInApp(<Dropdown label="Group" options={options} value={0} onChange={() => {}} />);
  const picker = () => screen.UNSAFE_getByProps({ labelField: 'label' });
  act(() => picker().props.onFocus());
  keyboard('keyboardWillShow', 336);
  expect(StyleSheet.flatten(picker().props.containerStyle).marginBottom).toBeGreaterThan(336);
});
