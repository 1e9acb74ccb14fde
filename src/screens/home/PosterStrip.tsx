import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import type { Exhibition } from '../../api/types';
import { Poster, POSTER_ASPECT_RATIO } from '../../components/poster/Poster';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { StatusTag } from '../../lib/statusTags';
import { RADII, SCREEN_MARGIN } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

export interface PosterStripItem {
  exhibition: Exhibition;
  subtitle: string;
  isUnread?: boolean;
  tag?: StatusTag;
}

const POSTER_WIDTH = 148;
/** A card widens with the text size, so that its title and tag keep whole words. */
const MAX_POSTER_SCALE = 1.5;

export function PosterStrip({ items }: { items: PosterStripItem[] }) {
  const styles = useStyles();
  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      initialNumToRender={3}
      windowSize={3}
      data={items}
      keyExtractor={({ exhibition }) => exhibition.id}
      renderItem={({ item: { tag, ...item } }) => (
        <PosterCard {...item} tagLabel={tag?.label} tagTone={tag?.tone} />
      )}
      style={styles.strip}
      contentContainerStyle={styles.cards}
    />
  );
}

/** The tag is passed as primitives, which `memo` can compare. */
interface PosterCardProps extends Omit<PosterStripItem, 'tag'> {
  tagLabel?: string;
  tagTone?: StatusTag['tone'];
}

const PosterCard = memo(function PosterCard({
  exhibition,
  subtitle,
  isUnread,
  tagLabel,
  tagTone,
}: PosterCardProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const width = POSTER_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_POSTER_SCALE);
  return (
    <Touchable
      aria-label={[exhibition.title, subtitle, tagLabel, isUnread && 'unread']
        .filter(Boolean)
        .join(', ')}
      style={{ width }}
      onPress={() => {
        navigation.navigate('Exhibition', { exhibitionId: exhibition.id });
      }}
    >
      <Poster exhibition={exhibition} width={width} borderRadius={RADII.medium} />
      {tagLabel !== undefined && (
        <View style={styles.tag}>
          <Tag label={tagLabel} tone={tagTone} />
        </View>
      )}
      <View style={styles.titleRow}>
        {isUnread && <View style={styles.unreadDot} />}
        <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
          {exhibition.title}
        </Text>
      </View>
      <Text variant="meta" numberOfLines={1}>
        {subtitle}
      </Text>
    </Touchable>
  );
});

export function PosterStripSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton style={[styles.strip, styles.cards, styles.skeleton]}>
      {[0, 1, 2].map((index) => (
        <View key={index} style={styles.skeletonCard}>
          <SkeletonBlock height={POSTER_WIDTH / POSTER_ASPECT_RATIO} borderRadius={RADII.medium} />
          <SkeletonBlock width="80%" height={16} />
          <SkeletonBlock width="55%" height={12} />
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  cards: { gap: 12, paddingHorizontal: SCREEN_MARGIN },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 8 },
  title: { flex: 1 },
  tag: { position: 'absolute', top: 8, left: 8, right: 8, alignItems: 'flex-start' },
  unreadDot: { width: 8, height: 8, borderRadius: RADII.pill, backgroundColor: colors.primary },
  skeleton: { flexDirection: 'row', overflow: 'hidden' },
  skeletonCard: { width: POSTER_WIDTH, gap: 8 },
}));
