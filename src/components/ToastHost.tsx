import { View } from 'react-native';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { useTabBarPadding } from '../hooks/useBottomPadding';
import { hideToast, type ToastContent } from '../lib/toast';
import { BUTTON_HEIGHT, RADII, SCREEN_MARGIN, SHADOWS } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

const TOAST_CONFIG: ToastConfig = {
  message: ({ props, isVisible }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastMessage {...props} />,
};

/** Toasts appear in the host that mounted last. `extraOffset` clears a floating button. */
export function ToastHost({ extraOffset = 0 }: { extraOffset?: number }) {
  const bottomOffset = useTabBarPadding() + extraOffset;
  const styles = useStyles();
  return (
    <View style={styles.host}>
      <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={bottomOffset} />
    </View>
  );
}

function ToastMessage({ message, isError, action }: ToastContent) {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.toast}>
      {isError && <Icon name="alert-circle-outline" color="onInverseSurface" />}
      <Text variant="label" color="onInverseSurface" style={styles.message}>
        {message}
      </Text>
      {action && (
        <TextButton
          variant="label"
          color="inversePrimary"
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // Clips the hidden toast, which lies below the bottom edge.
  host: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  toast: {
    alignSelf: 'stretch',
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: 16,
    borderRadius: RADII.medium,
    backgroundColor: colors.inverseSurface,
    boxShadow: SHADOWS.floating,
  },
  message: { flex: 1, paddingVertical: 12 },
}));
