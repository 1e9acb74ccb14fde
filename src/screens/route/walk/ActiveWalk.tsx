import type { RoutePlan } from '@hallway/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { Exhibition } from '../../../api/types';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { DetailRow } from '../../../components/DetailRow';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { useMapHandoff } from '../../../hooks/useMapHandoff';
import { getLegDirections } from '../directions';
import { MapPanelLayout } from '../MapPanelLayout';
import { getRouteBounds } from '../routeGeometry';
import type { RouteMapContent } from '../RouteMap';
import { getHallStartPoint } from '../startPoint';
import { useAnnouncement } from '../useAnnouncement';
import { BreakStep, NextStop } from './CurrentStep';
import { ProgressSegments } from './ProgressSegments';
import { useWalkActions } from './useWalkActions';
import { useWalkSituation, type ActiveWalkProps } from './useWalkSituation';
import { WalkHeader } from './WalkHeader';
import { getWalkProgress, type WalkProgress, type WalkSituation } from './walkProgress';
import { WalkStopRow } from './WalkStopRow';
import { getPaceNotice } from './walkText';

const PANEL_HEIGHT = 450;

export function ActiveWalk(props: ActiveWalkProps) {
  const { walk, nextExhibition, laterExhibitions } = props;
  const situation = useWalkSituation(props);
  const progress = getWalkProgress(situation);
  const actions = useWalkActions(situation, progress);
  const { breakEndTime } = progress;

  const finishedCount = walk.finishedStops.filter(({ outcome }) => outcome !== 'dropped').length;
  const totalCount = finishedCount + 1 + laterExhibitions.length;
  const stepText = `next · stop ${finishedCount + 1} of ${totalCount}`;
  const notice = getPaceNotice(progress, [nextExhibition, ...laterExhibitions]);
  useAnnouncement(`Next: ${nextExhibition.title}. ${notice.message}`);

  return (
    <MapPanelLayout
      map={getMapContent(situation, progress, finishedCount + 1)}
      defaultPanelHeight={PANEL_HEIGHT}
      header={<WalkHeader />}
      actions={
        breakEndTime === null ? (
          [
            <Button key="skip" variant="secondary" label="Skip" onPress={actions.skipStop} />,
            <Button
              key="visit"
              icon="check"
              label="Mark as visited"
              onPress={actions.completeStop}
            />,
          ]
        ) : (
          <Button icon="walk" label="End break" onPress={actions.endBreak} />
        )
      }
    >
      <View style={styles.content}>
        <ProgressSegments finishedCount={finishedCount} totalCount={totalCount} />
        <Text variant="meta" color="primary">
          {stepText}
        </Text>
        {breakEndTime === null ? (
          <NextStop situation={situation} progress={progress} />
        ) : (
          <BreakStep endTime={breakEndTime} nextTitle={nextExhibition.title} />
        )}
        <Banner
          {...notice}
          action={{ label: 'Replan from here', onPress: actions.replanFromHere }}
        />
        <HallRows exhibition={nextExhibition} progress={progress} />
        <LaterStops exhibitions={laterExhibitions} projection={progress.projection} />
        <TextButton variant="label" label="Finish walk now" onPress={actions.finishEarly} />
      </View>
    </MapPanelLayout>
  );
}

/** The camera frames the current leg. It uses the checkpoint, so that it ignores GPS updates. */
function getMapContent(
  { walk, nextExhibition, laterExhibitions }: WalkSituation,
  { origin, hasArrived }: WalkProgress,
  nextStopNumber: number,
): RouteMapContent {
  const halls = [nextExhibition, ...laterExhibitions].map(({ hall }) => hall);
  return {
    startPoint: origin.point,
    stops: halls.map((hall, index) => ({ hall, stopNumber: nextStopNumber + index })),
    bounds: getRouteBounds([walk.checkpoint.point, ...halls.slice(0, hasArrived ? 2 : 1)]),
    selectedStopNumber: nextStopNumber,
  };
}

function HallRows({ exhibition, progress }: { exhibition: Exhibition; progress: WalkProgress }) {
  const navigation = useNavigation();
  const { openInMapApp, mapAppSheet } = useMapHandoff();
  const { hall } = exhibition;
  return (
    <View style={styles.hallRows}>
      <DetailRow
        icon="near-me"
        label="Open in map app"
        onPress={() =>
          openInMapApp(getLegDirections(progress.origin.point, getHallStartPoint(hall)))
        }
      />
      <DetailRow
        icon="bank-outline"
        label={`${hall.name}, ${hall.address}`}
        onPress={() => navigation.navigate('Hall', { hallId: hall.id })}
      />
      {mapAppSheet}
    </View>
  );
}

interface LaterStopsProps {
  exhibitions: Exhibition[];
  projection: RoutePlan;
}

function LaterStops({ exhibitions, projection }: LaterStopsProps) {
  return (
    <>
      {exhibitions.length > 0 && <Text variant="meta">later</Text>}
      {exhibitions.map((exhibition) => {
        const stop = projection.stops.find(({ exhibitionId }) => exhibitionId === exhibition.id);
        return (
          <WalkStopRow
            key={exhibition.id}
            exhibition={exhibition}
            tag={
              stop ? { label: stop.arrive, tone: 'neutral' } : { label: 'Won’t fit', tone: 'error' }
            }
            isMuted={!stop}
          />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingTop: 4 },
  hallRows: { marginHorizontal: -4, marginVertical: -6 },
});
