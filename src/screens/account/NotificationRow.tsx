import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { toApiError } from '../../api/apiError';
import { DetailRow } from '../../components/DetailRow';
import { Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import { showToast } from '../../lib/toast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { setNotificationsEnabled } from '../../store/session/pushThunks';
import { selectIsNotificationEnabled, selectIsPushRefused } from '../../store/session/sessionSlice';

const LABEL = 'Notify me of new shows';

export function NotificationRow() {
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(selectIsNotificationEnabled);
  const isRefused = useAppSelector(selectIsPushRefused);
  const [requestedValue, setRequestedValue] = useState<boolean | null>(null);

  const changeSetting = async (isOn: boolean) => {
    setRequestedValue(isOn);
    try {
      await dispatch(setNotificationsEnabled(isOn));
    } catch (error) {
      showToast({ message: toApiError(error).message, isError: true });
    }
    setRequestedValue(null);
  };
  return (
    <View>
      <DetailRow icon="bell-outline" label={LABEL}>
        <Toggle
          label={LABEL}
          isOn={requestedValue ?? isEnabled}
          isDisabled={requestedValue !== null}
          onChange={(isOn) => void changeSetting(isOn)}
        />
      </DetailRow>
      {isRefused && (
        <Text variant="caption" color="textMuted" aria-live="polite" style={styles.explanation}>
          Notifications aren’t available on this phone. New shows still appear on Home.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingLeft: 48, paddingRight: 16, paddingBottom: 12 },
});
