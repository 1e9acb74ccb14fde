/** Colors of generated poster artwork. They are the same in both color schemes, like a print. */
export interface ArtworkPalette {
  background: string;
  primary: string;
  foreground: string;
  accent: string;
}

export const ARTWORK_PALETTES = {
  sunset: { background: '#f0e4cd', primary: '#e2482e', foreground: '#1c2e55', accent: '#f2b134' },
  cobalt: { background: '#1f3fbf', primary: '#8fb0f5', foreground: '#f5f1e6', accent: '#fbc845' },
  blush: { background: '#f4c6c0', primary: '#b6302a', foreground: '#2a1a20', accent: '#f08b3c' },
  citron: { background: '#f4d349', primary: '#f7f2e8', foreground: '#21211f', accent: '#e2482e' },
  forest: { background: '#17261f', primary: '#4f8a68', foreground: '#d6e8c4', accent: '#f26b3a' },
  harbor: { background: '#dde6ef', primary: '#5c86b8', foreground: '#14294a', accent: '#f4a582' },
  orchid: { background: '#e6dcf2', primary: '#7452b8', foreground: '#26183f', accent: '#f5895c' },
  clay: { background: '#c4562f', primary: '#f0b98a', foreground: '#3a1d16', accent: '#f8ecd9' },
  lagoon: { background: '#0f6b6b', primary: '#f3a6a0', foreground: '#f6efe0', accent: '#f2c14e' },
  olive: { background: '#e4e2c4', primary: '#7d8a3c', foreground: '#2b3019', accent: '#d9622b' },
  midnight: { background: '#1d1b3a', primary: '#e8547a', foreground: '#f1e9dc', accent: '#f7b955' },
} satisfies Record<string, ArtworkPalette>;

export const MUTED_ARTWORK_PALETTE: ArtworkPalette = {
  background: '#a9adab',
  primary: '#c9cccb',
  foreground: '#7b807e',
  accent: '#e3e5e4',
};
