import { useEffect } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { syncUserData } from '../../store/userData/syncThunks';

/** A plan depends on the current hours and status of the saved and routed exhibitions. */
export function useSyncOnMount(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    void dispatch(syncUserData());
  }, [dispatch]);
}
