import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { LocationUpdate } from '../services/location';
import { useServices } from '../services/services';

export type UserLocation = LocationUpdate | { status: 'pending' };

/**
 * Watches the position only while the screen is in front. The first call may show the system's
 * permission prompt. Each return to the screen starts a new watch, which sees a changed setting.
 */
export function useUserLocation(): { location: UserLocation; retryLocation: () => void } {
  const { location: locationService } = useServices();
  const isFocused = useIsFocused();
  const [location, setLocation] = useState<UserLocation>({ status: 'pending' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (isFocused) {
      return locationService.watchPosition((update) => {
        // A watch that times out indoors does not invalidate the position that it already has.
        setLocation((previous) =>
          update.status === 'timedOut' && previous.status === 'available' ? previous : update,
        );
      });
    }
  }, [locationService, isFocused, attemptCount]);

  const retryLocation = () => {
    setLocation({ status: 'pending' });
    setAttemptCount((count) => count + 1);
  };
  return { location, retryLocation };
}
