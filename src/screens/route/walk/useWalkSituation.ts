import { useEffect } from 'react';

import { useLocalNow } from '../../../hooks/useNow';
import { useUserLocation } from '../../../hooks/useUserLocation';
import { useAppDispatch } from '../../../store/hooks';
import { walkCheckpointRecorded } from '../../../store/walk/walkSlice';
import { isNearAnyHall } from '../startPoint';
import { getNewCheckpoint, type WalkSituation } from './walkProgress';

export type ActiveWalkProps = Pick<WalkSituation, 'walk' | 'nextExhibition' | 'laterExhibitions'>;

/** Adds the time and position to the walk, and records the arrival at the next stop. */
export function useWalkSituation(activeWalk: ActiveWalkProps): WalkSituation {
  const { hall } = activeWalk.nextExhibition;
  const dispatch = useAppDispatch();
  const { time } = useLocalNow(hall.timeZone);
  const { location } = useUserLocation();
  // An approximate position is kilometers off, which is more than a whole leg.
  const hasUsablePosition =
    location.status === 'available' &&
    !location.isApproximate &&
    isNearAnyHall(location.position, [hall]);
  const situation = { ...activeWalk, time, position: hasUsablePosition ? location.position : null };

  const newCheckpoint = getNewCheckpoint(situation);
  useEffect(() => {
    if (newCheckpoint) {
      dispatch(walkCheckpointRecorded(newCheckpoint));
    }
  }, [dispatch, newCheckpoint]);

  return situation;
}
