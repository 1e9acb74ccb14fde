import type { RefreshControlProps } from 'react-native';

import { useAppDispatch } from '../store/hooks';
import { syncUserData } from '../store/userData/syncThunks';
import { AsyncRefreshControl } from './AsyncRefreshControl';

/** Pull to refresh the user's data. */
export function SyncRefreshControl({
  onRefresh,
  ...props
}: Omit<RefreshControlProps, 'refreshing'>) {
  const dispatch = useAppDispatch();
  const refreshData = () => {
    onRefresh?.();
    return dispatch(syncUserData());
  };
  return <AsyncRefreshControl {...props} onRefresh={refreshData} />;
}
