import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CacheNotice } from '../../components/CacheNotice';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SkeletonRows } from '../../components/Skeleton';
import { Spinner } from '../../components/Spinner';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSearch } from '../../store/catalog/hooks';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { ResultList } from './ResultList';

interface SearchOutcomeProps {
  /** Not blank. */
  text: string;
  onOpenResult: () => void;
  onClear: () => void;
}

/** The results of `text`. The previous matches stay on screen until the new ones arrive. */
export function SearchOutcome({ text, onOpenResult, onClear }: SearchOutcomeProps) {
  const query = useDebouncedValue(text);
  const result = useSearch(query);
  const { data, error, isFetching, refetch } = result;
  const [previousData, setPreviousData] = useState(data);
  if (data && data !== previousData) {
    setPreviousData(data);
  }

  const results = data ?? previousData;
  const matchCount = results
    ? results.exhibitions.length + results.artists.length + results.halls.length
    : 0;
  if (!results || (matchCount === 0 && isFetching)) {
    return (
      <ScreenScrollView contentContainerStyle={styles.skeleton}>
        <SkeletonRows />
      </ScreenScrollView>
    );
  }
  const emptyState = error ? (
    <ErrorState
      title={error.isConnectionError ? 'You’re offline' : 'Couldn’t search'}
      message={`Nothing stored on this phone matches “${query}”. ${error.message}`}
      isOffline={error.isConnectionError}
      onRetry={refetch}
    />
  ) : (
    <EmptyState
      title={`No results for “${query}”`}
      message="Check the spelling, or try part of a title, an artist or a hall."
      action={{ label: 'Start over', variant: 'secondary', onPress: onClear }}
    />
  );
  return (
    <View style={styles.container}>
      <ResultList
        results={results}
        header={<>{matchCount > 0 && <CacheNotice result={result} />}</>}
        emptyState={emptyState}
        onOpenResult={onOpenResult}
      />
      {isFetching && (
        <View style={styles.spinner}>
          <Spinner label="Searching" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  skeleton: { paddingTop: SCREEN_MARGIN },
  spinner: { position: 'absolute', top: 0, alignSelf: 'center', pointerEvents: 'none' },
});
