import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '../../components/Banner';
import type { UserLocation } from '../../hooks/useUserLocation';
import { showToast } from '../../lib/toast';
import { useServices } from '../../services/services';

const TEXTS = {
  denied: { title: 'Location is off', message: 'Allow it to see what’s near you.' },
  timedOut: { title: 'Couldn’t find your location', message: 'The signal is weak here.' },
  available: { title: 'Approximate location', message: 'Distances may be off.' },
};

interface LocationBannerProps {
  location: UserLocation;
  onRetry: () => void;
  style: StyleProp<ViewStyle>;
}

/** Explains a missing or coarse position, and offers the way to fix it. */
export function LocationBanner({ location, onRetry, style }: LocationBannerProps) {
  const { location: locationService } = useServices();
  if (
    location.status === 'pending' ||
    (location.status === 'available' && !location.isApproximate)
  ) {
    return null;
  }
  const openSettings = () => {
    locationService.openSettings().catch(() => {
      showToast({ message: 'Settings could not be opened.', isError: true });
    });
  };
  const action =
    location.status === 'timedOut'
      ? { label: 'Try again', onPress: onRetry }
      : { label: 'Open settings', onPress: openSettings };
  return <Banner {...TEXTS[location.status]} action={action} style={style} />;
}
