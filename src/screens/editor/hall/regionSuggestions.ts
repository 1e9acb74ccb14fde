import { type Coordinates, getDistanceMeters } from '@hallway/core';

import type { DistrictWithCount } from '../../../api/types';
import { getDistrictCenter } from '../../../lib/districts';
import { matchesSearchQuery } from '../../../lib/searchText';

const MAX_SUGGESTION_COUNT = 3;

/** The district labels that match `text`, nearest to `origin` first; none once `text` is a label. */
export function getRegionSuggestions(
  districts: readonly DistrictWithCount[],
  text: string,
  origin: Coordinates | null,
): string[] {
  const getDistance = (district: DistrictWithCount) =>
    origin ? getDistanceMeters(origin, getDistrictCenter(district)) : 0;
  const labels = districts
    .filter((district) => matchesSearchQuery(district.label, text))
    .sort((a, b) => getDistance(a) - getDistance(b))
    .map((district) => district.label);
  return labels.includes(text.trim()) ? [] : [...new Set(labels)].slice(0, MAX_SUGGESTION_COUNT);
}
