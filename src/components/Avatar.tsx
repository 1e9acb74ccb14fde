import { View } from 'react-native';

import { getInitials } from '../lib/format';
import { RADII } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  /** Replaces the initials, and squares the shape: a hall rather than a person. */
  icon?: IconName;
  size?: number;
}

export function Avatar({ name, icon, size = 48 }: AvatarProps) {
  const styles = useStyles();
  const borderRadius = icon ? RADII.medium : RADII.pill;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, borderRadius }]}>
      {icon ? (
        <Icon name={icon} size={size * 0.46} color="onPrimaryContainer" />
      ) : (
        <Text
          variant={size > 56 ? 'section' : 'rowTitle'}
          color="onPrimaryContainer"
          maxFontSizeMultiplier={1}
        >
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
}));
