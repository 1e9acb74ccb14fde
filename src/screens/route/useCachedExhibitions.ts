import { shallowEqual } from 'react-redux';

import type { Exhibition } from '../../api/types';
import { selectCachedExhibitionsById } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';

/** In the order of `exhibitionIds`, without those that are no longer on the device. */
export function useCachedExhibitions(exhibitionIds: readonly string[]): Exhibition[] {
  return useAppSelector((state) => {
    const exhibitionsById = selectCachedExhibitionsById(state);
    return exhibitionIds.flatMap((id) => exhibitionsById[id] ?? []);
  }, shallowEqual);
}
