import type { Coordinates } from '@hallway/core';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';

import { type ApiError, toApiError } from '../../api/apiError';
import { useGetExhibitionsInBoundsQuery, useGetNearbyExhibitionsQuery } from '../../api/catalogApi';
import type { Exhibition } from '../../api/types';
import { useNow } from '../../hooks/useNow';
import { selectIsOffline } from '../../store/connectivity/connectivitySlice';
import { useAppSelector } from '../../store/hooks';
import { selectSavedExhibitions } from '../../store/userData/selectors';
import {
  filterCurrent,
  filterOpenInArea,
  getDistrictBounds,
  type SearchArea,
  sortByDistance,
} from './searchArea';

export interface AreaResults {
  exhibitions: Exhibition[];
  /** `exhibitions` are the saved ones, wherever they are. */
  isOffline: boolean;
  /** The server's cap left exhibitions out. */
  isTruncated: boolean;
  isFetching: boolean;
  error: ApiError | null;
  refetch: () => void;
}

function getSearchBounds(area: SearchArea | null) {
  if (area?.kind === 'district') {
    return getDistrictBounds(area.district);
  }
  return area?.kind === 'bounds' ? area.bounds : null;
}

/** Each query hook follows only its latest arguments, so a slow earlier response is never shown. */
function useAreaQuery(area: SearchArea | null, date: string | undefined) {
  const bounds = getSearchBounds(area);
  const boundsQuery = useGetExhibitionsInBoundsQuery(bounds ? { bounds, date } : skipToken);
  const nearbyQuery = useGetNearbyExhibitionsQuery(
    area?.kind === 'nearby' ? { ...area.center, date } : skipToken,
  );
  const query = bounds ? boundsQuery : nearbyQuery;
  // `data` is the previous search's result until this one has its own.
  const dataKey = query.isFetching ? 'data' : 'currentData';
  return {
    items: bounds ? boundsQuery[dataKey]?.items : nearbyQuery[dataKey],
    isTruncated: boundsQuery.currentData?.isTruncated ?? false,
    isFetching: query.isFetching,
    error: query.isError ? toApiError(query.error) : null,
    refetch: () => {
      if (!query.isUninitialized) void query.refetch();
    },
  };
}

/** While a search runs, the rows of the previous one that also match it stay on screen. */
export function useAreaResults(
  area: SearchArea | null,
  date: string | undefined,
  origin: Coordinates | null,
): AreaResults {
  const nowMs = useNow();
  const { items, isTruncated, ...status } = useAreaQuery(area, date);
  const isOffline = useAppSelector(selectIsOffline);
  const saves = useAppSelector((state) => (isOffline ? selectSavedExhibitions(state) : null));

  const exhibitions = useMemo(() => {
    if (saves) {
      const savedExhibitions = saves.map((saved) => saved.exhibition);
      return sortByDistance(filterCurrent(savedExhibitions, { date, nowMs }), origin);
    }
    return area && items
      ? sortByDistance(filterOpenInArea(items, area, { date, nowMs }), origin)
      : [];
  }, [saves, items, area, date, nowMs, origin]);
  return { ...status, exhibitions, isOffline, isTruncated: isTruncated && !isOffline };
}
