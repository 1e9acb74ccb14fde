import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { toApiError } from '../../../api/apiError';
import { ErrorState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { BUTTON_HEIGHT, RADII } from '../../../theme/metrics';

export interface RecordSource<Stored> {
  /** Undefined in a form that creates a record. */
  record: Stored | undefined;
  reloadRecord: () => Promise<Stored>;
}

interface RecordLoaderProps<Stored> {
  noun: string;
  /** The title of the form that is about to open. */
  title?: string;
  /** Skipped for a new record. */
  query: {
    isUninitialized: boolean;
    isFetching: boolean;
    currentData?: Stored;
    error?: unknown;
    refetch: () => { unwrap: () => Promise<Stored> };
  };
  children: (source: RecordSource<Stored>) => ReactNode;
}

const SKELETON_FIELD_HEIGHTS = [BUTTON_HEIGHT, BUTTON_HEIGHT, 190, BUTTON_HEIGHT];

/** Mounts a form once its record has loaded, so that the form reads its default values once. */
export function RecordLoader<Stored>({
  noun,
  title = `Edit ${noun}`,
  query,
  children,
}: RecordLoaderProps<Stored>) {
  if (query.isUninitialized || query.currentData) {
    return children({ record: query.currentData, reloadRecord: () => query.refetch().unwrap() });
  }
  const error = query.error && !query.isFetching ? toApiError(query.error) : null;
  return (
    <Screen>
      <ScreenHeader hasBackButton title={title} subtitle="editor console" />
      <ScreenScrollView>
        {error ? (
          <ErrorState
            title={`Couldn’t open this ${noun}`}
            message={error.message}
            isOffline={error.isConnectionError}
            onRetry={() => void query.refetch()}
          />
        ) : (
          <Skeleton style={styles.fields}>
            {SKELETON_FIELD_HEIGHTS.map((height, index) => (
              <View key={index} style={styles.field}>
                <SkeletonBlock width={64} height={14} />
                <SkeletonBlock height={height} borderRadius={RADII.medium} />
              </View>
            ))}
          </Skeleton>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 14 },
  field: { gap: 8 },
});
