import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { ExhibitionRow } from '../../components/exhibition/ExhibitionRow';
import { SaveButton } from '../../components/exhibition/SaveButton';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { SearchResult } from './resultSections';

interface ResultRowProps {
  result: SearchResult;
  /** Called before the result's screen opens. */
  onOpen: () => void;
}

export function ResultRow({ result: { type, record }, onOpen }: ResultRowProps) {
  const navigation = useNavigation();
  switch (type) {
    case 'exhibition':
      return (
        <ExhibitionRow
          exhibition={record}
          subtitle={`${record.hall.name} · ${record.hall.region}`}
          trailing={<SaveButton exhibition={record} />}
          onPress={() => {
            onOpen();
            navigation.navigate('Exhibition', { exhibitionId: record.id });
          }}
        />
      );
    case 'artist':
      return (
        <NameRow
          name={record.name}
          detail={record.bio}
          onPress={() => {
            onOpen();
            navigation.navigate('Artist', { artistId: record.id });
          }}
        />
      );
    case 'hall':
      return (
        <NameRow
          name={record.name}
          detail={record.address}
          icon="bank-outline"
          onPress={() => {
            onOpen();
            navigation.navigate('Hall', { hallId: record.id });
          }}
        />
      );
  }
}

interface NameRowProps {
  name: string;
  /** Tells namesakes apart. */
  detail: string;
  icon?: IconName;
  onPress: () => void;
}

function NameRow({ name, detail, icon, onPress }: NameRowProps) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Avatar name={name} icon={icon} />
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={2}>
          {name}
        </Text>
        {detail !== '' && (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {detail}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12, paddingRight: 16 },
  text: { flex: 1 },
});
