import { useNavigation } from '@react-navigation/native';

import { ConfirmSheet } from '../../../components/sheet/ConfirmSheet';
import { useLocalNow } from '../../../hooks/useNow';
import { useSheetState } from '../../../hooks/useSheetState';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { getTimestamp } from '../../../store/timestamp';
import type { Walk } from '../../../store/walk/walkSchema';
import { selectWalk, walkStarted } from '../../../store/walk/walkSlice';
import type { Itinerary } from './useItinerary';

/** A stop that does not fit the itinerary may or may not have fit when the walk started. */
function hasSameStops(walk: Walk, { draft, plan }: Itinerary): boolean {
  const walkIds = walk.exhibitions.map(({ id }) => id);
  return (
    walkIds.every((id) => draft.exhibitionIds.includes(id)) &&
    plan.stops.every(({ exhibitionId }) => walkIds.includes(exhibitionId))
  );
}

/** Starts a walk, continues it if it is this route's, and asks before replacing another. */
export function useWalkStart(
  itinerary: Itinerary,
  route: { routeId: string | null; routeName: string },
) {
  const { options, plan, visits, timeZone } = itinerary;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const hallNow = useLocalNow(timeZone);
  const { openSheet, sheetProps } = useSheetState();
  const walk = useAppSelector(selectWalk);
  const isWalkActive =
    walk?.options.date === options.date && walk.remainingExhibitionIds.length > 0;
  const isWalkingThisRoute = isWalkActive && hasSameStops(walk, itinerary);

  const openWalk = () => navigation.navigate('Walk');
  const startWalk = () => {
    const checkpoint = { point: options.startPoint, time: hallNow.time };
    const startedAt = dispatch(getTimestamp());
    const exhibitions = visits.map(({ exhibition }) => exhibition);
    dispatch(walkStarted({ ...route, options, exhibitions, plan, checkpoint, startedAt }));
    openWalk();
  };
  const requestWalk = isWalkActive ? openSheet : startWalk;

  return {
    isWalkingThisRoute,
    walkAction: isWalkingThisRoute
      ? { label: 'Continue walking', onPress: openWalk }
      : { label: 'Start walking', onPress: requestWalk },
    replaceWalkSheet: (
      <ConfirmSheet
        {...sheetProps}
        title="Start a new walk?"
        message="This ends the walk you are on. What you marked as visited stays visited."
        confirmLabel="Start new walk"
        onConfirm={startWalk}
      />
    ),
  };
}
