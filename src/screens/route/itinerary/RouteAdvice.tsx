import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Chip, ChipGroup } from '../../../components/Chip';
import type { Itinerary } from './useItinerary';

interface RouteAdviceProps {
  itinerary: Itinerary;
  /** True while the screen shows a saved route without edits. */
  isAsSaved: boolean;
  /** How the catalog has changed under that route. */
  changeSummary: string | null;
}

/** What would improve the route. Each action changes the draft, never the saved route. */
export function RouteAdvice({ itinerary, isAsSaved, changeSummary }: RouteAdviceProps) {
  const { improvement, suggestions, optimizeOrder } = itinerary;
  const hasBanner = changeSummary !== null || improvement !== null;
  if (!hasBanner && suggestions.length === 0) {
    return null;
  }
  return (
    <View style={styles.advice}>
      {hasBanner && (
        <Banner
          tone={changeSummary === null ? 'positive' : 'warning'}
          title={changeSummary ?? undefined}
          message={improvement ?? undefined}
          action={getBannerAction(itinerary, isAsSaved)}
        />
      )}
      {suggestions.length > 0 && (
        <ChipGroup>
          {suggestions.map(({ kind, label, change }) => (
            <Chip
              key={kind}
              icon="lightbulb-on-outline"
              label={label}
              onPress={() => optimizeOrder(change)}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}

/** Without a better order, optimizing keeps the saved order and drops the stops that do not fit. */
function getBannerAction(itinerary: Itinerary, isAsSaved: boolean) {
  const { improvement, plan, optimizeOrder, keepScheduledStops } = itinerary;
  const label = isAsSaved ? 'Re-optimize' : 'Best order';
  if (improvement !== null) {
    return { label, onPress: () => optimizeOrder() };
  }
  return plan.stops.length > 0 ? { label, onPress: keepScheduledStops } : undefined;
}

const styles = StyleSheet.create({ advice: { gap: 8, paddingTop: 12, paddingBottom: 4 } });
