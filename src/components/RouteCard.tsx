import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Route } from '../api/types';
import { useIsRouteOver } from '../hooks/useIsRouteOver';
import { useLocalNow } from '../hooks/useNow';
import { formatDate } from '../lib/dates';
import { formatCount, formatDuration, preventWrapping } from '../lib/format';
import { getRouteChanges } from '../lib/routeSchedule';
import { Card } from './Card';
import { Poster, POSTER_ASPECT_RATIO } from './poster/Poster';
import { SkeletonBlock } from './Skeleton';
import { Tag, TagGroup } from './Tag';
import { Text } from './Text';
import { Touchable } from './Touchable';

const POSTER_WIDTH = 58;

interface RouteCardProps {
  route: Route;
  /** A control in the top right corner. */
  action?: ReactNode;
}

export function RouteCard({ route, action }: RouteCardProps) {
  const navigation = useNavigation();
  const { date: today } = useLocalNow(route.exhibitions[0]?.hall.timeZone);
  const isPast = useIsRouteOver(route);
  // A past route keeps its saved figures.
  const { plan, changeSummary } = useMemo(
    () => (isPast ? { plan: route, changeSummary: null } : getRouteChanges(route)),
    [route, isPast],
  );
  const figures = [
    formatDate(route.date).toLowerCase(),
    formatCount(plan.stops.length, 'stop'),
    formatDuration(plan.totalMinutes),
  ];
  return (
    <Card>
      <Touchable
        style={styles.content}
        onPress={() => {
          navigation.navigate('Route', { routeId: route.id });
        }}
      >
        <View>
          <Text variant="section" numberOfLines={2} style={styles.name}>
            {route.name}
          </Text>
          <Text variant="meta">{figures.map(preventWrapping).join(' · ')}</Text>
        </View>
        <View style={styles.posters}>
          {route.exhibitions.map((exhibition) => (
            <Poster
              key={exhibition.id}
              exhibition={exhibition}
              width={POSTER_WIDTH}
              isMuted={!exhibition.published}
            />
          ))}
        </View>
        {(route.date <= today || changeSummary !== null) && (
          <TagGroup>
            {isPast && <Tag label="Past" />}
            {!isPast && route.date === today && <Tag label="Today" tone="positive" />}
            {changeSummary !== null && <Tag label={changeSummary} tone="warning" />}
          </TagGroup>
        )}
      </Touchable>
      {action && <View style={styles.action}>{action}</View>}
    </Card>
  );
}

export function RouteCardSkeleton() {
  return (
    <Card style={styles.content}>
      <SkeletonBlock width="55%" height={20} />
      <SkeletonBlock width="70%" height={12} />
      <View style={styles.posters}>
        {[0, 1, 2].map((index) => (
          <SkeletonBlock
            key={index}
            width={POSTER_WIDTH}
            height={POSTER_WIDTH / POSTER_ASPECT_RATIO}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, padding: 16 },
  name: { marginRight: 32 },
  posters: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  action: { position: 'absolute', top: 7, right: 6 },
});
