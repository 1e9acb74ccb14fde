import { StyleSheet, View } from 'react-native';

import { formatCount } from '../lib/format';
import { selectIsOffline } from '../store/connectivity/connectivitySlice';
import { useAppSelector } from '../store/hooks';
import {
  selectLoadStatus,
  selectPendingWriteCount,
  selectRefreshError,
} from '../store/userData/selectors';
import { SCREEN_MARGIN } from '../theme/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

/** A quiet line under a tab's header, shown only while the user's data is not in sync. */
export function SyncStatus() {
  const isOffline = useAppSelector(selectIsOffline);
  // A failed first load has an error state of its own.
  const hasRefreshError = useAppSelector(
    (state) => selectRefreshError(state) !== null && selectLoadStatus(state) !== 'failed',
  );
  const isOutOfSync = isOffline || hasRefreshError;
  const pendingWriteCount = useAppSelector((state) =>
    isOutOfSync ? selectPendingWriteCount(state) : 0,
  );
  if (!isOutOfSync) {
    return null;
  }
  return (
    <View aria-live="polite" style={styles.status}>
      <Icon name={isOffline ? 'cloud-off-outline' : 'cloud-alert-outline'} size={16} />
      <Text variant="meta" maxFontSizeMultiplier={1.4} style={styles.text}>
        {isOffline ? 'offline' : 'could not refresh'}
        {pendingWriteCount > 0 && ` · ${formatCount(pendingWriteCount, 'change')} waiting`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 10,
  },
  text: { flex: 1 },
});
