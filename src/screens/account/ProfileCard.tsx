import { StyleSheet, View } from 'react-native';

import type { User } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useSheetState } from '../../hooks/useSheetState';
import { DisplayNameSheet } from './DisplayNameSheet';

export function ProfileCard({ user }: { user: User }) {
  const { openSheet, sheetProps } = useSheetState();
  const isCompact = useIsCompactLayout();
  return (
    <Card style={styles.card}>
      {!isCompact && <Avatar name={user.displayName} size={52} />}
      <View style={styles.text}>
        <Text variant="section" numberOfLines={2}>
          {user.displayName}
        </Text>
        <Text variant="meta" numberOfLines={1} ellipsizeMode="middle" maxFontSizeMultiplier={1.4}>
          {user.email}
        </Text>
      </View>
      <IconButton
        variant="plain"
        icon="pencil-outline"
        label="Edit display name"
        onPress={openSheet}
      />
      <DisplayNameSheet {...sheetProps} displayName={user.displayName} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 16, paddingRight: 4 },
  text: { flex: 1, marginRight: -12 },
});
