import { StyleSheet, View } from 'react-native';

import { Divider } from '../../../components/Card';
import { Tag, TagGroup } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Title } from '../../../components/Title';
import { formatDistance, formatDuration } from '../../../lib/format';
import { Totals } from '../Totals';
import { formatRouteTitle, getWalkingMinutes } from './routeText';
import type { Itinerary } from './useItinerary';

interface RouteSummaryProps {
  itinerary: Itinerary;
  overline: string | undefined;
}

export function RouteSummary({ itinerary, overline }: RouteSummaryProps) {
  const { options, plan, entries } = itinerary;
  const hasStops = plan.stops.length > 0;
  const totals = [
    { label: 'total', value: formatDuration(plan.totalMinutes) },
    { label: 'walking', value: formatDuration(getWalkingMinutes(plan)) },
    { label: 'distance', value: formatDistance(plan.totalMeters) },
  ];
  return (
    <View style={styles.summary}>
      <View>
        {overline !== undefined && (
          <Text variant="meta" color="primary" maxFontSizeMultiplier={1.4}>
            {overline}
          </Text>
        )}
        <View style={styles.heading}>
          <Title variant="section" maxFontSizeMultiplier={1.25} style={styles.title}>
            {formatRouteTitle(options, plan)}
          </Title>
          {hasStops && (
            <TagGroup>
              {plan.isEstimated && <Tag label="Estimated" />}
              {plan.unscheduledStops.length > 0 && (
                <Tag tone="warning" label={`${plan.stops.length} of ${entries.length} stops fit`} />
              )}
            </TagGroup>
          )}
        </View>
      </View>
      {hasStops ? (
        <Totals totals={totals} />
      ) : (
        <Text color="textSecondary">
          No stop fits this day. Try another date, an earlier start or shorter visits.
        </Text>
      )}
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10, paddingTop: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  title: { flexShrink: 1 },
});
