import { StyleSheet } from 'react-native';

import type { Exhibition, FollowTarget } from '../../api/types';
import { useLocalNow, useNow } from '../../hooks/useNow';
import { formatShortDate, getLocalDateTime } from '../../lib/dates';
import { formatArtistNames, preventWrapping } from '../../lib/format';
import { getEndingTag, getStatusTag } from '../../lib/statusTags';
import { Card, CardList } from '../Card';
import { ExhibitionRow } from '../exhibition/ExhibitionRow';
import { SaveButton } from '../exhibition/SaveButton';
import { SectionHeader } from '../SectionHeader';
import { Tag, TagGroup } from '../Tag';
import { Text } from '../Text';
import { useFollowVisit } from './useFollowVisit';

interface ExhibitionSectionsProps {
  /** The artist or hall whose exhibitions these are. Rendering them marks its follow as seen. */
  target: FollowTarget;
  exhibitions: Exhibition[];
  /** The list comes from the device, so it may lack exhibitions. */
  isFromCache: boolean;
}

export function ExhibitionSections({ target, exhibitions, isFromCache }: ExhibitionSectionsProps) {
  const nowMs = useNow();
  const { isNewExhibition } = useFollowVisit(target);
  const isUpcoming = ({ startDate, hall }: Exhibition) =>
    startDate > getLocalDateTime(nowMs, hall.timeZone).date;
  const currentExhibitions = exhibitions.filter((exhibition) => !isUpcoming(exhibition));
  const upcomingExhibitions = exhibitions.filter(isUpcoming);

  const renderRow = (exhibition: Exhibition) => (
    <ProgramRow
      key={exhibition.id}
      exhibition={exhibition}
      credit={
        target.targetType === 'hall' ? formatArtistNames(exhibition.artists) : exhibition.hall.name
      }
      isUpcoming={isUpcoming(exhibition)}
      isNew={isNewExhibition(exhibition)}
    />
  );
  return (
    <>
      <SectionHeader title="On now" />
      {currentExhibitions.length > 0 ? (
        <CardList>{currentExhibitions.map(renderRow)}</CardList>
      ) : (
        <Card style={styles.emptyCard}>
          <Text color="textSecondary">
            {isFromCache
              ? 'No current exhibitions are stored on this phone.'
              : 'Nothing is on right now. Followers hear about each new show on Home.'}
          </Text>
        </Card>
      )}
      {upcomingExhibitions.length > 0 && (
        <>
          <SectionHeader title="Upcoming" />
          <CardList>{upcomingExhibitions.map(renderRow)}</CardList>
        </>
      )}
    </>
  );
}

interface ProgramRowProps {
  exhibition: Exhibition;
  credit: string;
  isUpcoming: boolean;
  isNew: boolean;
}

function ProgramRow({ exhibition, credit, isUpcoming, isNew }: ProgramRowProps) {
  const hallNow = useLocalNow(exhibition.hall.timeZone);
  const dateText = isUpcoming
    ? `from ${formatShortDate(exhibition.startDate, hallNow.date)}`
    : `until ${formatShortDate(exhibition.endDate, hallNow.date)}`;
  const endingTag = !isUpcoming && getEndingTag(exhibition.endDate, hallNow.date);
  return (
    <ExhibitionRow
      exhibition={exhibition}
      subtitle={`${credit} · ${preventWrapping(dateText.toLowerCase())}`}
      tags={
        <TagGroup>
          {isNew && <Tag label="New" tone="positive" />}
          {!isUpcoming && <Tag {...getStatusTag(exhibition, hallNow.date, hallNow)} />}
          {endingTag && <Tag {...endingTag} />}
        </TagGroup>
      }
      trailing={<SaveButton exhibition={exhibition} />}
    />
  );
}

const styles = StyleSheet.create({
  emptyCard: { padding: 16 },
});
