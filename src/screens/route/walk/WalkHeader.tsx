import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { selectIsOffline } from '../../../store/connectivity/connectivitySlice';
import { useAppSelector } from '../../../store/hooks';
import { MIN_TARGET_SIZE, RADII, SHADOWS } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/theme';

export function WalkHeader() {
  const styles = useStyles();
  const navigation = useNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <>
      <IconButton icon="close" label="Close walking mode" onPress={() => navigation.goBack()} />
      {isOffline && (
        <View aria-live="polite" style={styles.status}>
          <Icon name="cloud-off-outline" size={17} color="textSecondary" />
          <Text variant="tag" color="textSecondary" maxFontSizeMultiplier={1.2} style={styles.text}>
            Offline – showing saved only
          </Text>
        </View>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  status: {
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  text: { flexShrink: 1 },
}));
