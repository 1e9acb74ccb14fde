import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { RADII, SHADOWS } from '../theme/metrics';
import { createStylesHook, useTheme } from '../theme/theme';
import { TEXT_STYLES } from '../theme/typography';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, ...props }: SearchFieldProps) {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  return (
    <View style={[styles.field, style]}>
      <Icon name="magnify" size={22} color="text" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={1.3}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          variant="plain"
          icon="close"
          label="Clear search"
          onPress={() => {
            props.onChangeText('');
          }}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
  },
}));
