import { Keyboard, View } from 'react-native';

import { FieldGroup } from '../../../components/FieldGroup';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADII } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/theme';

interface SelectInputProps {
  label: string;
  /** Undefined while nothing is selected. */
  text: string | undefined;
  detail?: string;
  placeholder: string;
  icon?: IconName;
  error?: string;
  hint?: string;
  onPress: () => void;
}

/** Looks like a `TextField`, and opens a picker. */
export function SelectInput({
  text,
  detail,
  placeholder,
  icon = 'chevron-down',
  onPress,
  ...groupProps
}: SelectInputProps) {
  const styles = useStyles();
  return (
    <FieldGroup {...groupProps}>
      <Touchable
        aria-label={`${groupProps.label}, ${text ?? placeholder}`}
        style={[styles.box, Boolean(groupProps.error) && styles.invalid]}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <View style={styles.text}>
          <Text color={text === undefined ? 'textMuted' : 'text'}>{text ?? placeholder}</Text>
          {detail !== undefined && (
            <Text variant="meta" numberOfLines={1}>
              {detail}
            </Text>
          )}
        </View>
        <Icon name={icon} />
      </Touchable>
    </FieldGroup>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    minHeight: 51,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADII.medium,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.error },
  text: { flex: 1 },
}));
