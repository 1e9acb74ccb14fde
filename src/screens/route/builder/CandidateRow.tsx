import type { StopOptions } from '@hallway/core';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { Exhibition } from '../../../api/types';
import { ExhibitionSummary, RowAccessory } from '../../../components/exhibition/ExhibitionRow';
import { StatusTags } from '../../../components/exhibition/StatusTags';
import { Icon } from '../../../components/Icon';
import { Tag, TagGroup } from '../../../components/Tag';
import { Touchable } from '../../../components/Touchable';
import { useLocalNow } from '../../../hooks/useNow';
import { getStopOptionLabels } from '../stopOptions';
import type { Candidate } from './candidates';

interface CandidateRowProps {
  candidate: Candidate;
  date: string;
  stopOptions: StopOptions | undefined;
  isSelected: boolean;
  isDisabled: boolean;
  onToggle: (exhibition: Exhibition) => void;
}

export const CandidateRow = memo(function CandidateRow({
  candidate: { exhibition, isVisited },
  date,
  stopOptions,
  isSelected,
  isDisabled,
  onToggle,
}: CandidateRowProps) {
  const optionLabels = stopOptions ? getStopOptionLabels(stopOptions) : [];
  const isDateOver = date < useLocalNow(exhibition.hall.timeZone).date;
  const tags = isDateOver ? (
    <TagGroup>
      <Tag label="That day has passed there" />
    </TagGroup>
  ) : (
    <StatusTags exhibition={exhibition} date={date}>
      {isVisited && <Tag label="Visited" />}
      {optionLabels.map((label) => (
        <Tag key={label} label={label} />
      ))}
    </StatusTags>
  );
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onToggle(exhibition)}
      style={styles.row}
    >
      <ExhibitionSummary
        exhibition={exhibition}
        subtitle={exhibition.hall.name}
        tags={tags}
        isMuted={isDisabled}
        hasAccessory={!isDisabled}
      />
      {!isDisabled && (
        <RowAccessory>
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            size={26}
            color={isSelected ? 'primary' : 'outline'}
          />
        </RowAccessory>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
