import { parseTime, type ScheduledBreak } from '@hallway/core';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useMapHandoff } from '../../../hooks/useMapHandoff';
import { formatCount, formatDuration } from '../../../lib/format';
import { getLegDirections } from '../directions';
import { getHallStartPoint } from '../startPoint';
import { getStopOptionLabels, getStopOptions } from '../stopOptions';
import { LegRow } from './LegRow';
import { StopContent } from './StopContent';
import type { TimelineEntry, VisitEntry } from './timelineEntries';
import { IconBadge, NumberBadge, TimelineRow } from './TimelineRow';
import type { Itinerary } from './useItinerary';

interface TimelineProps {
  itinerary: Itinerary;
  onPressStop: (entry: TimelineEntry) => void;
}

/** A stop that does not fit keeps its position, unless it follows the last visit. */
export function Timeline({ itinerary: { entries, visits, options }, onPressStop }: TimelineProps) {
  const { openInMapApp, mapAppSheet } = useMapHandoff();
  const lastVisit = visits.at(-1);
  const timelineLength = lastVisit ? entries.indexOf(lastVisit) + 1 : 0;
  const trailingEntries = entries.slice(timelineLength);

  const openLeg = ({ origin, exhibition }: VisitEntry) =>
    openInMapApp(getLegDirections(origin, getHallStartPoint(exhibition.hall)));
  const renderStop = (entry: TimelineEntry) => (
    <StopContent
      key={entry.exhibition.id}
      entry={entry}
      optionLabels={getStopOptionLabels(getStopOptions(options.stopOptions, entry.exhibition.id))}
      onPress={() => onPressStop(entry)}
    />
  );

  return (
    <View>
      {entries.slice(0, timelineLength).map((entry) =>
        entry.type === 'visit' ? (
          <Fragment key={entry.exhibition.id}>
            {entry.precedingBreak && <BreakRow scheduledBreak={entry.precedingBreak} />}
            <LegRow visit={entry} onOpenInMapApp={() => openLeg(entry)} />
            <TimelineRow
              time={entry.stop.arrive}
              badge={<NumberBadge stopNumber={entry.stopNumber} />}
              isLast={entry === lastVisit}
            >
              {renderStop(entry)}
            </TimelineRow>
          </Fragment>
        ) : (
          <TimelineRow
            key={entry.exhibition.id}
            badge={<IconBadge icon="alert-outline" tone="warning" />}
          >
            <View style={styles.spaced}>{renderStop(entry)}</View>
          </TimelineRow>
        ),
      )}
      {trailingEntries.length > 0 && (
        <>
          <SectionHeader title="Couldn't fit" meta={formatCount(trailingEntries.length, 'stop')} />
          <View style={styles.trailingEntries}>{trailingEntries.map(renderStop)}</View>
        </>
      )}
      {mapAppSheet}
    </View>
  );
}

function BreakRow({ scheduledBreak: { startTime, endTime } }: { scheduledBreak: ScheduledBreak }) {
  return (
    <TimelineRow time={startTime} badge={<IconBadge icon="coffee-outline" tone="positive" />}>
      <View accessible style={styles.spaced}>
        <Text variant="rowTitle">Break</Text>
        <Text variant="meta">
          {formatDuration(parseTime(endTime) - parseTime(startTime))} · to {endTime}
        </Text>
      </View>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingVertical: 10 },
  trailingEntries: { gap: 14, paddingHorizontal: 2 },
});
