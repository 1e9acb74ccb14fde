import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import type { Route } from '../../../api/types';
import { BackButton } from '../../../components/BackButton';
import { Button, type ButtonProps } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useLocalNow } from '../../../hooks/useNow';
import { getRouteChanges } from '../../../lib/routeSchedule';
import { MapPanelLayout } from '../MapPanelLayout';
import { getRouteBounds } from '../routeGeometry';
import { useAnnouncement } from '../useAnnouncement';
import { useShareText } from '../useShareText';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import { RouteAdvice } from './RouteAdvice';
import { RouteStops } from './RouteStops';
import { RouteSummary } from './RouteSummary';
import { formatAnnouncement, formatItinerary, getDefaultRouteName } from './routeText';
import { useItinerary, type Itinerary, type RouteDraft } from './useItinerary';
import { useRouteSaving } from './useRouteSaving';
import { useWalkStart } from './useWalkStart';

const PANEL_HEIGHT = 560;

interface RouteViewProps {
  draft: RouteDraft;
  savedRoute: Route | undefined;
  /** True when `draft` is `savedRoute` without edits. */
  isAsSaved: boolean;
  onChange: (draft: RouteDraft) => void;
  onSaved: (routeId: string) => void;
}

export function RouteView({ draft, savedRoute, isAsSaved, onChange, onSaved }: RouteViewProps) {
  const navigation = useNavigation();
  const shareText = useShareText();
  const itinerary = useItinerary(draft, onChange);
  const { options, plan, visits, entries } = itinerary;
  const today = useLocalNow(itinerary.timeZone).date;
  const map = useMapContent(itinerary);
  const [isEditingOrder, setIsEditingOrder] = useState(false);
  const routeName = savedRoute?.name ?? getDefaultRouteName(options.date, visits);
  const { startSaving, savingSheets } = useRouteSaving(itinerary, savedRoute, onSaved);
  const { walkAction, replaceWalkSheet } = useWalkStart(itinerary, {
    routeId: savedRoute?.id ?? null,
    routeName,
  });
  useAnnouncement(formatAnnouncement(options, plan));

  const hasStops = visits.length > 0;
  const isPast = options.date < today;
  const saveAction: ButtonProps = {
    label: savedRoute ? 'Save changes' : 'Save route',
    isDisabled: !hasStops,
    onPress: startSaving,
  };
  const replanAction: ButtonProps = {
    label: 'Plan for another day',
    onPress: () => navigation.navigate('RouteBuilder', { sourceRouteId: savedRoute?.id }),
  };
  const walkActions: ButtonProps[] =
    hasStops && options.date === today ? [{ ...walkAction, icon: 'walk' }] : [];
  const routeActions = isAsSaved ? [replanAction, ...walkActions] : [...walkActions, saveAction];
  const doneAction = { label: 'Done', onPress: () => setIsEditingOrder(false) };
  const actions = isEditingOrder ? [doneAction] : routeActions;
  const shareRoute = () =>
    shareText({ title: routeName, message: formatItinerary(routeName, options, plan, visits) });
  const canEditOrder = !isEditingOrder && !isPast && entries.length > 1;

  return (
    <MapPanelLayout
      map={map}
      defaultPanelHeight={PANEL_HEIGHT}
      header={
        <>
          <BackButton />
          {hasStops && (
            <IconButton icon="share-variant-outline" label="Share route" onPress={shareRoute} />
          )}
        </>
      }
      actions={actions.map((action, index) => (
        <Button
          key={index}
          variant={action === actions.at(-1) ? 'primary' : 'secondary'}
          {...action}
        />
      ))}
    >
      <RouteSummary
        itinerary={itinerary}
        overline={savedRoute && `${savedRoute.name} · ${getSavedStatus(isAsSaved, isPast)}`}
        onEditOrder={canEditOrder ? () => setIsEditingOrder(true) : undefined}
      />
      {!isPast && !isEditingOrder && (
        <RouteAdvice
          itinerary={itinerary}
          isAsSaved={isAsSaved}
          changeSummary={savedRoute && isAsSaved ? getRouteChanges(savedRoute).changeSummary : null}
        />
      )}
      <RouteStops itinerary={itinerary} isEditingOrder={isEditingOrder} />
      {isEditingOrder && (
        <RouteAdvice itinerary={itinerary} isAsSaved={false} changeSummary={null} />
      )}
      {savingSheets}
      {replaceWalkSheet}
      <DiscardChangesSheet hasChanges={savedRoute !== undefined && !isAsSaved} />
    </MapPanelLayout>
  );
}

function getSavedStatus(isAsSaved: boolean, isPast: boolean): string {
  if (!isAsSaved) {
    return 'edited';
  }
  return isPast ? 'past route' : 'saved';
}

function useMapContent({ options: { startPoint }, visits }: Itinerary) {
  return useMemo(() => {
    const stops = visits.map(({ stopNumber, exhibition }) => ({
      stopNumber,
      hall: exhibition.hall,
    }));
    const bounds = getRouteBounds([startPoint, ...stops.map(({ hall }) => hall)]);
    return { startPoint, stops, bounds };
  }, [startPoint, visits]);
}
