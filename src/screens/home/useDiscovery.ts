import { getBoundsAround } from '@hallway/core';
import { skipToken } from '@reduxjs/toolkit/query';

import { toApiError } from '../../api/apiError';
import { useGetDistrictsQuery, useGetExhibitionsInBoundsQuery } from '../../api/catalogApi';
import { getDistrictCenter, rankDistricts } from '../../lib/districts';
import { useAppSelector } from '../../store/hooks';
import { selectSavedExhibitions } from '../../store/userData/selectors';

export type Discovery = ReturnType<typeof useDiscovery>;

/**
 * The districts, and what is open today in the first of them. Home never prompts for the location,
 * so the most recently saved exhibition decides which city comes first.
 */
export function useDiscovery() {
  const origin = useAppSelector((state) => selectSavedExhibitions(state)[0]?.exhibition.hall);
  const districtsQuery = useGetDistrictsQuery({});
  const cities = rankDistricts(districtsQuery.data ?? [], origin ?? null);
  const district = cities[0]?.districts[0];
  const exhibitionsQuery = useGetExhibitionsInBoundsQuery(
    district
      ? { bounds: getBoundsAround(getDistrictCenter(district), district.radiusMeters) }
      : skipToken,
  );
  const error = districtsQuery.error ?? exhibitionsQuery.error;

  const refetchDiscovery = () => {
    void districtsQuery.refetch();
    if (district) {
      void exhibitionsQuery.refetch();
    }
  };
  return {
    cities,
    district,
    exhibitions: exhibitionsQuery.currentData?.items ?? [],
    isFetching: districtsQuery.isFetching || exhibitionsQuery.isFetching,
    error: error ? toApiError(error) : null,
    refetchDiscovery,
  };
}
