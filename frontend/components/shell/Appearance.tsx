import { NavigationBar } from 'expo-navigation-bar';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { dressWindow } from '@/services/systemLook';
import { usePreferences } from '@/stores/preferences';
import { ColorsProvider, PALETTES } from '@/theme';

/** Gives the chosen or the system's colours to the app, the navigator and the window behind them. */
export function Appearance({ children }: { children: ReactNode }): ReactElement {
  const { chosen, language } = usePreferences();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const followsSystem = chosen.appearance === 'automatic';
  const mode = chosen.appearance === 'automatic' ? system : chosen.appearance;
  const colors = PALETTES[mode];
  useEffect(
    () => dressWindow({ ground: colors.ground, mode, followsSystem, language }),
    [colors, mode, followsSystem, language],
  );
  const navigation = useMemo(() => {
    const base = mode === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.ground } };
  }, [colors, mode]);
  const barInk = mode === 'dark' ? 'light' : 'dark';

  return (
    <ColorsProvider value={colors}>
      <StatusBar style={barInk} />
      <NavigationBar style={barInk} />
      <ThemeProvider value={navigation}>{children}</ThemeProvider>
    </ColorsProvider>
  );
}
