import { StyleSheet, View } from 'react-native';

import { useIsProlonged } from '../hooks/useIsProlonged';
import { formatCount } from '../lib/format';
import { selectIsOffline } from '../store/connectivity/connectivitySlice';
import { useAppSelector } from '../store/hooks';
import {
  selectIsRefreshing,
  selectLoadStatus,
  selectPendingWriteCount,
  selectRefreshError,
} from '../store/userData/selectors';
import { SCREEN_MARGIN } from '../theme/metrics';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const PROBLEMS = {
  offline: { icon: 'cloud-off-outline', label: 'offline' },
  refreshFailed: { icon: 'cloud-alert-outline', label: 'could not refresh' },
} as const;

/** A quiet line under a tab's header, shown only while the user's data is not in sync. */
export function SyncStatus() {
  const isOffline = useAppSelector(selectIsOffline);
  // A failed first load has an error state of its own.
  const hasRefreshError = useAppSelector(
    (state) => selectRefreshError(state) !== null && selectLoadStatus(state) !== 'failed',
  );
  const isSlow = useIsProlonged(
    useAppSelector((state) => selectIsRefreshing(state) || selectPendingWriteCount(state) > 0),
  );
  const problem = (isOffline && PROBLEMS.offline) || (hasRefreshError && PROBLEMS.refreshFailed);
  const pendingWriteCount = useAppSelector((state) =>
    problem || isSlow ? selectPendingWriteCount(state) : 0,
  );
  if (!problem && !isSlow) {
    return null;
  }
  return (
    <View aria-live="polite" style={styles.status}>
      {problem ? <Icon name={problem.icon} size={16} /> : <Spinner label="Updating" />}
      <Text variant="meta" maxFontSizeMultiplier={1.4} style={styles.text}>
        {problem ? problem.label : 'updating'}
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
