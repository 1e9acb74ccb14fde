import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Exhibition } from '../../api/types';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { Poster } from '../poster/Poster';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';
import { StatusTags } from './StatusTags';

interface ExhibitionSummaryProps {
  exhibition: Pick<Exhibition, 'id' | 'title' | 'posterUrl'>;
  subtitle: ReactNode;
  tags: ReactNode;
  isMuted?: boolean;
  /** Keeps the title and subtitle clear of a `RowAccessory`. The tags run on below it. */
  hasAccessory?: boolean;
}

/** The content of an exhibition's row, for rows that do something other than open it. */
export function ExhibitionSummary({
  exhibition,
  subtitle,
  tags,
  isMuted,
  hasAccessory,
}: ExhibitionSummaryProps) {
  const isCompact = useIsCompactLayout();
  return (
    <View style={styles.summary}>
      {!isCompact && <Poster exhibition={exhibition} width={56} isMuted={isMuted} />}
      <View style={styles.text}>
        <View style={[styles.heading, hasAccessory && styles.insetHeading]}>
          <Text
            variant="rowTitle"
            color={isMuted ? 'textMuted' : 'text'}
            numberOfLines={isCompact ? 3 : 2}
          >
            {exhibition.title}
          </Text>
          <Text variant="meta" numberOfLines={isCompact ? 3 : 2}>
            {subtitle}
          </Text>
        </View>
        <View style={styles.tags}>{tags}</View>
      </View>
    </View>
  );
}

/** Places a control or a mark in the top right corner of an `ExhibitionSummary`. */
export function RowAccessory({ children }: { children: ReactNode }) {
  return <View style={styles.accessory}>{children}</View>;
}

interface ExhibitionRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  exhibition: Exhibition;
  /** The date of the status tags and of the screen that opens. Defaults to the hall's today. */
  date?: string;
  /** Defaults to the hall's name. */
  subtitle?: ReactNode;
  /** Defaults to the status tags. */
  tags?: ReactNode;
  isMuted?: boolean;
  /** A control in the row's corner, such as a `SaveButton`. */
  trailing?: ReactNode;
}

/** Opens the exhibition, unless `onPress` is given. */
export function ExhibitionRow({
  exhibition,
  date,
  subtitle = exhibition.hall.name,
  tags = <StatusTags exhibition={exhibition} date={date} />,
  isMuted = !exhibition.published,
  trailing,
  ...touchableProps
}: ExhibitionRowProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Touchable
        style={styles.target}
        onPress={() => {
          navigation.navigate('Exhibition', { exhibitionId: exhibition.id, date });
        }}
        {...touchableProps}
      >
        <ExhibitionSummary
          exhibition={exhibition}
          subtitle={subtitle}
          tags={tags}
          isMuted={isMuted}
          hasAccessory={trailing !== undefined}
        />
      </Touchable>
      {trailing && <RowAccessory>{trailing}</RowAccessory>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  target: { flex: 1, flexDirection: 'row' },
  accessory: {
    position: 'absolute',
    top: 9,
    right: 4,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  text: { flex: 1 },
  heading: { gap: 1 },
  insetHeading: { marginRight: 34 },
  tags: { marginTop: 6 },
});
