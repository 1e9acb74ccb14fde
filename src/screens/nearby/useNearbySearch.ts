import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo } from 'react';

import { toApiError } from '../../api/apiError';
import { useGetDistrictsQuery } from '../../api/catalogApi';
import { useLocalNow } from '../../hooks/useNow';
import { useUserLocation } from '../../hooks/useUserLocation';
import { type AreaSelection, resolveSearchArea } from './searchArea';
import { useAreaResults } from './useAreaResults';
import { useSearchOrigin } from './useSearchOrigin';

export type NearbySearch = ReturnType<typeof useNearbySearch>;

/** Joins the location, the districts and the day into one search and its results. */
export function useNearbySearch(selection: AreaSelection, pickedDate: string | null) {
  const today = useLocalNow().date;
  // Undefined means today, which the server resolves for each hall's own time zone.
  const date = pickedDate !== null && pickedDate >= today ? pickedDate : undefined;

  const { location, retryLocation } = useUserLocation();
  const origin = useSearchOrigin(location);
  const districtsQuery = useGetDistrictsQuery({ date });
  const districts = districtsQuery.data;
  const area = useMemo(
    () => resolveSearchArea(selection, { origin, locationStatus: location.status, districts }),
    [selection, origin, location.status, districts],
  );
  const results = useAreaResults(area, date, origin);

  const refetch = () => {
    void districtsQuery.refetch();
    results.refetch();
  };
  useRefetchOnReturn(refetch, today);

  // Without an area, the search is waiting for the position or for the districts.
  const isLocating = selection.kind === 'nearby' && location.status === 'pending';
  const districtsError = districtsQuery.isError ? toApiError(districtsQuery.error) : null;
  return {
    ...results,
    isFetching: area ? results.isFetching : isLocating || districtsQuery.isFetching,
    error: area || isLocating ? results.error : districtsError,
    refetch,
    area,
    isLocating,
    location,
    retryLocation,
    origin,
    districts: districts ?? [],
    today,
    date,
  };
}

/** A tab stays mounted, so its results would otherwise outlive the day that they are for. */
function useRefetchOnReturn(refetch: () => void, today: string): void {
  const isFocused = useIsFocused();
  const refetchLatest = useEffectEvent(refetch);
  useEffect(() => {
    if (isFocused) {
      refetchLatest();
    }
  }, [isFocused, today]);
}
