import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import type { SavedExhibition } from '../../api/types';
import { Button } from '../../components/Button';
import { Card, DividedList } from '../../components/Card';
import { ExhibitionRow } from '../../components/exhibition/ExhibitionRow';
import { SectionHeader } from '../../components/SectionHeader';
import { TextButton } from '../../components/TextButton';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../store/hooks';
import { selectSavedExhibitions } from '../../store/userData/selectors';
import { getPlanLabel, getSavedSuggestions } from './homeSections';
import { PosterStrip } from './PosterStrip';
import { PromptCard } from './PromptCard';

const MAX_ROW_COUNT = 2;

const SuggestionRow = memo(ExhibitionRow);

export function SavedSections() {
  // Deferred, so that a save on another screen shows there before Home updates.
  const saved = useDeferredValue(useAppSelector(selectSavedExhibitions));
  return saved.length > 0 && <Suggestions saved={saved} />;
}

const Suggestions = memo(function Suggestions({ saved }: { saved: SavedExhibition[] }) {
  const navigation = useNavigation();
  const nowMs = useNow();
  const { openToday, endingSoon } = getSavedSuggestions(saved, nowMs);

  const openSavedTab = () => {
    navigation.navigate('Tabs', { screen: 'Saved' });
  };
  const seeAllButton = openToday.length > MAX_ROW_COUNT && (
    <TextButton label={`see all ${String(openToday.length)}`} onPress={openSavedTab} />
  );

  return (
    <>
      <SectionHeader title="Today in your saved list" action={seeAllButton} />
      {openToday.length === 0 ? (
        <PromptCard
          icon="calendar-outline"
          message="Nothing left to see in your list is open today."
          actionLabel="Pick another day"
          onPress={openSavedTab}
        />
      ) : (
        <Card>
          <DividedList>
            {openToday.slice(0, MAX_ROW_COUNT).map((exhibition) => (
              <SuggestionRow key={exhibition.id} exhibition={exhibition} />
            ))}
          </DividedList>
          <Button
            label={getPlanLabel(openToday, nowMs)}
            icon="map-marker-path"
            style={styles.routeButton}
            onPress={() => {
              navigation.navigate('RouteBuilder', { shouldPreselect: true });
            }}
          />
        </Card>
      )}
      {endingSoon.length > 0 && (
        <>
          <SectionHeader title="Last chance" />
          <PosterStrip items={endingSoon} />
        </>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  routeButton: { margin: 12, marginTop: 2 },
});
