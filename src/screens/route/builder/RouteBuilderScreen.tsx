import { MAX_ROUTE_STOPS } from '@hallway/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { NothingSavedState } from '../../../components/NothingSavedState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { SyncStatus } from '../../../components/SyncStatus';
import { useSheetState } from '../../../hooks/useSheetState';
import { useUserLocation } from '../../../hooks/useUserLocation';
import { formatCount } from '../../../lib/format';
import type { StackScreenProps } from '../../../navigation/types';
import { useAppSelector } from '../../../store/hooks';
import { selectRoute, selectSavedExhibitions } from '../../../store/userData/selectors';
import { useSyncOnMount } from '../useSyncOnMount';
import { CandidateList } from './CandidateList';
import { getCandidates } from './candidates';
import { DayCard } from './DayCard';
import { MoreOptionsSheet } from './MoreOptionsSheet';
import { StartPointRow } from './StartPointRow';
import { useDaySettings } from './useDaySettings';
import { type BuilderInput, useStopSelection } from './useStopSelection';

const TITLE = 'Route builder';

export function RouteBuilderScreen({ route }: StackScreenProps<'RouteBuilder'>) {
  useSyncOnMount();
  const { date, sourceRouteId, shouldPreselect = false } = route.params ?? {};
  const savedExhibitions = useAppSelector(selectSavedExhibitions);
  const sourceRoute = useAppSelector((state) =>
    sourceRouteId === undefined ? undefined : selectRoute(state, sourceRouteId),
  );
  const candidates = useMemo(
    () => getCandidates(savedExhibitions, sourceRoute),
    [savedExhibitions, sourceRoute],
  );
  if (candidates.length === 0) {
    return (
      <Screen>
        <ScreenHeader hasBackButton title={TITLE} />
        <ScreenScrollView>
          <NothingSavedState />
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <RouteBuilder
      candidates={candidates}
      sourceRoute={sourceRoute}
      requestedDate={date}
      shouldPreselect={shouldPreselect}
    />
  );
}

function RouteBuilder(input: BuilderInput) {
  const navigation = useNavigation();
  const { location, retryLocation } = useUserLocation();
  const position = location.status === 'available' ? location.position : null;
  const selection = useStopSelection(input, position);
  const settings = useDaySettings(input.sourceRoute, selection, location);
  const optionsSheet = useSheetState();
  const { selected } = selection;
  const { options, startPoint } = settings;

  const buildRoute = () => {
    if (Object.keys(settings.errors).length > 0) {
      optionsSheet.openSheet();
    } else if (startPoint) {
      const exhibitionIds = selected.map(({ id }) => id);
      navigation.navigate('Route', { options: { ...options, startPoint }, exhibitionIds });
    }
  };
  const startPointRow = (
    <StartPointRow
      startPoint={startPoint}
      exhibitions={[...selected, ...input.candidates.map(({ exhibition }) => exhibition)]}
      location={location}
      onRetryLocation={retryLocation}
      onChange={(startChoice) => settings.changeSettings({ startChoice })}
    />
  );
  const isEmpty = selected.length === 0;

  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        title={TITLE}
        subtitle={`${selected.length} of ${MAX_ROUTE_STOPS} stops`}
      />
      <SyncStatus />
      <CandidateList
        candidates={input.candidates}
        selection={selection}
        stopOptions={options.stopOptions}
        header={
          <DayCard
            selection={selection}
            settings={settings}
            startPointRow={startPointRow}
            onOpenMoreOptions={optionsSheet.openSheet}
          />
        }
      />
      <ActionBar>
        <Button
          label={isEmpty ? 'Build route' : `Build route · ${formatCount(selected.length, 'stop')}`}
          isDisabled={isEmpty}
          onPress={buildRoute}
        />
      </ActionBar>
      <MoreOptionsSheet {...optionsSheet.sheetProps} settings={settings} selected={selected} />
    </Screen>
  );
}
