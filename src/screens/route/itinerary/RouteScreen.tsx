import { useMemo, useState } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { UserDataGate } from '../../../components/UserDataGate';
import type { StackScreenProps } from '../../../navigation/types';
import { useAppSelector } from '../../../store/hooks';
import { getDayOptions } from '../../../store/userData/routes';
import { selectRoute } from '../../../store/userData/selectors';
import { useSyncOnMount } from '../useSyncOnMount';
import { RouteView } from './RouteView';
import type { RouteDraft } from './useItinerary';

export function RouteScreen({ navigation, route: { params } }: StackScreenProps<'Route'>) {
  useSyncOnMount();
  const [routeId, setRouteId] = useState('routeId' in params ? params.routeId : null);
  const [draft, setDraft] = useState<RouteDraft | null>(
    'routeId' in params ? null : { ...params, isOrderKept: false },
  );
  // The server can refuse a queued save, which removes the route while it is on the screen.
  const [submittedDraft, setSubmittedDraft] = useState<RouteDraft | null>(null);
  const savedRoute = useAppSelector((state) =>
    routeId === null ? undefined : selectRoute(state, routeId),
  );
  const savedDraft = useMemo(
    () =>
      savedRoute && {
        options: getDayOptions(savedRoute),
        exhibitionIds: savedRoute.exhibitionIds,
        isOrderKept: true,
      },
    [savedRoute],
  );

  const currentDraft = draft ?? savedDraft ?? submittedDraft;
  if (!currentDraft) {
    return (
      <Screen>
        <ScreenHeader hasBackButton title="Route" />
        <ScreenScrollView>
          <UserDataGate>
            <EmptyState
              title="This route was deleted"
              message="It is no longer in your collection."
              action={{ label: 'Plan a day', onPress: () => navigation.replace('RouteBuilder') }}
            />
          </UserDataGate>
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <RouteView
      draft={currentDraft}
      savedRoute={savedRoute}
      isAsSaved={currentDraft === savedDraft}
      onChange={setDraft}
      onSaved={(savedRouteId) => {
        setRouteId(savedRouteId);
        setSubmittedDraft(currentDraft);
        setDraft(null);
      }}
    />
  );
}
