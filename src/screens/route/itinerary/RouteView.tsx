import { useMemo, useState } from 'react';

import { Button } from '../../../components/Button';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLocalNow } from '../../../hooks/useNow';
import { getRouteChanges } from '../../../lib/routeSchedule';
import { MapPanelLayout } from '../MapPanelLayout';
import { getRouteBounds } from '../routeGeometry';
import { RouteAdvice } from './RouteAdvice';
import { RouteHeader } from './RouteHeader';
import { RouteStops } from './RouteStops';
import { RouteSummary } from './RouteSummary';
import { formatAnnouncement, getDefaultRouteName } from './routeText';
import { type Itinerary, type RouteDraft, useItinerary } from './useItinerary';
import { type SaveState, useRouteActions } from './useRouteActions';

const PANEL_HEIGHT = 560;

interface RouteViewProps extends SaveState {
  draft: RouteDraft;
  onChange: (draft: RouteDraft) => void;
}

export function RouteView({ draft, onChange, ...saveState }: RouteViewProps) {
  const { savedRoute, isAsSaved } = saveState;
  const itinerary = useItinerary(draft, onChange);
  const { options, plan, visits, entries } = itinerary;
  const routeName = savedRoute?.name ?? getDefaultRouteName(options.date, visits);
  const { actions, actionSheets } = useRouteActions(itinerary, routeName, saveState);
  const today = useLocalNow(itinerary.timeZone).date;
  // Today's draft keeps its advice, which can move it to another day.
  const isPast = isAsSaved ? itinerary.isOver : options.date < today;
  const map = useMapContent(itinerary);
  const [isEditingOrder, setIsEditingOrder] = useState(false);
  useAnnouncement(formatAnnouncement(options, plan));

  const canEditOrder = !isEditingOrder && !isPast && entries.length > 1;
  const onEditOrder = canEditOrder ? () => setIsEditingOrder(true) : undefined;
  const buttons = isEditingOrder
    ? [{ label: 'Done', onPress: () => setIsEditingOrder(false) }]
    : actions;
  const changeSummary = savedRoute && isAsSaved ? getRouteChanges(savedRoute).changeSummary : null;
  const advice = !isPast && (
    <RouteAdvice itinerary={itinerary} isAsSaved={isAsSaved} changeSummary={changeSummary} />
  );

  return (
    <MapPanelLayout
      map={map}
      defaultPanelHeight={PANEL_HEIGHT}
      header={<RouteHeader itinerary={itinerary} routeName={routeName} onEditOrder={onEditOrder} />}
      actions={buttons.map((button) => (
        <Button key={button.label} {...button} />
      ))}
    >
      <RouteSummary
        itinerary={itinerary}
        overline={savedRoute && `${savedRoute.name} · ${getSavedStatus(isAsSaved, isPast)}`}
      />
      {!isEditingOrder && advice}
      <RouteStops itinerary={itinerary} isEditingOrder={isEditingOrder} />
      {/* Above the rows, advice that comes and goes would move them under the finger. */}
      {isEditingOrder && advice}
      {actionSheets}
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
