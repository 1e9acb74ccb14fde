import { View } from 'react-native';

import { getInitials } from '../lib/format';
import { ARTWORK_PALETTES, type ArtworkPalette } from '../theme/artworkPalettes';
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

/** The palettes whose foreground has a contrast of 4.5 or more on their background. */
const PALETTE_NAMES = [
  'sunset',
  'cobalt',
  'blush',
  'citron',
  'orchid',
  'lagoon',
  'harbor',
] as const;

function getAvatarPalette(name: string): ArtworkPalette {
  const seed = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return ARTWORK_PALETTES[PALETTE_NAMES[seed % PALETTE_NAMES.length] ?? 'sunset'];
}

export function Avatar({ name, icon, size = 48 }: AvatarProps) {
  const styles = useStyles();
  const { background, foreground } = getAvatarPalette(name);
  const borderRadius = icon ? RADII.medium : RADII.pill;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius },
        !icon && { backgroundColor: background },
      ]}
    >
      {icon ? (
        <Icon name={icon} size={size * 0.46} color="onPrimaryContainer" />
      ) : (
        <Text
          variant={size > 56 ? 'section' : 'rowTitle'}
          maxFontSizeMultiplier={1}
          style={{ color: foreground }}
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
