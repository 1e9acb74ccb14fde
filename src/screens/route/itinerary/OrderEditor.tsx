import { StyleSheet, View } from 'react-native';

import { Divider } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { formatDistance, formatHours } from '../../../lib/format';
import type { TimelineEntry } from './timelineEntries';
import { IconBadge, NumberBadge } from './TimelineRow';

interface OrderEditorProps {
  entries: TimelineEntry[];
  onMove: (exhibitionId: string, offset: 1 | -1) => void;
  onRemove: (entry: TimelineEntry) => void;
}

export function OrderEditor({ entries, onMove, onRemove }: OrderEditorProps) {
  return entries.map((entry, index) => {
    const { id, title } = entry.exhibition;
    return (
      <View key={id}>
        {index > 0 && <Divider />}
        <View style={styles.row}>
          <EntrySummary entry={entry} />
          <View style={styles.controls}>
            <IconButton
              variant="plain"
              color="primary"
              icon="arrow-up"
              label={`Move ${title} up`}
              isDisabled={index === 0}
              onPress={() => onMove(id, -1)}
            />
            <IconButton
              variant="plain"
              color="primary"
              icon="arrow-down"
              label={`Move ${title} down`}
              isDisabled={index === entries.length - 1}
              onPress={() => onMove(id, 1)}
            />
            <IconButton
              variant="plain"
              icon="close"
              label={`Remove ${title}`}
              isDisabled={entries.length === 1}
              onPress={() => onRemove(entry)}
            />
          </View>
        </View>
      </View>
    );
  });
}

function EntrySummary({ entry }: { entry: TimelineEntry }) {
  return (
    <View accessible style={styles.summary}>
      {entry.type === 'visit' ? (
        <NumberBadge stopNumber={entry.stopNumber} />
      ) : (
        <IconBadge icon="alert-outline" tone="warning" />
      )}
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={2}>
          {entry.exhibition.title}
        </Text>
        {entry.type === 'visit' ? (
          <Text variant="meta">
            {formatHours([entry.stop.arrive, entry.stop.departureTime])}
            {entry.stop.legMeters > 0 && ` · ${formatDistance(entry.stop.legMeters)}`}
          </Text>
        ) : (
          <Text variant="caption" color="warning">
            {entry.reason}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: 10 },
  summary: { flexGrow: 1, flexBasis: 190, flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
  controls: { flexDirection: 'row', marginLeft: 'auto', marginRight: -8 },
});
