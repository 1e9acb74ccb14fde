import { useIsFocused } from '@react-navigation/native';
import { memo, useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { SavedExhibition } from '../../api/types';
import { Button } from '../../components/Button';
import { GuestPrompt } from '../../components/GuestPrompt';
import { IconButton } from '../../components/IconButton';
import { NothingSavedState } from '../../components/NothingSavedState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { SyncStatus } from '../../components/SyncStatus';
import { ToastHost } from '../../components/ToastHost';
import { useTabBarPadding } from '../../hooks/useBottomPadding';
import { useLocalNow } from '../../hooks/useNow';
import { useStableCallback } from '../../hooks/useStableCallback';
import { formatDate } from '../../lib/dates';
import type { TabScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectIsSignedIn } from '../../store/session/sessionSlice';
import { selectSavedExhibitions } from '../../store/userData/selectors';
import { BUTTON_HEIGHT, SCREEN_MARGIN, SHADOWS } from '../../theme/metrics';
import { DateSelector } from './DateSelector';
import { SavedList } from './SavedList';
import { countOpenExhibitions } from './savedListItems';
import { SelectedDateContext } from './selectedDateContext';

const TITLE = 'My exhibitions';

type Navigation = TabScreenProps<'Saved'>['navigation'];

export function SavedScreen({ navigation }: TabScreenProps<'Saved'>) {
  // Deferred, so that a save on another screen shows there before this list updates.
  const savedExhibitions = useDeferredValue(useAppSelector(selectSavedExhibitions));
  return (
    <Screen>
      {savedExhibitions.length > 0 ? (
        <SavedContent navigation={navigation} savedExhibitions={savedExhibitions} />
      ) : (
        <EmptyContent navigation={navigation} />
      )}
      <RaisedToastHost />
    </Screen>
  );
}

/** Keeps a toast's Undo from covering "Plan this day". */
function RaisedToastHost() {
  return useIsFocused() && <ToastHost extraOffset={BUTTON_HEIGHT + 10} />;
}

function SearchButton({ navigation }: { navigation: Navigation }) {
  return <IconButton icon="magnify" label="Search" onPress={() => navigation.navigate('Search')} />;
}

function EmptyContent({ navigation }: { navigation: Navigation }) {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  return (
    <>
      <ScreenHeader title={TITLE} actions={<SearchButton navigation={navigation} />} />
      <SyncStatus />
      <ScreenScrollView
        paddingBottom={useTabBarPadding()}
        refreshControl={isSignedIn ? <SyncRefreshControl /> : undefined}
      >
        {isSignedIn ? (
          <NothingSavedState />
        ) : (
          <GuestPrompt
            title="Keep a list, plan a day"
            message="Sign in to save exhibitions, see which are open on any day and walk them in the best order."
          />
        )}
      </ScreenScrollView>
    </>
  );
}

interface SavedContentProps {
  navigation: Navigation;
  savedExhibitions: SavedExhibition[];
}

const SavedContent = memo(function SavedContent({
  navigation,
  savedExhibitions,
}: SavedContentProps) {
  const bottom = useTabBarPadding();
  const today = useLocalNow().date;
  const [pickedDate, setPickedDate] = useState(today);
  const date = pickedDate < today ? today : pickedDate;
  const openExhibition = useStableCallback((exhibitionId: string) =>
    navigation.navigate('Exhibition', { exhibitionId, date }),
  );
  const openCount = countOpenExhibitions(savedExhibitions, date);
  const dateText = date === today ? 'today' : `on ${formatDate(date).toLowerCase()}`;

  return (
    <>
      <ScreenHeader
        title={TITLE}
        subtitle={`${openCount} of ${savedExhibitions.length} open ${dateText}`}
        actions={<SearchButton navigation={navigation} />}
      />
      <SyncStatus />
      <DateSelector today={today} selectedDate={date} onSelect={setPickedDate} />
      <SelectedDateContext value={date}>
        <SavedList savedExhibitions={savedExhibitions} today={today} onOpen={openExhibition} />
      </SelectedDateContext>
      <Button
        label="Plan this day"
        icon="map-marker-path"
        onPress={() => navigation.navigate('RouteBuilder', { date })}
        style={[styles.planButton, { bottom }]}
      />
    </>
  );
});

const styles = StyleSheet.create({
  planButton: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    paddingHorizontal: 20,
    boxShadow: SHADOWS.floating,
  },
});
