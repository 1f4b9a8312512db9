import { memoize } from 'es-toolkit';
import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES } from './tokens.js';

export * from './tokens.js';

const ThemeContext = createContext(PALETTES.light);

export function SystemTheme({ children }) {
  const palette = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
  return <ThemeContext value={palette}>{children}</ThemeContext>;
}

/** For what is dark in both themes: Welcome, the hero cards, the tab bar. */
export function DarkTheme({ children }) {
  return <ThemeContext value={PALETTES.dark}>{children}</ThemeContext>;
}

export const useColors = () => useContext(ThemeContext);

/** `const useStyles = themedStyles(colors => ({…}))` makes one StyleSheet for each palette. */
export function themedStyles(describe) {
  const sheetFor = memoize(colors => StyleSheet.create(describe(colors)));
  return function useStyles() {
    return sheetFor(useColors());
  };
}
