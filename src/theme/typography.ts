import type { TextStyle } from 'react-native';

// PostScript names of the files in assets/fonts, which both platforms accept as fontFamily.
const REGULAR = 'BricolageGrotesque-Regular';
const SEMIBOLD = 'BricolageGrotesque-SemiBold';
const BOLD = 'BricolageGrotesque-Bold';
const MONO = 'JetBrainsMono-Regular';

// Line heights are at least 1.25 em, so that fallback fonts (Hangul, for example) do not clip.
export const TEXT_STYLES = {
  display: { fontFamily: BOLD, fontSize: 32, lineHeight: 40, letterSpacing: -0.9 },
  title: { fontFamily: BOLD, fontSize: 28, lineHeight: 35, letterSpacing: -0.8 },
  section: { fontFamily: BOLD, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  rowTitle: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 16 },
  footnote: { fontFamily: REGULAR, fontSize: 11, lineHeight: 14 },
  meta: { fontFamily: MONO, fontSize: 12, lineHeight: 17 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = 2;

/** Headings start large and grow less, as the system's do. A tag must stay on one line. */
export const VARIANT_MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.4,
  section: 1.6,
  tag: 1.6,
};
