import { mapValues } from 'es-toolkit';
import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { PALETTES } from './tokens.js';

export * from './tokens.js';

/** The narrowest screen, at the usual text size, on which words fit side by side. */
const ROOMY_WIDTH = 280;

const ThemeContext = createContext(PALETTES.light);
const LargeTextContext = createContext(false);

export function SystemTheme({ children }) {
  const palette = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
  const { width, fontScale } = useWindowDimensions();
  return (
    <ThemeContext value={palette}>
      <LargeTextContext value={width / fontScale < ROOMY_WIDTH}>{children}</LargeTextContext>
    </ThemeContext>
  );
}

/** For what is dark in both themes: Welcome, the hero cards, the tab bar. */
export function DarkTheme({ children }) {
  return <ThemeContext value={PALETTES.dark}>{children}</ThemeContext>;
}

export const useColors = () => useContext(ThemeContext);

/** Text this large needs the whole width: ornaments give way, and columns become rows. */
export const useIsTextLarge = () => useContext(LargeTextContext);

/** `const useStyles = themedStyles(colors => ({…}))` makes one StyleSheet for each palette. */
export function themedStyles(describe) {
  const { light, dark } = mapValues(PALETTES, colors => StyleSheet.create(describe(colors)));
  return function useStyles() {
    return useColors().isDark ? dark : light;
  };
}
