import { StyleSheet, View } from 'react-native';

import { BackButton } from '../../../components/BackButton';
import { IconButton } from '../../../components/IconButton';
import { useShareText } from '../../../hooks/useShareText';
import { formatItinerary } from './routeText';
import type { Itinerary } from './useItinerary';

interface RouteHeaderProps {
  itinerary: Itinerary;
  routeName: string;
  /** Omitted while the order cannot be edited. */
  onEditOrder: (() => void) | undefined;
}

export function RouteHeader({ itinerary, routeName, onEditOrder }: RouteHeaderProps) {
  const { options, plan, visits } = itinerary;
  const shareText = useShareText();
  const shareRoute = () =>
    shareText({ title: routeName, message: formatItinerary(routeName, options, plan, visits) });
  return (
    <>
      <BackButton />
      <View style={styles.actions}>
        {onEditOrder && (
          <IconButton icon="playlist-edit" label="Change order" onPress={onEditOrder} />
        )}
        {visits.length > 0 && (
          <IconButton icon="share-variant-outline" label="Share route" onPress={shareRoute} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', gap: 8 } });
