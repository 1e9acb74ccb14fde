import { addDays } from '@hallway/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Exhibition } from '../../../api/types';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { Title } from '../../../components/Title';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { formatDate } from '../../../lib/dates';
import { formatDistance, formatDuration } from '../../../lib/format';
import type { StatusTag } from '../../../lib/statusTags';
import type { StackScreenProps } from '../../../navigation/types';
import { useAppDispatch } from '../../../store/hooks';
import type { FinishedStop, Walk } from '../../../store/walk/walkSchema';
import { walkEnded } from '../../../store/walk/walkSlice';
import { MapPanelLayout } from '../MapPanelLayout';
import { getRouteBounds } from '../routeGeometry';
import { Totals } from '../Totals';
import { getDaySummary } from './daySummary';
import type { DoubleTapGuard } from './useDoubleTapGuard';
import { WalkHeader } from './WalkHeader';
import { WalkStopRow } from './WalkStopRow';

const PANEL_HEIGHT = 520;

const OUTCOME_TAGS: Record<FinishedStop['outcome'], StatusTag> = {
  completed: { label: 'Visited', tone: 'positive' },
  skipped: { label: 'Skipped', tone: 'neutral' },
  dropped: { label: 'Not reached', tone: 'neutral' },
};

interface WalkSummaryProps {
  walk: Walk;
  exhibitions: Exhibition[];
  guardPress: DoubleTapGuard;
}

/** Leaving this screen in any way ends the walk. */
export function WalkSummary({ walk, exhibitions, guardPress }: WalkSummaryProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<StackScreenProps<'Walk'>['navigation']>();
  const { stops, visited, totalMinutes, totalMeters } = getDaySummary(walk, exhibitions);
  const { startPoint, date } = walk.options;
  const isUnfinished = walk.remainingExhibitionIds.length > 0;
  const title = isUnfinished || visited.length === 0 ? 'This walk has ended' : 'That was your day';
  const visitedText = `${visited.length} of ${stops.length}`;
  const framedExhibitions = visited.length > 0 ? visited : exhibitions;
  useAnnouncement(`${title}. ${visitedText} visited.`);
  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(walkEnded())),
    [navigation, dispatch],
  );
  const planAnotherDay = () =>
    navigation.replace('RouteBuilder', {
      sourceRouteId: walk.routeId ?? undefined,
      date: addDays(date, 1),
    });

  return (
    <MapPanelLayout
      map={{
        startPoint,
        stops: visited.map(({ hall }, index) => ({ hall, stopNumber: index + 1 })),
        bounds: getRouteBounds([startPoint, ...framedExhibitions.map(({ hall }) => hall)]),
      }}
      defaultPanelHeight={PANEL_HEIGHT}
      header={<WalkHeader />}
      actions={[
        visited.length === 0 && (
          <Button
            key="plan"
            variant="secondary"
            label="Plan for another day"
            onPress={guardPress(planAnotherDay)}
          />
        ),
        <Button key="done" label="Done" onPress={guardPress(() => navigation.goBack())} />,
      ]}
    >
      <View style={styles.content}>
        <View>
          <Text variant="meta" color="primary">
            {formatDate(date, 'long').toLowerCase()}
          </Text>
          <Title>{title}</Title>
        </View>
        {visited.length > 0 ? (
          <Totals
            totals={[
              { label: 'visited', value: visitedText },
              { label: 'total', value: formatDuration(totalMinutes) },
              { label: 'est. distance', value: formatDistance(totalMeters) },
            ]}
          />
        ) : (
          <Text color="textSecondary">Nothing was marked as visited.</Text>
        )}
        <Divider />
        {stops.map(({ exhibition, outcome }) => (
          <WalkStopRow
            key={exhibition.id}
            exhibition={exhibition}
            tag={OUTCOME_TAGS[outcome]}
            isMuted={outcome !== 'completed'}
          />
        ))}
      </View>
    </MapPanelLayout>
  );
}

const styles = StyleSheet.create({ content: { gap: 12, paddingTop: 4 } });
