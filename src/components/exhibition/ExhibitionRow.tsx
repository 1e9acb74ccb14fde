import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Exhibition } from '../../api/types';
import { Poster } from '../poster/Poster';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';
import { StatusTags } from './StatusTags';

interface ExhibitionSummaryProps {
  exhibition: Pick<Exhibition, 'id' | 'title' | 'posterUrl'>;
  subtitle: string;
  tags: ReactNode;
  isMuted?: boolean;
}

/** The content of an exhibition's row, for rows that do something other than open it. */
export function ExhibitionSummary({ exhibition, subtitle, tags, isMuted }: ExhibitionSummaryProps) {
  return (
    <View style={styles.summary}>
      <Poster exhibition={exhibition} width={56} isMuted={isMuted} />
      <View style={styles.text}>
        <Text variant="rowTitle" color={isMuted ? 'textMuted' : 'text'} numberOfLines={2}>
          {exhibition.title}
        </Text>
        <Text variant="meta" numberOfLines={2}>
          {subtitle}
        </Text>
        <View style={styles.tags}>{tags}</View>
      </View>
    </View>
  );
}

interface ExhibitionRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  exhibition: Exhibition;
  /** The date of the status tags and of the screen that opens. Defaults to the hall's today. */
  date?: string;
  /** Defaults to the hall's name. */
  subtitle?: string;
  /** Defaults to the status tags. */
  tags?: ReactNode;
  isMuted?: boolean;
  /** A control beside the row, such as a `SaveButton`. */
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
        />
      </Touchable>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  target: { flex: 1, flexDirection: 'row' },
  trailing: { marginLeft: -10, marginRight: 6 },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  text: { flex: 1, gap: 1 },
  tags: { marginTop: 5 },
});
