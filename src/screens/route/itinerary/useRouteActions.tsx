import { addDays } from '@hallway/core';
import { useNavigation } from '@react-navigation/native';

import type { Route } from '../../../api/types';
import type { ButtonProps } from '../../../components/Button';
import { LeaveGuard } from '../../../components/LeaveGuard';
import { useLocalNow } from '../../../hooks/useNow';
import type { Itinerary } from './useItinerary';
import { useRouteSaving } from './useRouteSaving';
import { useWalkStart } from './useWalkStart';

export interface SaveState {
  savedRoute: Route | undefined;
  /** True when the screen shows `savedRoute` without edits. */
  isAsSaved: boolean;
  onSaved: (routeId: string) => void;
}

/** The route's buttons. The caller renders `actionSheets`. */
export function useRouteActions(itinerary: Itinerary, routeName: string, saveState: SaveState) {
  const { options, visits, timeZone, isOver } = itinerary;
  const { savedRoute, isAsSaved, onSaved } = saveState;
  const navigation = useNavigation();
  const today = useLocalNow(timeZone).date;
  const { startSaving, savingSheets } = useRouteSaving(itinerary, savedRoute, onSaved);
  const routeId = savedRoute?.id ?? null;
  const { isWalkingThisRoute, walkAction, replaceWalkSheet } = useWalkStart(itinerary, {
    routeId,
    routeName,
  });

  const saveAction: ButtonProps = {
    label: savedRoute ? 'Save changes' : 'Save route',
    isDisabled: visits.length === 0,
    onPress: startSaving,
  };
  const canStartWalk = visits.length > 0 && !isOver;
  const canWalk = options.date === today && (canStartWalk || isWalkingThisRoute);
  const otherDayAction: ButtonProps = {
    label: 'Plan for another day',
    variant: isOver && !canWalk ? 'primary' : 'secondary',
    onPress: () =>
      navigation.navigate('RouteBuilder', {
        sourceRouteId: savedRoute?.id,
        date: addDays(options.date, 1),
      }),
  };
  const walkActions: ButtonProps[] = canWalk
    ? [{ ...walkAction, icon: 'walk', variant: isAsSaved ? 'primary' : 'secondary' }]
    : [];

  return {
    actions: isAsSaved ? [otherDayAction, ...walkActions] : [...walkActions, saveAction],
    actionSheets: (
      <>
        {savingSheets}
        {replaceWalkSheet}
        <LeaveGuard noun="route" isActive={savedRoute !== undefined && !isAsSaved} />
      </>
    ),
  };
}
