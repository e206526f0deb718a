import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors, posterColors, type ThemeColors } from './tokens';

const THEMES = {
  dark: { scheme: 'dark', colors: darkColors },
  light: { scheme: 'light', colors: lightColors },
  poster: { scheme: 'dark', colors: posterColors },
} as const;

/** Wrap a subtree in `<ThemeContext value="poster">` to override the player's theme there. */
export const ThemeContext = createContext<keyof typeof THEMES>('dark');

export function useTheme() {
  return THEMES[useContext(ThemeContext)];
}

/** Returns a hook that gives the style sheet of the current theme. Call it once, at module level. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: ThemeColors) => Styles,
) {
  const stylesByTheme = {
    dark: StyleSheet.create(createStyles(darkColors)),
    light: StyleSheet.create(createStyles(lightColors)),
    poster: StyleSheet.create(createStyles(posterColors)),
  };
  return function useStyles(): Styles {
    return stylesByTheme[useContext(ThemeContext)];
  };
}
