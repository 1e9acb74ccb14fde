import { type ColorName, COLORS, TONE_COLORS } from './colors';

const GROUNDS: ColorName[] = ['background', 'surface', 'surfaceVariant', 'floatingSurface'];
const TEXT_COLORS: ColorName[] = ['text', 'textSecondary', 'textMuted', 'primary', 'error'];
const TEXT_PAIRS: [ColorName, ColorName][] = [
  ...GROUNDS.flatMap((ground) => TEXT_COLORS.map((text): [ColorName, ColorName] => [text, ground])),
  ...Object.values(TONE_COLORS).map((tone): [ColorName, ColorName] => [
    tone.content,
    tone.container,
  ]),
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['onInverseSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

/** WCAG 2 relative luminance of a `#rrggbb` color. */
function getLuminance(color: string) {
  const getChannel = (offset: number) => {
    const value = Number.parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

describe.each(Object.entries(COLORS))('%s colors', (_colorScheme, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (text, ground) => {
    const luminances = [text, ground].map((name) => getLuminance(colors[name]) + 0.05);

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
