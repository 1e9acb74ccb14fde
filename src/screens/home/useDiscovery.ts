import { getBoundsAround } from '@hallway/core';
import { skipToken } from '@reduxjs/toolkit/query';

import { toApiError } from '../../api/apiError';
import { useGetDistrictsQuery, useGetExhibitionsInBoundsQuery } from '../../api/catalogApi';
import { findTimeZoneCityCenter, getDistrictCenter, rankDistricts } from '../../lib/districts';
import { useServices } from '../../services/services';
import { useAppSelector } from '../../store/hooks';
import { selectSavedExhibitions } from '../../store/userData/selectors';

export type Discovery = ReturnType<typeof useDiscovery>;

/**
 * The districts, and what is open today in the first of them. Home never prompts for the location,
 * so the first city is that of the latest saved exhibition, or else that of the device's time zone.
 */
export function useDiscovery() {
  const { clock } = useServices();
  const districtsQuery = useGetDistrictsQuery({});
  const districts = districtsQuery.data ?? [];
  // Selecting the district, not the hall, keeps a save in the same city from re-rendering Home.
  const district = useAppSelector((state) => {
    const savedHall = selectSavedExhibitions(state)[0]?.exhibition.hall;
    const origin = savedHall ?? findTimeZoneCityCenter(districts, clock.getTimeZone());
    return rankDistricts(districts, origin)[0]?.districts[0];
  });
  const cities = district ? rankDistricts(districts, getDistrictCenter(district)) : [];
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
