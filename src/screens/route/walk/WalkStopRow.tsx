import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Exhibition } from '../../../api/types';
import { Poster } from '../../../components/poster/Poster';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { StatusTag } from '../../../lib/statusTags';

/** With less room than this, the tag moves below the text. */
const MIN_TEXT_WIDTH = 140;

interface WalkStopRowProps {
  exhibition: Exhibition;
  tag: StatusTag;
  isMuted: boolean;
}

export function WalkStopRow({ exhibition, tag, isMuted }: WalkStopRowProps) {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      onPress={() => navigation.navigate('Exhibition', { exhibitionId: exhibition.id })}
      style={styles.row}
    >
      <Poster exhibition={exhibition} width={40} borderRadius={8} isMuted={isMuted} />
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="rowTitle" color={isMuted ? 'textMuted' : 'text'} numberOfLines={2}>
            {exhibition.title}
          </Text>
          <Text variant="meta">{exhibition.hall.name}</Text>
        </View>
        <Tag {...tag} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  text: { flexGrow: 1, flexShrink: 1 },
});
