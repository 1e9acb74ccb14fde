import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EditorExhibition } from '../../../api/types';
import { ExhibitionSummary, RowAccessory } from '../../../components/exhibition/ExhibitionRow';
import { IconButton } from '../../../components/IconButton';
import { Tag, TagGroup } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatDateRange } from '../../../lib/dates';
import type { Tone } from '../../../theme/colors';

interface EditorExhibitionRowProps {
  exhibition: EditorExhibition;
  today: string;
}

function getStatusTag(exhibition: EditorExhibition): { label: string; tone: Tone } {
  if (!exhibition.published) {
    return { label: exhibition.publishedAt ? 'Withdrawn' : 'Draft', tone: 'warning' };
  }
  return exhibition.availability.status === 'ended'
    ? { label: 'Ended', tone: 'neutral' }
    : { label: 'Published', tone: 'positive' };
}

export const EditorExhibitionRow = memo(function EditorExhibitionRow({
  exhibition,
  today,
}: EditorExhibitionRowProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Touchable
        style={styles.target}
        onPress={() => navigation.navigate('ExhibitionForm', { exhibitionId: exhibition.id })}
      >
        <ExhibitionSummary
          exhibition={exhibition}
          subtitle={exhibition.hall.name}
          isMuted={exhibition.availability.status === 'ended'}
          hasAccessory
          tags={
            <TagGroup>
              <Tag {...getStatusTag(exhibition)} />
              <Text variant="meta">
                {formatDateRange(exhibition.startDate, exhibition.endDate, today).toLowerCase()}
              </Text>
            </TagGroup>
          }
        />
      </Touchable>
      <RowAccessory>
        <IconButton
          variant="plain"
          icon="content-copy"
          label={`Duplicate ${exhibition.title}`}
          onPress={() =>
            navigation.navigate('ExhibitionForm', { sourceExhibitionId: exhibition.id })
          }
        />
      </RowAccessory>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  target: { flex: 1, flexDirection: 'row' },
});
