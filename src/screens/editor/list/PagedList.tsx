import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { toApiError } from '../../../api/apiError';
import { AsyncRefreshControl } from '../../../components/AsyncRefreshControl';
import { Banner } from '../../../components/Banner';
import { EmptyState, ErrorState } from '../../../components/EmptyState';
import { SkeletonRows } from '../../../components/Skeleton';
import { Spinner } from '../../../components/Spinner';
import { CardFlatList } from './CardFlatList';

interface Pages<Item> {
  pages: { items: Item[] }[];
}

/** The part of an infinite query's result that a list reads. */
interface PagedQuery<Item> {
  data?: Pages<Item>;
  currentData?: Pages<Item>;
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
  refetch: () => PromiseLike<unknown>;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** "halls" */
  pluralNoun: string;
  searchText: string;
  /** Shown when the list is empty without a search. */
  emptyMessage: string;
  /** Follows the rows, and replaces the empty state. */
  footer?: ReactElement;
  renderRow: (item: Item) => ReactElement;
}

export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { query, searchText, footer, renderRow } = props;
  // The previous search's rows stay while the next one loads, but not once it has failed.
  const data = query.error ? query.currentData : query.data;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const hasFailed = Boolean(query.error) && !query.isFetching && items.length > 0;

  return (
    <CardFlatList
      items={items}
      searchText={searchText}
      keyExtractor={(item) => item.id}
      renderRow={renderRow}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching && !query.error) query.fetchNextPage();
      }}
      refreshControl={<AsyncRefreshControl onRefresh={query.refetch} />}
      ListHeaderComponent={
        hasFailed && !query.isFetchNextPageError ? (
          <RetryBanner title="This list may be out of date" onRetry={query.refetch} />
        ) : null
      }
      ListEmptyComponent={<ListPlaceholder {...props} />}
      ListFooterComponent={
        hasFailed && query.isFetchNextPageError ? (
          <RetryBanner title="Couldn’t load more" onRetry={query.fetchNextPage} />
        ) : (
          <View style={items.length > 0 && styles.footer}>
            {footer ?? (query.isFetching && items.length > 0 && <Spinner />)}
          </View>
        )
      }
    />
  );
}

function ListPlaceholder<Item>({
  query,
  pluralNoun,
  searchText,
  emptyMessage,
  footer,
}: PagedListProps<Item>) {
  if (query.error && !query.isFetching) {
    const error = toApiError(query.error);
    return (
      <ErrorState
        title={`Couldn’t load ${pluralNoun}`}
        message={error.message}
        isOffline={error.isConnectionError}
        onRetry={() => void query.refetch()}
      />
    );
  }
  if (footer) {
    return null;
  }
  if (!query.currentData) {
    return <SkeletonRows rowCount={6} />;
  }
  return searchText ? (
    <EmptyState
      title={`No ${pluralNoun} match “${searchText}”`}
      message="Check the spelling, or try fewer words."
    />
  ) : (
    <EmptyState title={`No ${pluralNoun} yet`} message={emptyMessage} />
  );
}

function RetryBanner({ title, onRetry }: { title: string; onRetry: () => unknown }) {
  return (
    <Banner
      icon="cloud-off-outline"
      title={title}
      action={{ label: 'Retry', onPress: () => void onRetry() }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginVertical: 8 },
  footer: { paddingTop: 12 },
});
