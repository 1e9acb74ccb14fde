export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#eef2f0',
  surface: '#ffffff',
  surfaceVariant: '#f3f6f4',
  /** For what floats over cards. In the dark scheme a shadow cannot separate the two. */
  floatingSurface: '#ffffff',
  inverseSurface: '#18211d',
  onInverseSurface: '#ffffff',
  inversePrimary: '#5fd3a5',
  text: '#18211d',
  textSecondary: '#4d5853',
  textMuted: '#626c67',
  border: '#e1e7e4',
  outline: '#7c8782',
  primary: '#087a54',
  onPrimary: '#ffffff',
  primaryContainer: '#e1f2e9',
  onPrimaryContainer: '#086b4a',
  warning: '#8a4b00',
  warningContainer: '#fdefd6',
  error: '#b3261e',
  onError: '#ffffff',
  errorContainer: '#fbe7e5',
  userPosition: '#2f6fed',
  markerBorder: '#ffffff',
  scrim: 'rgba(12, 18, 15, 0.45)',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  background: '#14171a',
  surface: '#1b2023',
  surfaceVariant: '#252c30',
  floatingSurface: '#252c30',
  inverseSurface: '#eef1f0',
  onInverseSurface: '#14171a',
  inversePrimary: '#086b4a',
  text: '#eef1f0',
  textSecondary: '#b4bcb9',
  textMuted: '#98a19d',
  border: '#2c3338',
  outline: '#717b77',
  primary: '#44c391',
  onPrimary: '#06251a',
  primaryContainer: '#163528',
  onPrimaryContainer: '#5fd3a5',
  warning: '#f3bd6b',
  warningContainer: '#3a2a10',
  error: '#f2a19b',
  onError: '#421b18',
  errorContainer: '#421b18',
  userPosition: '#4d86f5',
  markerBorder: '#14171a',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export interface MapPalette {
  land: string;
  park: string;
  water: string;
  road: string;
}

export const MAP_PALETTES: Record<ColorScheme, MapPalette> = {
  light: { land: '#e9efe9', park: '#d2e6d4', water: '#cfe0e6', road: '#ffffff' },
  dark: { land: '#171f1c', park: '#183325', water: '#15272e', road: '#2b3632' },
};

export type Tone = 'positive' | 'warning' | 'error' | 'neutral';

export const TONE_COLORS: Record<Tone, { container: ColorName; content: ColorName }> = {
  positive: { container: 'primaryContainer', content: 'onPrimaryContainer' },
  warning: { container: 'warningContainer', content: 'warning' },
  error: { container: 'errorContainer', content: 'error' },
  neutral: { container: 'surfaceVariant', content: 'textSecondary' },
};
