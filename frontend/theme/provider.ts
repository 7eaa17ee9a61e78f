import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, type Mode, PALETTES } from './palettes';

const ColorsContext = createContext(PALETTES.dark);

export const ColorsProvider = ColorsContext.Provider;

export const useTheme = (): Colors => useContext(ColorsContext);

/** Turns styles that need colours into a hook. Each mode's sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets: Partial<Record<Mode, Styles>> = {};
  const sheetFor = (colors: Colors): Styles => (sheets[colors.mode] ??= StyleSheet.create(build(colors)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
