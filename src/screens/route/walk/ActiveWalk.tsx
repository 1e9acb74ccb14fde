import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { MapPanelLayout } from '../MapPanelLayout';
import { getRouteBounds } from '../routeGeometry';
import type { RouteMapContent } from '../RouteMap';
import { BreakStep, NextStop } from './CurrentStep';
import { HallRows } from './HallRows';
import { LaterStops } from './LaterStops';
import { ProgressSegments } from './ProgressSegments';
import type { DoubleTapGuard } from './useDoubleTapGuard';
import { useWalkActions } from './useWalkActions';
import { type ActiveWalkProps, useWalkSituation } from './useWalkSituation';
import { WalkHeader } from './WalkHeader';
import { getWalkProgress, type WalkProgress, type WalkSituation } from './walkProgress';
import { getPaceNotice } from './walkText';

const PANEL_HEIGHT = 450;

export function ActiveWalk({
  guardPress,
  ...props
}: ActiveWalkProps & { guardPress: DoubleTapGuard }) {
  const { walk, nextExhibition, laterExhibitions } = props;
  const situation = useWalkSituation(props);
  const progress = getWalkProgress(situation);
  const actions = useWalkActions(situation, progress);
  const { breakEndTime } = progress;

  const finishedCount = walk.finishedStops.filter(({ outcome }) => outcome !== 'dropped').length;
  const totalCount = finishedCount + 1 + laterExhibitions.length;
  const stepText = `next · stop ${finishedCount + 1} of ${totalCount}`;
  const notice = getPaceNotice(progress, [nextExhibition, ...laterExhibitions]);
  const hasWarning = progress.projection.unscheduledStops.length > 0;
  const replanAction = { label: 'Replan from here', onPress: actions.replanFromHere };
  const hasLaterBreak = walk.exhibitionIdAfterBreak !== null && breakEndTime === null;
  useAnnouncement(`Next: ${nextExhibition.title}. ${notice.message}`);

  return (
    <MapPanelLayout
      map={getMapContent(situation, progress, finishedCount + 1)}
      defaultPanelHeight={PANEL_HEIGHT}
      header={<WalkHeader />}
      actions={
        breakEndTime === null ? (
          [
            <Button
              key="skip"
              variant={nextExhibition.published ? 'secondary' : 'primary'}
              label="Skip"
              onPress={guardPress(actions.skipStop)}
            />,
            <Button
              key="visit"
              variant={nextExhibition.published ? 'primary' : 'secondary'}
              icon="check"
              label="Mark as visited"
              onPress={guardPress(actions.completeStop)}
            />,
          ]
        ) : (
          <Button icon="walk" label="End break" onPress={guardPress(actions.endBreak)} />
        )
      }
    >
      <View style={styles.content}>
        <ProgressSegments finishedCount={finishedCount} totalCount={totalCount} />
        <Text variant="meta" color="primary">
          {breakEndTime === null ? stepText : 'now · break'}
        </Text>
        {breakEndTime === null ? (
          <NextStop situation={situation} progress={progress} />
        ) : (
          <BreakStep endTime={breakEndTime} nextTitle={nextExhibition.title} />
        )}
        <Banner {...notice} action={hasWarning ? undefined : replanAction} />
        {hasWarning && <Button variant="inverse" isCompact icon="refresh" {...replanAction} />}
        <HallRows exhibition={nextExhibition} progress={progress} />
        <LaterStops exhibitions={laterExhibitions} projection={progress.projection} />
        <ChipGroup>
          {hasLaterBreak && (
            <Chip
              icon="coffee-off-outline"
              label="Go without the break"
              onPress={actions.skipBreak}
            />
          )}
          <Chip icon="flag-checkered" label="Finish walk now" onPress={actions.finishEarly} />
        </ChipGroup>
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

const styles = StyleSheet.create({ content: { gap: 12, paddingTop: 4 } });
