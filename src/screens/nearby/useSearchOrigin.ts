import type { Coordinates } from '@hallway/core';
import { useState } from 'react';

import type { UserLocation } from '../../hooks/useUserLocation';
import { exceedsOriginThreshold } from './searchArea';

/** The position that searches start from. It ignores GPS jitter, so jitter sends no requests. */
export function useSearchOrigin(location: UserLocation): Coordinates | null {
  const [origin, setOrigin] = useState<Coordinates | null>(null);
  if (location.status !== 'available') {
    return null;
  }
  if (origin && !exceedsOriginThreshold(origin, location.position)) {
    return origin;
  }
  const newOrigin = { lat: location.position.lat, lng: location.position.lng };
  setOrigin(newOrigin);
  return newOrigin;
}
