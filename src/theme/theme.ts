import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, type Colors, type ColorScheme, MAP_PALETTES, type MapPalette } from './colors';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  mapPalette: MapPalette;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: COLORS.light, mapPalette: MAP_PALETTES.light },
  dark: { colorScheme: 'dark', colors: COLORS.dark, mapPalette: MAP_PALETTES.dark },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds one style sheet per color scheme, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}
