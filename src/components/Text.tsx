import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import {
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
  VARIANT_MAX_FONT_SCALES,
} from '../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const defaultColor = variant === 'meta' ? 'textMuted' : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={VARIANT_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      style={[
        TEXT_STYLES[variant],
        { color: colors[color ?? defaultColor], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
