import { useNavigation } from '@react-navigation/native';
import { type ReactNode,useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Route } from '../api/types';
import { useLocalNow } from '../hooks/useNow';
import { formatDate } from '../lib/dates';
import { formatCount, formatDuration } from '../lib/format';
import { getRouteChanges } from '../lib/routeSchedule';
import { Card } from './Card';
import { Poster } from './poster/Poster';
import { Tag, TagGroup } from './Tag';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RouteCardProps {
  route: Route;
  /** A control in the top right corner. */
  action?: ReactNode;
}

export function RouteCard({ route, action }: RouteCardProps) {
  const navigation = useNavigation();
  const { date: today } = useLocalNow(route.exhibitions[0]?.hall.timeZone);
  const isPast = route.date < today;
  const changeSummary = useMemo(
    () => (isPast ? null : getRouteChanges(route).changeSummary),
    [route, isPast],
  );
  const figures = [
    formatDate(route.date).toLowerCase(),
    formatCount(route.stops.length, 'stop'),
    formatDuration(route.totalMinutes),
  ];
  return (
    <Card>
      <Touchable
        style={styles.content}
        onPress={() => {
          navigation.navigate('Route', { routeId: route.id });
        }}
      >
        <View style={styles.heading}>
          <Text variant="section" numberOfLines={2}>
            {route.name}
          </Text>
          <Text variant="meta">{figures.join(' · ')}</Text>
        </View>
        <View style={styles.posters}>
          {route.exhibitions.map((exhibition) => (
            <Poster
              key={exhibition.id}
              exhibition={exhibition}
              width={58}
              isMuted={!exhibition.published}
            />
          ))}
        </View>
        {(route.date <= today || changeSummary !== null) && (
          <TagGroup>
            {isPast && <Tag label="Past" />}
            {route.date === today && <Tag label="Today" tone="positive" />}
            {changeSummary !== null && <Tag label={changeSummary} tone="warning" />}
          </TagGroup>
        )}
      </Touchable>
      {action && <View style={styles.action}>{action}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, padding: 16 },
  heading: { marginRight: 36 },
  posters: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  action: { position: 'absolute', top: 12, right: 6 },
});
