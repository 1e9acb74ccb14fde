import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { Follow } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Tag, TagGroup } from '../../components/Tag';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { Touchable } from '../../components/Touchable';
import { useFollowToggle } from '../../hooks/useFollowToggle';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';

export function FollowRow({ follow }: { follow: Follow }) {
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const { targetType, targetId, name, region } = follow;
  const { toggleFollowing } = useFollowToggle(follow);

  const openTarget = () => {
    if (targetType === 'artist') {
      navigation.navigate('Artist', { artistId: targetId });
    } else {
      navigation.navigate('Hall', { hallId: targetId });
    }
  };

  return (
    <View style={isCompact ? undefined : styles.row}>
      <Touchable onPress={openTarget} style={[styles.target, !isCompact && styles.fill]}>
        <Avatar name={name} icon={targetType === 'hall' ? 'bank-outline' : undefined} />
        <View style={styles.fill}>
          <TagGroup>
            <Text variant="rowTitle" numberOfLines={2}>
              {name}
            </Text>
            {follow.hasNewExhibition && <Tag label="New" tone="positive" />}
          </TagGroup>
          {region !== null && <Text variant="meta">{region}</Text>}
        </View>
      </Touchable>
      <TextButton
        label="unfollow"
        color="textMuted"
        aria-label={`Unfollow ${name}`}
        onPress={toggleFollowing}
        style={isCompact && styles.stackedButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 16 },
  target: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  fill: { flex: 1 },
  stackedButton: { alignSelf: 'flex-end', marginTop: -12, marginRight: 16 },
});
