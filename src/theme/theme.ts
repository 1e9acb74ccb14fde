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

/** Returns a hook for the current color scheme's style sheet, which is built on first use. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = new Map<ColorScheme, Styles>();
  return function useStyles() {
    const { colorScheme, colors } = useTheme();
    const styleSheet = styleSheets.get(colorScheme) ?? StyleSheet.create(buildStyles(colors));
    styleSheets.set(colorScheme, styleSheet);
    return styleSheet;
  };
}
