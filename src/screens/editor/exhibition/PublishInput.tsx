import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { type Control, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useGetFollowerCountQuery } from '../../../api/editorApi';
import type { EditorExhibition, Hall } from '../../../api/types';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { FieldGroup } from '../../../components/FieldGroup';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useLocalNow } from '../../../hooks/useNow';
import type { InputProps } from '../form/FormField';
import { ToggleRow } from '../form/ToggleRow';
import { describePublishing } from './describePublishing';
import { getPublishBlockers } from './exhibitionRules';
import { type ExhibitionValues, getArtistIds } from './exhibitionValues';

interface PublishInputProps extends InputProps<boolean> {
  control: Control<ExhibitionValues>;
  hall: Hall | undefined;
  savedExhibition: EditorExhibition | undefined;
}

export function PublishInput({
  control,
  hall,
  savedExhibition,
  value,
  error,
  onChange,
}: PublishInputProps) {
  const [title, hallId, artists, startDate, endDate] = useWatch({
    control,
    name: ['title', 'hallId', 'artists', 'startDate', 'endDate'],
  });
  const today = useLocalNow(hall?.timeZone).date;
  const blockers = getPublishBlockers({ title, hallId, artists, startDate, endDate }, hall);
  const isBlocked = blockers.length > 0;
  const { currentData: followerCount } = useGetFollowerCountQuery(
    isBlocked
      ? skipToken
      : { hallId, artistIds: getArtistIds(artists), exhibitionId: savedExhibition?.id },
  );
  const description = describePublishing({
    isPublished: value,
    wasPublished: savedExhibition?.published ?? false,
    hasEnded: endDate < today,
    followerCount,
  });

  return (
    <FieldGroup error={error}>
      <CardList style={styles.card}>
        <ToggleRow
          icon="bullhorn-outline"
          label="Publish"
          description={isBlocked ? 'Not ready to publish yet.' : description}
          value={value}
          isDisabled={isBlocked && !value}
          onChange={onChange}
        />
        {isBlocked && <BlockerList blockers={blockers} hall={hall} />}
      </CardList>
    </FieldGroup>
  );
}

function BlockerList({ blockers, hall }: { blockers: string[]; hall: Hall | undefined }) {
  const navigation = useNavigation();
  return (
    <View style={styles.blockers}>
      {blockers.map((blocker) => (
        <View key={blocker} style={styles.blocker}>
          <Icon name="circle-small" color="warning" />
          <Text variant="caption" color="warning" style={styles.blockerText}>
            {blocker}
          </Text>
        </View>
      ))}
      {hall?.lat === null && (
        <Button
          isCompact
          variant="tonal"
          icon="map-marker-plus-outline"
          label="Place the hall’s pin"
          style={styles.action}
          onPress={() => navigation.navigate('HallForm', { hallId: hall.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 6 },
  blockers: { paddingHorizontal: 16, paddingVertical: 10 },
  blocker: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  blockerText: { flex: 1 },
  action: { marginTop: 8, marginBottom: 4 },
});
