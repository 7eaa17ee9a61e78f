import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { useConnection } from '@/stores/connection';
import { confirm } from '@/stores/dialog';
import { renderInApp } from '@/testing/renderInApp';

import { Button, Dropdown, Field, Sheet } from '.';
import { AdBanner } from './AdBanner';

function NameSheet() {
  const [isOpen, setOpen] = useState(true);
  const [name, setName] = useState('');
  return (
    <>
      <Button label="Behind" onPress={() => {}} />
      {isOpen && (
        <Sheet title="Rename" onClose={() => setOpen(false)}>
          <Field label="Name" value={name} onChangeText={setName} />
        </Sheet>
      )}
    </>
  );
}

test("Android's back closes the dialog first, then the sheet, and only the top one can be reached", async () => {
  const listeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.push(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });
  const pressBack = () => act(async () => listeners[listeners.length - 1]());
  renderInApp(<NameSheet />);
  expect(screen.queryByLabelText('Behind')).toBeNull();

  let answer;
  await act(async () => void (answer = confirm({ title: 'Sure?', label: 'Yes' })));
  expect(screen.queryByLabelText('Name')).toBeNull();
  await pressBack();
  expect(await answer).toBe(false);

  fireEvent.changeText(screen.getByLabelText('Name'), '王');
  expect(screen.getByDisplayValue('王')).toBeTruthy();
  await pressBack();
  expect(screen.getByLabelText('Behind')).toBeTruthy();
  expect(listeners).toEqual([]);
});

test('a dropdown says its label and its choice, also when that is null', () => {
  const options = [
    { value: null, label: 'No group' },
    { value: 'f1', label: 'Ruiz' },
  ];
  renderInApp(<Dropdown label="Group" options={options} value={null} onChange={() => {}} />);
  expect(screen.getByRole('combobox', { name: 'Group' })).toHaveAccessibilityValue({ text: 'No group' });
});

test('with VoiceOver, each option of a dropdown is a control of its own', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  const options = [
    { value: 'fish', label: 'Fish' },
    { value: 'vegan', label: 'Vegan' },
  ];
  const onChange = jest.fn();
  renderInApp(<Dropdown label="Meal" options={options} value="fish" onChange={onChange} />);
  fireEvent.press(screen.getByRole('combobox'));
  expect(await screen.findByRole('checkbox', { name: 'Fish' })).toBeChecked();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Vegan' }));
  expect(onChange).toHaveBeenCalledWith('vegan');
  expect(screen.queryByText('Vegan')).toBeNull();
});

test('the ad banner collapses when offline and when its ad fails', () => {
  const Ad = ({ onFailure }) => <Button label="Ad" onPress={onFailure} />;
  render(<AdBanner Ad={Ad} />);
  act(() => useConnection.setState({ online: false }));
  expect(screen.toJSON()).toBeNull();
  act(() => useConnection.setState({ online: true }));
  fireEvent.press(screen.getByLabelText('Ad'));
  expect(screen.toJSON()).toBeNull();
});
