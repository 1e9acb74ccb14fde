import { useNavigation } from '@react-navigation/native';

import type { Route } from '../../../api/types';
import { RouteNameSheet } from '../../../components/RouteNameSheet';
import { ActionSheet } from '../../../components/sheet/ActionSheet';
import { useSheetState } from '../../../hooks/useSheetState';
import { formatCount } from '../../../lib/format';
import { showToast } from '../../../lib/toast';
import { useAppDispatch } from '../../../store/hooks';
import { createRoute, updateRoute } from '../../../store/userData/writeThunks';
import { getDefaultRouteName } from './routeText';
import type { Itinerary } from './useItinerary';

/** Saves the stops that fit. A saved route is replaced only when the visitor chooses so. */
export function useRouteSaving(
  { options, plan, visits }: Itinerary,
  savedRoute: Route | undefined,
  onSaved: (routeId: string) => void,
) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const nameSheet = useSheetState();
  const choiceSheet = useSheetState();
  const exhibitions = visits.map(({ exhibition }) => exhibition);
  const unscheduledCount = plan.unscheduledStops.length;
  const omissionNotice =
    unscheduledCount > 0
      ? `${formatCount(unscheduledCount, 'stop')} that couldn’t fit will be left out.`
      : undefined;

  const finishSaving = (routeId: string, name: string) => {
    onSaved(routeId);
    const openCollection = () =>
      navigation.navigate(
        'Tabs',
        { screen: 'Collection', params: { segment: 'routes' } },
        { pop: true },
      );
    showToast({
      message: `Saved “${name}”`,
      action: { label: 'My routes', onPress: openCollection },
    });
  };
  const saveNewRoute = (name: string) =>
    finishSaving(dispatch(createRoute({ name, options, exhibitions })), name);
  const replaceRoute = ({ id, name }: Route) => {
    dispatch(updateRoute({ routeId: id, options, exhibitions }));
    finishSaving(id, name);
  };

  const savingSheets = (
    <>
      <RouteNameSheet
        {...nameSheet.sheetProps}
        title="Name this route"
        initialName={getDefaultRouteName(options.date, visits)}
        hint={omissionNotice}
        onSubmit={saveNewRoute}
      />
      {savedRoute && (
        <ActionSheet
          {...choiceSheet.sheetProps}
          title="Save changes"
          message={omissionNotice}
          actions={[
            {
              label: `Replace “${savedRoute.name}”`,
              icon: 'content-save-outline',
              onPress: () => replaceRoute(savedRoute),
            },
            { label: 'Save as a new route', icon: 'plus', onPress: nameSheet.openSheet },
          ]}
        />
      )}
    </>
  );
  return { startSaving: savedRoute ? choiceSheet.openSheet : nameSheet.openSheet, savingSheets };
}
