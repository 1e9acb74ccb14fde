import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { MapNotice, OfflineMapNotice } from '../../components/map/MapNotice';
import { SHADOWS } from '../../theme/metrics';

interface MapStatusProps {
  isOffline: boolean;
  isTruncated: boolean;
  /** Set while the visible area differs from the one that was searched. */
  onSearchViewport?: () => void;
}

/** The one pill under the search bar: the offline notice, "Search this area" or the cap hint. */
export function MapStatus({ isOffline, isTruncated, onSearchViewport }: MapStatusProps) {
  if (isOffline) {
    return <OfflineMapNotice />;
  }
  if (onSearchViewport) {
    return (
      <Button
        isCompact
        variant="inverse"
        icon="refresh"
        label="Search this area"
        onPress={onSearchViewport}
        style={styles.button}
      />
    );
  }
  return isTruncated && <MapNotice icon="magnify-plus-outline" text="Zoom in to see them all" />;
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', boxShadow: SHADOWS.floating },
});
