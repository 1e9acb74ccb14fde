import { StyleSheet, View } from 'react-native';

import type { CatalogResult } from '../store/catalog/hooks';
import { Banner } from './Banner';

/** Says that the content around it comes from the device, because its request failed. */
export function CacheNotice({ result: { error, refetch } }: { result: CatalogResult<unknown> }) {
  if (!error) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <Banner
        icon={error.isConnectionError ? 'cloud-off-outline' : 'cloud-alert-outline'}
        title={error.isConnectionError ? 'You’re offline' : 'Couldn’t refresh'}
        message="Showing what’s on this phone."
        action={{ label: 'Retry', onPress: refetch }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: 14 },
});
