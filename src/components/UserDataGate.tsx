import type { ReactNode } from 'react';

import { selectIsOffline } from '../store/connectivity/connectivitySlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectLoadStatus, selectRefreshError } from '../store/userData/selectors';
import { syncUserData } from '../store/userData/syncThunks';
import { ErrorState } from './EmptyState';
import { SkeletonRows } from './Skeleton';

interface UserDataGateProps {
  skeleton?: ReactNode;
  children: ReactNode;
}

/** Renders `children` once the user's data has loaded, and the loading or error state before. */
export function UserDataGate({ skeleton = <SkeletonRows />, children }: UserDataGateProps) {
  const dispatch = useAppDispatch();
  const loadStatus = useAppSelector(selectLoadStatus);
  const refreshError = useAppSelector(selectRefreshError);
  const isOffline = useAppSelector(selectIsOffline);

  if (loadStatus === 'loading') {
    return skeleton;
  }
  if (loadStatus === 'failed') {
    return (
      <ErrorState
        title="Couldn’t load your lists"
        message={refreshError ?? 'Check your connection and try again.'}
        isOffline={isOffline}
        onRetry={() => void dispatch(syncUserData())}
      />
    );
  }
  return children;
}
