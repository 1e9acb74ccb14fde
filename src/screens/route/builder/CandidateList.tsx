import type { StopOptions } from '@hallway/core';
import { type ReactElement, useMemo } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import type { Exhibition } from '../../../api/types';
import { CardListItem } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { TextButton } from '../../../components/TextButton';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { useServices } from '../../../services/services';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { CandidateRow } from './CandidateRow';
import { type Candidate, groupCandidates } from './candidates';
import type { StopSelection } from './useStopSelection';

interface CandidateListProps {
  candidates: Candidate[];
  selection: StopSelection;
  stopOptions: StopOptions[];
  header: ReactElement;
}

export function CandidateList({ candidates, selection, stopOptions, header }: CandidateListProps) {
  const { date, selected, visitableIds, initialIds } = selection;
  const timeZone = useServices().clock.getTimeZone();
  const sections = useMemo(
    () =>
      groupCandidates(candidates, visitableIds, initialIds, timeZone).map(({ region, items }) => ({
        key: region,
        data: items,
      })),
    [candidates, visitableIds, initialIds, timeZone],
  );
  const toggleExhibition = useStableCallback((exhibition: Exhibition) =>
    selected.includes(exhibition)
      ? selection.deselectExhibitions([exhibition])
      : selection.selectExhibitions([exhibition]),
  );
  return (
    <SectionList
      sections={sections}
      keyExtractor={({ exhibition }) => exhibition.id}
      windowSize={5}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      renderSectionHeader={({ section }) => (
        <RegionHeader region={section.key} candidates={section.data} selection={selection} />
      )}
      renderItem={({ item, index, section }) => {
        const { exhibition } = item;
        return (
          <CardListItem isFirst={index === 0} isLast={index === section.data.length - 1}>
            <CandidateRow
              candidate={item}
              date={date}
              stopOptions={stopOptions.find(({ exhibitionId }) => exhibitionId === exhibition.id)}
              isSelected={selected.includes(exhibition)}
              isDisabled={!visitableIds.has(exhibition.id)}
              onToggle={toggleExhibition}
            />
          </CardListItem>
        );
      }}
    />
  );
}

interface RegionHeaderProps {
  region: string;
  candidates: readonly Candidate[];
  selection: StopSelection;
}

/** "select all" leaves out visited exhibitions, which stay selectable one by one. */
function RegionHeader({ region, candidates, selection }: RegionHeaderProps) {
  const exhibitions = candidates.map(({ exhibition }) => exhibition);
  const additions = candidates
    .filter(({ exhibition, isVisited }) => !isVisited && selection.visitableIds.has(exhibition.id))
    .map(({ exhibition }) => exhibition)
    .filter((exhibition) => !selection.selected.includes(exhibition));
  const hasSelection = selection.selected.some((exhibition) => exhibitions.includes(exhibition));
  const canSelect = additions.length > 0 && !(selection.isFull && hasSelection);
  const label = canSelect ? 'select all' : 'clear';
  return (
    <SectionHeader
      title={region}
      action={
        (canSelect || hasSelection) && (
          <TextButton
            label={label}
            aria-label={`${label} in ${region}`}
            onPress={() =>
              canSelect
                ? selection.selectExhibitions(additions)
                : selection.deselectExhibitions(exhibitions)
            }
            style={styles.action}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 20 },
  action: { alignItems: 'flex-end' },
});
