import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { TextButton } from '../TextButton';

/** In characters. A longer text exceeds `COLLAPSED_LINE_COUNT` lines on any phone. */
const MAX_UNCOLLAPSED_LENGTH = 320;
const COLLAPSED_LINE_COUNT = 4;

export function ExpandableText({ text }: { text: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = text.length > MAX_UNCOLLAPSED_LENGTH;
  return (
    <View style={styles.container}>
      <Text
        color="textSecondary"
        numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </Text>
      {isCollapsible && (
        <TextButton
          label={isExpanded ? 'read less' : 'read more'}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-start' },
});
