/** Colors of generated poster artwork. They are the same in both color schemes, like a print. */
export interface ArtworkPalette {
  ground: string;
  main: string;
  ink: string;
  accent: string;
}

export const ARTWORK_PALETTES = {
  sunset: { ground: '#f0e4cd', main: '#e2482e', ink: '#1c2e55', accent: '#f2b134' },
  cobalt: { ground: '#1f3fbf', main: '#8fb0f5', ink: '#f5f1e6', accent: '#fbc845' },
  blush: { ground: '#f4c6c0', main: '#b6302a', ink: '#2a1a20', accent: '#f08b3c' },
  citron: { ground: '#f4d349', main: '#f7f2e8', ink: '#21211f', accent: '#e2482e' },
  forest: { ground: '#17261f', main: '#4f8a68', ink: '#d6e8c4', accent: '#f26b3a' },
  harbor: { ground: '#dde6ef', main: '#5c86b8', ink: '#14294a', accent: '#f4a582' },
  orchid: { ground: '#e6dcf2', main: '#7452b8', ink: '#26183f', accent: '#f5895c' },
  clay: { ground: '#c4562f', main: '#f0b98a', ink: '#3a1d16', accent: '#f8ecd9' },
  lagoon: { ground: '#0f6b6b', main: '#f3a6a0', ink: '#f6efe0', accent: '#f2c14e' },
  olive: { ground: '#e4e2c4', main: '#7d8a3c', ink: '#2b3019', accent: '#d9622b' },
  midnight: { ground: '#1d1b3a', main: '#e8547a', ink: '#f1e9dc', accent: '#f7b955' },
} satisfies Record<string, ArtworkPalette>;

export const MUTED_ARTWORK_PALETTE: ArtworkPalette = {
  ground: '#a9adab',
  main: '#c9cccb',
  ink: '#7b807e',
  accent: '#e3e5e4',
};
