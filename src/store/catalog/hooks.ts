import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';

import { type ApiError, toApiError } from '../../api/apiError';
import {
  useGetArtistQuery,
  useGetExhibitionQuery,
  useGetHallQuery,
  useSearchCatalogQuery,
} from '../../api/catalogApi';
import type { ArtistDetail, Exhibition, HallDetail, SearchResults } from '../../api/types';
import { useServices } from '../../services/services';
import { selectIsOffline } from '../connectivity/connectivitySlice';
import { useAppSelector } from '../hooks';
import {
  findOfflineArtist,
  findOfflineHall,
  type OfflineCatalog,
  searchOfflineCatalog,
  selectOfflineCatalog,
} from './offlineCatalog';
import { selectCachedExhibition } from './selectors';

export interface CatalogResult<Data> {
  data: Data | undefined;
  isFetching: boolean;
  /** `data` comes from the device, so it may be incomplete or out of date. */
  isFromCache: boolean;
  error: ApiError | null;
  refetch: () => void;
}

interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch: () => unknown;
}

function combineWithCache<Data>(
  query: QueryResult<Data>,
  cachedData: Data | undefined,
): CatalogResult<Data> {
  const error = query.error && !query.isFetching ? toApiError(query.error) : null;
  const data = error?.status === 404 ? undefined : (query.currentData ?? cachedData);
  return {
    data,
    isFetching: query.isFetching,
    isFromCache: data !== undefined && query.currentData === undefined,
    error,
    refetch: () => {
      if (!query.isUninitialized) query.refetch();
    },
  };
}

/** Skips the lookup, and the subscription to the cached records, unless `isEnabled`. */
function useOfflineLookup<Data>(
  findData: (catalog: OfflineCatalog, key: string, timeMs: number) => Data | undefined,
  key: string,
  isEnabled: boolean,
): Data | undefined {
  const { clock } = useServices();
  const catalog = useAppSelector((state) => (isEnabled ? selectOfflineCatalog(state) : null));
  return useMemo(
    () => (catalog ? findData(catalog, key, clock.getTime()) : undefined),
    [catalog, clock, findData, key],
  );
}

export function useExhibition(exhibitionId: string): CatalogResult<Exhibition> {
  const query = useGetExhibitionQuery(exhibitionId);
  const cachedExhibition = useAppSelector((state) => selectCachedExhibition(state, exhibitionId));
  return combineWithCache(query, cachedExhibition);
}

export function useHall(hallId: string): CatalogResult<HallDetail> {
  const query = useGetHallQuery(hallId);
  return combineWithCache(query, useOfflineLookup(findOfflineHall, hallId, !query.currentData));
}

export function useArtist(artistId: string): CatalogResult<ArtistDetail> {
  const query = useGetArtistQuery(artistId);
  return combineWithCache(query, useOfflineLookup(findOfflineArtist, artistId, !query.currentData));
}

/** Cached matches appear only when the server fails, so that rows do not move under a finger. */
export function useSearch(text: string): CatalogResult<SearchResults> {
  const searchQuery = text.trim();
  const query = useSearchCatalogQuery(searchQuery || skipToken);
  const isOffline = useAppSelector(selectIsOffline);
  const needsCache = searchQuery !== '' && !query.currentData && (isOffline || query.isError);
  return combineWithCache(query, useOfflineLookup(searchOfflineCatalog, searchQuery, needsCache));
}
