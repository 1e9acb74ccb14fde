import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAppDispatch } from '../store/hooks';
import { syncUserData } from '../store/userData/syncThunks';
import { useTheme } from '../theme/theme';

/** Pull to refresh the user's data. Android's ScrollView passes its content in as props. */
export function SyncRefreshControl({
  onRefresh,
  ...props
}: Omit<RefreshControlProps, 'refreshing'>) {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshData = async () => {
    setIsRefreshing(true);
    onRefresh?.();
    await dispatch(syncUserData());
    setIsRefreshing(false);
  };
  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={() => void refreshData()}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
