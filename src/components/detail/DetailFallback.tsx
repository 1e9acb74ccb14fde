import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useBottomPadding } from '../../hooks/useBottomPadding';
import type { CatalogResult } from '../../store/catalog/hooks';
import { RADII, SCREEN_MARGIN } from '../../theme/metrics';
import { BackButton } from '../BackButton';
import { EmptyState, ErrorState } from '../EmptyState';
import { Screen } from '../Screen';
import { ScreenScrollView } from '../ScreenScrollView';
import { Skeleton, SkeletonBlock } from '../Skeleton';
import { DetailLayout } from './DetailLayout';

interface DetailFallbackProps {
  recordType: 'exhibition' | 'artist' | 'hall';
  /** The record's name, if it is known without the record. */
  name?: string;
  result: CatalogResult<unknown>;
  heroHeight: number;
}

/** What a detail screen shows without its record: loading, not found, or the failure. */
export function DetailFallback({ recordType, name, result, heroHeight }: DetailFallbackProps) {
  const navigation = useNavigation();
  const bottomPadding = useBottomPadding();
  const { error, refetch } = result;
  if (!error) {
    return <DetailSkeleton heroHeight={heroHeight} />;
  }
  return (
    <Screen>
      <View style={styles.bar}>
        <BackButton />
      </View>
      <ScreenScrollView paddingBottom={bottomPadding}>
        {error.status === 404 ? (
          <EmptyState
            title={`We couldn’t find this ${recordType}`}
            message="The link may be wrong, or it is no longer in Hallway."
            action={{
              label: 'Search Hallway',
              icon: 'magnify',
              onPress: () => navigation.navigate('Search'),
            }}
          />
        ) : (
          <ErrorState
            title={`Couldn’t load ${name ?? `this ${recordType}`}`}
            message={error.message}
            isOffline={error.isConnectionError}
            onRetry={refetch}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

function DetailSkeleton({ heroHeight }: { heroHeight: number }) {
  return (
    <DetailLayout title="" hero={null} heroHeight={heroHeight}>
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width={120} height={14} />
        <SkeletonBlock width="70%" height={32} />
        <SkeletonBlock width="90%" height={44} borderRadius={RADII.large} />
        <SkeletonBlock height={62} borderRadius={RADII.medium} />
        <SkeletonBlock height={180} borderRadius={RADII.large} />
      </Skeleton>
    </DetailLayout>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
  skeleton: { gap: 12 },
});
