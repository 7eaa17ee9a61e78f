import { act, render, screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { Appearance as System } from 'react-native';

import { setPreferences } from '@/stores/preferences';

import { Appearance } from './Appearance';

test("the system's dialogs and navigation bar follow the chosen appearance", () => {
  const setColorScheme = jest.spyOn(System, 'setColorScheme');
  render(<Appearance>{null}</Appearance>);
  for (const [appearance, scheme, ink] of [
    ['dark', 'dark', 'light'],
    ['light', 'light', 'dark'],
    ['automatic', 'unspecified', 'dark'],
  ]) {
    act(() => setPreferences({ appearance }));
    expect(setColorScheme).toHaveBeenLastCalledWith(scheme);
    expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe(ink);
  }
});
