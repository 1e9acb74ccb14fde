import { useMemo } from 'react';

import { getDistrictCenter } from '../../lib/districts';
import type { MapCamera, MapPadding } from '../../services/map';
import { getAreaCamera, getFallbackCamera, getPinRadiusMeters } from './camera';
import type { NearbySearch } from './useNearbySearch';

/** The camera of a map that the user has not moved. */
export function useAreaCamera(search: NearbySearch, padding: MapPadding): MapCamera {
  const { area, districts, exhibitions } = search;
  const halls = useMemo(() => exhibitions.map(({ hall }) => hall), [exhibitions]);
  const pinRadiusMeters = useMemo(() => getPinRadiusMeters(area, halls), [area, halls]);
  // Without an area, the only halls are those of saved exhibitions, shown while offline.
  const [savedHall] = halls;
  const [firstDistrict] = districts;
  return useMemo(() => {
    const camera = area
      ? getAreaCamera(area, pinRadiusMeters)
      : getFallbackCamera(savedHall ?? (firstDistrict && getDistrictCenter(firstDistrict)));
    return { ...camera, padding };
  }, [area, pinRadiusMeters, savedHall, firstDistrict, padding]);
}
