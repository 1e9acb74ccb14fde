import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Toggle } from '../../../components/Toggle';
import type { InputProps } from './FormField';

interface ToggleRowProps extends Omit<InputProps<boolean>, 'error'> {
  icon: IconName;
  label: string;
  description?: string;
  isDisabled?: boolean;
}

export function ToggleRow({ icon, label, description, value, ...toggleProps }: ToggleRowProps) {
  return (
    <View style={styles.row}>
      <Icon name={icon} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary" aria-live="polite">
            {description}
          </Text>
        )}
      </View>
      <Toggle label={label} isOn={value} {...toggleProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 4,
  },
  text: { flex: 1, paddingVertical: 8 },
});
