import { StyleSheet, View } from 'react-native';

import { Poster } from '../../../components/poster/Poster';
import { Tag, TagGroup } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { preventWrapping } from '../../../lib/format';
import type { TimelineEntry } from './timelineEntries';

interface StopContentProps {
  entry: TimelineEntry;
  optionLabels: string[];
  onPress: () => void;
}

export function StopContent({ entry, optionLabels, onPress }: StopContentProps) {
  const { exhibition } = entry;
  const isCompact = useIsCompactLayout();
  const isScheduled = entry.type === 'visit';
  const description = isScheduled
    ? `Stop ${entry.stopNumber}, ${entry.stop.arrive} to ${entry.stop.departureTime}`
    : entry.reason;
  return (
    <Touchable
      aria-label={[description, exhibition.title, exhibition.hall.name, ...optionLabels].join(', ')}
      onPress={onPress}
      style={styles.stop}
    >
      <View style={styles.text}>
        <Text variant="rowTitle" color={isScheduled ? 'text' : 'textMuted'} numberOfLines={2}>
          {exhibition.title}
        </Text>
        <Text variant="meta">
          {exhibition.hall.name}
          {isScheduled && ` · ${preventWrapping(`to ${entry.stop.departureTime}`)}`}
        </Text>
        {!isScheduled && (
          <Text variant="caption" color="warning">
            {entry.reason}
          </Text>
        )}
        {optionLabels.length > 0 && (
          <View style={styles.tags}>
            <TagGroup>
              {optionLabels.map((label) => (
                <Tag key={label} label={label} />
              ))}
            </TagGroup>
          </View>
        )}
      </View>
      {!isCompact && (
        <Poster exhibition={exhibition} width={40} borderRadius={8} isMuted={!isScheduled} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1, gap: 1 },
  tags: { marginTop: 3 },
});
