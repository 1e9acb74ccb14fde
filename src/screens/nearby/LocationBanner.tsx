import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '../../components/Banner';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import type { UserLocation } from '../../hooks/useUserLocation';

const TEXTS = {
  denied: { title: 'Location is off', message: 'Allow it to see what’s near you.' },
  timedOut: {
    title: 'Couldn’t find your location',
    message: 'Check that Location is on, or move to where the signal is better.',
  },
  available: { title: 'Approximate location', message: 'Distances may be off.' },
};

interface LocationBannerProps {
  location: UserLocation;
  onRetry: () => void;
  style: StyleProp<ViewStyle>;
}

/** Explains a missing or coarse position, and offers the way to fix it. */
export function LocationBanner({ location, onRetry, style }: LocationBannerProps) {
  const openSettings = useOpenSettings();
  if (
    location.status === 'pending' ||
    (location.status === 'available' && !location.isApproximate)
  ) {
    return null;
  }
  const action =
    location.status === 'timedOut'
      ? { label: 'Try again', onPress: onRetry }
      : { label: 'Open settings', onPress: openSettings };
  return <Banner {...TEXTS[location.status]} action={action} style={style} />;
}
