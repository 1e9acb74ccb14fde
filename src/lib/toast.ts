import { AccessibilityInfo, Keyboard, Platform } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastContent {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

export function showToast(content: ToastContent): void {
  const needsAttention = content.action !== undefined || content.isError === true;
  // The library lifts a toast above the keyboard on iOS only.
  if (needsAttention && Platform.OS === 'android') {
    Keyboard.dismiss();
  }
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function hideToast(): void {
  Toast.hide();
}
