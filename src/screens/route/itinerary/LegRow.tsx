import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Icon } from '../../../components/Icon';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatDistance, formatDuration } from '../../../lib/format';
import { MIN_TARGET_SIZE } from '../../../theme/metrics';
import { CURRENT_LOCATION_LABEL } from '../startPoint';
import type { VisitEntry } from './timelineEntries';
import { TimelineRow } from './TimelineRow';

interface LegRowProps {
  visit: VisitEntry;
  onOpenInMapApp: () => void;
}

function formatLeg({ stop, stopNumber, origin }: VisitEntry): string {
  const duration = formatDuration(stop.legMinutes);
  if (stopNumber > 1 || stop.isTooFar) {
    return `${duration} · ${formatDistance(stop.legMeters)}`;
  }
  return `${duration} from ${origin.label === CURRENT_LOCATION_LABEL ? 'your start' : origin.label}`;
}

export function LegRow({ visit, onOpenInMapApp }: LegRowProps) {
  const { stop, stopNumber, exhibition } = visit;
  const waitText = stop.waitMinutes > 0 ? `Wait ${formatDuration(stop.waitMinutes)}` : null;
  const waitTag = waitText !== null && <Tag tone="warning" label={waitText} />;

  if (stop.isTooFar) {
    return (
      <>
        <TimelineRow>
          <View style={styles.spacer} />
        </TimelineRow>
        <Banner
          title="Too far to walk"
          message={formatLeg(visit)}
          action={{ label: 'Open in map app', onPress: onOpenInMapApp }}
        />
        <TimelineRow>
          <View style={waitTag ? styles.details : styles.spacer}>{waitTag}</View>
        </TimelineRow>
      </>
    );
  }
  if (stop.legMeters === 0) {
    return (
      <TimelineRow>
        <View style={styles.details}>
          <Text variant="meta">{stopNumber === 1 ? 'start here' : 'same hall'}</Text>
          {waitTag}
        </View>
      </TimelineRow>
    );
  }
  const description = [`Walk ${formatLeg(visit)}`, waitText].filter(Boolean).join('. ');
  return (
    <TimelineRow>
      <Touchable
        aria-label={`${description}. Directions to ${exhibition.hall.name}`}
        onPress={onOpenInMapApp}
        style={styles.leg}
      >
        <Icon name="walk" size={17} />
        <View style={[styles.details, styles.fill]}>
          <Text variant="meta" maxFontSizeMultiplier={1.5} style={styles.text}>
            {formatLeg(visit)}
          </Text>
          {waitTag}
        </View>
        <View style={styles.handoffIcon}>
          <Icon name="near-me" size={17} color="primary" />
        </View>
      </Touchable>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  spacer: { height: 10 },
  leg: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 4 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingVertical: 8,
  },
  fill: { flex: 1 },
  text: { flexShrink: 1 },
  handoffIcon: { width: 40, alignItems: 'center' },
});
