import { VARIANT_MAX_FONT_SCALES } from '../theme/typography';
import { Text, type TextProps } from './Text';

interface TitleProps extends Omit<TextProps, 'children' | 'variant'> {
  children: string;
  variant?: 'display' | 'title' | 'section';
}

const TRAILING_PUNCTUATION = /[.!?…:;,)\]"'”’。！？]$/;

/** A heading that ends in the brand's colored period, unless it already ends in punctuation. */
export function Title({ children, variant = 'title', ...props }: TitleProps) {
  const { maxFontSizeMultiplier = VARIANT_MAX_FONT_SCALES[variant] } = props;
  const textProps = { variant, maxFontSizeMultiplier };
  return (
    <Text role="heading" aria-label={children} {...textProps} {...props}>
      {children}
      {!TRAILING_PUNCTUATION.test(children) && (
        <Text color="primary" {...textProps}>
          .
        </Text>
      )}
    </Text>
  );
}
