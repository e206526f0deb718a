import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors, type ThemeColors } from './tokens';

export type ColorScheme = 'dark' | 'light';

const COLORS_BY_SCHEME = { dark: darkColors, light: lightColors };

/** Wrap a subtree in `<ColorSchemeContext value="dark">` to keep it dark in both themes. */
export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useTheme() {
  const scheme = useContext(ColorSchemeContext);
  return { scheme, colors: COLORS_BY_SCHEME[scheme] };
}

/** Returns a hook that gives the style sheet of the current scheme. Call it once, at module level. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: ThemeColors) => Styles,
) {
  const stylesByScheme = {
    dark: StyleSheet.create(createStyles(darkColors)),
    light: StyleSheet.create(createStyles(lightColors)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useTheme().scheme];
  };
}
